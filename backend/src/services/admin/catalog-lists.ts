import {
  DOOR_STYLES,
  foldText,
  LIST_SCHEMAS,
  OPTION_KINDS,
  recordId,
  z,
  type DoorModel,
  type LeafDesign,
  type ListName,
} from '@doors/domain';
import { parseOrThrow } from '../../http-error';
import type { CatalogService } from '../catalog';
import { flag, listQuerySchema, pageOf, wordsOf } from './list-query';
import { throwIfFaults } from './checks';

type Fields = Record<string, unknown>;

/** Each narrows a list to the records whose field of that name equals it. */
const FILTERS: Partial<Record<ListName, z.ZodObject>> = {
  models: z.object({ collection: z.string(), style: z.enum(DOOR_STYLES), isPremium: flag, glazed: flag }).partial(),
  options: z.object({ kind: z.enum(OPTION_KINDS) }).partial(),
  products: z.object({ categoryId: recordId }).partial(),
};

const catalogQuerySchema = listQuerySchema.extend({ sort: z.string().optional(), optionId: recordId.optional() });

const SEARCHED = ['name', 'title', 'network', 'collection', 'city', 'address'];
const searchTexts = new WeakMap<Fields, string>();

function searchTextOf(record: Fields): string {
  let text = searchTexts.get(record);
  if (text === undefined) searchTexts.set(record, (text = foldText(SEARCHED.map((name) => record[name]).join(' '))));
  return text;
}

const collator = new Intl.Collator('ru', { numeric: true });

function compare(a: unknown, b: unknown): number {
  if (a === b) return 0;
  return typeof a === 'string' && typeof b === 'string' ? collator.compare(a, b) : Number(a) - Number(b) || 0;
}

const offersOption = (model: DoorModel, id: string) => OPTION_KINDS.some((kind) => model[`${kind}Ids`].includes(id));

export function findRecords(catalog: CatalogService, list: ListName, rawQuery: unknown) {
  const query = parseOrThrow(catalogQuerySchema, rawQuery);
  const { sort, order, optionId } = query;
  if (sort !== undefined && !Object.hasOwn(LIST_SCHEMAS[list].shape, sort)) throwIfFaults({ sort: 'invalid' });
  const filters = Object.entries(parseOrThrow(FILTERS[list] ?? z.object({}), rawQuery));
  const words = wordsOf(query.q);

  const source = list === 'models' && optionId ? modelsOffering(catalog, optionId) : catalog.list(list);
  const records = (source as Fields[]).filter(
    (record) =>
      filters.every(([name, value]) => record[name] === value) &&
      words.every((word) => searchTextOf(record).includes(word)),
  );
  const direction = order === 'asc' ? 1 : -1;
  if (sort) records.sort((a, b) => direction * compare(a[sort], b[sort]));
  return pageOf(records, query);
}

export const modelsOffering = (catalog: CatalogService, optionId: string) =>
  catalog.list('models').filter((model) => offersOption(model, optionId));

/** Each relief with its panes once, under the first model that has it. */
export function findLeafDesigns(catalog: CatalogService, rawQuery: unknown) {
  const query = parseOrThrow(listQuerySchema, rawQuery);
  const designs = new Map<string, LeafDesign>();
  for (const { id, name, reliefUrl, panes } of catalog.list('models')) {
    const key = JSON.stringify([reliefUrl, panes]);
    if (reliefUrl && !designs.has(key)) designs.set(key, { id, reliefUrl, panes, modelName: name });
  }
  return pageOf([...designs.values()], query);
}
