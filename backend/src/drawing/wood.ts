import { clamp } from '@doors/domain/src/clamp';
import type { Sharp } from 'sharp';
import { fromPixels, fromSvg, toPixels } from '../pictures/pixels';
import { LAYER_PX } from './layer';
import { noiseField, seededBytes } from './noise';
import { ramp, rect } from './svg';

const { abs, floor, sqrt } = Math;

/** How a veneer was cut from the log. Each figure is a weight on one part of the grain. */
const FIGURES = {
  /** Across the rings, which gives tall nested arches. */
  crown: { leaves: 3, arch: 1, rings: 0.2, wander: 1, streaks: 0.2, bands: 0.2, pores: 0.2 },
  /** Along the radius: straight and calm. */
  rift: { leaves: 5, arch: 0, rings: 0.1, wander: 0.7, streaks: 0.3, bands: 0.2, pores: 0.24 },
  /** From near the fork, with restless dark veins. */
  flame: { leaves: 4, arch: 0.8, rings: 0.22, wander: 2.2, streaks: 0.18, bands: 0.36, pores: 0.14 },
  ribbon: { leaves: 4, arch: 0, rings: 0.14, wander: 1.2, streaks: 0.46, bands: 0.3, pores: 0.14 },
};
export type Figure = keyof typeof FIGURES;

/** A book-matched veneer. `tones` run from the darkest grain to the lightest wood. */
export async function drawWood(seed: string, figure: Figure, tones: readonly string[]): Promise<Sharp> {
  const { width, height } = LAYER_PX;
  const cut = FIGURES[figure];
  const field = (columns: number, rows: number) => noiseField(`${seed} ${columns}`, columns, rows, LAYER_PX);
  const [drift, ripple, bands, streaks, pores, shades] = await Promise.all([
    field(7, 7),
    field(110, 34),
    field(17, 4),
    field(90, 6),
    field(330, 60),
    toPixels(fromSvg(ramp('tones', tones) + rect(0, 0, 1, 256, 'url(#tones)'), { width: 1, height: 256 })),
  ]);
  const leafSeeds = seededBytes(seed, cut.leaves);
  const leafWidth = width / cut.leaves;
  const signed = (bytes: Buffer, at: number) => (bytes[at] ?? 0) / 255 - 0.5;

  const data = Buffer.alloc(width * height * 4);
  const pixels = new Uint32Array(data.buffer, data.byteOffset, width * height);
  const palette = Uint32Array.from({ length: 256 }, (_, at) => shades.data.readUInt32LE(at * 4));
  for (let y = 0, at = 0; y < height; y++) {
    for (let x = 0; x < width; x++, at++) {
      const leaf = floor(x / leafWidth);
      const own = signed(leafSeeds, leaf);
      const sway = signed(drift, at) * cut.wander;
      const fromHeart = abs(x - (leaf + 0.5 + own * 0.2) * leafWidth + sway * 14);
      const age =
        sqrt(fromHeart * fromHeart + 420 * cut.arch) / 6.5 -
        (y / 78) * cut.arch +
        sway * 1.5 +
        signed(ripple, at) * 0.42;
      // Each year's wood darkens slowly, then ends sharply.
      const year = age + own - floor(age + own);
      const late = year < 0.8 ? (year * year) / 0.64 : (1 - year) / 0.2;
      const tone =
        0.62 -
        (y / height) * 0.13 +
        own * 0.07 -
        (late - 0.36) * cut.rings * (1.2 + signed(pores, at)) +
        signed(bands, at) * cut.bands +
        signed(streaks, at + floor(sway * 7)) * cut.streaks +
        signed(pores, at) * cut.pores;
      pixels[at] = palette[clamp(floor(tone * 255), 0, 255)] ?? 0;
    }
  }
  return fromPixels({ data, raw: { width, height, channels: 4 } }).removeAlpha();
}
