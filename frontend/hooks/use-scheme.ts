import type { Scheme } from '@doors/domain';
import { useColorScheme } from 'react-native';
import { setPreference, usePreference } from '@/stores/preferences';

/** The theme, and its switch. Switching back to what the system has makes the app follow the system again. */
export function useScheme() {
  const system: Scheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = usePreference('theme') ?? system;
  const other: Scheme = scheme === 'dark' ? 'light' : 'dark';
  return { scheme, switchScheme: () => setPreference('theme', other === system ? null : other) };
}
