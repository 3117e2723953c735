import { catalogSchema, z, type Catalog } from '@doors/domain';
import { APP_VERSION } from '@/config/api';
import { parseJson } from './api';
import { readCatalogText, writeCatalogText } from './storage/catalog-text';

const MODELS_A_TURN = 200;

export const nextTurn = () => new Promise((resolve) => setTimeout(resolve));

export interface CachedCatalog {
  catalog: Catalog;
  /** From another app version, which dropped the fields it did not know: it can be shown, but not added to. */
  outdated: boolean;
  /** False if a part that was shown unchecked turns out to be damaged. */
  checkRest(): Promise<boolean>;
}

async function checkInTurns(models: unknown[]): Promise<boolean> {
  for (let from = 0; from < models.length; from += MODELS_A_TURN) {
    await nextTurn();
    if (!catalogSchema.shape.models.safeParse(models.slice(from, from + MODELS_A_TURN)).success) return false;
  }
  return true;
}

/**
 * Null if there is none or it is damaged. Checking thousands of models takes several times as long as reading them,
 * so if this very code wrote the cache, only the first are checked before the app opens.
 */
export async function readCachedCatalog(): Promise<CachedCatalog | null> {
  const text = await readCatalogText().catch(() => null);
  if (!text) return null;
  const cacheSchema = z.object({ writtenBy: z.string(), catalog: z.looseObject({ models: z.array(z.unknown()) }) });
  const cache = cacheSchema.safeParse(parseJson(text)).data;
  if (!cache) return null;
  const { models } = cache.catalog;
  const first = models.slice(0, MODELS_A_TURN);
  const start = catalogSchema.safeParse({ ...cache.catalog, models: first }).data;
  if (!start) return null;

  if (cache.writtenBy === APP_VERSION && JSON.stringify(start.models) === JSON.stringify(first)) {
    const catalog = { ...start, models: models as Catalog['models'] };
    return { catalog, outdated: false, checkRest: () => checkInTurns(models.slice(MODELS_A_TURN)) };
  }
  const catalog = catalogSchema.safeParse(cache.catalog).data;
  return catalog ? { catalog, outdated: true, checkRest: async () => true } : null;
}

export const cacheCatalog = (catalog: Catalog) => writeCatalogText(JSON.stringify({ writtenBy: APP_VERSION, catalog }));
