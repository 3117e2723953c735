import {
  moscowDate,
  claimsOf,
  LIST_NAMES,
  LIST_SCHEMAS,
  shopSettingsSchema,
  type CatalogIndex,
  type CatalogLists,
  type CatalogReply,
  type DoorSystem,
  type DraftOf,
  type ListName,
  type RecordOf,
  type ShopSettings,
} from '@doors/domain';
import { randomUUID } from 'node:crypto';
import { catalogTables, type CatalogHead, type Deletion, type StoredRecord } from '../db/catalog';
import type { Connection } from '../db/connection';
import { parseOrThrow } from '../http-error';

export interface CatalogChange {
  put?: { [L in ListName]?: readonly DraftOf<L>[] };
  remove?: { [L in ListName]?: readonly string[] };
  settings?: ShopSettings;
}

const perList = <T>(make: (list: ListName) => T) =>
  Object.fromEntries(LIST_NAMES.map((list) => [list, make(list)])) as Record<ListName, T>;

/** Now, or just after `last` if the clock has not passed it. */
const stampAfter = (last: string) => new Date(Math.max(Date.now(), Date.parse(last) + 1)).toISOString();

function claimFlags(system: DoorSystem) {
  const { patented, tested } = claimsOf(system, moscowDate());
  return { patented, tested };
}

/** The whole catalog in memory, written through to the database. */
export class CatalogService {
  /** What pricing needs. It is always current. */
  readonly index: CatalogIndex;
  private readonly tables: ReturnType<typeof catalogTables>;
  private readonly records = perList(() => new Map<string, StoredRecord['record']>());
  private readonly deletedAt = perList(() => new Map<string, string>());
  private head: CatalogHead;
  private claimsMinute = 0;
  private changes = 0;

  constructor(db: Connection) {
    this.tables = catalogTables(db);
    this.head = this.tables.head() ?? this.begin();
    this.remember(this.head, this.tables.records(), this.tables.deletions());
    this.index = {
      models: this.map('models'),
      options: this.map('options'),
      products: this.map('products'),
      categories: this.map('categories'),
    };
  }

  /** True for a database that nothing has been written to, not even an empty sample catalog. */
  get isNew(): boolean {
    return !this.head.written;
  }

  get settings(): Readonly<CatalogHead['settings']> {
    return this.head.settings;
  }

  /** Changes whenever any reply would, so that it can key a cache. */
  get revision(): number {
    this.reviewClaims();
    return this.changes;
  }

  /** In the order of insertion; an edit does not move a record. The records are shared, so never alter one. */
  list<L extends ListName>(list: L): RecordOf<L>[] {
    this.reviewClaims();
    return [...this.map(list).values()];
  }

  get<L extends ListName>(list: L, id: string): RecordOf<L> | undefined {
    this.reviewClaims();
    return this.map(list).get(id);
  }

  /** Adds or replaces a record, and gives it as stored. */
  put<L extends ListName>(list: L, draft: DraftOf<L>): RecordOf<L> {
    this.write({ put: { [list]: [draft] } });
    return this.map(list).get((draft as { id: string }).id) as RecordOf<L>;
  }

  remove(list: ListName, id: string): void {
    this.write({ remove: { [list]: [id] } });
  }

  /**
   * Applies all of a change or none of it, at a time later than every write before. Each record is checked against
   * its own schema (a 422 `HttpError`); references between records are the caller's to check.
   */
  write(change: CatalogChange): void {
    const updatedAt = stampAfter(this.head.updatedAt);
    const deletions = LIST_NAMES.flatMap((list) =>
      (change.remove?.[list] ?? [])
        .filter((id) => this.records[list].has(id))
        .map((id) => ({ list, id, deletedAt: updatedAt })),
    );
    const records = LIST_NAMES.flatMap((list) =>
      (change.put?.[list] ?? []).map((draft) => {
        const record = parseOrThrow(LIST_SCHEMAS[list], { ...draft, updatedAt });
        return { list, record: 'patents' in record ? { ...record, ...claimFlags(record) } : record };
      }),
    );
    // A removed id that returns goes to the end of its list, which no increment can tell a phone that still holds it.
    const returns = records.some(
      ({ list, record }) => this.deletedAt[list].has(record.id) || change.remove?.[list]?.includes(record.id),
    );
    const head: CatalogHead = {
      ...this.head,
      ...(returns && { baseline: updatedAt }),
      ...(change.settings && { settings: { ...parseOrThrow(shopSettingsSchema, change.settings), updatedAt } }),
      updatedAt,
      written: true,
    };
    this.tables.save(head, records, deletions);
    this.remember(head, records, deletions);
  }

  /** Makes every phone load the whole catalog again, as it must after a restore. */
  renewId(): void {
    const updatedAt = stampAfter(this.head.updatedAt);
    const head = { ...this.head, catalogId: randomUUID(), baseline: updatedAt, updatedAt };
    this.tables.save(head, [], []);
    this.remember(head, [], []);
  }

  /** `since` in this catalog's own form, or null if it is a time that no increment can start from. */
  startOf(since: string | undefined): string | null {
    if (!since) return null;
    if (since === this.head.updatedAt) return since;
    const time = Date.parse(since);
    const known = time >= Date.parse(this.head.baseline) && time <= Date.parse(this.head.updatedAt);
    return known ? new Date(time).toISOString() : null;
  }

  /** What changed after `since`, or everything. */
  reply(since?: string): CatalogReply {
    this.reviewClaims();
    const start = this.startOf(since);
    const { minAppVersion, updatedAt: _, ...settings } = this.head.settings;
    const lists = perList((list) => this.list(list).filter((record) => start === null || record.updatedAt > start));
    const deleted = perList((list) =>
      start === null ? [] : [...this.deletedAt[list]].filter(([, at]) => at > start).map(([id]) => id),
    );
    const { catalogId, updatedAt } = this.head;
    return { catalogId, updatedAt, full: start === null, minAppVersion, settings, ...(lists as CatalogLists), deleted };
  }

  private map<L extends ListName>(list: L) {
    return this.records[list] as Map<string, RecordOf<L>>;
  }

  private begin(): CatalogHead {
    const updatedAt = new Date().toISOString();
    const settings = { ...shopSettingsSchema.parse({}), updatedAt };
    const head = { catalogId: randomUUID(), baseline: updatedAt, updatedAt, written: false, settings };
    this.tables.save(head, [], []);
    return head;
  }

  private remember(head: CatalogHead, records: Iterable<StoredRecord>, deletions: Deletion[]): void {
    for (const { list, id, deletedAt } of deletions) {
      this.records[list].delete(id);
      this.deletedAt[list].set(id, deletedAt);
    }
    for (const { list, record } of records) {
      this.records[list].set(record.id, record);
      this.deletedAt[list].delete(record.id);
    }
    this.head = head;
    this.changes += 1;
  }

  /** A patent runs out with no edit, so the first read of each minute rewrites the systems whose claims have changed. */
  private reviewClaims(): void {
    const minute = Math.floor(Date.now() / 60_000);
    if (minute === this.claimsMinute) return;
    this.claimsMinute = minute;
    const doorSystems = [...this.map('doorSystems').values()].flatMap((system) => {
      const flags = claimFlags(system);
      return flags.patented === system.patented && flags.tested === system.tested ? [] : [{ ...system, ...flags }];
    });
    if (doorSystems.length === 0) return;
    try {
      this.write({ put: { doorSystems } });
    } catch {
      // A full disk must neither take the catalog down nor keep a false claim in it.
      this.remember(
        this.head,
        doorSystems.map((record) => ({ list: 'doorSystems', record })),
        [],
      );
    }
  }
}
