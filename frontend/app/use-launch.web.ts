import { PALETTES, type Scheme } from '@doors/domain/src/plain';
import { useFonts } from 'expo-font';
import i18next from 'i18next';
import { useEffect } from 'react';
import { FONT_FILES } from './fonts';

/** A browser lays text out again when a font arrives, so nothing waits for them. */
export function useLaunch(scheme: Scheme): boolean {
  useFonts(FONT_FILES);
  useEffect(() => {
    document.documentElement.lang = i18next.language;
    document.documentElement.style.colorScheme = scheme;
    document.body.style.backgroundColor = PALETTES[scheme].page;
  }, [scheme]);
  return true;
}
