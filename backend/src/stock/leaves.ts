import type { Translated } from '@doors/domain';
import { cutAll } from '../drawing/carving';
import { across, glazed, STILE_JOINTS, type LeafShape } from '../drawing/leaf';
import { PROFILES } from '../drawing/profiles';
import { joint } from '../drawing/relief';
import { arched, bar, cells, oblong, oval, ovalTopped } from '../drawing/shapes';
import { times } from '../drawing/svg';

const { raised, smallRaised, shaker, stepped, groove, glazingBead, glazingBar, glazingEdge } = PROFILES;

const LOW_PANEL = cutAll(raised, across(1320, 1820));
const UPPER_PANE = oblong(166, 166, 468, 990);
const ARCH_RISE = 0.2;

export const STOCK_LEAVES = {
  flush: { name: { en: 'Flush', ru: 'Гладкое' }, cuts: [] },
  onePanel: { name: { en: 'One panel', ru: 'Одна филёнка' }, cuts: cutAll(stepped, across(130, 1840)) },
  shaker: {
    name: { en: 'Flat panels', ru: 'Плоские филёнки' },
    cuts: cutAll(shaker, across(130, 1190), across(1320, 1830)),
    marks: STILE_JOINTS,
  },
  twoPanel: {
    name: { en: 'Two panels', ru: 'Две филёнки' },
    cuts: [...cutAll(raised, across(130, 1190)), ...LOW_PANEL],
    marks: STILE_JOINTS,
  },
  threePanel: {
    name: { en: 'Three panels', ru: 'Три филёнки' },
    cuts: [...cutAll(raised, across(130, 1010), across(1390, 1820)), ...cutAll(smallRaised, across(1105, 1295))],
    marks: STILE_JOINTS,
  },
  archPanel: {
    name: { en: 'Arched panel', ru: 'Арочная филёнка' },
    cuts: [...cutAll(raised, arched(across(125, 1190), 110)), ...LOW_PANEL],
    marks: STILE_JOINTS,
  },
  halfLight: {
    name: { en: 'One pane', ru: 'Одно стекло' },
    ...glazed(glazingBead, [UPPER_PANE], LOW_PANEL),
    marks: STILE_JOINTS,
  },
  archLight: {
    name: { en: 'Arched pane', ru: 'Арочное стекло' },
    ...glazed(glazingBead, [{ ...ovalTopped(UPPER_PANE, ARCH_RISE), shape: 'arch', rise: ARCH_RISE }], LOW_PANEL),
    marks: STILE_JOINTS,
  },
  ovalLight: {
    name: { en: 'Oval pane', ru: 'Овальное стекло' },
    ...glazed(glazingBead, [{ ...oval(UPPER_PANE), shape: 'oval' }], LOW_PANEL),
    marks: STILE_JOINTS,
  },
  sixLight: {
    name: { en: 'Six panes', ru: 'Шесть стёкол' },
    ...glazed(glazingBar, cells(oblong(141, 141, 518, 1040), 2, 3, 28), LOW_PANEL),
    marks: STILE_JOINTS,
  },
  sideStrip: {
    name: { en: 'Narrow pane', ru: 'Узкое стекло' },
    ...glazed(
      glazingEdge,
      [oblong(540, 110, 110, 1780)],
      cutAll(groove, ...times(4, (at) => bar(-10, 466 + at * 356, 534, 466 + at * 356, 7))),
    ),
  },
  fullLight: {
    name: { en: 'Full pane', ru: 'Стекло во всю высоту' },
    ...glazed(glazingEdge, [oblong(125, 125, 550, 1720)]),
    marks: joint('M0 0L122 122M800 0L678 122M122 1848V2000M678 1848V2000'),
  },
} satisfies Record<string, LeafShape & { name: Translated }>;
