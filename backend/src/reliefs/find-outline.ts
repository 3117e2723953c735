import type { Region } from 'sharp';
import { maxBy, quantile, steps } from './numbers';
import type { Photo } from './photo';
import type { Plane } from './plane';

/** Width over height, from a bare 550 mm leaf to a wide one in a heavy casing. */
const NARROWEST = 0.27;
const WIDEST = 0.58;

/** The step in brightness, of 255, by which a white casing still shows on a white ground. */
const FAINTEST_EDGE = 2;

interface Upright {
  x: number;
  top: number;
  bottom: number;
}

const isDoorShaped = ({ width, height }: Region) => width > NARROWEST * height && width < WIDEST * height;

function uprightEdges({ light, yellowness }: Photo): Plane {
  const ofColor = yellowness.slope(1, 0).blur(0, 4);
  const edges = light
    .slope(1, 0)
    .blur(0, 4)
    .map((ofLight, x, y) => Math.max(Math.abs(ofLight), Math.abs(ofColor.at(x, y)) / 2));
  const noise = quantile(edges.sample(), 0.25);
  return edges.over(Math.max(FAINTEST_EDGE, 7 * noise));
}

/** The longest line in a column. A hinge or a skirting board may break it for a short way. */
function longestUpright(edges: Plane, x: number): Upright {
  let longest = { x, top: 0, bottom: 0 };
  let [top, bottom, drawn] = [0, -Infinity, 0];
  for (let y = 0; y < edges.height; y++) {
    if (!edges.at(x, y)) continue;
    if (y - bottom > Math.min(drawn, edges.height * 0.05)) [top, drawn] = [y, 0];
    bottom = y + 1;
    drawn++;
    if (bottom - top > longest.bottom - longest.top && drawn > 0.75 * (bottom - top)) longest = { x, top, bottom };
  }
  return longest;
}

function boxBetween(left: Upright, right: Upright): Region[] {
  const top = Math.min(left.top, right.top);
  const box = { left: left.x, top, width: right.x - left.x + 1, height: Math.max(left.bottom, right.bottom) - top };
  const unevenness = Math.abs(left.top - right.top) + Math.abs(left.bottom - right.bottom);
  return isDoorShaped(box) && unevenness < 0.1 * box.height ? [box] : [];
}

/** The door with its casing: the largest door-shaped box between two upright lines, or a photo cropped to the door. */
export function findOutline(photo: Photo): Region | undefined {
  const edges = uprightEdges(photo);
  const whole = { left: 0, top: 0, width: edges.width, height: edges.height };
  const uprights = steps(0, whole.width)
    .map((x) => longestUpright(edges, x))
    .filter(({ top, bottom }) => bottom - top > 0.25 * whole.height);
  const boxes = uprights.flatMap((left) => uprights.flatMap((right) => boxBetween(left, right)));
  const largest = maxBy(boxes, (box) => box.width * box.height);

  const isBlank = (xs: number[], ys: number[]) =>
    quantile(
      ys.flatMap((y) => xs.map((x) => edges.at(x, y))),
      0.99,
    ) === 0;
  const hasMargin =
    largest && largest.top > 0.02 * whole.height && isBlank(steps(0, whole.width), steps(0, largest.top - 4, 2));
  const standsApart =
    largest && largest.height > 0.6 * whole.height && largest.height < 0.9 * whole.height && hasMargin;
  return isDoorShaped(whole) && uprights.length > 0 && !standsApart ? whole : largest;
}
