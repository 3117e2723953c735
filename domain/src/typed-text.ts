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

function readWhole(text: string, unit: RegExp): number | null {
  const figure = text.trim().replace(unit, '').replace(/\s+/g, ' ').trim();
  return WHOLE_NUMBER.test(figure) ? Number(figure.replace(/\D/g, '')) : null;
}

/** Reads `2070`, `2 070` or `2070 мм`; null for anything that is not whole millimetres. */
export const readMillimetres = (text: string) => readWhole(text, /(?:mm|мм)\.?$/i);

/** Reads `13500`, `13 500 ₽` or `13,500`; null for anything that is not whole roubles. */
export const readRoubles = (text: string) => readWhole(text, /(?:₽|руб|р|rub)\.?$/i);

/** True for a value that is too small as millimetres and plausible as centimetres. */
export const looksLikeCentimetres = (value: number, smallestMm: number) =>
  value < smallestMm && value * 10 >= smallestMm && value < 400;
