import fc from 'fast-check';
import { anyCustomSize, anyFittedDoor, SEEDED } from '../../testing/arbitraries';
import { fittedCatalog, plainDoor, smallIndex } from '../../testing/shop';
import { drawDoor, indexCatalog, lookOf, resolveDoor } from '..';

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

describe('a door with a handle', () => {
  const fitted = indexCatalog(fittedCatalog());
  const drawn = (more) => drawDoor(lookOf(resolveDoor(plainDoor(more), fitted)));
  const handles = ({ layers }) => layers.filter(({ key }) => key.endsWith('handle'));
  const middleOf = ({ image }) => image.x + image.width / 2;

  test('the chosen handle takes the place of the stock one', () => {
    expect(handles(drawn({}))).toMatchObject([{ url: '/media/stock-handle.webp' }]);
    expect(handles(drawn({ fittingIds: ['hinge', 'knob'] }))).toMatchObject([{ url: '/media/knob.webp' }]);
  });

  test('the handle is across from the hinges', () => {
    const at = (hinges) => Math.round(middleOf(handles(drawn({ hinges }))[0]));
    expect([null, 'right', 'left'].map(at)).toEqual([70 + 64, 70 + 64, 70 + 800 - 64]);
  });

  test('a pair is two mirror images in one casing, with their handles at the seam', () => {
    fc.assert(
      fc.property(anyFittedDoor, (choice) => {
        const door = drawn({ ...choice, leaves: 2 });
        const [left, right] = handles(door);
        expect(door.leaf.width).toBe(2 * choice.widthMm);
        expect(door.seam.x + door.seam.width / 2).toBe(door.width / 2);
        expect([left.mirrored, right.mirrored]).toEqual([true, false]);
        expect(middleOf(left) + middleOf(right)).toBeCloseTo(door.width);
        expect(middleOf(right) - middleOf(left)).toBeCloseTo(2 * 0.08 * choice.widthMm);
      }),
      SEEDED,
    );
  });
});

test('an oval pane is an ellipse, and an arch is one over a rectangle', () => {
  const glassOf = (more) =>
    drawDoor({ ...look, panes: [{ x: 0.25, y: 0.1, width: 0.5, height: 0.5, ...more }] })
      .layers.filter(({ url }) => url === look.glassUrl)
      .map(({ clip, oval }) => [clip.y, clip.height, Boolean(oval)]);
  expect(glassOf({ shape: 'oval' })).toEqual([[270, 1000, true]]);
  expect(glassOf({ shape: 'arch', rise: 0.2 })).toEqual([
    [270, 400, true],
    [470, 800, false],
  ]);
});
