import { once } from 'node:events';
import { readFileSync } from 'node:fs';
import { request } from 'node:http';
import path from 'node:path';
import { anOrder } from '../../domain/testing/shop';
import { inFolder, runCli, serverProcess, smallShopFolder } from './support/bundled-server';
import { get, post } from './support/requests';
import { openMailbox, scratchFolder } from './support/teardown';
import { until } from './support/until';

const refusesRequests = (server) =>
  until(
    () =>
      get(server, '/health').then(
        ({ status }) => status === 503,
        () => true,
      ),
    'the server to stop listening',
  );

test('SIGTERM lets a request in flight finish', async () => {
  const DATA_DIR = await smallShopFolder();
  const server = await serverProcess({ DATA_DIR });
  const order = anOrder();
  const headers = { 'Content-Type': 'application/json', Expect: '100-continue' };
  const sending = request(`${server.url}/orders`, { method: 'POST', headers });
  await once(sending, 'continue');

  const stopped = server.stop('SIGTERM');
  await refusesRequests(server);
  const [response] = await once(sending.end(JSON.stringify(order)), 'response');
  expect(response.statusCode).toBe(201);
  expect(await stopped).toBe(0);
  expect(await inFolder(DATA_DIR, ({ orders }) => orders.find(order.id))).toMatchObject({ total: 12_000 });
});

test('e-mails wait for SMTP settings, and SIGTERM lets the one in hand finish', async () => {
  const DATA_DIR = await smallShopFolder();
  const unset = await serverProcess({ DATA_DIR });
  expect(unset.output()).toContain('e-mails wait in the queue');
  await post(unset, '/orders', anOrder());
  await unset.stop();

  const mailbox = await openMailbox();
  const release = mailbox.hold();
  const server = await serverProcess({ DATA_DIR, ...mailbox.env });
  await until(() => mailbox.arrived === 1, 'the e-mail to arrive');
  const stopped = server.stop('SIGTERM');
  await refusesRequests(server);
  release();
  await stopped;
  expect(await inFolder(DATA_DIR, ({ mail }) => mail.unsent())).toBe(0);
});

test('the database waits for the disk on every commit', async () => {
  const pragmas = await inFolder(scratchFolder(), ({ db }) => [
    db.sqlite.pragma('journal_mode'),
    db.sqlite.pragma('synchronous'),
  ]);
  expect(pragmas).toEqual([[{ journal_mode: 'wal' }], [{ synchronous: 2 }]]);
});

test('a bad setting and a port in use are each explained in a line', async () => {
  const DATA_DIR = await smallShopFolder();
  expect(await runCli([], { DATA_DIR, PORT: 'eighty' })).toEqual({
    code: 1,
    output: expect.stringMatching(/^PORT must.*\n$/),
  });
  const { port } = new URL((await serverProcess({ DATA_DIR })).url);
  expect(await runCli([], { DATA_DIR: scratchFolder(), PORT: port })).toEqual({
    code: 1,
    output: expect.stringMatching(/^.*port is in use.*\n$/),
  });
});

test('a second server is kept out of a data folder that is in use', async () => {
  const DATA_DIR = await smallShopFolder();
  await serverProcess({ DATA_DIR });
  expect(await runCli([], { DATA_DIR, PORT: '0' })).toEqual({
    code: 1,
    output: expect.stringContaining('Another server'),
  });
});

test('a database from a newer release is refused and left as it is', async () => {
  const DATA_DIR = await smallShopFolder();
  await inFolder(DATA_DIR, ({ db }) => db.sqlite.pragma('user_version = 999'));
  const bytes = () => readFileSync(path.join(DATA_DIR, 'shop.sqlite'));
  const before = bytes();
  expect(await runCli([], { DATA_DIR, PORT: '0' })).toEqual({
    code: 1,
    output: expect.stringContaining('newer release'),
  });
  expect(bytes().equals(before)).toBe(true);
});
