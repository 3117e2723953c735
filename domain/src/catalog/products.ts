import type { Product, ProductCategory } from './content-records';
import { compareNames } from './name-order';

export const compareCategories = (a: ProductCategory, b: ProductCategory) =>
  a.sort - b.sort || compareNames(a.name, b.name);

export const categoriesInOrder = (categories: readonly ProductCategory[]): ProductCategory[] =>
  [...categories].sort(compareCategories);

export const productsOf = (categoryId: string, products: readonly Product[]): Product[] =>
  products.filter((product) => product.categoryId === categoryId).sort((a, b) => compareNames(a.name, b.name));
