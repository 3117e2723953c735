import { SMALLEST_OPENING } from '../door/opening';
import { millimetres } from '../fields';
import { looksLikeCentimetres } from '../typed-text';
import { z } from '../validation';

const measured = millimetres.nullable().default(null);

/** What the shopper has measured of the wall opening. */
export const measurementsSchema = z.object({
  widthMm: measured,
  heightMm: measured,
  wallThicknessMm: measured,
  freeWallMm: measured,
});
export type Measurements = z.infer<typeof measurementsSchema>;
export type Measure = keyof Measurements;

export const MEASURES = measurementsSchema.keyof().options;
export const NOTHING_MEASURED = measurementsSchema.parse({});

/** A smaller figure is probably unfinished, or in centimetres. */
export const SMALLEST_MEASURE_MM: Record<Measure, number> = {
  widthMm: SMALLEST_OPENING.widthMm,
  heightMm: SMALLEST_OPENING.heightMm,
  wallThicknessMm: SMALLEST_OPENING.wallMm,
  freeWallMm: 200,
};

/** The measures that cannot be millimetres. A short free wall is possible, so it is doubted only along with another. */
export function doubtfulMeasures(opening: Measurements): Measure[] {
  const { freeWallMm } = opening;
  const tooSmall = MEASURES.filter(
    (measure) => measure !== 'freeWallMm' && (opening[measure] ?? Infinity) < SMALLEST_MEASURE_MM[measure],
  );
  const freeWallToo = freeWallMm !== null && looksLikeCentimetres(freeWallMm, SMALLEST_MEASURE_MM.freeWallMm);
  return tooSmall.length > 0 && freeWallToo ? [...tooSmall, 'freeWallMm'] : tooSmall;
}

/** The opening without what cannot be millimetres. Only this is judged or sent. */
export const trustedMeasurements = (opening: Measurements): Measurements => ({
  ...opening,
  ...Object.fromEntries(doubtfulMeasures(opening).map((measure) => [measure, null])),
});

/** The opening with its doubtful measures read as centimetres, or null if that does not explain them. */
export function readAsCentimetres(opening: Measurements): Measurements | null {
  const doubtful = doubtfulMeasures(opening).map((measure) => [measure, opening[measure] ?? 0] as const);
  const explained = doubtful.every(([measure, value]) => looksLikeCentimetres(value, SMALLEST_MEASURE_MM[measure]));
  if (doubtful.length === 0 || !explained) return null;
  return { ...opening, ...Object.fromEntries(doubtful.map(([measure, value]) => [measure, value * 10])) };
}
