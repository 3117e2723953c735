import type { InboxErrorCode, InboxFieldCode, Language } from '@doors/domain';

export const inboxFaults: Record<Language, Record<InboxFieldCode | InboxErrorCode, string>> = {
  en: {
    status_step: 'The order has moved on, and this step is no longer possible.',
    email_unknown: 'The shopper gave no e-mail address',
  },
  ru: {
    status_step: 'Статус заказа уже изменился, и этот шаг невозможен.',
    email_unknown: 'Покупатель не указал адрес почты',
  },
};
