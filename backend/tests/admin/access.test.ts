import jwt from 'jsonwebtoken';
import { staffRoutes } from '../../src/routes/admin';
import { PASSWORD, staffForEachTest, startStaff, type Method } from './staff';

const staff = staffForEachTest();

const METHODS: Method[] = ['get', 'post', 'put', 'delete'];

const everyCall = () =>
  ['/session', '/unknown', ...Object.keys(staffRoutes(staff.services))].flatMap((route) =>
    METHODS.map((method) => ({ method, path: route.slice(1).replace(':id', 'neva') })),
  );

const cookieOf = (response) => response.get('Set-Cookie')[0];

afterEach(() => jest.restoreAllMocks());

test('every route but signing in is closed without the cookie', async () => {
  const calls = everyCall().filter(({ method, path }) => method !== 'post' || path !== 'session');
  expect(calls.length).toBeGreaterThan(100);
  for (const { method, path } of calls) {
    const { status, body } = await staff.stranger(method, path);
    expect([method, path, status, body]).toEqual([method, path, 401, { error: 'unauthorized', fields: {} }]);
  }
});

test('a cookie that this server did not issue opens nothing', async () => {
  const tokens = [
    '',
    'x',
    'j:{"a":1}',
    jwt.sign({ jti: 'a' }, 'other'),
    jwt.sign({ jti: 'a' }, '', { algorithm: 'none' }),
  ];
  for (const token of tokens) await staff.stranger('get', 'orders').set('Cookie', `staff_session=${token}`).expect(401);
});

test('a session ends after twelve hours', async () => {
  jest.spyOn(Date, 'now').mockReturnValue(Date.now() + 12 * 3_600_000 + 1000);
  await staff.call('get', 'session').expect(401);
});

test('signing out ends that session for good, and no other', async () => {
  const other = cookieOf(await staff.signIn()).split(';')[0];
  await staff.call('delete', 'session').expect(200);
  await staff.call('get', 'session').expect(401);
  await staff.stranger('get', 'session').set('Cookie', other).expect(200);
});

test('the cookie is httpOnly and SameSite=Strict, and Secure under HTTPS', async () => {
  const plain = cookieOf(await staff.signIn());
  expect(plain).toMatch(/; Path=\/admin;.*; HttpOnly; SameSite=Strict$/);

  for (const env of [{ PUBLIC_URL: 'https://doors.example.com' }, { TRUST_PROXY: '1' }]) {
    const secure = await startStaff({ env });
    const response = await secure.signIn().set('X-Forwarded-Proto', 'https');
    await secure.close();
    expect(cookieOf(response)).toContain('; Secure');
  }
});

test('every write from another origin is refused, cookie or not', async () => {
  const foreign = [
    { Origin: 'https://example.com' },
    { Origin: 'http://127.0.0.1:1' },
    { Origin: 'null' },
    { 'Sec-Fetch-Site': 'cross-site' },
  ];
  const writes = everyCall().filter(({ method }) => method !== 'get');
  for (const [at, { method, path }] of writes.entries()) {
    const { status, body } = await staff.call(method, path).set(foreign[at % foreign.length]);
    expect([method, path, status, body.error]).toEqual([method, path, 403, 'wrong_origin']);
  }
  await staff.call('delete', 'models/neva').set('Origin', staff.url).expect(200);
});

test('another origin is given no leave to read a reply', async () => {
  const response = await staff.call('get', 'orders').set('Origin', 'https://example.com');
  expect(response.get('Access-Control-Allow-Origin')).toBeUndefined();
  expect(response.get('Cache-Control')).toBe('no-store');
});

test('after ten wrong passwords even the right one has to wait', async () => {
  const attempts = await Promise.all(Array.from({ length: 14 }, (_, n) => staff.signIn(`wrong ${n}`)));
  expect(attempts.filter(({ body }) => body.error === 'wrong_password')).toHaveLength(10);
  const refused = await staff.signIn(PASSWORD).expect(429);
  expect(Number(refused.get('Retry-After'))).toBeGreaterThan(0);
  await staff.call('get', 'session').expect(200);
});
