import {
  LIST_SCHEMAS,
  shopSettingsSchema,
  type ListName,
  type RecordOf,
  type ShopSettings,
  type z,
} from '@doors/domain';
import type { Connection } from './connection';
import { metaTable } from './meta';

export interface CatalogHead {
  catalogId: string;
  /** A phone that last refreshed before this needs the whole catalog. */
  baseline: string;
  updatedAt: string;
  /** False until the first write, which is the sample catalog's. */
  written: boolean;
  settings: ShopSettings & { updatedAt: string };
  /** News dated after this day is held back. Absent after release 1.0.0, which held back none. */
  day?: string;
  /** When an option or a category was last hidden or shown, or a news item came due, by `LIST/ID`. */
  toggledAt?: Record<string, string>;
}

export interface RecordKey {
  list: ListName;
  id: string;
}

export interface ListedRecord {
  list: ListName;
  record: RecordOf<ListName>;
  /** Its `unstampedJson`. Made ahead for thousands of records, it keeps their transaction short. */
  json?: Buffer;
}

export interface CatalogWrite {
  head: CatalogHead;
  /** `createdAt` counts only for a record that is not there yet. */
  records: (ListedRecord & { createdAt: string })[];
  deletions: (RecordKey & { deletedAt: string })[];
}

const HEAD_KEY = 'catalog';

/** A record's JSON without its time and closing brace, which are added as it is saved. */
export const unstampedJson = ({ updatedAt: _, ...fields }: RecordOf<ListName>) =>
  Buffer.from(JSON.stringify(fields).slice(0, -1));

/** Fills in fields that are newer than the record. A value that only a newer rule refuses stays as it was stored. */
function withDefaults<Schema extends z.ZodObject>(schema: Schema, stored: Record<string, unknown>): z.output<Schema> {
  const whole = schema.safeParse(stored);
  if (whole.success) return whole.data;
  const fields = Object.entries<z.ZodType>(schema.shape).map(([name, field]) => {
    const parsed = field.safeParse(stored[name]);
    return [name, parsed.success ? parsed.data : stored[name]];
  });
  return Object.fromEntries(fields) as z.output<Schema>;
}

export function catalogTables(db: Connection) {
  const { sqlite } = db;
  const meta = metaTable(db);
  // An edit keeps the row, and with it the record's place in its list.
  const upsert = sqlite.prepare(
    `INSERT INTO catalog_records (list, id, body, created_at) VALUES (?, ?, CAST(? AS TEXT) || ?, ?)
     ON CONFLICT (list, id) DO UPDATE SET body = excluded.body`,
  );
  const drop = sqlite.prepare('DELETE FROM catalog_records WHERE list = ? AND id = ?');
  const noteDeletion = sqlite.prepare('INSERT OR REPLACE INTO catalog_deletions VALUES (?, ?, ?)');
  const forgetDeletion = sqlite.prepare('DELETE FROM catalog_deletions WHERE list = ? AND id = ?');

  function allRecords(): CatalogWrite['records'] {
    const rows = sqlite.prepare<[], { list: ListName; body: string; createdAt: string }>(
      'SELECT list, body, created_at AS createdAt FROM catalog_records ORDER BY position',
    );
    return Array.from(rows.iterate(), ({ list, body, createdAt }) => ({
      list,
      record: withDefaults(LIST_SCHEMAS[list], JSON.parse(body)),
      createdAt,
    }));
  }

  return {
    /** Null for a database that has never held a catalog. */
    load(): CatalogWrite | null {
      const head = JSON.parse(meta.get(HEAD_KEY) ?? 'null') as CatalogHead | null;
      if (!head) return null;
      const settings = { ...withDefaults(shopSettingsSchema, head.settings), updatedAt: head.settings.updatedAt };
      const deletions = sqlite.prepare<[], CatalogWrite['deletions'][number]>(
        'SELECT list, id, deleted_at AS deletedAt FROM catalog_deletions',
      );
      return { head: { ...head, settings }, records: allRecords(), deletions: deletions.all() };
    },

    save: sqlite.transaction(({ head, records, deletions }: CatalogWrite, alongside?: (stamp: string) => void) => {
      for (const { list, id, deletedAt } of deletions) {
        drop.run(list, id);
        noteDeletion.run(list, id, deletedAt);
      }
      for (const { list, record, json = unstampedJson(record), createdAt } of records) {
        upsert.run(list, record.id, json, `,"updatedAt":"${record.updatedAt}"}`, createdAt);
        forgetDeletion.run(list, record.id);
      }
      meta.set(HEAD_KEY, JSON.stringify(head));
      alongside?.(head.updatedAt);
    }).immediate,
  };
}
