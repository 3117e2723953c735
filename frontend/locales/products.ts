import { pair } from './pair';

export const products = pair(
  {
    title: 'Interior products',
    all: 'All products',
    count_one: '{{count, number}} product',
    count_other: '{{count, number}} products',
    from: 'from {{price}}',
    update: 'Update order',
    article: 'Article',
    empty: 'No products yet',
    emptyHint: 'They will appear here as we add them.',
    goneHint: 'We have taken this out of the catalog.',
  },
  {
    title: 'Для интерьера',
    all: 'Все товары',
    count_one: '{{count, number}} товар',
    count_few: '{{count, number}} товара',
    count_many: '{{count, number}} товаров',
    count_other: '{{count, number}} товара',
    from: 'от {{price}}',
    update: 'Обновить заказ',
    article: 'Артикул',
    empty: 'Товаров пока нет',
    emptyHint: 'Они появятся здесь, как только мы их добавим.',
    goneHint: 'Мы убрали это из каталога.',
  },
);
