import { Directory, File, Paths } from 'expo-file-system';
import { responseOf } from '@/testing/http-fetch';
import { settle } from '@/testing/phone';
import { eventually, withShopAndPhone } from '@/testing/shop-and-phone';
import { doorItem } from '@/testing/state';

const scene = withShopAndPhone();
const keptNames = () => new Directory(Paths.document, 'media').list().map((file) => file.name);
const picture = async (path) => responseOf(200, `bytes of ${path}`, { 'content-type': 'image/webp' });

beforeAll(() => jest.spyOn(console, 'warn').mockImplementation(() => undefined));

function serveMedia(reply) {
  const { phone } = scene;
  const working = phone.network;
  phone.network = (path, init) => (path.startsWith('/media/') ? reply(path) : working(path, init));
}

test('a picture comes from the server until it is kept, and from its file after a restart', async () => {
  serveMedia(picture);
  let app = scene.phone.launch();
  expect(app.mediaUri('/media/a.webp')).toMatch(/^http:.*\/media\/a.webp$/);
  app.keepMedia(['/media/a.webp', null, '/media/a.webp']);
  await settle();

  app = scene.phone.launch();
  app.keepMedia(['/media/a.webp']);
  await settle();
  expect(new File(app.mediaUri('/media/a.webp')).textSync()).toBe('bytes of /media/a.webp');
  expect(scene.phone.requests.filter((path) => path.startsWith('/media'))).toHaveLength(1);
});

test('a Wi-Fi login page or a 404 is not kept as a picture', async () => {
  serveMedia(async (path) => responseOf(path.includes('gone') ? 404 : 200, '<html>', { 'content-type': 'text/html' }));
  scene.phone.launch().keepMedia(['/media/a.webp', '/media/gone.webp']);
  await settle();
  expect(keptNames()).toEqual([]);
});

test('what could not be fetched is fetched with the next request', async () => {
  let online = false;
  serveMedia((path) => (online ? picture(path) : Promise.reject(new TypeError('Network request failed'))));
  const app = scene.phone.launch();
  app.keepMedia(['a', 'b', 'c'].map((name) => `/media/${name}.webp`));
  await settle();
  online = true;
  app.keepMedia([]);
  await settle();
  expect(keptNames().sort()).toEqual(['a.webp', 'b.webp', 'c.webp']);
});

test('a picture that arrives cut off is not kept, and is fetched again', async () => {
  let body = 'half';
  serveMedia(async () => responseOf(200, body, { 'content-type': 'image/webp', 'content-length': '9' }));
  const app = scene.phone.launch();
  app.keepMedia(['/media/a.webp']);
  await settle();
  expect(keptNames()).toEqual([]);
  body = 'the whole';
  app.keepMedia([]);
  await settle();
  expect(new File(app.mediaUri('/media/a.webp')).textSync()).toBe('the whole');
});

test('a kept file that fails to load is dropped, but not for a failure of the network', async () => {
  serveMedia(picture);
  const app = scene.phone.launch();
  const remote = app.mediaUri('/media/a.webp');
  app.keepMedia(['/media/a.webp']);
  await settle();
  app.dropBrokenMedia('/media/a.webp', remote);
  expect(keptNames()).toEqual(['a.webp']);
  app.dropBrokenMedia('/media/a.webp', app.mediaUri('/media/a.webp'));
  expect([keptNames(), app.mediaUri('/media/a.webp')]).toEqual([[], remote]);
});

test('pictures are kept ahead up to about 30 MB, also over a restart, and one that is asked for always', async () => {
  serveMedia(async () => responseOf(200, Buffer.alloc(1_000_000), { 'content-type': 'image/webp' }));
  const reliefs = Array.from({ length: 50 }, (_, n) => `/media/${n}.webp`);
  scene.phone.launch().keepMediaAhead(reliefs);
  await settle();
  const app = scene.phone.launch();
  app.keepMediaAhead(reliefs);
  app.keepMedia(['/media/49.webp']);
  await settle();
  expect(keptNames()).toEqual(expect.arrayContaining(['0.webp', '29.webp', '49.webp']));
  expect(keptNames().length).toBeLessThan(35);
});

test("every option and relief is kept unasked, the shopper's removed model too, and unused files go", async () => {
  serveMedia(picture);
  const app = scene.phone.launch();
  app.keepMedia(['/media/old.webp']);
  await app.saveDesign(doorItem({ modelId: 'line' }), 'Hall');
  scene.server.catalog.remove('models', 'line');
  const options = scene.server.catalog.list('options').flatMap(({ id }) => [`${id}.webp`, `${id}-swatch.webp`]);
  await eventually(() => {
    jest.advanceTimersByTime(100);
    expect(keptNames().sort()).toEqual(
      [...options, 'line-relief.webp', 'neva-relief.webp', 'verona-relief.webp', 'verona.webp'].sort(),
    );
  });
});
