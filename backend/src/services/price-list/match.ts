import { PRICED_LISTS, type ChangeFault, type PricedList, type RecordOf } from '@doors/domain';
import type { PricedRow } from '../../price-lists/rows';
import { newRecordId } from '../admin/catalog-edits';
import type { CatalogService } from '../catalog';
import { inSlices } from '../in-slices';
import { keysOf, Targets, type Target } from './targets';

/** A record with the rows that are about it. */
export interface Match extends Pick<Target, 'list' | 'id' | 'stored'> {
  rows: [PricedRow, ...PricedRow[]];
}

export const rowFault = (
  { sheet, row, name, article }: PricedRow,
  cause: ChangeFault['cause'],
  value?: string,
): ChangeFault => ({ sheet, row, cause, name: name || article, value });

async function storedTargets(catalog: CatalogService): Promise<Targets> {
  const targets = new Targets();
  const groupOf = (record: RecordOf<PricedList>) => {
    if ('categoryId' in record) return catalog.get('categories', record.categoryId)?.name ?? '';
    return 'collection' in record ? record.collection : '';
  };
  for (const list of PRICED_LISTS) {
    await inSlices(catalog.list(list), (stored) => {
      const { id, name, article } = stored;
      targets.add({ ...keysOf({ id, name, article: article ?? '', group: groupOf(stored) }), list, stored });
    });
  }
  return targets;
}

/** Gathers the rows by the record that they are about, in the order of the list. */
export async function matchRows(catalog: CatalogService, rows: PricedRow[]) {
  const targets = await storedTargets(catalog);
  const rowsWithId = new Map<string, number>();
  for (const { sheet, id } of rows) rowsWithId.set(`${sheet}/${id}`, (rowsWithId.get(`${sheet}/${id}`) ?? 0) + 1);

  const targetOf = new Map<PricedRow, Target>();
  const faults: ChangeFault[] = [];
  // Rows with an article go first, so that one without can join the model that they add.
  await inSlices([...rows.filter((row) => row.article), ...rows.filter((row) => !row.article)], (row) => {
    const { content } = row;
    const keys = keysOf(row);
    const [found, another] = targets.find(keys, content, rowsWithId.get(`${row.sheet}/${row.id}`) === 1);
    if (another) return faults.push(rowFault(row, 'several_matches'));
    if (found) return targetOf.set(row, found);
    if (targets.lostZeros(keys, content)) return faults.push(rowFault(row, 'article_mangled', row.article));
    const list = content === 'options' || content === 'products' ? content : 'models';
    const added: Target = { ...keys, list, id: newRecordId() };
    targets.add(added);
    targetOf.set(row, added);
  });

  const matches = new Map<Target, Match>();
  await inSlices(rows, (row) => {
    const target = targetOf.get(row);
    const match = target && matches.get(target);
    if (match) match.rows.push(row);
    else if (target) matches.set(target, { ...target, rows: [row] });
  });
  return { matches: [...matches.values()], faults };
}

/** Rows about one record must agree on its price, and on its article where they give one. */
export function conflictsOf({ rows }: Match): ChangeFault[] {
  const disagreeing = (cause: ChangeFault['cause'], valueOf: (row: PricedRow) => string) => {
    const given = rows.filter(valueOf);
    const differing = [...new Map(given.toReversed().map((row) => [valueOf(row), row])).values()].slice(-5);
    if (differing.length < 2) return [];
    return given.map((row) => ({
      ...rowFault(row, cause, valueOf(row)),
      otherRows: differing.flatMap((other) => (valueOf(other) === valueOf(row) ? [] : other.row)).sort((a, b) => a - b),
    }));
  };
  if (rows.length === 1) return [];
  const articles = disagreeing('article_conflict', (row) => row.article.toUpperCase());
  return articles.length > 0 ? articles : disagreeing('price_conflict', (row) => String(row.price));
}
