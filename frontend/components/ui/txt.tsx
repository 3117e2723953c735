import type { Palette } from '@doors/domain';
import { Text, type TextProps, type TextStyle } from 'react-native';
import { themed, TYPE } from './tokens';

interface TxtProps extends TextProps {
  kind?: keyof typeof TYPE;
  color?: keyof Palette;
  center?: boolean;
}

const useInks = themed(
  (colors) =>
    Object.fromEntries(Object.entries(colors).map(([name, color]) => [name, { color }])) as Record<
      keyof Palette,
      TextStyle
    >,
);

const useSheet = themed(() => ({ center: { textAlign: 'center' } }));

export function Txt({ kind = 'body', color = 'ink', center, style, ...text }: TxtProps) {
  const inks = useInks();
  const sheet = useSheet();
  return <Text maxFontSizeMultiplier={2} {...text} style={[TYPE[kind], inks[color], center && sheet.center, style]} />;
}
