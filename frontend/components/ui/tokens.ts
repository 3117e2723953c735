import { PALETTES, type Palette, type Scheme } from '@doors/domain/src/plain';
import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

export const SPACE = { xs: 4, s: 8, m: 12, l: 16, xl: 24, xxl: 32, huge: 40 } as const;
export const GUTTER = SPACE.l;
export const RADIUS = { xs: 6, s: 10, m: 16, l: 24, xl: 32, pill: 999 } as const;
export const TARGET = 44;

export const FONTS = { regular: 'Inter_400Regular', semibold: 'Inter_600SemiBold', bold: 'Inter_700Bold' } as const;

export const TYPE = StyleSheet.create({
  display: { fontFamily: FONTS.bold, fontSize: 34, lineHeight: 41, letterSpacing: -0.6 },
  headline: { fontFamily: FONTS.bold, fontSize: 28, lineHeight: 34, letterSpacing: -0.4 },
  title: { fontFamily: FONTS.bold, fontSize: 22, lineHeight: 28, letterSpacing: -0.3 },
  heading: { fontFamily: FONTS.semibold, fontSize: 17, lineHeight: 22 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23 },
  strong: { fontFamily: FONTS.semibold, fontSize: 16, lineHeight: 22 },
  small: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19 },
  label: { fontFamily: FONTS.semibold, fontSize: 14, lineHeight: 19 },
  caption: { fontFamily: FONTS.regular, fontSize: 13, lineHeight: 17 },
  tag: { fontFamily: FONTS.semibold, fontSize: 13, lineHeight: 17 },
});

/** For icons on tinted tiles, never for text. */
export const TINTS = {
  blue: '#3B82F6',
  purple: '#AF52DE',
  amber: '#F08C00',
  green: '#10B981',
  rose: '#FF2D55',
  teal: '#0EA5B7',
} as const;

export const SchemeContext = createContext<Scheme>('light');
export const usePalette = (): Palette => PALETTES[useContext(SchemeContext)];

/** Makes a hook that gives these styles in the current theme. */
export function makeStyles<Styles extends StyleSheet.NamedStyles<Styles>>(
  make: (colors: Palette) => Styles & StyleSheet.NamedStyles<Record<string, unknown>>,
) {
  const byScheme: Partial<Record<Scheme, Styles>> = {};
  const stylesFor = (scheme: Scheme) => (byScheme[scheme] ??= StyleSheet.create(make(PALETTES[scheme])));
  return function useStyles(): Styles {
    return stylesFor(useContext(SchemeContext));
  };
}
