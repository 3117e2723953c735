import { metalFills, plate, rosette, screw } from '../../../drawing/metal';
import { disc, lifted, rect, repeated, stroke } from '../../../drawing/svg';

// The parts of a close-up, as SVG content within `CLOSE_UP`.
export const CLOSE_UP = { width: 512, height: 384 };
export const LEAF_TOP = 222;

export const steel = metalFills('nickel');
export const brass = metalFills('brass');
export const black = metalFills('black');

/** An overhead track with its front cut away. */
export const track = (metal = steel) =>
  lifted(6, rect(-20, 56, 560, 104, black.dish)) +
  repeated(4, (at) => screw(steel, 40 + at * 144, 76, 6)) +
  rect(0, 48, 512, 14, metal.rod) +
  rect(0, 150, 512, 14, metal.rod);

export const wheel = (x: number) =>
  disc(x, 120, 30, '#F3F0E8', steel.edge) +
  rosette(steel, x, 120, 20) +
  repeated(8, (at) =>
    disc(x + 12 * Math.cos((at * Math.PI) / 4), 120 + 12 * Math.sin((at * Math.PI) / 4), 3, black.dome),
  ) +
  screw(brass, x, 120, 7);

export const bolt = (x: number, top: number, bottom: number) =>
  rect(x - 7, top, 14, bottom - top, steel.post) +
  repeated(Math.floor((bottom - top) / 5), (at) => stroke(`M${x - 7} ${top + 3 + at * 5}l14 -2`, steel.deep, 0.6));

/** A carriage with a wheel at each of `offsets` from `x`, and the bolt that the leaf hangs from. */
export function carriage(x: number, offsets = [-50, 50]): string {
  const reach = Math.max(...offsets) + 18;
  const body = plate(brass, x - reach, 102, 2 * reach, 36, 10) + offsets.map((by) => wheel(x + by)).join('');
  return lifted(4, bolt(x, 130, LEAF_TOP) + body + rect(x - 15, 178, 30, 14, steel.post, `rx="2" ${steel.edge}`));
}

export const clampPlate = (x: number) =>
  lifted(3, plate(steel, x - 60, LEAF_TOP - 12, 120, 13, 3)) +
  [-42, 42].map((by) => rect(x + by - 7, LEAF_TOP - 18, 14, 6, steel.post, 'rx="2"')).join('');

export const spring = (left: number, y: number, turns: number) =>
  repeated(turns, (at) => {
    const coil = `M${left + at * 11} ${y + 15}l6 -30`;
    return stroke(coil, brass.deep, 6) + stroke(coil, brass.light, 3);
  });

/** A cylinder, with its sprung rod pointing left from `x`. */
export const damper = (x: number, y: number) =>
  lifted(
    4,
    rect(x - 84, y - 4, 90, 8, steel.rod) +
      spring(x - 70, y, 6) +
      rect(x - 94, y - 18, 16, 36, '#B5432F', 'rx="6"') +
      rect(x, y - 19, 110, 38, steel.rod, `rx="6" ${steel.edge}`),
  );

/** Shows which way a part moves. `head` starts at the tip. */
export const arrow = (line: string, head: string) =>
  stroke(line + head, '#fff', 9, 'stroke-linejoin="round"') +
  stroke(line + head, '#2563EB', 4, 'stroke-linejoin="round"');
