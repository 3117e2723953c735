import { TERMS } from '@doors/domain';
import { wording } from '../words/wording';

export const useInboxWords = wording(
  {
    ...TERMS.en.caption,
    orderSearch: 'Number, name or phone',
    noOrders: 'Orders placed in the app appear here.',
    number: 'Number',
    received: 'Received',
    status: 'Status',
    shownTotal: (price: string) => `Prices had changed: the shopper saw a total of ${price}.`,
    lines: 'What was ordered',
    customer: 'Customer',
    step: {
      confirmed: 'Confirm the order',
      in_production: 'Start production',
      delivered: 'Mark as delivered',
      cancelled: 'Cancel the order',
    },
    stepNote: 'The shopper sees the status in My orders. A step cannot be taken back.',
    eraseNote: 'The order and the customer’s details are erased. To call an order off, cancel it instead.',
    feedbackSearch: 'Name, phone or e-mail',
    noFeedback: 'Messages and project requests from the app appear here.',
    topic: 'Topic',
    contact: 'Contact',
    project: 'Project',
  },
  {
    ...TERMS.ru.caption,
    orderSearch: 'Номер, имя или телефон',
    noOrders: 'Здесь появятся заказы из приложения.',
    number: 'Номер',
    received: 'Получено',
    status: 'Статус',
    shownTotal: (price) => `Цены изменились: покупатель видел сумму ${price}.`,
    lines: 'Состав заказа',
    customer: 'Покупатель',
    step: {
      confirmed: 'Подтвердить заказ',
      in_production: 'Передать в производство',
      delivered: 'Отметить доставленным',
      cancelled: 'Отменить заказ',
    },
    stepNote: 'Покупатель видит статус в разделе «Мои заказы». Вернуть прежний статус нельзя.',
    eraseNote: 'Заказ и данные покупателя будут стёрты. Чтобы отказаться от заказа, отмените его.',
    feedbackSearch: 'Имя, телефон или почта',
    noFeedback: 'Здесь появятся сообщения и заявки на проекты из приложения.',
    topic: 'Тема',
    contact: 'Контакт',
    project: 'Проект',
  },
);

export const useMailWords = wording(
  {
    noSmtp:
      'E-mail is not set up, so nobody is told about new orders and feedback. They are safe here, and their e-mails will go out once whoever runs the server sets SMTP_URL and STAFF_EMAIL.',
    empty: 'No e-mails are waiting.',
    about: 'About',
    feedback: (name: string) => `Feedback from ${name}`,
    state: 'State',
    states: { waiting: 'Waiting', failed: 'Failed', sent: 'Sent' },
    unsent: 'Not sent yet',
    attempts: 'Attempts',
    lastError: 'Mail server’s answer',
    retry: 'Retry',
    retryAll: 'Retry all now',
  },
  {
    noSmtp:
      'Почта не настроена, поэтому о новых заказах и обращениях никто не уведомляется. Они хранятся здесь, а письма уйдут, когда администратор задаст SMTP_URL и STAFF_EMAIL.',
    empty: 'Неотправленных писем нет.',
    about: 'О чём',
    feedback: (name) => `Обращение: ${name}`,
    state: 'Состояние',
    states: { waiting: 'Ожидает', failed: 'Ошибка', sent: 'Отправлено' },
    unsent: 'Не отправлено',
    attempts: 'Попыток',
    lastError: 'Ответ почтового сервера',
    retry: 'Повторить',
    retryAll: 'Повторить все',
  },
);
