import type { DoorLook } from '../door/look';
import type { Size } from '../fields';
import { drawnOverlapMm, leafAt, slides, type LeafSegment, type Linkage, type Movement } from './geometry';

// The leaf as someone in the room sees it, in millimetres on the wall, rightwards from the middle of the doorway.
// Door art has its handle on the left, so the jamb is on the right. The eye is level with the middle of the leaf, and
// stands off to the handle's side so that an open leaf still shows its face.
const EYE_DISTANCE_MM = 5600;
const EYE_SIDEWAYS_MM = -1300;

const LEAF_THICKNESS_MM = 40;

/** The rail of a wall-sliding door: its height, and how far it runs past the leaf's travel. */
export const RAIL = { heightMm: 70, overrunMm: 40, color: '#3A3C40' };

/** The pull that is let into a sliding leaf, placed from the leaf's bottom left corner. */
export const FLUSH_PULL = { leftMm: 40, bottomMm: 900, widthMm: 36, heightMm: 160, color: '#3A3C40' };

/** What shows through the open doorway. */
export const NEXT_ROOM = { wallLit: '#B9B8AC', wallShade: '#8C8D83', floor: '#937652', floorShare: 0.14 };

/** An upright rectangle in perspective. `spotOnFace` says how the numbers place its points. */
export interface Face {
  widthMm: number;
  centreX: number;
  scale: number;
  /** 1 when it faces the eye, 0 when seen edge on, and negative from behind. */
  across: number;
  depth: number;
  /** The opacity of the black that dims it as it turns away. */
  shade: number;
}

const faceOf = ({ from, to }: LeafSegment, leafWidthMm: number): Face => {
  'worklet';
  const widthMm = Math.hypot(to.x - from.x, to.y - from.y);
  const sideways = leafWidthMm / 2 - (from.x + to.x) / 2 - EYE_SIDEWAYS_MM;
  const distance = EYE_DISTANCE_MM - (from.y + to.y) / 2;
  const scale = EYE_DISTANCE_MM / distance;
  const turn = (from.y - to.y) / widthMm;
  return {
    widthMm,
    scale,
    centreX: EYE_SIDEWAYS_MM + sideways * scale,
    across: (to.x - from.x) / widthMm + (sideways * turn) / distance,
    depth: turn / distance,
    shade: Math.abs(turn) * (turn > 0 ? 0.24 : 0.1),
  };
};

/** The leaf's leading edge and then its panels from the jamb outwards, which is also the order to paint them in. */
export function facesAt(linkage: Linkage, open: number): Face[] {
  'worklet';
  const panels = leafAt(linkage, open);
  const edges = panels.slice(0, 1).map(({ from, to }) => {
    const reach = LEAF_THICKNESS_MM / 2 / Math.hypot(to.x - from.x, to.y - from.y);
    const x = (to.y - from.y) * reach;
    const y = (from.x - to.x) * reach;
    return { from: { x: to.x - x, y: to.y - y }, to: { x: to.x + x, y: to.y + y } };
  });
  return edges.concat(panels).map((piece) => faceOf(piece, linkage.widthMm));
}

/** How far from the left of the leaf's art each face begins. The edge borrows the art's first strip. */
export const artOffsetOf = (faces: Face[], at: number) =>
  at === 0 ? 0 : faces.slice(at + 1).reduce((sum, face) => sum + face.widthMm, 0);

/** Where the upright line `alongMm` right of a face's middle shows, and how much it is magnified. */
export function spotOnFace(face: Face, alongMm: number) {
  const scale = face.scale / (1 - face.depth * alongMm);
  return { x: face.centreX + face.across * alongMm * scale, scale };
}

/** The reverse of `spotOnFace`. */
export const alongFace = (face: Face, x: number) =>
  (x - face.centreX) / (face.scale * face.across + face.depth * (x - face.centreX));

/** A door as the single leaf of a system. One that slides has no lever, which would strike the wall. */
export const leafLook = (look: DoorLook, movement: Movement, leaf: Size): DoorLook => ({
  ...look,
  ...leaf,
  leaves: 1,
  mirrored: false,
  handleUrl: slides(movement) ? null : look.handleUrl,
});

/** The door whose casing frames this leaf's doorway: a smaller one, where the leaf laps over the wall. */
export function doorwayLook(look: DoorLook, movement: Movement): DoorLook {
  const overlap = drawnOverlapMm(movement);
  return { ...look, widthMm: look.widthMm - 2 * overlap, heightMm: look.heightMm - overlap };
}

/** The middle of all that the motion covers, for centring a picture. */
export const motionCentreX = ({ movement, widthMm }: Linkage) => widthMm * (slides(movement) ? 0.5 : 0.06);
