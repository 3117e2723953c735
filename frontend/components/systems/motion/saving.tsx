import { floorSaving, freeWallNeededMm, type Linkage } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/ui/fact';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useLocale } from '@/hooks/use-locale';
import { useFigures } from '../use-figures';

// The bars are filled as the top view's areas are, so they are its legend too.
const useStyles = makeStyles((colors) => ({
  entry: { gap: SPACE.xs },
  bar: { height: 10, minWidth: 4, borderRadius: RADIUS.xs },
  own: { backgroundColor: colors.link, opacity: 0.45 },
  hinged: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inkFaint },
}));

/** The floor that the system takes against a hinged door's, as bars and in words. */
export function Saving({ name, linkage }: { name: string; linkage: Linkage }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { terms } = useLocale();
  const { area, mm } = useFigures();
  const { used, hinged, freed, roomPercent, bothSidesPercent } = floorSaving(linkage);
  const { movement } = linkage;
  const sentences = [
    t('systems.motion.frees', { area: area(freed), percent: roomPercent }),
    used.behind > 0 && t('systems.motion.behind', { area: area(used.behind), percent: bothSidesPercent }),
    (movement === 'wall_sliding' || movement === 'pocket') &&
      t(`systems.motion.needs.${movement}`, { length: mm(freeWallNeededMm(linkage)) }),
  ];
  return (
    <>
      <View style={styles.entry}>
        <Fact label={name} value={area(used.room)} />
        <View style={[styles.bar, styles.own, { width: `${100 - roomPercent}%` }]} />
      </View>
      <View style={styles.entry}>
        <Fact label={terms.mechanism.hinged} value={area(hinged)} />
        <View style={[styles.bar, styles.hinged]} />
      </View>
      <Txt kind="small" aria-live="polite">
        {sentences.filter(Boolean).join(' ')}
      </Txt>
    </>
  );
}
