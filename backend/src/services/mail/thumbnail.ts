import type { Diagram, PricedItem } from '@doors/domain';
import sharp from 'sharp';
import { renderDiagram } from '../../pictures/diagram-picture';
import { renderDoorPicture, type ReadMedia } from '../../pictures/door-picture';
import { THUMBNAIL } from './letter-items';

// One small picture at a time needs no thread pool or cache of its own, and both would hold memory for good.
sharp.cache(false);
sharp.concurrency(1);

const SIZE = { width: 2 * THUMBNAIL.width, height: 2 * THUMBNAIL.height };
const DOUBLE_SIZE = { width: 280, height: 320 };

/** A JPEG, since Outlook shows no WebP. Null for a product with no picture. */
export async function drawThumbnail({ door, product }: PricedItem, readMedia: ReadMedia): Promise<Buffer | null> {
  const picture = door
    ? await renderDoorPicture(door.look, readMedia, door.look.leaves === 2 ? DOUBLE_SIZE : SIZE)
    : product?.imageUrl && sharp(await readMedia(product.imageUrl)).resize(SIZE.width, SIZE.width);
  return picture ? picture.flatten({ background: 'white' }).jpeg({ quality: 85 }).toBuffer() : null;
}

/** A PNG, since Gmail shows no SVG, with two pixels for each of `shownWidth`. */
export const drawDiagram = (diagram: Diagram, shownWidth: number): Promise<Buffer> =>
  renderDiagram(diagram, 2 * shownWidth)
    .png()
    .toBuffer();
