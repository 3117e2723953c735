import { Pressable, StyleSheet, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

export interface PressProps extends ViewProps {
  onPress: () => void;
  disabled?: boolean;
  /** For a button that people tap several times in a row, such as a stepper's. */
  repeats?: boolean;
}

const styles = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

/** Anything that can be tapped. It is a button unless given another role. */
export function Press({ style, role = 'button', repeats: _, ...pressable }: PressProps) {
  const held = useReducedMotion() ? styles.dimmed : styles.shrunk;
  return (
    <Pressable
      role={role}
      {...pressable}
      style={({ pressed }) => [style, pressed && held, pressable.disabled && styles.disabled]}
    />
  );
}
