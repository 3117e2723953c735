import { standIn } from './support/teardown';

const FINGERPRINT = Array(32).fill('AB').join(':');
const env = {
  APPLE_APP_ID: 'AB12CD34EF.com.example.doors',
  ANDROID_PACKAGE: 'com.example.doors',
  ANDROID_CERT_SHA256: `${FINGERPRINT}, ${'ab'.repeat(32)}`,
};

const ask = (shop, file) => fetch(`${shop.url}/.well-known/${file}`, { redirect: 'error' });

test('iOS is told to open the app for its screens, and never for the admin page, files or the API', async () => {
  const response = await ask(await standIn({ env }), 'apple-app-site-association');
  expect(response.headers.get('content-type')).toContain('application/json');
  const [{ appIDs, components }] = (await response.json()).applinks.details;
  expect(appIDs).toEqual([env.APPLE_APP_ID]);

  const opensApp = (path) => components.some((rule) => new RegExp(`^${rule['/'].replace('*', '.*')}$`).test(path));
  const screens = ['/', '/doors', '/doors/neva-1/configure', '/systems/roto', '/my-orders'];
  const others = ['/admin', '/admin/api/orders', '/media/patent.pdf', '/catalog', '/orders'];
  expect([...screens, ...others].filter(opensApp)).toEqual(screens);
});

test('Android is told the package and each signing certificate', async () => {
  expect(await (await ask(await standIn({ env }), 'assetlinks.json')).json()).toEqual([
    {
      relation: ['delegate_permission/common.handle_all_urls'],
      target: {
        namespace: 'android_app',
        package_name: 'com.example.doors',
        sha256_cert_fingerprints: [FINGERPRINT, FINGERPRINT],
      },
    },
  ]);
});

test('without the settings there are no such files', async () => {
  const shop = await standIn();
  for (const file of ['apple-app-site-association', 'assetlinks.json'])
    expect((await ask(shop, file)).status).toBe(404);
});
