import type { Database } from 'better-sqlite3';
import { HttpError } from '../http-error';

/**
 * Runs `work` in a transaction, and settles only once that is on the disk. `work` is synchronous, touches nothing but
 * the database, since it may run twice, and throws a `HttpError` only before it has written.
 */
export type Commit = <T>(work: () => T) => Promise<T>;

interface Job {
  /** Does the work, and gives the function that reports its outcome. */
  run: () => () => void;
  reject: (error: unknown) => void;
}

/** Writes that arrive in one turn of the event loop share a transaction, and so one wait for the disk. */
export function groupCommits(sqlite: Database): Commit {
  let waiting: Job[] = [];
  const together = sqlite.transaction((jobs: Job[]) => jobs.map((job) => job.run()));

  function flush(jobs: Job[]): void {
    try {
      for (const report of together.immediate(jobs)) report();
    } catch (error) {
      // All was rolled back. Tried alone, a job fails only for its own sake.
      if (jobs.length === 1) jobs[0]?.reject(error);
      else for (const job of jobs) flush([job]);
    }
  }

  function flushWaiting(): void {
    const jobs = waiting;
    waiting = [];
    flush(jobs);
  }

  return (work) =>
    new Promise((resolve, reject) => {
      const run = () => {
        try {
          const result = work();
          return () => resolve(result);
        } catch (error) {
          if (error instanceof HttpError) return () => reject(error);
          throw error;
        }
      };
      if (waiting.push({ run, reject }) === 1) setImmediate(flushWaiting);
    });
}
