import {
  distinctSizes,
  foldText,
  PRICE_FIELDS,
  sameSize,
  type ChangeFault,
  type DoorModel,
  type Size,
} from '@doors/domain';
import { cleanText, readSizes, sizesText } from '../../price-lists/cells';
import type { CatalogService } from '../catalog';
import type { Edit } from '../changes/plan';
import { rowFault, type Match } from './match';

export interface ImportChoices {
  pattern: DoorModel | undefined;
  details: boolean;
}

/** Never the pattern's pictures, relief or description, which are of another door. */
const INHERITED = [
  'style',
  'isPremium',
  'allowsCustomSize',
  'allowsDouble',
  'glazed',
  'colorIds',
  'casingIds',
  'decorIds',
  'glassIds',
] as const;

/** The sizes of all the rows. Those that the model has keep their order, since the first is its default. */
function sizesOf({ rows }: Match, held: Size[]): { sizes: Size[]; faults: ChangeFault[] } {
  const read = rows.map((row) => ({ row, sizes: row.sizes === sizesText(held) ? held : readSizes(row.sizes) }));
  const listed = read.flatMap(({ sizes }) => sizes ?? []);
  return {
    sizes: distinctSizes([...held.filter((size) => listed.some((other) => sameSize(other, size))), ...listed]),
    faults: read.flatMap(({ row, sizes }) => (sizes ? [] : rowFault(row, 'sizes_unreadable', row.sizes))),
  };
}

/** The edit that a record's rows ask for, or why they cannot be taken. */
export function editOf(
  catalog: CatalogService,
  match: Match,
  { pattern, details }: ImportChoices,
): Edit | ChangeFault[] {
  const { list, id, stored, rows } = match;
  const [first] = rows;
  const given = (role: 'article' | 'name' | 'group') => rows.find((row) => row[role])?.[role];
  const fields: Record<string, unknown> = {};
  const edit: Edit = { list, id, fields, place: { sheet: first.sheet, row: first.row } };
  const setText = (field: string, text: string | undefined, held: string | null = null) => {
    if (text && text !== cleanText(held ?? '')) fields[field] = text;
  };

  fields[PRICE_FIELDS[list]] = first.price;
  if (details || !stored?.article) setText('article', given('article'), stored?.article);
  if (stored && !details) return edit;
  setText('name', given('name'), stored?.name);

  const model = stored && 'collection' in stored ? stored : undefined;
  if (list === 'models') {
    const { sizes, faults } = sizesOf(match, model?.standardSizes ?? []);
    if (faults.length > 0) return faults;
    if (sizes.length > 0) fields.standardSizes = sizes;
    setText('collection', given('group'), model?.collection);
  }
  if (stored) return edit;

  fields.hidden = true;
  if (!fields.name) return [rowFault(first, 'name_missing')];
  if (list !== 'models') {
    const category = catalog.list('categories').find(({ name }) => foldText(name) === foldText(given('group') ?? ''));
    return list === 'products' && category
      ? { ...edit, inherited: { categoryId: category.id } }
      : [rowFault(first, 'record_unknown')];
  }
  if (!pattern) return [rowFault(first, 'pattern_needed')];
  fields.collection ??= pattern.collection;
  fields.standardSizes ??= pattern.standardSizes;
  return { ...edit, inherited: Object.fromEntries(INHERITED.map((field) => [field, pattern[field]])) };
}
