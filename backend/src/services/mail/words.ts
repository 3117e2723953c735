import { TERMS, type Language } from '@doors/domain';

const en = {
  ...TERMS.en.caption,
  doorGone: (name: string, size: string) => `${name}, ${size} (no longer in the catalog as configured)`,
  customSize: 'custom size',
  none: 'none',
  shownTotal: (total: string) =>
    `The shopper saw a total of ${total}, which differs from the catalog’s current prices.`,
  moscowTime: 'Moscow time',
  open: 'Open in the admin page',
};

const ru: typeof en = {
  ...TERMS.ru.caption,
  doorGone: (name, size) => `${name}, ${size} (в таком исполнении больше нет в каталоге)`,
  customSize: 'нестандартный размер',
  none: 'нет',
  shownTotal: (total) => `Покупатель видел сумму ${total}: она расходится с текущими ценами каталога.`,
  moscowTime: 'мск',
  open: 'Открыть в панели управления',
};

export const MAIL_WORDS: Record<Language, typeof en> = { en, ru };
