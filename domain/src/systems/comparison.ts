import type { CatalogSettings } from '../catalog/content-records';
import { appraise, appraisalSchema, USUAL_OPENING, type Appraisal } from './appraisal';
import { trustedMeasurements, type Measurements } from './measurements';
import type { DoorSystem } from './system-record';
import { hingedDoorFor } from './yardstick';

export interface AppraisedSystem {
  system: DoorSystem;
  /** Null for a mechanism without a geometry. */
  appraisal: Appraisal | null;
}

export interface SystemsOnOffer {
  doorSystems: readonly DoorSystem[];
  settings: Pick<CatalogSettings, 'widthAllowance'>;
}

const VERDICTS = appraisalSchema.shape.verdict.options;

/** Every system beside the hinged door. Those that fit come first, and among equals those that take the least floor. */
export function compareSystems({ doorSystems, settings }: SystemsOnOffer, opening: Measurements) {
  const rank = ({ appraisal }: AppraisedSystem) => (appraisal ? VERDICTS.indexOf(appraisal.verdict) : VERDICTS.length);
  const floor = ({ appraisal }: AppraisedSystem) => appraisal?.floor.room ?? 0;
  const ranked: AppraisedSystem[] = doorSystems
    .map((system) => ({ system, appraisal: appraise(system, opening, settings) }))
    .sort((a, b) => rank(a) - rank(b) || floor(a) - floor(b));
  const hinged = hingedDoorFor(trustedMeasurements(opening).widthMm ?? USUAL_OPENING.widthMm, settings);
  return { ranked, hinged, noneFits: ranked[0]?.appraisal?.verdict === 'misfit' };
}
