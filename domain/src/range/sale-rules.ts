import type { CatalogIndex } from '../catalog/catalog';
import { OPTION_KINDS, type DoorModel, type DoorOption } from '../catalog/door-records';
import { offeredOptions } from '../door/offer';
import { priceOfParts, type PricePart } from '../door/price';
import type { StaffFaults } from '../staff-api';
import { foldText } from '../typed-text';

/** Articles that differ only in case or spacing are one article. */
export const articleKey = foldText;

export const optionIdsOf = (model: DoorModel) => OPTION_KINDS.flatMap((kind) => model[`${kind}Ids`]);

/**
 * Why shoppers must not be shown this model: it has no door that can be ordered, or one under 1 ₽.
 * `index` holds hidden options too. A hidden model has no such faults.
 */
export function saleFaults(model: DoorModel, index: Pick<CatalogIndex, 'options'>): StaffFaults {
  if (model.hidden) return {};
  const cheapest: PricePart[] = [{ kind: 'base', name: '', amount: model.basePrice }];
  for (const kind of OPTION_KINDS) {
    const shown = offeredOptions(model, kind, index).filter((option) => !option?.hidden);
    if (shown.length === 0) return { [`${kind}Ids`]: 'options_hidden' };
    cheapest.push({ kind, name: '', amount: Math.min(...shown.map((option) => option?.priceDelta ?? 0)) });
  }
  // A second leaf comes without the casing, so a double door can cost less than a single one.
  const prices = (model.allowsDouble ? [1, 2] : [1]).map((leaves) => priceOfParts(cheapest, leaves).unitPrice);
  return Math.min(...prices) < 1 ? { basePrice: 'price_too_low' } : {};
}

/** Which part of an option's edit, if any, is a cause of the `saleFaults` of a model that offers it. */
export function optionEditFaults(was: DoorOption, now: DoorOption, modelFaults: StaffFaults): StaffFaults {
  if (now.hidden) return !was.hidden && modelFaults[`${now.kind}Ids`] ? { hidden: 'last_choice' } : {};
  const lowersPrice = was.hidden || now.priceDelta < was.priceDelta;
  return lowersPrice && modelFaults.basePrice ? { priceDelta: 'price_too_low' } : {};
}
