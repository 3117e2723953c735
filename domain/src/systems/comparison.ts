import type { CatalogSettings } from '../catalog/content-records';
import { appraise, appraisalSchema, USUAL_OPENING, type Appraisal } from './appraisal';
import { trustedMeasurements, type Measurements } from './measurements';
import type { DoorSystem } from './system-record';
import { hingedDoorFor } from './yardstick';

/** All that a comparison or a request takes from a system. */
export type OfferedSystem = Pick<DoorSystem, 'id' | 'name' | 'mechanism' | 'figures' | 'priceFrom' | 'isSample'>;

export interface AppraisedSystem<System = DoorSystem> {
  system: System;
  /** Null for a mechanism without a geometry. */
  appraisal: Appraisal | null;
}

export interface SystemsOnOffer<System = OfferedSystem> {
  doorSystems: readonly System[];
  settings: Pick<CatalogSettings, 'widthAllowance'>;
}

const VERDICTS = appraisalSchema.shape.verdict.options;

/** Every system beside the hinged door. Those that fit come first, and among equals those that take the least floor. */
export function compareSystems<System extends OfferedSystem>(
  { doorSystems, settings }: SystemsOnOffer<System>,
  opening: Measurements,
) {
  type Entry = AppraisedSystem<System>;
  const rank = ({ appraisal }: Entry) => (appraisal ? VERDICTS.indexOf(appraisal.verdict) : VERDICTS.length);
  const floor = ({ appraisal }: Entry) => appraisal?.floor.room ?? 0;
  const ranked: Entry[] = doorSystems
    .map((system) => ({ system, appraisal: appraise(system, opening, settings) }))
    .sort((a, b) => rank(a) - rank(b) || floor(a) - floor(b));
  const hinged = hingedDoorFor(trustedMeasurements(opening).widthMm ?? USUAL_OPENING.widthMm, settings);
  return { ranked, hinged, noneFits: ranked[0]?.appraisal?.verdict === 'misfit' };
}
