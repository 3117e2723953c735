import { startTransition, useEffect, useState } from 'react';

/** About the pause between two keys of someone typing fast. */
const SETTLE_MS = 120;

/** `value` once it has stopped changing, and `first` until then. What uses it renders without holding up a tap. */
export function useSettled<T>(value: T, first: T): T {
  const [settled, setSettled] = useState(first);
  useEffect(() => {
    const timer = setTimeout(() => startTransition(() => setSettled(value)), SETTLE_MS);
    return () => clearTimeout(timer);
  }, [value]);
  return settled;
}
