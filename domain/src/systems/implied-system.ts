import type { Span } from '../fields';
import type { Appraisal } from './appraisal';
import type { Misfit } from './fit';
import { systemFiguresSchema, type DoorSystem } from './system-record';

/** The hardware that an appraisal describes. For the same opening, `appraise` gives a true appraisal back from it. */
export function impliedSystem(appraisal: Appraisal | undefined): Pick<DoorSystem, 'mechanism' | 'figures'> {
  const unknown = systemFiguresSchema.parse({});
  if (!appraisal || appraisal.movement === 'hinged') return { mechanism: 'other', figures: unknown };
  const { movement, opening, leaf, misfits, passageMm, pivotOffsetMm, needs } = appraisal;
  const widthAllowanceMm = opening.widthMm - leaf.widthMm;
  const heightAllowanceMm = opening.heightMm - leaf.heightMm;
  // A limit is known only where the opening passes it. Elsewhere the leaf itself is the nearest that it can be.
  const spanOf = (under: Misfit['reason'], over: Misfit['reason'], openingMm: number, allowanceMm: number): Span => {
    const limit = (wanted: Misfit['reason']) => misfits.find(({ reason }) => reason === wanted)?.limitMm ?? openingMm;
    return { min: limit(under) - allowanceMm, max: limit(over) - allowanceMm };
  };
  const figures = {
    ...unknown,
    leafWidthMm: spanOf('narrow', 'wide', opening.widthMm, widthAllowanceMm),
    leafHeightMm: spanOf('low', 'tall', opening.heightMm, heightAllowanceMm),
    widthAllowanceMm,
    heightAllowanceMm,
    passageLostMm: Math.max(0, Math.min(leaf.widthMm, opening.widthMm) - (passageMm ?? 0)),
    minWallThicknessMm: needs.wallThicknessMm,
    pivotOffsetMm,
  };
  return { mechanism: movement, figures };
}
