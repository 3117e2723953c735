/** The form in which search compares text: case, `ё`, accents and runs of spaces do not matter. */
export const foldText = (text: string) =>
  text
    .toLowerCase()
    .normalize('NFD')
    // The breve stays, because й is a letter of its own.
    .replace(/[\u0300-\u0305\u0307-\u036f]/g, '')
    .normalize('NFC')
    .replace(/\s+/g, ' ')
    .trim();

/** Digits, bare or in groups of three. `13,5` matches neither, so it is never read as 13 or 135. */
const WHOLE_NUMBER = /^(?:\d{1,15}|[1-9]\d{0,2}(?:[\s,]\d{3}){1,4})$/;

const withoutUnit = (text: string, unit: RegExp) => text.trim().replace(unit, '').replace(/\s+/g, ' ').trim();

/** Reads `2070`, `2 070` or `2070 мм`; null for anything that is not whole millimetres. */
export function readMillimetres(text: string): number | null {
  const figure = withoutUnit(text, /(?:mm|мм)\.?$/i);
  return WHOLE_NUMBER.test(figure) ? Number(figure.replace(/\D/g, '')) : null;
}

const CURRENCY = /^(?:₽|rub)|(?:₽|руб(?:л[а-я]{1,2})?|р|rub|rur)\.?$/i;

/** Whole roubles, in groups of three or bare, and then a fraction behind some other mark than the groups'. */
const AMOUNT = /^([1-9]\d{0,2}([ ,.'’])\d{3}(?:\2\d{3}){0,3}|\d{1,15})(?:([,.])(\d+))?$/;

/** Reads a sum of money, kopecks included. `13.500` may be thirteen or thirteen thousand, so it gives null. */
export function readAmount(text: string): number | null {
  const [, whole, groupMark, point, fraction = '0'] = AMOUNT.exec(withoutUnit(text, CURRENCY)) ?? [];
  if (!whole || (groupMark && groupMark === (point ?? '.'))) return null;
  return Number(`${whole.replace(/\D/g, '')}.${fraction}`);
}

/** Null if there are kopecks. What a spreadsheet's arithmetic leaves, as in 7419.999999999999, does not count. */
export const wholeRoubles = (amount: number) =>
  Math.abs(amount - Math.round(amount)) < 0.0001 ? Math.round(amount) : null;

/** Reads `13500`, `13 500 ₽`, `13,500`, `13 500,00` or `13500.00`; null for anything that is not whole roubles. */
export function readRoubles(text: string): number | null {
  const amount = readAmount(text);
  return amount === null ? null : wholeRoubles(amount);
}

/** Lets a reader take a plus or any kind of minus in front. */
export const withSign = (read: (text: string) => number | null) => (text: string) => {
  const [, minus, figure = ''] = /^\s*(?:([-−–—])|\+)?(.*)$/s.exec(text) ?? [];
  const value = read(figure);
  return minus && value ? -value : value;
};

export const readSignedRoubles = withSign(readRoubles);

/** True for a value that is too small as millimetres and plausible as centimetres. */
export const looksLikeCentimetres = (value: number, smallestMm: number) =>
  value < smallestMm && value * 10 >= smallestMm && value < 400;
