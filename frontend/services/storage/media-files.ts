import { Directory, File, Paths } from 'expo-file-system';

export interface MediaFile {
  name: string;
  uri: string;
  bytes: number;
}

// Not the cache folder, which the system empties when it likes.
const folder = () => new Directory(Paths.document, 'media');

export async function listMediaFiles(): Promise<MediaFile[]> {
  folder().create({ idempotent: true });
  return folder()
    .list()
    .map(({ name, uri, size }) => ({ name, uri, bytes: size ?? 0 }));
}

/** The file gets its name only once it is whole. */
export async function writeMediaFile(name: string, content: ArrayBuffer): Promise<MediaFile> {
  const file = new File(folder(), `${name}.part`);
  file.write(new Uint8Array(content));
  file.moveSync(new File(folder(), name), { overwrite: true });
  return { name, uri: file.uri, bytes: content.byteLength };
}

export async function deleteMediaFile(name: string): Promise<void> {
  new File(folder(), name).delete();
}
