import type { Region } from 'sharp';
import { quantile, steps, sum } from './numbers';
import type { Photo } from './photo';
import type { Plane } from './plane';

/** Width over height, from a bare 550 mm leaf to a wide one in a heavy casing. */
const NARROWEST = 0.27;
const WIDEST = 0.58;

/** The step in brightness, of 255, by which a white casing still shows on a white ground. */
const FAINTEST_EDGE = 2;

/** A plain background has edges in less than this share of its pixels. */
const BLANK = 0.01;

/** Striped wallpaper makes boxes without end. */
const MOST_TRIED = 2000;

interface Upright {
  x: number;
  top: number;
  bottom: number;
}

const isDoorShaped = ({ width, height }: Region) => width > NARROWEST * height && width < WIDEST * height;

/** A mask of upright edges for a step across, and of level ones for a step down. */
function edgesOf(tone: Plane, dx: number, dy: number): Plane {
  const edges = tone
    .slope(dx, dy)
    .blur(4 * dy, 4 * dx)
    .map(Math.abs);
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

const shareSet = (mask: Plane, xs: number[], ys: number[]) =>
  sum(ys.flatMap((y) => xs.map((x) => mask.at(x, y)))) / Math.max(1, xs.length * ys.length);

/** The door with its casing: the largest door-shaped box of two uprights and a head, or a photo cropped to the door. */
export function findOutline(photo: Photo): Region | undefined {
  const tone = photo.light.map((light, x, y) => light + 0.3 * photo.yellowness.at(x, y));
  const [sides, heads] = [edgesOf(tone, 1, 0), edgesOf(tone, 0, 1)];
  const { width, height } = sides;
  const uprights = steps(0, width)
    .map((x) => longestUpright(sides, x))
    .filter(({ top, bottom }) => bottom - top > 0.25 * height);

  function hasHead(box: Region): boolean {
    const right = box.left + box.width;
    // A head may be cut off by the photo's top, but so are walls and windows, which have other things beside them.
    if (box.top < 3)
      return (
        shareSet(sides, [...steps(0, box.left - 4, 9), ...steps(right + 4, width, 9)], steps(0, height, 29)) < BLANK
      );
    const along = steps(box.left, right, Math.ceil(box.width / 24));
    return steps(box.top - 4, box.top + 0.03 * box.height, 2).some((y) => shareSet(heads, along, [y]) > 0.85);
  }
  const largest = uprights
    .flatMap((left) => uprights.flatMap((right) => boxBetween(left, right)))
    .sort((a, b) => b.width * b.height - a.width * a.height)
    .slice(0, MOST_TRIED)
    .find(hasHead);

  const whole = { left: 0, top: 0, width, height };
  const hasMargin =
    largest &&
    largest.top > 0.02 * height &&
    largest.height > 0.6 * height &&
    largest.height < 0.9 * height &&
    shareSet(sides, steps(0, width), steps(0, largest.top - 4, 2)) < BLANK;
  return isDoorShaped(whole) && uprights.length > 0 && !hasMargin ? whole : largest;
}
