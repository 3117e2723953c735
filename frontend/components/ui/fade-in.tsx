import { useEffect, useState } from 'react';
import { Animated, type ViewProps } from 'react-native';
import { useReducedMotion } from '@/hooks/use-reduced-motion';

/** Fades in over 300 ms. It starts half shown, so that it can be read and tapped from its first frame. */
export function FadeIn({ style, children }: Pick<ViewProps, 'style' | 'children'>) {
  const reducedMotion = useReducedMotion();
  const [opacity] = useState(() => new Animated.Value(reducedMotion ? 1 : 0.5));
  useEffect(() => {
    const fade = Animated.timing(opacity, { toValue: 1, duration: 300, useNativeDriver: true });
    fade.start();
    return () => fade.stop();
  }, [opacity]);
  return (
    <Animated.View testID="fade-in" style={[style, { opacity }]}>
      {children}
    </Animated.View>
  );
}
