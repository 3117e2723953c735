import { z } from '../validation';
import type { ChangePreview } from './changes';

export const PRICE_LIST_LIMITS = { unpackedBytes: 100 * 1024 * 1024, rows: 20_000 };

export const PRICE_FIELDS = { models: 'basePrice', options: 'priceDelta', products: 'price' } as const;
export type PricedList = keyof typeof PRICE_FIELDS;
export const PRICED_LISTS = Object.keys(PRICE_FIELDS) as PricedList[];
export const isPricedList = (list: string): list is PricedList => Object.hasOwn(PRICE_FIELDS, list);

/** `group` is a model's collection or a product's category. `id` is in the shop's own export only. */
export const COLUMN_ROLES = ['article', 'name', 'group', 'sizes', 'width', 'height', 'price', 'id'] as const;
export type ColumnRole = (typeof COLUMN_ROLES)[number];

export const SHEET_CONTENTS = ['any', 'models', 'options', 'products', 'ignore'] as const;

export const sheetLayoutSchema = z.object({
  sheet: z.string(),
  /** The list that its rows are looked for in. */
  content: z.enum(SHEET_CONTENTS),
  /** From 1, as a spreadsheet counts; 0 when there is no header. */
  headerRow: z.int().min(0).max(PRICE_LIST_LIMITS.rows),
  /** From 0. */
  columns: z.partialRecord(z.enum(COLUMN_ROLES), z.int().min(0)),
});
export type SheetLayout = z.infer<typeof sheetLayoutSchema>;

/** What it leaves out is guessed. */
export const layoutCorrectionSchema = sheetLayoutSchema.partial({ content: true, headerRow: true, columns: true });
export type LayoutCorrection = z.infer<typeof layoutCorrectionSchema>;

export const rowPlaceSchema = z.object({ sheet: z.string(), row: z.int() });
export type RowPlace = z.infer<typeof rowPlaceSchema>;

/** Faults of a whole sheet, which skipping a row does not mend. */
export const SHEET_CAUSES = ['header_missing', 'price_column_unclear', 'quote_unclosed'] as const;

export type PriceListCause =
  | (typeof SHEET_CAUSES)[number]
  | 'price_unreadable'
  | 'price_kopecks'
  | 'price_conflict'
  | 'sizes_unreadable'
  | 'name_missing'
  | 'cells_shifted'
  | 'article_mangled'
  | 'article_conflict'
  | 'several_matches'
  | 'record_unknown'
  | 'pattern_needed';

export interface SheetReport extends SheetLayout {
  /** The sheet's first rows, so that staff can check the layout. */
  top: string[][];
}

export interface PriceListPreview extends ChangePreview {
  sheets: SheetReport[];
  /** The model that new ones take after. */
  patternId: string | null;
  /** Whether known records take their names, collections and sizes from the list, as well as their prices. */
  details: boolean;
  /** How many rows have a price, and how many have none. */
  rows: { priced: number; unpriced: number };
}
