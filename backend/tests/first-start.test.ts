import { catalogReplySchema, LIST_NAMES } from '@doors/domain';
import { existsSync } from 'node:fs';
import path from 'node:path';
import { inFolder, serverProcess, spawnCli } from './support/bundled-server';
import { get } from './support/requests';
import { scratchFolder } from './support/teardown';
import { until } from './support/until';

async function catalogAfterStart(env) {
  const server = await serverProcess(env);
  const { body } = await get(server, '/catalog');
  const layer = body.options[0] && (await fetch(server.url + body.options[0].layerUrl));
  await server.stop();
  return { ...catalogReplySchema.parse(body), layerType: layer?.headers.get('content-type') };
}

test('a new database is filled whole, also after a kill halfway, and never again once staff have emptied it', async () => {
  const env = { DATA_DIR: scratchFolder(), SAMPLE_MODELS: '3', PORT: '0' };
  const killed = spawnCli([], env);
  await until(() => existsSync(path.join(env.DATA_DIR, 'media')), 'the first sample picture');
  killed.child.kill('SIGKILL');
  // The drawing process shares the output pipes, so this also waits until it has noticed and gone.
  await killed.exited;
  expect(await inFolder(env.DATA_DIR, ({ catalog }) => LIST_NAMES.flatMap((list) => catalog.list(list)))).toEqual([]);

  const filled = await catalogAfterStart(env);
  expect(filled).toMatchObject({ models: { length: 3 }, layerType: 'image/webp' });

  const remove = Object.fromEntries(LIST_NAMES.map((list) => [list, filled[list].map(({ id }) => id)]));
  await inFolder(env.DATA_DIR, ({ catalog }) => catalog.write({ remove }));
  expect(await catalogAfterStart(env)).toMatchObject({ catalogId: filled.catalogId, models: [], options: [] });
}, 300_000);

test('a database that began with no samples gets none later', async () => {
  const DATA_DIR = scratchFolder();
  await catalogAfterStart({ DATA_DIR, SAMPLE_MODELS: '0' });
  expect((await catalogAfterStart({ DATA_DIR })).options).toEqual([]);
});
