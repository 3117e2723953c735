import { createHash } from 'node:crypto';
import { existsSync, mkdirSync, mkdtempSync, readdirSync, renameSync, rmSync } from 'node:fs';
import path from 'node:path';

const CACHE = path.join(__dirname, '..', '..', '..', '.cache');

interface Recipe {
  /** The folder under .cache/ that holds all of this kind. */
  kind: string;
  /** The code that makes it. What other code has made is thrown away. */
  madeBy: (string | Uint8Array)[];
  variant: string;
}

/** A folder that `fill` fills only if the same code has not done so already. Its users must not write to it. */
export async function cachedFolder({ kind, madeBy, variant }: Recipe, fill: (folder: string) => unknown) {
  const shelf = path.join(CACHE, kind);
  const version = madeBy
    .reduce((hash, part) => hash.update(part), createHash('sha256'))
    .digest('hex')
    .slice(0, 16);
  const folder = path.join(shelf, `${version}-${variant}`);
  if (existsSync(folder)) return folder;

  mkdirSync(shelf, { recursive: true });
  for (const stale of readdirSync(shelf).filter((name) => !name.startsWith(version))) {
    rmSync(path.join(shelf, stale), { recursive: true, force: true });
  }
  const filling = mkdtempSync(`${folder}-`);
  try {
    await fill(filling);
    renameSync(filling, folder);
  } catch (failure) {
    rmSync(filling, { recursive: true, force: true });
    // Another worker may have finished the same job first.
    if (!existsSync(folder)) throw failure;
  }
  return folder;
}
