import { LANGUAGES } from '@doors/domain';
import { existsSync, readdirSync, statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { stockService } from '../../src/services/stock';
import { startStaff } from './staff';

let staff, stock, handleAlone, filesForHandle, hadMedia;
const stored = () => readdirSync(staff.services.media.folder).map((name) => `/media/${name}`);

beforeAll(async () => {
  staff = await startStaff({ lists: {} });
  hadMedia = existsSync(staff.services.media.folder);
  handleAlone = await staff.services.stock.handleUrl();
  filesForHandle = stored();
  [stock] = await Promise.all([staff.read('stock'), staff.read('stock')]);
}, 180_000);
afterAll(() => staff.close());

test('nothing is drawn until it is asked for, and the handle does not wait for the rest', () => {
  expect(hadMedia).toBe(false);
  expect(filesForHandle).toEqual([handleAlone]);
  expect(stock.handleUrl).toBe(handleAlone);
});

test('an empty shop offers stored art, named in both languages, and its catalog stays empty', async () => {
  expect(stock.finishes.map(({ id }) => id)).toEqual(['white', 'oak', 'wenge']);
  expect(new Set(JSON.stringify(stock).match(/\/media\/[\w.]+/g))).toEqual(new Set(stored()));
  for (const list of [stock.finishes, stock.casings, stock.glasses, stock.leaves]) {
    for (const language of LANGUAGES) expect(new Set(list.map(({ name }) => name[language])).size).toBe(list.length);
  }
  const paneShapes = stock.leaves.flatMap(({ panes }) => panes.map(({ shape }) => shape));
  expect(new Set(paneShapes)).toEqual(new Set([undefined, 'arch', 'oval']));
  expect((await staff.shopper().get('/catalog')).body).toMatchObject({ models: [], options: [] });
  await staff.stranger('get', 'stock').expect(401);
});

test('a finish shows through every leaf, where its handle goes too', async () => {
  for (const { reliefUrl, handleAt } of stock.leaves) {
    const relief = sharp(await staff.services.media.readMedia(reliefUrl));
    const alpha = await relief.extractChannel('alpha').raw().toBuffer();
    expect(alpha[Math.round(handleAt.y * 1200) * 480 + Math.round(handleAt.x * 480)]).toBeLessThan(16);
  }
});

test('all of it makes records of the shop’s own, which removing the samples leaves alone', async () => {
  const create = async (list, record) => (await staff.call('post', list).send(record).expect(201)).body.id;
  const optionsFrom = (list) =>
    Promise.all(list.map(({ id, name, ...art }) => create('options', { ...art, name: name.ru, priceDelta: 0 })));
  const model = {
    collection: 'Своя',
    style: 'classic',
    basePrice: 9000,
    standardSizes: [{ widthMm: 800, heightMm: 2000 }],
    colorIds: await optionsFrom(stock.finishes),
    casingIds: await optionsFrom(stock.casings),
    glassIds: await optionsFrom(stock.glasses),
  };
  for (const { id, name, ...art } of stock.leaves) await create('models', { ...model, ...art, name: name.ru });
  expect((await staff.shopper().get('/catalog')).body.models).toHaveLength(stock.leaves.length);
  expect((await staff.read('overview')).sampleRecords).toBe(0);
});

test('after a restart it is not drawn again', async () => {
  const { meta, config, media } = staff.services;
  const changedAt = () => statSync(path.join(media.folder, path.basename(stock.handleUrl))).mtimeMs;
  const before = changedAt();
  expect(await stockService(meta, config.dataFolder).art()).toEqual(stock);
  expect(changedAt()).toBe(before);
});
