import { APP_VERSION } from '@/config/api';
import { cacheCatalog, nextTurn, readCachedCatalog } from '@/services/catalog-cache';
import { fetchCatalog } from '@/services/catalog-source';
import { openMedia } from '@/services/media';
import { queryClient } from '@/services/query-client';
import { indexCatalog, type Catalog, type CatalogIndex } from '@doors/domain';
import { QueryObserver } from '@tanstack/react-query';
import olderThan from 'semver/functions/lt';
import { create } from 'zustand';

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
  noteMinVersion(catalog.minAppVersion);
}

/** What changes can be added to, and what the cache holds. They differ after a failed write. */
let base: Catalog | null = null;
let cached: Catalog | null = null;
let opening: Promise<void> | undefined;

async function openCache(): Promise<void> {
  // Kept pictures are found first, so that the first screen already uses them.
  const [cache] = await Promise.all([readCachedCatalog(), openMedia()]);
  if (!cache) return;
  showCatalog(cache.catalog);
  if (await cache.checkRest()) base = cached = cache.outdated ? null : cache.catalog;
  else useCatalogStore.setState({ loaded: null });
}

async function bringUpToDate(): Promise<string> {
  await (opening ??= openCache());
  const catalog = (base = await fetchCatalog(base, noteMinVersion));
  showCatalog(catalog);
  if (catalog !== cached) {
    // Written after the screen has painted. If that fails, the next refresh tries again.
    await nextTurn();
    cached = await cacheCatalog(catalog).then(
      () => catalog,
      () => null,
    );
  }
  return catalog.updatedAt;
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
