import {
  reconcileDoor,
  quoteItem,
  type CatalogIndex,
  type DoorChoice,
  type DoorLook,
  type PricedItem,
} from '@doors/domain';
import type { LoadedCatalog } from '@/stores/catalog';
import { usePreference } from '@/stores/preferences';

/** A door that the catalog accepts today, under its design's name or else its model's. */
export interface NamedDoor {
  name: string;
  choice: DoorChoice;
  look: DoorLook;
  item: PricedItem;
}

export function nameDoor(choice: DoorChoice | null | undefined, index: CatalogIndex, name?: string): NamedDoor | null {
  if (!choice) return null;
  const quote = quoteItem({ type: 'door', designSnapshot: choice, productId: null }, index);
  if (!quote.ok || !quote.item.door) return null;
  const { item } = quote;
  return { name: name?.trim() || item.name, choice: quote.item.door.choice, look: quote.item.door.look, item };
}

/** The door that the shopper picked for the door systems, or else configured last. */
export function useOwnDoor(index: CatalogIndex | undefined): NamedDoor | null {
  const picked = usePreference('pickedDoor');
  const last = usePreference('lastDoor');
  if (!index) return null;
  return nameDoor(picked?.choice, index, picked?.name) ?? nameDoor(last, index);
}

/** The shopper's own door, or one from the catalog to stand in for it. */
export function useShownDoor({ catalog, index }: LoadedCatalog): NamedDoor | null {
  const model = catalog.models.find(({ glazed }) => glazed) ?? catalog.models[0];
  return useOwnDoor(index) ?? nameDoor(model && reconcileDoor(model, index)?.choice, index);
}
