import { jobProcess } from './job-process';
import type { PictureJobs } from './picture-worker';
import type { WorkbookJobs } from './workbook-worker';

// Heavy work runs away from the serving process. Workbooks have a queue of their own, so none waits behind photos.
const pictures = jobProcess<PictureJobs>('picture-worker', 20_000);
const workbooks = jobProcess<WorkbookJobs>('workbook-worker', 500);

export const runPictureJob = pictures.run;
export const renewPictureProcess = pictures.renew;
export const runWorkbookJob = workbooks.run;

export async function stopJobs(): Promise<void> {
  await Promise.all([pictures.stop(), workbooks.stop()]);
}
