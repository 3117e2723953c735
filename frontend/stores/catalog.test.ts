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

test.each([
  ['a Wi-Fi login page', () => '<html>Sign in</html>'],
  ['a reply with one bad record', (reply) => JSON.stringify({ ...reply, options: [{ id: 'half' }] })],
])('%s changes nothing', async (_, bodyOf) => {
  const app = await launched();
  const { loaded } = state(app);
  reprice('neva', 1);
  scene.phone.network = async () => responseOf(200, bodyOf(scene.server.catalog.reply()));
  await refreshed(app);
  expect(state(app)).toMatchObject({ offline: true });
  expect(state(app).loaded).toBe(loaded);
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

test('damage deep in a large cache is found after opening, and everything is fetched again', async () => {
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
  await launched();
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
