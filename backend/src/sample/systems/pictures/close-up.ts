import type { DoorLook } from '@doors/domain';
import sharp, { type Sharp } from 'sharp';
import { plate, screw } from '../../../drawing/metal';
import { lifted, path, ramp, rect, repeated } from '../../../drawing/svg';
import type { ReadMedia } from '../../../pictures/door-picture';
import { fromSvg } from '../../../pictures/pixels';
import { WALLS } from '../../art/interior';
import type { SampleSystem } from '../sample-system';
import {
  arrow,
  black,
  bolt,
  brass,
  carriage,
  clampPlate,
  CLOSE_UP,
  damper,
  LEAF_TOP,
  steel,
  track,
  wheel,
} from './hardware';
import { SIZE } from './room';

const HEAVY_KG = 100;

/** A piece of the leaf in its finish, darkened as it turns from the light. */
const leaf = (outline: string, shade = 0) =>
  lifted(8, path(outline, 'url(#finish)')) + path(outline, '#000', `opacity="${shade}"`);

const slidingLeaf = leaf(`M56 ${LEAF_TOP}H530V400H56z`) + arrow('M120 310H240', 'm-16 -12l16 12l-16 12');

/** The steel cassette, behind plasterboard that is broken away. */
const cassette =
  lifted(5, repeated(2, (at) => rect(330, 246 + at * 84, 200, 26, steel.rod)) + rect(316, 164, 34, 230, steel.post)) +
  repeated(2, (at) => screw(black, 333, 259 + at * 84, 5)) +
  lifted(6, path('M420 -10L392 90l30 60l-24 80l34 70l-18 94H530V-10z', '#F6F4EF')) +
  path('M432 -10L404 90l30 60l-24 80l34 70l-18 94H530V-10z', 'url(#wall)');

const bearing = (x: number, y: number) =>
  rect(x - 30, y, 60, 11, brass.post, `rx="4" ${brass.edge}`) +
  rect(x - 38, y + 12, 76, 12, steel.post, `rx="4" ${steel.edge}`);

const SCENES: Record<SampleSystem['mechanism'], (isHeavy: boolean) => string> = {
  wall_sliding: () => track(black) + slidingLeaf + carriage(160) + clampPlate(160) + damper(352, 118),
  pocket: (isHeavy) =>
    track() + slidingLeaf + carriage(176, isHeavy ? [-108, -44, 44, 108] : undefined) + clampPlate(176) + cassette,
  roto: () =>
    track() +
    leaf('M110 200L400 244V400H110z', 0.1) +
    leaf('M84 206L110 200V400H84z', 0.35) +
    carriage(256) +
    bearing(256, 200) +
    arrow('M176 286C176 336 336 336 336 286', 'm-16 12l16 -12l8 18') +
    arrow('M372 120H460', 'm-16 -12l16 12l-16 12'),
  bifold: () =>
    track() +
    lifted(4, bolt(84, 120, 226) + wheel(84) + bolt(432, 120, 226) + plate(brass, 396, 104, 72, 42, 8)) +
    screw(steel, 432, 125, 9) +
    leaf('M56 222L216 190V400H56z') +
    leaf('M296 190L460 222V400H296z', 0.25) +
    leaf('M216 190L254 200V400H216z', 0.4) +
    leaf('M258 200L296 190V400H258z', 0.12) +
    [222, 264]
      .map((x) => plate(steel, x, 240, 26, 116, 13) + screw(steel, x + 13, 254, 6) + screw(steel, x + 13, 342, 6))
      .join('') +
    lifted(
      3,
      repeated(4, (at) => rect(228 + (at % 2) * 14, 272 + at * 13, 42, 11, brass.rod, 'rx="5"')) +
        rect(252, 268, 8, 58, steel.post, 'rx="3"'),
    ) +
    arrow('M140 120H250', 'm-16 -12l16 12l-16 12'),
  pivot: () =>
    rect(0, 312, 512, 72, 'url(#floor)') +
    leaf('M-20 -20H452V286H-20z') +
    lifted(3, bolt(368, 270, 316) + plate(steel, 308, 312, 120, 14, 5)) +
    bearing(368, 288) +
    plate(steel, 96, 170, 324, 116, 8) +
    rect(108, 182, 300, 92, black.dish, 'rx="5"') +
    `<g transform="matrix(-1 0 0 1 470 0)">${damper(236, 228)}</g>` +
    lifted(4, rect(358, 182, 20, 104, steel.post) + rect(330, 208, 66, 40, brass.post, `rx="8" ${brass.edge}`)) +
    arrow('M312 84C312 128 424 128 424 84', 'm-16 12l16 -12l8 18'),
};

/** The mechanism cut open, on a leaf in the door's finish. */
export async function paintCloseUp(system: SampleSystem, look: DoorLook, readMedia: ReadMedia): Promise<Sharp> {
  if (!look.colorUrl) throw new Error('A sample door has no finish.');
  const texture = await sharp(await readMedia(look.colorUrl))
    .resize(CLOSE_UP)
    .jpeg()
    .toBuffer();
  const whole = `width="${CLOSE_UP.width}" height="${CLOSE_UP.height}"`;
  const content = [
    `<pattern id="finish" patternUnits="userSpaceOnUse" ${whole}>`,
    `<image ${whole} href="data:image/jpeg;base64,${texture.toString('base64')}"/></pattern>`,
    steel.defs + brass.defs + black.defs,
    ramp('wall', WALLS[system.shownWith.wall], 'x2="1" y2="1"') + ramp('floor', ['#B8976F', '#D3B998']),
    `<rect ${whole} fill="url(#wall)"/>`,
    SCENES[system.mechanism]((system.figures.maxLeafWeightKg ?? 0) > HEAVY_KG),
  ];
  return fromSvg(content.join(''), SIZE, CLOSE_UP);
}
