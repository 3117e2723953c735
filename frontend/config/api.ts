import Constants from 'expo-constants';
import { Platform } from 'react-native';

function defaultAddress(): string {
  if (Platform.OS === 'web') return window.location.origin;
  if (!__DEV__) return '';
  // A development build knows the computer that runs Metro, and the server runs beside it.
  const host = Constants.expoConfig?.hostUri?.replace(/:\d+$/, '') ?? 'localhost';
  return `http://${host}:3000`;
}

/** The server's absolute address, without a slash at the end. Empty in a phone's release that was given none. */
export const API_URL = (process.env.EXPO_PUBLIC_API_URL?.trim() || defaultAddress()).replace(/\/+$/, '');

export const APP_VERSION = Constants.expoConfig?.version ?? '1.0.0';
