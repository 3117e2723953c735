import { median } from './numbers';
import { Plane } from './plane';

/** The finish's own brightness is a median over 124 px, taken every 24 px from every eighth pixel. */
const REACH = 62;
const CELL = 24;
const SAMPLE_STEP = 8;

/** The frame's shadow falls on the rim, and would make the leaf beside it glow. */
const RIM = 20;

/** Keeps the noise of a nearly black finish from counting as deep relief. */
const BLACK_LEVEL = 16;

function finishAround(light: Plane, glass: Plane, middleX: number, middleY: number, reach = REACH): number {
  const samples = [];
  for (let y = Math.max(RIM, middleY - reach); y < Math.min(light.height - RIM, middleY + reach); y += SAMPLE_STEP) {
    const start = Math.max(RIM, middleX - reach) + (y % 5);
    for (let x = start; x < Math.min(light.width - RIM, middleX + reach); x += SAMPLE_STEP) {
      if (!glass.at(x, y)) samples.push(light.at(x, y));
    }
  }
  return samples.length > 20 || reach > light.width
    ? median(samples)
    : finishAround(light, glass, middleX, middleY, 2 * reach);
}

/** The log ratio of each pixel to the finish around it: under 0 in shade, over 0 in light, and 0 on flat faces and glass. */
export function shadeOf(light: Plane, glass: Plane): Plane {
  const grid = new Plane({ width: light.width / CELL + 1, height: light.height / CELL + 1 }, (column, row) =>
    finishAround(light, glass, column * CELL, row * CELL),
  );
  const finish = new Plane(light, (x, y) => grid.at(Math.round(x / CELL), Math.round(y / CELL))).blur(CELL);
  return light.map((value, x, y) =>
    glass.at(x, y) ? 0 : Math.log((value + BLACK_LEVEL) / (finish.at(x, y) + BLACK_LEVEL)),
  );
}
