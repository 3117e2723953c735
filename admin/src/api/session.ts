import { useSyncExternalStore } from 'react';

/** `lapsed`: the page was in use, so it stays mounted behind the password dialog and nothing typed is lost. */
export type SessionState = 'unknown' | 'signed_out' | 'signed_in' | 'lapsed';

let state: SessionState = 'unknown';
const listeners = new Set<() => void>();

function subscribe(listener: () => void) {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}

function enter(next: SessionState) {
  state = next;
  listeners.forEach((listener) => listener());
}

export const useSessionState = () => useSyncExternalStore(subscribe, () => state);

export const markSignedIn = () => enter('signed_in');

/** Asks for the password, and resolves once it has been accepted. */
export function waitForSignIn(): Promise<void> {
  enter(state === 'unknown' || state === 'signed_out' ? 'signed_out' : 'lapsed');
  return new Promise((resolve) => {
    const stop = subscribe(() => {
      if (state !== 'signed_in') return;
      stop();
      resolve();
    });
  });
}
