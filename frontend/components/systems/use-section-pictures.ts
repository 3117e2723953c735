import { drawDoor } from '@doors/domain';
import { useKeptPictures } from '@/hooks/use-kept-pictures';
import { useShownDoor } from '@/hooks/use-shown-door';
import type { LoadedCatalog } from '@/stores/catalog';

/** After one look at the list or at a system, all of the section reads offline. */
export function useSectionPictures(loaded: LoadedCatalog): void {
  const look = useShownDoor(loaded)?.look;
  const layers = look ? drawDoor(look).layers : [];
  useKeptPictures([...layers.map(({ url }) => url), ...loaded.catalog.doorSystems.flatMap(({ images }) => images)]);
}
