import { modelFaults, offeredOptions } from '../door/offer';
import type { Size } from '../fields';
import { saleFaults } from '../range/sale-rules';
import type { StaffFaults } from '../staff-api';
import type { CatalogIndex } from './catalog';
import type { DoorModel } from './door-records';

/** No leaf is smaller, so a smaller figure was typed in centimetres. */
const SMALLEST_LEAF: Size = { widthMm: 200, heightMm: 500 };

export const inCentimetres = (path: string, value: number, side: keyof Size): StaffFaults =>
  value > 0 && value < SMALLEST_LEAF[side] ? { [path]: 'centimetres' } : {};

function sizeFaults({ widthMm, heightMm }: Size, path: string): StaffFaults {
  const units = {
    ...inCentimetres(`${path}.widthMm`, widthMm, 'widthMm'),
    ...inCentimetres(`${path}.heightMm`, heightMm, 'heightMm'),
  };
  return heightMm >= SMALLEST_LEAF.heightMm && widthMm > heightMm ? { [`${path}.widthMm`]: 'wider_than_high' } : units;
}

/** What stops staff from saving a model, beyond its schema. `index` holds hidden options too. */
export function modelSaveFaults(model: DoorModel, index: Pick<CatalogIndex, 'options'>): StaffFaults {
  const faults = saleFaults(model, index);
  if (model.glazed && !offeredOptions(model, 'glass', index).some(Boolean)) faults.glassIds = 'glass_needed';
  const sizes = model.standardSizes.map((size, at) => sizeFaults(size, `standardSizes.${at}`));
  return Object.assign(faults, modelFaults(model, index), ...sizes);
}
