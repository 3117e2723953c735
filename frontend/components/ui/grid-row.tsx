import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { SPACE } from './tokens';

const styles = StyleSheet.create({ row: { flexDirection: 'row', gap: SPACE.m }, cell: { flex: 1 } });

export const inRowsOf = <Item,>(columns: number, items: readonly Item[]): Item[][] =>
  Array.from({ length: Math.ceil(items.length / columns) }, (_, row) =>
    items.slice(row * columns, (row + 1) * columns),
  );

/** One row of a grid. Its cells keep their width when there are fewer than `columns`. */
export const GridRow = ({ columns, children }: { columns: number; children: ReactNode[] }) => (
  <View style={styles.row}>
    {Array.from({ length: columns }, (_, at) => (
      <View key={at} style={styles.cell}>
        {children[at]}
      </View>
    ))}
  </View>
);
