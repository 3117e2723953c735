import { useEffect } from 'react';
import { StyleSheet, View } from 'react-native';
import { create } from 'zustand';

export const DOUBLE_TAP_MS = 500;
/** How far apart the two taps of one finger land. */
const REACH = 24;

/** A press's native event. One from a keyboard or a screen reader has no place. */
interface Tap {
  pageX?: number;
  pageY?: number;
  target?: unknown;
  /** When the finger lifted, as phones and as browsers name it. A busy app hears of a tap much later. */
  timestamp?: number;
  timeStamp?: number;
}

interface Spot {
  x: number;
  y: number;
  time: number;
}

const useShield = create<{ at: Spot | null }>(() => ({ at: null }));

let last = { x: 0, y: 0, time: 0, heardAt: 0, shielded: false, target: undefined as unknown };

/** Notes a tap, and says whether it is the second of a pair that came before the shield was drawn. */
export function isSecondTap({ pageX: x = 0, pageY: y = 0, target, timestamp, timeStamp }: Tap): boolean {
  const time = timestamp ?? timeStamp ?? Date.now();
  const isNear = Math.max(Math.abs(x - last.x), Math.abs(y - last.y)) < REACH;
  const isSame = y === 0 ? target !== undefined && target === last.target : isNear;
  if (last.shielded && isSame && time - last.time < DOUBLE_TAP_MS) return true;
  last = { x, y, target, time, heardAt: Date.now(), shielded: false };
  return false;
}

/** Covers the place of the tap that was just made. */
export function shieldLastTap(): void {
  if (Date.now() - last.heardAt > DOUBLE_TAP_MS) return;
  last = { ...last, shielded: true };
  if (last.y !== 0) useShield.setState({ at: last });
}

/** True while a finger's last tap may still become a double one. */
export const isShieldUp = () => useShield.getState().at !== null;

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
