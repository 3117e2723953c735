import { existsSync, rmSync, statSync, utimesSync } from 'node:fs';
import { readdir } from 'node:fs/promises';
import path from 'node:path';
import { mediaUrlsIn, STORED_MEDIA_URL } from '../db/media-urls';
import { messageOf } from '../http-error';
import { filesOf } from './admin/record-files';
import { inSlices } from './in-slices';
import type { Services } from './index';
import type { MediaStore } from './media';

const DAY_MS = 86_400_000;

/** Counted from a file's modification time. Open forms, backups and phones that are offline may still want it. */
export const GRACE_MS = 30 * DAY_MS;

const fileOf = (media: MediaStore, url: string) => path.join(media.folder, path.basename(url));

/** Starts the grace period of each file that `was` names and `now` does not. */
export function releaseFiles(media: MediaStore, was: unknown, now?: unknown): void {
  const released = new Set(filesOf(was).map(([, url]) => url));
  for (const [, url] of filesOf(now)) released.delete(url);
  for (const url of released) if (media.hasMedia(url)) utimesSync(fileOf(media, url), new Date(), new Date());
}

/** Removes the files that nothing in the database names and whose grace period is over, and gives their number. */
export async function removeUnusedMedia({ media, db, catalog }: Services): Promise<number> {
  if (!existsSync(media.folder)) return 0;
  const { revision } = catalog;
  const isPastGrace = (url: string) => statSync(fileOf(media, url)).mtimeMs < Date.now() - GRACE_MS;

  const unused = new Set<string>();
  await inSlices(await readdir(media.folder), (name) => {
    const url = `/media/${name}`;
    if (url.match(STORED_MEDIA_URL)?.[0] === url && isPastGrace(url)) unused.add(url);
  });
  if (unused.size > 0) await inSlices(mediaUrlsIn(db.sqlite), (urls) => urls.forEach((url) => unused.delete(url)));

  let removed = 0;
  await inSlices(unused, (url) => {
    // Meanwhile a record may have taken the file up, or someone may have uploaded it again.
    if (catalog.revision !== revision || !isPastGrace(url)) return;
    rmSync(fileOf(media, url));
    removed += 1;
  });
  return removed;
}

/** Does that now and once a day. */
export function startMediaCleanup(services: Services): void {
  const clean = () =>
    removeUnusedMedia(services).then(
      (removed) => removed > 0 && services.log(`Removed ${removed} unused uploads`),
      (error: unknown) => services.log(`Unused uploads could not be removed: ${messageOf(error)}`),
    );
  void clean();
  setInterval(clean, DAY_MS).unref();
}
