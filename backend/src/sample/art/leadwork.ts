import { glint, rolled, wholeSheet } from '../../drawing/glazing';
import { disc, mirrored, moved, path, ramp, rect, repeated } from '../../drawing/svg';

const HUES = {
  pale: ['#F6F5E9', '#DDE6DE'],
  cream: ['#FBF1D3', '#EEDCAE'],
  amber: ['#F3CE72', '#D2922F'],
  orange: ['#F0A050', '#CF6428'],
  red: ['#E2604F', '#A22433'],
  pink: ['#F8D3D6', '#DC8199'],
  violet: ['#B49BDD', '#63479F'],
  blue: ['#8FAAE6', '#3C54AC'],
  sky: ['#DCECF4', '#9CC6DF'],
  teal: ['#69C0BB', '#1F7785'],
  lime: ['#BFD68A', '#76A256'],
  green: ['#7DB070', '#326A44'],
};
export type Hue = keyof typeof HUES;
const HUE_FILLS = Object.entries(HUES).map(([hue, colors]) => ramp(hue, colors, 'x2=".4" y2="1"'));

const fill = (hue: Hue) => `url(#${hue})`;
export const inTurn = (at: number, ...hues: Hue[]) => hues[at % hues.length] ?? 'pale';
export const piece = (outline: string, hue: Hue) => path(outline, fill(hue));
export const pane = (x: number, y: number, width: number, height: number, hue: Hue) =>
  rect(x, y, width, height, fill(hue));
export const jewel = (x: number, y: number, radius: number, hue: Hue) => disc(x, y, radius, fill(hue));
export const lead = (outline: string) => path(outline, 'none');
export const both = (art: string) => mirrored(240, art);
export const placed = (x: number, y: number, turn: number, art: string) =>
  moved(`translate(${x} ${y}) rotate(${turn})`, art);

/** A pointed petal or leaf that grows upwards from (x, y), turned clockwise by `turn` degrees. */
export const petal = (x: number, y: number, turn: number, length: number, width: number, hue: Hue) =>
  placed(
    x,
    y,
    turn,
    piece(
      `M0 0C${-width} ${-length * 0.35} ${-width * 0.7} ${-length * 0.75} 0 ${-length}C${width * 0.7} ${-length * 0.75} ${width} ${-length * 0.35} 0 0z`,
      hue,
    ),
  );

export const border = (hue: Hue, corner: Hue) =>
  repeated(5, (at) => both(pane(0, 36 + at * 185.6, 36, 185.6, hue))) +
  [0, 964].map((y) => both(pane(36, y, 204, 36, hue) + pane(0, y, 36, 36, corner))).join('');

export const spandrels = (hue: Hue) => both(piece('M36 36H240C130 36 36 120 36 250z', hue));
export const stem = (top: number) => pane(233, top, 14, 964 - top, 'green');

/** The pieces set in lead over a pale ground. */
export const drawLeaded = (pieces: string) =>
  rolled(
    `${HUE_FILLS.join('')}<g stroke="#3B3733" stroke-width="4.2" stroke-linejoin="round">${wholeSheet(fill('pale'))}${pieces}</g>${glint(0.14)}`,
    [26, 30],
    0.26,
  );
