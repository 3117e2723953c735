import type { Region } from 'sharp';
import type { PixelSize } from '../pictures/pixels';
import { Plane } from './plane';

/** Pixels of a mask that touch each other, and the box around them. */
export interface Patch extends Region {
  pixels: number[];
}

function patchOf(pixels: number[], rowLength: number): Patch {
  let [left, right, first, last] = [rowLength, 0, Infinity, 0];
  for (const pixel of pixels) {
    left = Math.min(left, pixel % rowLength);
    right = Math.max(right, pixel % rowLength);
    first = Math.min(first, pixel);
    last = Math.max(last, pixel);
  }
  const top = Math.floor(first / rowLength);
  return { pixels, left, top, width: right - left + 1, height: Math.floor(last / rowLength) - top + 1 };
}

export function patchesOf({ width, values }: Plane): Patch[] {
  const unvisited = new Uint8Array(values);
  const patches: Patch[] = [];
  for (let seed = unvisited.indexOf(1); seed >= 0; seed = unvisited.indexOf(1, seed)) {
    const pixels: number[] = [];
    const visit = (pixel: number) => {
      if (!unvisited[pixel]) return;
      unvisited[pixel] = 0;
      pixels.push(pixel);
    };
    visit(seed);
    for (const pixel of pixels) {
      if (pixel % width > 0) visit(pixel - 1);
      if (pixel % width < width - 1) visit(pixel + 1);
      if (pixel >= width) visit(pixel - width);
      visit(pixel + width);
    }
    patches.push(patchOf(pixels, width));
  }
  return patches;
}

/** Cuts a patch wherever a nearly empty column or row runs between full ones, as a bar that a handle bridges does. */
export function splitAtGaps(patch: Patch, rowLength: number): Patch[] {
  const columnOf = (pixel: number) => (pixel % rowLength) - patch.left;
  const rowOf = (pixel: number) => Math.floor(pixel / rowLength) - patch.top;
  for (const lineOf of [columnOf, rowOf]) {
    const counts = new Int32Array(Math.max(patch.width, patch.height));
    for (const line of patch.pixels.map(lineOf)) counts[line] = (counts[line] ?? 0) + 1;
    const fullest = Math.max(...counts);
    const isFull = (count: number) => count > 0.7 * fullest;
    const [first, last] = [counts.findIndex(isFull), counts.findLastIndex(isFull)];
    const start = counts.findIndex((count, line) => line > first && line < last && count < 0.4 * fullest);
    if (start < 0) continue;
    const end = counts.findIndex((count, line) => line > start && count > 0.5 * fullest);
    return [
      patch.pixels.filter((pixel) => lineOf(pixel) < start),
      patch.pixels.filter((pixel) => lineOf(pixel) >= end),
    ].flatMap((pixels) => splitAtGaps(patchOf(pixels, rowLength), rowLength));
  }
  return [patch];
}

export function maskOf(patches: Patch[], size: PixelSize): Plane {
  const mask = new Plane(size);
  for (const { pixels } of patches) for (const pixel of pixels) mask.values[pixel] = 1;
  return mask;
}
