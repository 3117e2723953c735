import sharp from 'sharp';
import { pictureJobs } from './picture-jobs';
import { serveJobs } from './serve-jobs';
import { stockJobs } from './stock-jobs';

// No picture is decoded twice, so a cache would only hold memory.
sharp.cache(false);

const jobs = { ...pictureJobs, ...stockJobs };
export type PictureJobs = typeof jobs;

serveJobs(jobs);
