import { FIELD_CODES } from '@doors/domain';
import fc from 'fast-check';
import { once } from 'node:events';
import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { gzipSync } from 'node:zlib';
import { anOrder, plainDoor } from '../../domain/testing/shop';
import { aMessage, get, post } from './support/requests';
import { scratchFolder, standIn } from './support/teardown';

const attachment = () => ({
  systemId: 's',
  systemName: 'S',
  measurements: {},
  door: { name: 'D', choice: plainDoor() },
});
const VALID = { '/orders': anOrder, '/feedback': () => ({ ...aMessage(), attachment: attachment() }) };

function expectNamedFault({ status, body }) {
  expect(Math.floor(status / 100)).toBe(4);
  expect(Object.keys(body)).toEqual(['error', 'fields']);
  const codes = Object.values(body.fields);
  expect(codes.length > 0 || body.error === 'not_found').toBe(true);
  for (const code of codes) expect(FIELD_CODES).toContain(code);
}

/** Every place in a JSON value, as its holder and key. */
const placesIn = (value): [any, string][] =>
  value && typeof value === 'object'
    ? Object.keys(value).flatMap((key) => [[value, key] as [any, string], ...placesIn(value[key])])
    : [];

describe.each(Object.entries(VALID))('POST %s', (route, valid) => {
  test('refuses random bytes and random JSON by name', async () => {
    const shop = await standIn();
    const body = fc.oneof(fc.uint8Array({ maxLength: 300 }).map(Buffer.from), fc.jsonValue());
    const refused = fc.asyncProperty(body, async (sent) => expectNamedFault(await post(shop, route, sent)));
    await fc.assert(refused, { seed: 7, numRuns: 200 });
    expect(shop.services.mail.unsent()).toBe(0);
  });

  test('takes or refuses by name a valid body with any one value replaced', async () => {
    const shop = await standIn();
    const odd = fc.constantFrom<unknown>(
      undefined,
      '\0',
      '\ud800 a',
      '__proto__',
      2 ** 53 - 1,
      -0,
      1e308,
      'я'.repeat(9000),
    );
    let taken = 0;
    const answered = fc.asyncProperty(fc.nat(), fc.oneof(fc.jsonValue(), odd), async (at, value) => {
      const body = valid();
      const places = placesIn(body);
      const [holder, key] = places[at % places.length];
      holder[key] = value;
      const reply = await post(shop, route, body);
      if (reply.status === 201) taken += 1;
      else expectNamedFault(reply);
    });
    await fc.assert(answered, { seed: 7, numRuns: 500 });
    expect(shop.services.mail.unsent()).toBe(taken);
  });

  test('names what is wrong with the size or the encoding', async () => {
    const shop = await standIn();
    const json = Buffer.from(JSON.stringify(valid()));
    const huge = Buffer.from(JSON.stringify({ ...valid(), padding: 'x'.repeat(256 * 1024) }));
    const windows1251 = Buffer.from(json.toString().replace('Anna', '\xc0\xed\xed\xe0'), 'latin1');
    const cases: [Buffer, object, number, string][] = [
      [huge, {}, 413, 'too_large'],
      [gzipSync(huge), { 'Content-Encoding': 'gzip' }, 413, 'too_large'],
      [json.subarray(0, -1), {}, 400, 'malformed_json'],
      [windows1251, {}, 400, 'malformed_json'],
      [json, { 'Content-Encoding': 'gzip' }, 400, 'malformed_json'],
      [json, { 'Content-Encoding': 'zip' }, 415, 'bad_request'],
      [json, { 'Content-Type': 'application/json; charset=koi8-r' }, 415, 'bad_request'],
      [json, { 'Content-Type': 'text/plain' }, 415, 'bad_request'],
      [Buffer.alloc(0), {}, 422, 'invalid'],
      [Buffer.from('['.repeat(100_000) + ']'.repeat(100_000)), {}, 422, 'invalid'],
    ];
    for (const [bytes, headers, status, error] of cases) {
      const reply = await post(shop, route, bytes, headers);
      expect([reply.status, reply.body.error]).toEqual([status, error]);
      expectNamedFault(reply);
    }
    expect((await post(shop, route, Buffer.concat([Buffer.from('\ufeff'), json]))).status).toBe(201);
  });
});

test('odd URLs are answered or refused by name, never with a 5xx', async () => {
  const shop = await standIn({ distDir: scratchFolder() });
  const start = fc.constantFrom('/', '/media/', '/admin/', '/catalog?since=', '/orders?deviceId=', '/orders/');
  const piece = fc.constantFrom(
    '%',
    '%00',
    '%ff',
    '%2e',
    '..',
    '/',
    '\\',
    'a',
    '.webp',
    '[]',
    '&',
    '=',
    'x'.repeat(300),
  );
  const answered = fc.asyncProperty(start, fc.array(piece, { maxLength: 6 }), async (first, rest) => {
    // Not through fetch, which would tidy the path first.
    const [response] = await once(request(shop.url, { path: first + rest.join('') }).end(), 'response');
    const body = JSON.parse(await text(response));
    if (response.statusCode !== 200) expectNamedFault({ status: response.statusCode, body });
  });
  await fc.assert(answered, { seed: 7, numRuns: 400 });
});

test('a body that is announced as too large is refused before it is sent', async () => {
  const headers = { 'Content-Type': 'application/json', 'Content-Length': 1e9 };
  const sending = request(`${(await standIn()).url}/orders`, { method: 'POST', headers });
  sending.write('{');
  const [response] = await once(sending, 'response');
  expect(JSON.parse(await text(response)).error).toBe('too_large');
  sending.destroy();
});

test('a wrong method is told which ones work', async () => {
  const { status, headers, body } = await get(await standIn(), '/feedback');
  expect([status, headers.get('allow'), body.error]).toEqual([405, 'POST', 'method_not_allowed']);
});
