import type { Sharp } from 'sharp';
import { fromPixels, type PixelSize } from '../../pictures/pixels';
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

/**
 * Lights the cuts from the upper left and returns only the light and the shade, as translucent white and black,
 * so that one picture gives its shape to any finish under it. `scale` is in pixels to the millimetre.
 */
export function carve(cuts: Cut[], size: PixelSize, scale: number): Sharp {
  const map = heightMap(cuts, size, scale);
  const stride = size.width + 2 * MARGIN;
  const data = Buffer.alloc(size.width * size.height * 4);
  const heightAt = (at: number) => map[at] ?? 0;
  for (let y = 0, out = 0; y < size.height; y++) {
    for (let x = 0, at = (y + MARGIN) * stride + MARGIN; x < size.width; x++, at++, out += 4) {
      const falling = heightAt(at + stride + 1) - heightAt(at);
      const rising = heightAt(at + 1) - heightAt(at + stride);
      const slopeX = (falling + rising) / 2;
      const slopeY = (falling - rising) / 2;
      const here = heightAt(at) + falling / 2;
      const lit = (1 + slopeX * 0.8 + slopeY * 1.05) / sqrt(1 + slopeX * slopeX + slopeY * slopeY) - 1;

      let hidden = 0;
      for (let reach = 1; reach < 9; reach += 2) {
        const rise = heightAt(at - reach * stride - ceil(reach * 0.7)) - here;
        if (rise > 0) hidden += min(1, max(0, rise / reach - 0.25));
      }
      const hollow = (heightAt(at - 2) + heightAt(at + 3) + heightAt(at - 2 * stride) + heightAt(at + 3 * stride)) / 4;
      const steep = min(1, slopeX * slopeX + slopeY * slopeY);
      const tone =
        lit * (lit > 0 ? 0.56 : 0.26) - steep * 0.04 - hidden * 0.062 - max(-0.5, min(2, hollow - here)) * 0.16;

      if (tone > 0) data.writeUIntLE(0xeef8ff, out, 3);
      data[out + 3] = round(min(0.62, max(tone, -tone)) * 64) * 4;
    }
  }
  return fromPixels({ data, raw: { ...size, channels: 4 } });
}
