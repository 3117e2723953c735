import { createStore, del, entries, set } from 'idb-keyval';
import type { MediaFile } from './media-files';

const table = createStore('doors-media', 'files');

/** Making an address is slow enough to hold up a launch with thousands of files, so each waits until it is needed. */
function fileOf(name: string, blob: Blob): MediaFile {
  let uri: string | undefined;
  return {
    name,
    bytes: blob.size,
    get uri() {
      return (uri ??= URL.createObjectURL(blob));
    },
  };
}

export async function listMediaFiles(): Promise<MediaFile[]> {
  return (await entries<string, Blob>(table)).map(([name, blob]) => fileOf(name, blob));
}

export async function writeMediaFile(name: string, content: ArrayBuffer): Promise<MediaFile> {
  const blob = new Blob([content], { type: `image/${name.split('.').pop()}` });
  await set(name, blob, table);
  return fileOf(name, blob);
}

export const deleteMediaFile = (name: string) => del(name, table);
