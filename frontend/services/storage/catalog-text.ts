import { File, Paths } from 'expo-file-system';
import { inTurns } from '../in-turns';

export type CatalogFile = 'catalog' | 'catalog-changes' | 'highlights';

const current = (name: CatalogFile) => new File(Paths.document, `${name}.json`);
const incoming = (name: CatalogFile) => new File(Paths.document, `${name}.next.json`);

export async function readLines(name: CatalogFile): Promise<string[]> {
  // A move deletes its target first, so an app killed just then has only the incoming file, and that one is whole.
  const file = [current(name), incoming(name)].find((candidate) => candidate.exists);
  return file ? (await file.text()).split('\n').filter(Boolean) : [];
}

/** All or nothing. expo-file-system writes on the JavaScript thread, so a long text goes in pieces. */
export async function writeLines(name: CatalogFile, lines: string[]): Promise<void> {
  const file = new File(Paths.document, `${name}.part`);
  file.write('');
  await inTurns(lines, (some) => file.write(`${some.join('\n')}\n`, { append: true }));
  file.moveSync(incoming(name), { overwrite: true });
  file.moveSync(current(name), { overwrite: true });
}
