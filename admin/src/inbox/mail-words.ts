import { wording } from '../words/wording';

export const useMailWords = wording(
  {
    noSmtp:
      'E-mail is not set up, so nobody is told about new orders and feedback. They are safe here, and their e-mails will go out once whoever runs the server sets SMTP_URL and STAFF_EMAIL.',
    empty: 'No e-mails are waiting.',
    about: 'About',
    subjects: {
      order: (number: string) => `Order ${number}`,
      feedback: (name: string) => `Feedback from ${name}`,
      revision: (number: string) => `To the shopper: order ${number}`,
    },
    queued: 'Queued',
    state: 'State',
    states: { waiting: 'Waiting', failed: 'Failed', sent: 'Sent' },
    unsent: 'Not sent yet',
    attempts: (count: number) => `Attempts: ${count}`,
    lastError: 'Mail server’s answer',
    willRetry: 'It will be tried again automatically.',
    givenUp: 'It will not be tried again automatically. Check the address, then press Retry.',
    actions: 'Actions',
    retry: 'Retry',
    retryAll: 'Retry all now',
    remove: 'Remove',
    removeTitle: 'Remove this e-mail from the queue?',
    removeHint: 'Whoever does not have it yet will not get it. The order or feedback itself stays.',
  },
  {
    noSmtp:
      'Почта не настроена, поэтому о новых заказах и обращениях никто не уведомляется. Они хранятся здесь, а письма уйдут, когда администратор задаст SMTP_URL и STAFF_EMAIL.',
    empty: 'Неотправленных писем нет.',
    about: 'О чём',
    subjects: {
      order: (number) => `Заказ ${number}`,
      feedback: (name) => `Обращение: ${name}`,
      revision: (number) => `Покупателю: заказ ${number}`,
    },
    queued: 'Создано',
    state: 'Состояние',
    states: { waiting: 'Ожидает', failed: 'Ошибка', sent: 'Отправлено' },
    unsent: 'Не отправлено',
    attempts: (count) => `Попыток: ${count}`,
    lastError: 'Ответ почтового сервера',
    willRetry: 'Отправка повторится автоматически.',
    givenUp: 'Автоматических попыток больше не будет. Проверьте адрес и нажмите «Повторить».',
    actions: 'Действия',
    retry: 'Повторить',
    retryAll: 'Повторить все',
    remove: 'Убрать',
    removeTitle: 'Убрать письмо из очереди?',
    removeHint: 'Тем, кто его ещё не получил, оно не придёт. Сам заказ или обращение останется.',
  },
);
