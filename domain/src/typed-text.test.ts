import fc from 'fast-check';
import { SEEDED } from '../testing/arbitraries';
import { foldText, formatRoubles, readMillimetres, readRoubles, readSignedRoubles } from '.';

test.each([
  ['13 500', 13_500],
  [' 13\u202f500 ₽', 13_500],
  ['13,500 руб.', 13_500],
  ['12 500,00', 12_500],
  ['12500.00', 12_500],
  ['12,500.00', 12_500],
  ['12.500,00 рублей', 12_500],
  ['12 500,000', 12_500],
  ['₽ 836.00', 836],
  ['7419.999999999999', 7420],
  ['12 500,50', null],
  ['12,500,00', null],
  ['836.000', null],
  ['1000+', null],
  ['13,5', null],
  ['13.500', null],
  ['0,500', null],
  ['1 35', null],
  ['-5', null],
  ['', null],
])('the price %j reads as %s', (typed, value) => {
  expect(readRoubles(typed)).toBe(value);
});

test.each([
  ['-500', -500],
  ['− 1 500,00 ₽', -1500],
  ['+300', 300],
  ['-0', 0],
  ['--5', null],
])('the signed price %j reads as %s', (typed, value) => {
  expect(readSignedRoubles(typed)).toBe(value);
});

test.each([
  ['2 070', 2070],
  ['890 ММ', 890],
  ['89 cm', null],
  ['2.07', null],
])('the length %j reads as %s', (typed, value) => {
  expect(readMillimetres(typed)).toBe(value);
});

test('a printed price reads back as itself', () => {
  fc.assert(
    fc.property(fc.nat(), fc.constantFrom('en', 'ru'), (price, language) => {
      expect(readRoubles(formatRoubles(price, language))).toBe(price);
    }),
    SEEDED,
  );
});

test('folding drops accents but keeps й', () => {
  expect(foldText('  CÓRDOBA   Мойка Ёж')).toBe('cordoba мойка еж');
});
