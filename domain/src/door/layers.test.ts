import fc from 'fast-check';
import { anyCustomSize, SEEDED } from '../../testing/arbitraries';
import { plainDoor, smallIndex } from '../../testing/shop';
import { drawDoor, lookOf, resolveDoor } from '..';

const look = lookOf(resolveDoor(plainDoor({ modelId: 'verona', glassId: 'iris', decorId: 'gold' }), smallIndex()));

test('layers stack as color, glass, decor, relief, casing', () => {
  expect([...new Set(drawDoor(look).layers.map((layer) => layer.url))]).toEqual(
    ['white', 'iris', 'gold', 'verona-relief', 'flat'].map((name) => `/media/${name}.webp`),
  );
});

test('the leaf keeps its proportions and the casing its width, with no gap or overlap', () => {
  fc.assert(
    fc.property(anyCustomSize, fc.integer({ min: 10, max: 300 }), (size, casingMm) => {
      const { leaf, width, height, layers } = drawDoor({ ...look, ...size, casingMm });
      expect(leaf).toEqual({ x: casingMm, y: casingMm, width: size.widthMm, height: size.heightMm });
      const slices = layers.filter((layer) => layer.url === look.casingUrl);
      const area = slices.reduce((sum, { clip }) => sum + clip.width * clip.height, 0);
      expect(area).toBe(width * height - leaf.width * leaf.height);
      for (const { clip, image } of slices) {
        if (clip.x !== leaf.x) expect(image.width).toBe(800 + 2 * casingMm);
        if (clip.y === 0) expect(image.height).toBe(2000 + casingMm);
        expect(image.x + image.width).toBeGreaterThanOrEqual(clip.x + clip.width - 1e-6);
        expect(image.y + image.height).toBeGreaterThanOrEqual(clip.y + clip.height - 1e-6);
      }
    }),
    SEEDED,
  );
});
