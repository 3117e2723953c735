import { distinctSizes, readAmount, withSign, type Size } from '@doors/domain';

/** A cell's text on one line, without the invisible characters that copying brings along. */
export const cleanText = (text = '') =>
  text
    .normalize('NFC')
    .replace(/[\u00ad\u200b\u200e\u200f\u2060]/g, '')
    .replace(/[\s\p{Cc}]+/gu, ' ')
    .trim();

/** The sum in a cell, or null. Two lines are two prices, and `1.29E+04` has lost digits that `1.2900E+04` has not. */
export function readCellAmount(cell = ''): number | null {
  const text = cleanText(cell);
  const [, decimals, exponent] = /^\d[.,](\d+)e\+(\d+)$/i.exec(text) ?? [];
  if (decimals) return decimals.length >= Number(exponent) ? Number(text.replace(',', '.')) : null;
  return /\d\s*\n\s*\d/.test(cell) ? null : withSign(readAmount)(text);
}

export const sizesText = (sizes: Size[]) => sizes.map((size) => `${size.widthMm}×${size.heightMm}`).join(', ');

/** Figures, a sign, figures, and perhaps a thickness. A figure that a sign of its own follows starts the next size. */
const SIZE_GROUP = /([\d ]+)x(\d+(?: \d+(?![\dx]))*?)(?:x\d\d?)?(?= [\d ]+x|$)/g;

/** No leaf is under 30 cm both ways, nor wider than high, so `200*60` can only be 600 × 2000 mm. */
function leafOf(a: number, b: number): Size {
  const scale = Math.max(a, b) < 300 ? 10 : 1;
  return { widthMm: Math.min(a, b) * scale, heightMm: Math.max(a, b) * scale };
}

/** Reads `600*2000`, `700х2000, 800х2000` or `600/700/800 × 2000 мм`; null if any part of the text is not understood. */
export function readSizes(text: string): Size[] | null {
  const plain = text
    .toLowerCase()
    .replace(/(мм|mm|см|cm)\.?|[,;/]/g, ' ')
    .replace(/\s*[xх×*]\s*/g, 'x')
    .replace(/\s+/g, ' ')
    .trim();
  if (plain.length > 1000 || plain.replace(SIZE_GROUP, '') !== '') return null;
  const figures = (group = '') => group.trim().split(' ').map(Number);
  const sizes = [...plain.matchAll(SIZE_GROUP)].flatMap(([, first, second]) =>
    figures(second).flatMap((b) => figures(first).map((a) => leafOf(a, b))),
  );
  // Anything smaller comes of a decimal comma, and anything squarer of pairing two widths or two heights.
  return sizes.every(({ widthMm, heightMm }) => widthMm >= 100 && heightMm >= widthMm * 1.4)
    ? distinctSizes(sizes)
    : null;
}
