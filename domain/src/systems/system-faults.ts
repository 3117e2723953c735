import { inCentimetres } from '../catalog/record-faults';
import type { StaffFaults } from '../staff-api';
import type { DoorSystem } from './system-record';

export type SystemFieldCode = 'leaf_too_narrow' | 'sample_in_register';

function figureFaults({ mechanism, figures }: Pick<DoorSystem, 'mechanism' | 'figures'>): StaffFaults {
  if (mechanism === 'other') return {};
  const faults: StaffFaults = {
    ...inCentimetres('figures.leafWidthMm.min', figures.leafWidthMm.min, 'widthMm'),
    ...inCentimetres('figures.leafHeightMm.min', figures.leafHeightMm.min, 'heightMm'),
  };
  for (const name of ['widthAllowanceMm', 'heightAllowanceMm'] as const) {
    // A wall-sliding leaf has no frame to close the gap.
    if (mechanism === 'wall_sliding' && figures[name] > 0) faults[`figures.${name}`] = 'leaf_too_narrow';
  }
  // An axis past the middle of the leaf would swing more of it behind the wall than into the room.
  const pastTheMiddle = mechanism === 'pivot' && figures.pivotOffsetMm > figures.leafWidthMm.min / 2;
  if (pastTheMiddle) faults['figures.pivotOffsetMm'] = 'too_big';
  return faults;
}

/** What stops staff from saving a system, beyond its schema. */
export function systemSaveFaults(system: Pick<DoorSystem, 'mechanism' | 'figures' | 'patents'>): StaffFaults {
  const faults = figureFaults(system);
  system.patents.forEach(({ isSample, registerUrl }, at) => {
    if (isSample && registerUrl) faults[`patents.${at}.registerUrl`] = 'sample_in_register';
  });
  return faults;
}
