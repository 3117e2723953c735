import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries';
import { createSearch, searchByName } from './search';

const MODELS = [
  { name: 'Верона-12', collection: 'Классика' },
  { name: 'Верона-21', collection: 'Классика' },
  { name: 'Верона-2', collection: 'Классика', article: '001949' },
  { name: 'Porta 221', collection: 'Urban' },
  { name: 'Porta 22', collection: 'Urban' },
  { name: 'Альфа Люкс', collection: 'Эмаль' },
  { name: 'Ёлка', collection: 'Шпон' },
  { name: 'Córdoba', collection: 'España' },
  { name: 'Бежевый хит 100%', collection: 'Эмаль' },
];
const found = (query, models = MODELS) => searchByName(models, query).map((model) => model.name);

test.each([
  ['верона2', ['Верона-2', 'Верона-21']],
  ['2 ВЕРОНА', ['Верона-21', 'Верона-2']],
  ['verona', ['Верона-12', 'Верона-21', 'Верона-2']],
  ['dthjyf', ['Верона-12', 'Верона-21', 'Верона-2']],
  ['Dthjyf-2', ['Верона-2', 'Верона-21']],
  ['порта 22', ['Porta 22', 'Porta 221']],
  ['porta-22', ['Porta 22', 'Porta 221']],
  ['зщкеф22', ['Porta 22', 'Porta 221']],
  ['gjhnf 221', ['Porta 221']],
  ['эмаль', ['Альфа Люкс', 'Бежевый хит 100%']],
  ['урбан 221', ['Porta 221']],
  ['classica 12', ['Верона-12']],
  ['alpha', ['Альфа Люкс']],
  ['альфалюкс', ['Альфа Люкс']],
  ['елка', ['Ёлка']],
  ['elka', ['Ёлка']],
  ['кордоба', ['Córdoba']],
  [',t;tdsq [bn', ['Бежевый хит 100%']],
  ['bezhevyj hit', ['Бежевый хит 100%']],
  ['001949', ['Верона-2']],
  ['1949', ['Верона-2']],
  ['%', ['Бежевый хит 100%']],
  ['верона 3', []],
  ['milano', []],
  ['zzzz', []],
  ['qq', []],
])('"%s" finds %j', (query, names) => {
  expect(found(query)).toEqual(names);
});

test('the exact name leads, then the same name in other spellings, then names that only hold it', () => {
  const names = ['Porta 22', 'Porta-22', 'Порта 22', 'Porta 22 Glass', 'Nova Porta 220', '22 Importa'];
  const models = names.map((name) => ({ name })).reverse();
  expect(found('porta 22', models)).toEqual(names);
});

test('a search looks at the fields that it was made for', () => {
  const stores = [
    { city: 'Москва', phone: '495' },
    { city: 'Тверь', address: null },
  ];
  const search = createSearch((store) => [store.city, store.address]);
  expect(search(stores, 'moskva')).toEqual([stores[0]]);
  expect(search(stores, '495')).toEqual([]);
  expect(search(stores, '  ')).toEqual(stores);
});

test('a record is found at every key while its name is typed', () => {
  const name = fc.string({ unit: fc.constantFrom(...'achkyÁеЁйьщ012 -.%'), minLength: 1, maxLength: 8 });
  fc.assert(
    fc.property(fc.array(name, { minLength: 1 }), fc.nat(8), (names, keys) => {
      const models = names.map((text) => ({ name: text }));
      expect(searchByName(models, names[0].slice(0, keys))).toContain(models[0]);
    }),
    SEEDED,
  );
});

test('a Russian word is not read as the Latin keys under it when some of them are signs', () => {
  const models = [{ name: 'Toledo' }, { name: 'Ателье' }];
  expect(found('дуб', models)).toEqual([]);
  expect(found('ещдувщ', models)).toEqual(['Toledo']);
});
