import Sqlite from 'better-sqlite3';
import { mkdirSync } from 'node:fs';
import path from 'node:path';
import { codeOf } from '../http-error';

/**
 * A server keeps the catalog in memory, so two on one folder would charge different prices and send each e-mail twice.
 * The lock is SQLite's, on a file of its own, and the system lifts it however the process ends. Gives its release.
 */
export function lockFolder(folder: string): () => void {
  mkdirSync(folder, { recursive: true, mode: 0o700 });
  const lock = new Sqlite(path.join(folder, 'server.lock'), { timeout: 2000 });
  try {
    lock.exec('PRAGMA journal_mode = MEMORY; BEGIN EXCLUSIVE');
  } catch (error) {
    throw codeOf(error) === 'SQLITE_BUSY'
      ? new Error(`Another server is using ${folder}. Stop it, or set DATA_DIR.`)
      : error;
  }
  return () => lock.close();
}
