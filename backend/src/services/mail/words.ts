import type { Language } from '@doors/domain';

const en = {
  order: (number: string) => `Order ${number}`,
  name: 'Name',
  phone: 'Phone',
  email: 'E-mail',
  city: 'City',
  fulfilment: 'Fulfilment',
  address: 'Address',
  comment: 'Comment',
  message: 'Message',
  system: 'Door system',
  door: 'Door',
  doorGone: (name: string, size: string) => `${name}, ${size} (no longer in the catalog as configured)`,
  customSize: 'custom size',
  none: 'none',
  total: 'Total',
  shownTotal: (total: string) =>
    `The shopper saw a total of ${total}, which differs from the catalog’s current prices.`,
  moscowTime: 'Moscow time',
  open: 'Open in the admin page',
};

const ru: typeof en = {
  order: (number) => `Заказ ${number}`,
  name: 'Имя',
  phone: 'Телефон',
  email: 'Эл. почта',
  city: 'Город',
  fulfilment: 'Получение',
  address: 'Адрес',
  comment: 'Комментарий',
  message: 'Сообщение',
  system: 'Дверная система',
  door: 'Дверь',
  doorGone: (name, size) => `${name}, ${size} (в таком исполнении больше нет в каталоге)`,
  customSize: 'нестандартный размер',
  none: 'нет',
  total: 'Итого',
  shownTotal: (total) => `Покупатель видел сумму ${total}: она расходится с текущими ценами каталога.`,
  moscowTime: 'мск',
  open: 'Открыть в панели управления',
};

export const MAIL_WORDS: Record<Language, typeof en> = { en, ru };
