import { useEffect, useState } from 'react';
import { Animated } from 'react-native';
import { useCalmMotion } from '@/hooks/use-calm-motion';
import type { BlockProps } from './bare';

/** Fades in over 300 ms. It starts half shown, so that it can be read and tapped from its first frame. */
export function Entrance({ style, children }: Pick<BlockProps, 'style' | 'children'>) {
  const calm = useCalmMotion();
  const [opacity] = useState(() => new Animated.Value(calm ? 1 : 0.5));
  useEffect(() => {
    const fade = Animated.timing(opacity, { toValue: 1, duration: 300, useNativeDriver: true });
    fade.start();
    return () => fade.stop();
  }, [opacity]);
  return <Animated.View style={[style, { opacity }]}>{children}</Animated.View>;
}
