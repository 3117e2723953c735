import { PALETTES, type Scheme } from '@doors/domain/src/plain';
import { useFonts } from 'expo-font';
import { hide, preventAutoHideAsync } from 'expo-splash-screen';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect } from 'react';
import { Appearance } from 'react-native';
import { logger } from '@/services/logger';
import { usePreference } from '@/stores/preferences';
import { loadShopper, useShopperLoaded } from '@/stores/shopper';
import { FONT_FILES } from './fonts';

void preventAutoHideAsync();

/** True once screens may show. A phone measures text once, so the splash stays for the fonts, and for the stored theme. */
export function useLaunch(scheme: Scheme): boolean {
  const [loaded, failure] = useFonts(FONT_FILES);
  useEffect(() => void loadShopper(), []);
  const themeKnown = useShopperLoaded();
  const ready = themeKnown && (loaded || failure !== null);
  useEffect(() => {
    if (ready) hide();
  }, [ready]);
  useEffect(() => void setBackgroundColorAsync(PALETTES[scheme].page), [scheme]);
  useEffect(() => {
    if (failure) logger.warn('The fonts did not load', failure);
  }, [failure]);

  // Keyboards, dialogs and share sheets follow this.
  const chosen = usePreference('theme');
  useEffect(() => Appearance.setColorScheme(chosen ?? 'unspecified'), [chosen]);
  return ready;
}
