import { highlightsOf, reviewItem, type Catalog } from '@doors/domain';
import { dropMediaExcept, keepMedia, keepMediaAhead } from '@/services/media';
import { useCatalogStore, type LoadedCatalog } from './catalog';
import { useShopperStore } from './shopper';

/** Long enough for the screen's own pictures to go first. */
const SETTLE_MS = 1_500;

/** The media URLs at any depth of `value`. */
const mediaIn = (value: unknown) => JSON.stringify(value).match(/\/media\/\w[\w.-]*/g) ?? [];

/** What it takes to draw and configure any door, the most needed first. */
function artAhead({ catalog, index }: LoadedCatalog) {
  const fittings = catalog.products.filter(({ categoryId }) => index.categories.get(categoryId)?.offeredWithDoor);
  return [
    ...catalog.options.flatMap((option) => [option.layerUrl, option.swatchUrl]),
    ...fittings.map((product) => product.layerUrl),
    ...catalog.models.flatMap((model) => [model.handleUrl, model.reliefUrl]),
    ...fittings.map((product) => product.images[0]),
    ...mediaIn(highlightsOf(catalog)),
  ];
}

/** Models are too many to search as text. */
const catalogMedia = ({ models, ...rest }: Catalog) => [
  ...models.flatMap((model) => [model.handleUrl, model.reliefUrl, ...model.images]),
  ...mediaIn(rest),
];

/** Keeps the art of the shopper's own doors and then the range's. Once a launch, it drops what nothing uses any more. */
export function followOfflineArt(): () => void {
  let timer: ReturnType<typeof setTimeout> | undefined;
  let keptAheadAt = 0;
  let swept = false;

  const keep = () => {
    const { loaded, offline, refreshedAt } = useCatalogStore.getState();
    const { shopper, health } = useShopperStore.getState();
    if (!loaded || offline) return;
    const open = [...shopper.basket, ...shopper.designs].map(({ item }) => item);
    keepMedia(mediaIn([open, open.map((item) => reviewItem(item, loaded.index).item), shopper.orders]));
    if (keptAheadAt !== refreshedAt) keepMediaAhead(artAhead(loaded));
    keptAheadAt = refreshedAt;
    if (health !== 'sound' || swept) return;
    swept = true;
    void dropMediaExcept([...catalogMedia(loaded.catalog), ...mediaIn(shopper)]);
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
