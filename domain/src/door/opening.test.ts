import { plainDoor, smallCatalog } from '../../testing/shop';
import { openingFor, openingMisfits, readOpeningSide } from '..';

const { settings } = smallCatalog();

test.each([
  ['widthMm', ' ', { mm: null }],
  ['widthMm', '890', { mm: 890 }],
  ['heightMm', '2 070 мм', { mm: 2070 }],
  ['heightMm', '1400', { mm: 1400 }],
  ['wallMm', '40', { mm: 40 }],
  ['widthMm', '89', { mm: null, fault: 'centimetres' }],
  ['widthMm', '130', { mm: null, fault: 'centimetres' }],
  ['heightMm', '207', { mm: null, fault: 'centimetres' }],
  ['wallMm', '38', { mm: null, fault: 'centimetres' }],
  ['heightMm', '2', { mm: null, fault: 'too_small' }],
  ['wallMm', '0', { mm: null, fault: 'too_small' }],
  ['heightMm', '2,07', { mm: null, fault: 'unreadable' }],
  ['heightMm', '20700', { mm: null, fault: 'too_big' }],
])('%s typed as "%s"', (side, text, reading) => {
  expect(readOpeningSide(side, text)).toEqual(reading);
});

test('a pair needs two leaves plus one allowance', () => {
  expect(openingFor({ widthMm: 600, heightMm: 2000, leaves: 2 }, settings)).toEqual({
    width: { min: 1280, max: 1300 },
    height: { min: 2050, max: 2080 },
  });
});

test.each([
  [null, {}],
  [{ widthMm: 900, heightMm: 2050 }, {}],
  [{ widthMm: 879, heightMm: null }, { widthMm: { min: 880, max: 900 } }],
  [{ widthMm: 880, heightMm: 2081 }, { heightMm: { min: 2050, max: 2080 } }],
])('an 800 × 2000 leaf in the opening %j', (opening, misfits) => {
  expect(openingMisfits(plainDoor({ opening }), settings)).toEqual(misfits);
});
