import { systemFiguresSchema, type Mechanism, type SystemFigures } from './system-record';

const USUAL: Record<Mechanism, Partial<SystemFigures>> = {
  wall_sliding: {
    leafWidthMm: { min: 600, max: 1200 },
    leafHeightMm: { min: 1900, max: 2400 },
    widthAllowanceMm: -100,
    heightAllowanceMm: -30,
    passageLostMm: 20,
  },
  pocket: { leafWidthMm: { min: 600, max: 1000 }, widthAllowanceMm: 50, passageLostMm: 30, minWallThicknessMm: 100 },
  roto: { passageLostMm: 80, minWallThicknessMm: 115 },
  bifold: { leafWidthMm: { min: 500, max: 1000 }, passageLostMm: 90, minWallThicknessMm: 75 },
  pivot: { leafWidthMm: { min: 800, max: 1200 }, passageLostMm: 160, minWallThicknessMm: 100, pivotOffsetMm: 120 },
  other: {},
};

/** The figures that a new system of this kind starts from. */
export const usualFigures = (mechanism: Mechanism): SystemFigures => systemFiguresSchema.parse(USUAL[mechanism]);

/** The figures after a change of mechanism: those that staff have not touched become the new one's. */
export function figuresAfterChange(figures: SystemFigures, from: Mechanism, to: Mechanism): SystemFigures {
  const before: Record<string, unknown> = usualFigures(from);
  const typed = Object.entries(figures).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(before[name]),
  );
  return { ...usualFigures(to), ...Object.fromEntries(typed) };
}
