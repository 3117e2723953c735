import { useSyncExternalStore } from 'react';

/** `lapsed`: the page was in use, so it stays mounted, out of sight, and nothing typed is lost. */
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

const endSession = () => enter(state === 'unknown' || state === 'signed_out' ? 'signed_out' : 'lapsed');

// Tabs share the cookie, so what one learns of the session holds for all.
const otherTabs = new BroadcastChannel('staff-session');
otherTabs.onmessage = ({ data }) => (data === 'started' ? enter('signed_in') : endSession());

export function markSignedIn(): void {
  enter('signed_in');
  otherTabs.postMessage('started');
}

/** Asks for the password, and resolves once it has been accepted. */
export function waitForSignIn(): Promise<void> {
  endSession();
  otherTabs.postMessage('ended');
  return new Promise((resolve) => {
    const stop = subscribe(() => {
      if (state !== 'signed_in') return;
      stop();
      resolve();
    });
  });
}
