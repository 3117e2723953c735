import { readConfig } from './config';

test('the defaults keep the server on this machine, with a write limit and no built-in password', () => {
  expect(readConfig({ PORT: ' ', ADMIN_PASSWORD: '' })).toMatchObject({
    port: 3000,
    host: '127.0.0.1',
    publicUrl: 'http://127.0.0.1:3000',
    adminPassword: null,
    smtp: null,
    mailLanguage: 'en',
    trustProxy: 'local',
    rateLimitPerMinute: 60,
    sampleModels: 120,
  });
});

test.each([
  [{ HOST: '0.0.0.0', PORT: ' 8080 ' }, { publicUrl: 'http://localhost:8080' }],
  [{ HOST: '::1' }, { publicUrl: 'http://[::1]:3000' }],
  [{ PUBLIC_URL: 'HTTPS://Doors.Example/' }, { publicUrl: 'https://doors.example' }],
  [
    { MAIL_LANGUAGE: 'RU', TRUST_PROXY: 'Off' },
    { mailLanguage: 'ru', trustProxy: 0 },
  ],
  [{ SMTP_URL: 'smtp://relay.test' }, { smtp: null }],
  [
    { SMTP_URL: 'smtp://relay.test', STAFF_EMAIL: 'a@shop.test; b@shop.test' },
    { smtp: { staff: ['a@shop.test', 'b@shop.test'], sender: 'a@shop.test' } },
  ],
  [
    { SMTP_URL: 'smtps://bot%40shop.test:x@mail.test', STAFF_EMAIL: 'a@shop.test' },
    { smtp: { sender: 'bot@shop.test' } },
  ],
])('%o is read', (env, expected) => {
  expect(readConfig(env)).toMatchObject(expected);
});

test('one error names every bad setting, and shows no value', () => {
  const bad = {
    PORT: '70000',
    HOST: 'localhost:3000',
    SMTP_URL: 'user:secret@mail.test',
    STAFF_EMAIL: 'staff',
    PUBLIC_URL: 'doors.example',
    MAIL_LANGUAGE: 'de',
    TRUST_PROXY: 'true',
    RATE_LIMIT_PER_MINUTE: '-1',
    SAMPLE_MODELS: '1.5',
    SAMPLE_LANGUAGE: 'rus',
    APPLE_APP_ID: 'com.example.doors',
    ANDROID_PACKAGE: 'doors',
    ANDROID_CERT_SHA256: 'AB:CD',
  };
  for (const name of Object.keys(bad)) expect(() => readConfig(bad)).toThrow(`${name} must be`);
  expect(() => readConfig(bad)).not.toThrow('secret');
  expect(() => readConfig({ PUBLIC_URL: 'https://doors.example/shop' })).toThrow('no path');
});

test('no password makes another host of SMTP_URL', () => {
  const smtpWith = (password) =>
    readConfig({ SMTP_URL: `smtps://a@shop.test:${password}@mail.test`, STAFF_EMAIL: 'a@shop.test' }).smtp;
  for (const password of ['2027#x', '#', 'x#y#', '2027%2Fx'])
    expect(new URL(smtpWith(password).url).host).toBe('mail.test');
  for (const password of ['2027/x', '2027?x', 'x/y']) expect(() => smtpWith(password)).toThrow('write / as %2F');
});

test('half of the Android settings is refused', () => {
  expect(() => readConfig({ ANDROID_PACKAGE: 'com.example.doors' })).toThrow('must be set together');
});
