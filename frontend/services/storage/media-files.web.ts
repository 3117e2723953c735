import { createStore, del, entries, set } from 'idb-keyval';

const table = createStore('doors-media', 'files');

export async function listMediaFiles(): Promise<[name: string, uri: string][]> {
  return (await entries<string, Blob>(table)).map(([name, blob]) => [name, URL.createObjectURL(blob)]);
}

export async function writeMediaFile(name: string, response: Response): Promise<string> {
  const blob = await response.blob();
  await set(name, blob, table);
  return URL.createObjectURL(blob);
}

export const deleteMediaFile = (name: string) => del(name, table);
