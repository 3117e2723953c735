import { moscowDate } from '@doors/domain';
import { randomInt } from 'node:crypto';

const SHORTEST = 4;
const LONGEST = 12;

/**
 * The Moscow date and a random part, such as 270106-4827, a digit longer after each clash. A counter would hand out
 * numbers again after a restore.
 */
export function newOrderNumber(now: Date, isTaken: (number: string) => boolean): string {
  const day = moscowDate(now).slice(2).replaceAll('-', '');
  for (let digits = SHORTEST; ; digits = Math.min(digits + 1, LONGEST)) {
    const number = `${day}-${String(randomInt(10 ** digits)).padStart(digits, '0')}`;
    if (!isTaken(number)) return number;
  }
}
