import type { Sharp } from 'sharp';
import { fromSvg, stackOn } from '../pictures/pixels';
import { noiseField } from './noise';
import { faded, path, ramp, rect } from './svg';

/** A sheet of glass, in pixels and in the units that its art is drawn in. */
export const SHEET = { width: 480, height: 1000 };

export const wholeSheet = (fill: string) => rect(0, 0, SHEET.width, SHEET.height, fill);

export const tinted = (...colors: string[]) => ramp('tint', colors, 'x2=".5" y2="1"') + wholeSheet('url(#tint)');

/** A window's reflection. */
export const glint = (strength: number) =>
  faded(
    strength,
    ramp('glint', ['#ffff', '#fff1']) + path('M0 420L480 20V230L0 630zM0 670L480 270V310L0 710z', 'url(#glint)'),
  );

/** Rolled glass is never even: `blobs` sets how fine its unevenness is, and `depth` how strong. */
export async function rolled(art: string, [columns, rows]: [number, number], depth: number): Promise<Sharp> {
  const noise = await noiseField('glass', columns, rows, SHEET);
  const input = Buffer.from(noise.map((value) => 128 + (value - 128) * depth));
  const sheet = await stackOn(fromSvg(art, SHEET), [{ input, raw: { ...SHEET, channels: 1 }, blend: 'overlay' }]);
  return sheet.removeAlpha();
}
