import {
  bulkRequestSchema,
  changedPrice,
  idsWithOption,
  idsWithoutOption,
  PRICE_FIELDS,
  type BulkAction,
  type DoorModel,
  type ListName,
  type PricedList,
} from '@doors/domain';
import { HttpError, parseOrThrow } from '../../http-error';
import { filterRecords, requireKnownFilters } from '../admin/catalog-lists';
import type { CatalogService } from '../catalog';
import type { ChangeService } from './index';

type Fields = Record<string, unknown>;

/** Gives the function that works out one record's new values. */
function editorFor(catalog: CatalogService, list: ListName, action: BulkAction): (record: Fields) => Fields {
  if ('roundTo' in action) {
    const field = PRICE_FIELDS[list as PricedList];
    return (record) => ({ [field]: changedPrice(record[field] as number, action) });
  }
  if (!('optionId' in action)) return () => ({ hidden: action.type === 'hide' });
  const option = catalog.get('options', action.optionId);
  if (!option) throw new HttpError(422, 'invalid', { 'action.optionId': 'option_unknown' });
  const idsOf = action.type === 'addOption' ? idsWithOption : idsWithoutOption;
  return (model) => ({ [`${option.kind}Ids`]: idsOf(model as DoorModel, option) });
}

export function bulkChange(catalog: CatalogService, changes: ChangeService, body: unknown, query: unknown) {
  const { list, ids, filter = {}, except, action } = parseOrThrow(bulkRequestSchema, body);
  requireKnownFilters(list, filter);
  const [selected, excepted] = [ids && new Set(ids), new Set(except)];
  return changes.make(query, { type: 'bulk', list, action }, async () => {
    const fieldsOf = editorFor(catalog, list, action);
    const records = filterRecords(catalog, list, filter).filter(
      ({ id }) => (selected?.has(id) ?? true) && !excepted.has(id),
    );
    return { edits: records.map((record) => ({ list, id: record.id, fields: fieldsOf(record) })), faults: [] };
  });
}
