import { recordId, timestamp } from '../fields';
import { doorSystemSchema } from '../systems/system-record';
import { z } from '../validation';
import {
  appVersion,
  catalogSettingsSchema,
  categorySchema,
  newsItemSchema,
  productSchema,
  socialLinkSchema,
  storeSchema,
  type Product,
  type ProductCategory,
} from './content-records';
import { doorModelSchema, doorOptionSchema, type DoorModel, type DoorOption } from './door-records';

export const LIST_SCHEMAS = {
  models: doorModelSchema,
  options: doorOptionSchema,
  products: productSchema,
  categories: categorySchema,
  doorSystems: doorSystemSchema,
  stores: storeSchema,
  news: newsItemSchema,
  socialLinks: socialLinkSchema,
};
export type ListName = keyof typeof LIST_SCHEMAS;
export const LIST_NAMES = Object.keys(LIST_SCHEMAS) as ListName[];
export type RecordOf<L extends ListName> = z.infer<(typeof LIST_SCHEMAS)[L]>;
export type CatalogLists = { [L in ListName]: RecordOf<L>[] };

/** A record before the server has stamped it and filled in its defaults. */
export type DraftOf<L extends ListName> = Omit<z.input<(typeof LIST_SCHEMAS)[L]>, 'updatedAt'>;
export type DraftLists = { [L in ListName]: DraftOf<L>[] };

const listShapes = Object.fromEntries(LIST_NAMES.map((name) => [name, z.array(LIST_SCHEMAS[name])])) as {
  [L in ListName]: z.ZodArray<(typeof LIST_SCHEMAS)[L]>;
};

export const catalogSchema = z.object({
  catalogId: z.string().min(1),
  updatedAt: timestamp,
  minAppVersion: appVersion,
  /** Where shared links lead, if the server was given an address of its own. */
  publicUrl: z.string().optional(),
  settings: catalogSettingsSchema,
  ...listShapes,
});
export type Catalog = z.infer<typeof catalogSchema>;

export const catalogReplySchema = catalogSchema.extend({
  full: z.boolean(),
  deleted: z.record(z.string(), z.array(recordId)),
  /** Where each record of a refresh stands in its list, so that one that is shown again gets its old place. */
  places: z.record(z.string(), z.record(z.string(), z.int().min(0))).optional(),
});
export type CatalogReply = z.infer<typeof catalogReplySchema>;

/** What pricing needs, by id. */
export interface CatalogIndex {
  models: ReadonlyMap<string, DoorModel>;
  options: ReadonlyMap<string, DoorOption>;
  products: ReadonlyMap<string, Product>;
  categories: ReadonlyMap<string, ProductCategory>;
}

export const indexById = <T extends { id: string }>(records: readonly T[]) =>
  new Map(records.map((record) => [record.id, record]));

export const indexCatalog = (lists: Pick<CatalogLists, keyof CatalogIndex>): CatalogIndex => ({
  models: indexById(lists.models),
  options: indexById(lists.options),
  products: indexById(lists.products),
  categories: indexById(lists.categories),
});
