import { MAX_PANES, mirrorArea, mirrorPoint, type Area, type PhotoMarks, type ReliefReply } from '@doors/domain';
import sharp from 'sharp';
import { LAYER_PX } from '../drawing/layer';
import { HttpError } from '../http-error';
import { coverHandle, coverRim } from './cover-fittings';
import { dropGrain, grainOf } from './drop-grain';
import { findGlass } from './find-glass';
import { findHandle } from './find-handle';
import { findLeaf } from './find-leaf';
import { findOutline } from './find-outline';
import { fitPane, paneMask } from './pane-shapes';
import { maskOf } from './patches';
import { areaOf, readPhoto, regionOf } from './photo';
import type { Plane } from './plane';
import { reliefLayer } from './relief-layer';
import { shadeOf } from './shade';

/** The leaf is looked for in a copy that fits this square. */
const SEARCH_PX = 900;
const SMALLEST_PHOTO_PX = 100;

async function leafOf(bytes: Buffer): Promise<Area> {
  const { height } = await sharp(bytes).metadata();
  const photo = await readPhoto(sharp(bytes).resize(SEARCH_PX, SEARCH_PX, { fit: 'inside' }));
  const outline = height >= SMALLEST_PHOTO_PX && findOutline(photo);
  if (!outline) throw new HttpError(422, 'door_not_found', { leaf: 'required' });
  return areaOf(findLeaf(photo.light, outline), photo.light);
}

/** Turns a photo into a relief with its handle side on the left. Whatever is not marked is looked for. */
export async function makeRelief(
  bytes: Buffer,
  marks: Partial<PhotoMarks>,
): Promise<Omit<ReliefReply, 'reliefUrl'> & { layer: Buffer }> {
  const leaf = marks.leaf ?? (await leafOf(bytes));
  const cut = sharp(bytes).extract(regionOf(leaf, await sharp(bytes).metadata()));
  const photo = await readPhoto(cut.resize({ ...LAYER_PX, fit: 'fill' }));

  const seenHandle = marks.handleAt === undefined ? findHandle(photo) : marks.handleAt;
  const patches = marks.panes?.length === 0 ? [] : findGlass(photo, seenHandle);
  const seenPanes = marks.panes ?? patches.flatMap((patch) => fitPane(patch) ?? []).slice(0, MAX_PANES);
  const inPanes = paneMask(seenPanes);
  // Glass that juts out of its pane's simple shape would otherwise be taken for shade.
  const glazed = patches.filter(({ pixels }) => pixels.filter((at) => inPanes.values[at]).length > 0.7 * pixels.length);
  const seenGlass = maskOf(glazed, LAYER_PX).map((value, x, y) => value || inPanes.at(x, y));

  const mirrored = seenHandle !== null && seenHandle.x > 0.5;
  const turned = (plane: Plane) => (mirrored ? plane.map((_, x, y) => plane.at(plane.width - 1 - x, y)) : plane);
  const handleAt = mirrored ? mirrorPoint(seenHandle) : seenHandle;
  const glass = turned(seenGlass).grow(1);

  const shade = shadeOf(turned(photo.light), glass);
  const grain = grainOf(shade, glass);
  const bare = coverRim(handleAt ? coverHandle(shade, handleAt) : shade);
  return {
    layer: await reliefLayer(dropGrain(bare, glass, grain), turned(inPanes)),
    leaf,
    handleAt,
    panes: mirrored ? seenPanes.map(mirrorArea) : seenPanes,
    mirrored,
    grain: Number(grain.toFixed(4)),
  };
}
