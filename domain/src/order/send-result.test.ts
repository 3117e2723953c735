import { orderReceiptSchema } from './order';
import { readAnswer, retryDelayMs } from './send-result';

const id = '0b1f6f0e-52c1-4a52-9d0e-0f6f3a1d2c3b';
const receipt = { id, number: '270106-4827', status: 'submitted', total: 12_000 };
const NOW = Date.parse('2027-01-06T10:00:00Z');
const reply = (status, body = undefined, retryAfter = null) => ({ status, body, retryAfter });
const retryAfter = (notBeforeMs) => ({ kind: 'retry', notBeforeMs });
const unanswered = { kind: 'unanswered' };

test.each([
  ['a new order', reply(201, receipt), { kind: 'accepted', receipt }],
  ['a repeat', reply(200, receipt), { kind: 'accepted', receipt }],
  ['no connection', 'unreachable', retryAfter(0)],
  ['a 502', reply(502), retryAfter(0)],
  ['a 504', reply(504), retryAfter(0)],
  ['a 429 with seconds', reply(429, { error: 'too_many' }, '30'), retryAfter(30_000)],
  ['a 503 with a date', reply(503, undefined, 'Wed, 06 Jan 2027 10:02:00 GMT'), retryAfter(120_000)],
  ['a Retry-After in the past', reply(503, undefined, 'Wed, 06 Jan 2027 09:00:00 GMT'), retryAfter(0)],
  ['a Retry-After of years', reply(503, undefined, '99999999999'), retryAfter(3_600_000)],
  ['no answer in time', 'timeout', unanswered],
  ['a 500', reply(500, { error: 'internal' }), unanswered],
  ['a Wi-Fi login page', reply(200), retryAfter(0)],
  ['a Wi-Fi login page with its own status', reply(511), retryAfter(0)],
  ['a redirect', reply(302), retryAfter(0)],
  ["a proxy's 403 page", reply(403), retryAfter(0)],
  ["a proxy's 409 page", reply(409), retryAfter(0)],
  ["another order's receipt", reply(200, { ...receipt, id: id.replace('0b', '1b') }), retryAfter(0)],
  ['a 409', reply(409, { error: 'conflict' }), { kind: 'conflict' }],
  ['a 413', reply(413, { error: 'too_large' }), { kind: 'refused', fields: {} }],
  [
    'a 422, with a code from a later server',
    reply(422, { error: 'invalid', fields: { phone: 'phone_invalid', 'lines.0': 'out_of_stock' } }),
    { kind: 'refused', fields: { phone: 'phone_invalid', 'lines.0': 'invalid' } },
  ],
])('%s', (_, answer, expected) => {
  expect(readAnswer(answer, id, orderReceiptSchema, NOW)).toEqual(expected);
});

test('retries slow down to once a minute, and never come before Retry-After', () => {
  const failures = [1, 2, 3, 6, 5000];
  expect(failures.map((count) => retryDelayMs(count, 0, 0))).toEqual([1000, 2000, 4000, 30_000, 30_000]);
  expect(failures.map((count) => retryDelayMs(count, 0, 1))).toEqual([2000, 4000, 8000, 60_000, 60_000]);
  expect(retryDelayMs(1, 90_000, 0)).toBe(90_000);
});
