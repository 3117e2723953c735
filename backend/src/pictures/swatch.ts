import type { OptionKind } from '@doors/domain';
import sharp, { type Region } from 'sharp';
import { fromPixels, toPixels, type Pixels } from './pixels';

const SWATCH_PX = 144;

/** Layers are stretched over the door whatever their own shape, so a swatch is cut from the same stretch. */
const LEAF = { width: 480, height: 1200 };
const SHEET = { width: 480, height: 1000 };

const square = (left: number, top: number, side: number): Region => ({ left, top, width: side, height: side });

/** The top left corner of what is drawn on a transparent layer, with a margin. */
function drawnCorner({ data, raw }: Pixels, side: number): Region {
  let left = raw.width;
  let top = raw.height;
  for (let y = 0; y < Math.min(raw.height, top + side / 2); y++) {
    for (let x = 0; x < left; x++) {
      if ((data[(y * raw.width + x) * 4 + 3] ?? 0) < 64) continue;
      left = x;
      top = Math.min(top, y);
    }
  }
  const start = (edge: number, length: number) => Math.max(0, Math.min(edge - side / 5, length - side));
  return square(start(left, raw.width), start(top, raw.height), side);
}

const CUTS: Record<OptionKind, { size: typeof LEAF; ground: string; region: (layer: Pixels) => Region }> = {
  color: { size: LEAF, ground: '#FFFFFF', region: () => square(120, 420, 240) },
  glass: { size: SHEET, ground: '#E4ECEC', region: () => square(0, 140, 480) },
  decor: { size: LEAF, ground: '#6F6A64', region: (layer) => drawnCorner(layer, 150) },
  casing: { size: { width: 540, height: 1200 }, ground: '#CFC6B8', region: () => square(0, 0, 90) },
};

/** The square picture that stands for an option in a selector row. */
export async function makeSwatch(layer: Buffer, kind: OptionKind): Promise<Buffer> {
  const { size, ground, region } = CUTS[kind];
  const stretched = await toPixels(
    sharp(layer)
      .resize({ ...size, fit: 'fill' })
      .ensureAlpha(),
  );
  return fromPixels(stretched)
    .extract(region(stretched))
    .resize(SWATCH_PX, SWATCH_PX)
    .flatten({ background: ground })
    .webp({ quality: 84, effort: 2 })
    .toBuffer();
}
