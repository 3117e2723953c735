import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View, type FlatListProps } from 'react-native';
import type { PageProps } from './page';
import { GUTTER, SPACE, usePalette } from './tokens';

const styles = StyleSheet.create({
  // The room below lets the last row scroll clear of a toast.
  rows: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.huge + SPACE.xl },
  spaced: { marginBottom: SPACE.m },
});

/** Wraps whatever stands above the rows. */
export const Spaced = ({ children }: { children: ReactNode }) => <View style={styles.spaced}>{children}</View>;

interface RowListProps<Item> extends Omit<FlatListProps<Item>, 'renderItem'>, Pick<PageProps, 'refresh'> {
  rowOf: (item: Item, at: number) => ReactElement;
}

/** A virtualised column of cards, for a page that does not scroll itself. */
export function RowList<Item>({ rowOf, refresh, ...list }: RowListProps<Item>) {
  const colors = usePalette();
  return (
    <FlatList
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={styles.rows}
      refreshControl={refresh && <RefreshControl {...refresh} tintColor={colors.inkFaint} />}
      renderItem={({ item, index }) => <Spaced>{rowOf(item, index)}</Spaced>}
      {...list}
    />
  );
}
