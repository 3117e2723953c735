import type { Point } from '@doors/domain';
import { LAYER_PX } from '../drawing/layer';
import { fractionOf, maxBy, median, steps } from './numbers';
import type { Photo } from './photo';
import { Plane } from './plane';

const { width, height } = LAYER_PX;

/** The rows in which handles are fitted, and how far from the leaf's edge their spindles are. */
const BAND = { top: 490, width, height: 280 };
const BACKSETS = steps(20, 52, 2);

const ROSE_REACH = 11;
const LEVER_MIDDLE = 42;

/** How far each pixel is from its column's usual color, which leaves out stiles, mouldings and upright grain. */
function oddness({ light, redness, yellowness }: Photo): Plane {
  const offUsual = (plane: Plane) => {
    const usual = steps(0, width).map((x) => median(steps(0, BAND.height, 4).map((y) => plane.at(x, BAND.top + y))));
    return (x: number, y: number) => Math.abs(plane.at(x, BAND.top + y) - (usual[x] ?? 0));
  };
  const [ofLight, ofRed, ofYellow] = [offUsual(light), offUsual(redness), offUsual(yellowness)];
  const odd = new Plane(BAND, (x, y) => ofLight(x, y) + ofRed(x, y) + ofYellow(x, y));
  // With a ceiling, a grey rose counts for more than the end of a thin black inlay.
  const ceiling = 35 + 5 * median(odd.sample());
  return odd.map((value) => Math.min(value, ceiling));
}

/** The spindle: an odd spot on one stile that the other stile lacks, best of all with a lever beside it. */
export function findHandle(leaf: Photo): Point | null {
  const odd = oddness(leaf);
  const roses = odd.blur(ROSE_REACH).blur(4);
  const levers = odd.blur(26, 6);
  const oneSided = (plane: Plane, x: number, y: number) => plane.at(x, y) - plane.at(width - 1 - x, y);

  const places = steps(20, BAND.height - 20, 2).flatMap((y) =>
    BACKSETS.flatMap((backset) => [
      { x: backset, y, leverX: backset + LEVER_MIDDLE },
      { x: width - 1 - backset, y, leverX: width - 1 - backset - LEVER_MIDDLE },
    ]),
  );
  const best = maxBy(places, ({ x, y, leverX }) => {
    const rose = oneSided(roses, x, y);
    return rose + Math.min(rose, oneSided(levers, leverX, y)) / 2;
  });
  const usual = median(places.map(({ x, y }) => roses.at(x, y)));
  if (!best || oneSided(roses, best.x, best.y) < 6 + 1.2 * usual) return null;
  return { x: fractionOf(best.x, width), y: fractionOf(BAND.top + best.y, height) };
}
