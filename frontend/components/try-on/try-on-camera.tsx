import { lookOf, PALETTES, type Extent, type ReconciledDoor } from '@doors/domain';
import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useOpenSettings } from '@/components/shell/use-open-settings';
import { Bitmap } from '@/components/ui/bitmap';
import { ToastSlot } from '@/components/ui/toast';
import { GUTTER, SPACE } from '@/components/ui/tokens';
import { useStack } from '@/hooks/use-routing';
import { Viewfinder, type Lens } from '@/services/device/camera';
import { toast } from '@/stores/toast';
import { CornerMark, HintBar, ShutterBar } from './camera-controls';
import { DoorOverlay } from './door-overlay';
import { useDoorway } from './use-doorway';
import { usePhoto } from './use-photo';

const styles = StyleSheet.create({
  room: { flex: 1, overflow: 'hidden', backgroundColor: PALETTES.dark.page },
  // As tall as the window and standing on its bottom edge, so that a strip above moves neither the picture nor the door.
  stage: { position: 'absolute', left: 0, right: 0, bottom: 0, minHeight: '100%' },
  controls: { flex: 1, paddingHorizontal: GUTTER, pointerEvents: 'box-none' },
  toasts: { flex: 1, marginHorizontal: -GUTTER, pointerEvents: 'box-none' },
});

/** From the bottom: the live camera, the scene that a photo saves (a still and the door), touches, then controls. */
export function TryOnCamera({ door, onCameraFail }: { door: ReconciledDoor; onCameraFail: () => void }) {
  const { t } = useTranslation();
  const stack = useStack();
  const insets = useSafeAreaInsets();
  const { height } = useWindowDimensions();
  const focused = useIsFocused();
  const lens = useRef<Lens>(null);
  const scene = useRef<View>(null);
  const [view, setView] = useState<Extent>({ width: 0, height: 0 });
  const [cameraReady, setCameraReady] = useState(false);
  const [doorReady, setDoorReady] = useState(false);

  const look = lookOf(door);
  const { openSettings, directions } = useOpenSettings(() => undefined);
  const { still, busy, shoot } = usePhoto(lens, scene, openSettings);
  const { marking, pose, touches, zoom, markAgain } = useDoorway(look, view, busy);
  const step = marking.step === 'adjust' && !doorReady ? 'loading' : marking.step;

  useEffect(() => {
    // On iOS, dragging the door to the right would otherwise swipe the screen away.
    stack.setOptions({ title: t('tryOn.title'), gestureEnabled: false });
    return () => stack.setOptions({ gestureEnabled: true });
  }, [stack, t]);

  const altered = door.replaced.length > 0;
  useEffect(() => {
    if (altered) toast({ text: t('tryOn.replaced') });
  }, [altered, t]);

  const startOver = () => {
    setDoorReady(false);
    markAgain();
  };

  return (
    <GestureHandlerRootView style={styles.room}>
      {focused && <StatusBar style="light" />}
      <View style={[styles.stage, { height }]}>
        {focused && <Viewfinder ref={lens} onReady={() => setCameraReady(true)} onFail={onCameraFail} />}
        <View ref={scene} testID="scene" collapsable={false} style={StyleSheet.absoluteFill}>
          {still && <Bitmap fit="cover" {...still} />}
          {marking.step === 'adjust' && (
            <DoorOverlay
              look={look}
              fitted={marking}
              pose={pose}
              label={t('tryOn.door', { name: door.model.name })}
              onReady={() => setDoorReady(true)}
            />
          )}
        </View>
        <GestureDetector gesture={touches}>
          <View
            testID="doorway"
            collapsable={false}
            style={StyleSheet.absoluteFill}
            // A browser follows a tap with a click, which would press whichever control has just appeared there.
            onTouchEnd={(touch) => touch.preventDefault()}
            onLayout={({ nativeEvent: { layout } }) => setView({ width: layout.width, height: layout.height })}
          >
            {marking.step === 'second' && <CornerMark at={marking.corner} />}
          </View>
        </GestureDetector>
      </View>
      <View style={[styles.controls, { paddingTop: insets.top + SPACE.s, paddingBottom: insets.bottom + SPACE.xl }]}>
        <HintBar hint={t(`tryOn.hints.${step}`)} wrong={step === 'tooClose'} />
        <View style={styles.toasts}>{focused && <ToastSlot />}</View>
        {marking.step === 'adjust' && (
          <ShutterBar
            ready={cameraReady && doorReady}
            busy={busy}
            onShoot={shoot}
            onMarkAgain={startOver}
            onZoom={zoom}
          />
        )}
      </View>
      {directions}
    </GestureHandlerRootView>
  );
}
