import type { Language } from '../format';

const en = {
  caption: {
    room: 'Room',
    name: 'Model',
    finish: 'Finish',
    size: 'Size',
    opening: 'Opening',
    direction: 'How it opens',
    fittings: 'Fittings',
    quantity: 'Quantity',
  },
  double: 'Double',
  customSize: 'custom size',
  opening: 'Opening',
  wall: 'wall',
  hinges: { left: 'Hinges left', right: 'Hinges right' },
  firstLeaf: { left: 'Left leaf first', right: 'Right leaf first' },
  swing: { in: 'opens into the room', out: 'opens out of the room' },
  hand: { left: 'Left', right: 'Right' },
};

const ru: typeof en = {
  caption: {
    room: 'Комната',
    name: 'Модель',
    finish: 'Отделка',
    size: 'Размер',
    opening: 'Проём',
    direction: 'Открывание',
    fittings: 'Комплектующие',
    quantity: 'Количество',
  },
  double: 'Двустворчатая',
  customSize: 'нестандартный размер',
  opening: 'Проём',
  wall: 'стена',
  hinges: { left: 'Петли слева', right: 'Петли справа' },
  firstLeaf: { left: 'Рабочая створка слева', right: 'Рабочая створка справа' },
  swing: { in: 'открывается в комнату', out: 'открывается наружу' },
  hand: { left: 'Левая', right: 'Правая' },
};

/** The words of a door's description, shared by the app, the admin page and e-mails. */
export const DOOR_TERMS: Record<Language, typeof en> = { en, ru };
