import { filterModels, NO_FILTER, type DoorFilter, type DoorModel } from '@doors/domain';
import { FlashList, type FlashListRef } from '@shopify/flash-list';
import { useRef, useState } from 'react';
import { View } from 'react-native';
import { Page } from '@/components/ui/page';
import { SearchBox } from '@/components/ui/search-box';
import { Note } from '@/components/ui/surfaces';
import { GUTTER, SPACE, themed, useContentWidth } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { Vacancy } from '@/components/ui/vacancy';
import { useStack } from '@/hooks/use-routing';
import { useWords } from '@/hooks/use-words';
import type { LoadedCatalog } from '@/stores/catalog';
import { FilterChips } from './filter-chips';
import { ModelCard } from './model-card';

const useSheet = themed(() => ({
  controls: { gap: SPACE.m, paddingHorizontal: GUTTER, paddingBottom: SPACE.s },
  grid: { paddingHorizontal: GUTTER - SPACE.m / 2, paddingBottom: SPACE.l },
  intro: { gap: SPACE.s, paddingHorizontal: SPACE.m / 2, paddingVertical: SPACE.xs },
}));

interface DoorCatalogProps {
  title: string;
  loaded: LoadedCatalog;
  premiumOnly?: boolean;
}

export function DoorCatalog({ title, loaded: { catalog, index }, premiumOnly = false }: DoorCatalogProps) {
  const sheet = useSheet();
  const { t } = useWords();
  const stack = useStack();
  const list = useRef<FlashListRef<DoorModel>>(null);
  const [filter, setFilter] = useState(NO_FILTER);
  const pictureHeight = Math.round(((useContentWidth() - SPACE.m) / 2) * 1.18);

  const range = premiumOnly ? filterModels(catalog.models, { ...NO_FILTER, premium: true }) : catalog.models;
  const found = filterModels(range, filter);
  const narrow = (change: Partial<DoorFilter>) => {
    setFilter((before) => ({ ...before, ...change }));
    list.current?.scrollToOffset({ offset: 0, animated: false });
  };
  const open = (modelId: string) => stack.navigate('DoorDetail', { modelId });

  const nothing =
    range.length > 0 ? (
      <Vacancy
        icon="search-outline"
        title={t('doors.noMatch')}
        hint={t('doors.noMatchHint')}
        action={{ label: t('doors.reset'), onPress: () => narrow(NO_FILTER) }}
      />
    ) : (
      <Vacancy
        icon="albums-outline"
        title={t('doors.none')}
        hint={t('doors.noneHint')}
        action={{
          label: t('home.tiles.Feedback'),
          onPress: () => stack.navigate('Feedback', { topic: 'custom_project' }),
        }}
      />
    );

  return (
    <Page title={title} scroll={false}>
      <View style={sheet.controls}>
        <SearchBox value={filter.search} onChange={(search) => narrow({ search })} />
        <FilterChips models={range} filter={filter} offerPremium={!premiumOnly} onChange={narrow} />
      </View>
      <FlashList
        ref={list}
        data={found}
        numColumns={2}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={sheet.grid}
        renderItem={({ item }) => <ModelCard model={item} index={index} pictureHeight={pictureHeight} onOpen={open} />}
        ListEmptyComponent={nothing}
        ListHeaderComponent={
          <View style={sheet.intro}>
            {premiumOnly && <Note tone="accent" icon="diamond" text={t('doors.premiumNote')} />}
            <Txt kind="caption" color="inkSecond" testID="model-count" aria-live="polite">
              {t('doors.count', { count: found.length })}
            </Txt>
          </View>
        }
      />
    </Page>
  );
}
