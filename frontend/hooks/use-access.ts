import { useCallback, useEffect, useRef, useState } from 'react';
import { AppState } from 'react-native';
import type { Access, AccessCheck } from '@/services/device/access';
import { logger } from '@/services/logger';

/** Asks for a permission when the screen opens, and looks again on each return to the app. Null until it is known. */
export function useAccess(check: AccessCheck) {
  const [access, setAccess] = useState<Access | null>(null);
  const asking = useRef(false);

  const ask = useCallback(() => {
    if (asking.current) return;
    asking.current = true;
    void check(true)
      .then(setAccess, (cause) => {
        logger.error('Could not ask for a permission', cause);
        setAccess('absent');
      })
      .finally(() => (asking.current = false));
  }, [check]);

  useEffect(() => {
    ask();
    // The system's question also takes the app out of the foreground, so a return must never ask again.
    const returns = AppState.addEventListener('change', (state) => {
      if (state === 'active' && !asking.current)
        check(false).then(setAccess, (cause) => logger.warn('Could not check a permission', cause));
    });
    return () => returns.remove();
  }, [ask, check]);

  return { access, ask };
}
