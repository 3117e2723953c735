import type { CatalogSettings } from '../catalog/content-records';
import type { Measurements } from '../order/feedback';
import {
  checkFit,
  clearPassageMm,
  freeWallNeededMm,
  hardwareOf,
  hingedHardware,
  leafWidthFor,
  linkageOf,
  type Fit,
  type Hardware,
} from './fit';
import { floorUsed, type FloorUse } from './floor';
import type { Linkage } from './geometry';
import type { DoorSystem } from './system-record';

/** How one kind of door does in an opening. Where it does not fit, the figures are those of its nearest leaf. */
export interface Appraisal {
  fit: Fit;
  linkage: Linkage;
  floor: FloorUse;
  passageMm: number;
  wallThicknessMm: number;
  freeWallMm: number;
}

function appraise(hardware: Hardware, opening: Measurements): Appraisal {
  const linkage = linkageOf(hardware, leafWidthFor(hardware, opening));
  return {
    fit: checkFit(hardware, opening),
    linkage,
    floor: floorUsed(linkage),
    passageMm: clearPassageMm(hardware, linkage.widthMm),
    wallThicknessMm: hardware.figures.minWallThicknessMm,
    freeWallMm: freeWallNeededMm(linkage),
  };
}

export interface Contender {
  system: DoorSystem;
  /** Null for a mechanism without a geometry. */
  appraisal: Appraisal | null;
}

const VERDICT_ORDER: Fit['verdict'][] = ['fits', 'unknown', 'misfit'];

/** Those that fit come first, and among equals those that take the least of the room. */
export function rankSystems(systems: readonly DoorSystem[], opening: Measurements): Contender[] {
  const rank = ({ appraisal }: Contender) =>
    appraisal ? VERDICT_ORDER.indexOf(appraisal.fit.verdict) : VERDICT_ORDER.length;
  const floor = ({ appraisal }: Contender) => appraisal?.floor.room ?? 0;
  return systems
    .map((system) => {
      const hardware = hardwareOf(system);
      return { system, appraisal: hardware && appraise(hardware, opening) };
    })
    .sort((a, b) => rank(a) - rank(b) || floor(a) - floor(b));
}

export const appraiseHinged = (opening: Measurements, settings: CatalogSettings) =>
  appraise(hingedHardware(opening, settings), opening);
