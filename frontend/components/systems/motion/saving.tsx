import { isExample, slides, type Appraisal } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { Fact } from '@/components/ui/fact';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useFigures } from '../use-figures';

// The bars are filled as the top view's areas are, so they are its legend too.
const useStyles = makeStyles((colors) => ({
  entry: { gap: SPACE.xs },
  bar: { height: 10, minWidth: 4, borderRadius: RADIUS.xs },
  own: { backgroundColor: colors.link, opacity: 0.45 },
  hinged: { borderWidth: 1, borderStyle: 'dashed', borderColor: colors.inkFaint },
}));

/** The floor that the system takes against a hinged door's, as bars and in words. */
export function Saving({ name, appraisal }: { name: string; appraisal: Appraisal }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { area, mm, words } = useFigures();
  const { movement, opening, floor, hinged, saving, needs } = appraisal;
  const barOf = (m2: number) => ({ width: `${(100 * m2) / Math.max(floor.room, hinged.floorM2)}%` as const });
  const savings = [
    saving.roomPercent > 0
      ? t('systems.motion.frees', { area: area(saving.roomM2), percent: saving.roomPercent })
      : t('systems.motion.freesNone'),
    floor.behind > 0 && t('systems.motion.behind', { area: area(floor.behind), percent: saving.bothSidesPercent }),
  ];
  const sentences = [
    t(isExample(appraisal) ? 'systems.motion.forUsual' : 'systems.motion.forYours', { length: mm(opening.widthMm) }),
    ...(appraisal.passageMm === null ? [t('systems.motion.noLeaf')] : savings),
    slides(movement) && `${t(`systems.fit.needs.${movement}`, { length: mm(needs.freeWallMm) })}.`,
  ];
  return (
    <>
      <View style={styles.entry}>
        <Fact label={name} value={area(floor.room)} />
        <View style={[styles.bar, styles.own, barOf(floor.room)]} />
      </View>
      <View style={styles.entry}>
        <Fact label={words.caption.hinged[hinged.leaves]} value={area(hinged.floorM2)} />
        <View style={[styles.bar, styles.hinged, barOf(hinged.floorM2)]} />
      </View>
      <Txt kind="small" aria-live="polite">
        {sentences.filter(Boolean).join(' ')}
      </Txt>
    </>
  );
}
