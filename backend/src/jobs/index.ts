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

/** Ends the child process. The next job starts another. */
export async function stopJobs(): Promise<void> {
  clearTimeout(idleTimer);
  const stopping = workers;
  workers = undefined;
  await stopping?.terminate(true);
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
  try {
    return await (workers ??= startWorkers()).exec(name, args).timeout(TIME_LIMIT_MS);
  } catch (error) {
    throw restoreError(error);
  } finally {
    if (--unfinished === 0 && workers) idleTimer = setTimeout(stopJobs, IDLE_MS);
  }
}

/** Gives later jobs a new process, once those before them are done. The exit itself always counts as a failed job. */
export const renewJobProcess = (): Promise<void> => runJob('exit').catch(() => undefined);
