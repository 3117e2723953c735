import { messageOf } from '../http-error';
import type { Connection } from './connection';
import { metaTable } from './meta';

const RETRY_MS = 1000;
const DAY_MS = 24 * 3_600_000;
const REWRITE_DUE = 'rewrite_due';

/** Nothing is served during a rewrite, so that of a larger database waits for the night. */
const REWRITE_AT_ONCE_BYTES = 32 * 1024 * 1024;

/**
 * Gives the function that takes erased rows off the disk. `secure_delete` blanks the row itself, but the write-ahead
 * log holds its earlier versions, and now and then a page keeps a stray copy from when rows were moved between pages.
 */
export function diskScrubber(db: Connection, log: (line: string) => void): () => void {
  const { sqlite } = db;
  const meta = metaTable(db);
  const pragma = (source: string) => Number(sqlite.pragma(source, { simple: true }));

  const guarded = (work: () => void) => () => {
    try {
      if (sqlite.open) work();
    } catch (error) {
      log(`What staff erased may still be on the disk: ${messageOf(error)}`);
    }
  };

  /** A backup that is being made keeps the log in use. The server does not wait for it, and tries again. */
  const emptyLog: () => void = guarded(() => {
    const timeoutMs = pragma('busy_timeout');
    pragma('busy_timeout = 0');
    try {
      if (pragma('wal_checkpoint(TRUNCATE)')) setTimeout(emptyLog, RETRY_MS).unref();
    } finally {
      pragma(`busy_timeout = ${timeoutMs}`);
    }
  });

  const rewrite = guarded(() => {
    if (!meta.get(REWRITE_DUE)) return;
    sqlite.exec('VACUUM');
    meta.set(REWRITE_DUE, '');
    emptyLog();
  });

  // Midnight in UTC is 03:00 in Moscow.
  const rewriteTonight = () => setTimeout(rewrite, DAY_MS - (Date.now() % DAY_MS)).unref();
  if (meta.get(REWRITE_DUE)) rewriteTonight();

  return guarded(() => {
    meta.set(REWRITE_DUE, 'yes');
    emptyLog();
    if (pragma('page_count') * pragma('page_size') <= REWRITE_AT_ONCE_BYTES) rewrite();
    else rewriteTonight();
  });
}
