import type { Language } from './format';

const en = {
  optionKind: { color: 'Color', casing: 'Casing', decor: 'Decor', glass: 'Glass' },
  pricePart: { base: 'Base price', custom_size: 'Custom size, 20%' },
  style: { classic: 'Classic', modern: 'Modern' },
  city: { spb: 'St. Petersburg', msk: 'Moscow', other: 'Other' },
  fulfilment: { delivery: 'Delivery', pickup: 'Pickup', manager_contact: 'Manager will contact' },
  orderStatus: {
    sending: 'Sending',
    submitted: 'Submitted',
    confirmed: 'Confirmed',
    in_production: 'In production',
    delivered: 'Delivered',
    cancelled: 'Cancelled',
    failed: 'Failed',
  },
  topic: { question: 'Question', custom_project: 'Custom project', door_system: 'Door system', complaint: 'Complaint' },
  mechanism: {
    hinged: 'Hinged door',
    wall_sliding: 'Wall sliding',
    pocket: 'Pocket',
    roto: 'Roto',
    bifold: 'Bifold',
    pivot: 'Pivot',
    other: 'Other',
  },
  patentKind: { invention: 'Invention', utility_model: 'Utility model', design: 'Industrial design' },
  measurement: {
    widthMm: 'Opening width',
    heightMm: 'Opening height',
    wallThicknessMm: 'Wall thickness',
    freeWallMm: 'Free wall beside the opening',
  },
};

const ru: typeof en = {
  optionKind: { color: 'Цвет', casing: 'Наличник', decor: 'Декор', glass: 'Стекло' },
  pricePart: { base: 'Базовая цена', custom_size: 'Нестандартный размер, 20%' },
  style: { classic: 'Классика', modern: 'Модерн' },
  city: { spb: 'Санкт-Петербург', msk: 'Москва', other: 'Другой' },
  fulfilment: { delivery: 'Доставка', pickup: 'Самовывоз', manager_contact: 'Менеджер свяжется' },
  orderStatus: {
    sending: 'Отправляется',
    submitted: 'Отправлен',
    confirmed: 'Подтверждён',
    in_production: 'В производстве',
    delivered: 'Доставлен',
    cancelled: 'Отменён',
    failed: 'Не отправлен',
  },
  topic: {
    question: 'Вопрос',
    custom_project: 'Индивидуальный проект',
    door_system: 'Дверная система',
    complaint: 'Жалоба',
  },
  mechanism: {
    hinged: 'Распашная дверь',
    wall_sliding: 'Сдвижная вдоль стены',
    pocket: 'Пенал',
    roto: 'Рото',
    bifold: 'Книжка',
    pivot: 'Маятниковая',
    other: 'Другая',
  },
  patentKind: { invention: 'Изобретение', utility_model: 'Полезная модель', design: 'Промышленный образец' },
  measurement: {
    widthMm: 'Ширина проёма',
    heightMm: 'Высота проёма',
    wallThicknessMm: 'Толщина стены',
    freeWallMm: 'Свободная стена рядом с проёмом',
  },
};

/** The trade's words, shared by the app, the admin page and staff e-mails. */
export const TERMS: Record<Language, typeof en> = { en, ru };
