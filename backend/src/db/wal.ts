import type { Database } from 'better-sqlite3';
import { messageOf } from '../http-error';

const RETRY_MS = 1000;

/**
 * Moves the write-ahead log into the database and cuts it to nothing, since it holds earlier copies of erased rows.
 * Another process that is reading, such as a backup, keeps it in use. The server then goes on and tries again.
 */
export function emptyWal(sqlite: Database, log: (line: string) => void): void {
  if (!sqlite.open) return;
  const patience = Number(sqlite.pragma('busy_timeout', { simple: true }));
  sqlite.pragma('busy_timeout = 0');
  try {
    const busy = sqlite.pragma('wal_checkpoint(TRUNCATE)', { simple: true });
    if (busy) setTimeout(() => emptyWal(sqlite, log), RETRY_MS).unref();
  } catch (error) {
    log(`The database’s log could not be emptied after an erasure: ${messageOf(error)}`);
  } finally {
    sqlite.pragma(`busy_timeout = ${patience}`);
  }
}
