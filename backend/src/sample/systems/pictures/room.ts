import {
  artOffsetOf,
  doorwayLook,
  facesAt,
  FLUSH_PULL,
  motionCentreX,
  NEXT_ROOM,
  RAIL,
  ROOM_COLORS,
  slides,
  spotOnFace,
  type DoorLook,
  type Face,
  type Linkage,
} from '@doors/domain';
import type { Region, Sharp } from 'sharp';
import { renderCasing, renderLeaf, type ReadMedia } from '../../../pictures/door-picture';
import { fromPixels, fromSvg, overlayAt, stackOn, toPixels, type Pixels } from '../../../pictures/pixels';
import { stageDoor } from '../../../pictures/placement';
import { casingShadowSvg } from '../../../pictures/room';
import { interiorSvg, type Interior } from '../../art/interior';
import { faceOverlay, type Stage } from './perspective';

export const SIZE = { width: 1024, height: 768 };
const FLOOR_Y = 668;
const LEAF_PX = 580;

/** Part open, which is what tells the systems apart in a list. */
const POSE = 0.55;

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

/** The leaf's art, with a flush pull if it slides. */
async function leafPixels({ movement }: Linkage, look: DoorLook, readMedia: ReadMedia, scale: number): Promise<Pixels> {
  const leaf = await renderLeaf(look, readMedia, scale);
  if (!slides(movement)) return toPixels(leaf);
  const { leftMm, bottomMm, widthMm, heightMm, color } = FLUSH_PULL;
  const px = (mm: number) => Math.round(mm * scale);
  const size = { width: px(widthMm), height: px(heightMm) };
  const pull = await toPixels(fromSvg(rectOf({ left: 0, top: 0, ...size }, `rx="5" fill="${color}"`), size));
  return toPixels(leaf.composite([overlayAt(pull, px(leftMm), px(look.heightMm - bottomMm - heightMm))]));
}

/** Nothing may stand where a leaf slides along the wall, whereas the wall over a pocket stays free. */
function furnitureFor({ movement }: Linkage): Interior['furniture'] {
  if (movement === 'wall_sliding') return [['tree', -1380]];
  return [
    ['tree', -1380],
    ['printOverStool', 1380],
  ];
}

/** A door on this mechanism, in a furnished room. */
export async function paintRoom(
  linkage: Linkage,
  look: DoorLook,
  paint: Interior['wall'],
  readMedia: ReadMedia,
): Promise<Sharp> {
  const scale = LEAF_PX / look.heightMm;
  const doorway = doorwayLook(look, linkage.movement);
  const middle = { x: SIZE.width / 2 - motionCentreX(linkage) * scale, y: FLOOR_Y - LEAF_PX / 2 };
  const stage: Stage = {
    ...stageDoor(doorway, SIZE, { scale, centreX: middle.x, floorY: FLOOR_Y }),
    middle,
    leafPx: { width: look.widthMm * scale, height: LEAF_PX },
  };
  const [leaf, casing, hardware] = await Promise.all([
    leafPixels(linkage, look, readMedia, scale * 1.5),
    renderCasing(doorway, readMedia, scale).then(toPixels),
    toPixels(fromSvg(hardwareSvg(linkage, stage), SIZE)),
  ]);
  const room = interiorSvg(stage, { wall: paint, furniture: furnitureFor(linkage) });
  const wall = await stackOn(fromSvg(room + casingShadowSvg(stage) + beyondSvg(stage), SIZE), [
    overlayAt(casing, stage.casing.left, stage.casing.top),
    overlayAt(hardware),
  ]).then(toPixels);

  const isPocket = linkage.movement === 'pocket';
  const faces = facesAt(linkage, POSE);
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
  return stackOn(fromPixels(wall), [overlayAt(shadow), ...(await Promise.all(overlays)).flat()]);
}
