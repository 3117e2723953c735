export const EXPORT_WORDS = {
  en: {
    article: 'Article',
    name: 'Name',
    sizes: 'Sizes',
    id: 'Shop ID',
    models: { sheet: 'Models', group: 'Collection', price: 'Price, ₽' },
    options: { sheet: 'Options', group: 'Kind', price: 'Added price, ₽' },
    products: { sheet: 'Products', group: 'Category', price: 'Price, ₽' },
  },
  ru: {
    article: 'Артикул',
    name: 'Название',
    sizes: 'Размеры',
    id: 'ID в магазине',
    models: { sheet: 'Модели', group: 'Коллекция', price: 'Цена, ₽' },
    options: { sheet: 'Опции', group: 'Вид', price: 'Доплата, ₽' },
    products: { sheet: 'Товары', group: 'Категория', price: 'Цена, ₽' },
  },
};
