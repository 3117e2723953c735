import { indexById, LIST_NAMES, type Catalog, type CatalogLists, type CatalogReply } from './catalog';

function mergeList<T extends { id: string }>(
  held: T[],
  changed: T[],
  deletedIds: string[] = [],
  places: Record<string, number> = {},
): T[] {
  if (changed.length === 0 && deletedIds.length === 0) return held;
  const kept = indexById(held);
  for (const id of deletedIds) kept.delete(id);
  for (const record of changed) if (kept.has(record.id)) kept.set(record.id, record);
  const merged = [...kept.values()];
  for (const record of changed) if (!kept.has(record.id)) merged.splice(places[record.id] ?? merged.length, 0, record);
  return merged;
}

/**
 * The catalog after a reply to `GET /catalog`. What did not change keeps its identity, up to `held` itself.
 * Null if the reply holds changes to some other catalog, so that everything must be fetched again.
 */
export function mergeCatalog(held: Catalog | null, { full, deleted, places, ...reply }: CatalogReply): Catalog | null {
  if (full) return reply;
  if (held?.catalogId !== reply.catalogId || Date.parse(reply.updatedAt) < Date.parse(held.updatedAt)) return null;

  const lists = Object.fromEntries(
    LIST_NAMES.map((name) => [name, mergeList<{ id: string }>(held[name], reply[name], deleted[name], places?.[name])]),
  ) as CatalogLists;
  const stamp = ({ updatedAt, minAppVersion, publicUrl, settings }: Catalog) =>
    JSON.stringify([updatedAt, minAppVersion, publicUrl, settings]);
  const unchanged = stamp(held) === stamp(reply) && LIST_NAMES.every((name) => lists[name] === held[name]);
  return unchanged ? held : { ...reply, ...lists };
}
