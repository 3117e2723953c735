import {
  drawnOverlapMm,
  hingedOutlines,
  leafAt,
  linePath,
  slides,
  sweptOutline,
  type Appraisal,
  type Linkage,
  type Spot,
} from '@doors/domain';
import Svg, { Circle, Path, Rect } from 'react-native-svg';
import { TINTS, usePalette } from '@/components/ui/tokens';

const WALL_MM = 120;
const POCKET_MM = 76;

export const LEAF_COLOR = TINTS.amber;

/** Places the geometry's millimetres in a box of points. The x axis runs leftwards, to match the front view. */
export interface PlanFrame {
  width: number;
  height: number;
  scale: number;
  jamb: Spot;
  leafThickness: number;
}

export function framePlan(linkage: Linkage, width: number, height: number): PlanFrame {
  const leaf = linkage.widthMm;
  const [first, last] = slides(linkage.movement) ? [-1.12 * leaf, 1.14 * leaf] : [-0.2 * leaf, 1.2 * leaf];
  const behind = Math.max(WALL_MM / 2, -(leafAt(linkage, 1)[0]?.from.y ?? 0));
  const scale = Math.min(width / (last - first), (height * 0.8) / (leaf + behind));
  const jamb = { x: width / 2 + ((first + last) / 2) * scale, y: height / 2 - ((leaf - behind) / 2) * scale };
  return { width, height, scale, jamb, leafThickness: Math.max(3, 44 * scale) };
}

export function onPlan({ jamb, scale }: PlanFrame, { x, y }: Spot): Spot {
  'worklet';
  return { x: jamb.x - x * scale, y: jamb.y + y * scale };
}

interface PlanProps {
  linkage: Linkage;
  frame: PlanFrame;
  hinged: Appraisal['hinged'];
}

/** The wall from above, with the floor that the leaf sweeps over a hinged door's. */
export function Plan({ linkage, frame, hinged }: PlanProps) {
  const colors = usePalette();
  const { width, height, scale, jamb } = frame;
  const { movement } = linkage;
  const leaf = linkage.widthMm * scale;
  const wall = WALL_MM * scale;
  const overlap = drawnOverlapMm(movement) * scale;
  const swept = sweptOutline(linkage);
  const outline = (spots: Spot[]) => `${linePath(spots.map((spot) => onPlan(frame, spot)))}z`;
  const band = (x: number, length: number, thickness = wall) => ({
    x,
    y: jamb.y - thickness / 2,
    width: Math.max(0, length),
    height: thickness,
  });
  return (
    <Svg aria-hidden width={width} height={height}>
      <Path
        d={hingedOutlines(hinged, linkage.widthMm).map(outline).join('')}
        fill={colors.card}
        stroke={colors.inkFaint}
        strokeDasharray="4 3"
        strokeWidth={1}
      />
      {swept.length > 0 && <Path d={outline(swept)} fill={colors.link} fillOpacity={0.36} />}
      <Rect {...band(0, jamb.x - leaf + overlap)} fill={colors.inkFaint} />
      <Rect {...band(jamb.x - overlap, width)} fill={colors.inkFaint} />
      {movement === 'pocket' && <Rect {...band(jamb.x, leaf + 1, POCKET_MM * scale)} fill={colors.card} />}
      {movement === 'pivot' && (
        <Circle cx={jamb.x - linkage.pivotOffsetMm * scale} cy={jamb.y} r={frame.leafThickness} fill={LEAF_COLOR} />
      )}
    </Svg>
  );
}
