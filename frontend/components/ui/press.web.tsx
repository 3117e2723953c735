import type { KeyboardEvent, SyntheticEvent } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from './bare.web';
import { onLift } from './choose-on-lift.web';
import type { PressProps } from './press';

const sheet = StyleSheet.create({ disabled: { opacity: 0.45 } });

/** The browser's own click and `:active` do the work. A Pressable renders again on every focus, press and release. */
export function Press(props: PressProps) {
  const { style, role = 'button', disabled, testID, onPress, accessible: _, accessibilityHint: __, ...aria } = props;
  const press = (event: SyntheticEvent) => {
    event.stopPropagation();
    if (!disabled) onPress();
  };
  const isChoice = role === 'radio' || role === 'checkbox';
  const classes = disabled ? 'block' : isChoice ? 'block press choice' : 'block press';
  const shared = {
    ...(aria as object),
    ...styled(classes, style, disabled && sheet.disabled),
    'data-testid': testID,
    onClick: press,
    ref: isChoice ? onLift(onPress) : undefined,
  };
  if (role === 'button') return <button type="button" disabled={disabled} {...shared} />;

  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== 'Enter' && (event.key !== ' ' || role === 'link')) return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };
  return <div role={role} tabIndex={disabled ? -1 : 0} aria-disabled={disabled} onKeyDown={onKeyDown} {...shared} />;
}
