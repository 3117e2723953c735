import fc from 'fast-check';
import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import iconv from 'iconv-lite';
import Papa from 'papaparse';
import { workbook } from '../../tests/support/workbook';
import { readSizes, sizesText } from './cells';
import { readPriceList } from './read';

function rewritten(bytes: Buffer, file: string, rewrite: (xml: string) => string) {
  const files = unzipSync(bytes);
  return Buffer.from(zipSync({ ...files, [file]: strToU8(rewrite(strFromU8(files[file]))) }));
}

/** Each priced row and each fault, as one line. */
async function read(file: string | Buffer, corrections = []) {
  const { priced, faults } = await readPriceList(Buffer.from(file), corrections, []);
  return [
    ...priced.map(({ article, name, group, price }) => [article, name, group, price].filter(String).join('|')),
    ...faults.map(({ row, cause }) => `${row}: ${cause}`),
  ];
}

test.each([
  ['600*2000\n700*2000', '600×2000, 700×2000'],
  ['700х2000, 800Х2000 мм', '700×2000, 800×2000'],
  ['550/600 x 1900; 600,700 × 2000', '550×1900, 600×1900, 600×2000, 700×2000'],
  ['2000х600/700', '600×2000, 700×2000'],
  ['200*60 см', '600×2000'],
  ['600x2000x40 700x2000x40', '600×2000, 700×2000'],
  ['600-900*2000', null],
  ['0,6*2,0', null],
  ['2000*600/700, 1900*550', null],
  ['600, 700', null],
  ['600*2000 и нестандарт', null],
])('the sizes %j read as %s', (text, sizes) => {
  const read = readSizes(text);
  expect(read && sizesText(read)).toBe(sizes);
});

test.each([
  ['the retail one of several prices', 'Модель;Опт;Старая цена;Розница\nА 1;5;6;7', ['А 1|7']],
  ['a header of two rows', 'Модель;Цена, руб.;\n;дилер;розница\nА 1;5;7', ['А 1|7']],
  ['two prices that might be the one', 'Модель;Цена;\n;ПГ;ПО\nА 1;5;7', ['2: price_column_unclear']],
  ['prices in another currency', 'Model,"Price, €"\nA 1,5', ['1: price_column_unclear']],
  ['no price column', 'Модель;Остаток\nА 1;5', ['1: header_missing']],
  ['a title that looks like a header', 'Модели 2027;Цены с НДС\nКод;Название;Цена\n07;А 1;5', ['07|А 1|5']],
  [
    'pasted cells with no header',
    '001949\tЛадога 1\t7 420\n001950\tЛадога 2\t9 150',
    ['001949|Ладога 1|7420', '001950|Ладога 2|9150'],
  ],
  ['no header and two columns of figures', 'Ладога 1\t5\t7420', ['1: header_missing']],
  [
    'headings, a repeated header, a total and a note',
    'Модель;Цена\nСерия «Озёра»;\nА 1;5\nМодель;Цена\nА 2;—\nИтого:;5\nЦены с НДС',
    ['А 1|Озёра|5'],
  ],
  [
    'quotation marks in names',
    'Модель;Цена\n"Ладога" ПГ;5\nДверь "Нева";6\n"А; ""Б""";7',
    ['"Ладога" ПГ|5', 'Дверь "Нева"|6', 'А; "Б"|7'],
  ],
  [
    'quoted cells before each kind of line end',
    'Цена;Модель\r\n5;"А 1"\r\n6;"Б" 2\r\n7;"В\r\n3"\r8;Г 4\n',
    ['А 1|5', '"Б" 2|6', 'В 3|7', 'Г 4|8'],
  ],
  ['a quotation mark that never closes', 'Модель;Цена\n"Ладога;5\nНева;6', ['2: quote_unclosed']],
  ['exponents', 'Name,Price\nA 1,1.2900E+04\nA 2,1.29E+04', ['A 1|12900', '3: price_unreadable']],
  ['numbered columns and a note with no title', '№;Модель;Цена\n1;2;3\n1;А 1;5;новинка', ['А 1|5']],
  [
    'a second table whose columns differ',
    'Модель;Опт;Розница\nА 1;5;7\nМодель;Розница;Опт\nА 2;9;6\nМодель;Опт;Розница\nА 3;7;8',
    ['А 1|7', 'А 2|9', 'А 3|8'],
  ],
  [
    'cells that were merged downwards',
    'Модель;Размер;Цена\nА 1;600*2000;5\n;700*2000;\n;900*2000;6\n;;\n;800*2000;5',
    ['А 1|5', 'А 1|5', 'А 1|6', '6: name_missing'],
  ],
  ['a comma inside an unquoted price', 'Name,Price\nA 1,12,900', ['2: cells_shifted']],
  [
    'articles as Excel keeps and spoils them',
    'Артикул;Цена\n="007";5\n4,6E+12;6\n;7',
    ['007|5', '3: article_mangled', '4: name_missing'],
  ],
  [
    'prices of every kind',
    'Модель;Цена\nа;5 228 \nб;836.00\nв;7419.999999999999\nг;1000+\nд;"800\n900"\nе;13.500\nж;10,5',
    [
      'а|5228',
      'б|836',
      'в|7420',
      '5: price_unreadable',
      '6: price_unreadable',
      '7: price_unreadable',
      '8: price_kopecks',
    ],
  ],
])('a list with %s', async (_, text, lines) => {
  expect(await read(text)).toEqual(lines);
});

test('staff can say which columns to read', async () => {
  const corrections = [{ sheet: 'CSV', headerRow: 1, columns: { name: 0, price: 2 } }];
  expect(await read('Что;ПГ;ПО\nА 1;5;7', corrections)).toEqual(['А 1|7']);
});

test('a table reads the same whatever its separator, encoding, line ends, title and order of columns', async () => {
  const table = [
    ['№', 'Артикул', 'Наименование', 'Цена, руб.'],
    ['1', '001949', 'Ладога "Люкс", ПГ', '12 500,00'],
    ['', '', 'Эмаль', ''],
    ['2', '', 'Ёлка;\nдуб', '9150'],
  ];
  const saved = fc.record({
    delimiter: fc.constantFrom(';', ',', '\t'),
    newline: fc.constantFrom('\n', '\r\n', '\r'),
    quotes: fc.boolean(),
    encoding: fc.constantFrom('utf8', 'win1251', 'utf16le'),
    title: fc.constantFrom('', 'Прайс-лист, цены на двери; январь\n\n'),
    order: fc.shuffledSubarray([0, 1, 2, 3], { minLength: 4 }),
  });
  const holds = fc.asyncProperty(saved, async ({ encoding, title, order, ...format }) => {
    const text =
      title +
      Papa.unparse(
        table.map((row) => order.map((at) => row[at])),
        format,
      );
    const bytes = iconv.encode(text, encoding, { addBOM: encoding === 'utf16le' || format.quotes });
    expect(await read(bytes)).toEqual(['001949|Ладога "Люкс", ПГ|12500', 'Ёлка; дуб|9150']);
  });
  await fc.assert(holds, { seed: 11, numRuns: 60 });
});

describe('a workbook', () => {
  const header = ['Код', 'Модель', 'Цена'];

  test('is read as it looks: merged cells, padded numbers and error values', async () => {
    const bytes = await workbook({
      Обложка: [['Скидка дилерам', 15]],
      Двери: [
        ...Array(8).fill([null]),
        header,
        [{ value: 1949, format: '000000' }, 'А 1', { value: 7420, rowSpan: 2 }],
        [1950, 'А 2', null],
        [1951, 'А 3', 404],
      ],
    });
    const withError = rewritten(bytes, 'xl/worksheets/sheet2.xml', (xml) => xml.replace('><v>404<', ' t="e"><v>#N/A<'));
    expect(await read(withError)).toEqual(['001949|А 1|7420', '1950|А 2|7420', '12: price_unreadable']);
  });

  test('has every sheet of doors read, and one of hardware or a hidden one only when staff ask', async () => {
    const sheets = ['Эмаль', 'Шпон', 'Фурнитура', 'Черновик'].map((name) => [name, [header, [null, name, 5]]]);
    const hide = (xml: string) => xml.replace('name="Черновик"', '$& state="hidden"');
    const bytes = rewritten(await workbook(Object.fromEntries(sheets)), 'xl/workbook.xml', hide);
    expect(await read(bytes)).toEqual(['Эмаль|5', 'Шпон|5']);
    const corrections = [
      { sheet: 'Шпон', content: 'ignore' },
      { sheet: 'Фурнитура', content: 'products' },
    ];
    expect(await read(bytes, corrections)).toEqual(['Эмаль|5', 'Фурнитура|5']);
  });

  test('is refused if it is old, cut short, or would fill the memory', async () => {
    const bytes = await workbook({ Двери: [header] });
    const farCell = '<row r="900000"><c r="XFD900000"><v>1</v></c></row></sheetData>';
    const huge = Buffer.from(zipSync({ 'filler.xml': strToU8(Array.from(Array(99_999).keys()).join()) }));
    huge.writeUInt32LE(101 * 1024 * 1024, huge.indexOf('PK\x01\x02') + 24);
    await expect(read(Buffer.from('d0cf11e0a1b11ae1', 'hex'))).rejects.toThrow('list_old_excel');
    await expect(read(bytes.subarray(0, 900))).rejects.toThrow('list_unreadable');
    await expect(read(huge)).rejects.toThrow('list_too_large');
    const stray = rewritten(bytes, 'xl/worksheets/sheet1.xml', (xml) => xml.replace('</sheetData>', farCell));
    await expect(read(stray)).rejects.toThrow('list_too_large');
  });
});

test('20,000 rows are read, and one more is refused', async () => {
  const listOf = (rows: number) => `Модель;Цена\n${'А;5\n'.repeat(rows)}`;
  expect(await read(listOf(20_000))).toHaveLength(20_000);
  await expect(read(listOf(20_001))).rejects.toThrow('list_too_long');
});

test.each(['', ' '])('a list of over 2 MB is read whole, wherever its letters fall', async (shift) => {
  expect(await read(`Модель;Цена${shift}\n${`${'Я'.repeat(150)};50\n`.repeat(7000)}`)).toHaveLength(7000);
});

test.each(['windows-1251', 'utf-8'])(
  'a few Cyrillic letters in %s are read, however late they come',
  async (encoding) => {
    for (const latinRows of [0, 12_000]) {
      const text = `Name;Price\n${'A model with a long name;5\n'.repeat(latinRows)}Porta 22 ПГ;7`;
      expect((await read(iconv.encode(text, encoding))).at(-1)).toBe('Porta 22 ПГ|7');
    }
  },
);

describe('a list from a Western Excel', () => {
  const saved = (names: string[], encoding: string) =>
    iconv.encode(['Name;Price', ...names.map((name) => `${name};500`)].join('\r\n'), encoding);

  test.each([[['Café']], [['Córdoba', 'Añil', 'Málaga']], [['Größe “Süd”', 'Conceição']], [['Plain 600×2000']]])(
    'keeps the letters of %j',
    async (names) => expect(await read(saved(names, 'windows-1252'))).toEqual(names.map((name) => `${name}|500`)),
  );

  test('is not confused with a Russian one that has stray Cyrillic letters', async () => {
    for (const names of [
      ['Pоrta', 'Portaж ПО'],
      ['Porta Б', 'Porta 600х2000'],
    ]) {
      expect(await read(saved(names, 'windows-1251'))).toEqual(names.map((name) => `${name}|500`));
    }
  });

  test('is refused where the same bytes could be either', async () => {
    const bytes = saved(['Añil'], 'windows-1252');
    expect(bytes).toEqual(saved(['Aсil'], 'windows-1251'));
    await expect(read(bytes)).rejects.toThrow('list_encoding_unclear');
  });
});
