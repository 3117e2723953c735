// The child process that `runJob` starts.
import sharp from 'sharp';
import { worker } from 'workerpool';
import { orderJobs } from './order-jobs';
import { pictureJobs } from './picture-jobs';
import { priceListJobs } from './price-list-jobs';
import { stockJobs } from './stock-jobs';

// No picture is decoded twice, so a cache would only hold memory.
sharp.cache(false);

const jobs = { ...pictureJobs, ...stockJobs, ...priceListJobs, ...orderJobs };
export type Jobs = typeof jobs;

worker(jobs);
