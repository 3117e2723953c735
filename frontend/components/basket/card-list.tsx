import type { ReactElement, ReactNode } from 'react';
import { FlatList, RefreshControl, StyleSheet, View } from 'react-native';
import type { PageProps } from '@/components/ui/page';
import { LoadingRows } from '@/components/ui/skeleton';
import { Note } from '@/components/ui/surfaces';
import { GUTTER, SPACE, usePalette } from '@/components/ui/tokens';
import { useWords } from '@/hooks/use-words';
import { useShopperStore } from '@/stores/shopper';

const sheet = StyleSheet.create({
  content: { paddingHorizontal: GUTTER, paddingTop: SPACE.xs, paddingBottom: SPACE.huge + SPACE.xl },
  spaced: { marginBottom: SPACE.m },
});

/** Wraps whatever stands above the cards. */
export const Spaced = ({ children }: { children: ReactNode }) => <View style={sheet.spaced}>{children}</View>;

interface CardListProps<Entry> extends Pick<PageProps, 'refresh'> {
  entries: Entry[];
  card: (entry: Entry) => ReactElement;
  empty: ReactElement;
  above?: ReactNode;
}

/** The shopper's designs, basket lines or orders. It never calls the list empty before storage has been read. */
export function CardList<Entry extends { id: string }>({ entries, card, empty, above, refresh }: CardListProps<Entry>) {
  const { t } = useWords();
  const colors = usePalette();
  const health = useShopperStore((store) => store.health);
  const trouble = health === 'damaged' || health === 'unreadable' ? t(`basket.storage.${health}`) : null;
  return (
    <FlatList
      data={entries}
      initialNumToRender={6}
      windowSize={7}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={sheet.content}
      refreshControl={refresh && <RefreshControl {...refresh} tintColor={colors.inkFaint} />}
      renderItem={({ item }) => <Spaced>{card(item)}</Spaced>}
      ListHeaderComponent={
        <>
          {trouble && (
            <Spaced>
              <Note tone="bad" icon="alert-circle" text={trouble} />
            </Spaced>
          )}
          {above}
        </>
      }
      ListEmptyComponent={health === 'loading' ? <LoadingRows rows={2} /> : health === 'unreadable' ? null : empty}
    />
  );
}
