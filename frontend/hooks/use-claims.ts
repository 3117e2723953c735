import { moscowDate, claimsOf, type Claims, type DoorSystem } from '@doors/domain';
import { useSyncExternalStore } from 'react';
import { AppState } from 'react-native';

/** A timer set for midnight would miss it while the phone sleeps or when its clock is corrected. */
const LOOK_EVERY_MS = 20_000;

function watchClock(look: () => void): () => void {
  const timer = setInterval(look, LOOK_EVERY_MS);
  const foreground = AppState.addEventListener('change', look);
  return () => {
    clearInterval(timer);
    foreground.remove();
  };
}

const today = () => moscowDate();

/** What may be said of a system now. The catalog's own flags are never used, since a cached one can outlive its patent. */
export const useClaims = (system: DoorSystem): Claims => claimsOf(system, useSyncExternalStore(watchClock, today));
