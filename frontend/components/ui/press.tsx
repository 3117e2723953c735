import type { ReactNode, Ref } from 'react';
import { Pressable, StyleSheet, type PressableProps, type StyleProp, type View, type ViewStyle } from 'react-native';
import { useCalmMotion } from '@/hooks/use-calm-motion';

export interface PressProps extends Omit<PressableProps, 'style' | 'children' | 'onPress'> {
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  children?: ReactNode;
  ref?: Ref<View>;
}

const sheet = StyleSheet.create({
  shrunk: { transform: [{ scale: 0.96 }] },
  dimmed: { opacity: 0.7 },
  disabled: { opacity: 0.45 },
});

/** Anything that can be tapped. It is a button unless given another role. */
export function Press({ style, role = 'button', ...pressable }: PressProps) {
  const held = useCalmMotion() ? sheet.dimmed : sheet.shrunk;
  // A browser presses only real buttons with the space bar.
  const keys = role !== 'button' && {
    onKeyDown: (event: { key: string; preventDefault: () => void }) => {
      if (event.key !== (role === 'link' ? 'Enter' : ' ') || pressable.disabled) return;
      event.preventDefault();
      pressable.onPress();
    },
  };
  return (
    <Pressable
      role={role}
      {...pressable}
      {...keys}
      style={({ pressed }) => [style, pressed && held, pressable.disabled && sheet.disabled]}
    />
  );
}
