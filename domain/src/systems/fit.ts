import type { Size, Span } from '../fields';
import { z } from '../validation';
import { slides, type Movement } from './geometry';
import type { Measure, Measurements } from './measurements';
import type { DoorSystem, SystemFigures } from './system-record';

/** All that the geometry and the fit check need to know of a system. The door model plays no part. */
export interface Hardware {
  movement: Movement;
  figures: SystemFigures;
}

export function hardwareOf({ mechanism, figures }: Pick<DoorSystem, 'mechanism' | 'figures'>): Hardware | null {
  if (mechanism === 'other') return null;
  if (mechanism === 'pocket') return { movement: mechanism, figures };
  // Whatever is stored, a leaf in front of the wall covers its opening, and one that turns goes into it.
  const possible = mechanism === 'wall_sliding' ? Math.min : Math.max;
  const widthAllowanceMm = possible(0, figures.widthAllowanceMm);
  const heightAllowanceMm = possible(0, figures.heightAllowanceMm);
  return { movement: mechanism, figures: { ...figures, widthAllowanceMm, heightAllowanceMm } };
}

/** The openings that the hardware takes. */
export function openingSpans({ figures }: Hardware): Record<keyof Size, Span> {
  const widened = ({ min, max }: Span, by: number) => ({ min: min + by, max: max + by });
  return {
    widthMm: widened(figures.leafWidthMm, figures.widthAllowanceMm),
    heightMm: widened(figures.leafHeightMm, figures.heightAllowanceMm),
  };
}

export const measuresNeeded = ({ movement, figures }: Hardware): Measure[] => [
  'widthMm',
  'heightMm',
  ...(figures.minWallThicknessMm > 0 ? (['wallThicknessMm'] as const) : []),
  ...(slides(movement) ? (['freeWallMm'] as const) : []),
];

export const misfitSchema = z.object({
  reason: z.enum(['narrow', 'wide', 'low', 'tall', 'thin_wall', 'short_wall']),
  byMm: z.int(),
  limitMm: z.int(),
});
export type Misfit = z.infer<typeof misfitSchema>;

/** Every reason that what has been measured gives against the hardware. */
export function misfitsOf(hardware: Hardware, opening: Measurements, freeWallNeededMm: number): Misfit[] {
  const { widthMm, heightMm, wallThicknessMm, freeWallMm } = opening;
  const spans = openingSpans(hardware);
  const under = (reason: Misfit['reason'], value: number | null, limitMm: number) =>
    value !== null && value < limitMm ? [{ reason, limitMm, byMm: limitMm - value }] : [];
  const over = (reason: Misfit['reason'], value: number | null, limitMm: number) =>
    value !== null && value > limitMm ? [{ reason, limitMm, byMm: value - limitMm }] : [];
  return [
    ...under('narrow', widthMm, spans.widthMm.min),
    ...over('wide', widthMm, spans.widthMm.max),
    ...under('low', heightMm, spans.heightMm.min),
    ...over('tall', heightMm, spans.heightMm.max),
    ...under('thin_wall', wallThicknessMm, hardware.figures.minWallThicknessMm),
    // The wall that is needed follows from the width.
    ...(widthMm === null ? [] : under('short_wall', freeWallMm, freeWallNeededMm)),
  ];
}
