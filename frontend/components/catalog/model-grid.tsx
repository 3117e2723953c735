import type { CatalogIndex, ListedModel } from '@doors/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useColumns, useContentWidth } from '@/components/ui/layout';
import { GUTTER, SPACE } from '@/components/ui/tokens';
import { ModelCard } from './model-card';

const NARROWEST_TILE = 180;
const NO_ANCHORING = { disabled: true };

const styles = StyleSheet.create({
  grid: { paddingHorizontal: GUTTER - SPACE.m / 2, paddingBottom: SPACE.l },
  intro: { gap: SPACE.s, paddingHorizontal: SPACE.m / 2, paddingVertical: SPACE.xs },
});

interface ModelGridProps {
  models: ListedModel[];
  index: CatalogIndex;
  /** The grid returns to its top when this changes. A refreshed catalog leaves it where it is. */
  query: string;
  empty: ReactElement;
  /** Scrolls with the grid, above it. */
  children: ReactNode;
}

export function ModelGrid({ models, index, query, empty, children }: ModelGridProps) {
  const list = useRef<FlashListRef<ListedModel>>(null);
  useEffect(() => list.current?.scrollToOffset({ offset: 0, animated: false }), [query]);
  const columns = useColumns(NARROWEST_TILE);
  const width = (useContentWidth('wide') + SPACE.m) / columns - SPACE.m;

  return (
    <FlashList
      ref={list}
      data={models}
      numColumns={columns}
      drawDistance={250}
      keyboardDismissMode="on-drag"
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_ANCHORING}
      contentContainerStyle={styles.grid}
      renderItem={({ item }) => <ModelCard {...item} index={index} width={width} />}
      ListHeaderComponent={<View style={styles.intro}>{children}</View>}
      ListEmptyComponent={empty}
    />
  );
}
