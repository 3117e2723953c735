import fc from 'fast-check';
import { renderCasing, renderDoorPicture, renderLeaf } from './door-picture';
import { fromSvg, toPixels } from './pixels';
import { stageDoor } from './placement';

const svg = (content, width = 100, height = 100) => fromSvg(content, { width, height }).png().toBuffer();

const LAYERS = {
  red: () => svg('<rect width="100" height="100" fill="#f00"/>'),
  grey: () =>
    fromSvg('<rect width="9" height="4" fill="#808080"/>', { width: 9, height: 4 })
      .toColourspace('b-w')
      .jpeg()
      .toBuffer(),
  blueOverGreen: () =>
    svg('<rect width="100" height="50" fill="#00f"/><rect y="50" width="100" height="50" fill="#0f0"/>'),
  yellowFoot: () => svg('<rect y="90" width="100" height="10" fill="#ff0"/>'),
  shadedRight: () => svg('<rect x="90" width="10" height="100" opacity=".5"/>'),
  whiteLever: () => svg('<rect x="50" y="40" width="45" height="20" fill="#fff"/>'),
  // The outer 50 mm of a 100 mm casing are white. The black opening must never show.
  whiteRim: () =>
    svg(
      '<path d="M25 2100V25H975V2100" fill="none" stroke="#fff" stroke-width="50"/><rect x="110" y="110" width="780" height="1990"/>',
      1000,
      2100,
    ),
};
const readMedia = (url) => LAYERS[url]();

const LOOK = {
  widthMm: 800,
  heightMm: 2000,
  casingMm: 100,
  panes: [
    { x: 0.25, y: 0.1, width: 0.5, height: 0.2 },
    { x: 0.25, y: 0.4, width: 0.5, height: 0.2 },
  ],
  colorUrl: 'red',
  glassUrl: 'blueOverGreen',
  decorUrl: 'yellowFoot',
  reliefUrl: 'shadedRight',
  casingUrl: 'whiteRim',
  handleUrl: 'whiteLever',
  handleAt: { x: 0.1, y: 0.7 },
  leaves: 1,
  mirrored: false,
};
const SIZE = { width: 500, height: 640 };
const RED = [255, 0, 0];
const BLUE = [0, 0, 255];
const GREEN = [0, 255, 0];
const WHITE = [255, 255, 255];

async function reader(picture) {
  const { data, raw } = await toPixels(await picture);
  const at = (x, y) => {
    const start = (Math.floor(y) * raw.width + Math.floor(x)) * raw.channels;
    return [...data.subarray(start, start + raw.channels)];
  };
  return { ...raw, at };
}

/** Reads a door's picture by millimetres from the leaf's top left corner. */
async function doorReader(look) {
  const { at } = await reader(renderDoorPicture(look, readMedia, SIZE));
  const { left, top, scale } = stageDoor(look, SIZE);
  return (x, y) => at(left + (look.casingMm + x) * scale, top + (look.casingMm + y) * scale);
}

test('layers stack in order, and one sheet of glass runs behind both panes', async () => {
  const at = await doorReader(LOOK);
  expect(at(400, 400)).toEqual([0, 0, 255]);
  expect(at(400, 700)).toEqual(RED);
  expect(at(400, 1000)).toEqual([0, 255, 0]);
  expect(at(400, 1900)).toEqual([255, 255, 0]);
  expect(at(770, 1900).map((value) => Math.round(value / 16))).toEqual([8, 8, 0]);
});

test.each([
  [500, 1800],
  [800, 2000],
  [1200, 2400],
])('the casing keeps its width around a %i × %i leaf', async (widthMm, heightMm) => {
  const at = await doorReader({ ...LOOK, widthMm, heightMm });
  const rim = [at(-75, 900), at(widthMm + 75, 900), at(widthMm / 2, -75), at(widthMm + 75, -75)];
  const inner = [at(-25, 900), at(widthMm + 25, 900), at(widthMm / 2, -25), at(40, 40)];
  expect(rim).toEqual(Array(4).fill([255, 255, 255]));
  expect(inner).toEqual(Array(4).fill(RED));
});

test.each([600, 1200])('the handle keeps its true size on a leaf %i wide', async (widthMm) => {
  const at = await doorReader({ ...LOOK, widthMm });
  const spindle = widthMm / 10;
  expect([-20, 20, 130, 160].map((x) => at(spindle + x, 1400))).toEqual([RED, WHITE, WHITE, RED]);
});

test('no handle is drawn on a model that marks no place for it', async () => {
  expect((await doorReader({ ...LOOK, handleAt: null }))(150, 1400)).toEqual(RED);
});

test('a mirrored door has its handle, relief and panes on the other side', async () => {
  const at = await doorReader({ ...LOOK, mirrored: true, panes: [{ x: 0.2, y: 0.1, width: 0.2, height: 0.4 }] });
  expect([at(150, 1400), at(650, 1400), at(760, 1400)]).toEqual([RED, WHITE, RED]);
  expect([at(240, 300), at(560, 300)]).toEqual([RED, BLUE]);
  expect(at(40, 700)[0]).toBeLessThan(140);
});

test('a double door has its handles at the seam', async () => {
  const at = await doorReader({ ...LOOK, leaves: 2 });
  expect([650, 760, 840, 950].map((x) => at(x, 1400))).toEqual([WHITE, RED, RED, WHITE]);
  expect([at(400, 400), at(1200, 400)]).toEqual([BLUE, BLUE]);
  for (const shaded of [40, 800, 1560]) expect(at(shaded, 700)[0]).toBeLessThan(150);
});

test('the seam shows even at a scale where it is thinner than a pixel', async () => {
  const pair = await reader(renderLeaf({ ...LOOK, leaves: 2 }, readMedia, 0.05));
  expect(pair).toMatchObject({ width: 80, height: 100 });
  expect([39, 40, 41].map((x) => pair.at(x, 35)[0] < 150)).toEqual([false, true, false]);
});

test.each([
  ['oval', [RED, RED, RED, RED]],
  ['arch', [RED, RED, GREEN, GREEN]],
  ['rectangle', [BLUE, BLUE, GREEN, GREEN]],
])('the glass follows the outline of a pane: %s', async (shape, corners) => {
  const at = await doorReader({ ...LOOK, panes: [{ x: 0.25, y: 0.1, width: 0.5, height: 0.5, shape }] });
  expect([at(215, 215), at(585, 215), at(215, 1185), at(585, 1185)]).toEqual(corners);
  expect([at(400, 215), at(215, 620), at(400, 1185)]).toEqual([BLUE, BLUE, GREEN]);
});

test('a layer may be a greyscale JPEG of any shape', async () => {
  const at = await doorReader({ ...LOOK, colorUrl: 'grey' });
  expect(at(400, 700)).toEqual([128, 128, 128]);
});

test('any door stands whole and centred in a picture of any shape', async () => {
  const between = (min, max) => fc.integer({ min, max });
  const doors = fc.record({
    widthMm: between(500, 1200),
    heightMm: between(1800, 2400),
    casingMm: between(10, 300),
    leaves: between(1, 2),
    mirrored: fc.boolean(),
    handleAt: fc.constantFrom({ x: 0, y: 0 }, { x: 1, y: 1 }),
  });
  const sizes = fc.record({ width: between(40, 200), height: between(40, 200) });
  await fc.assert(
    fc.asyncProperty(doors, sizes, async (door, size) => {
      const look = { ...LOOK, ...door, casingUrl: null };
      expect(await reader(renderDoorPicture(look, readMedia, size))).toMatchObject({ ...size, channels: 3 });
      const { casing, floorY } = stageDoor(look, size);
      expect(Math.min(casing.left, casing.top)).toBeGreaterThan(0);
      expect(Math.abs(2 * casing.left + casing.width - size.width)).toBeLessThanOrEqual(1);
      expect(casing.top + casing.height).toBe(floorY);
    }),
    { seed: 1, numRuns: 25 },
  );
});

test('the leaf alone fills its picture', async () => {
  const leaf = await reader(renderLeaf(LOOK, readMedia, 0.1));
  expect(leaf).toMatchObject({ width: 80, height: 200 });
  expect([leaf.at(0, 0), leaf.at(40, 40), leaf.at(0, 199)]).toEqual([
    [...RED, 255],
    [0, 0, 255, 255],
    [255, 255, 0, 255],
  ]);
});

test('the casing alone leaves its opening transparent', async () => {
  const casing = await reader(renderCasing(LOOK, readMedia, 0.1));
  expect(casing).toMatchObject({ width: 100, height: 210 });
  expect([9, 10, 89, 90].map((x) => casing.at(x, 209)[3])).toEqual([255, 0, 0, 255]);
});
