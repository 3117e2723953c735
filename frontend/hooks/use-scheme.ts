import type { Scheme } from '@doors/domain';
import { Appearance, useColorScheme } from 'react-native';
import { setPreference, usePreference } from '@/stores/preferences';

/** A phone reports its own theme only this long after the app has stopped overriding it. */
const SYSTEM_ANSWERS_MS = 200;

/** The theme, and its switch. Switching back to what the system has makes the app follow the system again. */
export function useScheme() {
  const chosen = usePreference('theme');
  const reported = useColorScheme();
  const scheme: Scheme = chosen ?? (reported === 'dark' ? 'dark' : 'light');

  async function switchScheme(): Promise<boolean> {
    const other = scheme === 'dark' ? 'light' : 'dark';
    if (chosen && (await setPreference('theme', null))) {
      await new Promise((resolve) => setTimeout(resolve, SYSTEM_ANSWERS_MS));
      if (Appearance.getColorScheme() === other) return true;
    }
    return setPreference('theme', other);
  }
  return { scheme, switchScheme };
}
