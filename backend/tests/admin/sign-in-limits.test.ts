import { PASSWORD, staffForEachTest } from './staff';

const staff = staffForEachTest();

/** As a proxy on this machine passes it on. */
const signInFrom = (addresses: string, password: string) => staff.signIn(password).set('X-Forwarded-For', addresses);

async function guessesAllowed(count: number, addressesOf: (at: number) => string) {
  const replies = await Promise.all(Array.from({ length: count }, (_, at) => signInFrom(addressesOf(at), 'mistyped')));
  return replies.filter(({ status }) => status === 401).length;
}

test('behind a local proxy only the person who mistypes waits, whatever address they claim', async () => {
  expect(await guessesAllowed(12, (at) => `198.51.100.${at}, 192.0.2.1`)).toBe(10);
  await signInFrom('192.0.2.1', PASSWORD).expect(429);
  await signInFrom('192.0.2.2', PASSWORD).expect(200);
});

test('by default no other machine is taken for a proxy', () => {
  const trusts = staff.app.get('trust proxy fn');
  const local = ['127.0.0.1', '::1', '::ffff:127.0.0.1'];
  expect([...local, '192.0.2.1', '10.127.0.1', '::1:2'].filter((address) => trusts(address, 0))).toEqual(local);
  expect(trusts('127.0.0.1', 1)).toBe(false);
});

test('many addresses together get fifty guesses, and staff who are signed in go on working', async () => {
  expect(await guessesAllowed(55, (at) => `192.0.2.${at}`)).toBe(50);
  const refused = await signInFrom('192.0.2.200', PASSWORD).expect(429);
  expect(Number(refused.get('Retry-After'))).toBeGreaterThan(0);
  await staff.call('get', 'orders').expect(200);
}, 120_000);

test('the log says who signed in, failed to and signed out, and holds no password', async () => {
  await signInFrom('192.0.2.1', 'mistyped').expect(401);
  await signInFrom('192.0.2.2', PASSWORD).expect(200);
  await staff.call('delete', 'session').expect(200);
  const log = staff.logged.join('\n');
  expect(log).toMatch(
    /Wrong staff password from 192.0.2.1\n.*Staff signed in from 192.0.2.2\n.*Staff signed out from 127/s,
  );
  for (const password of ['mistyped', PASSWORD]) expect(log).not.toContain(password);
});
