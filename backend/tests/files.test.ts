import { mkdirSync, readdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import request from 'supertest';
import { scratchFolder, standIn } from './support/teardown';

const SCRIPT = '/_expo/static/js/web/index-0a1b.js';
const BUILD = { 'web/index.html': 'app', [`web${SCRIPT}`]: 'run();'.repeat(500), 'admin/index.html': 'admin' };

async function shopWithBuild(env = {}) {
  const distDir = scratchFolder();
  for (const [name, content] of Object.entries(BUILD)) {
    mkdirSync(path.dirname(path.join(distDir, name)), { recursive: true });
    writeFileSync(path.join(distDir, name), content);
  }
  return request((await standIn({ distDir, env })).url);
}

test('screen paths give the app, /admin gives the admin page, and a missing file is a 404', async () => {
  const site = await shopWithBuild();
  for (const screen of ['/', '/doors/neva/configure?color=oak', '/my-orders', '/administrator']) {
    await site.get(screen).expect(200, 'app').expect('Content-Type', /html/).expect('Cache-Control', 'no-cache');
  }
  for (const page of ['/admin', '/admin/']) await site.get(page).expect(200, 'admin');
  for (const missing of ['/old.js', '/assets/font', '/admin/old.js', '/media/x']) await site.get(missing).expect(404);
});

test('a hashed file is compressed and cached for ever, and the page is revalidated', async () => {
  const site = await shopWithBuild();
  const script = await site
    .get(SCRIPT)
    .expect('Content-Encoding', 'gzip')
    .expect('Cache-Control', /immutable/);
  expect(script.text).toBe(BUILD[`web${SCRIPT}`]);
  await site
    .get('/')
    .set('If-None-Match', (await site.get('/')).headers.etag)
    .expect(304);
});

test('pages may load from no other host, and insist on HTTPS only where the shop has it', async () => {
  const { headers } = await (await shopWithBuild()).get('/');
  expect(headers['content-security-policy']).toContain("default-src 'self'");
  expect(headers['content-security-policy']).not.toMatch(/https?:|\*|upgrade-insecure|unsafe-eval/);
  expect(headers['strict-transport-security']).toBeUndefined();
  await (
    await shopWithBuild({ PUBLIC_URL: 'https://doors.test' })
  )
    .get('/')
    .expect('Strict-Transport-Security', /max-age/);
});

test('other origins may call the public routes and not the admin API', async () => {
  const site = await shopWithBuild();
  const asking = { Origin: 'http://localhost:8081', 'Access-Control-Request-Method': 'POST' };
  await site.options('/orders').set(asking).expect(204).expect('Access-Control-Allow-Origin', '*');
  expect((await site.options('/admin/api/session').set(asking)).headers['access-control-allow-origin']).toBeUndefined();
});

test('media is named by its content, cached for ever and never served as a page', async () => {
  const { url, services } = await standIn();
  const bytes = Buffer.from('<script>1</script>');
  const saved = await Promise.all([1, 2, 3].map(() => services.media.saveMedia(bytes, 'webp')));
  expect(readdirSync(services.media.folder).map((name) => `/media/${name}`)).toEqual([...new Set(saved)]);
  expect(await services.media.saveMedia(Buffer.from('other'), 'webp')).not.toBe(saved[0]);

  await request(url)
    .get(saved[0])
    .expect(200, bytes)
    .expect('Content-Type', 'image/webp')
    .expect('X-Content-Type-Options', 'nosniff')
    .expect('Content-Security-Policy', /sandbox/)
    .expect('Cache-Control', /immutable/);
  await request(url).get(saved[0]).set('Range', 'bytes=900-').expect(416).expect('Cache-Control', 'no-store');

  writeFileSync(path.join(services.media.folder, 'page.html'), bytes);
  await request(url).get('/media/page.html').expect(404);
  await expect(services.media.readMedia('/media/../shop.sqlite')).rejects.toThrow();
});
