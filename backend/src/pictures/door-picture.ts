import { drawDoor, type DoorLayer, type DoorLook } from '@doors/domain';
import sharp, { type Sharp } from 'sharp';
import { cropPixels, overlayAt, pixelCache, stackOn, toPixels, type PixelSize, type PlacedPixels } from './pixels';
import { overlapOf, regionOf, stageDoor, type Placement } from './placement';
import { renderRoom } from './room';

export type ReadMedia = (url: string) => Promise<Buffer>;

/** Each layer stretched, clipped and placed, ready for `composite`. What falls outside the picture is left out. */
export async function layerOverlays(
  layers: DoorLayer[],
  readMedia: ReadMedia,
  view: Placement & { size: PixelSize },
  cached = pixelCache(),
): Promise<PlacedPixels[]> {
  const overlays = layers.map(async ({ url, image, clip }) => {
    const whole = regionOf(image, view);
    const shown = overlapOf(whole, regionOf(clip, view), { left: 0, top: 0, ...view.size });
    if (!shown) return [];
    const stretched = await cached(`${url} ${whole.width} ${whole.height}`, async () =>
      toPixels(sharp(await readMedia(url)).resize(whole.width, whole.height, { fit: 'fill' })),
    );
    const cut = { ...shown, left: shown.left - whole.left, top: shown.top - whole.top };
    return overlayAt(cropPixels(stretched, cut), shown.left, shown.top);
  });
  return (await Promise.all(overlays)).flat();
}

const blank = ({ width, height }: PixelSize, background = '#0000') =>
  sharp({ create: { width, height, channels: 4, background } });

const partOf = (look: DoorLook, part: DoorLayer['part']) =>
  drawDoor(look).layers.filter((layer) => layer.part === part);

/** The leaf alone, filling the picture, at `scale` pixels to the millimetre. */
export async function renderLeaf(look: DoorLook, readMedia: ReadMedia, scale: number): Promise<Sharp> {
  const placement = { scale, left: -look.casingMm * scale, top: -look.casingMm * scale };
  const size = regionOf(drawDoor(look).leaf, placement);
  return stackOn(blank(size), await layerOverlays(partOf(look, 'leaf'), readMedia, { ...placement, size }));
}

/** The casing alone, around a transparent opening, at `scale` pixels to the millimetre. */
export async function renderCasing(look: DoorLook, readMedia: ReadMedia, scale: number): Promise<Sharp> {
  const { width, height, leaf } = drawDoor(look);
  const placement = { scale, left: 0, top: 0 };
  const size = regionOf({ x: 0, y: 0, width, height }, placement);
  const opening = regionOf(leaf, placement);
  return stackOn(blank(size), [
    ...(await layerOverlays(partOf(look, 'casing'), readMedia, { ...placement, size })),
    { ...overlayAt(await toPixels(blank(opening, '#000')), opening.left, opening.top), blend: 'dest-out' },
  ]);
}

/** The closed door, centred in the room. */
export async function renderDoorPicture(look: DoorLook, readMedia: ReadMedia, size: PixelSize): Promise<Sharp> {
  const staging = stageDoor(look, size);
  const picture = await stackOn(renderRoom(staging), await layerOverlays(drawDoor(look).layers, readMedia, staging));
  return picture.removeAlpha();
}
