import sharp from 'sharp';
import { fromSvg } from '../../src/pictures/pixels';
import { doorPhoto } from '../support/door-photos';
import { plainPicture, startStaff, type Staff } from './staff';

let staff: Staff;
beforeAll(async () => void (staff = await startStaff()));
afterAll(() => staff.close());

const uploaded = async (picture: sharp.Sharp, purpose = 'picture') =>
  (await staff.upload(await picture.png().toBuffer(), purpose).expect(201)).body.url;

const made = async (path: string, body: object) => (await staff.call('post', path).send(body).expect(201)).body;

async function pixelsOf(url: string) {
  const picture = sharp(await staff.services.media.readMedia(url)).ensureAlpha();
  const { data, info } = await picture.raw().toBuffer({ resolveWithObject: true });
  return (x: number, y: number) => [...data.subarray(4 * (y * info.width + x)).subarray(0, 4)];
}

test('staff mark a right-handed photo as they see it, and get the marks back mirrored', async () => {
  const { picture, leaf } = await doorPhoto({ handle: 'right' });
  const pane = { x: 0.2, y: 0.1, width: 0.3, height: 0.4, shape: 'arch', rise: 0.2 };
  const imageUrl = await uploaded(picture);
  const reply = await made('reliefs', { imageUrl, leaf, handleAt: { x: 0.92, y: 0.515 }, panes: [pane] });
  expect(reply).toEqual({
    reliefUrl: expect.stringMatching(/^\/media\/\w+\.webp$/),
    leaf,
    handleAt: { x: 0.08, y: 0.515 },
    panes: [{ ...pane, x: 0.5 }],
    mirrored: true,
    grain: expect.any(Number),
  });
  expect(await made('reliefs', { imageUrl, handleAt: null })).toMatchObject({ handleAt: null, mirrored: false });
});

test('a request for a relief names what is wrong with it', async () => {
  const imageUrl = await uploaded(plainPicture(400, 300));
  for (const [body, error, fields] of [
    [{ imageUrl }, 'door_not_found', { leaf: 'required' }],
    [{}, 'invalid', { imageUrl: 'required' }],
    [{ imageUrl: '/media/0123456789abcdef0123.webp' }, 'invalid', { imageUrl: 'file_unknown' }],
    [{ imageUrl, leaf: { x: 0.5, y: 0, width: 0.6, height: 1 } }, 'invalid', { leaf: 'too_big' }],
  ] as const) {
    await staff.call('post', 'reliefs').send(body).expect(422, { error, fields });
  }
});

test('a finish has the picked color', async () => {
  const pixel = (await pixelsOf((await made('finishes', { color: '#336699' })).url))(240, 500);
  [0x33, 0x66, 0x99, 255].forEach((channel, at) => expect(Math.abs(pixel[at] - channel)).toBeLessThan(6));
  await staff.call('post', 'finishes').send({ color: '"/><script' }).expect(422);
});

test('a finish from a patch is evenly lit, and fills the leaf', async () => {
  const lit =
    '<linearGradient id="g" x2="0" y2="1"><stop stop-color="#C89664"/><stop offset="1" stop-color="#785A3C"/></linearGradient>';
  const photo = fromSvg(
    `${lit}<rect width="400" height="400" fill="blue"/><rect width="200" height="400" fill="url(#g)"/>`,
    { width: 400, height: 400 },
  );
  const request = { imageUrl: await uploaded(photo), patch: { x: 0.05, y: 0, width: 0.3, height: 1 } };
  const pixelAt = await pixelsOf((await made('finishes', request)).url);
  for (const [red] of [pixelAt(5, 60), pixelAt(240, 600), pixelAt(475, 1140)])
    expect(Math.abs(red - 160)).toBeLessThan(8);
});

test('a relief is flipped', async () => {
  const layerUrl = await uploaded(fromSvg('<rect width="10" height="100"/>', { width: 40, height: 100 }), 'relief');
  const pixelAt = await pixelsOf((await made('flippedLayers', { layerUrl })).url);
  expect([pixelAt(5, 50)[3], pixelAt(35, 50)[3]]).toEqual([0, 255]);
});

test('a handle is cut from its background, turned to the right and put on its spindle', async () => {
  const shapes =
    '<rect width="600" height="400" fill="#fff"/><circle cx="448" cy="150" r="52"/><rect x="200" y="134" width="248" height="32"/>';
  const pixelAt = await pixelsOf(await uploaded(fromSvg(shapes, { width: 600, height: 400 }), 'handle'));
  const isSolid = ([x, y]: number[]) => pixelAt(x, y)[3] > 200;
  expect(
    [
      [160, 160],
      [160, 140],
      [275, 160],
    ].every(isSolid),
  ).toBe(true);
  expect(
    [
      [120, 160],
      [275, 140],
      [295, 160],
    ].some(isSolid),
  ).toBe(false);
});

test.each(['relief', 'casing', 'decor', 'handle'])('an opaque %s is refused when it is uploaded', async (kind) => {
  const { status, body } = await staff.upload(await plainPicture().jpeg().toBuffer(), kind);
  expect([status, body.error]).toEqual([422, `opaque_${kind}`]);
});

test('an opaque picture cannot be saved as a layer over the finish, though one that is stored stays valid', async () => {
  const opaque = await uploaded(plainPicture().extend({ top: 5, right: 5, background: '#0000' }), 'layer');
  const [model] = staff.catalog.list('models');
  const option = (kind: string) => `options/${staff.catalog.list('options').find((one) => one.kind === kind)!.id}`;
  for (const [path, field, fault] of [
    [`models/${model.id}`, 'reliefUrl', 'opaque_relief'],
    [option('casing'), 'layerUrl', 'opaque_casing'],
    [option('decor'), 'layerUrl', 'opaque_decor'],
    ['products/lever', 'layerUrl', 'opaque_handle'],
  ]) {
    expect((await staff.edit(path, { [field]: opaque })).body.fields).toEqual({ [field]: fault });
  }
  expect((await staff.edit(option('color'), { layerUrl: opaque })).status).toBe(200);

  staff.catalog.put('models', { ...model, reliefUrl: opaque });
  expect((await staff.edit(`models/${model.id}`, { name: 'Renamed' })).body).toMatchObject({
    name: 'Renamed',
    reliefUrl: opaque,
  });
});
