// The child process that `runJob` starts.
import sharp from 'sharp';
import { worker } from 'workerpool';
import { HttpError } from '../http-error';
import { orderJobs } from './order-jobs';
import { pictureJobs } from './picture-jobs';
import { priceListJobs } from './price-list-jobs';
import { stockJobs } from './stock-jobs';

// No picture is decoded twice, so a cache would only hold memory.
sharp.cache(false);

const jobs = { ...pictureJobs, ...stockJobs, ...priceListJobs, ...orderJobs };
export type Jobs = typeof jobs;

/** workerpool drops what is nested in an error, such as a refusal's fields, unless the error has `toJSON`. */
const keepingRefusals =
  (job: (...args: never[]) => unknown) =>
  async (...args: never[]) => {
    try {
      return await job(...args);
    } catch (error) {
      throw error instanceof HttpError ? { toJSON: () => ({ ...error }) } : error;
    }
  };

worker(Object.fromEntries(Object.entries(jobs).map(([name, job]) => [name, keepingRefusals(job)])));
