import type { Place } from '@doors/domain';
import * as Location from 'expo-location';
import { accessFrom, type AccessCheck } from './access';

const RECENT_MS = 10 * 60_000;

export const locationAccess: AccessCheck = async (ask) =>
  accessFrom(await (ask ? Location.requestForegroundPermissionsAsync() : Location.getForegroundPermissionsAsync()));

/** Roughly where the device is. Indoors this may take long, or never settle. */
export async function findPlace(): Promise<Place> {
  const { coords } =
    (await Location.getLastKnownPositionAsync({ maxAge: RECENT_MS })) ??
    (await Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced }));
  return { lat: coords.latitude, lon: coords.longitude };
}
