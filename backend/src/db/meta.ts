import type { Connection } from './connection';

export type Meta = ReturnType<typeof metaTable>;

/** Secrets and other single values. Reads go to the database, so they see what a subcommand has changed. */
export function metaTable({ sqlite }: Connection) {
  const select = sqlite.prepare<[string], string>('SELECT value FROM meta WHERE key = ?').pluck();
  const upsert = sqlite.prepare<[string, string]>('INSERT OR REPLACE INTO meta (key, value) VALUES (?, ?)');
  return {
    get: (key: string) => select.get(key),
    set(key: string, value: string): void {
      upsert.run(key, value);
    },
  };
}
