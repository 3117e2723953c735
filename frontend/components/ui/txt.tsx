import type { Palette } from '@doors/domain';
import { StyleSheet, Text, type TextProps, type TextStyle } from 'react-native';
import { makeStyles, TYPE } from './tokens';

interface TxtProps extends TextProps {
  kind?: keyof typeof TYPE;
  color?: keyof Palette;
  center?: boolean;
  'aria-level'?: number;
}

const useInks = makeStyles(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      keyof Palette,
      TextStyle
    >,
);

const styles = StyleSheet.create({ center: { textAlign: 'center' } });

export function Txt({ kind = 'body', color = 'ink', center, style, ...text }: TxtProps) {
  const inks = useInks();
  return <Text maxFontSizeMultiplier={2} {...text} style={[TYPE[kind], inks[color], center && styles.center, style]} />;
}
