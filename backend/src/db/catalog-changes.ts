import type { ChangeSource, PastChange } from '@doors/domain';
import type { Connection } from './connection';

const KEPT_CHANGES = 200;

/** Imports and bulk actions, each with the JSON that takes it back. */
export function changeTable({ sqlite }: Connection) {
  const insert = sqlite.prepare(
    'INSERT INTO catalog_changes (made_at, record_count, source, way_back) VALUES (?, ?, ?, ?)',
  );
  const dropUpTo = sqlite.prepare('DELETE FROM catalog_changes WHERE id <= ?');
  const markUndone = sqlite.prepare('UPDATE catalog_changes SET undone_at = ? WHERE id = ?');
  const wayBack = sqlite.prepare<[number], string>('SELECT way_back FROM catalog_changes WHERE id = ?').pluck();
  const all = sqlite.prepare<[], Omit<PastChange, 'source'> & { source: string }>(
    `SELECT id, source, record_count AS recordCount, made_at AS madeAt, undone_at AS undoneAt
     FROM catalog_changes ORDER BY id DESC`,
  );

  return {
    /** Newest first. */
    all: (): PastChange[] => all.all().map((row) => ({ ...row, source: JSON.parse(row.source) as ChangeSource })),
    wayBack: (id: number) => wayBack.get(id),
    markUndone: (id: number, at: string) => markUndone.run(at, id),

    add(madeAt: string, source: ChangeSource, recordCount: number, wayBackJson: string): number {
      const id = Number(insert.run(madeAt, recordCount, JSON.stringify(source), wayBackJson).lastInsertRowid);
      dropUpTo.run(id - KEPT_CHANGES);
      return id;
    },
  };
}
