import type { OptionKind, Translated } from '@doors/domain';
import type { Sharp } from 'sharp';
import { makeSwatch } from '../pictures/swatch';
import { drawHandle, type Handle } from './handles';
import { encodeLayer } from './layer';
import { drawRelief, type Joinery } from './relief';

/** An option's look, before its pictures exist. */
export interface OptionArt {
  name: Translated;
  /** A casing's. */
  widthMm?: number;
  draw: () => Sharp | Promise<Sharp>;
}

/** Stores a file and returns its URL. */
export type SaveWebp = (bytes: Buffer, extension: 'webp') => Promise<string>;

export async function saveOptionArt(kind: OptionKind, { draw, widthMm }: OptionArt, save: SaveWebp) {
  const layer = await encodeLayer(await draw());
  return {
    layerUrl: await save(layer, 'webp'),
    swatchUrl: await save(await makeSwatch(layer, kind), 'webp'),
    widthMm: widthMm ?? null,
  };
}

export const saveRelief = async (leaf: Joinery, save: SaveWebp) =>
  save(await encodeLayer(await drawRelief(leaf)), 'webp');

export const saveHandle = async (handle: Handle, save: SaveWebp) => save(await encodeLayer(drawHandle(handle)), 'webp');
