import { ART_LEAF, doorLookSchema } from '@doors/domain';
import sharp from 'sharp';
import { encodeLayer } from '../../src/drawing/layer';
import { HANDLE_AT, panesOf } from '../../src/drawing/leaf';
import { drawHandle } from '../../src/drawing/handles';
import { drawRelief } from '../../src/drawing/relief';
import { doorOverlays } from '../../src/pictures/door-picture';
import { stackOn } from '../../src/pictures/pixels';
import { STOCK_CASINGS } from '../../src/stock/casings';
import { STOCK_FINISHES } from '../../src/stock/finishes';
import { STOCK_GLASSES } from '../../src/stock/glasses';
import { STOCK_LEAVES } from '../../src/stock/leaves';

export { HANDLE_AT };

const DRAWINGS = {
  ...Object.fromEntries(Object.entries(STOCK_LEAVES).map(([id, leaf]) => [id, { draw: () => drawRelief(leaf) }])),
  ...STOCK_FINISHES,
  casing: STOCK_CASINGS.flat,
  glass: STOCK_GLASSES.satin,
  handle: { draw: () => drawHandle(['rod', 'nickel']) },
};

const drawn: Record<string, Promise<Buffer>> = {};
const layerOf = (id: string) => (drawn[id] ??= Promise.resolve(DRAWINGS[id].draw()).then(encodeLayer));

export interface PhotoPlan {
  leaf?: keyof typeof STOCK_LEAVES;
  finish?: keyof typeof STOCK_FINISHES;
  handle?: 'left' | 'right' | 'none';
  casingMm?: 0 | 70;
  /** Around the door, in millimetres. */
  margin?: number;
  background?: string;
  /** Pixels to the millimetre. */
  scale?: number;
}

/** A shop's product photo, made from the stock art, and where its leaf and panes truly are. */
export async function doorPhoto(plan: PhotoPlan = {}) {
  const { leaf = 'twoPanel', finish = 'white', handle = 'left', casingMm = 70 } = plan;
  const { margin = 0, background = '#FFFFFF', scale = 0.6 } = plan;
  const panes = panesOf(STOCK_LEAVES[leaf]);
  const look = doorLookSchema.parse({
    ...ART_LEAF,
    casingMm,
    panes,
    colorUrl: finish,
    glassUrl: panes.length > 0 ? 'glass' : null,
    decorUrl: null,
    reliefUrl: leaf,
    casingUrl: casingMm ? 'casing' : null,
    handleUrl: 'handle',
    handleAt: handle === 'none' ? null : HANDLE_AT,
    mirrored: handle === 'right',
  });
  const [width, height] = [ART_LEAF.widthMm + 2 * (casingMm + margin), ART_LEAF.heightMm + casingMm + 2 * margin];
  const size = { width: Math.round(width * scale), height: Math.round(height * scale) };
  const overlays = await doorOverlays(look, layerOf, { scale, left: margin * scale, top: margin * scale, size });
  const corner = margin + casingMm;
  return {
    picture: await stackOn(sharp({ create: { ...size, channels: 4, background } }), overlays),
    leaf: {
      x: corner / width,
      y: corner / height,
      width: ART_LEAF.widthMm / width,
      height: ART_LEAF.heightMm / height,
    },
    panes,
  };
}

export const doorJpeg = async (plan?: PhotoPlan) => (await doorPhoto(plan)).picture.jpeg({ quality: 88 }).toBuffer();
