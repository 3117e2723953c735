import type { CatalogIndex, DoorModel } from '@doors/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { createContext, useContext, useImperativeHandle, useRef, type ReactNode, type Ref } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { useContentWidth } from '@/components/ui/layout';
import { GUTTER, SPACE } from '@/components/ui/tokens';
import { useStack } from '@/hooks/use-routing';
import { useSettled } from '@/hooks/use-settled';
import { ModelCard } from './model-card';

const COLUMNS = 2;
/** The least that the title, search, filters and tabs take from the window, and a card's words from its row. */
const AROUND_GRID = 250;
const UNDER_PICTURE = 98;

const NONE: DoorModel[] = [];
const FIXED_TO_TOP = { disabled: true };

const styles = StyleSheet.create({
  frame: { flex: 1 },
  grid: { paddingHorizontal: GUTTER - SPACE.m / 2, paddingBottom: SPACE.l },
  intro: { gap: SPACE.s, paddingHorizontal: SPACE.m / 2, paddingVertical: SPACE.xs },
  cells: { flexDirection: 'row', flexWrap: 'wrap' },
  cell: { width: `${100 / COLUMNS}%` },
});

const HeadContext = createContext<ReactNode>(null);
const Head = () => useContext(HeadContext);

export interface GridHandle {
  toTop(): void;
}

interface ModelGridProps {
  models: DoorModel[];
  index: CatalogIndex;
  /** Shows when there are no models. */
  empty: ReactNode;
  /** Scrolls with the grid, above it. */
  children: ReactNode;
  ref: Ref<GridHandle>;
}

/**
 * The first screenful of cards stands in the list's header, and reaches it by context. So a search repaints those few
 * at once, while the list, which measures every card it holds, follows a moment later.
 */
export function ModelGrid({ models, index, empty, children, ref }: ModelGridProps) {
  const stack = useStack();
  const list = useRef<FlashListRef<DoorModel>>(null);
  useImperativeHandle(ref, () => ({ toTop: () => list.current?.scrollToOffset({ offset: 0, animated: false }) }), []);

  const { height } = useWindowDimensions();
  const pictureHeight = Math.round(((useContentWidth() - SPACE.m) / COLUMNS) * 1.18);
  const inHead = COLUMNS * Math.max(1, Math.ceil((height - AROUND_GRID) / (pictureHeight + UNDER_PICTURE)));
  const listed = useSettled(models, NONE);

  const open = (modelId: string) => stack.navigate('DoorDetail', { modelId });
  const card = ({ item }: { item: DoorModel }) => (
    <ModelCard model={item} index={index} pictureHeight={pictureHeight} onOpen={open} />
  );
  const head = (
    // A short head would pull the cards of the search before into view.
    <View style={listed !== models && models.length < inHead && { minHeight: height }}>
      <View style={styles.intro}>{children}</View>
      <View style={styles.cells}>
        {models.slice(0, inHead).map((item, at) => (
          <View key={at} style={styles.cell}>
            {card({ item })}
          </View>
        ))}
      </View>
      {models.length === 0 && empty}
    </View>
  );

  return (
    <HeadContext value={head}>
      <View style={styles.frame}>
        <FlashList
          ref={list}
          data={listed.slice(inHead)}
          numColumns={COLUMNS}
          drawDistance={250}
          keyboardDismissMode="on-drag"
          keyboardShouldPersistTaps="handled"
          maintainVisibleContentPosition={FIXED_TO_TOP}
          contentContainerStyle={styles.grid}
          renderItem={card}
          ListHeaderComponent={Head}
        />
      </View>
    </HeadContext>
  );
}
