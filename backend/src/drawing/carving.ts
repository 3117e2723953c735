import { clamp } from '@doors/domain/src/clamp';
import type { Sharp } from 'sharp';
import { fromPixels, type PixelSize } from '../pictures/pixels';
import type { Profile } from './profiles';
import type { Outline } from './shapes';

const { ceil, floor, max, min, round, sqrt } = Math;

/** A moulding run around an outline. Where cuts overlap, their heights add up. */
export interface Cut {
  outline: Outline;
  profile: Profile;
}

export const cutAll = (profile: Profile, ...outlines: Outline[]): Cut[] =>
  outlines.map((outline) => ({ outline, profile }));

/** Blue, green and red. */
const WARM_WHITE = 0xe6f4ff;
const STEPS_PER_MM = 8;
/** Spare pixels around the height map, so that shadows can look past its edges. */
const MARGIN = 12;

function tabulate(profile: Profile) {
  const [start = 0, startHeight = 0] = profile[0] ?? [];
  const heights = [startHeight];
  for (const [to, height] of profile.slice(1)) {
    const from = heights.at(-1) ?? 0;
    const steps = round((to - start) * STEPS_PER_MM) - heights.length + 1;
    for (let step = 1; step <= steps; step++) heights.push(from + ((height - from) * step) / steps);
  }
  return { start, heights: Float32Array.from(heights) };
}

/** Heights in pixels, at the pixels' corners. */
function heightMap(cuts: Cut[], size: PixelSize, scale: number): Float32Array {
  const stride = size.width + 2 * MARGIN;
  const map = new Float32Array(stride * (size.height + 2 * MARGIN));
  for (const { outline, profile } of cuts) {
    const { start, heights } = tabulate(profile);
    const span = (from: number, length: number, limit: number) =>
      [
        max(-MARGIN, floor((from + start) * scale)),
        min(limit + MARGIN, ceil((from + length - start) * scale) + 1),
      ] as const;
    const [left, right] = span(outline.x, outline.width, size.width);
    const [top, bottom] = span(outline.y, outline.height, size.height);
    for (let y = top; y < bottom; y++) {
      for (let x = left, at = (y + MARGIN) * stride + left + MARGIN; x < right; x++, at++) {
        const step = round((outline.inset(x / scale, y / scale) - start) * STEPS_PER_MM);
        if (step >= 0) map[at] = (map[at] ?? 0) + (heights[min(step, heights.length - 1)] ?? 0) * scale;
      }
    }
  }
  return map;
}

/** How much lighter (above zero) or darker than a flat face the pixel at `at` looks. */
function toneAt(map: Float32Array, at: number, stride: number): number {
  const corner = map[at] ?? 0;
  const falling = (map[at + stride + 1] ?? 0) - corner;
  const rising = (map[at + 1] ?? 0) - (map[at + stride] ?? 0);
  const here = corner + falling / 2;
  // A square edge is never quite square, and catches the light as a steep chamfer would.
  const slopeX = clamp((falling + rising) / 2, -3, 1.2);
  const slopeY = clamp((falling - rising) / 2, -3, 1.2);
  const steepness = slopeX * slopeX + slopeY * slopeY;
  const lit = (1 + slopeX * 0.85 + slopeY * 1.05) / sqrt(1 + steepness) - 1;

  let shadow = 0;
  for (let reach = 1; reach < 9; reach += 2) {
    const rise = (map[at - reach * stride - reach + (reach >> 2)] ?? 0) - here;
    if (rise > 0) shadow += clamp(rise / reach - 0.25, 0, 1);
  }
  const around = (map[at - 2] ?? 0) + (map[at + 3] ?? 0) + (map[at - 2 * stride] ?? 0) + (map[at + 3 * stride] ?? 0);
  const hollow = clamp(around / 4 - here, -0.7, 2);
  const light = lit > 0 ? lit * clamp(0.52 - hollow * 1.4, 0, 0.52) : lit * 0.26;
  return light - min(1, steepness) * 0.04 - shadow * 0.058 - hollow * 0.19 + clamp(here * 0.006, -0.05, 0);
}

/**
 * Lights the cuts from the upper left and returns only the light and the shade, as translucent white and black,
 * so that one picture gives its shape to any finish under it. `scale` is in pixels to the millimetre.
 */
export function carve(cuts: Cut[], size: PixelSize, scale: number): Sharp {
  const map = heightMap(cuts, size, scale);
  const stride = size.width + 2 * MARGIN;
  const data = Buffer.alloc(size.width * size.height * 4);
  for (let y = 0, out = 0; y < size.height; y++) {
    for (let x = 0, at = (y + MARGIN) * stride + MARGIN; x < size.width; x++, at++, out += 4) {
      const tone = toneAt(map, at, stride);
      if (tone > 0) data.writeUInt32LE(WARM_WHITE, out);
      // Few levels of opacity keep the file small.
      data[out + 3] = round(min(0.62, max(tone, -tone)) * 64) * 4;
    }
  }
  return fromPixels({ data, raw: { ...size, channels: 4 } });
}
