import fc from 'fast-check';
import { anyCustomSize, anyShop, everyOptionChoice, SEEDED } from '../../testing/arbitraries';
import { plainDoor, smallIndex } from '../../testing/shop';
import { doorPath, reconcileDoor, modelFaults, resolveDoor, wantedByParams } from '..';

const index = smallIndex();
const verona = { modelId: 'verona', glassId: 'satin' };
const custom = (widthMm, heightMm) => ({ ...verona, widthMm, heightMm, isCustomSize: true });

test.each([
  [{ modelId: 'gone' }, 'model_removed'],
  [{ colorId: 'flat' }, 'color_unavailable'],
  [{ casingId: 'gone' }, 'casing_unavailable'],
  [{ decorId: 'none' }, 'decor_unavailable'],
  [{ glassId: 'satin' }, 'glass_unavailable'],
  [{ ...verona, glassId: null }, 'glass_unavailable'],
  [{ widthMm: 810 }, 'size_unavailable'],
  [{ isCustomSize: true }, 'custom_size_not_allowed'],
  [custom(499, 2000), 'width_range'],
  [custom(1201, 2000), 'width_range'],
  [custom(800.5, 2000), 'width_range'],
  [custom(800, 1799), 'height_range'],
  [custom(800, 2401), 'height_range'],
  [custom(500, 1800), undefined],
  [custom(1200, 2400), undefined],
])('%j gives %s', (change, fault) => {
  expect(resolveDoor(plainDoor(change), index).fault).toBe(fault);
});

test('defaults are the first of each list and the first size', () => {
  expect(reconcileDoor(index.models.get('verona'), index)).toMatchObject({ choice: plainDoor(verona), replaced: [] });
});

test('a model that names an option of the wrong kind is refused', () => {
  expect(modelFaults({ ...index.models.get('neva'), colorIds: ['flat'] }, index)).toEqual({
    colorIds: 'option_unknown',
  });
});

const anyWish = fc
  .tuple(fc.constantFrom(...everyOptionChoice), fc.option(anyCustomSize))
  .map(([ids, size]) => plainDoor({ ...ids, ...size, isCustomSize: size !== null }));

test('mending gives a valid door, and replaces something only when the wish was invalid', () => {
  fc.assert(
    fc.property(anyShop, anyWish, (shop, wish) => {
      const mended = reconcileDoor(shop.model, shop.index, wish);
      fc.pre(mended !== null);
      expect(resolveDoor(mended.choice, shop.index).ok).toBe(true);
      expect(mended.replaced.length === 0).toBe(resolveDoor(wish, shop.index).ok);
    }),
    SEEDED,
  );
});

test('a link reopens the same door', () => {
  fc.assert(
    fc.property(anyWish, (door) => {
      const url = new URL(doorPath(door), 'http://shop.example');
      const params = { modelId: url.pathname.split('/')[2], ...Object.fromEntries(url.searchParams) };
      expect({ modelId: params.modelId, ...wantedByParams(params) }).toEqual(door);
    }),
    SEEDED,
  );
});

test('a damaged link names what it could not keep', () => {
  const wanted = wantedByParams({ modelId: 'neva', color: 'pink', size: 'big' });
  expect(reconcileDoor(index.models.get('neva'), index, wanted).replaced).toEqual(['color', 'size']);
});
