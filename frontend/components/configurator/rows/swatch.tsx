import { formatCount } from '@doors/domain';
import { memo } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Press } from '@/components/ui/press';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { haptics } from '@/services/device/haptics';
import { CornerTick } from './corner-tick';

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
}));

/** An option or a fitting, as its row shows it. */
export interface SwatchEntry {
  /** Null is "None". */
  id: string | null;
  name: string;
  imageUrl?: string;
  /** What it adds to one door. */
  adds?: number;
  count?: string;
  /** Why this one is worth choosing. */
  advice?: string;
}

interface SwatchProps extends SwatchEntry {
  width: number;
  chosen: boolean;
  onChoose: (id: string | null) => void;
}

export const Swatch = memo(function Swatch({ width, chosen, onChoose, ...entry }: SwatchProps) {
  const { id, name, imageUrl, adds, count, advice } = entry;
  const styles = useStyles();
  const { t } = useTranslation();
  const { language } = useLocale();
  const amount = adds ? `${adds > 0 ? '+' : ''}${formatCount(adds, language)}` : '';
  const price = adds === 0 ? t('common.included') : amount;
  const choose = () => {
    haptics.choice();
    onChoose(id);
  };
  return (
    <Press
      role="radio"
      aria-checked={chosen}
      aria-label={[name, count, amount ? `${amount}\u00a0₽` : price, advice].filter(Boolean).join(', ')}
      style={[styles.swatch, { width }]}
      onPress={choose}
    >
      <View style={[styles.ring, chosen && styles.chosen]}>
        {id === null ? (
          <View style={styles.face}>
            <Icon name="ban-outline" size={24} color="inkFaint" />
          </View>
        ) : (
          <Picture url={imageUrl} style={styles.face} />
        )}
        {chosen && <CornerTick />}
      </View>
      <Txt kind="tag" center>
        {name}
      </Txt>
      {price !== '' && (
        <Txt kind="caption" color="inkSecond" center>
          {count ? `${count} ${price}` : price}
        </Txt>
      )}
      {advice !== undefined && (
        <Txt kind="tag" color="good" center>
          {advice}
        </Txt>
      )}
    </Press>
  );
});
