import { Pressable, StyleSheet, type GestureResponderEvent, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/use-reduced-motion';
import { CHOICE_KEYS } from '@/services/device/choice-keys';
import { isSecondTap, shieldLastTap } from './tap-shield';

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

/** Anything that can be tapped. It is a button unless given another role, and a double tap is one action. */
export function Press({ style, role = 'button', repeats, onPress, ...pressable }: PressProps) {
  const held = useReducedMotion() ? styles.dimmed : styles.shrunk;
  const isChoice = role === 'radio' || role === 'checkbox' || role === 'tab';
  const press = (event?: GestureResponderEvent) => {
    if (isSecondTap(event?.nativeEvent ?? {})) return;
    if (!isChoice && !repeats) shieldLastTap();
    onPress();
  };
  return (
    <Pressable
      role={role}
      {...(isChoice && CHOICE_KEYS)}
      {...pressable}
      onPress={press}
      style={({ pressed }) => [style, pressed && held, pressable.disabled && styles.disabled]}
    />
  );
}
