import {
  indexById,
  isDue,
  LIST_NAMES,
  OPTION_KINDS,
  optionIdsOf,
  type CatalogIndex,
  type CatalogLists,
  type CatalogReply,
  type DoorModel,
  type ListName,
  type RecordOf,
} from '@doors/domain';
import { perList, type CatalogState } from './state';

export function isShown({ head, records }: CatalogState, record: RecordOf<ListName>): boolean {
  if (record.hidden) return false;
  if ('categoryId' in record) return !records.categories.get(record.categoryId)?.hidden;
  return !('date' in record) || !head.day || isDue(record, head.day);
}

export function shopperIndex(state: CatalogState): CatalogIndex {
  const shown = <L extends ListName>(list: L) => indexById(state.list(list).filter((one) => isShown(state, one)));
  return {
    models: shown('models'),
    options: shown('options'),
    products: shown('products'),
    categories: shown('categories'),
  };
}

/** Whether a phone that refreshed at `since` holds a record wrongly: it was edited, or what it hangs on was toggled. */
function changedSince(state: CatalogState, since: string) {
  const toggled = new Set(Object.entries(state.head.toggledAt ?? {}).flatMap(([key, at]) => (at > since ? key : [])));
  return (list: ListName, record: RecordOf<ListName>): boolean => {
    if (record.updatedAt > since) return true;
    if (toggled.size === 0 || record.hidden) return false;
    if ('categoryId' in record) return toggled.has(`categories/${record.categoryId}`);
    if ('colorIds' in record) return optionIdsOf(record).some((id) => toggled.has(`options/${id}`));
    return toggled.has(`${list}/${record.id}`);
  };
}

function withoutHiddenOptions(state: CatalogState, models: DoorModel[]): DoorModel[] {
  const hidden = indexById(state.list('options').filter((option) => option.hidden));
  if (hidden.size === 0) return models;
  return models.map((model) => {
    const shown = { ...model };
    for (const kind of OPTION_KINDS) shown[`${kind}Ids`] = model[`${kind}Ids`].filter((id) => !hidden.has(id));
    return shown;
  });
}

function placesOf(state: CatalogState, sent: CatalogLists): CatalogReply['places'] {
  const places = LIST_NAMES.filter((list) => sent[list].length > 0).map((list) => {
    const records = new Set<RecordOf<ListName>>(sent[list]);
    const shown = state.list(list).filter((record) => isShown(state, record));
    return [list, Object.fromEntries(shown.flatMap((record, at) => (records.has(record) ? [[record.id, at]] : [])))];
  });
  return places.length > 0 ? Object.fromEntries(places) : undefined;
}

/** What changed for shoppers after `since`, or with null everything that they may see. */
export function shopperReply(state: CatalogState, since: string | null): CatalogReply {
  const isChanged = since === null ? () => true : changedSince(state, since);
  const changed = perList((list) => state.list(list).filter((record) => isChanged(list, record)));
  const lists = perList((list) => changed[list].filter((record) => isShown(state, record))) as CatalogLists;
  const deleted = perList((list) => {
    if (since === null) return [];
    const removed = [...state.deletedAt[list]].flatMap(([id, at]) => (at > since ? id : []));
    return [...removed, ...changed[list].filter((record) => !isShown(state, record)).map(({ id }) => id)];
  });
  const { catalogId, updatedAt } = state.head;
  const { minAppVersion, updatedAt: _, ...settings } = state.head.settings;
  const models = withoutHiddenOptions(state, lists.models);
  const places = since === null ? undefined : placesOf(state, lists);
  return { catalogId, updatedAt, full: since === null, minAppVersion, settings, ...lists, models, deleted, places };
}
