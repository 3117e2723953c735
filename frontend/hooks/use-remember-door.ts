import { useEffect } from 'react';
import { rememberDoor } from '@/stores/project';
import type { DoorDraft } from './use-door-draft';
import { useStack } from './use-routing';

/** Keeps the door for the door systems to show. It is stored on leaving, so that no tap waits for a write. */
export function useRememberDoor(draft: DoorDraft): void {
  const stack = useStack();
  useEffect(() => {
    const remember = () => void rememberDoor(draft.now().item.door.choice);
    const stop = stack.addListener('blur', remember);
    return () => {
      stop();
      remember();
    };
  }, [stack, draft]);
}
