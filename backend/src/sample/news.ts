import { indexById, type DraftLists } from '@doors/domain';
import { doorOverlays } from '../pictures/door-picture';
import { fromSvg } from '../pictures/pixels';
import { stageDoor } from '../pictures/placement';
import { casingShadowSvg } from '../pictures/room';
import { interiorSvg, type Interior } from './art/interior';
import { encodePicture } from '../drawing/layer';
import { inBatches } from './batches';
import { lookWith } from './doors/gallery';
import type { SampleKit } from './kit';

const COVER = { width: 960, height: 600 };
const DOOR_SPACING_MM = 1180;

/** The pictured models stand side by side; a close view shows only their upper halves. */
interface Cover extends Interior {
  modelIds: string[];
  isClose?: true;
}

const STORIES: { id: string; title: string; date: string; paragraphs: string[]; cover: Cover }[] = [
  {
    id: 'news-iris',
    title: 'New stained glass: Iris',
    date: '2027-01-04',
    paragraphs: [
      'Iris joins our stained glass this winter: a violet flower under a pale blue arch, in a border of amber.',
      'Each piece is cut from rolled glass and set in lead, so no two panes catch the light alike. The background is opal, which lets daylight through and keeps the room private.',
      'It is offered on doors with one large pane. Open Verona 2 in the catalog to see it in walnut, and try it with other finishes.',
    ],
    cover: {
      modelIds: ['verona-2'],
      isClose: true,
      wall: 'sand',
      furniture: [
        ['sconce', -800],
        ['sconce', 800],
      ],
    },
  },
  {
    id: 'news-colors',
    title: 'Color comes to the hallway',
    date: '2026-12-15',
    paragraphs: [
      'A door need not be white or brown. Our enamels now run to fifteen shades, from Sage and Clay to a deep Navy.',
      'Paint a door to match the wall and a small hall seems larger. Choose a contrast and the door becomes the room’s main piece of furniture. The casing is sprayed together with the leaf, so the two always match.',
      'Screens show color only roughly. Every showroom lends painted samples to take home for the weekend.',
    ],
    cover: { modelIds: ['arles-3', 'forma-1', 'pavlovsk-1'], wall: 'chalk', furniture: [] },
  },
  {
    id: 'news-toledo',
    title: 'Toledo: carved doors from Spain',
    date: '2026-11-24',
    paragraphs: [
      'The premium line has a third collection. Toledo takes its coffers, diamonds and eight-pointed stars from the old doors of Castile.',
      'The leaves are made in Spain from solid fine wood and finished in wax, which leaves the grain open to the touch.',
      'Like every premium model, each can be made in a custom size. Enter your width and height in the configurator to see the price.',
    ],
    cover: {
      modelIds: ['castilla-1'],
      wall: 'sand',
      furniture: [
        ['tree', 1300],
        ['sconce', -800],
        ['sconce', 800],
      ],
    },
  },
  {
    id: 'news-measuring',
    title: 'How to measure a doorway',
    date: '2026-10-30',
    paragraphs: [
      'Measure the bare opening, without the old frame. Take the width at the top, the middle and the bottom, and keep the smallest figure.',
      'Take the height on both sides, from the finished floor. If the floor is still to be laid, subtract its thickness.',
      'Then choose “I know my wall opening” in the configurator. It suggests the leaf to order, or tells you if no size fits.',
    ],
    cover: {
      modelIds: ['neva-1'],
      wall: 'slate',
      furniture: [
        ['printOverStool', -1000],
        ['tree', 1000],
      ],
    },
  },
  {
    id: 'news-delivery',
    title: 'Our own delivery in two cities',
    date: '2026-09-18',
    paragraphs: [
      'In St. Petersburg and Moscow, doors travel in our own vans, upright in padded racks, with crews who know how to carry glass up a staircase.',
      'After you send an order, a manager rings to confirm the price and agree on a day. You can follow its progress in My orders.',
      'If you live elsewhere, choose pickup, or ask a manager to contact you about a carrier.',
    ],
    cover: {
      modelIds: ['line-5', 'loft-4'],
      wall: 'clay',
      furniture: [
        ['printOverStool', -1500],
        ['tree', 1500],
      ],
    },
  },
];

async function paintCover({ modelIds, isClose, ...interior }: Cover, { models, options, readMedia }: SampleKit) {
  const index = { options: indexById(options) };
  // A small sample catalog may lack the pictured models.
  const pictured = models.filter((model) => modelIds.includes(model.id));
  const doors = (pictured.length > 0 ? pictured : models.slice(0, 1)).map((model, at, { length }) => {
    const look = lookWith(model, index);
    const { scale, floorY } = isClose ? { scale: 0.44, floorY: 935 } : stageDoor(look, COVER);
    const centreX = COVER.width / 2 + (at - (length - 1) / 2) * DOOR_SPACING_MM * scale;
    return { look, staging: stageDoor(look, COVER, { scale, floorY, centreX }) };
  });
  const room = doors.map(
    ({ staging }, at) => (at === 0 ? interiorSvg(staging, interior) : '') + casingShadowSvg(staging),
  );
  const layers = await Promise.all(doors.map(({ look, staging }) => doorOverlays(look, readMedia, staging)));
  return encodePicture(fromSvg(room.join(''), COVER).composite(layers.flat()));
}

export const sampleNews = (kit: SampleKit): Promise<DraftLists['news']> =>
  inBatches(STORIES, async ({ paragraphs, cover, ...story }) => ({
    ...story,
    isSample: true,
    coverUrl: await kit.saveMedia(await paintCover(cover, kit), 'webp'),
    body: [...paragraphs, 'This is a sample story.'].join('\n\n'),
  }));
