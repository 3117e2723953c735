import {
  moscowDate,
  type CatalogIndex,
  type CatalogReply,
  type DraftOf,
  type ListName,
  type RecordOf,
} from '@doors/domain';
import { randomUUID } from 'node:crypto';
import { catalogTables, type CatalogHead, type CatalogWrite } from '../../db/catalog';
import type { Connection } from '../../db/connection';
import { newsToToggle, systemsWithChangedClaims } from './by-date';
import { isShown, shopperIndex, shopperReply } from './shopper-view';
import { CatalogState } from './state';
import { checkChange, firstWrite, NO_CHANGE, stampChange, type CatalogChange, type CheckedChange } from './writes';

/** The whole catalog in memory, written through to the database. Its records are shared, so never alter one. */
export class CatalogService {
  /** What shoppers can order. It is always current. */
  readonly index: CatalogIndex;
  /** The same with what is hidden. */
  readonly staffIndex: CatalogIndex;
  private readonly tables: ReturnType<typeof catalogTables>;
  private readonly state: CatalogState;
  private reviewedDay = '';
  private writes = 0;

  constructor(db: Connection) {
    this.tables = catalogTables(db);
    let stored = this.tables.load();
    if (!stored) this.tables.save((stored = firstWrite()));
    this.state = new CatalogState(stored);
    this.index = shopperIndex(this.state);
    this.staffIndex = this.state.records;
  }

  /** True for a database that nothing has been written to, not even an empty sample catalog. */
  get isNew(): boolean {
    return !this.state.head.written;
  }

  get settings(): Readonly<CatalogHead['settings']> {
    return this.state.head.settings;
  }

  /** Changes whenever any reply would, so that it can key a cache. */
  get revision(): number {
    this.reviewDates();
    return this.writes;
  }

  /** Hidden records too, in the order of insertion; an edit does not move a record. */
  list<L extends ListName>(list: L): RecordOf<L>[] {
    this.reviewDates();
    return this.state.list(list);
  }

  get<L extends ListName>(list: L, id: string): RecordOf<L> | undefined {
    this.reviewDates();
    return this.state.records[list].get(id);
  }

  /** The record, if shoppers can see it. */
  shown<L extends ListName>(list: L, id: string): RecordOf<L> | undefined {
    const record = this.get(list, id);
    return record && isShown(this.state, record) ? record : undefined;
  }

  createdAt(list: ListName, id: string): string | undefined {
    return this.state.createdAt[list].get(id);
  }

  /** Adds or replaces a record, and gives it as stored. */
  put<L extends ListName>(list: L, draft: DraftOf<L>): RecordOf<L> {
    this.write({ put: { [list]: [draft] } });
    return this.get(list, (draft as { id: string }).id) as RecordOf<L>;
  }

  remove(list: ListName, id: string): void {
    this.write({ remove: { [list]: [id] } });
  }

  /** Checks each record against its own schema (a 422 `HttpError`); references between them are the caller's to check. */
  write(change: CatalogChange): void {
    this.commit(checkChange(change));
  }

  /** Applies all of a change or none of it. `alongside` runs in the same transaction, and gets the change's time. */
  commit(change: CheckedChange, alongside?: (stamp: string) => void): void {
    const write = stampChange(this.state, change);
    this.tables.save(write, alongside);
    this.remember(write);
  }

  /** Makes every phone load the whole catalog again, as it must after a restore. */
  renewId(): void {
    const write = stampChange(this.state, NO_CHANGE);
    write.head = { ...write.head, catalogId: randomUUID(), baseline: write.head.updatedAt, written: !this.isNew };
    this.tables.save(write);
    this.remember(write);
  }

  /** `since` in this catalog's own form, or null if it is a time that no increment can start from. */
  startOf(since: string | undefined): string | null {
    const { baseline, updatedAt } = this.state.head;
    if (!since) return null;
    if (since === updatedAt) return since;
    const time = Date.parse(since);
    return time >= Date.parse(baseline) && time <= Date.parse(updatedAt) ? new Date(time).toISOString() : null;
  }

  /** What changed after `since`, or everything. */
  reply(since?: string): CatalogReply {
    this.reviewDates();
    return shopperReply(this.state, this.startOf(since));
  }

  private remember(write: CatalogWrite): void {
    this.state.apply(write);
    Object.assign(this.index, shopperIndex(this.state));
    this.writes += 1;
  }

  /** Patents run out and news comes due with no edit, so the first read of each day writes what that changes. */
  private reviewDates(): void {
    const day = moscowDate();
    if (day === this.reviewedDay) return;
    this.reviewedDay = day;
    const records = systemsWithChangedClaims(this.state);
    if (records.length === 0 && newsToToggle(this.state, day).length === 0) return;
    try {
      this.commit({ records, removals: [] });
    } catch {
      // A full disk must neither take the catalog down nor keep a false claim in it.
      this.remember(stampChange(this.state, { records, removals: [] }));
    }
  }
}
