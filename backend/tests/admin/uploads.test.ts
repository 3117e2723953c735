import { OPTION_KINDS, UPLOAD_LIMITS } from '@doors/domain';
import { PDFDocument } from 'pdf-lib';
import sharp from 'sharp';
import { plainPicture, startStaff, type Staff } from './staff';

let staff: Staff;
beforeAll(async () => void (staff = await startStaff()));
afterAll(() => staff.close());

async function stored(bytes: Buffer, purpose?: string, filename?: string) {
  const { url } = (await staff.upload(bytes, purpose, filename).expect(201)).body;
  const served = await staff.shopper().get(url).responseType('blob').expect(200);
  return { url, bytes: served.body as Buffer, headers: served.headers };
}

const firstPixel = async (bytes: Buffer) => [...(await sharp(bytes).ensureAlpha().raw().toBuffer()).subarray(0, 4)];

async function aPdf() {
  const pdf = await PDFDocument.create();
  pdf.addPage();
  return Buffer.from(await pdf.save());
}

const noise = () =>
  sharp({
    create: {
      width: 300,
      height: 300,
      channels: 3,
      background: 'grey',
      noise: { type: 'gaussian', mean: 128, sigma: 40 },
    },
  });
const firstHalf = (bytes: Buffer) => bytes.subarray(0, bytes.length / 2);

test('a phone photo with a Cyrillic name is turned upright, made smaller and stripped of its metadata', async () => {
  const photo = plainPicture(4000, 3000)
    .withMetadata({ orientation: 6 })
    .withExifMerge({ IFD0: { Artist: 'Somebody' } });
  const { url, bytes } = await stored(await photo.jpeg().toBuffer(), 'picture', 'Дверь №1 (копия).JPG');
  expect(url).toMatch(/^\/media\/[\da-f]+\.webp$/);
  const { width, height, exif, orientation } = await sharp(bytes).metadata();
  expect([width, height, exif, orientation]).toEqual([1200, 1600, undefined, undefined]);
});

test('a CMYK JPEG keeps its color', async () => {
  const cmyk = await plainPicture(40, 40, '#8a5a2b').toColourspace('cmyk').withIccProfile('cmyk').jpeg().toBuffer();
  expect((await sharp(cmyk).metadata()).space).toBe('cmyk');
  const pixel = await firstPixel((await stored(cmyk)).bytes);
  [0x8a, 0x5a, 0x2b].forEach((channel, at) => expect(Math.abs(pixel[at] - channel)).toBeLessThan(14));
});

test.each(['png', 'webp', 'tiff', 'avif'] as const)('a %s layer keeps its transparency', async (format) => {
  const layer = await plainPicture(40, 100, '#00000040')
    .toFormat(format, { lossless: true, ...(format === 'tiff' && { compression: 'lzw' }) })
    .toBuffer();
  expect((await firstPixel((await stored(layer, 'layer')).bytes))[3]).toBe(0x40);
});

test('each kind of option gets a square swatch, whatever the shape of its layer', async () => {
  for (const [width, height] of [
    [1, 1],
    [40, 100],
    [5000, 1],
  ]) {
    const { url } = await stored(await plainPicture(width, height).png().toBuffer(), 'layer');
    for (const kind of OPTION_KINDS) {
      const { body } = await staff.call('post', 'swatches').send({ layerUrl: url, kind }).expect(201);
      const swatch = await sharp(await staff.services.media.readMedia(body.url)).metadata();
      expect(swatch.width).toBe(swatch.height);
    }
  }
});

test('a document is a PDF, stored as it came, or a picture', async () => {
  const pdf = await aPdf();
  const { url, bytes, headers } = await stored(pdf, 'document');
  expect([bytes.equals(pdf), headers['content-type']]).toEqual([true, 'application/pdf']);
  expect((await stored(await plainPicture().jpeg().toBuffer(), 'document')).url).toMatch(/\.webp$/);
  const { body } = await staff.call('post', 'swatches').send({ layerUrl: url, kind: 'color' }).expect(422);
  expect(body.fields).toEqual({ layerUrl: 'picture_needed' });
});

test('an upload can never run as a page', async () => {
  const disguised = Buffer.concat([await plainPicture().png().toBuffer(), Buffer.from('<script>alert(1)</script>')]);
  const { bytes, headers } = await stored(disguised, 'picture', 'page.html');
  expect(bytes.includes('script')).toBe(false);
  expect(headers).toMatchObject({ 'content-type': 'image/webp', 'x-content-type-options': 'nosniff' });
});

test.each<[string, string, string, () => Buffer | Promise<Buffer>]>([
  ['an empty file', 'picture', 'upload_missing', () => Buffer.alloc(0)],
  ['a web page', 'document', 'upload_not_image', () => Buffer.from('<html><script>alert(1)</script></html>')],
  [
    'an SVG',
    'layer',
    'upload_not_image',
    () => Buffer.from('<svg xmlns="http://www.w3.org/2000/svg" width="9" height="9"/>'),
  ],
  ['a PDF', 'picture', 'upload_not_image', aPdf],
  ['half a JPEG', 'picture', 'upload_damaged', () => noise().jpeg().toBuffer().then(firstHalf)],
  ['half a PNG', 'layer', 'upload_damaged', () => noise().png().toBuffer().then(firstHalf)],
  ['half a PDF', 'document', 'upload_bad_pdf', () => aPdf().then(firstHalf)],
  ['a page behind a PDF header', 'document', 'upload_bad_pdf', () => Buffer.from('%PDF-1.7\n<html></html>\n%%EOF')],
  [
    '51 megapixels',
    'picture',
    'upload_too_many_pixels',
    () => plainPicture(8500, 6000).jpeg({ optimiseCoding: false }).toBuffer(),
  ],
  [
    'a 16-bit interlaced PNG of 17 megapixels',
    'picture',
    'upload_too_many_pixels',
    () =>
      plainPicture(4200, 4000)
        .removeAlpha()
        .toColourspace('grey16')
        .png({ progressive: true, compressionLevel: 1 })
        .toBuffer(),
  ],
  ['over 20 MB', 'picture', 'too_large', () => Buffer.alloc(UPLOAD_LIMITS.bytes + 1)],
])('%s as a %s is refused with %s', async (_, purpose, error, make) => {
  const { status, body } = await staff.upload(await make(), purpose);
  expect([status, body.error]).toEqual([error === 'too_large' ? 413 : 422, error]);
});
