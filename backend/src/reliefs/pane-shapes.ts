import { DEFAULT_ARCH_RISE, type Pane } from '@doors/domain';
import { LAYER_PX } from '../drawing/layer';
import { maxBy, quantile, steps, sum } from './numbers';
import type { Patch } from './patches';
import { areaOf, regionOf } from './photo';
import { Plane } from './plane';

/** A row's first pixel, and the one after its last. */
type Span = [start: number, end: number];

/** How much of a patch and a pane must coincide for the pane to be suggested. */
const CLOSE_FIT = 0.86;

/** A curve must fit better than a rectangle by this much, or a chipped corner would make an arch. */
const CURVE_HANDICAP = 0.006;

const RISES = [0.05, 0.07, 0.09, 0.12, 0.15, 0.18, 0.22, 0.26, 0.3, 0.4, 0.5];

function spanOf(pane: Pane, y: number): Span {
  const { left, top, width, height } = regionOf(pane, LAYER_PX);
  const depth = (y + 0.5 - top) / height;
  if (depth < 0 || depth > 1) return [0, 0];
  const { shape = 'rectangle', rise = DEFAULT_ARCH_RISE } = pane;
  const intoCurve = { rectangle: 0, oval: 1 - 2 * depth, arch: Math.max(0, 1 - depth / rise) }[shape];
  const inset = Math.round((width / 2) * (1 - Math.sqrt(1 - intoCurve ** 2)));
  return [left + inset, left + width - inset];
}

export function paneMask(panes: Pane[]): Plane {
  const mask = new Plane(LAYER_PX);
  for (const pane of panes) {
    for (let y = 0; y < mask.height; y++) mask.values.subarray(y * mask.width).fill(1, ...spanOf(pane, y));
  }
  return mask;
}

/** From side to side, so that a pattern in the glass makes no hole in it. */
function spansOf({ pixels, top, height }: Patch): Span[] {
  const spans = steps(0, height).map((): Span => [LAYER_PX.width, 0]);
  for (const pixel of pixels) {
    const span = spans[Math.floor(pixel / LAYER_PX.width) - top] ?? [0, 0];
    span[0] = Math.min(span[0], pixel % LAYER_PX.width);
    span[1] = Math.max(span[1], (pixel % LAYER_PX.width) + 1);
  }
  return spans;
}

/** The rectangle, arch or oval that a patch of glass is, if it is any of them. */
export function fitPane(patch: Patch): Pane | undefined {
  const spans = spansOf(patch);
  const patchArea = sum(spans.map(([start, end]) => end - start));
  function fitOf(pane: Pane): number {
    let [shared, own] = [0, 0];
    spans.forEach(([start, end], row) => {
      const [from, to] = spanOf(pane, patch.top + row);
      shared += Math.max(0, Math.min(end, to) - Math.max(start, from));
      own += to - from;
    });
    return shared / (own + patchArea - shared) - (pane.shape ? CURVE_HANDICAP : 0);
  }

  // The usual sides rather than the furthest, since a handle that reaches the glass joins its patch.
  const left = quantile(
    spans.map(([start]) => start),
    0.2,
  );
  const width =
    quantile(
      spans.map(([, end]) => end),
      0.8,
    ) - left;
  const box = areaOf({ ...patch, left, width }, LAYER_PX);
  const isFull = ([start, end]: Span) => end - start > width / 2;
  const [first, last] = [spans.findIndex(isFull), spans.findLastIndex(isFull)];
  const shapes: Pane[] = [
    areaOf({ left, width, top: patch.top + first, height: last - first + 1 }, LAYER_PX),
    { ...box, shape: 'oval' },
    ...RISES.map((rise): Pane => ({ ...box, shape: 'arch', rise })),
  ];
  const best = maxBy(shapes, fitOf);
  const isSolid = patch.pixels.length > 0.6 * patchArea;
  return best && isSolid && fitOf(best) > CLOSE_FIT ? best : undefined;
}
