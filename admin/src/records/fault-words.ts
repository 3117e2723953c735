import type { Language, RangeErrorCode, RangeFieldCode } from '@doors/domain';

export const rangeFaults: Record<Language, Record<RangeFieldCode | RangeErrorCode, string>> = {
  en: {
    category_unknown: 'This category has been deleted. Choose another.',
    centimetres: 'This looks like centimetres. Enter millimetres.',
    wider_than_high: 'This leaf is wider than it is high. Swap the two figures.',
    glass_needed: 'A glazed model needs at least one glass.',
    article_taken: 'Another record in this list has this article.',
    options_hidden: 'Every option of one kind is hidden, so nobody could order this model.',
    last_choice: 'Some visible models offer nothing else of this kind. Give them another option, or hide them first.',
    price_too_low: 'A door on sale would cost less than 1 ₽.',
    preview_stale:
      'Nothing was written: the records have changed since the preview, or this is applied already. Check the values again.',
    list_old_excel: 'This is an old .xls file, or it has a password. Save it as .xlsx without one, or paste its cells.',
    list_unreadable: 'This file is damaged, or is no price list. Use .xlsx or CSV, or paste the cells.',
    list_encoding_unclear:
      'Some letters in this file could be either Western or Cyrillic. Save it as .xlsx or “CSV UTF-8”, or paste its cells.',
    list_too_large: 'This workbook is too large: it may unpack to 100 MB. Copy the table alone to a new file.',
    list_too_long: 'A list may have up to 20,000 rows. Split it into parts.',
    in_use: 'Other records use this one.',
  },
  ru: {
    category_unknown: 'Эта категория удалена. Выберите другую.',
    centimetres: 'Похоже на сантиметры. Введите миллиметры.',
    wider_than_high: 'Ширина полотна больше высоты. Поменяйте числа местами.',
    glass_needed: 'Остеклённой модели нужно хотя бы одно стекло.',
    article_taken: 'Такой артикул в этом списке уже есть.',
    options_hidden: 'Все опции одного вида скрыты, поэтому модель нельзя заказать.',
    last_choice: 'У некоторых видимых моделей нет другой опции этого вида. Добавьте им замену или сначала скройте их.',
    price_too_low: 'Дверь в продаже стоила бы меньше 1 ₽.',
    preview_stale:
      'Ничего не записано: после предпросмотра записи изменились, или это уже применено. Проверьте значения ещё раз.',
    list_old_excel:
      'Это файл старого формата .xls или файл с паролем. Сохраните его как .xlsx без пароля или вставьте ячейки.',
    list_unreadable: 'Файл повреждён, или это не прайс-лист. Нужен .xlsx или CSV; можно также вставить ячейки.',
    list_encoding_unclear:
      'По файлу не понять, латиница в нём или кириллица. Сохраните его как .xlsx или «CSV UTF-8» либо вставьте ячейки.',
    list_too_large:
      'Книга слишком велика: после распаковки допустимо до 100 МБ. Скопируйте в новый файл только таблицу.',
    list_too_long: 'В прайс-листе может быть до 20 000 строк. Разделите его на части.',
    in_use: 'Эта запись используется в других.',
  },
};
