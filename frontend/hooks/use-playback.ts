import { clamp } from '@doors/domain';
import { useFocusEffect } from '@react-navigation/native';
import { useCallback, useState } from 'react';
import {
  cancelAnimation,
  Easing,
  ReduceMotion,
  useSharedValue,
  withRepeat,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { useReducedMotion } from './use-reduced-motion';

const FIRST_POSE = 0.5;
const STROKE_MS = 2200;

// Reanimated reads the system's setting only at launch, so `useReducedMotion` decides instead.
const { Never } = ReduceMotion;

const stroke = (to: number, share: number) =>
  withTiming(to, { duration: STROKE_MS * share, easing: Easing.inOut(Easing.sin), reduceMotion: Never });

/** How far a door is open. `open` moves on the UI thread; React hears only where it came to rest, as `percent`. */
export function usePlayback() {
  const reducedMotion = useReducedMotion();
  const open = useSharedValue(FIRST_POSE);
  const [percent, setPercent] = useState(FIRST_POSE * 100);
  const [playing, setPlaying] = useState(false);

  const restAt = useCallback(
    (pose: number) => {
      const within = clamp(pose, 0, 1);
      cancelAnimation(open);
      open.set(within);
      setPercent(Math.round(within * 100));
      setPlaying(false);
    },
    [open],
  );
  // It stops when the screen is left, and when reduced motion is switched on.
  useFocusEffect(
    useCallback(() => (reducedMotion ? undefined : () => restAt(open.get())), [reducedMotion, open, restAt]),
  );

  const toggle = () => {
    const now = open.get();
    if (reducedMotion) return restAt(now >= 1 ? 0 : Math.floor(now * 2 + 1) / 2);
    if (playing) return restAt(now);
    open.set(withSequence(Never, stroke(1, 1 - now), withRepeat(stroke(0, 1), -1, true, undefined, Never)));
    setPlaying(true);
  };
  const action = reducedMotion ? 'step' : playing ? 'pause' : 'play';
  return { open, percent, action, toggle, restAt } as const;
}

export type Playback = ReturnType<typeof usePlayback>;
