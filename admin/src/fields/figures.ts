import { readMillimetres, readRoubles, readSignedRoubles, withSign } from '@doors/domain';
import { wording } from '../words/wording';

function readDecimal(text: string, unit: RegExp): number | null {
  const figure = text.trim().replace(unit, '').trim().replace(',', '.');
  return /^\d{1,3}(\.\d+)?$/.test(figure) ? Number(figure) : null;
}

/** How each kind of figure is read from what people type; null when it cannot be read for certain. */
export const FIGURE_READERS = {
  roubles: readRoubles,
  signedRoubles: readSignedRoubles,
  mm: readMillimetres,
  signedMm: withSign(readMillimetres),
  count: (text: string) => (/^[\d\s,]+$/.test(text) ? readRoubles(text) : null),
  degrees: withSign((text) => readDecimal(text, /°$/)),
  percent: withSign((text) => readDecimal(text, /%$/)),
};
export type FigureKind = keyof typeof FIGURE_READERS;

/** A phone's number pad has no minus. */
export const SIGNED_KINDS: FigureKind[] = ['signedRoubles', 'signedMm', 'degrees', 'percent'];

export const useFigureWords = wording<Record<FigureKind, { unit: string; unreadable: string }>>(
  {
    roubles: { unit: '₽', unreadable: 'Enter whole roubles, such as 13 500' },
    signedRoubles: { unit: '₽', unreadable: 'Enter whole roubles, such as 1 500 or -500' },
    mm: { unit: 'mm', unreadable: 'Enter whole millimetres' },
    signedMm: { unit: 'mm', unreadable: 'Enter whole millimetres, such as 90 or -100' },
    count: { unit: '', unreadable: 'Enter a whole number' },
    degrees: { unit: '°', unreadable: 'Enter one number, such as 59.9343' },
    percent: { unit: '%', unreadable: 'Enter a number, such as 7.5 or -10' },
  },
  {
    roubles: { unit: '₽', unreadable: 'Введите целое число рублей, например 13 500' },
    signedRoubles: { unit: '₽', unreadable: 'Введите целое число рублей, например 1 500 или -500' },
    mm: { unit: 'мм', unreadable: 'Введите целое число миллиметров' },
    signedMm: { unit: 'мм', unreadable: 'Введите целое число миллиметров, например 90 или -100' },
    count: { unit: '', unreadable: 'Введите целое число' },
    degrees: { unit: '°', unreadable: 'Введите одно число, например 59,9343' },
    percent: { unit: '%', unreadable: 'Введите число, например 7,5 или -10' },
  },
);
