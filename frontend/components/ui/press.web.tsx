import type { KeyboardEvent, SyntheticEvent } from 'react';
import { StyleSheet } from 'react-native';
import { unstable_createElement as createElement } from 'react-native-web';
import { classes } from './bare.web';
import { onLift } from './choose-on-lift.web';
import type { PressProps } from './press';

const styles = StyleSheet.create({ disabled: { opacity: 0.45 } });

const DISABLED = classes('block');
const ACTION = classes('block press');
const CHOICE = classes('block press choice');

/** The browser's own click and `:active` do the work. A Pressable renders again on every focus, press and release. */
export function Press(props: PressProps) {
  const { style, role = 'button', disabled, onPress, accessible: _, accessibilityHint: __, ...rest } = props;
  const press = (event: SyntheticEvent) => {
    event.stopPropagation();
    if (!disabled) onPress();
  };
  const isChoice = role === 'radio' || role === 'checkbox';
  const shared = {
    ...rest,
    style: [disabled ? DISABLED : isChoice ? CHOICE : ACTION, style, disabled && styles.disabled],
    onClick: press,
    ref: isChoice ? onLift(onPress) : undefined,
  };
  if (role === 'button') return createElement('button', { ...shared, disabled });

  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== 'Enter' && (event.key !== ' ' || role === 'link')) return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };
  return createElement('div', { role, tabIndex: disabled ? -1 : 0, 'aria-disabled': disabled, onKeyDown, ...shared });
}
