import { GRAINY_FROM, WHOLE_AREA } from '@doors/domain';
import sharp from 'sharp';
import { doorJpeg, doorPhoto, HANDLE_AT, type PhotoPlan } from '../../tests/support/door-photos';
import { runPictureJob, stopJobs } from '../jobs';
import { recodePicture } from '../pictures/decoding';

afterAll(stopJobs);

// In Jest's own sandbox every use of `Math` is slow, and a relief would take a minute.
const reliefOf = async (file: Buffer, marks = {}) =>
  runPictureJob('makeRelief', await recodePicture(file, 'picture'), marks);

function expectNear(found: object | null | undefined, truth: object, within: number) {
  for (const [name, value] of Object.entries(truth)) {
    if (typeof value === 'number') expect([name, Math.abs(found?.[name] - value) < within]).toEqual([name, true]);
  }
}

/** The strongest opacity, of 255, in a part of a relief. */
async function strongestIn(layer: Buffer, left: number, top: number, width: number, height: number) {
  const alpha = await sharp(layer).extract({ left, top, width, height }).extractChannel('alpha').raw().toBuffer();
  return alpha.reduce((most, value) => Math.max(most, value));
}

const noise = (width: number, height: number, sigma: number) =>
  sharp({ create: { width, height, channels: 3, background: 'grey', noise: { type: 'gaussian', mean: 128, sigma } } });

test.each<[string, PhotoPlan]>([
  ['cropped to its casing', {}],
  ['white on white, with wide margins', { margin: 500 }],
  ['with narrow margins', { margin: 40, finish: 'oak' }],
  ['on grey, with the handle on the right', { margin: 250, background: '#9A9CA0', finish: 'oak', handle: 'right' }],
  ['cut out', { margin: 200, background: '#00000000', finish: 'wenge' }],
  ['as a bare leaf', { casingMm: 0, leaf: 'threePanel' }],
  ['in a thumbnail', { scale: 0.2, leaf: 'shaker' }],
])('the leaf and the handle are found in a door %s', async (_, plan) => {
  const { picture, leaf } = await doorPhoto(plan);
  const relief = await reliefOf(await picture.png({ compressionLevel: 0 }).toBuffer());
  expectNear(relief.leaf, leaf, 0.03);
  expectNear(relief.handleAt, HANDLE_AT, 0.025);
  expect([relief.mirrored, relief.panes]).toEqual([plan.handle === 'right', []]);
  expect(relief.layer.length).toBeLessThan(50_000);
});

test('a CMYK photo that lies on its side, as a camera stores it, gives the same door', async () => {
  const { picture, leaf } = await doorPhoto({ margin: 200, finish: 'oak' });
  const sideways = sharp(await picture.rotate(270).jpeg().toBuffer()).withMetadata({ orientation: 6 });
  const relief = await reliefOf(await sideways.toColourspace('cmyk').withIccProfile('cmyk').jpeg().toBuffer());
  expectNear(relief.leaf, leaf, 0.03);
  expectNear(relief.handleAt, HANDLE_AT, 0.025);
});

test.each(['white', 'oak'] as const)(
  'a relief from a %s door holds its mouldings, and neither handle nor grain',
  async (finish) => {
    const { layer, grain } = await reliefOf(await doorJpeg({ finish }));
    expect(await sharp(layer).metadata()).toMatchObject({ width: 480, height: 1200 });
    expect(await strongestIn(layer, 200, 70, 80, 50)).toBeGreaterThan(50);
    expect(await strongestIn(layer, 0, 300, 2, 10)).toBeGreaterThan(80);
    expect(await strongestIn(layer, 15, 590, 50, 60)).toBeLessThan(finish === 'oak' ? 30 : 12);
    expect(await strongestIn(layer, 160, 180, 160, 420)).toBeLessThan(12);
    expect(await strongestIn(layer, 0, 0, 480, 1200)).toBeLessThanOrEqual(0.6 * 255);
    expect(grain > GRAINY_FROM).toBe(finish === 'oak');
  },
);

test.each(['halfLight', 'archLight', 'ovalLight', 'sixLight', 'sideStrip'] as const)(
  'the panes of a right-handed %s door are suggested, mirrored and left clear',
  async (leaf) => {
    const { picture, panes } = await doorPhoto({ leaf, finish: 'oak', handle: 'right' });
    const relief = await reliefOf(await picture.jpeg().toBuffer());
    expect(relief.panes).toHaveLength(panes.length);
    for (const pane of panes) {
      const found = relief.panes.find(({ x, y }) => Math.hypot(x - pane.x, y - pane.y) < 0.05);
      expectNear(found, pane, 0.03);
      expect(found?.shape).toBe(pane.shape);
      const [x, y] = [(pane.x + pane.width / 2) * 480, (pane.y + pane.height / 2) * 1200].map(Math.round);
      expect(await strongestIn(relief.layer, x - 20, y - 60, 40, 120)).toBe(0);
    }
  },
);

test.each([
  ['a blank sheet shaped like a door', noise(400, 1000, 0)],
  ['noise', noise(400, 900, 40)],
  ['a landscape', noise(900, 600, 10).blur(20)],
  ['one pixel', noise(1, 1, 0)],
])('%s has no door in it', async (_, picture) => {
  await expect(reliefOf(await picture.png().toBuffer())).rejects.toMatchObject({ code: 'door_not_found' });
});

test('any picture within any guides gives a relief under 100 KB', async () => {
  const blotches = await sharp(await noise(160, 400, 90).png().toBuffer())
    .resize(480, 1200)
    .png()
    .toBuffer();
  const halfPlain = await sharp(blotches).extend({ bottom: 1300, background: 'grey' }).png().toBuffer();
  for (const leaf of [WHOLE_AREA, { x: 0.9999, y: 0.9999, width: 0.0001, height: 0.0001 }]) {
    const { layer, grain } = await reliefOf(halfPlain, { leaf, panes: [] });
    expect([layer.length < 100_000, Number.isFinite(grain)]).toEqual([true, true]);
  }
  const allGlass = await reliefOf(blotches, { leaf: WHOLE_AREA, panes: [WHOLE_AREA], handleAt: { x: 0.5, y: 1 } });
  expect(await strongestIn(allGlass.layer, 0, 0, 480, 1200)).toBe(0);
});
