import { Pressable, StyleSheet } from 'react-native';
import { useCalmMotion } from '@/hooks/use-calm-motion';
import type { BlockProps } from './bare';

export interface PressProps extends BlockProps {
  onPress: () => void;
  disabled?: boolean;
  accessibilityHint?: string;
}

const sheet = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

/** Anything that can be tapped. It is a button unless given another role. */
export function Press({ style, role = 'button', ...pressable }: PressProps) {
  const held = useCalmMotion() ? sheet.dimmed : sheet.shrunk;
  return (
    <Pressable
      role={role}
      {...pressable}
      style={({ pressed }) => [style, pressed && held, pressable.disabled && sheet.disabled]}
    />
  );
}
