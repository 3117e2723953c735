import { Directory, File, Paths } from 'expo-file-system';
import { responseOf } from '@/testing/http-fetch';
import { settle } from '@/testing/phone';
import { eventually, withShopAndPhone } from '@/testing/shop-and-phone';
import { doorItem } from '@/testing/state';

const scene = withShopAndPhone();
const keptNames = () => new Directory(Paths.document, 'media').list().map((file) => file.name);
const picture = async (path) => responseOf(200, `bytes of ${path}`, { 'content-type': 'image/webp' });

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

test("options and the shopper's doors are kept unasked, even a removed model, and unused files go", async () => {
  serveMedia(picture);
  const app = scene.phone.launch();
  app.keepMedia(['/media/old.webp']);
  await app.saveDesign(doorItem({ modelId: 'line' }), 'Hall');
  scene.server.catalog.remove('models', 'line');
  const options = scene.server.catalog.list('options').flatMap(({ id }) => [`${id}.webp`, `${id}-swatch.webp`]);
  await eventually(() => {
    jest.advanceTimersByTime(100);
    expect(keptNames().sort()).toEqual([...options, 'line-relief.webp'].sort());
  });
});
