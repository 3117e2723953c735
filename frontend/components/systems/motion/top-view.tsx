import { leafAt, type Appraisal, type Linkage } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { RADIUS, SPACE, makeStyles, usePalette } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useFigures } from '../use-figures';
import { framePlan, LEAF_COLOR, onPlan, Plan, type PlanFrame } from './plan';

const useStyles = makeStyles((colors) => ({
  floor: { overflow: 'hidden', borderRadius: RADIUS.m, backgroundColor: colors.inset },
  lettering: { position: 'absolute' },
  piece: { position: 'absolute', borderRadius: RADIUS.pill },
}));

interface MovingLeafProps {
  linkage: Linkage;
  open: SharedValue<number>;
  frame: PlanFrame;
  thickness: number;
  color: string;
}

function Piece({
  linkage,
  open,
  frame,
  thickness,
  color,
  at,
  length,
}: MovingLeafProps & { at: number; length: number }) {
  const placed = useAnimatedStyle(() => {
    const piece = leafAt(linkage, open.get())[at];
    if (!piece) return {};
    const from = onPlan(frame, piece.from);
    const to = onPlan(frame, piece.to);
    return {
      transform: [
        { translateX: (from.x + to.x) / 2 },
        { translateY: (from.y + to.y) / 2 },
        { rotate: `${Math.atan2(to.y - from.y, to.x - from.x).toFixed(4)}rad` },
      ],
    };
  });
  const bar = { left: -length / 2, top: -thickness / 2, width: length, height: thickness, backgroundColor: color };
  return <Animated.View style={[useStyles().piece, bar, placed]} />;
}

function MovingLeaf(leaf: MovingLeafProps) {
  const pieces = leafAt(leaf.linkage, 0);
  // The rounded ends of a bifold's halves overlap, so that they read as joined.
  const length = (leaf.linkage.widthMm * leaf.frame.scale) / pieces.length + (pieces.length - 1) * leaf.thickness;
  return pieces.map((_, at) => <Piece key={at} at={at} length={length} {...leaf} />);
}

export interface MovingViewProps {
  linkage: Linkage;
  open: SharedValue<number>;
  width: number;
  height: number;
}

/** The leaf from above, moving beside a hinged one. Only transforms change from frame to frame. */
export function TopView({ linkage, open, width, height, hinged }: MovingViewProps & Pick<Appraisal, 'hinged'>) {
  const colors = usePalette();
  const styles = useStyles();
  const { t } = useTranslation();
  const { mm } = useFigures();
  const frame = framePlan(linkage, width, height);
  const doorwayEnd = onPlan(frame, { x: linkage.widthMm, y: 0 });
  const across = Math.max(hinged.leafWidthMm, leafAt(linkage, 1)[0]?.to.y ?? 0) * frame.scale;
  const hingedLeaf: Linkage = { movement: 'hinged', widthMm: hinged.leafWidthMm, pivotOffsetMm: 0 };
  const hinges = onPlan(frame, { x: (linkage.widthMm - hinged.leaves * hinged.leafWidthMm) / 2, y: 0 });
  // Lettering on a drawing cannot grow with the system's text size. The words below the views say the same.
  const lettering = { kind: 'caption', color: 'inkSecond', maxFontSizeMultiplier: 1 } as const;
  return (
    <View testID="top-view" style={[styles.floor, { width, height }]}>
      <Plan linkage={linkage} frame={frame} hinged={hinged} />
      <Txt {...lettering} style={[styles.lettering, { left: doorwayEnd.x + SPACE.xs, top: doorwayEnd.y - SPACE.xl }]}>
        {mm(linkage.widthMm)}
      </Txt>
      <Txt {...lettering} style={[styles.lettering, { left: SPACE.s, top: doorwayEnd.y + across - 2 }]}>
        {t('systems.motion.hinged')}
      </Txt>
      <MovingLeaf
        linkage={hingedLeaf}
        open={open}
        frame={{ ...frame, jamb: hinges }}
        thickness={1.5}
        color={colors.inkFaint}
      />
      <MovingLeaf linkage={linkage} open={open} frame={frame} thickness={frame.leafThickness} color={LEAF_COLOR} />
    </View>
  );
}
