import { useEffect, useRef } from 'react';

const REST_MS = 160;

/** Runs an action once a list has stopped and no finger is on it. A browser has no event for the end of a scroll. */
export function useScrollRest() {
  const wait = useRef<{ isHeld?: boolean; action?: () => void; timer?: ReturnType<typeof setTimeout> }>({});
  useEffect(() => {
    const { current } = wait;
    return () => clearTimeout(current.timer);
  }, []);

  const atRest = (action: (() => void) | undefined) => {
    clearTimeout(wait.current.timer);
    wait.current.action = action;
    if (action && !wait.current.isHeld) wait.current.timer = setTimeout(action, REST_MS);
  };
  const setHeld = (isHeld: boolean) => {
    wait.current.isHeld = isHeld;
    atRest(wait.current.action);
  };
  const hold = () => setHeld(true);
  const release = () => setHeld(false);
  return {
    atRest,
    holdProps: { onTouchMove: hold, onScrollBeginDrag: hold, onTouchEnd: release, onScrollEndDrag: release },
  };
}
