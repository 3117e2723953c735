import {
  checkWith,
  LIST_SCHEMAS,
  recordName,
  type ChangeFault,
  type ListName,
  type RecordChange,
  type RecordOf,
  type RowPlace,
  type StaffFaults,
} from '@doors/domain';
import type { RecordKey } from '../../db/catalog';
import type { CatalogService } from '../catalog';

type Fields = Record<string, unknown>;
type AnyRecord = RecordOf<ListName>;

export interface Edit extends RecordKey {
  /** New values, or null to remove the record. */
  fields: Fields | null;
  /** The rest of a new record, which the preview leaves out. */
  inherited?: Fields;
  place?: RowPlace;
}

/** An edit that changes something. A new record has no `was`, and a removed one no `now`. */
export interface Step {
  change: RecordChange;
  was?: AnyRecord;
  now?: AnyRecord;
}

export const faultsOf = ({ sheet, row, id, name }: RecordChange, fields: StaffFaults): ChangeFault[] =>
  Object.entries(fields).map(([field, cause]) => ({ sheet, row, id, name, field, cause }));

const UNSTAMPED = new Date(0).toISOString();

/** What an edit comes to: a step, the faults that its record's schema finds, or nothing. */
export function planEdit(catalog: CatalogService, { list, id, fields, inherited, place }: Edit): Step | ChangeFault[] {
  const was = catalog.get(list, id);
  const stored: Fields = was ?? { ...inherited, id, updatedAt: UNSTAMPED };
  const differing = Object.entries(fields ?? {}).filter(
    ([name, value]) => JSON.stringify(value) !== JSON.stringify(stored[name]),
  );
  const after = Object.fromEntries(differing);
  const before = was ? Object.fromEntries(differing.map(([name]) => [name, stored[name]])) : {};
  const named: Fields = was ?? after;
  const action = !fields ? 'remove' : was ? 'update' : 'add';
  const article = (named.article ?? null) as string | null;
  const change: RecordChange = { ...place, action, list, id, name: recordName(named), article, before, after };

  if (!fields) return { change, was };
  if (differing.length === 0) return [];
  const checked = checkWith(LIST_SCHEMAS[list], { ...stored, ...after });
  return checked.ok ? { change, was, now: checked.value } : faultsOf(change, checked.fields);
}
