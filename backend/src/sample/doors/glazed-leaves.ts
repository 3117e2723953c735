import { cutAll, type Cut } from '../../drawing/carving';
import { PROFILES, type Profile } from '../../drawing/profiles';
import { joint, tint } from '../../drawing/relief';
import { bar, cells, notched, oblong, type Outline } from '../../drawing/shapes';
import { times } from '../../drawing/svg';
import { across, STILE_JOINTS } from './classic-leaves';
import { FRAMED, type GlassRoom, type LeafDesign } from './leaf-design';

const { raised, smallRaised, bolection, applied, glazingBead, glazingBar, glazingEdge, groove, shaker } = PROFILES;

const glazed = (room: GlassRoom, bead: Profile, panes: Outline[], ...otherCuts: Cut[][]) => ({
  glazing: { panes, room },
  cuts: [cutAll(bead, ...panes), ...otherCuts].flat(),
});

/** Panes of the given widths and heights, with bars between them. */
function unevenPanes(x: number, y: number, widths: number[], heights: number[], barMm: number): Outline[] {
  const start = (lengths: number[], at: number) => lengths.slice(0, at).reduce((sum, it) => sum + it + barMm, 0);
  return heights.flatMap((height, row) =>
    widths.map((width, column) => oblong(x + start(widths, column), y + start(heights, row), width, height)),
  );
}

export const GLAZED_LEAVES = {
  halfLight: {
    about: 'One large pane in a moulded frame stands over a raised panel, and shows stained glass at its best.',
    handle: ['scroll', 'brass'],
    labour: 0.2,
    decorAreas: FRAMED,
    ...glazed('picture', glazingBead, [oblong(166, 166, 468, 990)], cutAll(raised, across(1320, 1820))),
    marks: STILE_JOINTS,
  },
  tallLight: {
    about: 'A tall pane reaches well below the handle, with one low panel under it to take the knocks.',
    handle: ['scroll', 'bronze'],
    labour: 0.45,
    decorAreas: FRAMED,
    ...glazed('picture', glazingBead, [oblong(166, 166, 468, 1200)], cutAll(smallRaised, across(1510, 1830))),
    marks: STILE_JOINTS,
  },
  palaceLight: {
    about: 'A framed pane, a slim frieze and a deeply moulded lower panel make a door for a drawing room.',
    handle: ['backplate', 'brass'],
    labour: 0.95,
    decorAreas: FRAMED,
    ...glazed(
      'picture',
      glazingBead,
      [oblong(166, 161, 468, 900)],
      cutAll(applied, across(1165, 1310)),
      cutAll(bolection, notched(across(1380, 1840), 56)),
    ),
  },
  sixLight: {
    about: 'Six panes between slim bars carry daylight into a hall, while the panel below keeps it private.',
    handle: ['knob', 'brass'],
    labour: 0.5,
    decorAreas: FRAMED,
    ...glazed('sheet', glazingBar, cells(oblong(141, 141, 518, 1040), 2, 3, 28), cutAll(raised, across(1320, 1820))),
    marks: STILE_JOINTS,
  },
  french: {
    about: 'Fifteen panes run from the top rail to the bottom one, in the manner of a French window.',
    handle: ['scroll', 'nickel'],
    labour: 0.7,
    decorAreas: FRAMED,
    ...glazed('sheet', glazingBar, cells(oblong(141, 141, 518, 1640), 3, 5, 26)),
    marks: STILE_JOINTS,
  },
  marginLight: {
    about: 'A wide centre pane is bordered by eight narrow ones, over a pair of raised panels.',
    handle: ['knob', 'bronze'],
    labour: 0.65,
    decorAreas: FRAMED,
    ...glazed(
      'sheet',
      glazingBar,
      unevenPanes(141, 141, [72, 326, 72], [72, 820, 72], 24),
      cutAll(smallRaised, ...cells(across(1310, 1820), 2, 1, 90)),
    ),
    marks: STILE_JOINTS,
  },
  shakerLight: {
    about: 'A square-edged frame holds one clear-cut pane above a flat panel, with no moulding at all.',
    handle: ['rod', 'black'],
    labour: 0.45,
    decorAreas: FRAMED,
    ...glazed('picture', glazingEdge, [oblong(135, 135, 530, 1100)], cutAll(shaker, across(1360, 1830))),
    marks: STILE_JOINTS,
  },
  sideStrip: {
    about: 'A ribbon of glass runs nearly the full height of the leaf, met by four fine horizontal grooves.',
    handle: ['square', 'black'],
    labour: 0.3,
    decorAreas: ['stile'],
    ...glazed(
      'strip',
      glazingEdge,
      [oblong(540, 110, 110, 1780)],
      cutAll(groove, ...times(4, (at) => bar(-10, 466 + at * 356, 534, 466 + at * 356, 7))),
    ),
  },
  fourLight: {
    about: 'Four wide panes are stacked between plain rails, so that a windowless room borrows light.',
    handle: ['knurled', 'brass'],
    labour: 0.55,
    decorAreas: FRAMED,
    ...glazed('sheet', glazingEdge, cells(oblong(140, 140, 520, 1690), 1, 4, 56)),
    marks: STILE_JOINTS,
  },
  slits: {
    about: 'Five slits of glass part the broad cross-boards: enough to see that a light is on, and no more.',
    handle: ['rod', 'nickel'],
    labour: 0.25,
    decorAreas: FRAMED,
    ...glazed(
      'strip',
      glazingEdge,
      times(5, (at) => oblong(130, 300 + at * 335, 540, 44)),
    ),
    marks: STILE_JOINTS + tint(oblong(0, 0, 128, 2000), -0.04) + tint(oblong(672, 0, 128, 2000), -0.04),
  },
  fullLight: {
    about: 'A single sheet of glass fills a narrow frame from top to bottom, so two rooms read as one.',
    handle: ['square', 'nickel'],
    labour: 0.7,
    decorAreas: FRAMED,
    ...glazed('sheet', glazingEdge, [oblong(125, 125, 550, 1720)]),
    marks: joint('M0 0L122 122M800 0L678 122M122 1848V2000M678 1848V2000'),
  },
  workshop: {
    about: 'Thin bars divide the glass off centre, like the steel partitions of an old workshop.',
    handle: ['square', 'black'],
    labour: 0.85,
    decorAreas: [],
    ...glazed(
      'sheet',
      glazingEdge,
      unevenPanes(110, 90, [400, 168], [330, 640, 400], 22),
      cutAll(shaker, oblong(108, 1570, 594, 320)),
    ),
  },
  squares: {
    about: 'Four small square windows climb the middle of an otherwise smooth leaf.',
    handle: ['square', 'nickel'],
    labour: 0.35,
    decorAreas: FRAMED,
    ...glazed('strip', glazingBar, cells(oblong(295, 250, 210, 1470), 1, 4, 210)),
  },
} satisfies Record<string, LeafDesign>;
