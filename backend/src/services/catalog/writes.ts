import {
  LIST_NAMES,
  LIST_SCHEMAS,
  moscowDate,
  shopSettingsSchema,
  type DraftOf,
  type ListName,
  type ShopSettings,
} from '@doors/domain';
import { randomUUID } from 'node:crypto';
import type { CatalogWrite, ListedRecord, RecordKey } from '../../db/catalog';
import { parseOrThrow } from '../../http-error';
import { stampAfter } from '../stamp-after';
import { newsToToggle, withTodaysClaims } from './by-date';
import type { CatalogState } from './state';

export interface CatalogChange {
  put?: { [L in ListName]?: readonly DraftOf<L>[] };
  remove?: { [L in ListName]?: readonly string[] };
  settings?: ShopSettings;
}

/** A change whose records have passed their schemas. */
export interface CheckedChange {
  records: ListedRecord[];
  removals: RecordKey[];
  settings?: ShopSettings;
}

export const NO_CHANGE: CheckedChange = { records: [], removals: [] };

export function checkChange({ put, remove, settings }: CatalogChange): CheckedChange {
  const updatedAt = new Date().toISOString();
  return {
    records: LIST_NAMES.flatMap((list) =>
      (put?.[list] ?? []).map((draft) => ({
        list,
        record: withTodaysClaims(parseOrThrow(LIST_SCHEMAS[list], { ...draft, updatedAt })),
      })),
    ),
    removals: LIST_NAMES.flatMap((list) => (remove?.[list] ?? []).map((id) => ({ list, id }))),
    settings: settings && parseOrThrow(shopSettingsSchema, settings),
  };
}

export function firstWrite(): CatalogWrite {
  const updatedAt = new Date().toISOString();
  const settings = { ...shopSettingsSchema.parse({}), updatedAt };
  const head = { catalogId: randomUUID(), baseline: updatedAt, updatedAt, written: false, settings };
  return { head, records: [], deletions: [] };
}

/** Hiding an option changes its models for shoppers, and hiding a category its products, though neither is edited. */
function togglesOf(state: CatalogState, records: ListedRecord[], day: string): string[] {
  const toggled = records.filter(
    ({ list, record }) =>
      (list === 'options' || list === 'categories') && state.records[list].get(record.id)?.hidden === !record.hidden,
  );
  return [
    ...toggled.map(({ list, record }) => `${list}/${record.id}`),
    ...newsToToggle(state, day).map(({ id }) => `news/${id}`),
  ];
}

/** The change as it is stored, at a time later than the last write's. */
export function stampChange(state: CatalogState, { records, removals, settings }: CheckedChange): CatalogWrite {
  const updatedAt = stampAfter(state.head.updatedAt);
  const day = moscowDate();
  const deletions = removals.filter(({ list, id }) => state.records[list].has(id));
  const removed = new Set(deletions.map(({ list, id }) => state.records[list].get(id)));
  // A removed id that returns goes to the end of its list, which no increment can tell a phone that still holds it.
  const returns = records.some(
    ({ list, record: { id } }) => state.deletedAt[list].has(id) || removed.has(state.records[list].get(id)),
  );
  const toggles = togglesOf(state, records, day).map((key) => [key, updatedAt] as const);
  return {
    head: {
      ...state.head,
      ...(returns && { baseline: updatedAt }),
      ...(settings && { settings: { ...settings, updatedAt } }),
      toggledAt: { ...state.head.toggledAt, ...Object.fromEntries(toggles) },
      day,
      updatedAt,
      written: true,
    },
    records: records.map((listed) => ({ ...listed, record: { ...listed.record, updatedAt }, createdAt: updatedAt })),
    deletions: deletions.map((key) => ({ ...key, deletedAt: updatedAt })),
  };
}
