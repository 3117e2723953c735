import type { CatalogIndex } from '../catalog/catalog';
import type { Product, ProductCategory } from '../catalog/content-records';
import { categoriesInOrder, compareCategories, productsOf } from '../catalog/products';
import { recordId, spanSchema, within } from '../fields';
import { z, type FieldCode } from '../validation';
import type { DoorChoice, WallOpening } from './choice';

export type FittingIndex = Pick<CatalogIndex, 'products' | 'categories'>;

/** A product that is ordered as part of a door. */
export interface Fitting {
  product: Product;
  category: ProductCategory;
}

/** The configurator's rows: each category that is offered with a door, unless it is empty. */
export function fittingRows(index: FittingIndex): { category: ProductCategory; products: Product[] }[] {
  const all = [...index.products.values()];
  return categoriesInOrder([...index.categories.values()].filter((category) => category.offeredWithDoor))
    .map((category) => ({ category, products: productsOf(category.id, all) }))
    .filter((row) => row.products.length > 0);
}

/** Those of `ids` that a door can take, and why any other was left out. */
export function lookUpFittings(ids: readonly string[], index: Partial<FittingIndex>) {
  const fittings: Fitting[] = [];
  let fault: FieldCode | null = null;
  for (const id of ids) {
    const product = index.products?.get(id);
    const category = product && index.categories?.get(product.categoryId);
    if (!product || !category?.offeredWithDoor) fault ??= 'fitting_unavailable';
    else if (fittings.some((other) => other.category === category)) fault ??= 'fitting_twice';
    else fittings.push({ product, category });
  }
  return { fittings: fittings.sort((a, b) => compareCategories(a.category, b.category)), fault };
}

/** `ids` with `productId` in place of whatever its category held. Null is "None". */
export function withFitting(
  ids: readonly string[],
  categoryId: string,
  productId: string | null,
  index: Pick<FittingIndex, 'products'>,
): string[] {
  const others = ids.filter((id) => index.products.get(id)?.categoryId !== categoryId);
  return productId === null ? others : [...others, productId];
}

/** A fitting as an order keeps it. `price` is one piece's. */
export const pricedFittingSchema = z.object({
  id: recordId,
  name: z.string(),
  article: z.string().nullable(),
  categoryId: recordId,
  categoryName: z.string(),
  price: z.int(),
  perDoor: z.int(),
  perLeaf: z.boolean(),
  wallMm: spanSchema.nullable(),
});
export type PricedFitting = z.infer<typeof pricedFittingSchema>;

export function priceFitting({ product, category }: Fitting): PricedFitting {
  const { id, name, article, categoryId, price, perDoor, perLeaf, wallMm } = product;
  return { id, name, article, categoryId, categoryName: category.name, price, perDoor, perLeaf, wallMm };
}

type Leaves = DoorChoice['leaves'];

/** How many pieces one door takes. */
export const fittingCount = ({ perDoor, perLeaf }: Pick<Product, 'perDoor' | 'perLeaf'>, leaves: Leaves) =>
  perDoor * (perLeaf ? leaves : 1);

/** What a fitting adds to one door. */
export const fittingAmount = (fitting: Pick<Product, 'price' | 'perDoor' | 'perLeaf'>, leaves: Leaves) =>
  fitting.price * fittingCount(fitting, leaves);

/** Null while the wall is unknown, and for a fitting that suits any. */
export const suitsWall = ({ wallMm }: Pick<Product, 'wallMm'>, opening: Pick<WallOpening, 'wallMm'> | null) =>
  wallMm && opening?.wallMm ? within(opening.wallMm, wallMm) : null;
