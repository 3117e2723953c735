import type { OverlayKind } from '@doors/domain';
import sharp from 'sharp';

const SIDE = 200;

/** Of a casing's picture only the frame shows, so its left leg is what counts. */
const SHOWN_WIDTH: Record<OverlayKind, number> = { relief: SIDE, decor: SIDE, handle: SIDE, casing: 10 };

/** Whether a layer would hide most of the finish beneath it. A cut-out photo does, though it has transparent margins. */
export async function isOpaque(layer: Buffer, kind: OverlayKind): Promise<boolean> {
  const alpha = await sharp(layer)
    .resize(SIDE, SIDE, { fit: 'fill' })
    .extract({ left: 0, top: 0, width: SHOWN_WIDTH[kind], height: SIDE })
    .toColourspace('srgb')
    .ensureAlpha()
    .extractChannel('alpha')
    .raw()
    .toBuffer();
  return alpha.filter((value) => value > 200).length > alpha.length / 2;
}
