import { localStorageStore, memoryStore, type Store } from 'react-admin';

const [lasting, perVisit] = [localStorageStore(), memoryStore()];

const storeFor = (key: string) => (/\.(listParams|selectedIds|scrollPosition)/.test(key) ? perVisit : lasting);

/** A list keeps its search and selection while the page is open. A search may be a shopper's name, so it is not saved. */
export const staffStore: Store = {
  setup: () => [lasting, perVisit].forEach((store) => store.setup()),
  teardown: () => [lasting, perVisit].forEach((store) => store.teardown()),
  reset: () => [lasting, perVisit].forEach((store) => store.reset()),
  getItem: (key, fallback) => storeFor(key).getItem(key, fallback),
  setItem: (key, value) => storeFor(key).setItem(key, value),
  removeItem: (key) => storeFor(key).removeItem(key),
  removeItems: (prefix) => storeFor(prefix).removeItems(prefix),
  subscribe: (key, listener) => storeFor(key).subscribe(key, listener),
};
