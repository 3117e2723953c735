import { fromPrice } from '../door/price';
import { foldText } from '../typed-text';
import type { CatalogIndex } from './catalog';
import type { DoorModel, DoorOption, DoorStyle } from './door-records';
import { compareNames } from './name-order';
import { searchByName } from './search';

export const PRICE_ORDERS = ['cheapest', 'dearest'] as const;

/** A null field does not narrow the list. */
export interface DoorFilter {
  collection: string | null;
  /** A color's name. One finish may be several options, priced by collection. */
  color: string | null;
  style: DoorStyle | null;
  premium: true | null;
  glazed: boolean | null;
  sort: (typeof PRICE_ORDERS)[number] | null;
}

export const NO_FILTER: DoorFilter = {
  collection: null,
  color: null,
  style: null,
  premium: null,
  glazed: null,
  sort: null,
};

/** A model as the catalog lists it, with its own option for the color that was asked for. */
export interface ListedModel {
  model: DoorModel;
  colorId?: string;
}

type OptionIndex = Pick<CatalogIndex, 'options'>;

/** The "from" price, in the color that was asked for. */
export const listedPrice = ({ model, colorId }: ListedModel, index: OptionIndex) =>
  fromPrice(colorId ? { ...model, colorIds: [colorId] } : model, index);

const allows = <Value>(wanted: Value | null, value: Value) => wanted === null || wanted === value;

function inColor(models: DoorModel[], name: string, index: OptionIndex): ListedModel[] {
  const named = [...index.options.values()].filter((option) => foldText(option.name) === foldText(name));
  const ids = new Set(named.map((option) => option.id));
  return models
    .map((model) => ({ model, colorId: model.colorIds.find((id) => ids.has(id)) }))
    .filter(({ colorId }) => colorId);
}

/** A model that has no price comes last either way. */
function byPrice(listed: ListedModel[], direction: 1 | -1, index: OptionIndex): ListedModel[] {
  return listed
    .map((entry) => ({ entry, price: listedPrice(entry, index) ?? direction * Number.MAX_SAFE_INTEGER }))
    .sort((a, b) => direction * (a.price - b.price))
    .map(({ entry }) => entry);
}

export function filterModels(models: readonly DoorModel[], filter: DoorFilter, index: OptionIndex): ListedModel[] {
  const passing = models.filter(
    (model) =>
      allows(filter.collection, model.collection) &&
      allows(filter.style, model.style) &&
      allows<boolean>(filter.premium, model.isPremium) &&
      allows(filter.glazed, model.glazed),
  );
  const listed = filter.color === null ? passing.map((model) => ({ model })) : inColor(passing, filter.color, index);
  return filter.sort ? byPrice(listed, filter.sort === 'cheapest' ? 1 : -1, index) : listed;
}

/** The closest matches come first, unless the shopper has asked for an order. */
export function searchModels(listed: ListedModel[], query: string, sort: DoorFilter['sort']): ListedModel[] {
  const found = searchByName(
    listed.map(({ model }) => model),
    query,
  );
  const places = new Map(found.map((model, at) => [model, at]));
  const matches = listed.filter(({ model }) => places.has(model));
  return sort ? matches : matches.sort((a, b) => (places.get(a.model) ?? 0) - (places.get(b.model) ?? 0));
}

export const collectionsOf = (models: readonly DoorModel[]) =>
  [...new Set(models.map((model) => model.collection))].sort(compareNames);

/** One option for each color that any of the models comes in, in the catalog's order. */
export function colorsOf(models: readonly DoorModel[], index: OptionIndex): DoorOption[] {
  const offered = new Set(models.flatMap((model) => model.colorIds));
  const byName = new Map<string, DoorOption>();
  for (const option of index.options.values()) {
    const name = foldText(option.name);
    if (offered.has(option.id) && !byName.has(name)) byName.set(name, option);
  }
  return [...byName.values()];
}
