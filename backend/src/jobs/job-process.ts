import path from 'node:path';
import { pool, type Pool } from 'workerpool';
import { HttpError } from '../http-error';
import type { JobTable } from './serve-jobs';

const TIME_LIMIT_MS = 120_000;

const EXTENSION = path.extname(__filename);

/** A process, since threads would share the pool that reads shoppers' files. */
const startChild = (script: string) =>
  pool(path.join(__dirname, script + EXTENSION), {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: {
      serialization: 'advanced',
      cwd: __dirname,
      execArgv: EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [],
    },
  });

/** An error loses its class on the way between processes. */
function restoreError(error: unknown): unknown {
  const { status, code, fields, detail } = error as Partial<HttpError>;
  return status && code && fields ? new HttpError(status, code, fields, detail) : error;
}

/** Runs a script's jobs one at a time in a child process. That ends when idle, since nothing else frees its memory. */
export function jobProcess<Jobs extends JobTable>(script: string, idleMs: number) {
  let child: Pool | undefined;
  let idleTimer: NodeJS.Timeout | undefined;
  let unfinished = 0;
  let stops = 0;
  let lastTurn: Promise<unknown> = Promise.resolve();

  /** workerpool's own queue stalls when its process dies, so it is given one job at a time. */
  function inTurn<Result>(work: () => PromiseLike<Result>): Promise<Result> {
    const turn = lastTurn.then(work);
    lastTurn = turn.catch(() => undefined);
    return turn;
  }

  async function endChild(): Promise<void> {
    clearTimeout(idleTimer);
    const ending = child;
    child = undefined;
    await ending?.terminate(true);
  }

  return {
    /** Arguments and results are copied. */
    async run<Name extends keyof Jobs & string>(
      name: Name,
      ...args: Parameters<Jobs[Name]>
    ): Promise<Awaited<ReturnType<Jobs[Name]>>> {
      clearTimeout(idleTimer);
      unfinished++;
      const stopsBefore = stops;
      try {
        return await inTurn(async () => {
          if (stops !== stopsBefore) throw new Error('The job was terminated before it began.');
          return (child ??= startChild(script)).exec(name, args).timeout(TIME_LIMIT_MS);
        });
      } catch (error) {
        throw restoreError(error);
      } finally {
        if (--unfinished === 0 && child) idleTimer = setTimeout(endChild, idleMs);
      }
    },

    /** Gives later jobs a new process, once those before them are done. */
    renew: () => inTurn(endChild),

    /** Ends the child process and fails the unfinished jobs. The next job starts another. */
    stop(): Promise<void> {
      stops++;
      return endChild();
    },
  };
}
