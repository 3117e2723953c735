import { createStore, del, entries, set } from 'idb-keyval';
import type { MediaFile } from './media-files';

const table = createStore('doors-media', 'files');

const fileOf = (name: string, blob: Blob): MediaFile => ({ name, uri: URL.createObjectURL(blob), bytes: blob.size });

export async function listMediaFiles(): Promise<MediaFile[]> {
  return (await entries<string, Blob>(table)).map(([name, blob]) => fileOf(name, blob));
}

export async function writeMediaFile(name: string, content: ArrayBuffer): Promise<MediaFile> {
  const blob = new Blob([content], { type: `image/${name.split('.').pop()}` });
  await set(name, blob, table);
  return fileOf(name, blob);
}

export const deleteMediaFile = (name: string) => del(name, table);
