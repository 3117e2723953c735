import { useRef, type ComponentProps, type KeyboardEvent, type SyntheticEvent, type TouchEvent } from 'react';
import { StyleSheet } from 'react-native';
import { styled } from './bare.web';
import type { PressProps } from './press';

const sheet = StyleSheet.create({ disabled: { opacity: 0.45 } });

/** How far a finger may slip and still have tapped. */
const SLIP = 10;

/** The browser's own click and `:active` do the work. A Pressable renders again on every focus, press and release. */
export function Press(props: PressProps) {
  const { style, role = 'button', disabled, testID, onPress, accessible: _, accessibilityHint: __, ...aria } = props;
  const landed = useRef({ x: NaN, y: NaN });
  const press = (event: SyntheticEvent) => {
    event.stopPropagation();
    if (!disabled) onPress();
  };
  const shared = {
    ...(aria as object),
    ...styled(disabled ? 'block' : 'block press', style, disabled && sheet.disabled),
    'data-testid': testID,
    onClick: press,
  };
  if (role === 'button') return <button type="button" disabled={disabled} {...shared} />;

  const onKeyDown = (event: KeyboardEvent) => {
    if (event.key !== 'Enter' && (event.key !== ' ' || role === 'link')) return;
    event.preventDefault();
    if (!event.repeat) press(event);
  };
  // A choice is made as the finger lifts, as on a phone, and not after the mouse events that a browser then imitates.
  const touches: ComponentProps<'div'> = {
    onTouchStart({ changedTouches: { 0: touch } }: TouchEvent) {
      landed.current = { x: touch?.clientX ?? NaN, y: touch?.clientY ?? NaN };
    },
    onTouchEnd(event: TouchEvent) {
      const { clientX = NaN, clientY = NaN } = event.changedTouches[0] ?? {};
      const stayed = Math.hypot(clientX - landed.current.x, clientY - landed.current.y) <= SLIP;
      // A touch that scrolled, or that stopped a scroll, cannot be cancelled.
      if (!stayed || !event.cancelable || event.touches.length > 0) return;
      event.preventDefault();
      if (!disabled) onPress();
    },
  };
  return (
    <div
      role={role}
      tabIndex={disabled ? -1 : 0}
      aria-disabled={disabled}
      onKeyDown={onKeyDown}
      {...(role !== 'link' && touches)}
      {...shared}
    />
  );
}
