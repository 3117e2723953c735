import { formatCount, type DoorOption, type OptionKind } from '@doors/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { useWindowDimensions, View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Press } from '@/components/ui/press';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { haptics } from '@/services/device/haptics';

export const SWATCH_WIDTH = 78;

const useStyles = makeStyles((colors) => ({
  swatch: { alignItems: 'center', paddingTop: SPACE.s },
  ring: {
    width: 62,
    height: 62,
    padding: 2,
    marginBottom: 2,
    borderRadius: RADIUS.m + 2,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.card,
  },
  chosen: { borderColor: colors.link },
  face: {
    flex: 1,
    borderRadius: RADIUS.m - 2,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.inset,
  },
  tick: {
    position: 'absolute',
    top: -6,
    right: -6,
    width: 20,
    height: 20,
    borderRadius: RADIUS.pill,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.fill,
  },
  // Drawn with borders, since an icon would have to be shaped as text within the tap's frame.
  mark: {
    width: 5,
    height: 9,
    marginTop: -2,
    borderRightWidth: 2,
    borderBottomWidth: 2,
    borderColor: colors.onFill,
    transform: [{ rotate: '45deg' }],
  },
}));

interface SwatchProps {
  kind: OptionKind;
  option: DoorOption | null;
  chosen: boolean;
  onChoose: (kind: OptionKind, id: string | null) => void;
}

export const Swatch = memo(function Swatch({ kind, option, chosen, onChoose }: SwatchProps) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { language, money } = useLocale();
  const width = SWATCH_WIDTH * Math.min(Math.max(useWindowDimensions().fontScale, 1), 2);
  const name = option?.name ?? t('configurator.none');
  const adds = option?.priceDelta ?? 0;
  const choose = () => {
    haptics.choice();
    onChoose(kind, option?.id ?? null);
  };
  return (
    <Press
      role="radio"
      aria-checked={chosen}
      aria-label={`${name}, ${adds ? `+${money(adds)}` : t('common.included')}`}
      style={[styles.swatch, { width }]}
      onPress={choose}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>
        {option ? (
          <Picture url={option.swatchUrl} style={styles.face} />
        ) : (
          <View style={styles.face}>
            <Icon name="ban-outline" size={24} color="inkFaint" />
          </View>
        )}
        {chosen && (
          <View style={styles.tick}>
            <View style={styles.mark} />
          </View>
        )}
      </View>
      <Txt kind="tag" center>
        {name}
      </Txt>
      <Txt kind="caption" color="inkSecond" center>
        {adds ? `+${formatCount(adds, language)}` : t('common.included')}
      </Txt>
    </Press>
  );
});
