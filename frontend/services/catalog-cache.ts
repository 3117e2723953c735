// The cache is a whole catalog, with each model on a line of its own, and a small file of the replies since then.
import { mergeCatalog, type Catalog } from '@doors/domain';
import { APP_VERSION } from '@/config/api';
import { checkCatalogReply } from './catalog-check';
import type { CatalogUpdate } from './catalog-source';
import { inTurns } from './in-turns';
import { readLines, writeLines } from './storage/catalog-text';

/** Past either, the whole catalog is written afresh. */
const MOST_CHANGES = { models: 100, characters: 100_000 };

/** What the files hold. A catalog that is not this one cannot be stored as a change to it. */
let stored: { catalog: Catalog; changes: string[] } | null = null;

/**
 * Throws if the cache is damaged. One that lost a record, or that another version of the app wrote without the fields
 * that it did not know, is not `complete`: it can be shown, but must be fetched again.
 */
export async function readCachedCatalog(): Promise<{ catalog: Catalog; complete: boolean } | null> {
  const [[head, ...lines], changes] = await Promise.all([readLines('catalog'), readLines('catalog-changes')]);
  if (!head) return null;
  const { writtenBy, catalog: rest } = JSON.parse(head);
  const models = (await inTurns(lines, (some) => some.map((line) => JSON.parse(line)))).flat();
  // Release 1.0.0 wrote only the first line, with the models in it.
  const { full, deleted, ...whole } = await checkCatalogReply({ models, ...rest, full: true, deleted: {} });

  let catalog: Catalog = whole;
  for (const line of changes) {
    const { since, reply } = JSON.parse(line);
    if (since === catalog.updatedAt) catalog = mergeCatalog(catalog, await checkCatalogReply(reply)) ?? catalog;
  }
  const complete = writtenBy === APP_VERSION && Object.keys(deleted).length === 0;
  stored = complete ? { catalog, changes } : null;
  return { catalog, complete };
}

async function writeWhole({ models, ...catalog }: Catalog): Promise<void> {
  const lines = await inTurns(models, (some) => some.map((model) => JSON.stringify(model)));
  await writeLines('catalog', [JSON.stringify({ writtenBy: APP_VERSION, catalog }), ...lines.flat()]);
}

/** The stored changes and this one, or none if the whole catalog must be written. */
function changesWith({ before, reply }: CatalogUpdate): string[] {
  if (!stored || stored.catalog !== before || reply.full || reply.models.length > MOST_CHANGES.models) return [];
  const changes = [...stored.changes, JSON.stringify({ since: before.updatedAt, reply })];
  return changes.join('').length > MOST_CHANGES.characters ? [] : changes;
}

export async function cacheCatalog(update: CatalogUpdate): Promise<void> {
  if (update.after === stored?.catalog) return;
  const changes = changesWith(update);
  if (changes.length === 0) await writeWhole(update.after);
  await writeLines('catalog-changes', changes);
  stored = { catalog: update.after, changes };
}
