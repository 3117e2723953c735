import { parseJson } from '@/services/api';
import { fromVersion1 } from './shopper-migration';
import { salvage, type StoredPart } from './shopper-salvage';
import { shopperSchema, type Shopper } from './shopper-schema';

/** Raise it with any change that this release could not read whole, and migrate in `readShopper`. */
const SHOPPER_VERSION = 2;

/** Written out, so that the first frame does not wait for the schema. */
export const NEW_SHOPPER: Shopper = {
  version: SHOPPER_VERSION,
  deviceId: null,
  orders: [],
  messages: [],
  designs: [],
  basket: [],
  lockedTo: null,
  correcting: null,
  draft: {},
  messageDraft: null,
  theme: null,
  opening: { widthMm: null, heightMm: null, wallThicknessMm: null, freeWallMm: null },
  openingRoom: '',
  pickedDoor: null,
  lastDoor: null,
  damaged: [],
};

export interface ShopperReading {
  shopper: Shopper;
  health: 'sound' | 'damaged' | 'newer';
}

const damaged = (shopper: Shopper, parts: StoredPart[]): ShopperReading => ({
  shopper: { ...shopper, damaged: [...new Set([...shopper.damaged, ...parts])] },
  health: 'damaged',
});

export function readShopper(text: string | null): ShopperReading {
  if (text === null) return { shopper: NEW_SHOPPER, health: 'sound' };
  const stored = parseJson(text);
  const version = (stored as { version?: unknown } | null | undefined)?.version;
  if (typeof version === 'number' && version > SHOPPER_VERSION) return { shopper: NEW_SHOPPER, health: 'newer' };
  const { data, lost } = salvage(shopperSchema, version === SHOPPER_VERSION ? stored : fromVersion1(stored));
  if (!data) return damaged(NEW_SHOPPER, ['everything']);
  return lost.length > 0 ? damaged(data, lost) : { shopper: data, health: 'sound' };
}
