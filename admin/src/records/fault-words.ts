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
    in_use: 'Эта запись используется в других.',
  },
};
