import { directionPlan, isExample, USUAL_OPENING, type Appraisal, type AppraisedSystem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { DiagramView } from '@/components/ui/diagram-view';
import { Picture } from '@/components/ui/picture';
import { Press } from '@/components/ui/press';
import { Row } from '@/components/ui/row';
import { RADIUS, SPACE, makeStyles } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useStack } from '@/hooks/use-routing';
import { SystemName } from '../system-name';
import { useFigures } from '../use-figures';
import { VerdictLine } from '../verdict-line';

export const THUMBNAIL_WIDTH = 44;
const LONGEST_BAR_PERCENT = 44;

const useStyles = makeStyles((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingVertical: 7,
    borderTopWidth: 1,
    borderColor: colors.line,
  },
  thumbnail: { width: THUMBNAIL_WIDTH, overflow: 'hidden', borderRadius: RADIUS.s },
  picture: { height: 56 },
  words: { flex: 1, gap: 1 },
  line: { flexWrap: 'wrap', columnGap: 6, rowGap: 0 },
  bar: { height: 8, minWidth: 4, borderRadius: RADIUS.pill, backgroundColor: colors.link },
  hingedBar: { backgroundColor: colors.inkFaint },
  passage: { marginLeft: 'auto' },
}));

function FloorBar({ m2, largestM2, isHinged }: { m2: number; largestM2: number; isHinged?: boolean }) {
  const styles = useStyles();
  const { area } = useFigures();
  return (
    <>
      <View
        style={[styles.bar, isHinged && styles.hingedBar, { width: `${(LONGEST_BAR_PERCENT * m2) / largestM2}%` }]}
      />
      <Txt kind="caption" color="inkSecond">
        {area(m2)}
      </Txt>
    </>
  );
}

function Findings({ appraisal, largestM2 }: { appraisal: Appraisal; largestM2: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const { mm } = useFigures();
  const { floor, passageMm, opening, verdict } = appraisal;
  return (
    <>
      <Row style={styles.line}>
        <FloorBar m2={floor.room} largestM2={largestM2} />
        <Txt kind="label" style={styles.passage}>
          {passageMm === null ? '—' : mm(passageMm)}
        </Txt>
      </Row>
      {(!isExample(appraisal) || verdict === 'misfit') && <VerdictLine appraisal={appraisal} />}
      {isExample(appraisal) && opening.widthMm !== USUAL_OPENING.widthMm && (
        <Txt kind="caption" color="inkFaint">
          {t('systems.compare.usual', { length: mm(opening.widthMm) })}
        </Txt>
      )}
    </>
  );
}

export function SystemRow({ system, appraisal, largestM2 }: AppraisedSystem & { largestM2: number }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const stack = useStack();
  return (
    <Press
      accessibilityHint={appraisal ? t('systems.compare.rowHint') : undefined}
      style={styles.row}
      onPress={() => stack.navigate('SystemDetail', { systemId: system.id })}
    >
      <Picture url={system.images[0]} style={[styles.thumbnail, styles.picture]} />
      <View style={styles.words}>
        <SystemName kind="label" system={system} />
        {appraisal ? (
          <Findings appraisal={appraisal} largestM2={largestM2} />
        ) : (
          <Txt kind="caption" color="inkSecond">
            {t('systems.compare.noFigures')}
          </Txt>
        )}
      </View>
    </Press>
  );
}

export function HingedRow({ hinged, largestM2 }: { hinged: Appraisal['hinged']; largestM2: number }) {
  const styles = useStyles();
  const name = useFigures().words.caption.hinged[hinged.leaves];
  return (
    <View role="group" aria-label={name} style={styles.row}>
      <View style={styles.thumbnail}>
        <DiagramView diagram={directionPlan({ hinges: 'right', swing: 'in' }, hinged.leaves)} width={THUMBNAIL_WIDTH} />
      </View>
      <View style={styles.words}>
        <Txt kind="label">{name}</Txt>
        <Row style={styles.line}>
          <FloorBar isHinged m2={hinged.floorM2} largestM2={largestM2} />
        </Row>
      </View>
    </View>
  );
}
