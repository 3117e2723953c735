import { clamp, type Area } from '@doors/domain';
import sharp from 'sharp';
import { drawEnamel } from '../drawing/enamel';
import { encodeLayer, LAYER_PX } from '../drawing/layer';
import { fromPixels, toPixels, type Pixels } from '../pictures/pixels';
import { regionOf } from './photo';

/** A photo is taken to be as wide as a door with its casing, and a sample of veneer at most half a leaf. */
const PHOTO_PX = 560;
const TILE_PX = { least: 60, most: 240 };

/** Dividing by a blurred copy takes out glare and shadow, and leaves the grain. */
async function evenlyLit(tile: Pixels): Promise<Pixels> {
  const lighting = await toPixels(fromPixels(tile).blur(24));
  const { channels } = await fromPixels(tile).stats();
  const evened = tile.data.map((value, at) => {
    const mean = channels[at % channels.length]?.mean ?? 0;
    return clamp(Math.round(((value + 1) * (mean + 1)) / ((lighting.data[at] ?? 0) + 1)) - 1, 0, 255);
  });
  return { ...tile, data: Buffer.from(evened) };
}

/** A whole leaf's finish from a patch: stretched along the grain and mirrored across it, so that it has no seams. */
export async function finishFromPatch(photo: Buffer, patch: Area, turned: boolean): Promise<Buffer> {
  const cut = await toPixels(
    sharp(photo)
      .extract(regionOf(patch, await sharp(photo).metadata()))
      .flatten({ background: '#FFFFFF' }),
  );
  const width = Math.round(clamp((turned ? patch.height : patch.width) * PHOTO_PX, TILE_PX.least, TILE_PX.most));
  const tile = await toPixels(
    fromPixels(cut)
      .rotate(turned ? 90 : 0)
      .resize(width, LAYER_PX.height, { fit: 'fill' }),
  );
  return encodeLayer(fromPixels(await evenlyLit(tile)).extend({ right: LAYER_PX.width - width, extendWith: 'mirror' }));
}

export const finishFromColor = (color: string) => encodeLayer(drawEnamel(color));
