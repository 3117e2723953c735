import { memo } from 'react';
import { View } from 'react-native';
import { Icon } from '@/components/ui/icon';
import { Picture } from '@/components/ui/picture';
import { Press } from '@/components/ui/press';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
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
  name: { maxWidth: '100%' },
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
  price?: string;
  spokenPrice?: string;
  count?: string;
  /** Why this one is worth choosing. */
  advice?: string;
}

interface SwatchProps extends SwatchEntry {
  width: number;
  chosen: boolean;
  onChoose: (id: string | null) => void;
}

export const Swatch = memo(function Swatch(props: SwatchProps) {
  const { id, name, imageUrl, price, spokenPrice, count, advice, width, chosen, onChoose } = props;
  const styles = useStyles();
  const choose = () => {
    haptics.choice();
    onChoose(id);
  };
  return (
    <Press
      role="radio"
      aria-checked={chosen}
      aria-label={[name, count, spokenPrice ?? price, advice].filter(Boolean).join(', ')}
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
      <Txt kind="tag" center style={styles.name}>
        {name}
      </Txt>
      {price !== undefined && (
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
