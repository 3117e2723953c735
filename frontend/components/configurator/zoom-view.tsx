import type { DoorItem } from '@doors/domain';
import { useTranslation } from 'react-i18next';
import { Modal, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import Animated, { clamp, useAnimatedStyle, useSharedValue, withTiming } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { DoorInRoom } from '@/components/door/door-in-room';
import { RoundButton } from '@/components/ui/buttons';
import { useIsWideAndLow } from '@/components/ui/layout';
import { Row } from '@/components/ui/row';
import { TapShield } from '@/components/ui/tap-shield';
import { GUTTER, SPACE, TARGET } from '@/components/ui/tokens';
import { useLocale } from '@/hooks/use-locale';
import { doorLabel } from './preview';

const MAX_ZOOM = 3;

const styles = StyleSheet.create({
  fill: { flex: 1, overflow: 'hidden' },
  controls: {
    position: 'absolute',
    left: GUTTER,
    right: GUTTER,
    justifyContent: 'flex-end',
    pointerEvents: 'box-none',
  },
  close: { marginRight: 'auto' },
});

/** The door on the whole screen: pinch, drag, double-tap, or use the buttons. */
export function ZoomView({ item, onClose }: { item: DoorItem; onClose: () => void }) {
  const { t } = useTranslation();
  const label = doorLabel(item, useLocale().language);
  const { width, height } = useWindowDimensions();
  const { top } = useSafeAreaInsets();
  // On such a screen the door's own pane already shows it at full height.
  const zoom = useSharedValue(useIsWideAndLow() ? 2 : 1);
  const shift = useSharedValue({ x: 0, y: 0 });

  const onScreen = ({ x, y }: { x: number; y: number }) => {
    'worklet';
    const slack = (zoom.get() - 1) / 2;
    return { x: clamp(x, -slack * width, slack * width), y: clamp(y, -slack * height, slack * height) };
  };
  const gestures = Gesture.Simultaneous(
    Gesture.Pinch().onChange((pinch) => zoom.set(clamp(zoom.get() * pinch.scaleChange, 1, MAX_ZOOM))),
    Gesture.Pan().onChange((pan) =>
      shift.set(onScreen({ x: shift.get().x + pan.changeX, y: shift.get().y + pan.changeY })),
    ),
    Gesture.Tap()
      .numberOfTaps(2)
      .onEnd((tap) => {
        shift.set({ x: width / 2 - tap.x, y: height / 2 - tap.y });
        zoom.set(withTiming(zoom.get() > 1 ? 1 : 2));
      }),
  );
  const placed = useAnimatedStyle(() => {
    const { x, y } = onScreen(shift.get());
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom.get() }] };
  });
  const step = (by: number) => zoom.set(withTiming(clamp(zoom.get() + by, 1, MAX_ZOOM)));

  return (
    <Modal statusBarTranslucent navigationBarTranslucent aria-label={label} onRequestClose={onClose}>
      <GestureHandlerRootView style={styles.fill}>
        <GestureDetector gesture={gestures}>
          <View collapsable={false} style={styles.fill}>
            <Animated.View testID="zoomed-door" style={placed}>
              <DoorInRoom
                look={item.door.look}
                height={height}
                maxDoorWidth={width * 0.8}
                headroom={top + TARGET + SPACE.l}
                label={label}
              />
            </Animated.View>
          </View>
        </GestureDetector>
        <Row style={[styles.controls, { top: top + SPACE.s }]}>
          <RoundButton icon="close" label={t('common.close')} style={styles.close} onPress={onClose} />
          <RoundButton icon="remove" repeats label={t('configurator.zoomOut')} onPress={() => step(-1)} />
          <RoundButton icon="add" repeats label={t('configurator.zoomIn')} onPress={() => step(1)} />
        </Row>
      </GestureHandlerRootView>
      <TapShield />
    </Modal>
  );
}
