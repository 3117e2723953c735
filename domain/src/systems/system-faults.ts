import { inCentimetres } from '../catalog/record-faults';
import type { StaffFaults } from '../staff-api';
import type { DoorSystem } from './system-record';

export type SystemFieldCode = 'leaf_too_narrow';

/** What stops staff from saving a system, beyond its schema. */
export function systemSaveFaults({ mechanism, figures }: Pick<DoorSystem, 'mechanism' | 'figures'>): StaffFaults {
  if (mechanism === 'other') return {};
  // An axis past the middle of the leaf would swing more of it behind the wall than into the room.
  const pastTheMiddle = mechanism === 'pivot' && figures.pivotOffsetMm > figures.leafWidthMm.min / 2;
  return {
    ...inCentimetres('figures.leafWidthMm.min', figures.leafWidthMm.min, 'widthMm'),
    ...inCentimetres('figures.leafHeightMm.min', figures.leafHeightMm.min, 'heightMm'),
    ...(pastTheMiddle && { 'figures.pivotOffsetMm': 'too_big' }),
  };
}
