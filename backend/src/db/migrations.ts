import type { Database } from 'better-sqlite3';
import { firstRelease } from './steps/1-first-release';
import { range } from './steps/2-range';
import { orders } from './steps/3-orders';
import { mail } from './steps/4-mail';

/** Step N brings a database from version N to N + 1. A released step is never edited: add another. */
const STEPS: (string | ((sqlite: Database) => void))[] = [firstRelease, range, orders, mail];

export function schemaVersion(sqlite: Database): number {
  const version = sqlite.pragma('user_version', { simple: true }) as number;
  if (version > STEPS.length) {
    throw new Error(`${sqlite.name} was written by a newer release of Door Catalog. Install that release to open it.`);
  }
  return version;
}

export function migrate(sqlite: Database): void {
  if (schemaVersion(sqlite) === STEPS.length) return;
  sqlite
    .transaction(() => {
      // Read again under the write lock, in case another process has just done it.
      for (const step of STEPS.slice(schemaVersion(sqlite))) {
        if (typeof step === 'string') sqlite.exec(step);
        else step(sqlite);
      }
      sqlite.pragma(`user_version = ${STEPS.length}`);
    })
    .immediate();
}
