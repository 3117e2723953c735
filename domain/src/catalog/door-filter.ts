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

const STYLE_BITS = { classic: 1, modern: 2 } satisfies Record<DoorStyle, number>;
const [PREMIUM, GLAZED, SOLID] = [4, 8, 16];

const traitsOf = (style: DoorStyle | null, premium: boolean | null, glazed: boolean | null) =>
  (style ? STYLE_BITS[style] : 0) | (premium ? PREMIUM : 0) | (glazed === null ? 0 : glazed ? GLAZED : SOLID);

/** Names may hold any other character, and folding leaves this one alone. */
const BETWEEN_NAMES = '\0';

/**
 * Gives the models whose name holds every word of the search, in any order, and that pass each filter. What it
 * compares is laid out once in flat lists, so that a keystroke does not visit thousands of records.
 */
export function modelFinder(models: readonly DoorModel[]): (filter: DoorFilter) => DoorModel[] {
  const traits = Uint8Array.from(models, (model) => traitsOf(model.style, model.isPremium, model.glazed));
  const allNames = models.map((model) => model.name.replaceAll(BETWEEN_NAMES, '')).join(BETWEEN_NAMES);
  const names = foldText(allNames).split(BETWEEN_NAMES);

  return ({ search, collection, style, premium, glazed }) => {
    const wanted = traitsOf(style, premium, glazed);
    const words = foldText(search).split(' ').filter(Boolean);
    return models.filter((model, at) => {
      if (((traits[at] ?? 0) & wanted) !== wanted) return false;
      for (let word = 0; word < words.length; word++) if (!names[at]?.includes(words[word] ?? '')) return false;
      return collection === null || model.collection === collection;
    });
  };
}

export const collectionsOf = (models: readonly DoorModel[]) =>
  [...new Set(models.map((model) => model.collection))].sort((a, b) => a.localeCompare(b));
