import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries';
import { smallCatalog } from '../../testing/shop';
import { adviseSize, customSizeFaults, openingFor, within } from '..';

const { settings, models } = smallCatalog();
const [neva, , verona] = models;
const size = (widthMm, heightMm) => ({ widthMm, heightMm });

test.each([
  [neva, size(880, 2060), { kind: 'standard', size: size(800, 2000) }],
  [neva, size(890, 2070), { kind: 'standard', size: size(800, 2000) }],
  [neva, size(891, 2070), { kind: 'no_custom_size', needed: size(801, 2000), nearest: size(800, 2000) }],
  [verona, size(1000, 2200), { kind: 'custom', size: size(910, 2130) }],
  [verona, size(580, 1860), { kind: 'custom', size: size(500, 1800) }],
  [verona, size(579, 2070), { kind: 'out_of_range', needed: size(499, 2000), nearest: size(600, 2000) }],
  [verona, size(1291, 2070), { kind: 'out_of_range', needed: size(1201, 2000), nearest: size(900, 2000) }],
])('advice %#', (model, opening, advice) => {
  expect(adviseSize(model, opening, settings)).toEqual(advice);
});

test('a suggested leaf can be made and fits the opening', () => {
  const anyOpening = fc.record({
    widthMm: fc.integer({ min: 580, max: 1290 }),
    heightMm: fc.integer({ min: 1860, max: 2470 }),
  });
  fc.assert(
    fc.property(anyOpening, (opening) => {
      const leaf = adviseSize(verona, opening, settings).size;
      const { width, height } = openingFor(leaf, settings);
      expect(customSizeFaults(leaf)).toEqual({});
      expect([within(opening.widthMm, width), within(opening.heightMm, height)]).toEqual([true, true]);
    }),
    SEEDED,
  );
});
