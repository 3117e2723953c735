import { STOCK_CASINGS } from '../../stock/casings';
import type { SampleOption } from './sample-option';

const { flat, slim, round, bevel, stepped, ogee, fluted, cornice } = STOCK_CASINGS;

export const CASINGS = {
  flat: { ...flat, priceDelta: 0 },
  slim: { ...slim, priceDelta: 600 },
  round: { ...round, priceDelta: 400 },
  bevel: { ...bevel, priceDelta: 900 },
  stepped: { ...stepped, priceDelta: 1400 },
  ogee: { ...ogee, priceDelta: 1900 },
  fluted: { ...fluted, priceDelta: 2400 },
  cornice: { ...cornice, priceDelta: 5200 },
} satisfies Record<string, SampleOption>;
