import { clamp, type Point } from '@doors/domain';
import { median, ramp, steps } from './numbers';
import type { Plane } from './plane';

/** From the spindle, in pixels: the lever with its shadow, and a long plate or a lock on the stile. */
const COVERED = [
  { right: 115, up: 45, down: 75 },
  { right: 34, up: 100, down: 140 },
];

const BEYOND = 30;

/** A photo is seldom quite level. */
const BESIDE = [-1, 0, 1];

/** Hinges, the gap and what is left of the frame lie within the first; the frame's shadow within the second. */
const RIM = 9;
const RIM_SHADOW = 36;

/**
 * Covers a handle on the left. Upright mouldings are carried on from above and below, and whatever crosses them is
 * taken from the mirrored hinge side, but only as far as the handle side shows it too, since the two may differ.
 */
export function coverHandle(shade: Plane, handleAt: Point): Plane {
  const [spindleX, spindleY] = [handleAt.x * shade.width, handleAt.y * shade.height];
  const covered = shade.map((value) => value);
  for (const { right, up, down } of COVERED) {
    const rows = steps(Math.max(0, spindleY - up), Math.min(shade.height, spindleY + down));
    const around = steps(spindleY - up - BEYOND, spindleY + down + BEYOND, 2);
    const usualIn = (x: number) => median(around.map((y) => shade.at(x, y)));
    for (const x of steps(0, spindleX + right)) {
      const twin = shade.width - 1 - x;
      const [usual, usualInTwin] = [usualIn(x), usualIn(twin)];
      for (const y of rows) {
        const crossing = Math.max(...BESIDE.map((offset) => Math.abs(shade.at(twin, y + offset) - usualInTwin)));
        const seen = shade.at(x, y);
        const isFlat = Math.abs(seen) + Math.abs(shade.at(twin, y)) < Math.abs(usual) / 3;
        covered.set(x, y, isFlat ? seen : clamp(seen, usual - crossing, usual + crossing));
      }
    }
  }
  return covered;
}

/** Clears the rim, and beside it takes away the shade that runs along a whole edge. */
export function coverRim(shade: Plane): Plane {
  const { width, height } = shade;
  const inset = (at: number, length: number) => Math.min(at, length - 1 - at);
  const shadows = (length: number, lineAt: (at: number) => number[]) =>
    steps(0, length).map((at) => (inset(at, length) < RIM_SHADOW ? median(lineAt(at)) : 0));
  const ofColumn = shadows(width, (x) => steps(0, height, 8).map((y) => shade.at(x, y)));
  const ofRow = shadows(height, (y) => steps(0, width, 4).map((x) => shade.at(x, y)));
  return shade.map((value, x, y) => {
    const fromEdge = Math.min(inset(x, width), inset(y, height));
    if (fromEdge >= RIM_SHADOW) return value;
    return (value - (ofColumn[x] ?? 0) - (ofRow[y] ?? 0)) * ramp(fromEdge, RIM, 2 * RIM);
  });
}
