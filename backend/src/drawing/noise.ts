import { createHash } from 'node:crypto';
import sharp from 'sharp';
import type { PixelSize } from '../pictures/pixels';

/** Random bytes that are the same for a seed on every machine. */
export const seededBytes = (seed: string, count: number): Buffer =>
  createHash('shake128', { outputLength: count }).update(seed).digest();

/** Smooth noise, one byte a pixel, with about `columns` × `rows` blobs over the picture. */
export const noiseField = (seed: string, columns: number, rows: number, size: PixelSize): Promise<Buffer> =>
  sharp(seededBytes(seed, columns * rows), { raw: { width: columns, height: rows, channels: 1 } })
    .resize({ ...size, fit: 'fill', kernel: 'cubic' })
    .toColourspace('b-w')
    .raw()
    .toBuffer();
