import { parseJson } from '@/services/api';
import { salvageShopper, type Shopper } from './shopper-schema';

/** Raise it with any change that this release could not read whole, and migrate in `readShopper`. */
const SHOPPER_VERSION = 1;

/** Written out, so that the first frame does not wait for the schema. */
export const NEW_SHOPPER: Shopper = {
  version: SHOPPER_VERSION,
  deviceId: null,
  orders: [],
  messages: [],
  designs: [],
  basket: [],
  lockedTo: null,
  correcting: [],
  draft: {},
  messageDraft: null,
  theme: null,
  opening: { widthMm: null, heightMm: null, wallThicknessMm: null, freeWallMm: null },
  openingRoom: '',
  pickedDoor: null,
  lastDoor: null,
};

export interface ShopperReading {
  shopper: Shopper;
  health: 'sound' | 'damaged' | 'newer';
}

export function readShopper(text: string | null): ShopperReading {
  if (text === null) return { shopper: NEW_SHOPPER, health: 'sound' };
  const stored = parseJson(text);
  const version = (stored as { version?: unknown } | null | undefined)?.version;
  if (typeof version === 'number' && version > SHOPPER_VERSION) return { shopper: NEW_SHOPPER, health: 'newer' };
  if (version !== SHOPPER_VERSION) return { shopper: NEW_SHOPPER, health: 'damaged' };
  const { shopper = NEW_SHOPPER, whole } = salvageShopper(stored);
  return { shopper, health: whole ? 'sound' : 'damaged' };
}
