import type { DoorChoice } from '@doors/domain';
import { useEffect, useRef } from 'react';
import { setPreference } from '@/stores/preferences';
import { useStack } from './use-routing';

/** Keeps the door for the door systems to show. It is stored on leaving, so that no tap waits for a write. */
export function useRememberDoor(choice: DoorChoice): void {
  const stack = useStack();
  const latest = useRef(choice);
  useEffect(() => {
    latest.current = choice;
  });
  useEffect(() => {
    const remember = () => void setPreference('lastDoor', latest.current);
    const stop = stack.addListener('blur', remember);
    return () => {
      stop();
      remember();
    };
  }, [stack]);
}
