import {
  alongFace,
  artOffsetOf,
  doorwayLook,
  facesAt,
  motionCentreX,
  NEXT_ROOM,
  RAIL,
  ROOM_COLORS,
  spotOnFace,
  type DoorLook,
  type Face,
  type Linkage,
} from '@doors/domain';
import type { OverlayOptions, Region } from 'sharp';
import { renderCasing, renderLeaf, type ReadMedia } from '../../pictures/door-picture';
import { fromPixels, fromSvg, overlayAt, stackOn, toPixels, type Pixels } from '../../pictures/pixels';
import { overlapOf, stageDoor, type Staging } from '../../pictures/placement';
import { casingShadowSvg, roomSvg } from '../../pictures/room';
import { encodePicture } from '../../drawing/layer';

const SIZE = { width: 1024, height: 768 };
const FLOOR_Y = 668;
const LEAF_PX = 580;

/** Faces are warped at this many times their size, then shrunk, which smooths their edges. */
const FINE = 2;

/** Part open comes first, since it is the one that tells the systems apart in a list. */
const POSES = [0.55, 1, 0];

interface Stage extends Staging {
  /** The pixel that the front view's millimetres are counted from. */
  middle: { x: number; y: number };
  leafPx: { width: number; height: number };
}

const rectOf = ({ left, top, width, height }: Region, more: string) =>
  `<rect x="${left}" y="${top}" width="${width}" height="${height}" ${more}/>`;

/** The next room: a dim wall some way back, and the floor running on to it. */
function beyondSvg({ leaf, scale }: Stage): string {
  const floor = leaf.height * NEXT_ROOM.floorShare;
  const wall = { ...leaf, height: leaf.height - floor };
  const skirting = { ...leaf, top: wall.top + wall.height - 65 * scale, height: 65 * scale };
  return `
    <linearGradient id="far" x2="1" y2=".3"><stop stop-color="${NEXT_ROOM.wallLit}"/><stop offset="1" stop-color="${NEXT_ROOM.wallShade}"/></linearGradient>
    <linearGradient id="boards" x2="0" y2="1"><stop stop-color="${NEXT_ROOM.floor}"/><stop offset="1" stop-color="${ROOM_COLORS.floorFar}"/></linearGradient>
    ${rectOf(wall, 'fill="url(#far)"')}${rectOf(skirting, 'fill="#fff" opacity=".4"')}
    ${rectOf({ ...leaf, top: wall.top + wall.height, height: floor + 1 }, 'fill="url(#boards)"')}
    ${rectOf({ ...leaf, height: 22 * scale }, 'opacity=".28"')}
    ${rectOf({ ...leaf, left: leaf.left + leaf.width - 30 * scale, width: 30 * scale }, 'opacity=".2"')}`;
}

const pocketOf = ({ leaf, casing }: Stage): Region => ({
  ...leaf,
  left: casing.left + casing.width,
  width: leaf.width - (leaf.left - casing.left),
});

/** A wall-sliding door's rail, or the dashed outline of the pocket within the wall. */
function hardwareSvg({ movement }: Linkage, stage: Stage): string {
  const { middle, leafPx, scale } = stage;
  if (movement === 'pocket') {
    return rectOf(
      pocketOf(stage),
      `fill="none" stroke="${NEXT_ROOM.wallShade}" stroke-width="2" stroke-dasharray="9 8"`,
    );
  }
  if (movement !== 'wall_sliding') return '';
  const rail = {
    left: middle.x - leafPx.width / 2 - RAIL.overrunMm * scale,
    top: middle.y - leafPx.height / 2 - RAIL.heightMm * scale,
    width: 2 * (leafPx.width + RAIL.overrunMm * scale),
    height: RAIL.heightMm * scale,
  };
  return (
    rectOf({ ...rail, top: rail.top + 4 }, 'rx="3" opacity=".14"') +
    rectOf(rail, `rx="3" fill="${RAIL.color}"`) +
    rectOf({ ...rail, top: rail.top + 3, height: 1.5 }, 'fill="#fff" opacity=".25"')
  );
}

/** One face in perspective, from its strip of the leaf's art. `within` is all that the wall lets show. */
async function faceOverlay(strip: Pixels, face: Face, stage: Stage, within: Region): Promise<OverlayOptions[]> {
  const { scale, middle, leafPx } = stage;
  const ends = [spotOnFace(face, -face.widthMm / 2), spotOnFace(face, face.widthMm / 2)];
  const left = Math.floor(middle.x + Math.min(...ends.map(({ x }) => x)) * scale);
  const width = Math.ceil(middle.x + Math.max(...ends.map(({ x }) => x)) * scale) - left;
  const reach = Math.ceil((leafPx.height / 2) * Math.max(...ends.map((end) => end.scale)));
  const shown = overlapOf({ left, top: Math.round(middle.y) - reach, width, height: 2 * reach }, within);
  if (!shown) return [];

  const art = { width: width * FINE, height: 2 * reach * FINE };
  const { data } = await toPixels(
    fromPixels(strip)
      .resize({ ...art, fit: 'fill' })
      .modulate({ brightness: 1 - face.shade })
      .ensureAlpha(),
  );
  const raw = { width: shown.width * FINE, height: shown.height * FINE, channels: 4 as const };
  const source = new Uint32Array(data.buffer, data.byteOffset, data.length / 4);
  const warped = new Uint32Array(raw.width * raw.height);
  for (let x = 0; x < raw.width; x++) {
    const along = alongFace(face, (shown.left + (x + 0.5) / FINE - middle.x) / scale);
    const column = Math.floor((along / face.widthMm + 0.5) * art.width);
    if (!(column >= 0 && column < art.width)) continue;
    const tall = leafPx.height * spotOnFace(face, along).scale;
    for (let y = 0; y < raw.height; y++) {
      const row = Math.floor(((shown.top + (y + 0.5) / FINE - middle.y) / tall + 0.5) * art.height);
      if (row >= 0 && row < art.height) warped[y * raw.width + x] = source[row * art.width + column] ?? 0;
    }
  }
  const picture = fromPixels({ data: Buffer.from(warped.buffer), raw }).resize(shown.width, shown.height);
  return [overlayAt(await toPixels(picture), shown.left, shown.top)];
}

/** The soft shadow under each panel. */
function floorShadowSvg(faces: Face[], { middle, scale, leafPx }: Stage): string {
  return faces
    .flatMap((face) => {
      const [a, b] = [-0.5, 0.5].map((end) => {
        const spot = spotOnFace(face, end * face.widthMm);
        return `${middle.x + spot.x * scale + 4} ${middle.y + (leafPx.height / 2) * spot.scale + 1}`;
      });
      const line = `d="M${a}L${b}" stroke="#2b1a0a" stroke-linecap="round" opacity=".06"`;
      return [3, 7, 12, 19].map((width) => `<path ${line} stroke-width="${width}"/>`);
    })
    .join('');
}

/** A door on this mechanism: part open, open and closed. */
export async function paintSystem(linkage: Linkage, look: DoorLook, readMedia: ReadMedia): Promise<Buffer[]> {
  const scale = LEAF_PX / look.heightMm;
  const doorway = doorwayLook(look, linkage.movement);
  const middle = { x: SIZE.width / 2 - motionCentreX(linkage) * scale, y: FLOOR_Y - LEAF_PX / 2 };
  const stage: Stage = {
    ...stageDoor(doorway, SIZE, { scale, centreX: middle.x, floorY: FLOOR_Y }),
    middle,
    leafPx: { width: look.widthMm * scale, height: LEAF_PX },
  };
  const [leaf, casing, hardware] = await Promise.all([
    renderLeaf(look, readMedia, scale * 1.5).then(toPixels),
    renderCasing(doorway, readMedia, scale).then(toPixels),
    toPixels(fromSvg(hardwareSvg(linkage, stage), SIZE)),
  ]);
  const wall = await stackOn(fromSvg(roomSvg(stage) + casingShadowSvg(stage) + beyondSvg(stage), SIZE), [
    overlayAt(casing, stage.casing.left, stage.casing.top),
    overlayAt(hardware),
  ]).then(toPixels);

  const isPocket = linkage.movement === 'pocket';
  const paint = async (open: number) => {
    const faces = facesAt(linkage, open);
    const overlays = faces.map(async (face, at) => {
      const toArt = (mm: number) => Math.floor((mm / look.widthMm) * leaf.raw.width);
      const cut = { left: toArt(artOffsetOf(faces, at)), top: 0, width: toArt(face.widthMm), height: leaf.raw.height };
      const strip = await toPixels(fromPixels(leaf).extract(cut));
      if (!isPocket) return faceOverlay(strip, face, stage, { left: 0, top: 0, ...SIZE });
      // What is inside the wall shows faintly, as in a cutaway.
      const ghost = await toPixels(fromPixels(strip).linear([1, 1, 1, 0.16], [0, 0, 0, 0]));
      return [
        ...(await faceOverlay(strip, face, stage, stage.leaf)),
        ...(await faceOverlay(ghost, face, stage, pocketOf(stage))),
      ];
    });
    const shadow = await toPixels(fromSvg(isPocket ? '' : floorShadowSvg(faces.slice(1), stage), SIZE));
    return encodePicture(fromPixels(wall).composite([overlayAt(shadow), ...(await Promise.all(overlays)).flat()]));
  };
  return Promise.all(POSES.map(paint));
}
