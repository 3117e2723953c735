import { updateShopper, useShopper } from './shopper';
import type { Shopper } from './shopper-schema';

type Preferences = Pick<Shopper, 'theme' | 'opening' | 'lastDoor' | 'draft'>;

export const usePreference = <Key extends keyof Preferences>(key: Key): Preferences[Key] =>
  useShopper((shopper) => shopper[key]);

export const setPreference = <Key extends keyof Preferences>(key: Key, value: Preferences[Key]): Promise<boolean> =>
  updateShopper((shopper) =>
    JSON.stringify(shopper[key]) === JSON.stringify(value) ? shopper : { ...shopper, [key]: value },
  );
