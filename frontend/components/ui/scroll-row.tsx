import type { Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { useIsWide } from './layout';
import { GUTTER, SPACE } from './tokens';

const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { gap: SPACE.s, paddingHorizontal: GUTTER },
  wrapped: { flexWrap: 'wrap', width: '100%' },
});

/** A row that scrolls sideways, out to the screen's edges. On a wide screen, where a mouse cannot swipe, it wraps. */
export function ScrollRow({ contentContainerStyle, ...scroll }: ScrollViewProps & { ref?: Ref<ScrollView> }) {
  const wraps = useIsWide();
  return (
    <ScrollView
      horizontal
      scrollEnabled={!wraps}
      keyboardShouldPersistTaps="handled"
      // In a narrow window, a mouse has nothing else to drag.
      showsHorizontalScrollIndicator={Platform.OS === 'web'}
      style={styles.row}
      contentContainerStyle={[styles.content, wraps && styles.wrapped, contentContainerStyle]}
      {...scroll}
    />
  );
}
