import { clamp } from '@doors/domain';
import type { Region } from 'sharp';
import { maxBy, median, quantile, ramp, steps } from './numbers';
import type { Plane } from './plane';

/** Width over height of what shows of a leaf. The lines of its own stiles and panels enclose less. */
const NARROWEST_LEAF = 0.345;
const WIDEST_USUAL_LEAF = 0.415;
const WIDEST_LEAF = 0.43;

/** No stile is narrower than this share of a door's width, so a line further out belongs to the frame. */
const NARROWEST_STILE = 0.1;

interface Line {
  at: number;
  /** The step in brightness across it. */
  contrast: number;
  /** From 0 for grain to 1 for a line beyond doubt. */
  clarity: number;
}

/** How well a line shows at each place, in the worst of the stretches along it. */
function linesThrough(places: number[], stretches: number[][], lightAt: (place: number, along: number) => number) {
  const stepAt = (at: number, stretch: number[]) =>
    Math.abs(median(stretch.map((along) => lightAt(at + 1, along) - lightAt(at - 1, along))));
  const contrasts = places.map((at) =>
    Math.min(...stretches.map((stretch) => Math.max(stepAt(at, stretch), stepAt(at + 1, stretch)))),
  );
  const grain = 1 + Math.min(2, quantile(contrasts, 0.25));
  return places.map((at, place): Line => {
    const contrast = contrasts[place] ?? 0;
    return { at, contrast, clarity: ramp(contrast, grain, 5 * grain) };
  });
}

/** A bare leaf ends where its outline does. */
const endAt = (at: number): Line => ({ at, contrast: 12, clarity: 1 });

function findSides(light: Plane, door: Region): Pick<Region, 'left' | 'width'> {
  const doorRight = door.left + door.width - 1;
  const down = (from: number, to: number) => steps(door.top + from * door.height, door.top + to * door.height, 3);
  const uprights = (from: number, to: number) =>
    linesThrough(steps(from, to), [down(0.07, 0.3), down(0.3, 0.8), down(0.89, 0.96)], (x, y) => light.at(x, y));
  const reach = Math.max(
    NARROWEST_STILE * door.width,
    (door.width - NARROWEST_LEAF * door.height) / (2 - NARROWEST_LEAF),
  );
  const lefts = [endAt(door.left), ...uprights(door.left, door.left + reach)];
  const rights = [endAt(doorRight), ...uprights(doorRight - reach, doorRight)];
  const pairs = lefts.flatMap((left) =>
    rights.map((right) => {
      const width = right.at - left.at + 1;
      const shape = width / (door.height - (door.width - width) / 2);
      const offCentre = Math.abs(left.at - door.left - (doorRight - right.at)) / door.width;
      const oddness = 5 * shape + 25 * Math.max(0, shape - WIDEST_USUAL_LEAF) + 30 * Math.max(0, offCentre - 0.012);
      return { left: left.at, width, score: left.clarity + right.clarity - oddness };
    }),
  );
  return maxBy(pairs, (pair) => pair.score) ?? door;
}

/**
 * The leaf within a door's outline. The lines of the casing and the frame run the door's whole length, while a panel's
 * stop at the rails and stiles, so the leaf's edges are the innermost lines that run right through.
 */
export function findLeaf(light: Plane, door: Region): Region {
  const { left, width } = findSides(light, door);
  const across = (from: number, to: number) => steps(left + from * width, left + to * width, 2);
  const levels = (from: number, to: number) =>
    linesThrough(steps(from, to), [across(0.02, 0.1), across(0.2, 0.8), across(0.9, 0.98)], (y, x) => light.at(x, y));

  // The head is as deep as the legs are wide, or deeper with a cornice.
  const legs = (door.width - width) / 2 + 2;
  const heads = levels(door.top + 0.6 * legs, door.top + 1.6 * legs);
  const top =
    maxBy(heads, ({ at, clarity }) => clarity - 0.5 * Math.abs((at - door.top) / legs - 1.15))?.at ?? door.top;

  // An outline may take in the floor under the leaf, or the door's reflection in it.
  const doorBottom = door.top + door.height;
  const spare = clamp(doorBottom - top - width / WIDEST_LEAF, 0.03 * door.height, 0.16 * door.height);
  const feet = [endAt(doorBottom), ...levels(doorBottom - spare, doorBottom)];
  const bottom = maxBy(feet, (line) => line.contrast)?.at ?? doorBottom;
  return { left, top, width, height: bottom - top };
}
