import { OPTION_KINDS } from '@doors/domain';
import sharp from 'sharp';
import { fromSvg } from './pixels';
import { makeSwatch } from './swatch';

const layer = (content, width = 800, height = 2000) => fromSvg(content, { width, height }).png().toBuffer();

async function redShare(swatch) {
  const data = await sharp(swatch).raw().toBuffer();
  const reds = data.filter((value, at) => at % 3 === 0 && value > 200 && data[at + 1] < 80);
  return (reds.length * 3) / data.length;
}

test.each(OPTION_KINDS)('a %s swatch is an opaque square, even from an empty or tiny layer', async (kind) => {
  for (const source of [await layer(''), await layer('<rect width="3" height="1"/>', 3, 1)]) {
    const swatch = await sharp(await makeSwatch(source, kind)).metadata();
    expect(swatch).toMatchObject({ format: 'webp', width: 144, height: 144, hasAlpha: false });
  }
});

test.each([
  [0, 0],
  [700, 0],
  [350, 950],
  [700, 1900],
])("a decor's swatch finds an ornament at %i, %i", async (x, y) => {
  const swatch = await makeSwatch(
    await layer(`<rect x="${x}" y="${y}" width="100" height="100" fill="#f00"/>`),
    'decor',
  );
  expect(await redShare(swatch)).toBeCloseTo(0.16, 1);
});

test("a casing's swatch shows its corner over a neutral finish", async () => {
  const casing = await layer('<path d="M35 2070V35H905V2070" fill="none" stroke="#f00" stroke-width="70"/>', 940, 2070);
  expect(await redShare(await makeSwatch(casing, 'casing'))).toBeCloseTo(0.7, 1);
});
