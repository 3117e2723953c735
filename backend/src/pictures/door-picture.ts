import { drawDoor, SEAM_COLOR, type DoorLayer, type DoorLook } from '@doors/domain';
import sharp, { type Region, type Sharp } from 'sharp';
import {
  cropPixels,
  fromPixels,
  fromSvg,
  overlayAt,
  pixelCache,
  stackOn,
  toPixels,
  type PixelCache,
  type Pixels,
  type PixelSize,
  type PlacedPixels,
} from './pixels';
import { overlapOf, regionOf, stageDoor, type Placement } from './placement';
import { renderRoom } from './room';

export type ReadMedia = (url: string) => Promise<Buffer>;

/** Pixels to the millimetre in a layer that is 480 wide. */
const ART_SCALE = 0.6;

type View = Placement & { size: PixelSize };

const blank = ({ width, height }: PixelSize, background = '#0000') =>
  sharp({ create: { width, height, channels: 4, background } });

/** `pixels` lie at `place`. What is outside the ellipse that fills `bounds` becomes transparent. */
async function keepOval(pixels: Pixels, place: Region, bounds: Region): Promise<Pixels> {
  const [rx, ry] = [bounds.width / 2, bounds.height / 2];
  const oval = `<ellipse cx="${bounds.left - place.left + rx}" cy="${bounds.top - place.top + ry}" rx="${rx}" ry="${ry}"/>`;
  const mask = overlayAt(await toPixels(fromSvg(oval, place)));
  return toPixels(fromPixels(pixels).composite([{ ...mask, blend: 'dest-in' }]));
}

/** Each layer stretched, clipped and placed, ready for `composite`. What falls outside the picture is left out. */
export async function layerOverlays(
  layers: DoorLayer[],
  readMedia: ReadMedia,
  view: View,
  cached = pixelCache(),
): Promise<PlacedPixels[]> {
  // From the art's own scale up there is no detail to gain, and the cheaper kernel looks the same.
  const kernel = view.scale < ART_SCALE ? 'lanczos3' : 'linear';
  const overlays = layers.map(async ({ url, image, clip, mirrored = false, oval }) => {
    const whole = regionOf(image, view);
    const bounds = regionOf(clip, view);
    const shown = overlapOf(whole, bounds, { left: 0, top: 0, ...view.size });
    if (!shown) return [];
    const stretched = await cached(`${url} ${whole.width} ${whole.height} ${mirrored}`, async () =>
      toPixels(
        sharp(await readMedia(url))
          .resize(whole.width, whole.height, { fit: 'fill', kernel })
          .flop(mirrored),
      ),
    );
    const cut = cropPixels(stretched, { ...shown, left: shown.left - whole.left, top: shown.top - whole.top });
    return overlayAt(oval ? await keepOval(cut, shown, bounds) : cut, shown.left, shown.top);
  });
  return (await Promise.all(overlays)).flat();
}

/** Never thinner than a pixel, so that a thumbnail too shows two leaves. */
async function seamOverlays(look: DoorLook, view: View): Promise<PlacedPixels[]> {
  const { seam } = drawDoor(look);
  const line = seam && regionOf(seam, view);
  const shown = line && overlapOf({ ...line, width: Math.max(1, line.width) }, { left: 0, top: 0, ...view.size });
  return shown ? [overlayAt(await toPixels(blank(shown, SEAM_COLOR)), shown.left, shown.top)] : [];
}

/** The whole door, ready for `composite`. */
export const doorOverlays = async (look: DoorLook, readMedia: ReadMedia, view: View, cached?: PixelCache) => [
  ...(await layerOverlays(drawDoor(look).layers, readMedia, view, cached)),
  ...(await seamOverlays(look, view)),
];

const partOf = (look: DoorLook, part: DoorLayer['part']) =>
  drawDoor(look).layers.filter((layer) => layer.part === part);

/** The leaf alone, or a double door's pair, filling the picture, at `scale` pixels to the millimetre. */
export async function renderLeaf(look: DoorLook, readMedia: ReadMedia, scale: number): Promise<Sharp> {
  const placement = { scale, left: -look.casingMm * scale, top: -look.casingMm * scale };
  const size = regionOf(drawDoor(look).leaf, placement);
  const view = { ...placement, size };
  return stackOn(blank(size), [
    ...(await layerOverlays(partOf(look, 'leaf'), readMedia, view)),
    ...(await seamOverlays(look, view)),
  ]);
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
  const picture = await stackOn(renderRoom(staging), await doorOverlays(look, readMedia, staging));
  return picture.removeAlpha();
}
