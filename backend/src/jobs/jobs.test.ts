import { execFileSync } from 'node:child_process';
import { writeFile } from 'node:fs/promises';
import path from 'node:path';
import { renewPictureProcess, runPictureJob, runWorkbookJob, stopJobs } from '.';
import { scratchFolder } from '../../tests/support/teardown';
import { HttpError } from '../http-error';

afterAll(stopJobs);

test('a refusal keeps its class and holds up no other job, and work starts again after a stop', async () => {
  const [refused, done] = await Promise.allSettled([
    runPictureJob('saveUpload', __filename, 'picture', scratchFolder()),
    runPictureJob('finishFromColor', '#336699'),
  ]);
  expect(refused).toMatchObject({ reason: expect.any(HttpError) });
  expect(refused).toMatchObject({ reason: { code: 'upload_not_image', fields: { file: 'invalid' } } });
  expect(done).toMatchObject({ value: expect.any(Buffer) });

  const cutShort = expect(runPictureJob('finishFromColor', '#000000')).rejects.toThrow('terminated');
  await stopJobs();
  await cutShort;
  expect(done).toMatchObject({ value: await runPictureJob('finishFromColor', '#336699') });
});

test('renewing the process loses no job on either side of it', async () => {
  const draw = () => runPictureJob('finishFromColor', '#336699');
  const [before, , after] = await Promise.all([draw(), renewPictureProcess(), draw()]);
  expect(after).toEqual(before);
});

test('a price list is read while a picture is still being worked on', async () => {
  // Reading a named pipe lasts until something is written to it.
  const pipe = path.join(scratchFolder(), 'photo');
  execFileSync('mkfifo', [pipe]);
  const upload = runPictureJob('saveUpload', pipe, 'picture', scratchFolder()).catch(({ code }) => code);
  const { priced } = await runWorkbookJob('readPriceList', Buffer.from('Name;Price\nNeva;5'), [], []);
  expect(priced).toMatchObject([{ name: 'Neva', price: 5 }]);
  await writeFile(pipe, 'text');
  expect(await upload).toBe('upload_not_image');
});
