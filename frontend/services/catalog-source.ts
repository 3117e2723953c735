import { APP_VERSION } from '@/config/api';
import { appVersion, catalogReplySchema, catalogSchema, mergeCatalog, z, type Catalog } from '@doors/domain';
import { askServer, parseJson } from './api';
import { readCatalogText, writeCatalogText } from './storage/catalog-text';

/** A whole catalog over a poor connection needs longer than an order does. */
const FULL_LOAD_TIMEOUT_MS = 90_000;

const cacheSchema = z.object({ writtenBy: z.string(), catalog: catalogSchema });
const versionSchema = z.object({ minAppVersion: appVersion });

/**
 * Null if there is none or it is damaged. `outdated` marks one from another app version, which dropped the fields
 * that it did not know: it can be shown, but changes cannot be added to it.
 */
export async function readCachedCatalog(): Promise<{ catalog: Catalog; outdated: boolean } | null> {
  const text = await readCatalogText().catch(() => null);
  const cache = text === null ? undefined : cacheSchema.safeParse(parseJson(text)).data;
  return cache ? { catalog: cache.catalog, outdated: cache.writtenBy !== APP_VERSION } : null;
}

export const cacheCatalog = (catalog: Catalog) => writeCatalogText(JSON.stringify({ writtenBy: APP_VERSION, catalog }));

/**
 * `held` brought up to date, all or nothing. The minimum version is reported on its own, since an app that is too
 * old may be unable to read the rest.
 */
export async function fetchCatalog(held: Catalog | null, onMinVersion: (version: string) => void): Promise<Catalog> {
  const body = await (held
    ? askServer('/catalog', { since: held.updatedAt })
    : askServer('/catalog', {}, FULL_LOAD_TIMEOUT_MS));
  onMinVersion(versionSchema.parse(body).minAppVersion);
  const merged = mergeCatalog(held, catalogReplySchema.parse(body));
  if (merged) return merged;
  if (held) return fetchCatalog(null, onMinVersion);
  throw new Error('The server sent part of a catalog when asked for all of it.');
}
