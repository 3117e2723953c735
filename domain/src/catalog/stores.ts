import { formatCount, formatDecimal, type Language } from '../format';
import type { Store } from './content-records';
import { compareNames } from './name-order';

export type Place = Pick<Store, 'lat' | 'lon'>;

const EARTH_RADIUS_KM = 6371.0088;

const radians = (degrees: number) => (degrees * Math.PI) / 180;
const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;

/** As the crow flies. */
export function kilometresBetween(a: Place, b: Place): number {
  const across = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lon - a.lon);
  // Rounding can carry the sum past 1 for opposite points.
  return 2 * EARTH_RADIUS_KM * Math.asin(Math.sqrt(Math.min(1, haversine(b.lat - a.lat) + across)));
}

export interface ListedStore {
  store: Store;
  km: number | null;
}

/** Nearest first; without a position, by city and then name. */
export const storesInOrder = (stores: readonly Store[], from: Place | null): ListedStore[] =>
  stores
    .map((store) => ({ store, km: from && kilometresBetween(from, store) }))
    .sort(
      (a, b) =>
        (a.km ?? 0) - (b.km ?? 0) ||
        compareNames(a.store.city, b.store.city) ||
        compareNames(a.store.name, b.store.name),
    );

/** "0.4" or "634": no finer than a phone's rough position allows. */
export const formatKilometres = (km: number, language: Language) =>
  km < 9.95 ? formatDecimal(Math.max(km, 0.1), 1, language) : formatCount(Math.round(km), language);
