import { worker } from 'workerpool';
import { HttpError } from '../http-error';

export type JobTable = Record<string, (...args: never[]) => unknown>;

/** workerpool drops what is nested in an error, such as a refusal's fields, unless the error has `toJSON`. */
const keepingRefusals =
  (job: JobTable[string]) =>
  async (...args: never[]) => {
    try {
      return await job(...args);
    } catch (error) {
      throw error instanceof HttpError ? { toJSON: () => ({ ...error }) } : error;
    }
  };

/** The child's side of `jobProcess`. */
export const serveJobs = (jobs: JobTable) =>
  worker(Object.fromEntries(Object.entries(jobs).map(([name, job]) => [name, keepingRefusals(job)])));
