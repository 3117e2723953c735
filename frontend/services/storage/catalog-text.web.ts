import { createStore, get, set } from 'idb-keyval';

const table = createStore('doors-catalog', 'rows');

export const readCatalogText = async () => (await get<string>('catalog', table)) ?? null;

export const writeCatalogText = (text: string) => set('catalog', text, table);
