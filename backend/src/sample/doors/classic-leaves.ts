import { cutAll } from '../../drawing/carving';
import { PROFILES } from '../../drawing/profiles';
import { joint } from '../../drawing/relief';
import { arched, bar, cells, circle, inside, lozenge, notched, oblong, outside, star } from '../../drawing/shapes';
import { times } from '../../drawing/svg';
import { FRAMED, type LeafDesign } from './leaf-design';

const { raised, smallRaised, bolection, applied, coffer, groove, stud } = PROFILES;

/** A panel that spans the leaf between its stiles. */
export const across = (top: number, bottom: number) => oblong(130, top, 540, bottom - top);
export const STILE_JOINTS = joint('M128 0V2000M672 0V2000');

const boarded = arched(across(130, 1820), 130);

export const CLASSIC_LEAVES = {
  twoPanel: {
    about: 'A tall raised panel stands over a short one, each framed by a soft ogee moulding.',
    handle: ['scroll', 'brass'],
    labour: 0.1,
    decorAreas: FRAMED,
    cuts: cutAll(raised, across(130, 1190), across(1320, 1820)),
    marks: STILE_JOINTS,
  },
  threePanel: {
    about: 'Three raised panels, with a narrow one at the waist, give it the proportions of an old apartment door.',
    handle: ['scroll', 'bronze'],
    labour: 0.25,
    decorAreas: FRAMED,
    cuts: [...cutAll(raised, across(130, 1010), across(1390, 1820)), ...cutAll(smallRaised, across(1105, 1295))],
    marks: STILE_JOINTS,
  },
  archPanel: {
    about: 'The upper panel rises into a gentle arch, which makes a low ceiling seem higher.',
    handle: ['scroll', 'brass'],
    labour: 0.35,
    decorAreas: FRAMED,
    cuts: cutAll(raised, arched(across(125, 1190), 110), across(1320, 1820)),
    marks: STILE_JOINTS,
  },
  fourPanel: {
    about:
      'Two long panels over two short ones, with a broad lock rail and a turned knob, follow the Victorian pattern.',
    handle: ['knob', 'brass'],
    labour: 0.3,
    decorAreas: FRAMED,
    cuts: cutAll(smallRaised, ...cells(across(130, 1130), 2, 1, 90), ...cells(across(1310, 1810), 2, 1, 90)),
    marks: STILE_JOINTS,
  },
  sixPanel: {
    about: 'Six fielded panels in three pairs follow the Georgian pattern, at home in a hall or a study.',
    handle: ['rod', 'nickel'],
    labour: 0.4,
    decorAreas: FRAMED,
    cuts: [across(130, 380), across(480, 1130), across(1290, 1820)].flatMap((row) =>
      cutAll(smallRaised, ...cells(row, 2, 1, 90)),
    ),
    marks: STILE_JOINTS,
  },
  medallion: {
    about: 'A round medallion sits between two panels whose edges curve to follow it, in the Empire manner.',
    handle: ['backplate', 'brass'],
    labour: 0.8,
    decorAreas: FRAMED,
    cuts: [
      ...cutAll(raised, ...[across(130, 1130), across(1230, 1820)].map((it) => outside(it, circle(400, 1180, 205)))),
      ...cutAll(bolection, circle(400, 1180, 145)),
      ...cutAll(stud, circle(400, 1180, 20)),
    ],
  },
  palace: {
    about: 'Deep mouldings stand proud of the frame and turn inwards at every corner, as on palace doors.',
    handle: ['backplate', 'brass'],
    labour: 0.9,
    decorAreas: FRAMED,
    cuts: [
      ...cutAll(bolection, notched(across(125, 1090), 56), notched(across(1380, 1840), 56)),
      ...cutAll(applied, across(1160, 1310)),
      ...cutAll(stud, lozenge(400, 1235, 110, 30)),
    ],
  },
  parisian: {
    about: 'Slim double mouldings are laid on a smooth leaf, to match the wall panelling of a Paris flat.',
    handle: ['knurled', 'brass'],
    labour: 0.3,
    decorAreas: FRAMED,
    cuts: [
      ...cutAll(applied, across(130, 1240), across(1330, 1840)),
      ...cutAll(PROFILES.routed, notched(oblong(190, 190, 420, 990), 40), notched(oblong(190, 1390, 420, 390), 40)),
    ],
  },
  coffered: {
    about: 'Ten deep coffers with faceted centres cover the leaf, after the doors of Castilian town houses.',
    handle: ['backplate', 'black'],
    labour: 0.75,
    decorAreas: FRAMED,
    cuts: cutAll(coffer, ...cells(across(130, 1830), 2, 5, 64)),
    marks: STILE_JOINTS,
  },
  diamond: {
    about: 'A long carved diamond fills the upper panel, and a smaller one answers it below.',
    handle: ['backplate', 'bronze'],
    labour: 0.6,
    decorAreas: FRAMED,
    cuts: [
      ...cutAll(PROFILES.stepped, across(130, 1190), across(1320, 1820)),
      ...cutAll(bolection, lozenge(400, 660, 205, 455), lozenge(400, 1570, 205, 185)),
    ],
    marks: STILE_JOINTS,
  },
  stars: {
    about: 'Three square panels each hold a carved eight-pointed star, a motif of Mudéjar joinery.',
    handle: ['backplate', 'black'],
    labour: 1,
    decorAreas: FRAMED,
    cuts: cells(across(130, 1840), 1, 3, 70).flatMap((panel) => [
      ...cutAll(PROFILES.stepped, panel),
      ...cutAll(bolection, star(400, panel.y + panel.height / 2, 212)),
      ...cutAll(stud, circle(400, panel.y + panel.height / 2, 18)),
    ]),
    marks: STILE_JOINTS,
  },
  boarded: {
    about: 'Upright boards are set under an arched rail and held by rows of studs, as in a country house.',
    handle: ['scroll', 'black'],
    labour: 0.45,
    decorAreas: FRAMED,
    cuts: [
      ...cutAll(PROFILES.shaker, boarded),
      ...cutAll(groove, ...times(4, (at) => inside(bar(238 + at * 108, 100, 238 + at * 108, 1850, 9), boarded))),
      ...cutAll(stud, ...[420, 1620].flatMap((y) => times(5, (at) => circle(184 + at * 108, y, 13)))),
    ],
    marks: STILE_JOINTS,
  },
} satisfies Record<string, LeafDesign>;
