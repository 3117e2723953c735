import { indexById, type DraftLists } from '@doors/domain';
import { doorOverlays } from '../../pictures/door-picture';
import { fromSvg } from '../../pictures/pixels';
import { stageDoor } from '../../pictures/placement';
import { casingShadowSvg } from '../../pictures/room';
import { interiorSvg } from '../art/interior';
import { encodePicture } from '../../drawing/layer';
import { inBatches } from '../batches';
import { lookWith } from '../doors/gallery';
import type { SampleKit } from '../kit';
import { STORIES, type Cover } from './stories';

const COVER = { width: 960, height: 600 };
const DOOR_SPACING_MM = 1180;
const SAMPLE_NOTE = { en: 'This is a sample story.', ru: 'Это образец новости.' };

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
  inBatches(STORIES, async ({ title, paragraphs, cover, ...story }) => ({
    ...story,
    isSample: true,
    title: title[kit.language],
    coverUrl: await kit.saveMedia(await paintCover(cover, kit), 'webp'),
    body: [...paragraphs, SAMPLE_NOTE].map((paragraph) => paragraph[kit.language]).join('\n\n'),
  }));
