import { anOrder } from '../../domain/testing/shop';
import { post } from './support/requests';
import { openMailbox, standIn, startMail } from './support/teardown';
import { until } from './support/until';

const LOGIN = 'orders%40shop.test:p%40ss%2Fw%23rd';
/** The mailbox's certificate is self-signed. */
const TRUST = 'tls.rejectUnauthorized=false';
const TLS_FIRST = { secure: true };
const STARTTLS = { disabledCommands: [] };

/** Places an order at a shop whose mail server asks for a login. */
async function orderThrough(scheme: string, query: string, serverOptions: object, login = LOGIN) {
  const logins = [];
  const mailbox = await openMailbox({
    ...serverOptions,
    authOptional: false,
    onAuth({ username, password }, { secure }, done) {
      logins.push({ username, password, secure });
      done(password === 'mistyped' ? new Error('Invalid user or password') : null, { user: username });
    },
  });
  const SMTP_URL = `${mailbox.env.SMTP_URL.replace('smtp://', `${scheme}://${login}@`)}?${query}`;
  const shop = await standIn({ env: { ...mailbox.env, SMTP_URL } });
  startMail(shop.services);
  const { number } = (await post(shop, '/orders', anOrder())).body;
  return { shop, mailbox, logins, number };
}

test.each([
  ['smtps', TRUST, TLS_FIRST],
  ['smtp', `requireTLS=true&${TRUST}`, STARTTLS],
])('%s:// logs in over TLS, and sends from the user name', async (scheme, query, serverOptions) => {
  const { mailbox, logins, number } = await orderThrough(scheme, query, serverOptions);
  expect((await mailbox.waitFor(number)).from.value[0].address).toBe('orders@shop.test');
  expect(logins).toEqual([{ username: 'orders@shop.test', password: 'p@ss/w#rd', secure: true }]);
});

test('an address as the user name, and a password with #, @ and :, work as they are typed', async () => {
  const { mailbox, logins, number } = await orderThrough('smtp', TRUST, STARTTLS, 'orders@shop.test:2027#p@ss:w');
  await mailbox.waitFor(number);
  expect(logins).toEqual([{ username: 'orders@shop.test', password: '2027#p@ss:w', secure: true }]);
});

test('a wrong password shows as the mail server’s answer, and is itself shown nowhere', async () => {
  const { shop } = await orderThrough('smtps', TRUST, TLS_FIRST, 'orders%40shop.test:mistyped');
  const lastError = shop.services.db.sqlite.prepare('SELECT last_error FROM mail').pluck();
  expect(await until(() => lastError.get(), 'a failed attempt')).toContain('535');
  expect([lastError.get(), ...shop.logged].join()).not.toContain('mistyped');
});

test.each([
  ['an untrusted certificate', 'smtps', '', TLS_FIRST, /certificate/],
  ['no STARTTLS', 'smtp', 'requireTLS=true', {}, /STARTTLS/],
])('a server with %s gets no password, and the e-mail waits', async (_, scheme, query, serverOptions, cause) => {
  const { shop, logins } = await orderThrough(scheme, query, serverOptions);
  const lastError = shop.services.db.sqlite.prepare('SELECT last_error FROM mail').pluck();
  expect(await until(() => lastError.get(), 'a failed attempt')).toMatch(cause);
  expect([logins, shop.services.mail.unsent()]).toEqual([[], 1]);
});
