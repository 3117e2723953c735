import { Directory, File, Paths } from 'expo-file-system';

// Not the cache folder, which the system empties when it likes.
const folder = () => new Directory(Paths.document, 'media');

/** The URI of each kept file, by its name. */
export async function listMediaFiles(): Promise<[name: string, uri: string][]> {
  folder().create({ idempotent: true });
  return folder()
    .list()
    .map((file) => [file.name, file.uri]);
}

/** Gives the file's URI. It gets its name only once it is whole. */
export async function writeMediaFile(name: string, response: Response): Promise<string> {
  const bytes = new Uint8Array(await response.arrayBuffer());
  const file = new File(folder(), `${name}.part`);
  file.write(bytes);
  file.moveSync(new File(folder(), name), { overwrite: true });
  return file.uri;
}

export async function deleteMediaFile(name: string): Promise<void> {
  new File(folder(), name).delete();
}
