import { appVersion, catalogReplySchema, mergeCatalog, z, type Catalog } from '@doors/domain';
import { askServer } from './api';

/** A whole catalog over a poor connection needs longer than an order does. */
const FULL_LOAD_TIMEOUT_MS = 90_000;

/**
 * `held` brought up to date, all or nothing. The minimum version is reported on its own, since an app that is too
 * old may be unable to read the rest.
 */
export async function fetchCatalog(held: Catalog | null, onMinVersion: (version: string) => void): Promise<Catalog> {
  const body = await (held
    ? askServer('/catalog', { since: held.updatedAt })
    : askServer('/catalog', {}, FULL_LOAD_TIMEOUT_MS));
  onMinVersion(z.object({ minAppVersion: appVersion }).parse(body).minAppVersion);
  const merged = mergeCatalog(held, catalogReplySchema.parse(body));
  if (merged) return merged;
  if (held) return fetchCatalog(null, onMinVersion);
  throw new Error('The server sent part of a catalog when asked for all of it.');
}
