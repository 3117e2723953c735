import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ActivityIndicator, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { makeStyles, RADIUS, usePalette } from '@/components/ui/tokens';

/** A layer that is at hand shows sooner than this, and needs no sign. */
const PATIENCE_MS = 300;

const useStyles = makeStyles((colors) => ({
  disc: {
    width: 30,
    height: 30,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.pill,
    backgroundColor: colors.card,
  },
}));

/** Says that a door is still waiting for a layer, or for the connection to fetch it with. */
export function LoadingSign({ failed }: { failed: boolean }) {
  const [slow, setSlow] = useState(false);
  useEffect(() => {
    const timer = setTimeout(() => setSlow(true), PATIENCE_MS);
    return () => clearTimeout(timer);
  }, []);
  return slow || failed ? <Disc failed={failed} /> : null;
}

function Disc({ failed }: { failed: boolean }) {
  const styles = useStyles();
  const colors = usePalette();
  const { t } = useTranslation();
  return (
    <View
      testID="door-loading"
      accessible
      role="progressbar"
      aria-label={t('doors.pictureLoading')}
      style={styles.disc}
    >
      {failed ? (
        <Icon name="cloud-offline-outline" size={18} color="inkFaint" />
      ) : (
        <ActivityIndicator aria-hidden color={colors.link} />
      )}
    </View>
  );
}
