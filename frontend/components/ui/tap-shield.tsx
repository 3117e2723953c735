import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

const DOUBLE_TAP_MS = 400;
/** How far apart the two taps of one finger land. */
const REACH = 24;

/** Where a press landed. One from a keyboard or a screen reader has no place. */
interface Tap {
  pageX?: number;
  pageY?: number;
}

const useShield = create<{ at: { x: number; y: number; since: number } | null }>(() => ({ at: null }));

let lastTap: Tap & { time: number } = { time: 0 };

/** Notes a tap, and says whether it is the second of a pair that came before the shield was drawn. */
export function isSecondTap({ pageX, pageY }: Tap): boolean {
  const { at } = useShield.getState();
  const time = Date.now();
  const isNear = at && pageX && pageY && Math.max(Math.abs(pageX - at.x), Math.abs(pageY - at.y)) < REACH;
  if (isNear && time - at.since < DOUBLE_TAP_MS) return true;
  lastTap = { pageX, pageY, time };
  return false;
}

/** Covers the place of the tap that was just made. */
export function shieldLastTap(): void {
  const { pageX: x, pageY: y, time } = lastTap;
  if (x && y && Date.now() - time < DOUBLE_TAP_MS) useShield.setState({ at: { x, y, since: time } });
}

const styles = StyleSheet.create({ shield: { position: 'absolute', zIndex: 10, width: 2 * REACH, height: 2 * REACH } });

/**
 * Takes the second tap of a double tap, which would repeat the action or hit whatever has appeared beneath the finger.
 * The app's window has one as its last child, and so must each `Modal`.
 */
export function TapShield() {
  const at = useShield((shield) => shield.at);
  useEffect(() => {
    if (!at) return;
    const timer = setTimeout(() => useShield.setState({ at: null }), DOUBLE_TAP_MS);
    return () => clearTimeout(timer);
  }, [at]);
  if (!at) return null;
  return (
    <View
      testID="tap-shield"
      collapsable={false}
      onStartShouldSetResponder={() => true}
      style={[styles.shield, { left: at.x - REACH, top: at.y - REACH }]}
    />
  );
}
