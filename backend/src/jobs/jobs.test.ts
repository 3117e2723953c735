import { renewJobProcess, runJob, stopJobs } from '.';
import { scratchFolder } from '../../tests/support/teardown';
import { HttpError } from '../http-error';

afterAll(stopJobs);

test('a refusal keeps its class and holds up no other job, and work starts again after a stop', async () => {
  const [refused, done] = await Promise.allSettled([
    runJob('saveUpload', __filename, 'picture', scratchFolder()),
    runJob('finishFromColor', '#336699'),
  ]);
  expect(refused).toMatchObject({ reason: expect.any(HttpError) });
  expect(refused).toMatchObject({ reason: { code: 'upload_not_image', fields: { file: 'invalid' } } });
  expect(done).toMatchObject({ value: expect.any(Buffer) });

  const cutShort = expect(runJob('finishFromColor', '#000000')).rejects.toThrow('terminated');
  await stopJobs();
  await cutShort;
  expect(done).toMatchObject({ value: await runJob('finishFromColor', '#336699') });
});

test('renewing the process loses no job on either side of it', async () => {
  const draw = () => runJob('finishFromColor', '#336699');
  const [before, , after] = await Promise.all([draw(), renewJobProcess(), draw()]);
  expect(after).toEqual(before);
});
