import { foldText } from '../typed-text';
import type { DoorModel, DoorStyle } from './door-records';

/** A null field does not narrow the list. */
export interface DoorFilter {
  search: string;
  collection: string | null;
  style: DoorStyle | null;
  premium: true | null;
  glazed: boolean | null;
}

export const NO_FILTER: DoorFilter = { search: '', collection: null, style: null, premium: null, glazed: null };

const foldedNames = new WeakMap<DoorModel, string>();

function foldedName(model: DoorModel): string {
  let name = foldedNames.get(model);
  if (name === undefined) foldedNames.set(model, (name = foldText(model.name)));
  return name;
}

/** Models whose name holds every word of the search, in any order, and that pass each filter. */
export function filterModels(models: readonly DoorModel[], filter: DoorFilter): DoorModel[] {
  const words = foldText(filter.search).split(' ').filter(Boolean);
  return models.filter(
    (model) =>
      (filter.collection === null || model.collection === filter.collection) &&
      (filter.style === null || model.style === filter.style) &&
      (filter.premium === null || model.isPremium) &&
      (filter.glazed === null || model.glazed === filter.glazed) &&
      words.every((word) => foldedName(model).includes(word)),
  );
}

export const collectionsOf = (models: readonly DoorModel[]) =>
  [...new Set(models.map((model) => model.collection))].sort((a, b) => a.localeCompare(b));
