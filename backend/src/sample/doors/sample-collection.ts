import type { DoorStyle, Span, Translated } from '@doors/domain';
import type { CASINGS } from './casings';
import type { COLORS } from './colors';
import type { DECORS } from './decors';
import type { GLASSES, LEAVES } from './parts';

/** Ten models that share their making and their range of options. In each list, the first is the lead model's. */
export interface SampleCollection {
  name: Translated;
  /** What its models are called, and the number of the one that leads. */
  series: [name: Translated, firstNumber: number];
  style: DoorStyle;
  isPremium?: true;
  /** From the plainest leaf to the most laborious. */
  prices: Span;
  /** Its models' descriptions take these in turn. */
  making: [Translated, Translated];
  leaves: (keyof typeof LEAVES)[];
  colors: (keyof typeof COLORS)[];
  casings: (keyof typeof CASINGS)[];
  decors: (keyof typeof DECORS)[];
  glasses: (keyof typeof GLASSES)[];
}
