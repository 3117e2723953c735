import { clamp } from '@doors/domain';
import type { PixelSize } from '../pictures/pixels';
import { steps } from './numbers';

/** One number for each pixel, row by row. sharp's 8-bit steps are too coarse for faint shading. */
export class Plane {
  readonly width: number;
  readonly height: number;
  readonly values: Float32Array;

  constructor({ width, height }: PixelSize, valueAt?: (x: number, y: number) => number) {
    this.width = width;
    this.height = height;
    const values = (this.values = new Float32Array(width * height));
    if (!valueAt) return;
    for (let y = 0; y < height; y++) for (let x = 0; x < width; x++) values[y * width + x] = valueAt(x, y);
  }

  /** Beyond an edge, the edge goes on. */
  at(x: number, y: number): number {
    const { width, height, values } = this;
    if (x >= 0 && x < width && y >= 0 && y < height) return values[y * width + x] ?? 0;
    return values[clamp(y, 0, height - 1) * width + clamp(x, 0, width - 1)] ?? 0;
  }

  set(x: number, y: number, value: number): void {
    this.values[y * this.width + x] = value;
  }

  map(change: (value: number, x: number, y: number) => number): Plane {
    const { width, height, values } = this;
    const changed = new Plane(this);
    for (let y = 0, at = 0; y < height; y++) {
      for (let x = 0; x < width; x++, at++) changed.values[at] = change(values[at] ?? 0, x, y);
    }
    return changed;
  }

  /** Enough of the values for a quantile. */
  sample(): number[] {
    return steps(0, this.values.length, 13).map((at) => this.values[at] ?? 0);
  }

  /** The mean of the box that reaches so far to each side. */
  blur(across: number, down = across): Plane {
    return this.meanAlong(across, true).meanAlong(down, false);
  }

  /** How much the value rises over the pixel, in the given direction. */
  slope(dx: number, dy: number): Plane {
    const { width, height, values } = this;
    const slope = new Plane(this);
    const stride = dx + dy * width;
    for (let y = dy; y < height - dy; y++) {
      for (let at = y * width + dx; at < (y + 1) * width - dx; at++) {
        slope.values[at] = (values[at + stride] ?? 0) - (values[at - stride] ?? 0);
      }
    }
    return slope;
  }

  /** A mask: 1 where the value is over the limit, and 0 elsewhere. */
  over(limit: number): Plane {
    const mask = new Plane(this);
    for (let at = 0; at < this.values.length; at++) mask.values[at] = (this.values[at] ?? 0) > limit ? 1 : 0;
    return mask;
  }

  grow(by: number): Plane {
    return this.blur(by).over(0.0001);
  }

  shrink(by: number): Plane {
    return this.blur(by).over(0.9999);
  }

  private meanAlong(reach: number, across: boolean): Plane {
    if (reach === 0) return this;
    const mean = new Plane(this);
    const { width, height, values } = this;
    const [lines, length, lineStride, stride] = across ? [height, width, width, 1] : [width, height, 1, width];
    for (let line = 0; line < lines; line++) {
      const first = line * lineStride;
      const last = first + (length - 1) * stride;
      let sum = 0;
      for (let step = -reach; step <= reach; step++) sum += values[clamp(first + step * stride, first, last)] ?? 0;
      for (let at = first; at <= last; at += stride) {
        mean.values[at] = sum / (2 * reach + 1);
        sum += values[Math.min(last, at + (reach + 1) * stride)] ?? 0;
        sum -= values[Math.max(first, at - reach * stride)] ?? 0;
      }
    }
    return mean;
  }
}
