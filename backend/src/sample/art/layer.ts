import { ART_LEAF } from '@doors/domain';
import type { Sharp, WebpOptions } from 'sharp';
import { fromPixels, toPixels } from '../../pictures/pixels';

/** The leaf in millimetres, which all leaf art is drawn in. */
export const LEAF_MM = { width: ART_LEAF.widthMm, height: ART_LEAF.heightMm };
export const LAYER_PX = { width: 480, height: 1200 };
export const MAX_LAYER_BYTES = 25_000;

/** Straight mouldings are smallest and sharpest when lossless. Lossy alpha shows as bands, so it is the last resort. */
const TRANSPARENT: WebpOptions[] = [
  { lossless: true },
  { quality: 60 },
  { quality: 50, alphaQuality: 85 },
  { quality: 40, alphaQuality: 72 },
];
const OPAQUE: WebpOptions[] = [88, 76, 64, 50, 36].map((quality) => ({ quality }));

/** WebP at the best quality that keeps a layer small enough to swap at once over a mobile network. */
export async function encodeLayer(picture: Sharp): Promise<Buffer> {
  const pixels = await toPixels(picture);
  let bytes: Buffer = Buffer.alloc(0);
  for (const settings of pixels.raw.channels === 4 ? TRANSPARENT : OPAQUE) {
    bytes = await fromPixels(pixels)
      .webp({ effort: 2, ...settings })
      .toBuffer();
    if (bytes.length < MAX_LAYER_BYTES) break;
  }
  return bytes;
}

export const encodePicture = (picture: Sharp): Promise<Buffer> =>
  picture.removeAlpha().webp({ quality: 86, effort: 1 }).toBuffer();
