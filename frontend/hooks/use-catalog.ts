import { refreshCatalog, useCatalogStore, type LoadedCatalog } from '@/stores/catalog';
import { useShopperStore } from '@/stores/shopper';
import { useShallow } from 'zustand/react/shallow';

export const useCatalog = (): LoadedCatalog | null => useCatalogStore((state) => state.loaded);

export interface CatalogStatus {
  phase: 'loading' | 'ready' | 'unreachable';
  offline: boolean;
  updateRequired: boolean;
  refreshing: boolean;
  refresh(): Promise<void>;
}

export function useCatalogStatus(): CatalogStatus {
  const storedByNewerApp = useShopperStore((store) => store.health === 'newer');
  return useCatalogStore(
    useShallow(({ loaded, offline, refreshing, tooOld }): CatalogStatus => {
      const phase = loaded ? 'ready' : offline ? 'unreachable' : 'loading';
      return { phase, offline, refreshing, updateRequired: tooOld || storedByNewerApp, refresh: refreshCatalog };
    }),
  );
}
