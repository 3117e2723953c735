import { wording } from '../words/wording';

export const useOverviewWords = wording(
  {
    newOrders: 'Orders to confirm',
    newFeedback: 'Messages to answer',
    complaints: (count: number) => `Complaints that nobody has handled: ${count}`,
    unsentMail: 'E-mails not sent yet',
    expiring: 'Patents that expire within 90 days',
    samples: 'Sample content',
    samplesHint: (count: number) => `Invented records that shoppers can see: ${count}. Remove them before you go live.`,
    removeSamples: 'Remove the samples',
    removeNote:
      'What you made or changed stays, and so do the sample options and categories that it uses. This cannot be undone.',
    removed: (removed: number, kept: number) => `Samples removed: ${removed}. Kept because you use them: ${kept}.`,
  },
  {
    newOrders: 'Заказы ждут подтверждения',
    newFeedback: 'Обращения ждут ответа',
    complaints: (count) => `Необработанных жалоб: ${count}`,
    unsentMail: 'Неотправленные письма',
    expiring: 'Патенты, истекающие в ближайшие 90 дней',
    samples: 'Образцы',
    samplesHint: (count) => `Вымышленных записей, видимых покупателям: ${count}. Удалите их перед запуском.`,
    removeSamples: 'Удалить образцы',
    removeNote:
      'Всё, что вы создали или изменили, останется вместе с нужными для этого опциями и категориями. Отменить это действие нельзя.',
    removed: (removed, kept) => `Удалено образцов: ${removed}. Оставлено, потому что используются: ${kept}.`,
  },
);
