import type { CatalogSettings } from '../catalog/content-records';
import { CUSTOM_HEIGHT, CUSTOM_WIDTH } from '../door/offer';
import { ART_LEAF } from '../door/layers';
import { within, type Size, type Span } from '../fields';
import type { Measurements } from '../order/feedback';
import { slides, type Linkage, type Movement } from './geometry';
import type { DoorSystem, SystemFigures } from './system-record';

export type Measure = keyof Measurements;

/** All that the geometry and the fit check need to know of a system. The door model plays no part. */
export interface Hardware {
  movement: Movement;
  figures: SystemFigures;
}

export const hardwareOf = ({ mechanism, figures }: Pick<DoorSystem, 'mechanism' | 'figures'>): Hardware | null =>
  mechanism === 'other' ? null : { movement: mechanism, figures };

/** The open leaf's thickness and the door stop. */
const HINGED_PASSAGE_LOST_MM = 50;

/** An ordinary door for this opening. Its gaps may vary, so it takes a leaf of whole hundreds where one goes in. */
export function hingedHardware(
  opening: Measurements,
  settings: Pick<CatalogSettings, 'widthAllowance' | 'heightAllowance'>,
): Hardware {
  const gapFor = (space: number | null, gap: Span) => {
    const toHundreds = gap.min + (((space ?? 0) - gap.min) % 100);
    return within(toHundreds, gap) ? toHundreds : gap.max;
  };
  const figures = {
    leafWidthMm: CUSTOM_WIDTH,
    leafHeightMm: CUSTOM_HEIGHT,
    widthAllowanceMm: gapFor(opening.widthMm, settings.widthAllowance),
    heightAllowanceMm: gapFor(opening.heightMm, settings.heightAllowance),
    passageLostMm: HINGED_PASSAGE_LOST_MM,
    minWallThicknessMm: 0,
    maxLeafWeightKg: null,
    pivotOffsetMm: 0,
  };
  return { movement: 'hinged', figures };
}

const clampTo = (value: number, { min, max }: Span) => Math.min(Math.max(value, min), max);

/** The nearest leaf to `widthMm` that the hardware carries. A pivot cannot stand past the middle of its leaf. */
export function linkageOf({ movement, figures }: Hardware, widthMm = ART_LEAF.widthMm): Linkage {
  const carried = Math.max(1, clampTo(widthMm, figures.leafWidthMm));
  return { movement, widthMm: carried, pivotOffsetMm: Math.min(figures.pivotOffsetMm, carried / 2) };
}

/** The leaf width that the opening calls for, if its width has been measured. */
export const leafWidthFor = ({ figures }: Hardware, { widthMm }: Measurements) =>
  widthMm === null ? undefined : widthMm - figures.widthAllowanceMm;

/** A leaf that overlaps the wall leaves no more passage than the opening has. */
export const clearPassageMm = ({ figures }: Hardware, leafWidthMm: number) =>
  Math.max(0, leafWidthMm + Math.min(0, figures.widthAllowanceMm) - figures.passageLostMm);

export const freeWallNeededMm = ({ movement, widthMm }: Linkage) => (slides(movement) ? widthMm : 0);

/** The openings that the hardware takes. */
export function openingSpans({ figures }: Pick<Hardware, 'figures'>): Record<keyof Size, Span> {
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

export interface Misfit {
  reason: 'narrow' | 'wide' | 'low' | 'tall' | 'thin_wall' | 'short_wall';
  byMm: number;
  limitMm: number;
}

export type Fit =
  | { verdict: 'fits'; leaf: Size; passageMm: number }
  | { verdict: 'misfit'; misfits: Misfit[] }
  | { verdict: 'unknown'; missing: Measure[] };

/** Judges a wall. What is measured can rule a system out, but it fits only once all that it needs is measured. */
export function checkFit(hardware: Hardware, opening: Measurements): Fit {
  const { figures } = hardware;
  const { widthMm, heightMm, wallThicknessMm, freeWallMm } = opening;
  const spans = openingSpans(hardware);
  // Until the width is known, only the wall that even the narrowest leaf needs can be asked for.
  const linkage = linkageOf(hardware, leafWidthFor(hardware, opening) ?? 0);

  const under = (reason: Misfit['reason'], value: number | null, limitMm: number) =>
    value !== null && value < limitMm ? [{ reason, limitMm, byMm: limitMm - value }] : [];
  const over = (reason: Misfit['reason'], value: number | null, limitMm: number) =>
    value !== null && value > limitMm ? [{ reason, limitMm, byMm: value - limitMm }] : [];
  const misfits = [
    ...under('narrow', widthMm, spans.widthMm.min),
    ...over('wide', widthMm, spans.widthMm.max),
    ...under('low', heightMm, spans.heightMm.min),
    ...over('tall', heightMm, spans.heightMm.max),
    ...under('thin_wall', wallThicknessMm, figures.minWallThicknessMm),
    ...under('short_wall', freeWallMm, freeWallNeededMm(linkage)),
  ];
  if (misfits.length > 0) return { verdict: 'misfit', misfits };

  const missing = measuresNeeded(hardware).filter((measure) => opening[measure] === null);
  if (heightMm === null || missing.length > 0) return { verdict: 'unknown', missing };
  const leaf = { widthMm: linkage.widthMm, heightMm: heightMm - figures.heightAllowanceMm };
  return { verdict: 'fits', leaf, passageMm: clearPassageMm(hardware, leaf.widthMm) };
}
