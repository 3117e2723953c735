import {
  fittingAmount,
  fittingRows,
  fromPrice,
  indexCatalog,
  LIST_NAMES,
  LIST_SCHEMAS,
  reconcileDoor,
  modelFaults,
  NONE_ID,
  OPTION_KINDS,
  priceDoor,
  suitsWall,
} from '@doors/domain';
import { gzipSync } from 'node:zlib';
import sharp from 'sharp';
import { buildSampleCatalog } from '.';
import { drawnSamples } from '../../tests/support/drawn-samples';
import { renderDoorPicture } from '../pictures/door-picture';
import { lookWith } from './doors/gallery';
import { planModels } from './doors/model-plans';
import { SAMPLE_OPTIONS } from './doors/parts';

const FILL_TIMEOUT = 600_000;

async function fill(modelCount, language?) {
  const { lists: drafts, files } = await drawnSamples(modelCount, language);
  const stamp = (draft, at) => ({ ...draft, updatedAt: new Date(1_800_000_000_000 + at).toISOString() });
  return { files, lists: Object.fromEntries(LIST_NAMES.map((name) => [name, drafts[name].map(stamp)])) };
}

const distinct = (values) => new Set(values).size;

describe('a catalog of 5,000 models', () => {
  let lists, files, index, showroom;
  const optionsOf = (kind) => lists.options.filter((option) => option.kind === kind);

  beforeAll(async () => {
    ({ lists, files } = await fill(5000));
    index = indexCatalog(lists);
    showroom = lists.models.slice(0, 120);
  }, FILL_TIMEOUT);

  test.each(LIST_NAMES)('%s are valid, marked as samples and have their own ids', (name) => {
    const faulty = lists[name].filter((record) => !LIST_SCHEMAS[name].safeParse(record).success || !record.isSample);
    expect(faulty).toEqual([]);
    expect(distinct(lists[name].map(({ id }) => id))).toBe(lists[name].length);
  });

  test.each(['models', 'options', 'products'])('%s have their own articles', (name) => {
    expect(distinct(lists[name].flatMap(({ article }) => article ?? []))).toBe(lists[name].length);
  });

  test('every file that a record names was saved, and no other', () => {
    expect(new Set(JSON.stringify(lists).match(/\/media\/[\w.]+/g))).toEqual(new Set(files.keys()));
  });

  test('every model can be ordered, has its own name and a plausible price', () => {
    expect(distinct(lists.models.map(({ name }) => name))).toBe(5000);
    const odd = lists.models.filter((model) => {
      const [min, max] = model.isPremium ? [40_000, 150_000] : [6000, 50_000];
      return Object.keys(modelFaults(model, index)).length > 0 || model.basePrice < min || model.basePrice > max;
    });
    expect(odd).toEqual([]);
  });

  test('it compresses to under 400 KB, even with gzip', () => {
    expect(gzipSync(JSON.stringify(lists)).length).toBeLessThan(400_000);
  });

  test('the first 120 models are a varied range', () => {
    expect(distinct(showroom.map((model) => model.collection))).toBeGreaterThanOrEqual(10);
    expect(distinct(showroom.map((model) => model.reliefUrl))).toBeGreaterThanOrEqual(16);
    expect(distinct(showroom.map((model) => `${model.style} ${model.glazed} ${model.isPremium}`))).toBe(8);
    expect(distinct(showroom.map((model) => model.description))).toBe(120);
    expect(distinct(showroom.map((model) => model.images[0]))).toBe(120);
    expect(distinct(showroom.slice(0, 12).map((model) => model.colorIds[0]))).toBe(12);
    expect(showroom.some((model) => model.allowsCustomSize && !model.isPremium)).toBe(true);
    expect(distinct(showroom.filter((it) => it.glazed).map((it) => it.glassIds.includes(NONE_ID)))).toBe(2);
    for (const model of showroom) {
      expect(model.images).toHaveLength(3);
      expect(model.standardSizes[0]).toEqual({ widthMm: 800, heightMm: 2000 });
      expect(model.panes.length > 0).toBe(model.glazed);
      expect(/made in Spain/.test(model.description)).toBe(model.isPremium);
    }
  });

  test('there are 30 colors, 8 casings, 8 decors and 20 glasses, half of them stained, all different', () => {
    expect(OPTION_KINDS.map((kind) => optionsOf(kind).length)).toEqual([30, 8, 8, 20]);
    expect(lists.options.filter((option) => option.isStainedGlass)).toHaveLength(10);
    for (const field of ['name', 'layerUrl', 'swatchUrl'])
      expect(distinct(lists.options.map((it) => it[field]))).toBe(66);
  });

  test('Neva 1 costs 12,000, and 13,500 in oak', () => {
    const [neva] = showroom;
    expect(neva).toMatchObject({
      id: 'neva-1',
      name: 'Neva 1',
      isPremium: false,
      allowsCustomSize: false,
      glazed: false,
    });
    expect(fromPrice(neva, index)).toBe(12_000);
    expect(priceDoor(reconcileDoor(neva, index)).unitPrice).toBe(12_000);
    expect(priceDoor(reconcileDoor(neva, index, { colorId: 'color-oak' })).unitPrice).toBe(13_500);
  });

  test('the first premium glazed model is Verona 2, in walnut with the iris', () => {
    const { model, options } = reconcileDoor(
      showroom.find((it) => it.isPremium && it.glazed),
      index,
    );
    expect([model.id, options.color.name, options.glass.name]).toEqual(['verona-2', 'Walnut', 'Iris']);
  });

  test('every layer is 480 pixels wide and under 25 KB', async () => {
    for (const url of new Set([...lists.options.map((it) => it.layerUrl), ...showroom.map((it) => it.reliefUrl)])) {
      expect(files.get(url).length).toBeLessThan(25_000);
      expect((await sharp(files.get(url)).metadata()).width).toBe(480);
    }
  });

  test('the handle is a layer of its own, and no relief holds any ironmongery', async () => {
    const alphaOf = (url) => sharp(files.get(url)).extractChannel('alpha').raw().toBuffer();
    for (const { reliefUrl, handleUrl, handleAt } of new Map(showroom.map((it) => [it.reliefUrl, it])).values()) {
      expect(handleAt.x).toBeLessThan(0.5);
      expect((await alphaOf(reliefUrl)).includes(255)).toBe(false);
      expect((await alphaOf(handleUrl))[160 * 320 + 160]).toBe(255);
    }
    const handles = lists.products.filter(({ categoryId }) => categoryId === 'handles');
    const shown = handles.map(({ id }) => lookWith(showroom[0], index, { fittingIds: [id] }).handleUrl);
    expect(distinct(shown)).toBe(handles.length);
  });

  test('a door can be fitted out in any of five metals, in any wall up to 370 mm', () => {
    const rows = Object.fromEntries(fittingRows(index).map(({ category, products }) => [category.id, products]));
    expect(Object.keys(rows)).toEqual(['handles', 'hinges', 'locks', 'frames', 'extensions', 'installation']);
    const names = lists.products.map(({ name }) => name).join('\n');
    for (const metal of ['black', 'brass', 'bronze', 'copper', 'nickel']) {
      for (const part of ['lever', 'hinge', 'Latch', 'Privacy lock']) expect(names).toContain(`${part}, ${metal}`);
    }
    for (let wallMm = 60; wallMm <= 370; wallMm++) {
      expect(rows.extensions.filter((product) => suitsWall(product, { wallMm }))).toHaveLength(wallMm > 80 ? 1 : 0);
    }
  });

  test('most models come as a pair, which takes two handles and four hinges, but one lock and one frame', () => {
    expect(showroom.filter((model) => model.allowsDouble)).toHaveLength(110);
    const ids = ['volna-lever-brass', 'finial-hinge-brass', 'magnetic-latch-brass', 'frame-basic'];
    const amounts = (leaves) => ids.map((id) => fittingAmount(index.products.get(id), leaves));
    expect([amounts(1), amounts(2)]).toEqual([
      [3400, 2900, 1850, 2400],
      [6800, 5800, 1850, 2400],
    ]);
  });

  test('no decor crosses a pane of a model that offers it', async () => {
    for (const decor of optionsOf('decor')) {
      const alpha = await sharp(files.get(decor.layerUrl)).extractChannel('alpha').raw().toBuffer();
      const covers = ({ x, y, width, height }) =>
        alpha.some((opacity, at) => {
          if (opacity === 0) return false;
          const [across, down] = [(at % 480) / 480 - x, at / 480 / 1200 - y];
          return across > 0 && across < width && down > 0 && down < height;
        });
      const offering = new Map(showroom.filter((it) => it.decorIds.includes(decor.id)).map((it) => [it.reliefUrl, it]));
      expect([...offering.values()].filter((model) => model.panes.some(covers)).map(({ id }) => id)).toEqual([]);
    }
  });

  test('stained glass is never squeezed into a strip', () => {
    for (const model of showroom.filter((it) => it.glassIds.some((id) => index.options.get(id)?.isStainedGlass))) {
      const glassArea = model.panes.reduce((sum, pane) => sum + pane.width * pane.height, 0);
      expect(glassArea).toBeGreaterThan(0.22);
    }
  });

  test("a model's first picture shows its defaults", async () => {
    for (const model of [...showroom.slice(0, 4), showroom.at(-1)]) {
      const drawn = await renderDoorPicture(lookWith(model, index), async (url) => files.get(url), {
        width: 640,
        height: 800,
      });
      const expected = await drawn.raw().toBuffer();
      const stored = await sharp(files.get(model.images[0])).raw().toBuffer();
      expect(stored).toHaveLength(expected.length);
      const farOff = stored.filter((value, at) => Math.abs(value - expected[at]) > 24);
      expect(farOff.length / stored.length).toBeLessThan(0.003);
    }
  });

  test('every category has products, and stores, news and links are plainly invented', () => {
    const shelves = lists.categories.map(({ id }) => lists.products.filter((product) => product.categoryId === id));
    expect(shelves.flat()).toHaveLength(lists.products.length);
    expect(shelves.map((shelf) => shelf.length)).toEqual([6, 6, 12, 3, 4, 2, 5]);
    expect(new Set(lists.stores.map(({ city }) => city))).toEqual(new Set(['St. Petersburg', 'Moscow']));
    for (const store of lists.stores)
      expect(store).toMatchObject({ isSample: true, phone: expect.stringMatching(/^\+7000/) });
    expect(distinct(lists.news.map(({ coverUrl }) => coverUrl))).toBe(5);
    for (const { body } of lists.news) expect(body).toContain('sample story');
    expect(lists.socialLinks.map(({ url }) => new URL(url).host)).toEqual(Array(4).fill('example.com'));
  });
});

describe('a catalog of one model', () => {
  let english, russian;
  const TEXTS = ['name', 'collection', 'description', 'title', 'body', 'city', 'address', 'hours'];
  const LISTS = ['models', 'options', 'products', 'categories', 'stores', 'news'];
  const notRussian = (texts) => texts.filter((text) => /[a-z]/.test(text) || !/[а-я]/.test(text));

  beforeAll(async () => {
    english = (await fill(1)).lists;
    russian = (await fill(1, 'ru')).lists;
  }, FILL_TIMEOUT);

  test('it draws only the options that it offers', () => {
    const offered = OPTION_KINDS.flatMap((kind) => english.models[0][`${kind}Ids`]).filter((id) => id !== NONE_ID);
    expect(english.options.map(({ id }) => id).sort()).toEqual(offered.sort());
  });

  test.each(LISTS)('in Russian, %s have Russian texts, and the same ids, prices and pictures', (list) => {
    const blankTexts = (record) => ({ ...record, ...Object.fromEntries(TEXTS.map((field) => [field, ''])) });
    expect(russian[list].map(blankTexts)).toEqual(english[list].map(blankTexts));
    expect(notRussian(russian[list].flatMap((record) => TEXTS.flatMap((field) => record[field] ?? [])))).toEqual([]);
  });

  test('the models and options that it leaves out have their Russian too', () => {
    const names = Object.values(SAMPLE_OPTIONS).flatMap((kind) => Object.values(kind).map(({ name }) => name.ru));
    const texts = planModels('ru').flatMap(({ series, fields }) => [series.ru, fields.collection, fields.description]);
    expect(notRussian([...names, ...texts])).toEqual([]);
    expect(distinct(names)).toBe(66);
  });
});

test('with no models, nothing is made', async () => {
  const saveMedia = jest.fn();
  const lists = await buildSampleCatalog({ modelCount: 0, saveMedia });
  expect(LIST_NAMES.flatMap((name) => lists[name])).toEqual([]);
  expect(saveMedia).not.toHaveBeenCalled();
});
