import { act } from '@testing-library/react-native';
import { AppState, Linking } from 'react-native';

export const GRANTED = { status: 'granted', granted: true, canAskAgain: true };
export const REFUSED_ONCE = { status: 'denied', granted: false, canAskAgain: true };
export const BLOCKED = { status: 'denied', granted: false, canAskAgain: false };

const listeners = new Set<(state: string) => void>();

/** Forgets earlier calls, and gives the system's links, settings and foreground events working stand-ins. */
export function resetSystem(): void {
  jest.clearAllMocks();
  jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
  jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  jest.spyOn(AppState, 'addEventListener').mockImplementation((_, listener) => {
    listeners.add(listener);
    return { remove: () => listeners.delete(listener) };
  });
}

export const returnToApp = () => act(async () => listeners.forEach((listener) => listener('active')));
