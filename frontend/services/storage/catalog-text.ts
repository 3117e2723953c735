import { File, Paths } from 'expo-file-system';

const current = () => new File(Paths.document, 'catalog.json');
const incoming = () => new File(Paths.document, 'catalog.next.json');

export async function readCatalogText(): Promise<string | null> {
  // A move deletes its target first, so an app killed just then has only the incoming file, and that one is whole.
  const file = [current(), incoming()].find((candidate) => candidate.exists);
  return file ? file.text() : null;
}

export async function writeCatalogText(text: string): Promise<void> {
  const file = incoming();
  file.write(text);
  file.moveSync(current(), { overwrite: true });
}
