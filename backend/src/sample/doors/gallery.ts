import {
  drawDoor,
  lookOf,
  mendDoor,
  type CatalogIndex,
  type DoorChoice,
  type DoorLook,
  type DoorModel,
} from '@doors/domain';
import { layerOverlays, type ReadMedia } from '../../pictures/door-picture';
import { fromPixels, pixelCache, toPixels } from '../../pictures/pixels';
import { stageDoor, type Staging } from '../../pictures/placement';
import { renderRoom } from '../../pictures/room';
import { encodePicture } from '../art/layer';

const PORTRAIT = { width: 640, height: 800 };
const CLOSE_UP = { scale: 0.6, centreX: 350, floorY: 1290 };

export function lookWith(
  model: DoorModel,
  index: Pick<CatalogIndex, 'options'>,
  wanted?: Partial<DoorChoice>,
): DoorLook {
  const door = mendDoor(model, index, wanted);
  if (!door) throw new Error(`The sample model ${model.id} cannot be ordered.`);
  return lookOf(door);
}

/** Returns a function that draws a model's gallery: its defaults, another finish and a close-up. */
export function galleryPainter(index: Pick<CatalogIndex, 'options'>, readMedia: ReadMedia) {
  const cached = pixelCache();
  const paint = async (look: DoorLook, staging: Staging) => {
    const [room, door] = await Promise.all([
      cached(`room ${staging.scale} ${look.casingMm}`, () => toPixels(renderRoom(staging))),
      layerOverlays(drawDoor(look).layers, readMedia, staging, cached),
    ]);
    return encodePicture(fromPixels(room).composite(door));
  };
  return (model: DoorModel): Promise<Buffer[]> => {
    const standard = lookWith(model, index);
    const other = lookWith(model, index, { colorId: model.colorIds[1], glassId: model.glassIds[1] });
    return Promise.all([
      paint(standard, stageDoor(standard, PORTRAIT)),
      paint(other, stageDoor(other, PORTRAIT)),
      paint(standard, stageDoor(standard, PORTRAIT, CLOSE_UP)),
    ]);
  };
}
