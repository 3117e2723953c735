import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries';
import { photoMatcher } from '..';

const MODELS = [
  ['verona', 'Верона', 'Эмаль', '001949'],
  ['verona2', 'Верона 2', 'Эмаль', 'ВР-2'],
  ['verona2po', 'Верона 2 ПО', 'Эмаль', 'ВР-2/1'],
  ['verona12', 'Верона 12', 'Эмаль', '12'],
  ['nordPg', 'Норд ПГ', 'Эмаль', null],
  ['nordPo', 'Норд ПО', 'Эмаль', null],
  ['frameOak', 'Фрейм', 'Шпон', null],
  ['frameWhite', 'Фрейм', 'Эмаль', null],
].map(([id, name, collection, article]) => ({ id, name, collection, article }) as any);

const match = photoMatcher(MODELS);

test.each([
  ['001949.jpg', 'verona'],
  ['1949.JPG', 'verona'],
  ['арт. 001949 белая.jpeg', 'verona'],
  ['001949_2.png', 'verona'],
  ['Верона (2).jpg', 'verona'],
  ['Верона — копия.jpg.webp', 'verona'],
  ['Верона 2.jpg', 'verona2'],
  ['verona-2_white_800x2000.webp', 'verona2'],
  ['ВЕРОНА2.jpg', 'verona2'],
  ['vr-2.jpg', 'verona2'],
  ['ВР-2_1.jpg', 'verona2po'],
  ['Дверь ПО Верона 2 дуб.jpg', 'verona2po'],
  ['Верона 12.jpg', 'verona12'],
  ['01-nord-belyy-shelk-pg-upd.jpg', 'nordPg'],
  ['Норд ПО 12.jpg', 'nordPo'],
  ['12-Норд ПО.jpg', 'nordPo'],
  ['Фрейм шпон.jpg'.normalize('NFD'), 'frameOak'],
])('%s belongs to %s', (fileName, id) => {
  expect(match(fileName).model?.id).toBe(id);
});

test.each([
  ['Норд.jpg', ['nordPg', 'nordPo']],
  ['Фрейм.jpg', ['frameOak', 'frameWhite']],
  ['IMG_001949.jpg', []],
  ['Милан.jpg', []],
  ['.jpg', []],
])('%s is not guessed at', (fileName, ids) => {
  const { model, candidates } = match(fileName);
  expect([model, candidates.map(({ id }) => id)]).toEqual([undefined, ids]);
});

test('among numbered models, every article and every name finds its own', () => {
  const numbers = fc.uniqueArray(fc.integer({ min: 1, max: 400 }), { minLength: 1, maxLength: 30 });
  fc.assert(
    fc.property(numbers, fc.constantFrom('', ' (1)', '_белая'), (all, tail) => {
      const models = all.map((n) => ({ name: `Нева ${n}`, collection: 'Нева', article: String(n).padStart(6, '0') }));
      const find = photoMatcher(models);
      for (const model of models) {
        for (const name of [model.article, model.name]) expect(find(`${name}${tail}.jpg`).model).toBe(model);
      }
    }),
    SEEDED,
  );
});
