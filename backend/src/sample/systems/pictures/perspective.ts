import { alongFace, spotOnFace, type Face } from '@doors/domain';
import type { OverlayOptions, Region } from 'sharp';
import { fromPixels, overlayAt, toPixels, type Pixels } from '../../../pictures/pixels';
import { overlapOf, type Staging } from '../../../pictures/placement';

/** Faces are warped at this many times their size, then shrunk, which smooths their edges. */
const FINE = 2;

export interface Stage extends Staging {
  /** The pixel that the front view's millimetres are counted from. */
  middle: { x: number; y: number };
  leafPx: { width: number; height: number };
}

/** One face in perspective, from its strip of the leaf's art. `within` is all that the wall lets show. */
export async function faceOverlay(strip: Pixels, face: Face, stage: Stage, within: Region): Promise<OverlayOptions[]> {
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
