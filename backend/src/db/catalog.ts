import type { ListName, ShopSettings } from '@doors/domain';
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
}

export interface StoredRecord {
  list: ListName;
  record: { id: string; updatedAt: string };
}

export interface Deletion {
  list: ListName;
  id: string;
  deletedAt: string;
}

const HEAD_KEY = 'catalog';

export function catalogTables(db: Connection) {
  const { sqlite } = db;
  const meta = metaTable(db);
  // An edit keeps the row, and with it the record's place in its list.
  const upsert = sqlite.prepare(
    'INSERT INTO catalog_records (list, id, body) VALUES (?, ?, ?) ON CONFLICT (list, id) DO UPDATE SET body = excluded.body',
  );
  const drop = sqlite.prepare('DELETE FROM catalog_records WHERE list = ? AND id = ?');
  const noteDeletion = sqlite.prepare('INSERT OR REPLACE INTO catalog_deletions VALUES (?, ?, ?)');
  const forgetDeletion = sqlite.prepare('DELETE FROM catalog_deletions WHERE list = ? AND id = ?');

  return {
    head: () => JSON.parse(meta.get(HEAD_KEY) ?? 'null') as CatalogHead | null,

    *records(): Generator<StoredRecord> {
      const rows = sqlite.prepare<[], { list: ListName; body: string }>(
        'SELECT list, body FROM catalog_records ORDER BY position',
      );
      for (const { list, body } of rows.iterate()) yield { list, record: JSON.parse(body) as StoredRecord['record'] };
    },

    deletions: () =>
      sqlite.prepare<[], Deletion>('SELECT list, id, deleted_at AS deletedAt FROM catalog_deletions').all(),

    save: sqlite.transaction((head: CatalogHead, records: StoredRecord[], deletions: Deletion[]) => {
      for (const { list, id, deletedAt } of deletions) {
        drop.run(list, id);
        noteDeletion.run(list, id, deletedAt);
      }
      for (const { list, record } of records) {
        upsert.run(list, record.id, JSON.stringify(record));
        forgetDeletion.run(list, record.id);
      }
      meta.set(HEAD_KEY, JSON.stringify(head));
    }).immediate,
  };
}
