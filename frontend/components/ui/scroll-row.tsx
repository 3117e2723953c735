import type { Ref } from 'react';
import { Platform, ScrollView, StyleSheet, type ScrollViewProps } from 'react-native';
import { GUTTER, SPACE } from './tokens';

const styles = StyleSheet.create({
  rail: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  content: { gap: SPACE.s, paddingHorizontal: GUTTER },
});

/** A row that scrolls sideways, out to the screen's edges. */
export const ScrollRow = ({ contentContainerStyle, ...scroll }: ScrollViewProps & { ref?: Ref<ScrollView> }) => (
  <ScrollView
    horizontal
    keyboardShouldPersistTaps="handled"
    // A mouse has nothing else to drag.
    showsHorizontalScrollIndicator={Platform.OS === 'web'}
    style={styles.rail}
    contentContainerStyle={[styles.content, contentContainerStyle]}
    {...scroll}
  />
);
