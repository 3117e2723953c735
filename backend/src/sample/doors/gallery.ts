import {
  lookOf,
  reconcileDoor,
  type CatalogIndex,
  type DoorChoice,
  type DoorLook,
  type DoorModel,
} from '@doors/domain';
import { doorOverlays } from '../../pictures/door-picture';
import { fromPixels, fromSvg, overlayAt, pixelCache, toPixels, type PixelCache } from '../../pictures/pixels';
import { stageDoor, type Staging } from '../../pictures/placement';
import { casingShadowSvg, roomSvg } from '../../pictures/room';
import { interiorSvg, type Interior } from '../art/interior';
import { encodePicture } from '../../drawing/layer';
import { pasteAll } from '../art/paste';
import { inBatches } from '../batches';
import type { SampleMedia } from '../kit';
import { COLORS } from './colors';
import { optionId } from './sample-option';

type OptionIndex = Pick<CatalogIndex, 'options'>;

const PORTRAIT = { width: 640, height: 800 };
/** At the layers' own scale, so that nothing is enlarged. */
const CLOSE_UP = { scale: 0.6, floorY: 1300 };

export function lookWith(model: DoorModel, index: OptionIndex, wanted?: Partial<DoorChoice>): DoorLook {
  const door = reconcileDoor(model, index, wanted);
  if (!door) throw new Error(`The sample model ${model.id} cannot be ordered.`);
  return lookOf(door);
}

const PALE_COLOR_IDS = Object.entries(COLORS).flatMap(([key, { isPale }]) => (isPale ? optionId('color', key) : []));

/** A pale door is shown against a deep wall, and a dark one against a light wall. */
function interiorFor(model: DoorModel, colorId = ''): Interior {
  const isPale = PALE_COLOR_IDS.includes(colorId);
  return model.style === 'classic'
    ? {
        wall: isPale ? 'slate' : 'sand',
        furniture: [
          ['sconce', -770],
          ['tree', 810],
        ],
      }
    : {
        wall: isPale ? 'clay' : 'chalk',
        furniture: [
          ['printOverStool', -750],
          ['tree', 810],
        ],
      };
}

interface Shot {
  look: DoorLook;
  staging: Staging;
  interior?: Interior;
}

/** Shots are painted finish by finish, so that only a few finishes are kept decoded. Other layers keep coming back. */
async function paintShots(shots: Shot[], { readMedia, saveMedia }: SampleMedia): Promise<string[]> {
  const finishes = pixelCache(8);
  const otherLayers = pixelCache(Infinity);
  const rooms = pixelCache(40);
  const finishOf = ({ look }: Shot) => `${look.colorUrl} ${look.casingMm}`;
  const queue = [...shots.entries()].sort(([, a], [, b]) => finishOf(a).localeCompare(finishOf(b)));
  const urls: string[] = [];
  await inBatches(queue, async ([at, { look, staging, interior }]) => {
    const layers: PixelCache = (key, make) => (key.startsWith(`${look.colorUrl} `) ? finishes : otherLayers)(key, make);
    const [backdrop, door] = await Promise.all([
      rooms(JSON.stringify([interior, look.casingMm]), async () => {
        const room = await rooms(JSON.stringify([interior]), () =>
          toPixels(fromSvg(interior ? interiorSvg(staging, interior) : roomSvg(staging), staging.size).removeAlpha()),
        );
        return pasteAll(room, [overlayAt(await toPixels(fromSvg(casingShadowSvg(staging), staging.size)))]);
      }),
      doorOverlays(look, readMedia, staging, layers),
    ]);
    urls[at] = await saveMedia(await encodePicture(fromPixels(pasteAll(backdrop, door))), 'webp');
  });
  return urls;
}

/** Each model's gallery: its defaults, another finish in a furnished room, and a close-up. */
export async function paintGalleries(models: DoorModel[], index: OptionIndex, media: SampleMedia): Promise<string[][]> {
  const shot = (look: DoorLook, viewpoint = {}) => ({ look, staging: stageDoor(look, PORTRAIT, viewpoint) });
  const standard = models.map((model) => lookWith(model, index));
  const furnished = models.map((model) => {
    const colorId = model.colorIds[1];
    const look = lookWith(model, index, { colorId, glassId: model.glassIds[1] });
    return { ...shot(look), interior: interiorFor(model, colorId) };
  });
  const wholeDoors = await paintShots([...standard.map((look) => shot(look)), ...furnished], media);
  const closeUps = await paintShots(
    standard.map((look) => shot(look, CLOSE_UP)),
    media,
  );
  return models.map((_, at) =>
    [wholeDoors[at], wholeDoors[models.length + at], closeUps[at]].flatMap((url) => url ?? []),
  );
}
