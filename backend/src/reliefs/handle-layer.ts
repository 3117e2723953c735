import { HANDLE_ART_MM } from '@doors/domain';
import sharp from 'sharp';
import { encodeLayer } from '../drawing/layer';
import { HttpError } from '../http-error';
import { cropPixels, fromPixels, toPixels, type Pixels } from '../pictures/pixels';
import { maxBy, steps } from './numbers';
import { patchesOf } from './patches';
import { Plane } from './plane';

/** From the far side of the rose to the lever's tip, and across a knob. The layer has a pixel to a millimetre. */
const LEVER_MM = 150;
const KNOB_MM = 62;
const HALF_ROSE_MM = 26;

/** How far a plain background strays from its corner's color, in steps of 255. */
const PLAIN_WITHIN = 14;

/** Makes the plain background of an opaque picture transparent. */
function cutOut({ data, raw }: Pixels): void {
  if ((data[3] ?? 0) < 128) return;
  const likeCorner = new Plane(raw, (x, y) => {
    const at = 4 * (y * raw.width + x);
    return Number(
      [0, 1, 2].every((channel) => Math.abs((data[at + channel] ?? 0) - (data[channel] ?? 0)) < PLAIN_WITHIN),
    );
  });
  for (const pixel of patchesOf(likeCorner)[0]?.pixels ?? []) data[4 * pixel + 3] = 0;
}

const solidOf = ({ data, raw }: Pixels) => new Plane(raw, (x, y) => data[4 * (y * raw.width + x) + 3] ?? 0).over(128);

/** A photo of a handle as the square that doors are drawn with: the spindle in the middle, the lever to the right. */
export async function handleLayer(photo: Buffer): Promise<Buffer> {
  const whole = await toPixels(sharp(photo).resize(600, 600, { fit: 'inside' }).ensureAlpha());
  cutOut(whole);
  const patch = maxBy(patchesOf(solidOf(whole)), ({ pixels }) => pixels.length);
  if (!patch || patch.pixels.length > 0.8 * whole.raw.width * whole.raw.height) {
    throw new HttpError(422, 'opaque_handle', { file: 'opaque_handle' });
  }
  const handle = cropPixels(whole, patch);
  const solid = solidOf(handle);

  // The rose is the thicker end.
  const rowsAt = (share: number) => steps(0, solid.height).filter((y) => solid.at(Math.round(share * solid.width), y));
  const [left, right] = [rowsAt(HALF_ROSE_MM / LEVER_MM), rowsAt(1 - HALF_ROSE_MM / LEVER_MM)];
  const neck = rowsAt(right.length > left.length ? 0.58 : 0.42);
  const isKnob = neck.length > 0.8 * solid.height && solid.width < 1.5 * solid.height;

  const middle = HANDLE_ART_MM / 2;
  const spindleY = neck[Math.floor(neck.length / 2)] ?? 0;
  const scale = Math.min(
    (isKnob ? KNOB_MM : LEVER_MM) / solid.width,
    (middle - 1) / Math.max(spindleY, solid.height - spindleY),
  );
  const [width, height] = [Math.ceil(solid.width * scale), Math.ceil(solid.height * scale)];
  const [x, y] = [middle - Math.round(isKnob ? width / 2 : HALF_ROSE_MM), middle - Math.ceil(spindleY * scale)];
  const sized = await toPixels(
    fromPixels(handle)
      .flop(right.length > left.length)
      .resize(width, height, { fit: 'fill' }),
  );
  return encodeLayer(
    fromPixels(sized).extend({
      left: x,
      top: y,
      right: HANDLE_ART_MM - x - width,
      bottom: HANDLE_ART_MM - y - height,
      background: '#00000000',
    }),
  );
}
