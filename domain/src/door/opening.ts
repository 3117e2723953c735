import type { CatalogSettings } from '../catalog/content-records';
import { millimetres, within, type Size, type Span } from '../fields';
import { looksLikeCentimetres, readMillimetres } from '../typed-text';
import type { DoorChoice, WallOpening } from './choice';

export type Allowances = Pick<CatalogSettings, 'widthAllowance' | 'heightAllowance'>;

export const SIZE_SIDES = ['widthMm', 'heightMm'] as const;
export const OPENING_SIDES = [...SIZE_SIDES, 'wallMm'] as const;
export type OpeningSide = keyof WallOpening;

/** A smaller figure is probably unfinished, or in centimetres. */
export const SMALLEST_OPENING: Record<OpeningSide, number> = { widthMm: 400, heightMm: 1500, wallMm: 40 };

export interface OpeningReading {
  /** Null for an empty field, and with a fault. */
  mm: number | null;
  fault?: 'unreadable' | 'centimetres' | 'too_small' | 'too_big';
}

/** One typed measure of a wall opening. Centimetres are never taken for millimetres. */
export function readOpeningSide(side: OpeningSide, text: string): OpeningReading {
  if (text.trim() === '') return { mm: null };
  const mm = readMillimetres(text);
  if (mm === null) return { mm, fault: 'unreadable' };
  if (looksLikeCentimetres(mm, SMALLEST_OPENING[side])) return { mm: null, fault: 'centimetres' };
  if (mm * 10 < SMALLEST_OPENING[side]) return { mm: null, fault: 'too_small' };
  return millimetres.safeParse(mm).success ? { mm } : { mm: null, fault: 'too_big' };
}

/** Null until both the width and the height are measured. */
export const openingSize = (opening: WallOpening | null): Size | null =>
  opening?.widthMm && opening.heightMm ? { widthMm: opening.widthMm, heightMm: opening.heightMm } : null;

/** The smallest and largest wall opening that take this door. A pair is two leaves plus one allowance. */
export function openingFor(door: Size & { leaves?: number }, { widthAllowance, heightAllowance }: Allowances) {
  const around = (mm: number, gap: Span): Span => ({ min: mm + gap.min, max: mm + gap.max });
  return {
    width: around(door.widthMm * (door.leaves ?? 1), widthAllowance),
    height: around(door.heightMm, heightAllowance),
  };
}

/** For each measured side of its opening that the door does not fit, what it needs there. This warns and never blocks. */
export function openingMisfits(
  door: Pick<DoorChoice, 'widthMm' | 'heightMm' | 'leaves' | 'opening'>,
  allowances: Allowances,
): Partial<Record<OpeningSide, Span>> {
  const { width, height } = openingFor(door, allowances);
  const { widthMm, heightMm } = door.opening ?? {};
  return {
    ...(widthMm && !within(widthMm, width) && { widthMm: width }),
    ...(heightMm && !within(heightMm, height) && { heightMm: height }),
  };
}
