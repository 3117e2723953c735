import type { Translated } from '@doors/domain';
import { fromSvg } from '../../pictures/pixels';
import { LAYER_PX, LEAF_MM } from '../../drawing/layer';
import { disc, mirrored, moved, path, rect, repeated, stroke } from '../../drawing/svg';
import type { DecorArea } from './leaf-design';
import type { SampleOption } from './sample-option';

/** Bright and dull by turns down the leaf, as polished metal looks. */
const sheen = (id: string, bright: string, dull: string) =>
  `<linearGradient id="${id}" gradientUnits="userSpaceOnUse" x2="260" y2="420" spreadMethod="reflect">
    <stop stop-color="${bright}"/><stop offset="1" stop-color="${dull}"/></linearGradient>`;
const GOLD = 'url(#gold)';
const STEEL = 'url(#steel)';

function decor(name: Translated, priceDelta: number, area: DecorArea, art: string): SampleOption & { area: DecorArea } {
  // A dark edge keeps pale metal visible on a pale finish.
  const edge = moved('translate(1 1.4)', art.replaceAll(GOLD, '#3a28087a').replaceAll(STEEL, '#14181c80'));
  const metals = sheen('gold', '#E3C06E', '#AE8433') + sheen('steel', '#DDE1E5', '#8E969E');
  return { name, priceDelta, area, draw: () => fromSvg(metals + edge + art, LAYER_PX, LEAF_MM) };
}

const frame = (inset: number) => `M${inset} ${inset}H${800 - inset}V${1980 - inset}H${inset}z`;
const topAndBottom = (art: string) => art + moved('matrix(1 0 0 -1 0 1980)', art);
const fourCorners = (art: string) => topAndBottom(mirrored(400, art));

const marquetry =
  stroke(frame(56), '#2E1B0E', 30) +
  stroke(frame(56), '#D2B078', 22) +
  path(frame(56), 'none', 'stroke="#6A3A1A" stroke-width="14" stroke-dasharray="26 9"') +
  fourCorners(rect(34, 34, 44, 44, '#2E1B0E') + path('M56 37l19 19-19 19-19-19z', '#E6CC98'));

const meander = topAndBottom(
  stroke('M50 30H750M50 98H750', GOLD, 4) +
    stroke(`M50 85${'v-42h38v28h-14v-14h-11v28h37'.repeat(14)}`, GOLD, 4.6, 'stroke-linejoin="miter"'),
);

const sprig = (x: number, y: number, turn: number) =>
  moved(`translate(${x} ${y}) rotate(${turn})`, path('M0 0Q12-13 34 0Q12 10 0 0z', GOLD));
const tendril =
  stroke('M52 52C90 30 112 84 150 70c22-9 14-36-4-32-12 3-9 18 1 16M128 70C170 92 196 52 240 62', GOLD, 4.5) +
  sprig(84, 50, -32) +
  sprig(186, 70, -48) +
  sprig(196, 68, 28) +
  sprig(236, 62, -4);
const scrolls =
  fourCorners(tendril + moved('matrix(0 1 1 0 0 0)', tendril) + disc(46, 46, 10, GOLD)) +
  topAndBottom(repeated(7, (at) => sprig(400, 80, -180 + at * 30)) + disc(400, 82, 7, GOLD));

const ring = (radius: number) => disc(0, 0, radius, 'none', `stroke="${GOLD}" stroke-width="6"`);
const quarterSun = (rays: number, length: number) =>
  disc(0, 0, 70, GOLD) +
  ring(96) +
  repeated(rays, (at) =>
    moved(`rotate(${((at + 0.5) * 90) / rays})`, path(`M112-4L${at % 2 ? length * 0.7 : length} 0 112 4z`, GOLD)),
  );
const fan = quarterSun(9, 640) + moved('translate(800 2000) rotate(180)', quarterSun(9, 720));

export const DECORS = {
  'gold-line': decor(
    { en: 'Gold line', ru: 'Кант золото' },
    2400,
    'border',
    stroke(frame(44), GOLD, 6) + stroke(frame(60), GOLD, 2.5),
  ),
  'silver-line': decor(
    { en: 'Silver line', ru: 'Кант серебро' },
    2100,
    'border',
    fourCorners(stroke('M400 46H92A46 46 0 0 1 46 92V990', STEEL, 6) + disc(50, 50, 9, STEEL)),
  ),
  marquetry: decor({ en: 'Marquetry', ru: 'Маркетри' }, 6800, 'border', marquetry),
  meander: decor({ en: 'Meander', ru: 'Меандр' }, 3900, 'border', meander),
  scrolls: decor({ en: 'Scrolls', ru: 'Вензели' }, 5600, 'border', scrolls),
  'brass-strips': decor(
    { en: 'Brass strips', ru: 'Молдинг латунь' },
    1900,
    'stile',
    rect(706, 0, 12, 2000, GOLD) + rect(736, 0, 6, 2000, GOLD),
  ),
  'steel-bars': decor(
    { en: 'Steel bars', ru: 'Молдинг сталь' },
    1600,
    'face',
    repeated(4, (at) => rect(0, 340 + at * 420, 800, 10, STEEL) + rect(0, 376 + at * 420, 800, 10, STEEL)),
  ),
  sunburst: decor({ en: 'Sunburst', ru: 'Лучи' }, 4800, 'face', fan),
};
