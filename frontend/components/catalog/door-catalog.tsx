import { modelFinder, NO_FILTER, type CatalogIndex, type DoorModel } from '@doors/domain';
import { useEffect, useMemo, useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { createStore, useStore } from 'zustand';
import { EmptyState } from '@/components/ui/empty-state';
import { Note } from '@/components/ui/note';
import { Page } from '@/components/ui/page';
import { SearchBox, type SearchHandle } from '@/components/ui/search-box';
import { GUTTER, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useStack } from '@/hooks/use-routing';
import type { LoadedCatalog } from '@/stores/catalog';
import { FilterChips, type FilterStore } from './filter-chips';
import { ModelGrid, type GridHandle } from './model-grid';

const styles = StyleSheet.create({ controls: { gap: SPACE.m, paddingHorizontal: GUTTER, paddingBottom: SPACE.s } });

interface ResultsProps {
  range: DoorModel[];
  index: CatalogIndex;
  filter: FilterStore;
  note: ReactNode;
  empty: ReactNode;
}

function Results({ range, index, filter, note, empty }: ResultsProps) {
  const { t } = useTranslation();
  const grid = useRef<GridHandle>(null);
  useEffect(() => filter.subscribe(() => grid.current?.toTop()), [filter]);
  const find = useMemo(() => modelFinder(range), [range]);
  const found = find(useStore(filter));
  return (
    <ModelGrid ref={grid} models={found} index={index} empty={empty}>
      {note}
      <Txt kind="caption" color="inkSecond" testID="model-count" aria-live="polite">
        {t('doors.count', { count: found.length })}
      </Txt>
    </ModelGrid>
  );
}

interface DoorCatalogProps {
  title: string;
  loaded: LoadedCatalog;
  premiumOnly?: boolean;
}

export function DoorCatalog({ title, loaded: { catalog, index }, premiumOnly = false }: DoorCatalogProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const [filter] = useState(() => createStore(() => NO_FILTER));
  const range = premiumOnly ? catalog.models.filter((model) => model.isPremium) : catalog.models;
  const searchBox = useRef<SearchHandle>(null);
  const reset = () => {
    searchBox.current?.clear();
    filter.setState(NO_FILTER);
  };

  const nothing =
    range.length > 0 ? (
      <EmptyState
        icon="search-outline"
        title={t('doors.noMatch')}
        hint={t('doors.noMatchHint')}
        action={{ label: t('doors.reset'), onPress: reset }}
      />
    ) : (
      <EmptyState
        icon="albums-outline"
        title={t('doors.none')}
        hint={t('doors.noneHint')}
        action={{
          label: t('home.tiles.Feedback'),
          onPress: () => stack.navigate('Feedback', { topic: 'custom_project' }),
        }}
      />
    );
  const note = premiumOnly && <Note tone="accent" icon="diamond" text={t('doors.premiumNote')} />;

  return (
    <Page title={title} scroll={false}>
      <View style={styles.controls}>
        <SearchBox ref={searchBox} onChange={(search) => filter.setState({ search })} />
        <FilterChips models={range} filter={filter} offerPremium={!premiumOnly} />
      </View>
      <Results range={range} index={index} filter={filter} note={note} empty={nothing} />
    </Page>
  );
}
