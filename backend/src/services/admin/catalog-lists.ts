import {
  createSearch,
  DOOR_STYLES,
  LIST_SCHEMAS,
  OPTION_KINDS,
  recordId,
  z,
  type DoorModel,
  type LeafDesign,
  type ListName,
  type RecordOf,
} from '@doors/domain';
import { parseOrThrow } from '../../http-error';
import type { CatalogService } from '../catalog';
import { flag, listQuerySchema, pageOf } from './list-query';
import { throwIfFaults } from './checks';

type Fields = Record<string, unknown>;

/** Each narrows a list to the records whose field of that name equals it. */
const FILTERS: Partial<Record<ListName, z.ZodObject>> = {
  models: z.object({ collection: z.string(), style: z.enum(DOOR_STYLES), isPremium: flag, glazed: flag }).partial(),
  options: z.object({ kind: z.enum(OPTION_KINDS) }).partial(),
  products: z.object({ categoryId: recordId }).partial(),
};

const catalogQuerySchema = listQuerySchema.extend({
  sort: z.string().optional(),
  optionId: recordId.optional(),
  hidden: flag.optional(),
  hasImages: flag.optional(),
});

const SEARCHED = ['name', 'title', 'network', 'collection', 'article', 'city', 'address'];

const search = createSearch<Fields>((record) => SEARCHED.flatMap((name) => (record[name] as string | null) ?? []));

const collator = new Intl.Collator('ru', { numeric: true });

function compare(a: unknown, b: unknown): number {
  if (a === b) return 0;
  return typeof a === 'string' && typeof b === 'string' ? collator.compare(a, b) : Number(a) - Number(b) || 0;
}

const offersOption = (model: DoorModel, id: string) => OPTION_KINDS.some((kind) => model[`${kind}Ids`].includes(id));

/** A list ignores a misspelt filter, but a bulk change would then reach every record. */
export function requireKnownFilters(list: ListName, filter: object): void {
  const known = { ...catalogQuerySchema.shape, ...FILTERS[list]?.shape };
  const unknown = Object.keys(filter).filter((name) => !Object.hasOwn(known, name));
  throwIfFaults(Object.fromEntries(unknown.map((name) => [`filter.${name}`, 'invalid'])));
}

/** All the records that a list's query asks for, in its order. */
export function filterRecords(catalog: CatalogService, list: ListName, rawQuery: unknown) {
  const { q, sort, order, optionId, hidden, hasImages } = parseOrThrow(catalogQuerySchema, rawQuery);
  const byCreation = sort === 'createdAt';
  if (sort !== undefined && !byCreation && !Object.hasOwn(LIST_SCHEMAS[list].shape, sort))
    throwIfFaults({ sort: 'invalid' });
  const filters = Object.entries({ ...parseOrThrow(FILTERS[list] ?? z.object({}), rawQuery), hidden });

  const source = list === 'models' && optionId ? modelsOffering(catalog, optionId) : catalog.list(list);
  const passes = (record: RecordOf<ListName>) =>
    filters.every(([name, value]) => value === undefined || (record as Fields)[name] === value) &&
    (hasImages === undefined || ('images' in record && record.images.length > 0) === hasImages);
  const records = search(source.filter(passes), q);
  if (!sort) return records;
  const keyOf = (record: RecordOf<ListName>) =>
    byCreation ? catalog.createdAt(list, record.id) : (record as Fields)[sort];
  return records.sort((a, b) => (order === 'asc' ? 1 : -1) * compare(keyOf(a), keyOf(b)));
}

export const findRecords = (catalog: CatalogService, list: ListName, rawQuery: unknown) =>
  pageOf(filterRecords(catalog, list, rawQuery), parseOrThrow(listQuerySchema, rawQuery));

export const modelsOffering = (catalog: CatalogService, optionId: string) =>
  catalog.list('models').filter((model) => offersOption(model, optionId));

/** Each relief with its panes once, under the first model that has it. */
export function findLeafDesigns(catalog: CatalogService, rawQuery: unknown) {
  const query = parseOrThrow(listQuerySchema, rawQuery);
  const designs = new Map<string, LeafDesign>();
  for (const { id, name, reliefUrl, panes, handleAt } of catalog.list('models')) {
    const key = JSON.stringify([reliefUrl, panes]);
    if (reliefUrl && !designs.has(key)) designs.set(key, { id, reliefUrl, panes, handleAt, modelName: name });
  }
  return pageOf([...designs.values()], query);
}
