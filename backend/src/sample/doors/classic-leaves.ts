import { cutAll } from '../../drawing/carving';
import { across, STILE_JOINTS } from '../../drawing/leaf';
import { PROFILES } from '../../drawing/profiles';
import { arched, bar, cells, circle, inside, lozenge, notched, oblong, outside, star } from '../../drawing/shapes';
import { times } from '../../drawing/svg';
import { STOCK_LEAVES } from '../../stock/leaves';
import { FRAMED, type LeafDesign } from './leaf-design';

const { raised, smallRaised, bolection, applied, coffer, groove, stud } = PROFILES;

const boarded = arched(across(130, 1820), 130);

export const CLASSIC_LEAVES = {
  twoPanel: {
    ...STOCK_LEAVES.twoPanel,
    about: {
      en: 'A tall raised panel stands over a short one, each framed by a soft ogee moulding.',
      ru: 'Высокая объёмная филёнка над короткой, обе в обрамлении мягкого фигурного профиля.',
    },
    handle: ['scroll', 'brass'],
    labour: 0.1,
    decorAreas: FRAMED,
  },
  threePanel: {
    ...STOCK_LEAVES.threePanel,
    about: {
      en: 'Three raised panels, with a narrow one at the waist, give it the proportions of an old apartment door.',
      ru: 'Три объёмные филёнки с узкой посередине повторяют пропорции дверей старого фонда.',
    },
    handle: ['scroll', 'bronze'],
    labour: 0.25,
    decorAreas: FRAMED,
  },
  archPanel: {
    ...STOCK_LEAVES.archPanel,
    about: {
      en: 'The upper panel rises into a gentle arch, which makes a low ceiling seem higher.',
      ru: 'Верхняя филёнка завершается пологой аркой, и невысокий потолок кажется выше.',
    },
    handle: ['scroll', 'brass'],
    labour: 0.35,
    decorAreas: FRAMED,
  },
  fourPanel: {
    about: {
      en: 'Two long panels over two short ones, with a broad lock rail and a turned knob, follow the Victorian pattern.',
      ru: 'Две длинные филёнки над двумя короткими, широкий средник и круглая ручка — по викторианскому образцу.',
    },
    handle: ['knob', 'brass'],
    labour: 0.3,
    decorAreas: FRAMED,
    cuts: cutAll(smallRaised, ...cells(across(130, 1130), 2, 1, 90), ...cells(across(1310, 1810), 2, 1, 90)),
    marks: STILE_JOINTS,
  },
  sixPanel: {
    about: {
      en: 'Six fielded panels in three pairs follow the Georgian pattern, at home in a hall or a study.',
      ru: 'Шесть филёнок в три ряда, в георгианском стиле: дверь для холла или кабинета.',
    },
    handle: ['rod', 'nickel'],
    labour: 0.4,
    decorAreas: FRAMED,
    cuts: [across(130, 380), across(480, 1130), across(1290, 1820)].flatMap((row) =>
      cutAll(smallRaised, ...cells(row, 2, 1, 90)),
    ),
    marks: STILE_JOINTS,
  },
  medallion: {
    about: {
      en: 'A round medallion sits between two panels whose edges curve to follow it, in the Empire manner.',
      ru: 'Круглый медальон между двумя фигурными филёнками, в духе ампира.',
    },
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
    about: {
      en: 'Deep mouldings stand proud of the frame and turn inwards at every corner, as on palace doors.',
      ru: 'Высокий багет выступает над полотном и изгибается в каждом углу, как на дворцовых дверях.',
    },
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
    about: {
      en: 'Slim double mouldings are laid on a smooth leaf, to match the wall panelling of a Paris flat.',
      ru: 'Тонкий двойной багет на гладком полотне перекликается со стеновыми панелями парижских квартир.',
    },
    handle: ['knurled', 'brass'],
    labour: 0.3,
    decorAreas: FRAMED,
    cuts: [
      ...cutAll(applied, across(130, 1240), across(1330, 1840)),
      ...cutAll(PROFILES.routed, notched(oblong(190, 190, 420, 990), 40), notched(oblong(190, 1390, 420, 390), 40)),
    ],
  },
  coffered: {
    about: {
      en: 'Ten deep coffers with faceted centres cover the leaf, after the doors of Castilian town houses.',
      ru: 'Десять глубоких кессонов с гранёной серединой, как на дверях кастильских особняков.',
    },
    handle: ['backplate', 'black'],
    labour: 0.75,
    decorAreas: FRAMED,
    cuts: cutAll(coffer, ...cells(across(130, 1830), 2, 5, 64)),
    marks: STILE_JOINTS,
  },
  diamond: {
    about: {
      en: 'A long carved diamond fills the upper panel, and a smaller one answers it below.',
      ru: 'В верхней филёнке вырезан вытянутый ромб, в нижней ему вторит ромб поменьше.',
    },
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
    about: {
      en: 'Three square panels each hold a carved eight-pointed star, a motif of Mudéjar joinery.',
      ru: 'В каждой из трёх квадратных филёнок — резная восьмиконечная звезда, мотив стиля мудехар.',
    },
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
    about: {
      en: 'Upright boards are set under an arched rail and held by rows of studs, as in a country house.',
      ru: 'Вертикальные доски под аркой скреплены рядами клёпок, как в загородном доме.',
    },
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
