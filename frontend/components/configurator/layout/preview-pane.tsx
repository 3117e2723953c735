import { useState } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useContentWidth } from '@/components/ui/layout';
import { GUTTER, RADIUS } from '@/components/ui/tokens';
import type { DoorDraft } from '@/hooks/use-door-draft';
import { Preview, PreviewButtons, type DoorActions } from '../preview';

const styles = StyleSheet.create({ pane: { flex: 1, overflow: 'hidden', borderRadius: RADIUS.l } });

/** On a wide screen the door has a pane to itself. */
export function PreviewPane({ draft, actions }: { draft: DoorDraft; actions: DoorActions }) {
  const width = useContentWidth('pane');
  const [height, setHeight] = useState(useWindowDimensions().height - 2 * GUTTER);
  return (
    <View testID="door-preview" style={styles.pane} onLayout={(event) => setHeight(event.nativeEvent.layout.height)}>
      <Preview draft={draft} width={width} height={height} />
      <PreviewButtons {...actions} />
    </View>
  );
}
