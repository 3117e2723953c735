import { readMillimetres, readRoubles } from '@doors/domain';
import { wording } from '../words/wording';

function readSignedMillimetres(text: string): number | null {
  const [, sign, figure = ''] = /^\s*(?:([-−–])|\+)?(.*)$/.exec(text) ?? [];
  const value = readMillimetres(figure);
  return sign && value ? -value : value;
}

function readDegrees(text: string): number | null {
  const figure = text.trim().replace(/°$/, '').replace(',', '.').replace('−', '-');
  return /^-?\d{1,3}(\.\d+)?$/.test(figure) ? Number(figure) : null;
}

/** How each kind of figure is read from what people type; null when it cannot be read for certain. */
export const FIGURE_READERS = {
  roubles: readRoubles,
  mm: readMillimetres,
  signedMm: readSignedMillimetres,
  count: (text: string) => (/^[\d\s,]+$/.test(text) ? readRoubles(text) : null),
  degrees: readDegrees,
};
export type FigureKind = keyof typeof FIGURE_READERS;

export const useFigureWords = wording<Record<FigureKind, { unit: string; unreadable: string }>>(
  {
    roubles: { unit: '₽', unreadable: 'Enter whole roubles, such as 13 500' },
    mm: { unit: 'mm', unreadable: 'Enter whole millimetres' },
    signedMm: { unit: 'mm', unreadable: 'Enter whole millimetres, such as 90 or -100' },
    count: { unit: '', unreadable: 'Enter a whole number' },
    degrees: { unit: '°', unreadable: 'Enter one number, such as 59.9343' },
  },
  {
    roubles: { unit: '₽', unreadable: 'Введите целое число рублей, например 13 500' },
    mm: { unit: 'мм', unreadable: 'Введите целое число миллиметров' },
    signedMm: { unit: 'мм', unreadable: 'Введите целое число миллиметров, например 90 или -100' },
    count: { unit: '', unreadable: 'Введите целое число' },
    degrees: { unit: '°', unreadable: 'Введите одно число, например 59,9343' },
  },
);
