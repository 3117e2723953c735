import { LIST_NAMES, type ListName, type RecordOf } from '@doors/domain';
import type { CatalogHead, CatalogWrite } from '../../db/catalog';

export const perList = <T>(make: (list: ListName) => T) =>
  Object.fromEntries(LIST_NAMES.map((list) => [list, make(list)])) as Record<ListName, T>;

/** What the database holds of the catalog, in memory. */
export class CatalogState {
  readonly records: { [L in ListName]: Map<string, RecordOf<L>> } = perList(() => new Map());
  readonly createdAt = perList(() => new Map<string, string>());
  readonly deletedAt = perList(() => new Map<string, string>());
  head: CatalogHead;

  constructor(stored: CatalogWrite) {
    this.head = stored.head;
    this.apply(stored);
  }

  list<L extends ListName>(list: L): RecordOf<L>[] {
    return [...this.records[list].values()];
  }

  apply({ head, records, deletions }: CatalogWrite): void {
    for (const { list, id, deletedAt } of deletions) {
      this.records[list].delete(id);
      this.createdAt[list].delete(id);
      this.deletedAt[list].set(id, deletedAt);
    }
    for (const { list, record, createdAt } of records) {
      (this.records[list] as Map<string, typeof record>).set(record.id, record);
      if (!this.createdAt[list].has(record.id)) this.createdAt[list].set(record.id, createdAt);
      this.deletedAt[list].delete(record.id);
    }
    this.head = head;
  }
}
