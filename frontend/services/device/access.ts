import { Platform } from 'react-native';

/** `askable` was refused, but the system will show its question again. `absent` means there is no such hardware. */
export type Access = 'granted' | 'askable' | 'denied' | 'absent';

/** Tells whether the app may use a part of the device, first putting the question to the user if `ask` is true. */
export type AccessCheck = (ask: boolean) => Promise<Access>;

export function accessFrom({ status, canAskAgain }: { status: string; canAskAgain: boolean }): Access {
  if (status === 'granted') return 'granted';
  // Expo says `canAskAgain` in a browser even when the site is blocked.
  return canAskAgain && Platform.OS !== 'web' ? 'askable' : 'denied';
}
