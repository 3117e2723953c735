import type { ChangeFault, PriceListCause } from '@doors/domain';
import { useFaultText } from '../words/faults';
import { wording } from '../words/wording';
import { useRangeWords } from './words';

type Sentence = (value: string, otherRows: string) => string;

const useCauseWords = wording<Record<PriceListCause | 'edited_since', Sentence>>(
  {
    header_missing: () => 'No header with a price and a name or an article was found. Choose the columns yourself.',
    price_column_unclear: (titles) =>
      `Which column is your price in roubles: ${titles}? Check the columns and confirm them.`,
    quote_unclosed: () => 'A quotation mark opens here and never closes. Mend the file.',
    price_unreadable: (text) => `“${text}” is not clear as a price in roubles. Write one figure, such as 12 900.`,
    price_kopecks: (text) => `“${text}” has kopecks. Prices are whole roubles.`,
    price_conflict: (price, rows) => `The price here is ${price}, but row ${rows} gives this record another.`,
    sizes_unreadable: (text) => `The sizes “${text}” are not clear. Write them as 600×2000, 700×2000.`,
    name_missing: () => 'There is a price but no name, and no article that the shop knows.',
    cells_shifted: (cells) => `The row has more cells than the header, so its columns may have moved: ${cells}`,
    article_mangled: (text) =>
      `The spreadsheet has turned the article into the number ${text}. Format the column as text.`,
    article_conflict: (article, rows) => `The article here is ${article}, but row ${rows} gives this record another.`,
    several_matches: () => 'Several records match. Give the row an article or a name that only one of them has.',
    record_unknown: () =>
      'The shop has no such record. Add it first, or for a product name one of the shop’s categories.',
    pattern_needed: () => 'A new model takes its options from another, and the shop has none yet.',
    edited_since: () => 'It has been edited or deleted since.',
  },
  {
    header_missing: () => 'Не нашлось шапки с ценой и названием или артикулом. Укажите столбцы вручную.',
    price_column_unclear: (titles) =>
      `В каком столбце ваша цена в рублях: ${titles}? Проверьте столбцы и подтвердите их.`,
    quote_unclosed: () => 'Здесь открывается кавычка, которая нигде не закрыта. Исправьте файл.',
    price_unreadable: (text) => `«${text}» не похоже на цену в рублях. Нужно одно число, например 12 900.`,
    price_kopecks: (text) => `В цене «${text}» есть копейки. Нужны целые рубли.`,
    price_conflict: (price, rows) => `Здесь цена ${price}, а в строке ${rows} у той же записи другая.`,
    sizes_unreadable: (text) => `Не удалось разобрать размеры «${text}». Запишите так: 600×2000, 700×2000.`,
    name_missing: () => 'Цена есть, но нет ни названия, ни известного магазину артикула.',
    cells_shifted: (cells) => `В строке больше ячеек, чем в шапке: столбцы могли сдвинуться. ${cells}`,
    article_mangled: (text) => `Таблица превратила артикул в число ${text}. Задайте столбцу текстовый формат.`,
    article_conflict: (article, rows) => `Здесь артикул ${article}, а в строке ${rows} у той же записи другой.`,
    several_matches: () => 'Подходит несколько записей. Укажите артикул или название, которые есть только у одной.',
    record_unknown: () =>
      'Такой записи в магазине нет. Сначала добавьте её, а для товара достаточно указать категорию.',
    pattern_needed: () => 'Новая модель берёт опции у другой, а моделей в магазине пока нет.',
    edited_since: () => 'С тех пор запись изменили или удалили.',
  },
);

export function useCauseText() {
  const sentences: Partial<Record<string, Sentence>> = useCauseWords();
  const fieldNames: Partial<Record<string, string>> = useRangeWords().field;
  const faultText = useFaultText();
  return ({ cause, value = '', otherRows = [], field = '' }: ChangeFault) => {
    const isPrice = field === 'basePrice' || field === 'price';
    const ofField = [
      fieldNames[field.replace(/\..*/, '')],
      faultText(cause === 'too_small' && isPrice ? 'too_small:1' : cause),
    ];
    return sentences[cause]?.(value, otherRows.join(', ')) ?? ofField.filter(Boolean).join(': ');
  };
}
