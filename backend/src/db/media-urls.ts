import type { Database } from 'better-sqlite3';

const ROWS_AT_ONCE = 100;

/** The media store names a file by twenty digits of its hash. */
export const STORED_MEDIA_URL = /\/media\/[\da-f]{20}\.[a-z]+/g;

/**
 * Every media URL that the database mentions, a few rows' worth at a time; no statement is open between batches.
 * It reads every column of every table, so a new table or field needs no change here.
 */
export function* mediaUrlsIn(sqlite: Database): Generator<string[]> {
  const tables = sqlite.prepare<[], { name: string; wr: number }>(
    "SELECT name, wr FROM pragma_table_list WHERE schema = 'main' AND type = 'table' AND name NOT LIKE 'sqlite%' ORDER BY name",
  );
  const urlsOf = (rows: unknown[][]) => rows.join().match(STORED_MEDIA_URL) ?? [];
  for (const { name, wr: withoutRowid } of tables.all()) {
    if (withoutRowid) {
      yield urlsOf(sqlite.prepare<[], unknown[]>(`SELECT * FROM "${name}"`).raw().all());
      continue;
    }
    const after = sqlite
      .prepare<[unknown], unknown[]>(
        `SELECT rowid, * FROM "${name}" WHERE rowid > ? ORDER BY rowid LIMIT ${ROWS_AT_ONCE}`,
      )
      .raw();
    for (let rows = after.all(-Infinity); rows.length > 0; rows = after.all(rows.at(-1)?.[0])) yield urlsOf(rows);
  }
}
