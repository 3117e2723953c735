import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries';
import { isEmail, normalisePhone } from '..';

test.each([
  ['+7 (921) 123-45-67', '+79211234567'],
  ['8\u00a0921\u00a0123.45.67', '+79211234567'],
  ['\u202a+7 921 123‑45‑67\u202c', '+79211234567'],
  ['79211234567', '+79211234567'],
  ['812 123-45-67', '+78121234567'],
  ['+7 921 123-45-6', null],
  ['+8 921 123-45-67', null],
  ['+1 212 555 0100', null],
  ['+47 1234 5678', null],
  ['99211234567', null],
  ['call 9211234567', null],
])('the phone %s reads as %s', (typed, phone) => {
  expect(normalisePhone(typed)).toBe(phone);
});

test('prefixes and separators never change the number', () => {
  const digits = fc.array(fc.nat(9), { minLength: 10, maxLength: 10 });
  const gaps = fc.array(fc.constantFrom('', ' ', '\u00a0', '-', '–', '.', '(', ')'), { minLength: 10, maxLength: 10 });
  fc.assert(
    fc.property(fc.constantFrom('', '7', '8', '+7'), digits, gaps, (prefix, number, between) => {
      const typed = prefix + number.map((digit, at) => between[at] + digit).join('');
      expect(normalisePhone(typed)).toBe(`+7${number.join('')}`);
    }),
    SEEDED,
  );
});

test.each([
  ['anna+doors@shop.example', true],
  ['анна@пример.рф', true],
  ['anna@shop', false],
  ['a@b.example, c@d.example', false],
  ['a@b.example\r\nBcc: c@d.example', false],
])('%j is an e-mail address: %s', (text, valid) => {
  expect(isEmail(text)).toBe(valid);
});
