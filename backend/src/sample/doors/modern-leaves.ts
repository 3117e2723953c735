import { cutAll } from '../../drawing/carving';
import { across, STILE_JOINTS } from '../../drawing/leaf';
import { PROFILES } from '../../drawing/profiles';
import { tint } from '../../drawing/relief';
import { arched, bar, cells, inside, oblong, outside } from '../../drawing/shapes';
import { path, repeated, times } from '../../drawing/svg';
import { STOCK_LEAVES } from '../../stock/leaves';
import { FRAMED, type LeafDesign } from './leaf-design';

const { shaker, routed, groove, reed, flute, board } = PROFILES;

const line = (x1: number, y1: number, x2: number, y2: number) => bar(x1, y1, x2, y2, 9);
const field = across(130, 1840);
const barnPanels = cells(field, 1, 2, 130);
const portal = arched(oblong(150, 170, 500, 1900), 250);

export const MODERN_LEAVES = {
  flush: {
    ...STOCK_LEAVES.flush,
    about: {
      en: 'The leaf is perfectly smooth, so the finish, or an inlay of your choice, is all that you see.',
      ru: 'Полотно совершенно гладкое: на виду только отделка или выбранный вами декор.',
    },
    handle: ['square', 'black'],
    labour: 0,
    decorAreas: [...FRAMED, 'face'],
  },
  onePanel: {
    ...STOCK_LEAVES.onePanel,
    about: {
      en: 'One tall panel steps down from its frame in three crisp ledges.',
      ru: 'Одна высокая филёнка утоплена в полотно тремя чёткими ступенями.',
    },
    handle: ['knurled', 'brass'],
    labour: 0.35,
    decorAreas: FRAMED,
  },
  shaker: {
    ...STOCK_LEAVES.shaker,
    about: {
      en: 'Two flat panels sit in a square-edged frame, a Shaker pattern that suits almost any room.',
      ru: 'Две плоские филёнки в прямой обвязке: стиль шейкер, уместный почти в любой комнате.',
    },
    handle: ['rod', 'black'],
    labour: 0.2,
    decorAreas: FRAMED,
  },
  ladder: {
    about: {
      en: 'Five equal flat panels climb the leaf like the rungs of a ladder.',
      ru: 'Пять одинаковых плоских филёнок идут одна над другой, как ступени лестницы.',
    },
    handle: ['rod', 'nickel'],
    labour: 0.4,
    decorAreas: FRAMED,
    cuts: cutAll(shaker, ...cells(field, 1, 5, 96)),
    marks: STILE_JOINTS,
  },
  banded: {
    about: {
      en: 'Fine grooves divide the face into six broad bands, which make a narrow hall look wider.',
      ru: 'Тонкая фрезеровка делит полотно на шесть широких полос, и узкий коридор кажется шире.',
    },
    handle: ['square', 'nickel'],
    labour: 0.1,
    decorAreas: ['stile'],
    cuts: cutAll(groove, ...[300, 620, 940, 1260, 1580].map((y) => line(-10, y, 810, y))),
    marks: repeated(3, (at) => tint(oblong(0, 300 + at * 640, 800, at < 2 ? 320 : 420), -0.035)),
  },
  chevron: {
    about: {
      en: 'Slanting boards meet along the centre line in a chevron, like a French parquet.',
      ru: 'Наклонные планки сходятся по центру французской ёлочкой, как в паркете.',
    },
    handle: ['knurled', 'black'],
    labour: 0.75,
    decorAreas: FRAMED,
    cuts: [
      ...cutAll(shaker, field),
      ...cutAll(groove, line(400, 134, 400, 1836)),
      ...times(13, (at) => at * 150 - 40).flatMap((y) =>
        cutAll(groove, inside(line(130, y + 220, 400, y), field), inside(line(400, y, 670, y + 220), field)),
      ),
    ],
    marks: STILE_JOINTS + tint(oblong(400, 130, 270, 1710), -0.06),
  },
  reeded: {
    about: {
      en: 'Rounded reeds run the whole height of the leaf, leaving a smooth band for the handle.',
      ru: 'Полукруглые рейки идут во всю высоту полотна, а под ручку оставлена гладкая полоса.',
    },
    handle: ['knurled', 'brass'],
    labour: 0.9,
    decorAreas: [],
    cuts: cutAll(reed, ...cells(oblong(240, -40, 560, 2080), 14, 1, 0)),
  },
  flutedArch: {
    about: {
      en: 'A tall round arch is milled into the face and filled with shallow flutes.',
      ru: 'На полотне выфрезерована высокая арка с неглубокими каннелюрами.',
    },
    handle: ['rod', 'brass'],
    labour: 1,
    decorAreas: ['stile'],
    cuts: [
      ...cutAll(shaker, portal),
      ...cutAll(flute, ...cells(oblong(158, 150, 484, 1950), 11, 1, 8).map((it) => inside(it, portal))),
    ],
  },
  arches: {
    about: {
      en: 'Three arches, one inside another, are drawn on the smooth face with a single routed line each.',
      ru: 'Три арки, одна в другой, прочерчены на гладком полотне тонкой фрезой.',
    },
    handle: ['rod', 'black'],
    labour: 0.5,
    decorAreas: ['stile'],
    cuts: cutAll(
      routed,
      ...times(3, (at) => arched(oblong(140 + at * 70, 180 + at * 70, 520 - at * 140, 1900), 260 - at * 70)),
    ),
  },
  facets: {
    about: {
      en: 'Straight grooves cross at sharp angles and break the face into facets.',
      ru: 'Прямые линии фрезеровки пересекаются под острыми углами и делят полотно на грани.',
    },
    handle: ['square', 'black'],
    labour: 0.3,
    decorAreas: [],
    cuts: cutAll(
      groove,
      line(220, 0, 800, 900),
      line(800, 260, 140, 2000),
      line(0, 1300, 800, 1750),
      line(0, 620, 415, 302),
    ),
    marks:
      path('M220 0H800V260L653 671z', '#000', 'opacity=".05"') +
      path('M0 1300L335 1488 140 2000H0z', '#000', 'opacity=".05"'),
  },
  barn: {
    about: {
      en: 'Two diagonal braces cross upright boards, as on a barn door, though every edge is sanded smooth.',
      ru: 'Два раскоса поверх вертикальных досок, как на амбарной двери, но каждая кромка гладко отшлифована.',
    },
    handle: ['rod', 'black'],
    labour: 0.6,
    decorAreas: FRAMED,
    cuts: barnPanels.flatMap((panel, row) => {
      const [from, to] = row === 0 ? [130, 670] : [670, 130];
      const brace = bar(to, panel.y, from, panel.y + panel.height, 110);
      const seams = times(4, (at) => inside(line(238 + at * 108, 0, 238 + at * 108, 2000), panel));
      return [
        ...cutAll(shaker, panel),
        ...cutAll(board, inside(brace, panel)),
        ...cutAll(groove, ...seams.map((seam) => outside(seam, brace))),
      ];
    }),
    marks: STILE_JOINTS,
  },
} satisfies Record<string, LeafDesign>;
