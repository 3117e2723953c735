import type { DoorLook, DoorPose, FittedDoor } from '@doors/domain';
import Animated, { useAnimatedStyle, type SharedValue } from 'react-native-reanimated';
import { DoorArt } from '@/components/door/door-art';

interface DoorOverlayProps {
  look: DoorLook;
  fitted: FittedDoor;
  pose: SharedValue<DoorPose>;
  label: string;
  onReady: () => void;
}

export function DoorOverlay({ look, fitted, pose, label, onReady }: DoorOverlayProps) {
  const posed = useAnimatedStyle(() => {
    const { x, y, zoom } = pose.get();
    return { transform: [{ translateX: x }, { translateY: y }, { scale: zoom }] };
  });
  return (
    <Animated.View
      accessible
      role="img"
      aria-label={label}
      style={[{ position: 'absolute', left: fitted.box.x, top: fitted.box.y }, posed]}
    >
      <DoorArt look={look} scale={fitted.scale} onReady={onReady} />
    </Animated.View>
  );
}
