import type { Region } from 'sharp';
import type { PixelSize } from '../pictures/pixels';
import { Plane } from './plane';

/** Pixels of a mask that touch each other, and the box around them. */
export interface Patch extends Region {
  pixels: number[];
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
    let [left, right, last] = [width, 0, seed];
    for (const pixel of pixels) {
      const x = pixel % width;
      left = Math.min(left, x);
      right = Math.max(right, x);
      last = Math.max(last, pixel);
      if (x > 0) visit(pixel - 1);
      if (x < width - 1) visit(pixel + 1);
      if (pixel >= width) visit(pixel - width);
      visit(pixel + width);
    }
    const top = Math.floor(seed / width);
    patches.push({ pixels, left, top, width: right - left + 1, height: Math.floor(last / width) - top + 1 });
  }
  return patches;
}

export function maskOf(patches: Patch[], size: PixelSize): Plane {
  const mask = new Plane(size);
  for (const { pixels } of patches) for (const pixel of pixels) mask.values[pixel] = 1;
  return mask;
}
