import path from 'node:path';
import { pool, type Pool } from 'workerpool';
import { HttpError } from '../http-error';
import type { Jobs } from './worker';

const TIME_LIMIT_MS = 120_000;
/** Only the end of a process gives all of its memory back. */
const IDLE_MS = 20_000;

const EXTENSION = path.extname(__filename);

let workers: Pool | undefined;
let idleTimer: NodeJS.Timeout | undefined;
let unfinished = 0;
let stops = 0;
let lastTurn: Promise<unknown> = Promise.resolve();

/** A process, since threads would share the pool that reads shoppers' files. Only one, which bounds the memory. */
const startWorkers = () =>
  pool(path.join(__dirname, `worker${EXTENSION}`), {
    workerType: 'process',
    maxWorkers: 1,
    forkOpts: {
      serialization: 'advanced',
      cwd: __dirname,
      execArgv: EXTENSION === '.ts' ? ['--require', 'tsx/cjs'] : [],
    },
  });

/** workerpool's own queue stalls when its process dies, so it is given one job at a time. */
function inTurn<Result>(work: () => PromiseLike<Result>): Promise<Result> {
  const turn = lastTurn.then(work);
  lastTurn = turn.catch(() => undefined);
  return turn;
}

async function endProcess(): Promise<void> {
  clearTimeout(idleTimer);
  const ending = workers;
  workers = undefined;
  await ending?.terminate(true);
}

/** Gives later jobs a new process, once those before them are done. */
export const renewJobProcess = () => inTurn(endProcess);

/** Ends the child process and fails the unfinished jobs. The next job starts another. */
export function stopJobs(): Promise<void> {
  stops++;
  return endProcess();
}

/** An error loses its class on the way between processes. */
function restoreError(error: unknown): unknown {
  const { status, code, fields, detail } = error as Partial<HttpError>;
  return status && code && fields ? new HttpError(status, code, fields, detail) : error;
}

/** Runs heavy work away from the serving process, one job at a time. Arguments and results are copied. */
export async function runJob<Name extends keyof Jobs>(
  name: Name,
  ...args: Parameters<Jobs[Name]>
): Promise<Awaited<ReturnType<Jobs[Name]>>> {
  clearTimeout(idleTimer);
  unfinished++;
  const stopsBefore = stops;
  try {
    return await inTurn(async () => {
      if (stops !== stopsBefore) throw new Error('The job was terminated before it began.');
      return (workers ??= startWorkers()).exec(name, args).timeout(TIME_LIMIT_MS);
    });
  } catch (error) {
    throw restoreError(error);
  } finally {
    if (--unfinished === 0 && workers) idleTimer = setTimeout(endProcess, IDLE_MS);
  }
}
