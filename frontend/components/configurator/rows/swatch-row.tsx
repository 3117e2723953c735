import { clamp } from '@doors/domain';
import { useEffect, useRef, useState } from 'react';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { ScrollRow } from '@/components/ui/scroll-row';
import { SPACE } from '@/components/ui/tokens';
import { Swatch, type SwatchEntry } from './swatch';

const styles = StyleSheet.create({
  // A swatch keeps its own room above for the tick.
  row: { marginTop: -SPACE.s },
  swatches: { gap: SPACE.xs, paddingHorizontal: 10 },
});

/** How much wider a tile must be for the shopper's text size. */
export const useTextScale = () => clamp(useWindowDimensions().fontScale, 1, 2);

interface SwatchRowProps {
  label: string;
  entries: SwatchEntry[];
  swatchWidth: number;
  chosenId: string | null;
  /** Keep it the same between renders, so that a tap renders only two swatches. */
  onChoose: (id: string | null) => void;
}

export function SwatchRow({ label, entries, swatchWidth, chosenId, onChoose }: SwatchRowProps) {
  const width = swatchWidth * useTextScale();

  // A reopened design's choice, or the advised entry, may lie far along the row.
  const row = useRef<ScrollView>(null);
  const [firstChosenAt] = useState(() => entries.findIndex(({ id }) => id === chosenId));
  const shownAt = firstChosenAt > 0 ? firstChosenAt : entries.findIndex(({ advice }) => advice);
  useEffect(() => {
    if (shownAt > 2) row.current?.scrollTo({ x: (shownAt - 1.5) * (width + SPACE.xs), animated: false });
  }, [shownAt, width]);

  return (
    <View style={styles.row}>
      <ScrollRow ref={row} role="radiogroup" aria-label={label} contentContainerStyle={styles.swatches}>
        {entries.map((entry) => (
          <Swatch key={entry.id ?? ''} {...entry} width={width} chosen={entry.id === chosenId} onChoose={onChoose} />
        ))}
      </ScrollRow>
    </View>
  );
}
