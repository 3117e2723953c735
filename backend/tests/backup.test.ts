import { existsSync, readdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { anOrder } from '../../domain/testing/shop';
import { inFolder, runCli, serverProcess, smallShopFolder } from './support/bundled-server';
import { get, post } from './support/requests';
import { scratchFolder } from './support/teardown';

test('a backup taken under load restores orders, media, secrets and the mail queue, and phones reload', async () => {
  const DATA_DIR = await smallShopFolder();
  const picture = await inFolder(DATA_DIR, ({ meta, media }) => {
    meta.set('secret', 'kept');
    return media.saveMedia(Buffer.from('picture'), 'webp');
  });
  const live = await serverProcess({ DATA_DIR });
  const order = anOrder();
  const receipt = (await post(live, '/orders', order)).body;
  const before = (await get(live, '/catalog')).body;

  const backup = path.join(scratchFolder(), 'night');
  let outcome;
  void runCli(['backup', backup], { DATA_DIR }).then((result) => (outcome = result));
  while (!outcome) expect((await post(live, '/orders', anOrder())).status).toBe(201);
  expect(outcome.code).toBe(0);
  expect(readdirSync(backup)).toEqual(['media', 'shop.sqlite']);

  const target = scratchFolder();
  expect((await runCli(['restore', backup], { DATA_DIR: target })).code).toBe(0);
  await inFolder(target, ({ meta, mail, db }) => {
    expect(meta.get('secret')).toBe('kept');
    expect(mail.unsent()).toBe(db.sqlite.prepare('SELECT count(*) FROM orders').pluck().get());
  });

  const restored = await serverProcess({ DATA_DIR: target });
  const after = (await get(restored, `/catalog?since=${before.updatedAt}`)).body;
  expect(after).toMatchObject({ full: true, models: before.models });
  expect(after.catalogId).not.toBe(before.catalogId);
  expect(await post(restored, '/orders', order)).toMatchObject({ status: 200, body: receipt });
  expect(await (await fetch(restored.url + picture)).text()).toBe('picture');
});

test('neither command overwrites anything', async () => {
  const [one, other] = [await smallShopFolder(), await smallShopFolder()];
  const bytes = () => [one, other].map((folder) => readFileSync(path.join(folder, 'shop.sqlite'), 'hex'));
  const before = bytes();
  for (const command of ['backup', 'restore']) {
    expect(await runCli([command, other], { DATA_DIR: one })).toEqual({
      code: 1,
      output: expect.stringContaining('not empty'),
    });
  }
  expect(bytes()).toEqual(before);
});

test('a missing or damaged backup is named, and leaves the folder free for a good one', async () => {
  const backup = await smallShopFolder();
  const file = path.join(backup, 'shop.sqlite');
  const good = readFileSync(file);
  const DATA_DIR = path.join(scratchFolder(), 'data');
  expect((await runCli(['restore', scratchFolder()], { DATA_DIR })).output).toContain('There is no shop.sqlite');
  expect(existsSync(DATA_DIR)).toBe(false);

  for (const bytes of [good.subarray(0, good.length / 2), Buffer.from('not a database'.repeat(100))]) {
    writeFileSync(file, bytes);
    expect(await runCli(['restore', backup], { DATA_DIR })).toEqual({
      code: 1,
      output: expect.stringContaining('damaged'),
    });
  }
  writeFileSync(file, good);
  expect((await runCli(['restore', backup], { DATA_DIR })).code).toBe(0);
});

test('a backup without its media is refused, unless the records are wanted all the same', async () => {
  const backup = await smallShopFolder();
  const coverUrl = await inFolder(backup, async ({ catalog, media }) => {
    const url = await media.saveMedia(Buffer.from('picture'), 'webp');
    catalog.write({
      put: { news: [{ id: 'sale', title: 'Sale', date: '2027-01-01', body: 'Now on', coverUrl: url }] },
    });
    return url;
  });
  expect((await runCli(['restore', backup], { DATA_DIR: scratchFolder() })).code).toBe(0);

  rmSync(path.join(backup, 'media'), { recursive: true });
  const DATA_DIR = scratchFolder();
  expect(await runCli(['restore', backup], { DATA_DIR })).toEqual({
    code: 1,
    output: expect.stringContaining(coverUrl),
  });
  expect(readdirSync(DATA_DIR)).toEqual([]);
  expect((await runCli(['restore', backup, '--allow-missing-media'], { DATA_DIR })).code).toBe(0);
});

test('reset-password in a folder that holds no shop is refused, and makes none', async () => {
  const DATA_DIR = path.join(scratchFolder(), 'data');
  expect(await runCli(['reset-password'], { DATA_DIR })).toEqual({
    code: 1,
    output: expect.stringContaining(`There is no shop.sqlite in ${DATA_DIR}`),
  });
  expect(existsSync(DATA_DIR)).toBe(false);
});
