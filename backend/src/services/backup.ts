import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { connect, DATABASE_FILE, type Connection } from '../db/connection';
import { catalogMediaUrls, snapshotDatabase } from '../db/snapshot';
import { codeOf } from '../http-error';
import { CatalogService } from './catalog';
import { MEDIA_FOLDER, mediaStore, syncToDisk } from './media';

const namesIn = async (folder: string) => (existsSync(folder) ? readdir(folder) : []);

/** The database of a shop that exists already. */
export function databaseIn(folder: string): string {
  const file = path.join(folder, DATABASE_FILE);
  if (existsSync(file)) return file;
  throw new Error(`There is no ${DATABASE_FILE} in ${folder}, so nothing was done. Check the folder and DATA_DIR.`);
}

async function copyMedia(from: string, to: string): Promise<void> {
  await mkdir(to);
  // A name with a leading dot is a file that is still being written.
  for (const name of (await namesIn(from)).filter((each) => !each.startsWith('.'))) {
    try {
      await copyFile(path.join(from, name), path.join(to, name));
      await syncToDisk(path.join(to, name));
    } catch (error) {
      // The server may just have removed it as unused.
      if (codeOf(error) !== 'ENOENT' || existsSync(path.join(from, name))) throw error;
    }
  }
  await syncToDisk(to);
}

/** The database gets its name last, so a folder that has it is complete. */
async function copyShop(from: string, to: string, prepare?: (databaseFile: string) => void): Promise<void> {
  const source = databaseIn(from);
  // A freshly formatted volume has lost+found and is empty all the same.
  if ((await namesIn(to)).some((name) => name !== 'lost+found')) {
    throw new Error(`${to} is not empty. Choose a new or empty folder, so that nothing is overwritten.`);
  }

  await mkdir(to, { recursive: true, mode: 0o700 });
  const partial = path.join(to, `${DATABASE_FILE}.partial`);
  try {
    // The database goes first: a file outlives its last use, so all that the snapshot names is there to copy after it.
    snapshotDatabase(source, partial);
    prepare?.(partial);
    await copyMedia(path.join(from, MEDIA_FOLDER), path.join(to, MEDIA_FOLDER));
    await syncToDisk(partial);
    await rename(partial, path.join(to, DATABASE_FILE));
    await syncToDisk(to);
  } catch (error) {
    for (const made of [partial, path.join(to, MEDIA_FOLDER)]) await rm(made, { recursive: true, force: true });
    throw error;
  }
}

/** Copies the database, with the secrets in it, and the media. The server may be running. */
export const backUp = (dataFolder: string, folder: string) => copyShop(dataFolder, folder);

/** Only the catalog is read, since a shopper's text could name a file that never was. */
function requireMedia(db: Connection, folder: string): void {
  const { hasMedia, folder: mediaFolder } = mediaStore(folder);
  const named = catalogMediaUrls(db.sqlite);
  const missing = named.filter((url) => !hasMedia(url));
  if (missing.length === 0) return;
  throw new Error(
    `${mediaFolder} lacks ${missing.length} of the catalog's ${named.length} files, such as ${missing[0]}, so nothing ` +
      'was restored. Copy the whole backup, or add --allow-missing-media to go without them.',
  );
}

export const restore = (folder: string, dataFolder: string, { allowMissingMedia = false } = {}) =>
  copyShop(folder, dataFolder, (databaseFile) => {
    const db = connect(databaseFile);
    try {
      if (!allowMissingMedia) requireMedia(db, folder);
      new CatalogService(db).renewId();
    } finally {
      db.sqlite.close();
    }
  });
