import { modelFaults } from '../door/offer';
import type { Size } from '../fields';
import type { StaffFaults } from '../staff-api';
import type { CatalogIndex } from './catalog';
import type { DoorModel } from './door-records';

/** No leaf is smaller, so a smaller figure was typed in centimetres. */
const SMALLEST_LEAF: Size = { widthMm: 200, heightMm: 500 };

export const inCentimetres = (path: string, value: number, side: keyof Size): StaffFaults =>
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
