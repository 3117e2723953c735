import type { ListName } from '../catalog/catalog';
import type { StaffFieldCode } from '../staff-api';
import type { BulkAction } from './bulk-action';
import type { PriceListCause, RowPlace } from './price-list';

/** What an import, a bulk action or an undo does to one record. `before` and `after` hold the fields that differ. */
export interface RecordChange extends Partial<RowPlace> {
  action: 'add' | 'update' | 'remove';
  list: ListName;
  id: string;
  name: string;
  article: string | null;
  before: Record<string, unknown>;
  after: Record<string, unknown>;
}

export interface ChangeFault extends Partial<RowPlace> {
  cause: StaffFieldCode | PriceListCause | 'edited_since';
  /** The record that it is about, where that is known. */
  id?: string;
  name?: string;
  field?: string;
  /** The text of the cell at fault. */
  value?: string;
  /** The first few rows that contradict this one. */
  otherRows?: number[];
}

export interface ChangePreview {
  changes: RecordChange[];
  faults: ChangeFault[];
  /** Sent back with `apply`, it makes sure that what is written is what was shown. */
  fingerprint: string;
  /** What to undo, once it has been applied. */
  changeId?: number;
}

export type ChangeSource = { type: 'import'; label: string } | { type: 'bulk'; list: ListName; action: BulkAction };

export interface PastChange {
  id: number;
  source: ChangeSource;
  recordCount: number;
  madeAt: string;
  undoneAt: string | null;
}

/** What staff know a catalog record by. */
export const recordName = (record: Record<string, unknown>) => String(record.name ?? record.title ?? record.network);
