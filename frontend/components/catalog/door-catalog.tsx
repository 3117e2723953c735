import { filterModels, NO_FILTER, searchByName, searchModels } from '@doors/domain';
import { useDeferredValue, useEffect, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { EmptyState } from '@/components/ui/empty-state';
import { useContentWidth } from '@/components/ui/layout';
import { Note } from '@/components/ui/note';
import { Page } from '@/components/ui/page';
import { SearchBox } from '@/components/ui/search-box';
import { GUTTER, SPACE } from '@/components/ui/tokens';
import { Txt } from '@/components/ui/txt';
import { useStack } from '@/hooks/use-routing';
import { inTurns } from '@/services/in-turns';
import type { LoadedCatalog } from '@/stores/catalog';
import { FilterChips } from './filter-chips';
import { ModelGrid } from './model-grid';

/** From here the search and every filter fit on one line. */
const ONE_ROW_WIDTH = 1200;

const styles = StyleSheet.create({
  controls: { gap: SPACE.m, paddingHorizontal: GUTTER, paddingBottom: SPACE.s },
  inRow: { flexDirection: 'row', alignItems: 'flex-start' },
  grid: { flex: 1 },
  // Drawing every door in a color takes a slow phone a second or more.
  stale: { opacity: 0.5 },
  search: { width: 300 },
  chips: { flex: 1, paddingTop: 2 },
});

interface DoorCatalogProps {
  title: string;
  loaded: LoadedCatalog;
  premiumOnly?: boolean;
}

export function DoorCatalog({ title, loaded: { catalog, index }, premiumOnly = false }: DoorCatalogProps) {
  const { t } = useTranslation();
  const stack = useStack();
  const inOneRow = useContentWidth('wide') >= ONE_ROW_WIDTH;
  const [filter, setFilter] = useState(NO_FILTER);
  const [search, setSearch] = useState('');
  const [resets, setResets] = useState(0);
  const reset = () => {
    setFilter(NO_FILTER);
    setSearch('');
    setResets(resets + 1);
  };

  const shownFilter = useDeferredValue(filter);
  const shownSearch = useDeferredValue(search);
  const range = useMemo(
    () => catalog.models.filter((model) => model.isPremium || !premiumOnly),
    [catalog.models, premiumOnly],
  );
  const listed = useMemo(() => filterModels(range, shownFilter, index), [range, shownFilter, index]);
  const found = useMemo(
    () => searchModels(listed, shownSearch, shownFilter.sort),
    [listed, shownSearch, shownFilter.sort],
  );
  // The search remembers each model that it has read, so this spares the first keystroke reading thousands.
  useEffect(() => void inTurns(range, (models) => searchByName(models, 'a')), [range]);

  const askUs = () => stack.navigate('Feedback', { topic: 'custom_project' });
  const empty =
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
        action={{ label: t('home.tiles.Feedback'), onPress: askUs }}
      />
    );

  return (
    <Page title={title} wide scroll={false}>
      <View style={[styles.controls, inOneRow && styles.inRow]}>
        <View style={inOneRow && styles.search}>
          <SearchBox key={resets} onChange={setSearch} />
        </View>
        <View style={inOneRow && styles.chips}>
          <FilterChips models={range} index={index} filter={filter} onChange={setFilter} offerPremium={!premiumOnly} />
        </View>
      </View>
      <View style={[styles.grid, filter !== shownFilter && styles.stale]}>
        <ModelGrid models={found} index={index} query={JSON.stringify([shownFilter, shownSearch])} empty={empty}>
          {premiumOnly && <Note tone="accent" icon="diamond" text={t('doors.premiumNote')} />}
          <Txt kind="caption" color="inkSecond" testID="model-count" aria-live="polite">
            {t('doors.count', { count: found.length })}
          </Txt>
        </ModelGrid>
      </View>
    </Page>
  );
}
