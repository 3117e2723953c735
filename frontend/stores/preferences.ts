import { updateShopper, useShopper } from './shopper';
import { NEW_SHOPPER, readShopper } from './shopper-reading';
import type { Shopper } from './shopper-schema';

type Preferences = Pick<
  Shopper,
  'theme' | 'opening' | 'openingRoom' | 'lastDoor' | 'pickedDoor' | 'draft' | 'messageDraft'
>;

export const usePreference = <Key extends keyof Preferences>(key: Key): Preferences[Key] =>
  useShopper((shopper) => shopper[key]);

/** False if it was not stored, which includes a value that the next launch would take for damage. */
export async function setPreference<Key extends keyof Preferences>(
  key: Key,
  value: Preferences[Key],
): Promise<boolean> {
  if (readShopper(JSON.stringify({ ...NEW_SHOPPER, [key]: value })).health !== 'sound') return false;
  return updateShopper((shopper) =>
    JSON.stringify(shopper[key]) === JSON.stringify(value) ? shopper : { ...shopper, [key]: value },
  );
}
