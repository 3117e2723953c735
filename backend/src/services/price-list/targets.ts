import { foldText, type PricedList, type RecordOf } from '@doors/domain';
import { cleanText } from '../../price-lists/cells';
import type { PricedRow } from '../../price-lists/rows';

/** What a row or a record is known by, in the form in which those are compared. */
export type Keys = Pick<PricedRow, 'id' | 'article' | 'name' | 'group'>;

export function keysOf({ id, article, name, group }: Keys): Keys {
  const fold = (text: string) => text && foldText(cleanText(text));
  return { id, article: fold(article), name: fold(name), group: fold(group) };
}

/** A record that rows may be about: a stored one, or one that the list adds. */
export interface Target extends Keys {
  list: PricedList;
  stored?: RecordOf<PricedList>;
}

/** Finds the records that a row is about. */
export class Targets {
  private readonly byKey = new Map<string, Target[]>();

  add(target: Target): void {
    const { id, article, name, stored } = target;
    const keys = [`id ${id}`, `name ${name}`, article ? `article ${article}` : `only name ${name}`];
    if (stored && /^0\d+$/.test(article)) keys.push(`number ${Number(article)}`);
    for (const key of keys) {
      const known = this.byKey.get(key);
      if (known) known.push(target);
      else this.byKey.set(key, [target]);
    }
  }

  /**
   * By article, and by name only where the row or the record has no article. The shop's own export also has ids,
   * but `trustsId` is false for one that several rows hold, as they do when staff copy a row to add a model.
   */
  find(row: Keys, content: PricedRow['content'], trustsId: boolean): Target[] {
    let found = this.lookUp(content, `article ${row.article}`);
    if (found.length === 0 && trustsId) found = this.lookUp(content, `id ${row.id}`);
    if (found.length === 0) {
      // Two new rows of one name are two models if their collections differ.
      const namesakes = this.lookUp(content, `${row.article ? 'only name' : 'name'} ${row.name}`);
      found = namesakes.filter(({ stored, group }) => stored || !group || !row.group || group === row.group);
    }
    for (const field of ['id', 'name', 'group'] as const) {
      const closer = found.filter((target) => row[field] && target[field] === row[field]);
      if (closer.length > 0) found = closer;
    }
    return found;
  }

  /** True if the row is a stored record whose article a spreadsheet has stripped of its zeros. */
  lostZeros(row: Keys, content: PricedRow['content']): boolean {
    return this.lookUp(content, `number ${row.article}`).some(({ name }) => !row.name || name === row.name);
  }

  private lookUp(content: PricedRow['content'], key: string): Target[] {
    return this.byKey.get(key)?.filter(({ list }) => content === 'any' || content === list) ?? [];
  }
}
