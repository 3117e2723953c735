import Sqlite from 'better-sqlite3';
import { codeOf } from '../http-error';
import { schemaVersion } from './migrations';

/** Writes a consistent copy of a database that may be in use. It reads every row, so a damaged one fails here. */
export function snapshotDatabase(source: string, target: string): void {
  const sqlite = new Sqlite(source, { readonly: true });
  try {
    if (schemaVersion(sqlite) === 0) throw new Error(`${source} is not a Door Catalog database.`);
    sqlite.prepare('VACUUM INTO ?').run(target);
  } catch (error) {
    throw /^SQLITE_(CORRUPT|NOTADB)/.test(codeOf(error)) ? new Error(`${source} is damaged.`) : error;
  } finally {
    sqlite.close();
  }
}
