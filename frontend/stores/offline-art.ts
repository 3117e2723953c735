import { dropMediaNotIn, keepMedia } from '@/services/media';
import { reviewItem, type Catalog, type PricedItem } from '@doors/domain';
import { useCatalogStore } from './catalog';
import { useShopperStore } from './shopper';

/** Long enough for the screen's own pictures to go first. */
const SETTLE_MS = 1_500;

function artOf({ door, product }: PricedItem): (string | null)[] {
  if (!door) return [product?.imageUrl ?? null];
  const { colorUrl, glassUrl, decorUrl, reliefUrl, casingUrl } = door.look;
  return [colorUrl, glassUrl, decorUrl, reliefUrl, casingUrl];
}

/** Keeps the art of the shopper's own doors and of every option, and lets go of what nothing uses any more. */
export function followOfflineArt(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let sweptFor: Catalog | undefined;

  const keep = () => {
    const { loaded, offline } = useCatalogStore.getState();
    const { shopper, health } = useShopperStore.getState();
    if (!loaded || offline) return;
    const { catalog, index } = loaded;
    const open = [...shopper.basket, ...shopper.designs].map(({ item }) => item);
    const ordered = shopper.orders.flatMap((order) => order.lines.map(({ item }) => item));
    keepMedia([
      ...[...open, ...open.map((item) => reviewItem(item, index).item), ...ordered].flatMap(artOf),
      ...catalog.options.flatMap((option) => [option.layerUrl, option.swatchUrl]),
    ]);
    if (health !== 'sound' || sweptFor === catalog) return;
    sweptFor = catalog;
    void dropMediaNotIn([catalog, shopper]);
  };
  const keepSoon = () => {
    clearTimeout(timer);
    timer = setTimeout(keep, SETTLE_MS);
  };

  const stops = [
    useCatalogStore.subscribe((now, before) => now.refreshedAt !== before.refreshedAt && keepSoon()),
    useShopperStore.subscribe(({ shopper }, { shopper: before }) => {
      if (shopper.basket !== before.basket || shopper.designs !== before.designs) keepSoon();
    }),
    () => clearTimeout(timer),
  ];
  return () => stops.forEach((stop) => stop());
}
