import { APP_VERSION } from '@/config/api';
import { cacheCatalog, readCachedCatalog } from '@/services/catalog-cache';
import { fetchCatalog } from '@/services/catalog-source';
import { logger } from '@/services/logger';
import { openMedia } from '@/services/media';
import { queryClient } from '@/services/query-client';
import { indexCatalog, type Catalog, type CatalogIndex } from '@doors/domain';
import { QueryObserver } from '@tanstack/react-query';
import olderThan from 'semver/functions/lt';
import { create } from 'zustand';
import { keepHighlights, showHighlightsOf } from './highlights';

const REFRESH_EVERY_MS = 5 * 60_000;
const RECHECK_OFFLINE_MS = 10_000;

export interface LoadedCatalog {
  catalog: Catalog;
  index: CatalogIndex;
}

export const useCatalogStore = create(() => ({
  loaded: null as LoadedCatalog | null,
  /** The last refresh failed. */
  offline: false,
  refreshing: false,
  tooOld: false,
  refreshedAt: 0,
}));

const noteMinVersion = (version: string) => useCatalogStore.setState({ tooOld: olderThan(APP_VERSION, version) });

export function showCatalog(catalog: Catalog): void {
  if (catalog === useCatalogStore.getState().loaded?.catalog) return;
  useCatalogStore.setState({ loaded: { catalog, index: indexCatalog(catalog) } });
  showHighlightsOf(catalog);
  noteMinVersion(catalog.minAppVersion);
}

/** What the server's changes can be added to. */
let base: Catalog | null = null;
let opening: Promise<void> | undefined;

async function openCache(): Promise<void> {
  // Kept pictures are found first, so that the first screen already uses them.
  const [cache] = await Promise.all([readCachedCatalog(), openMedia()]);
  if (cache) showCatalog(cache.catalog);
  if (cache?.complete) base = cache.catalog;
}

async function bringUpToDate(): Promise<string> {
  await (opening ??= openCache().catch((cause) => logger.warn('Could not open the cached catalog', cause)));
  const update = await fetchCatalog(base, noteMinVersion).catch((cause) => {
    if (!useCatalogStore.getState().offline) logger.warn('Could not refresh the catalog', cause);
    throw cause;
  });
  base = update.after;
  showCatalog(base);
  // If this fails, the next refresh tries again.
  await cacheCatalog(update)
    .then(keepHighlights)
    .catch((cause) => logger.warn('Could not store the catalog', cause));
  return update.after.updatedAt;
}

const catalogQuery = { queryKey: ['catalog'], queryFn: bringUpToDate };

/** Joins a refresh that is already running. It never rejects: the store tells how it went. */
export const refreshCatalog = (): Promise<void> =>
  queryClient.fetchQuery({ ...catalogQuery, retry: 1 }).then(
    () => undefined,
    () => undefined,
  );

/** Opens the cached catalog and keeps it fresh, asking more often while the server is out of reach. */
export function followCatalog(): () => void {
  const observer = new QueryObserver(queryClient, {
    ...catalogQuery,
    refetchInterval: ({ state }) => (state.status === 'error' ? RECHECK_OFFLINE_MS : REFRESH_EVERY_MS),
  });
  return observer.subscribe(({ isFetching, isError, dataUpdatedAt }) =>
    useCatalogStore.setState({
      refreshing: isFetching,
      refreshedAt: dataUpdatedAt,
      ...(isFetching ? {} : { offline: isError }),
    }),
  );
}
