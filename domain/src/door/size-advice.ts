import type { DoorModel } from '../catalog/door-records';
import { clamp } from '../clamp';
import { within, type Size, type Span } from '../fields';
import type { DoorSize, WallOpening } from './choice';
import { ART_LEAF } from './layers';
import { CUSTOM_HEIGHT, CUSTOM_WIDTH, inCustomRange, takesCustomSize } from './offer';
import { openingFor, type Allowances } from './opening';

export type SizeAdvice =
  | { kind: 'standard' | 'custom'; size: DoorSize }
  /** `needed` is the door that the opening calls for; `nearest` is the model's closest standard one. */
  | { kind: 'no_custom_size' | 'no_double' | 'out_of_range'; size?: never; needed: DoorSize; nearest?: DoorSize };

type Leaves = DoorSize['leaves'];

/** The smallest and largest leaf that an opening takes. */
function leafSpans(opening: Size, leaves: Leaves, { widthAllowance, heightAllowance }: Allowances) {
  const inside = (mm: number, gap: Span, count: number): Span => ({
    min: Math.ceil((mm - gap.max) / count),
    max: Math.floor((mm - gap.min) / count),
  });
  return {
    width: inside(opening.widthMm, widthAllowance, leaves),
    height: inside(opening.heightMm, heightAllowance, 1),
  };
}

/** A standard measure if one fits. Otherwise the widest gap, which is the easiest to fit, as far as the range allows. */
const customMeasure = (fitting: Span, standard: number[], range: Span) =>
  standard.find((mm) => within(mm, fitting) && within(mm, range)) ?? clamp(range.min, fitting.min, fitting.max);

const distanceTo = (span: Span, mm: number) => Math.abs(mm - clamp(mm, span.min, span.max));

/** Which door to order for a wall opening: a standard leaf, then a standard pair, then a custom size. */
export function adviseSize(model: DoorModel, opening: Size, allowances: Allowances): SizeAdvice {
  const misfit = (door: DoorSize) => {
    const { width, height } = leafSpans(opening, door.leaves, allowances);
    return distanceTo(width, door.widthMm) + distanceTo(height, door.heightMm);
  };
  const standard = (leaves: Leaves) => model.standardSizes.map((size) => ({ ...size, leaves, isCustomSize: false }));
  const [nearest] = [...standard(1), ...(model.allowsDouble ? standard(2) : [])].sort((a, b) => misfit(a) - misfit(b));
  if (nearest && misfit(nearest) === 0) return { kind: 'standard', size: nearest };

  const measures = (side: keyof Size) => model.standardSizes.map((size) => size[side]);
  const custom = (leaves: Leaves): DoorSize => {
    const { width, height } = leafSpans(opening, leaves, allowances);
    return {
      widthMm: customMeasure(width, measures('widthMm'), CUSTOM_WIDTH),
      heightMm: customMeasure(height, measures('heightMm'), CUSTOM_HEIGHT),
      leaves,
      isCustomSize: true,
    };
  };
  const [single, pair] = [custom(1), custom(2)];
  const keepsWidth = (door: DoorSize) => measures('widthMm').includes(door.widthMm);
  const pairFirst = model.allowsDouble && keepsWidth(pair) && !keepsWidth(single);
  const needed = (pairFirst ? [pair, single] : [single, pair]).find(inCustomRange);

  if (!needed) return { kind: 'out_of_range', needed: single, nearest };
  if (needed.leaves === 2 && !model.allowsDouble) return { kind: 'no_double', needed, nearest };
  return takesCustomSize(model) ? { kind: 'custom', size: needed } : { kind: 'no_custom_size', needed, nearest };
}

/** Advice for what has been measured so far. A side that has not is taken to suit the model's default size. */
export function adviseForOpening(model: DoorModel, opening: WallOpening | null, allowances: Allowances): SizeAdvice {
  const { width, height } = openingFor(model.standardSizes[0] ?? ART_LEAF, allowances);
  const size = { widthMm: opening?.widthMm ?? width.min, heightMm: opening?.heightMm ?? height.min };
  return adviseSize(model, size, allowances);
}

/** The size that a door takes unless one is chosen by hand: the advised one, or the nearest where none fits. */
export function sizeForOpening(model: DoorModel, opening: WallOpening | null, allowances: Allowances) {
  const advice = adviseForOpening(model, opening, allowances);
  return advice.size ? advice.size : advice.nearest;
}
