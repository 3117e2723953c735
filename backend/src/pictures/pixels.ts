import sharp, { type OverlayOptions, type Region, type Sharp } from 'sharp';

export interface PixelSize {
  width: number;
  height: number;
}

/** A decoded picture, which can be used many times over at no further cost. */
export interface Pixels {
  data: Buffer;
  raw: PixelSize & { channels: 1 | 2 | 3 | 4 };
}

export async function toPixels(picture: Sharp): Promise<Pixels> {
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return { data, raw: { width: info.width, height: info.height, channels: info.channels } };
}

export const fromPixels = ({ data, raw }: Pixels): Sharp => sharp(data, { raw });

export function cropPixels({ data, raw }: Pixels, { left, top, width, height }: Region): Pixels {
  const rowBytes = width * raw.channels;
  const cropped = Buffer.alloc(rowBytes * height);
  for (let y = 0; y < height; y++) {
    const start = ((top + y) * raw.width + left) * raw.channels;
    data.copy(cropped, y * rowBytes, start, start + rowBytes);
  }
  return { data: cropped, raw: { width, height, channels: raw.channels } };
}

/** Pixels at a place in a larger picture, in the shape that `composite` takes. */
export interface PlacedPixels {
  input: Buffer;
  raw: Pixels['raw'];
  left: number;
  top: number;
}

export const overlayAt = ({ data, raw }: Pixels, left = 0, top = 0): PlacedPixels => ({
  input: data,
  raw,
  left,
  top,
});

/** sharp composites last, whatever the order of calls, so a result that may be resized has to be a new picture. */
export const stackOn = async (ground: Sharp, overlays: OverlayOptions[]): Promise<Sharp> =>
  fromPixels(await toPixels(ground.composite(overlays)));

/** Rasterises SVG content whose coordinates span `view`, which is stretched over `size`. */
export const fromSvg = (content: string, size: PixelSize, view = size): Sharp =>
  sharp(
    Buffer.from(
      `<svg xmlns="http://www.w3.org/2000/svg" width="${size.width}" height="${size.height}" ` +
        `viewBox="0 0 ${view.width} ${view.height}" preserveAspectRatio="none">${content}</svg>`,
    ),
  );

/** Returns the pixels kept under `key`, or makes them. */
export type PixelCache = (key: string, make: () => Promise<Pixels>) => Promise<Pixels>;

/** Keeps the `capacity` most recently used pictures, for callers that draw many doors from the same layers. */
export function pixelCache(capacity = 64): PixelCache {
  const kept = new Map<string, Promise<Pixels>>();
  return (key, make) => {
    const pixels = kept.get(key) ?? make();
    kept.delete(key);
    kept.set(key, pixels);
    const [oldest] = kept.keys();
    if (kept.size > capacity && oldest !== undefined) kept.delete(oldest);
    return pixels;
  };
}
