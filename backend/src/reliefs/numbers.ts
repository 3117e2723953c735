import { clamp } from '@doors/domain';

/** Whole numbers from `start` up to, but without, `end`. */
export function steps(start: number, end: number, step = 1): number[] {
  const numbers = [];
  for (let value = Math.round(start); value < end; value += step) numbers.push(value);
  return numbers;
}

export const quantile = (values: ArrayLike<number>, share: number) =>
  new Float32Array(values).sort()[Math.floor((values.length - 1) * share)] ?? 0;

export const median = (values: ArrayLike<number>) => quantile(values, 0.5);

export const sum = (values: number[]) => values.reduce((total, value) => total + value, 0);

/** 0 up to `from`, 1 from `to` on, and a straight rise between. */
export const ramp = (value: number, from: number, to: number) => clamp((value - from) / (to - from), 0, 1);

export function maxBy<Item>(items: Item[], scoreOf: (item: Item) => number): Item | undefined {
  let best: { item: Item; score: number } | undefined;
  for (const item of items) {
    const score = scoreOf(item);
    if (!best || score > best.score) best = { item, score };
  }
  return best?.item;
}

/** Four decimals place a point on a leaf within a fifth of a millimetre. */
export const fractionOf = (part: number, whole: number) => Math.round((part / whole) * 10_000) / 10_000;
