import { disc, glow, path, ramp, rect, stroke } from './svg';

/** Highlight, body, shade and deepest reflection. */
const METALS = {
  brass: ['#FFF3C8', '#DDB55E', '#A87C2E', '#5F4314'],
  bronze: ['#EBD9B2', '#AA8C5C', '#6A5330', '#2A1E0E'],
  nickel: ['#FFFFFF', '#CFD2D4', '#92979C', '#4E5358'],
  black: ['#7C7F85', '#3A3C40', '#222326', '#0C0C0E'],
  copper: ['#FFE2CC', '#D9936A', '#A25C38', '#582C16'],
} as const;
export type Metal = keyof typeof METALS;

/** The fills of one metal: a flat face, a rod lying or standing, a dome, a dish, and its edge colors. */
export function metalFills(metal: Metal) {
  const [light, body, shade, deep] = METALS[metal];
  const round = [body, light, body, shade, deep, shade];
  const fill = (name: string) => `url(#${metal}-${name})`;
  return {
    defs:
      ramp(`${metal}-face`, [light, body, shade], 'x1="-.1" y1="-.2" x2="1.1" y2="1.2"') +
      ramp(`${metal}-dish`, [shade, body, body, light], 'x2="1.2" y2="1.3"') +
      ramp(`${metal}-rod`, round) +
      ramp(`${metal}-post`, round, '') +
      glow(`${metal}-dome`, [light, body, shade, deep], 'cx=".36" cy=".3" r=".8"'),
    face: fill('face'),
    dish: fill('dish'),
    rod: fill('rod'),
    post: fill('post'),
    dome: fill('dome'),
    edge: `stroke="${deep}" stroke-opacity=".55" stroke-width=".5"`,
    light,
    deep,
  };
}
export type MetalFills = ReturnType<typeof metalFills>;

/** A turned round plate. */
export const rosette = (fills: MetalFills, x: number, y: number, radius: number) =>
  disc(x, y, radius, fills.dome, fills.edge) +
  disc(x, y, radius * 0.88, fills.dish) +
  disc(x, y, radius * 0.74, fills.face, fills.edge);

/** A flat plate with a chamfered edge. */
export const plate = (fills: MetalFills, x: number, y: number, width: number, height: number, corner = 2) =>
  rect(x, y, width, height, fills.dome, `rx="${corner}" ${fills.edge}`) +
  rect(x + 1, y + 1, width - 2, height - 2, fills.face, `rx="${Math.max(0.5, corner - 1)}"`);

export const screw = (fills: MetalFills, x: number, y: number, radius = 3.4) =>
  disc(x, y, radius, fills.dish, fills.edge) +
  disc(x, y, radius * 0.78, fills.face, fills.edge) +
  stroke(`M${x} ${y}m-1.2-.8l2.4 1.6m-2 .4l1.6-2.4`, fills.deep, radius / 5);

export const keyhole = (x: number, y: number) => path(`M${x - 2} ${y}a4.2 4.2 0 1 1 4 0l1.4 11h-6.8z`, '#120d08');
