import type { CatalogSettings } from '../catalog/content-records';
import { clamp } from '../clamp';
import type { Size } from '../fields';
import { z } from '../validation';
import { hardwareOf, measuresNeeded, misfitSchema, misfitsOf, openingSpans } from './fit';
import { floorUsed } from './floor';
import { MOVEMENTS, slides, type Linkage } from './geometry';
import { MEASURES, trustedMeasurements, type Measurements } from './measurements';
import type { DoorSystem } from './system-record';
import { hingedDoorFor, yardstickSchema } from './yardstick';

/** Stands in for whatever has not been measured. */
export const USUAL_OPENING = { widthMm: 890, heightMm: 2070, wallThicknessMm: 120 };

const length = z.int().min(0).max(20_000);
const size = z.object({ widthMm: length.min(1), heightMm: length.min(1) });
const area = z.number().min(0).max(100);
const percent = z.int().min(0).max(100);

/** How one system does in one opening. It travels with a request, and the server works it out again. */
export const appraisalSchema = z.object({
  movement: z.enum(MOVEMENTS),
  /** What is measured can rule a system out, but it fits only once nothing is `missing`. */
  verdict: z.enum(['fits', 'unknown', 'misfit']),
  misfits: z.array(misfitSchema).max(6),
  missing: z.array(z.enum(MEASURES)).max(MEASURES.length),
  /** What every figure is for, whether or not the system fits it. */
  opening: size.extend({ wallThicknessMm: length }),
  leaf: size,
  pivotOffsetMm: length,
  /** Null where the system has no leaf of this width. */
  passageMm: length.nullable(),
  /** The length of free wall or of pocket, and the least thickness of wall. 0 where none is needed. */
  needs: z.object({ freeWallMm: length, wallThicknessMm: length }),
  floor: z.object({ room: area, behind: area }),
  hinged: yardstickSchema,
  /** Against the hinged door, in the room alone and on both sides of the wall. */
  saving: z.object({ roomM2: area, roomPercent: percent, bothSidesPercent: percent }),
});
export type Appraisal = z.infer<typeof appraisalSchema>;

export const linkageOf = ({
  movement,
  leaf,
  pivotOffsetMm,
}: Pick<Appraisal, 'movement' | 'leaf' | 'pivotOffsetMm'>): Linkage => ({
  movement,
  widthMm: leaf.widthMm,
  pivotOffsetMm,
});

/** True while the figures are for a usual opening and not the shopper's. */
export const isExample = ({ missing }: Appraisal) => missing.includes('widthMm');

/** The leaf, the verdict and every figure that is shown anywhere. Null for a mechanism without a geometry. */
export function appraise(
  system: Pick<DoorSystem, 'mechanism' | 'figures'>,
  typed: Measurements,
  settings: Pick<CatalogSettings, 'widthAllowance'>,
): Appraisal | null {
  const hardware = hardwareOf(system);
  if (!hardware) return null;
  const { movement, figures } = hardware;
  const measured = trustedMeasurements(typed);
  const spans = openingSpans(hardware);
  const side = (name: keyof Size) =>
    measured[name] ?? Math.max(1, clamp(USUAL_OPENING[name], spans[name].min, spans[name].max));
  const opening = {
    widthMm: side('widthMm'),
    heightMm: side('heightMm'),
    wallThicknessMm: measured.wallThicknessMm ?? Math.max(USUAL_OPENING.wallThicknessMm, figures.minWallThicknessMm),
  };
  const leaf = {
    widthMm: Math.max(1, opening.widthMm - figures.widthAllowanceMm),
    heightMm: Math.max(1, opening.heightMm - figures.heightAllowanceMm),
  };
  // A pivot cannot stand past the middle of its leaf.
  const pivotOffsetMm = Math.min(figures.pivotOffsetMm, Math.floor(leaf.widthMm / 2));
  const needs = { freeWallMm: slides(movement) ? leaf.widthMm : 0, wallThicknessMm: figures.minWallThicknessMm };

  const misfits = misfitsOf(hardware, measured, needs.freeWallMm);
  const missing = measuresNeeded(hardware).filter((measure) => measured[measure] === null);
  const verdict = misfits.length > 0 ? 'misfit' : missing.length > 0 ? 'unknown' : 'fits';
  const hasLeaf = !misfits.some(({ reason }) => reason === 'narrow' || reason === 'wide');
  const passageMm = hasLeaf ? Math.max(0, Math.min(leaf.widthMm, opening.widthMm) - figures.passageLostMm) : null;

  const floor = floorUsed(linkageOf({ movement, leaf, pivotOffsetMm }));
  const hinged = hingedDoorFor(opening.widthMm, settings);
  const freed = (usedM2: number) => Math.max(0, hinged.floorM2 - usedM2);
  const share = (usedM2: number) => Math.round((100 * freed(usedM2)) / hinged.floorM2);
  const saving = {
    roomM2: freed(floor.room),
    roomPercent: share(floor.room),
    bothSidesPercent: share(floor.room + floor.behind),
  };
  return { movement, verdict, misfits, missing, opening, leaf, pivotOffsetMm, passageMm, needs, floor, hinged, saving };
}
