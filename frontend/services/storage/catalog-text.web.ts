import { createStore, get, set } from 'idb-keyval';
import type { CatalogFile } from './catalog-text';

const table = createStore('doors-catalog', 'rows');

export const readLines = async (name: CatalogFile) =>
  (await get<string>(name, table))?.split('\n').filter(Boolean) ?? [];

export const writeLines = (name: CatalogFile, lines: string[]) => set(name, lines.join('\n'), table);
