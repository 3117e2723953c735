import { DEFAULT_CASING_MM, paneSchema, type Pane } from '../catalog/door-records';
import { z } from '../validation';
import type { ResolvedDoor } from './choice';

/** The leaf that art is drawn for. A casing's image frames this leaf with the casing's own width. */
export const ART_LEAF = { widthMm: 800, heightMm: 2000 };

/** Where glass shows on a model that offers some but marks no pane. */
const PLAIN_PANE: Pane = { x: 0.2, y: 0.08, width: 0.6, height: 0.55 };

/** All that it takes to draw a door. An order keeps this, so its picture outlives the catalog. */
export const doorLookSchema = z.object({
  widthMm: z.int(),
  heightMm: z.int(),
  casingMm: z.int(),
  panes: z.array(paneSchema),
  colorUrl: z.string().nullable(),
  glassUrl: z.string().nullable(),
  decorUrl: z.string().nullable(),
  reliefUrl: z.string().nullable(),
  casingUrl: z.string().nullable(),
});
export type DoorLook = z.infer<typeof doorLookSchema>;

export const lookOf = ({ model, options, choice }: ResolvedDoor): DoorLook => ({
  widthMm: choice.widthMm,
  heightMm: choice.heightMm,
  casingMm: options.casing?.widthMm ?? DEFAULT_CASING_MM,
  panes: model.panes,
  colorUrl: options.color?.layerUrl ?? null,
  glassUrl: options.glass?.layerUrl ?? null,
  decorUrl: options.decor?.layerUrl ?? null,
  reliefUrl: model.reliefUrl,
  casingUrl: options.casing?.layerUrl ?? null,
});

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
}

/** In millimetres from the casing's top left corner, with the layers from the bottom up. */
export interface DoorDrawing {
  width: number;
  height: number;
  leaf: Box;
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

export function drawDoor(look: DoorLook): DoorDrawing {
  const leaf: Box = { x: look.casingMm, y: look.casingMm, width: look.widthMm, height: look.heightMm };
  const whole: Box = { x: 0, y: 0, width: leaf.width + 2 * look.casingMm, height: leaf.height + look.casingMm };
  const layers: DoorLayer[] = [];
  const place = (key: string, part: DoorLayer['part'], url: string | null, image: Box, clip = image) => {
    if (url) layers.push({ key, part, url, image, clip });
  };

  const panes = (look.panes.length > 0 ? look.panes : [PLAIN_PANE]).map((pane) => ({
    x: leaf.x + pane.x * leaf.width,
    y: leaf.y + pane.y * leaf.height,
    width: pane.width * leaf.width,
    height: pane.height * leaf.height,
  }));
  // One sheet runs behind all the panes, so a stained-glass picture continues across the bars.
  const sheet = boundsOf(panes);

  place('casing-color', 'casing', look.colorUrl, whole);
  place('color', 'leaf', look.colorUrl, leaf);
  panes.forEach((pane, at) => place(`glass-${at}`, 'leaf', look.glassUrl, sheet, pane));
  place('decor', 'leaf', look.decorUrl, leaf);
  place('relief', 'leaf', look.reliefUrl, leaf);
  casingSlices(leaf).forEach(({ image, clip }, at) => place(`casing-${at}`, 'casing', look.casingUrl, image, clip));
  return { width: whole.width, height: whole.height, leaf, layers };
}
