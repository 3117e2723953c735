import { clamp, type Point } from '@doors/domain';
import type { Region } from 'sharp';
import { LAYER_PX } from '../drawing/layer';
import { median, quantile, steps } from './numbers';
import { patchesOf, splitAtGaps, type Patch } from './patches';
import type { Photo } from './photo';
import { Plane } from './plane';

const { width, height } = LAYER_PX;

/** The finish is read on the stiles. Glass seldom reaches into them, and never into the rim. */
const STILE = 40;
const RIM = 18;
const STILE_COLUMNS = [...steps(12, STILE, 3), ...steps(width - STILE, width - 12, 3)];

const SMALLEST_PIXELS = 600;

/** A patch this narrow may be a moulding's shadow or patina, so it must stand out far more. */
const STRIP = { width: 36, unlike: 3.5, lightGap: 70 };

type Reading = (x: number, y: number) => number;

/** The finish's own value in each row, since light is seldom even from head to foot. */
function finishByRow(read: Reading): number[] {
  const rows = steps(0, height, 10).map((y) => median(STILE_COLUMNS.map((x) => read(x, y))));
  const steady = rows.map((_, at) => median(rows.slice(clamp(at - 20, 0, rows.length - 41)).slice(0, 41)));
  return steps(0, height).map((y) => steady[Math.floor(y / 10)] ?? 0);
}

const usualOnStiles = (read: Reading) =>
  quantile(
    steps(40, height - 40, 7).flatMap((y) => STILE_COLUMNS.map((x) => read(x, y))),
    0.75,
  );

/** Over 1 where a pixel has another tint than the finish, or is far lighter or darker than shading could make it. */
function unlikeFinish({ light, redness, yellowness }: Photo): Plane {
  const red: Reading = (x, y) => redness.at(x, y) / (light.at(x, y) + 30);
  const yellow: Reading = (x, y) => yellowness.at(x, y) / (light.at(x, y) + 30);
  const [ownRed, ownYellow] = [finishByRow(red), finishByRow(yellow)];
  const ownLight = finishByRow((x, y) => light.at(x, y));

  const lightGap: Reading = (x, y) => Math.abs(light.at(x, y) - (ownLight[y] ?? 0));
  const tintGap: Reading = (x, y) =>
    Math.abs(red(x, y) - (ownRed[y] ?? 0)) + Math.abs(yellow(x, y) - (ownYellow[y] ?? 0));
  const saturation = Math.abs(median(ownRed)) + Math.abs(median(ownYellow));
  const tintLimit = Math.max(3 * usualOnStiles(tintGap), 0.45 * saturation + 5 / (median(ownLight) + 30));
  const lightLimit = Math.max(75, 5 * usualOnStiles(lightGap));
  return new Plane(LAYER_PX, (x, y) =>
    x < RIM || x >= width - RIM ? 0 : (tintGap(x, y) / tintLimit) ** 2 + (lightGap(x, y) / lightLimit) ** 2,
  );
}

const isHandle = (box: Region, { x, y }: Point) =>
  [box.left, box.left + box.width].every((side) => Math.abs(side - x * width) < 110) &&
  [box.top, box.top + box.height].every((side) => Math.abs(side - y * height) < 140) &&
  Math.min(box.width, box.height) < 50;

/** What may be glass. Engraved lines are closed over, and thin shadows are opened away. */
export function findGlass(leaf: Photo, handleAt: Point | null): Patch[] {
  const unlike = unlikeFinish(leaf);
  const finish = usualOnStiles((x, y) => leaf.light.at(x, y));
  // Compression bleeds the glass's tint into the bars, so the border is drawn halfway to the glass's own.
  const ofGlass = quantile(
    unlike.sample().filter((value) => value > 1),
    0.4,
  );
  const mask = unlike
    .over(Math.max(1, ofGlass / 3))
    .grow(1)
    .shrink(3)
    .grow(2);
  return patchesOf(mask)
    .flatMap((patch) => splitAtGaps(patch, width))
    .filter(({ pixels, ...box }) => {
      if (handleAt && isHandle(box, handleAt)) return false;
      const isStrip = pixels.length / Math.max(box.width, box.height) < STRIP.width;
      const usualIn = (plane: Plane) => median(pixels.map((pixel) => plane.values[pixel] ?? 0));
      const standsOut = () => usualIn(unlike) > STRIP.unlike && Math.abs(usualIn(leaf.light) - finish) > STRIP.lightGap;
      return pixels.length > SMALLEST_PIXELS && (!isStrip || standsOut());
    });
}
