import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type AccessibilityActionEvent } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle } from 'react-native-reanimated';
import { scheduleOnRN } from 'react-native-worklets';
import { RoundButton } from '@/components/ui/buttons';
import { Row } from '@/components/ui/row';
import { RADIUS, SPACE, TARGET, makeStyles } from '@/components/ui/tokens';
import type { Playback } from '@/hooks/use-playback';

const THUMB = 24;
const STEP = 0.1;
const ICONS = { play: 'play', pause: 'pause', step: 'play-skip-forward' } as const;
const ADJUSTMENTS = [{ name: 'increment' }, { name: 'decrement' }];

/** How far each key, and each of a screen reader's actions, moves the door. */
const MOVES: Record<string, number> = {
  increment: STEP,
  decrement: -STEP,
  ArrowRight: STEP,
  ArrowUp: STEP,
  ArrowLeft: -STEP,
  ArrowDown: -STEP,
  End: 1,
  Home: -1,
};

const useStyles = makeStyles((colors) => ({
  row: { gap: SPACE.m },
  play: { backgroundColor: colors.fill },
  grow: { flex: 1 },
  slider: { height: TARGET, justifyContent: 'center', borderRadius: RADIUS.m },
  track: { height: 6, overflow: 'hidden', borderRadius: RADIUS.pill, backgroundColor: colors.line },
  done: { height: '100%', left: '-100%', backgroundColor: colors.link },
  thumb: {
    position: 'absolute',
    width: THUMB,
    height: THUMB,
    borderRadius: RADIUS.pill,
    borderWidth: 2,
    borderColor: colors.link,
    backgroundColor: colors.onFill,
  },
}));

/** Plays the motion, or moves it by touch, by the arrow keys and by a screen reader's swipes. */
export function Scrubber({ playback: { open, percent, action, toggle, restAt } }: { playback: Playback }) {
  const styles = useStyles();
  const { t } = useTranslation();
  const [travel, setTravel] = useState(1);

  const poseAt = (x: number) => {
    'worklet';
    return clamp((x - THUMB / 2) / travel, 0, 1);
  };
  const settle = ({ x }: { x: number }) => {
    'worklet';
    scheduleOnRN(restAt, poseAt(x));
  };
  const drag = Gesture.Pan()
    .withTestId('scrub')
    .activeOffsetX([-4, 4])
    .failOffsetY([-12, 12])
    .onUpdate(({ x }) => open.set(poseAt(x)))
    .onEnd(settle);
  const gesture = Gesture.Race(drag, Gesture.Tap().maxDistance(12).onEnd(settle));

  const move = (name: string) => {
    const by = MOVES[name];
    if (by !== undefined) restAt(Math.round((open.get() + by) / STEP) * STEP);
    return by !== undefined;
  };
  const keys = {
    onKeyDown: (event: { key: string; preventDefault: () => void }) => move(event.key) && event.preventDefault(),
  };
  const done = useAnimatedStyle(() => ({ transform: [{ translateX: open.get() * travel + THUMB / 2 }] }));
  const thumb = useAnimatedStyle(() => ({ transform: [{ translateX: open.get() * travel }] }));

  return (
    <Row style={styles.row}>
      <RoundButton
        icon={ICONS[action]}
        repeats
        color="onFill"
        label={t(`systems.motion.${action}`)}
        style={styles.play}
        onPress={toggle}
      />
      <GestureHandlerRootView style={styles.grow}>
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View
            accessible
            collapsable={false}
            tabIndex={0}
            accessibilityRole="adjustable"
            aria-label={t('systems.motion.scrubber')}
            aria-valuemin={0}
            aria-valuemax={100}
            aria-valuenow={percent}
            aria-valuetext={t('systems.motion.openBy', { percent })}
            accessibilityActions={ADJUSTMENTS}
            style={styles.slider}
            onAccessibilityAction={({ nativeEvent }: AccessibilityActionEvent) => move(nativeEvent.actionName)}
            onLayout={({ nativeEvent }) => setTravel(Math.max(1, nativeEvent.layout.width - THUMB))}
            {...keys}
          >
            <View style={styles.track}>
              <Animated.View style={[styles.done, done]} />
            </View>
            <Animated.View style={[styles.thumb, thumb]} />
          </View>
        </GestureDetector>
      </GestureHandlerRootView>
    </Row>
  );
}
