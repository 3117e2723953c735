import { drawDoor } from '@doors/domain';
import { useEffect } from 'react';
import { useCatalogStatus } from '@/hooks/use-catalog';
import { useShownDoor } from '@/hooks/use-shown-door';
import { keepMedia } from '@/services/media';
import type { LoadedCatalog } from '@/stores/catalog';

/** After one look at any part of the section, all of it reads offline. */
export function useKeptPictures(loaded: LoadedCatalog): void {
  const look = useShownDoor(loaded)?.look;
  const { offline } = useCatalogStatus();
  const { doorSystems } = loaded.catalog;
  useEffect(() => {
    if (offline) return;
    const layers = look ? drawDoor(look).layers : [];
    keepMedia([...layers.map(({ url }) => url), ...doorSystems.flatMap(({ images }) => images)]);
  }, [doorSystems, look, offline]);
}
