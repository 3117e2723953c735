import { indexById } from '@doors/domain';
import { smallCatalog } from '@doors/domain/testing/shop';
import fc from 'fast-check';
import { File, Paths } from 'expo-file-system';
import { responseOf } from '@/testing/http-fetch';
import { eventually, withShopAndPhone } from '@/testing/shop-and-phone';
import { doorItem } from '@/testing/state';

const scene = withShopAndPhone();
const cacheFile = (name = 'catalog.json') => new File(Paths.document, name);
const state = (app) => app.useCatalogStore.getState();
const prices = (app) => state(app).loaded.catalog.models.map((model) => [model.id, model.basePrice]);
const catalogRequests = () => scene.phone.requests.filter((path) => path.startsWith('/catalog'));
const reprice = (id, basePrice) =>
  scene.server.catalog.put('models', { ...scene.server.catalog.get('models', id), basePrice });
const logged = () => jest.mocked(console.warn).mock.calls.join('\n');

beforeEach(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));
afterEach(() => jest.restoreAllMocks());

async function refreshed(app) {
  let done = false;
  void app.refreshCatalog().then(() => (done = true));
  await eventually(() => {
    if (!done) jest.advanceTimersByTime(20);
    expect(done).toBe(true);
  });
  return app;
}
const launched = (options?) => refreshed(scene.phone.launch(options));

test('a first launch without a network has no catalog, and finds the server by itself later', async () => {
  scene.server.setMode({ offline: true });
  const app = await launched();
  expect(state(app)).toMatchObject({ loaded: null, offline: true });
  scene.server.setMode();
  jest.advanceTimersByTime(10_000);
  await eventually(() => {
    jest.advanceTimersByTime(1);
    expect(state(app)).toMatchObject({ loaded: expect.anything(), offline: false });
  });
});

test('the cached catalog shows before the server has answered', async () => {
  await launched();
  scene.phone.network = () => new Promise(() => undefined);
  const app = scene.phone.launch();
  await eventually(() => expect(prices(app)).toHaveLength(3));
});

test('an unchanged refresh asks only for changes, and gives screens nothing to repaint', async () => {
  const app = await launched();
  const { loaded } = state(app);
  await refreshed(app);
  expect(state(app).loaded).toBe(loaded);
  expect(catalogRequests()).toEqual(['/catalog', `/catalog?since=${encodeURIComponent(loaded.catalog.updatedAt)}`]);
});

test('two edits in one millisecond, and a deletion, reach the phone and its cache', async () => {
  const app = await launched();
  const clock = jest.spyOn(Date, 'now').mockReturnValue(Date.now());
  reprice('neva', 13_000);
  await refreshed(app);
  reprice('line', 15_000);
  scene.server.catalog.remove('models', 'verona');
  await refreshed(app);
  clock.mockRestore();

  scene.server.setMode({ offline: true });
  const expected = [
    ['neva', 13_000],
    ['line', 15_000],
  ];
  expect([prices(app), prices(await launched())]).toEqual([expected, expected]);
});

test('changes from another database are not merged: everything is loaded again', async () => {
  const app = await launched();
  const { server, phone } = scene;
  server.catalog.remove('models', 'line');
  server.catalog.renewId();
  const working = phone.network;
  const increment = JSON.stringify(server.catalog.reply(server.catalog.reply().updatedAt));
  phone.network = async (path, init) => (path.includes('since') ? responseOf(200, increment) : working(path, init));
  await refreshed(app);
  expect(prices(app).map(([id]) => id)).toEqual(['neva', 'verona']);
});

test('a Wi-Fi login page changes nothing', async () => {
  const app = await launched();
  const { loaded } = state(app);
  scene.phone.network = async () => responseOf(200, '<html>Sign in</html>');
  await refreshed(app);
  expect(state(app)).toMatchObject({ offline: true });
  expect(state(app).loaded).toBe(loaded);
});

test('a record or a setting that fails its schema is left out and logged, and nothing is downloaded twice', async () => {
  const { phone, server } = scene;
  const working = phone.network;
  phone.network = async (path, init) => {
    const text = await (await working(path, init)).text();
    return responseOf(
      200,
      text.replace(/"basePrice":(14300|777)/, '"basePrice":"ask"').replace('"priceCovers":""', '"priceCovers":7'),
    );
  };
  const app = await launched();
  expect(prices(app).map(([id]) => id)).toEqual(['neva', 'verona']);
  expect(state(app).loaded.catalog.settings).toEqual(server.catalog.reply().settings);
  expect(logged()).toMatch(/models\/line.*basePrice/);

  reprice('neva', 13_000);
  reprice('verona', 777);
  await refreshed(app);
  expect(state(app).offline).toBe(false);
  expect([prices(app), prices(await launched())]).toEqual([[['neva', 13_000]], [['neva', 13_000]]]);
  expect(catalogRequests().filter((path) => path === '/catalog')).toHaveLength(1);
});

test('a damaged cache is fetched again, and takes nothing else with it', async () => {
  await (await launched()).addToBasket(doorItem(), 3);
  cacheFile().write(cacheFile().textSync().slice(0, 500));
  const app = await launched();
  expect(catalogRequests()).toEqual(['/catalog', '/catalog']);
  expect(prices(app)).toHaveLength(3);
  expect(app.currentShopper().basket).toMatchObject([{ quantity: 3 }]);
});

test.each([
  ['while writing the new file', () => cacheFile('catalog.next.json').write('{"writtenBy":')],
  ['between removing the old file and moving the new', () => cacheFile().moveSync(cacheFile('catalog.next.json'))],
])('an app killed %s still has a catalog', async (_, leaveFiles) => {
  await launched();
  leaveFiles();
  scene.server.setMode({ offline: true });
  expect(prices(await launched())).toHaveLength(3);
});

test('5,000 models, well over 2 MB, cache and reopen', async () => {
  const { catalog } = scene.server;
  const neva = { ...catalog.get('models', 'neva'), description: 'A panelled door. '.repeat(20) };
  catalog.write({ put: { models: Array.from({ length: 4997 }, (_, n) => ({ ...neva, id: `m${n}` })) } });
  await launched();
  expect(cacheFile().size).toBeGreaterThan(3_000_000);
  scene.server.setMode({ offline: true });
  expect(prices(await launched())).toHaveLength(5000);
});

test('one changed record writes a few kilobytes, and a change to every record is written in small pieces', async () => {
  const { catalog } = scene.server;
  const range = (basePrice) =>
    Array.from({ length: 2000 }, (_, n) => ({ ...catalog.get('models', 'neva'), id: `m${n}`, basePrice }));
  catalog.write({ put: { models: range(10_000) } });
  const app = await launched();
  const write = jest.spyOn(File.prototype, 'write');
  const written = () => write.mock.calls.map(([text]) => text.length);

  reprice('m7', 11_000);
  await refreshed(app);
  expect(written().reduce((sum, length) => sum + length)).toBeLessThan(5_000);

  catalog.write({ put: { models: range(12_500) } });
  await refreshed(app);
  expect(Math.max(...written())).toBeLessThan(cacheFile().size / 9);
  reprice('m8', 9_000);
  await refreshed(app);
  scene.server.setMode({ offline: true });
  expect(prices(await launched())).toEqual(catalog.list('models').map((model) => [model.id, model.basePrice]));
});

test('after any run of edits, deletions and restarts, the cache holds what the server does', async () => {
  const { catalog } = scene.server;
  const neva = { ...catalog.get('models', 'neva'), description: 'A long story. '.repeat(350).trim() };
  let app = await launched();
  for (const [step, n] of fc.sample(fc.tuple(fc.nat(5), fc.nat(5)), { seed: 1, numRuns: 50 })) {
    if (step === 0) app = await launched();
    else if (step === 1) catalog.remove('models', `m${n}`);
    else catalog.put('models', { ...neva, id: `${step > 3 ? 'm' : 'lasting'}${n}`, basePrice: 10_000 + step });
    await refreshed(app);
  }
  scene.server.setMode({ offline: true });
  expect(state(await launched()).loaded.index.models).toEqual(indexById(catalog.reply().models));
});

test('a catalog that release 1.0.0 cached opens offline with the new defaults, and is then fetched again', async () => {
  const ADDED = /^(hidden|article|allowsDouble|handleAt|handleUrl|perDoor|perLeaf|wallMm|offeredWithDoor|priceCovers)$/;
  const before = (name, value) => (ADDED.test(name) || (name === 'layerUrl' && !value) ? undefined : value);
  cacheFile().write(JSON.stringify({ writtenBy: '1.0.0', catalog: smallCatalog() }, before));
  scene.server.setMode({ offline: true });
  const app = await launched({ version: '1.1.0' });
  const models = smallCatalog().models.map((model) => ({ ...model, allowsDouble: false }));
  expect(state(app).loaded.catalog).toEqual({ ...smallCatalog(), models });
  scene.server.setMode();
  await refreshed(app);
  expect(catalogRequests().at(-1)).toBe('/catalog');
});

test("Home's highlights show without the catalog: the kept ones, or else the server's", async () => {
  const { phone } = scene;
  const working = phone.network;
  const early = async (network) => {
    phone.network = network;
    const app = phone.launch();
    const { loadHighlights, useHighlightsStore } = require('./highlights');
    loadHighlights();
    await eventually(() => expect(useHighlightsStore.getState().highlights?.door.id).toBe('verona'));
    expect(state(app).loaded).toBeNull();
  };
  const hang = () => new Promise(() => undefined);
  await early((path, init) => (path === '/highlights' ? working(path, init) : hang()));
  phone.network = working;
  await launched();
  cacheFile().delete();
  await early(hang);
});

test('damage deep in a large cache is found, and everything is fetched again', async () => {
  const { catalog } = scene.server;
  catalog.write({
    put: { models: Array.from({ length: 500 }, (_, n) => ({ ...catalog.get('models', 'neva'), id: `m${n}` })) },
  });
  await launched();
  cacheFile().write(cacheFile().textSync().replace('"id":"m450"', '"id":null'));
  expect(prices(await launched())).toContainEqual(['m450', 12_000]);
  expect(catalogRequests()).toEqual(['/catalog', '/catalog']);
});

test('a cache that lacks a newer field opens with its default, and is fetched again', async () => {
  await launched({ version: '0.9.0' });
  cacheFile().write(cacheFile().textSync().replaceAll(',"panes":[]', ''));
  scene.server.setMode({ offline: true });
  expect(state(await launched()).loaded.catalog.models[0].panes).toEqual([]);
  expect(new Set(catalogRequests())).toEqual(new Set(['/catalog']));
});

test('the minimum version is compared as semver, and an updated app loads everything again', async () => {
  const { catalog } = scene.server;
  catalog.write({ settings: { ...catalog.settings, minAppVersion: '1.10.0' } });
  expect(state(await launched({ version: '1.9.0' })).tooOld).toBe(true);
  expect(state(await launched({ version: '1.10.0' })).tooOld).toBe(false);
  expect(catalogRequests()).toEqual(['/catalog', '/catalog']);
});

test('an app too old to read the catalog still learns that it must update', async () => {
  scene.phone.network = async () => responseOf(200, '{"minAppVersion":"2.0.0","doors":[]}');
  expect(state(await launched()).tooOld).toBe(true);
});
