import { STAFF_TERMS, TERMS, type Language } from '@doors/domain';

const en = {
  ...TERMS.en.caption,
  ...STAFF_TERMS.en,
  locale: 'en-GB',
  shownTotal: (total: string) =>
    `The shopper saw a total of ${total}, which differs from the catalog’s current prices.`,
  changedSince: 'This is the order as it was sent. Staff have changed it since.',
  open: 'Open in the admin page',
  revised: (number: string) => `Your order ${number} has been updated`,
  fromManager: 'From your manager',
  partsKey: 'Finishes and fittings',
  moreLines: (count: number) => `Lines that do not fit here: ${count}. The attached file has the whole order.`,
};

const ru: typeof en = {
  ...TERMS.ru.caption,
  ...STAFF_TERMS.ru,
  locale: 'ru-RU',
  shownTotal: (total) => `Покупатель видел сумму ${total}: она расходится с текущими ценами каталога.`,
  changedSince: 'Это заказ в исходном виде. С тех пор сотрудники его изменили.',
  open: 'Открыть в панели управления',
  revised: (number) => `Ваш заказ ${number} обновлён`,
  fromManager: 'От менеджера',
  partsKey: 'Отделка и комплектующие',
  moreLines: (count) => `Не поместилось позиций: ${count}. Весь заказ — в приложенном файле.`,
};

export const MAIL_WORDS: Record<Language, typeof en> = { en, ru };
