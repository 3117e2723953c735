import Sqlite from 'better-sqlite3';
import { codeOf } from '../http-error';
import { STORED_MEDIA_URL } from './media-urls';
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

export function catalogMediaUrls(sqlite: Sqlite.Database): string[] {
  const bodies = sqlite.prepare<[], string>('SELECT body FROM catalog_records').pluck().all();
  return [...new Set(bodies.flatMap((body) => body.match(STORED_MEDIA_URL) ?? []))];
}
