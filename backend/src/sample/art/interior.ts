import { ROOM_COLORS } from '@doors/domain';
import type { Staging } from '../../pictures/placement';
import { roomSvg } from '../../pictures/room';
import { metalFills } from '../../drawing/metal';
import { seededBytes } from '../../drawing/noise';
import { disc, glow, lifted, moved, path, ramp, rect, repeated, stroke } from '../../drawing/svg';

// Furniture is drawn in millimetres, from the point where its middle meets the skirting board.

const floorShadow = (x: number, y: number, radius: number) =>
  glow('pool', ['#24160a70', '#24160a38', '#24160a00']) +
  `<ellipse cx="${x}" cy="${y}" rx="${radius}" ry="${radius / 5}" fill="url(#pool)"/>`;

const LEAF_GREENS = ['#4F6B45', '#6B8758', '#3C5639', '#86996B'];

function branch(x: number, y: number, turn: number, length: number): string {
  const chance = seededBytes(`${x} ${y} ${turn}`, 32);
  const count = Math.round(length / 34);
  const leaves = repeated(count, (at) => {
    const own = chance[at] ?? 0;
    const lean = at === count - 1 ? 0 : (at % 2 ? 1 : -1) * (28 + (own % 34));
    const leaf = path('M0 0C-24-30-18-76 0-108C18-76 24-30 0 0z', LEAF_GREENS[own % 4] ?? 'green');
    return moved(`translate(0 ${(-length * (at + 1)) / count}) rotate(${lean}) scale(${0.7 + own / 700})`, leaf);
  });
  return moved(`translate(${x} ${y}) rotate(${turn})`, stroke(`M0 0V${-length}`, '#5B4A36', 5) + leaves);
}

const tree =
  floorShadow(34, 104, 220) +
  lifted(
    30,
    stroke('M0-200C-22-480 26-700 0-1080', '#6A563F', 18) +
      branch(4, -700, -32, 270) +
      branch(6, -780, 34, 250) +
      branch(6, -900, -26, 330) +
      branch(4, -980, 24, 340) +
      branch(2, -1040, -11, 400) +
      branch(0, -1080, 7, 440),
  ) +
  ramp('pot', ['#E9E0D2', '#F4EDE2', '#D8CCBA', '#AE9F8A'], '') +
  path('M-140-230H140C152-80 130 60 96 100Q0 124-96 100C-130 60-152-80-140-230z', 'url(#pot)') +
  '<ellipse cy="-230" rx="140" ry="17" fill="#4A3B2C" stroke="#EFE7DA" stroke-width="9"/>';

const brass = metalFills('brass');
const sconce =
  glow('halo', ['#FFE9BDb0', '#FFE9BD38', '#FFE9BD00']) +
  disc(0, -1690, 330, 'url(#halo)') +
  brass.defs +
  lifted(8, disc(0, -1560, 42, brass.face) + rect(-8, -1630, 16, 170, brass.post, 'rx="8"')) +
  glow('opal', ['#FFFFFF', '#FFFAEC', '#F6E2B8']) +
  disc(0, -1690, 74, 'url(#opal)');

const print = lifted(
  10,
  rect(-170, -1700, 340, 460, '#3A3028') +
    rect(-160, -1690, 320, 440, '#F8F4EA') +
    disc(34, -1560, 56, '#CF9B52') +
    path('M-112-1310V-1440a72 72 0 0 1 144 0V-1310z', '#B06A4E') +
    path('M-10-1310a61 61 0 0 1 122 0z', '#35524A'),
);

const stool =
  floorShadow(30, 84, 240) +
  stroke('M10-440V40', '#77542F', 26) +
  stroke('M-96-440L-140 84M96-440L140 84', '#A87C4A', 28) +
  rect(-166, -474, 332, 38, '#BC905A', 'rx="14"') +
  rect(-136, -506, 190, 32, '#35524A', 'rx="3"') +
  rect(-122, -530, 164, 24, '#EFE7D6', 'rx="3"') +
  ramp('vase', ['#C98868', '#B06A4E', '#7E4631'], '') +
  path('M88-640h32c-4 50 34 70 34 116q0 34-22 50H76q-22-16-22-50c0-46 38-66 34-116z', 'url(#vase)');

const FURNITURE = { tree, sconce, printOverStool: print + stool };

export const WALLS = {
  slate: ['#7F8D94', '#56636C'],
  clay: ['#C49A82', '#9C7059'],
  sand: ['#EBDDC8', '#CDB99E'],
  chalk: ['#E6E9E4', '#C3C9C2'],
} as const;

export interface Interior {
  wall: keyof typeof WALLS;
  /** Each piece, with how many millimetres right of the picture's middle it stands. */
  furniture: [piece: keyof typeof FURNITURE, x: number][];
}

/** A painted and furnished room, as SVG content in pixels. */
export function interiorSvg(staging: Staging, { wall, furniture }: Interior): string {
  const [wallLit, wallShade] = WALLS[wall];
  const { size, scale, floorY } = staging;
  const pieces = furniture.map(([piece, x]) =>
    moved(`translate(${size.width / 2 + x * scale} ${floorY}) scale(${scale})`, FURNITURE[piece]),
  );
  return roomSvg(staging, { ...ROOM_COLORS, wallLit, wallShade }) + pieces.join('');
}
