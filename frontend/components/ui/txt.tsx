import type { Palette } from '@doors/domain';
import { StyleSheet, type TextStyle } from 'react-native';
import { Phrase, type PhraseProps } from './bare';
import { makeStyles, TYPE } from './tokens';

interface TxtProps extends PhraseProps {
  kind?: keyof typeof TYPE;
  color?: keyof Palette;
  center?: boolean;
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
  return (
    <Phrase maxFontSizeMultiplier={2} {...text} style={[TYPE[kind], inks[color], center && styles.center, style]} />
  );
}
