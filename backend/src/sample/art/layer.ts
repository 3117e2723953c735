import { ART_LEAF } from '@doors/domain';
import type { Sharp } from 'sharp';
import { fromPixels, toPixels } from '../../pictures/pixels';

/** The leaf in millimetres, which all leaf art is drawn in. */
export const LEAF_MM = { width: ART_LEAF.widthMm, height: ART_LEAF.heightMm };
export const LAYER_PX = { width: 480, height: 1200 };
export const MAX_LAYER_BYTES = 25_000;

/** WebP at the best quality that keeps a layer small enough to swap at once over a mobile network. */
export async function encodeLayer(picture: Sharp): Promise<Buffer> {
  const pixels = await toPixels(picture);
  for (let quality = 80; ; quality -= 12) {
    const bytes = await fromPixels(pixels)
      .webp({ quality, alphaQuality: quality + 20, effort: 2 })
      .toBuffer();
    if (bytes.length < MAX_LAYER_BYTES || quality < 30) return bytes;
  }
}

export const encodePicture = (picture: Sharp): Promise<Buffer> =>
  picture.removeAlpha().webp({ quality: 86, effort: 1 }).toBuffer();
