import { clamp, formatCount } from '@doors/domain';
import { useDeferredValue, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View, type ScrollView } from 'react-native';
import { useIsWide } from '@/components/ui/layout';
import { ScrollRow } from '@/components/ui/scroll-row';
import { SPACE } from '@/components/ui/tokens';
import { useLocale } from '@/hooks/use-locale';
import { Swatch, type SwatchEntry } from './swatch';

const LETTER_WIDTH = 8.5;
const WIDEST_SWATCH = 124;

const styles = StyleSheet.create({
  // A swatch keeps its own room above for the tick.
  row: { marginTop: -SPACE.s },
  swatches: { gap: SPACE.xs, paddingHorizontal: 10 },
});

/** How much wider a tile must be for the shopper's text size. */
export const useTextScale = () => clamp(useWindowDimensions().fontScale, 1, 2);

/** At least `least`, and enough for the longest word of any name. */
export function useSwatchWidth(names: string[], least: number): number {
  const textScale = useTextScale();
  const letters = Math.max(0, ...names.flatMap((name) => name.split(/[\s-]/)).map((word) => word.length));
  return clamp(letters * LETTER_WIDTH, least, WIDEST_SWATCH) * textScale;
}

export interface RowEntry extends Omit<SwatchEntry, 'price' | 'spokenPrice'> {
  /** What it adds to one door. */
  adds?: number;
}

/** Worded here, since a translator for each swatch would slow the opening of a long row. */
function useWithPrices(entries: RowEntry[]): SwatchEntry[] {
  const { t } = useTranslation();
  const { language } = useLocale();
  return entries.map(({ adds, ...entry }) => {
    if (adds === undefined) return entry;
    if (adds === 0) return { ...entry, price: t('common.included') };
    const price = `${adds > 0 ? '+' : ''}${formatCount(adds, language)}`;
    return { ...entry, price, spokenPrice: `${price}\u00a0₽` };
  });
}

interface SwatchRowProps {
  label: string;
  entries: RowEntry[];
  swatchWidth: number;
  chosenId: string | null;
  /** Keep it the same between renders, so that a tap renders only two swatches. */
  onChoose: (id: string | null) => void;
}

export function SwatchRow({ label, entries, swatchWidth, chosenId, onChoose }: SwatchRowProps) {
  const swatches = useWithPrices(entries);
  const names = entries.map(({ name }) => name);
  const width = useSwatchWidth(names, swatchWidth);

  // A reopened design's choice, or the advised entry, may lie far along the row.
  const row = useRef<ScrollView>(null);
  const [firstChosenAt] = useState(() => entries.findIndex(({ id }) => id === chosenId));
  const shownAt = firstChosenAt > 0 ? firstChosenAt : entries.findIndex(({ advice }) => advice);
  const offset = shownAt > 2 ? (shownAt - 1.5) * (width + SPACE.xs) : 0;
  useEffect(() => {
    if (offset > 0) row.current?.scrollTo({ x: offset, animated: false });
  }, [offset]);

  // The swatches beyond the screen's edge follow the first frame.
  const inView = Math.ceil(useWindowDimensions().width / (width + SPACE.xs));
  const isWhole = useDeferredValue(true, useIsWide() || offset > 0);

  return (
    <View style={styles.row}>
      <ScrollRow ref={row} role="radiogroup" aria-label={label} contentContainerStyle={styles.swatches}>
        {(isWhole ? swatches : swatches.slice(0, inView)).map((entry) => (
          <Swatch key={entry.id ?? ''} {...entry} width={width} chosen={entry.id === chosenId} onChoose={onChoose} />
        ))}
      </ScrollRow>
    </View>
  );
}
