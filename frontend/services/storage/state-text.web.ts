import { createStore, get, promisifyRequest, set } from 'idb-keyval';

const KEY = 'state';
const table = createStore('doors-state', 'rows');
const otherTabs = new BroadcastChannel('doors-state');

export const readStateText = async () => (await get<string>(KEY, table)) ?? null;

/** Compares and writes in one transaction, which IndexedDB runs for one tab at a time, on plain HTTP too. */
export async function swapStateText(expected: string | null, next: string): Promise<boolean> {
  const swapped = await table('readwrite', async (rows) => {
    if (((await promisifyRequest<string | undefined>(rows.get(KEY))) ?? null) !== expected) return false;
    rows.put(next, KEY);
    await promisifyRequest(rows.transaction);
    return true;
  });
  if (swapped) otherTabs.postMessage(null);
  return swapped;
}

export const setStateTextAside = (text: string) => set(`damaged.${Date.now()}`, text, table);

export function watchStateText(listener: () => void): () => void {
  otherTabs.addEventListener('message', listener);
  return () => otherTabs.removeEventListener('message', listener);
}
