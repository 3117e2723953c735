import { ART_LEAF } from '@doors/domain';
import sharp, { type Sharp } from 'sharp';
import { fromPixels, toPixels } from '../pictures/pixels';

/** The leaf in millimetres, which all leaf art is drawn in. */
export const LEAF_MM = { width: ART_LEAF.widthMm, height: ART_LEAF.heightMm };
export const LAYER_PX = { width: 480, height: 1200 };
const MAX_LAYER_BYTES = 25_000;

/** Lossy WebP bands and blurs fine translucent lines. A palette, stored losslessly, is sharper and smaller. */
async function encodeTransparent(picture: Sharp, quality: number): Promise<Buffer> {
  const paletted = await picture.png({ palette: true, quality, dither: 0, effort: 1, compressionLevel: 0 }).toBuffer();
  return sharp(paletted).webp({ lossless: true, effort: 2 }).toBuffer();
}

const encodeOpaque = (picture: Sharp, quality: number) => picture.webp({ quality: quality - 16, effort: 2 }).toBuffer();

/** WebP at the best quality that keeps a layer small enough to swap at once over a mobile network. */
export async function encodeLayer(picture: Sharp): Promise<Buffer> {
  const pixels = await toPixels(picture);
  const encode = pixels.raw.channels === 4 ? encodeTransparent : encodeOpaque;
  for (let quality = 100; ; quality -= 15) {
    const bytes = await encode(fromPixels(pixels), quality);
    if (bytes.length < MAX_LAYER_BYTES || quality <= 40) return bytes;
  }
}

export const encodePicture = (picture: Sharp): Promise<Buffer> =>
  picture.removeAlpha().webp({ quality: 86, effort: 1 }).toBuffer();
