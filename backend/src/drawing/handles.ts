import { HANDLE_ART_MM } from '@doors/domain';
import type { Sharp } from 'sharp';
import { fromSvg } from '../pictures/pixels';
import { keyhole, metalFills, plate, rosette, screw, type Metal, type MetalFills } from './metal';
import { disc, lifted, moved, path, rect, repeated, stroke } from './svg';

const scrollLever = (fills: MetalFills) =>
  path(
    'M0-9C26-10 42-16 66-14S102-2 118-7c5-2 9-7 13-3 5 7-4 18-19 19C90 11 78 1 60 1S24 10 0 9z',
    fills.rod,
    fills.edge,
  ) +
  stroke('M16-6C36-8 46-12 66-10S98 1 116-2', fills.light, 1.2, 'opacity=".75"') +
  disc(0, 0, 12.5, fills.dome, fills.edge) +
  disc(0, 0, 6, fills.dome, fills.edge);

/** In millimetres, with the spindle at the origin and the lever pointing right: what is on the door, then the grip. */
const HANDLES = {
  scroll: (fills) => [rosette(fills, 0, 0, 28), scrollLever(fills)],
  backplate: (fills) => [
    path('M0-84c6 12 22 12 22 30V104c0 18-16 18-22 30-6-12-22-12-22-30V-54c0-18 16-18 22-30z', fills.dome, fills.edge) +
      path('M0-75c6 9 18 9 18 22V103c0 13-12 13-18 22-6-9-18-9-18-22V-53c0-13 12-13 18-22z', fills.face, fills.edge) +
      screw(fills, 0, -54) +
      screw(fills, 0, 106) +
      rosette(fills, 0, 0, 17) +
      keyhole(0, 68),
    scrollLever(fills),
  ],
  rod: (fills) => [rosette(fills, 0, 0, 26), rect(-10, -9.5, 142, 19, fills.rod, `rx="9.5" ${fills.edge}`)],
  knurled: (fills) => [
    rosette(fills, 0, 0, 26),
    rect(-12, -9, 146, 18, fills.rod, `rx="2" ${fills.edge}`) +
      repeated(34, (at) => stroke(`M${36 + at * 2.4}-8.5l8 17m0-17l-8 17`, fills.deep, 0.4, 'opacity=".6"')) +
      stroke('M34-8.5v17M125-8.5v17', fills.deep, 0.8),
  ],
  square: (fills) => [
    plate(fills, -26, -26, 52, 52),
    plate(fills, -10, -10, 144, 20, 1.5) + stroke('M-8-8.6H132', fills.light, 0.9, 'opacity=".8"'),
  ],
  knob: (fills) => [
    rosette(fills, 0, 0, 33),
    disc(0, 0, 26, fills.dome, fills.edge) + disc(0, 0, 17, 'none', fills.edge) + disc(0, 0, 15, 'none', fills.edge),
  ],
} satisfies Record<string, (fills: MetalFills) => [string, string]>;

export type Handle = readonly [shape: keyof typeof HANDLES, metal: Metal];

export function handleSvg([shape, metal]: Handle): string {
  const fills = metalFills(metal);
  const [base, grip] = HANDLES[shape](fills);
  return fills.defs + lifted(2, base) + lifted(8, grip);
}

/** A handle's layer, at a pixel to the millimetre. */
export const drawHandle = (handle: Handle): Sharp =>
  fromSvg(moved(`translate(${HANDLE_ART_MM / 2} ${HANDLE_ART_MM / 2})`, handleSvg(handle)), {
    width: HANDLE_ART_MM,
    height: HANDLE_ART_MM,
  });
