import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries';
import { plainDoor, smallCatalog, smallIndex } from '../../testing/shop';
import { adviseSize, openingMisfits, reconcileDoor, sizeForOpening, sizeOf } from '..';

const { settings, models } = smallCatalog();
const [neva, line, verona] = models;
const anySize = { ...verona, allowsDouble: true };
const standard = (widthMm, heightMm, leaves = 1) => ({ widthMm, heightMm, leaves, isCustomSize: false });
const custom = (...size) => ({ ...standard(...size), isCustomSize: true });

test.each([
  [880, 2050, neva, { kind: 'standard', size: standard(800, 2000) }],
  [900, 2080, verona, { kind: 'standard', size: standard(800, 2000) }],
  [1300, 2070, neva, { kind: 'standard', size: standard(600, 2000, 2) }],
  [1300, 2070, anySize, { kind: 'standard', size: standard(600, 2000, 2) }],
  [1300, 2070, verona, { kind: 'custom', size: custom(1200, 2000) }],
  [950, 2060, verona, { kind: 'custom', size: custom(850, 2000) }],
  [885, 2200, verona, { kind: 'custom', size: custom(800, 2120) }],
  [580, 1850, verona, { kind: 'custom', size: custom(500, 1800) }],
  [1401, 2070, anySize, { kind: 'custom', size: custom(651, 2000, 2) }],
  [1290, 2200, anySize, { kind: 'custom', size: custom(600, 2120, 2) }],
  [901, 2070, neva, { kind: 'no_custom_size', needed: custom(801, 2000), nearest: standard(800, 2000) }],
  [1490, 2070, line, { kind: 'no_double', needed: custom(700, 2000, 2), nearest: standard(900, 2000) }],
  [579, 2070, verona, { kind: 'out_of_range', needed: custom(499, 2000), nearest: standard(600, 2000) }],
])('an opening of %i × %i, case %#', (widthMm, heightMm, model, advice) => {
  expect(adviseSize(model, { widthMm, heightMm }, settings)).toEqual(advice);
});

test('an advised door can be ordered and fits, and is custom only when no standard one does', () => {
  const anyOpening = fc.record({
    widthMm: fc.integer({ min: 580, max: 2500 }),
    heightMm: fc.oneof(fc.integer({ min: 1850, max: 2480 }), fc.integer({ min: 2040, max: 2090 })),
  });
  const standards = [1, 2].flatMap((leaves) => anySize.standardSizes.map((size) => ({ ...size, leaves })));
  fc.assert(
    fc.property(anyOpening, (opening) => {
      const fits = (door) => Object.keys(openingMisfits({ ...door, opening }, settings)).length === 0;
      const { size } = adviseSize(anySize, opening, settings);
      expect(sizeOf(reconcileDoor(anySize, smallIndex(), size).choice)).toEqual(size);
      expect(fits(size)).toBe(true);
      expect(size.isCustomSize).toBe(!standards.some(fits));
    }),
    SEEDED,
  );
});

test('half an opening already picks a size, and none gives the default', () => {
  const sizeFor = (widthMm) => sizeForOpening(neva, { widthMm, heightMm: null, wallMm: 120 }, settings);
  expect(sizeFor(680)).toEqual(standard(600, 2000));
  expect(sizeFor(1020)).toEqual(standard(900, 2000));
  expect(sizeFor(null)).toEqual(sizeOf(plainDoor()));
});
