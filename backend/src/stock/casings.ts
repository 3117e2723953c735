import type { Translated } from '@doors/domain';
import { cutAll, type Cut } from '../drawing/carving';
import { LEAF_MM } from '../drawing/layer';
import { bead, facets, ogee, rollOff, rollOn, type Profile } from '../drawing/profiles';
import { drawJoinery, joint, tint, type Joinery } from '../drawing/relief';
import type { OptionArt } from '../drawing/saving';
import { circle, oblong } from '../drawing/shapes';
import { mirrored, stroke, times } from '../drawing/svg';

/** Far enough below the floor that a moulding never turns the corner there. */
const BELOW_FLOOR = 2400;

function casing(name: Translated, widthMm: number, shape: (width: number) => Joinery): OptionArt {
  const area = { width: LEAF_MM.width + 2 * widthMm, height: LEAF_MM.height + widthMm };
  const draw = () => {
    const { cuts, marks = '' } = shape(widthMm);
    // The opening never shows on a door; shading it sets the casing off in its swatch.
    const opening = tint(oblong(widthMm, widthMm, LEAF_MM.width, LEAF_MM.height), -0.34);
    const rim = stroke(`M0 ${area.height}V0H${area.width}V${area.height}`, '#000', 4, 'stroke-opacity=".16"');
    return drawJoinery({ cuts, marks: marks + opening + rim }, area);
  };
  return { name, widthMm, draw };
}

const around = (width: number, profile: Profile) =>
  cutAll(profile, oblong(0, 0, LEAF_MM.width + 2 * width, BELOW_FLOOR));

const bothSides = (outline: string, width: number) => mirrored(width + LEAF_MM.width / 2, joint(outline));

const mitred = (profile: Profile) => (width: number) => ({
  cuts: around(width, profile),
  marks: bothSides(`M0 0L${width} ${width}`, width),
});

const eachLeg = (width: number, cut: (left: number) => Cut[]) => [0, width + LEAF_MM.width].flatMap(cut);

/** A fluted board: its section is symmetrical, so it is given from an edge to the middle. */
const fluting = (width: number): Profile => [
  ...rollOn(0, 4, 0, 5),
  ...times(2, (at) => bead(width * (0.14 + at * 0.26), width * (0.34 + at * 0.26), 5, -4)).flat(),
];
const BLOCK = facets(0, 0, 4, 7);
const ROSETTE = [...bead(0, 10, 0, 4), ...rollOn(10, 17, 0, -3), ...rollOn(18, 30, -3, 4)];

/** Fluted legs on plinth blocks, from `top` down. */
const pilasters = (width: number, top: number) =>
  eachLeg(width, (left) => [
    {
      outline: { ...oblong(left, top - 60, width, 1940 + width - top), y: top, height: 1820 + width - top },
      profile: fluting(width),
    },
    ...cutAll([...BLOCK, ...facets(14, 7, 18, 4)], oblong(left, 1820 + width, width, 180)),
  ]);

function fluted(width: number): Joinery {
  const head = { ...oblong(0, 0, LEAF_MM.width + 2 * width, width), x: width, width: LEAF_MM.width };
  const corners = eachLeg(width, (left) => [
    ...cutAll(BLOCK, oblong(left, 0, width, width)),
    ...cutAll(ROSETTE, circle(left + width / 2, width / 2, 30)),
  ]);
  return { cuts: [...pilasters(width, width), ...cutAll(fluting(width), head), ...corners] };
}

function corniced(width: number): Joinery {
  const span = LEAF_MM.width + 2 * width;
  const cornice = [...facets(0, 30, 12, 30, 13, 26), ...ogee(15, 42, 26, 12), ...facets(44, 6, width - 16, 6)];
  const head = { ...oblong(-300, 0, span + 600, 600), height: width };
  return {
    cuts: [
      ...pilasters(width, width),
      ...cutAll([...cornice, ...bead(width - 15, width - 2, 6, 5), [width, 0]], head),
      ...cutAll(facets(0, 0, 2, 6), ...times(34, (at) => oblong(6 + (at * span) / 34, 44, 18, 24))),
    ],
  };
}

export const STOCK_CASINGS = {
  flat: casing({ en: 'Flat', ru: 'Плоский' }, 70, (width) => ({
    cuts: around(width, [...rollOn(0, 4, 0, 8), ...facets(58, 8, 61, 0)]),
    marks: bothSides(`M0 60H60`, width),
  })),
  slim: casing({ en: 'Slim', ru: 'Узкий' }, 40, mitred([...rollOn(0, 3, 0, 8), ...facets(30, 8, 33, 0)])),
  round: casing(
    { en: 'Round', ru: 'Полукруг' },
    70,
    mitred([...rollOn(0, 30, -6, 10), ...rollOff(30, 60, 10, -2), [62, -6]]),
  ),
  bevel: casing({ en: 'Bevel', ru: 'С фаской' }, 75, mitred(facets(0, 8, 3, 16, 18, 16, 64, 2, 66, -3))),
  stepped: casing(
    { en: 'Stepped', ru: 'Каскад' },
    85,
    mitred(facets(0, 10, 3, 18, 24, 18, 26, 12, 48, 12, 50, 6, 73, 6, 75, 0)),
  ),
  ogee: casing(
    { en: 'Ogee', ru: 'Фигурный' },
    90,
    mitred([...rollOn(0, 7, 10, 20), ...ogee(16, 42, 20, 8), ...facets(44, 6), ...bead(66, 79, 5, 4), [81, 0]]),
  ),
  fluted: casing({ en: 'Fluted', ru: 'Пилястра' }, 80, fluted),
  cornice: casing({ en: 'Cornice', ru: 'Капитель' }, 110, corniced),
};
