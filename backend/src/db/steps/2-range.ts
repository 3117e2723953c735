import type { Database } from 'better-sqlite3';

const OLD_ALLOWANCES = { widthAllowance: { min: 80, max: 90 }, heightAllowance: { min: 60, max: 70 } };
const NEW_ALLOWANCES = { widthAllowance: { min: 80, max: 100 }, heightAllowance: { min: 50, max: 80 } };

/** Allowances that staff chose themselves stay. */
function widenDefaultAllowances(sqlite: Database): void {
  const stored = sqlite.prepare<[], string>("SELECT value FROM meta WHERE key = 'catalog'").pluck().get();
  if (!stored) return;
  const head = JSON.parse(stored) as { updatedAt: string; settings: object };
  if (JSON.stringify(head.settings) !== JSON.stringify({ ...head.settings, ...OLD_ALLOWANCES })) return;
  const updatedAt = new Date(Math.max(Date.now(), Date.parse(head.updatedAt) + 1)).toISOString();
  const settings = { ...head.settings, ...NEW_ALLOWANCES, updatedAt };
  sqlite
    .prepare("UPDATE meta SET value = ? WHERE key = 'catalog'")
    .run(JSON.stringify({ ...head, updatedAt, settings }));
}

export function range(sqlite: Database): void {
  sqlite.exec(`
    ALTER TABLE catalog_records ADD COLUMN created_at TEXT NOT NULL DEFAULT '';
    UPDATE catalog_records SET created_at = body ->> 'updatedAt';

    CREATE TABLE catalog_changes (
      id INTEGER PRIMARY KEY AUTOINCREMENT,
      made_at TEXT NOT NULL,
      undone_at TEXT,
      record_count INTEGER NOT NULL,
      source TEXT NOT NULL,
      way_back TEXT NOT NULL
    ) STRICT;
  `);
  widenDefaultAllowances(sqlite);
}
