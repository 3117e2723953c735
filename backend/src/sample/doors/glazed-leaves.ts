import { cutAll } from '../../drawing/carving';
import { across, glazed, STILE_JOINTS } from '../../drawing/leaf';
import { PROFILES } from '../../drawing/profiles';
import { tint } from '../../drawing/relief';
import { cells, notched, oblong, type Outline } from '../../drawing/shapes';
import { times } from '../../drawing/svg';
import { STOCK_LEAVES } from '../../stock/leaves';
import { FRAMED, type LeafDesign } from './leaf-design';

const { smallRaised, bolection, applied, glazingBead, glazingBar, glazingEdge, shaker } = PROFILES;

/** Panes of the given widths and heights, with bars between them. */
function unevenPanes(x: number, y: number, widths: number[], heights: number[], barMm: number): Outline[] {
  const start = (lengths: number[], at: number) => lengths.slice(0, at).reduce((sum, it) => sum + it + barMm, 0);
  return heights.flatMap((height, row) =>
    widths.map((width, column) => oblong(x + start(widths, column), y + start(heights, row), width, height)),
  );
}

export const GLAZED_LEAVES = {
  halfLight: {
    ...STOCK_LEAVES.halfLight,
    about: {
      en: 'One large pane in a moulded frame stands over a raised panel, and shows stained glass at its best.',
      ru: 'Большое стекло в фигурном штапике над объёмной филёнкой — лучшая рама для витража.',
    },
    handle: ['scroll', 'brass'],
    labour: 0.2,
    decorAreas: FRAMED,
    glassRoom: 'picture',
  },
  tallLight: {
    about: {
      en: 'A tall pane reaches well below the handle, with one low panel under it to take the knocks.',
      ru: 'Высокое стекло опускается заметно ниже ручки, а случайные удары принимает низкая филёнка.',
    },
    handle: ['scroll', 'bronze'],
    labour: 0.45,
    decorAreas: FRAMED,
    glassRoom: 'picture',
    ...glazed(glazingBead, [oblong(166, 166, 468, 1200)], cutAll(smallRaised, across(1510, 1830))),
    marks: STILE_JOINTS,
  },
  palaceLight: {
    about: {
      en: 'A framed pane, a slim frieze and a deeply moulded lower panel make a door for a drawing room.',
      ru: 'Стекло в багете, узкий фриз и нижняя филёнка с глубоким профилем: дверь для парадной гостиной.',
    },
    handle: ['backplate', 'brass'],
    labour: 0.95,
    decorAreas: FRAMED,
    glassRoom: 'picture',
    ...glazed(
      glazingBead,
      [oblong(166, 161, 468, 900)],
      cutAll(applied, across(1165, 1310)),
      cutAll(bolection, notched(across(1380, 1840), 56)),
    ),
  },
  sixLight: {
    ...STOCK_LEAVES.sixLight,
    about: {
      en: 'Six panes between slim bars carry daylight into a hall, while the panel below keeps it private.',
      ru: 'Шесть стёкол в тонком переплёте пропускают свет в коридор, а низ закрыт глухой филёнкой.',
    },
    handle: ['knob', 'brass'],
    labour: 0.5,
    decorAreas: FRAMED,
    glassRoom: 'sheet',
  },
  french: {
    about: {
      en: 'Fifteen panes run from the top rail to the bottom one, in the manner of a French window.',
      ru: 'Пятнадцать стёкол во всю высоту полотна, как во французском окне.',
    },
    handle: ['scroll', 'nickel'],
    labour: 0.7,
    decorAreas: FRAMED,
    glassRoom: 'sheet',
    ...glazed(glazingBar, cells(oblong(141, 141, 518, 1640), 3, 5, 26)),
    marks: STILE_JOINTS,
  },
  marginLight: {
    about: {
      en: 'A wide centre pane is bordered by eight narrow ones, over a pair of raised panels.',
      ru: 'Широкое стекло окаймляют восемь узких, а под ними — пара объёмных филёнок.',
    },
    handle: ['knob', 'bronze'],
    labour: 0.65,
    decorAreas: FRAMED,
    glassRoom: 'sheet',
    ...glazed(
      glazingBar,
      unevenPanes(141, 141, [72, 326, 72], [72, 820, 72], 24),
      cutAll(smallRaised, ...cells(across(1310, 1820), 2, 1, 90)),
    ),
    marks: STILE_JOINTS,
  },
  shakerLight: {
    about: {
      en: 'A square-edged frame holds one clear-cut pane above a flat panel, with no moulding at all.',
      ru: 'Прямая обвязка без багета, одно стекло и плоская филёнка под ним.',
    },
    handle: ['rod', 'black'],
    labour: 0.45,
    decorAreas: FRAMED,
    glassRoom: 'picture',
    ...glazed(glazingEdge, [oblong(135, 135, 530, 1100)], cutAll(shaker, across(1360, 1830))),
    marks: STILE_JOINTS,
  },
  sideStrip: {
    ...STOCK_LEAVES.sideStrip,
    about: {
      en: 'A ribbon of glass runs nearly the full height of the leaf, met by four fine horizontal grooves.',
      ru: 'Узкая полоса стекла идёт почти во всю высоту, к ней подходят четыре тонкие линии фрезеровки.',
    },
    handle: ['square', 'black'],
    labour: 0.3,
    decorAreas: ['stile'],
    glassRoom: 'strip',
  },
  fourLight: {
    about: {
      en: 'Four wide panes are stacked between plain rails, so that a windowless room borrows light.',
      ru: 'Четыре широких стекла между гладкими царгами дают свет помещению без окон.',
    },
    handle: ['knurled', 'brass'],
    labour: 0.55,
    decorAreas: FRAMED,
    glassRoom: 'sheet',
    ...glazed(glazingEdge, cells(oblong(140, 140, 520, 1690), 1, 4, 56)),
    marks: STILE_JOINTS,
  },
  slits: {
    about: {
      en: 'Five slits of glass part the broad cross-boards: enough to see that a light is on, and no more.',
      ru: 'Пять узких стеклянных вставок между широкими царгами: видно лишь, что в комнате горит свет.',
    },
    handle: ['rod', 'nickel'],
    labour: 0.25,
    decorAreas: FRAMED,
    glassRoom: 'strip',
    ...glazed(
      glazingEdge,
      times(5, (at) => oblong(130, 300 + at * 335, 540, 44)),
    ),
    marks: STILE_JOINTS + tint(oblong(0, 0, 128, 2000), -0.04) + tint(oblong(672, 0, 128, 2000), -0.04),
  },
  fullLight: {
    ...STOCK_LEAVES.fullLight,
    about: {
      en: 'A single sheet of glass fills a narrow frame from top to bottom, so two rooms read as one.',
      ru: 'Цельное стекло в узкой обвязке занимает всё полотно и зрительно объединяет две комнаты.',
    },
    handle: ['square', 'nickel'],
    labour: 0.7,
    decorAreas: FRAMED,
    glassRoom: 'sheet',
  },
  workshop: {
    about: {
      en: 'Thin bars divide the glass off centre, like the steel partitions of an old workshop.',
      ru: 'Тонкая асимметричная раскладка напоминает стальные перегородки старых мастерских.',
    },
    handle: ['square', 'black'],
    labour: 0.85,
    decorAreas: [],
    glassRoom: 'sheet',
    ...glazed(
      glazingEdge,
      unevenPanes(110, 90, [400, 168], [330, 640, 400], 22),
      cutAll(shaker, oblong(108, 1570, 594, 320)),
    ),
  },
  squares: {
    about: {
      en: 'Four small square windows climb the middle of an otherwise smooth leaf.',
      ru: 'Четыре квадратных окошка идут по центру гладкого полотна.',
    },
    handle: ['square', 'nickel'],
    labour: 0.35,
    decorAreas: FRAMED,
    glassRoom: 'strip',
    ...glazed(glazingBar, cells(oblong(295, 250, 210, 1470), 1, 4, 210)),
  },
} satisfies Record<string, LeafDesign>;
