import type { Place } from '@doors/domain';
import { useEffect, useState } from 'react';
import { findPlace, locationAccess } from '@/services/device/location';
import { logger } from '@/services/logger';
import { useAccess } from './use-access';

const PATIENCE_MS = 10_000;

/** Where the shopper is, if they allow it. `lost` means no position has come; one that comes late still counts. */
export function usePlace() {
  const { access, ask } = useAccess(locationAccess);
  const [found, setFound] = useState<Place | null>(null);
  const [attempt, setAttempt] = useState(0);
  const [failedAttempt, setFailedAttempt] = useState<number | null>(null);
  const granted = access === 'granted';

  useEffect(() => {
    if (!granted) return;
    const giveUp = () => setFailedAttempt((latest) => Math.max(latest ?? 0, attempt));
    const timer = setTimeout(giveUp, PATIENCE_MS);
    void findPlace()
      .then(setFound, (cause) => {
        logger.warn('Could not find the position', cause);
        giveUp();
      })
      .finally(() => clearTimeout(timer));
    return () => clearTimeout(timer);
  }, [granted, attempt]);

  return {
    access,
    ask,
    place: granted ? found : null,
    lost: failedAttempt === attempt,
    retry: () => setAttempt(attempt + 1),
  };
}
