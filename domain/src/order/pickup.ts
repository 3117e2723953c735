import type { Store } from '../catalog/content-records';
import { storesInOrder } from '../catalog/stores';
import { LANGUAGES } from '../format';
import { TERMS } from '../terms';
import type { City } from './order';

/** Every store, since staff type a store's city freely, but those that name the shopper's city come first. */
export function pickupStores(stores: readonly Store[], city: City): Store[] {
  const isLocal = (store: Store) => LANGUAGES.some((language) => store.city.includes(TERMS[language].city[city]));
  const ordered = storesInOrder(stores, null).map(({ store }) => store);
  return [...ordered.filter(isLocal), ...ordered.filter((store) => !isLocal(store))];
}
