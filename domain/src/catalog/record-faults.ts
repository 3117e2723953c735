import { modelFaults } from '../door/choice';
import type { Size } from '../fields';
import type { StaffFieldCode } from '../staff-api';
import type { DoorSystem } from '../systems/system-record';
import type { CatalogIndex } from './catalog';
import type { DoorModel } from './door-records';

export type StaffFaults = Record<string, StaffFieldCode>;

/** No leaf is smaller, so a smaller figure was typed in centimetres. */
const SMALLEST_LEAF: Size = { widthMm: 200, heightMm: 500 };

const inCentimetres = (path: string, value: number, side: keyof Size): StaffFaults =>
  value > 0 && value < SMALLEST_LEAF[side] ? { [path]: 'centimetres' } : {};

/** What stops staff from saving a model, beyond its schema. */
export const modelSaveFaults = (model: DoorModel, index: Pick<CatalogIndex, 'options'>): StaffFaults =>
  model.standardSizes.reduce<StaffFaults>(
    (faults, size, at) => ({
      ...faults,
      ...inCentimetres(`standardSizes.${at}.widthMm`, size.widthMm, 'widthMm'),
      ...inCentimetres(`standardSizes.${at}.heightMm`, size.heightMm, 'heightMm'),
    }),
    modelFaults(model, index),
  );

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
