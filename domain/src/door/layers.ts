import type { Pane } from '../catalog/door-records';
import type { DoorLook } from './look';

/** The leaf that art is drawn for. A casing's image frames this leaf with the casing's own width. */
export const ART_LEAF = { widthMm: 800, heightMm: 2000 };

/** A handle's image is a square this wide, with the spindle in its middle and the lever pointing right. */
export const HANDLE_ART_MM = 320;

export const DEFAULT_ARCH_RISE = 0.15;

/** The dark line where a double door's leaves meet. */
const SEAM_MM = 6;
export const SEAM_COLOR = 'rgba(0, 0, 0, 0.45)';

/** Where glass shows on a model that offers some but marks no pane. */
const PLAIN_PANE: Pane = { x: 0.2, y: 0.08, width: 0.6, height: 0.55 };

export interface Box {
  x: number;
  y: number;
  width: number;
  height: number;
}

export interface DoorLayer {
  /** The same from one choice to the next, so that a view swaps its image and stays mounted. */
  key: string;
  part: 'leaf' | 'casing';
  url: string;
  /** The whole image is stretched over `image`, and only what falls within `clip` shows. */
  image: Box;
  clip: Box;
  /** The image is flipped left to right within its own box. */
  mirrored?: boolean;
  /** Only the ellipse within `clip` shows. */
  oval?: boolean;
}

/** In millimetres from the casing's top left corner, with the layers from the bottom up. */
export interface DoorDrawing {
  width: number;
  height: number;
  /** All that the casing frames: one leaf or two. */
  leaf: Box;
  /** On a double door, to be filled with `SEAM_COLOR` over the layers. */
  seam: Box | null;
  layers: DoorLayer[];
}

function boundsOf(boxes: Box[]): Box {
  const x = Math.min(...boxes.map((box) => box.x));
  const y = Math.min(...boxes.map((box) => box.y));
  const right = Math.max(...boxes.map((box) => box.x + box.width));
  const bottom = Math.max(...boxes.map((box) => box.y + box.height));
  return { x, y, width: right - x, height: bottom - y };
}

/** Two corners, the head and two legs, each stretched only along its length, so that the casing keeps its width. */
function casingSlices(leaf: Box) {
  const casing = leaf.x;
  const artWidth = ART_LEAF.widthMm + 2 * casing;
  const artHeight = ART_LEAF.heightMm + casing;
  const across = leaf.width / ART_LEAF.widthMm;
  const down = leaf.height / ART_LEAF.heightMm;

  // Each band is [clip start, clip length, image start, image length].
  const left = [0, casing, 0, artWidth] as const;
  const middle = [casing, leaf.width, casing - casing * across, artWidth * across] as const;
  const right = [casing + leaf.width, casing, leaf.width - ART_LEAF.widthMm, artWidth] as const;
  const head = [0, casing, 0, artHeight] as const;
  const leg = [casing, leaf.height, casing - casing * down, artHeight * down] as const;

  const cells = [
    [left, head],
    [middle, head],
    [right, head],
    [left, leg],
    [right, leg],
  ] as const;
  return cells.map(([column, row]) => ({
    clip: { x: column[0], width: column[1], y: row[0], height: row[1] },
    image: { x: column[2], width: column[3], y: row[2], height: row[3] },
  }));
}

/** What shows of the glass in one pane. An arch is an ellipse over a rectangle. */
function paneClips(box: Box, { shape, rise = DEFAULT_ARCH_RISE }: Pane): Pick<DoorLayer, 'clip' | 'oval'>[] {
  if (shape === 'oval') return [{ clip: box, oval: true }];
  if (shape !== 'arch') return [{ clip: box }];
  const curve = rise * box.height;
  return [
    { clip: { ...box, height: 2 * curve }, oval: true },
    { clip: { ...box, y: box.y + curve, height: box.height - curve } },
  ];
}

type OptionalLayer = Omit<DoorLayer, 'url'> & { url: string | null };

const over = (box: Box) => ({ image: box, clip: box });

function leafLayers(look: DoorLook, leaf: Box, mirrored: boolean, prefix = ''): OptionalLayer[] {
  const onLeaf = ({ x, y, width, height }: Box): Box => ({
    x: leaf.x + (mirrored ? 1 - x - width : x) * leaf.width,
    y: leaf.y + y * leaf.height,
    width: width * leaf.width,
    height: height * leaf.height,
  });
  const panes = look.panes.length > 0 ? look.panes : [PLAIN_PANE];
  // One sheet runs behind all the panes, so a stained-glass picture continues across the bars.
  const sheet = boundsOf(panes.map(onLeaf));
  const glass = panes.flatMap((pane) => paneClips(onLeaf(pane), pane));

  const spindle = look.handleAt && onLeaf({ ...look.handleAt, width: 0, height: 0 });
  const side = HANDLE_ART_MM;
  const handle = spindle && { x: spindle.x - side / 2, y: spindle.y - side / 2, width: side, height: side };

  return [
    { key: 'color', url: look.colorUrl, ...over(leaf) },
    ...glass.map((clip, at) => ({ key: `glass-${at}`, url: look.glassUrl, image: sheet, ...clip })),
    { key: 'decor', url: look.decorUrl, ...over(leaf) },
    { key: 'relief', url: look.reliefUrl, ...over(leaf) },
    ...(handle ? [{ key: 'handle', url: look.handleUrl, ...over(handle) }] : []),
  ].map((layer) => ({ ...layer, key: prefix + layer.key, part: 'leaf', mirrored }));
}

export function drawDoor(look: DoorLook): DoorDrawing {
  const { casingMm, widthMm, heightMm } = look;
  const isDouble = look.leaves === 2;
  const first: Box = { x: casingMm, y: casingMm, width: widthMm, height: heightMm };
  const second: Box = { ...first, x: casingMm + widthMm };
  const leaf = isDouble ? boundsOf([first, second]) : first;
  const whole: Box = { x: 0, y: 0, width: leaf.width + 2 * casingMm, height: heightMm + casingMm };

  const layers: OptionalLayer[] = [
    { key: 'casing-color', part: 'casing', url: look.colorUrl, ...over(whole) },
    // A pair's handles meet in the middle.
    ...leafLayers(look, first, isDouble || look.mirrored),
    ...(isDouble ? leafLayers(look, second, false, 'second-') : []),
    ...casingSlices(leaf).map((slice, at): OptionalLayer => ({
      key: `casing-${at}`,
      part: 'casing',
      url: look.casingUrl,
      ...slice,
    })),
  ];
  return {
    width: whole.width,
    height: whole.height,
    leaf,
    seam: isDouble ? { ...second, x: second.x - SEAM_MM / 2, width: SEAM_MM } : null,
    layers: layers.filter((layer): layer is DoorLayer => Boolean(layer.url)),
  };
}
