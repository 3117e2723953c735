import { mediaUrl } from '@doors/domain';
import { createHash, randomUUID } from 'node:crypto';
import { existsSync } from 'node:fs';
import { mkdir, open, readFile, rename, rm, utimes, writeFile } from 'node:fs/promises';
import path from 'node:path';

export const MEDIA_FOLDER = 'media';

/** Only kinds that a browser never runs as a page. */
export const MEDIA_EXTENSIONS = ['webp', 'png', 'jpg', 'pdf'] as const;
export type MediaExtension = (typeof MEDIA_EXTENSIONS)[number];

export type MediaStore = ReturnType<typeof mediaStore>;

/** Waits until a file, or a folder's list of names, is on the disk. */
export async function syncToDisk(target: string): Promise<void> {
  // Windows cannot flush a folder, nor a file that is open only for reading.
  if (process.platform === 'win32') return;
  const handle = await open(target, 'r');
  await handle.sync().finally(() => handle.close());
}

/** False if there is no such file. */
const touch = (file: string) =>
  utimes(file, new Date(), new Date()).then(
    () => true,
    () => false,
  );

/** Files named by their content, so none ever changes. */
export function mediaStore(dataFolder: string) {
  const folder = path.join(dataFolder, MEDIA_FOLDER);
  const fileOf = (url: string) => path.join(folder, path.basename(mediaUrl.parse(url)));

  /** Gives the file's URL once it is on the disk, whole. */
  async function saveMedia(bytes: Buffer, extension: MediaExtension): Promise<string> {
    const url = `/media/${createHash('sha256').update(bytes).digest('hex').slice(0, 20)}.${extension}`;
    // An unused file is removed by its age, which storing it again starts afresh.
    if (await touch(fileOf(url))) return url;
    await mkdir(folder, { recursive: true });
    const partial = path.join(folder, `.${randomUUID()}`);
    try {
      await writeFile(partial, bytes, { flush: true });
      await rename(partial, fileOf(url));
    } catch (error) {
      await rm(partial, { force: true });
      throw error;
    }
    await syncToDisk(folder);
    return url;
  }

  return {
    folder,
    saveMedia,
    readMedia: async (url: string) => readFile(fileOf(url)),
    hasMedia: (url: string) => mediaUrl.safeParse(url).success && existsSync(fileOf(url)),
  };
}
