import { appVersion, mergeCatalog, z, type Catalog, type CatalogReply } from '@doors/domain';
import { askServer } from './api';
import { checkCatalogReply } from './catalog-check';

/** A whole catalog over a poor connection needs longer than an order does. */
const FULL_LOAD_TIMEOUT_MS = 90_000;

export interface CatalogUpdate {
  before: Catalog | null;
  reply: CatalogReply;
  after: Catalog;
}

/** The minimum version is reported on its own, since an app that is too old may be unable to read the rest. */
export async function fetchCatalog(
  before: Catalog | null,
  onMinVersion: (version: string) => void,
): Promise<CatalogUpdate> {
  const body = await (before
    ? askServer('/catalog', { since: before.updatedAt })
    : askServer('/catalog', {}, FULL_LOAD_TIMEOUT_MS));
  onMinVersion(z.object({ minAppVersion: appVersion }).parse(body).minAppVersion);
  const reply = await checkCatalogReply(body);
  const after = mergeCatalog(before, reply);
  if (after) return { before, reply, after };
  if (before) return fetchCatalog(null, onMinVersion);
  throw new Error('The server sent part of a catalog when asked for all of it.');
}
