import { STOCK_GLASSES } from '../../stock/glasses';
import type { GlassRoom } from './leaf-design';
import type { SampleOption } from './sample-option';

export type SampleGlass = SampleOption & { room: GlassRoom };

const { satin, clear, milk, bronze, smoke, onyx, reeded, linen, diamond, rain } = STOCK_GLASSES;

export const PLAIN_GLASSES = {
  satin: { ...satin, priceDelta: 0, room: 'strip' },
  clear: { ...clear, priceDelta: 0, room: 'strip' },
  milk: { ...milk, priceDelta: 900, room: 'strip' },
  bronze: { ...bronze, priceDelta: 1800, room: 'strip' },
  smoke: { ...smoke, priceDelta: 1800, room: 'strip' },
  onyx: { ...onyx, priceDelta: 2200, room: 'strip' },
  reeded: { ...reeded, priceDelta: 2900, room: 'sheet' },
  linen: { ...linen, priceDelta: 2600, room: 'sheet' },
  diamond: { ...diamond, priceDelta: 3800, room: 'picture' },
  rain: { ...rain, priceDelta: 2400, room: 'sheet' },
} satisfies Record<string, SampleGlass>;
