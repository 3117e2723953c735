import Sqlite from 'better-sqlite3';
import { Kysely, SqliteDialect } from 'kysely';
import { groupCommits, type Commit } from './group-commit';
import { migrate, schemaVersion } from './migrations';
import type { Tables } from './tables';

export const DATABASE_FILE = 'shop.sqlite';

export interface Connection {
  /** For prepared statements and transactions. */
  sqlite: Sqlite.Database;
  /**
   * For queries that are put together per request. Never open a transaction here: it would stay open across awaits,
   * and other requests' writes would fall into it.
   */
  query: Kysely<Tables>;
  commit: Commit;
}

export function connect(file: string): Connection {
  const sqlite = new Sqlite(file);
  try {
    schemaVersion(sqlite);
    sqlite.pragma('journal_mode = WAL');
    // Under WAL the default is NORMAL, which can lose an acknowledged order to a power cut.
    sqlite.pragma('synchronous = FULL');
    // Every order rewrites the same few index pages, and a checkpoint copies each only once however long the log is.
    sqlite.pragma('wal_autocheckpoint = 4000');
    // A shopper's details that staff erase must not linger in free pages.
    sqlite.pragma('secure_delete = ON');
    migrate(sqlite);
  } catch (error) {
    sqlite.close();
    throw error;
  }
  const query = new Kysely<Tables>({ dialect: new SqliteDialect({ database: sqlite }) });
  return { sqlite, query, commit: groupCommits(sqlite) };
}
