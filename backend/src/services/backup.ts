import { existsSync } from 'node:fs';
import { copyFile, mkdir, readdir, rename, rm } from 'node:fs/promises';
import path from 'node:path';
import { connect, DATABASE_FILE } from '../db/connection';
import { snapshotDatabase } from '../db/snapshot';
import { CatalogService } from './catalog';
import { MEDIA_FOLDER, syncToDisk } from './media';

const namesIn = async (folder: string) => (existsSync(folder) ? readdir(folder) : []);

async function copyMedia(from: string, to: string): Promise<void> {
  await mkdir(to);
  // A name with a leading dot is a file that is still being written.
  for (const name of (await namesIn(from)).filter((each) => !each.startsWith('.'))) {
    await copyFile(path.join(from, name), path.join(to, name));
    await syncToDisk(path.join(to, name));
  }
  await syncToDisk(to);
}

/** The database gets its name last, so a folder that has it is complete. */
async function copyShop(from: string, to: string, prepare?: (databaseFile: string) => void): Promise<void> {
  const source = path.join(from, DATABASE_FILE);
  if (!existsSync(source)) throw new Error(`There is no ${DATABASE_FILE} in ${from}.`);
  // A freshly formatted volume has lost+found and is empty all the same.
  if ((await namesIn(to)).some((name) => name !== 'lost+found')) {
    throw new Error(`${to} is not empty. Choose a new or empty folder, so that nothing is overwritten.`);
  }

  await mkdir(to, { recursive: true, mode: 0o700 });
  const partial = path.join(to, `${DATABASE_FILE}.partial`);
  try {
    // The database goes first: media is never removed, so all that the snapshot names is there to copy after it.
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

export const restore = (folder: string, dataFolder: string) =>
  copyShop(folder, dataFolder, (databaseFile) => {
    const db = connect(databaseFile);
    try {
      new CatalogService(db).renewId();
    } finally {
      db.sqlite.close();
    }
  });
