import { API_URL } from '@/config/api';
import { callServer } from './api';
import { logger } from './logger';
import { deleteMediaFile, listMediaFiles, writeMediaFile } from './storage/media-files';

const PREFIX = '/media/';
const DOWNLOADS_AT_ONCE = 2;
const DOWNLOAD_TIMEOUT_MS = 60_000;

/** Local URIs by media URL. Media is named by its content, so a kept file never goes stale. */
const kept = new Map<string, string>();
const downloading = new Set<string>();
let wanted: string[] = [];
let listing: Promise<void> | undefined;

/** Finds the files that earlier launches kept. Without them, pictures come from the server. */
export const openMedia = () =>
  (listing ??= listMediaFiles().then(
    (files) => files.forEach(([name, uri]) => kept.set(PREFIX + name, uri)),
    () => undefined,
  ));

/** Where to load a picture from: the kept file if there is one, else the server. */
export const mediaUri = (url: string): string => kept.get(url) ?? API_URL + url;

/** For a picture that failed to load. If it came from a kept file, the next try asks the server. */
export function dropBrokenMedia(url: string): void {
  if (!kept.delete(url)) return;
  logger.warn(`The kept picture ${url} is damaged`);
  deleteMediaFile(url.slice(PREFIX.length)).catch((cause) => logger.warn(`Could not delete ${url}`, cause));
}

async function download(url: string): Promise<void> {
  downloading.add(url);
  const keep = async (response: Response) => {
    // A Wi-Fi login page also answers 200, and would be kept for good.
    if (!response.ok || !response.headers.get('Content-Type')?.startsWith('image/')) return;
    kept.set(url, await writeMediaFile(url.slice(PREFIX.length), response));
  };
  const failure = await callServer(url, {}, keep, DOWNLOAD_TIMEOUT_MS);
  downloading.delete(url);
  // The rest would fail too. They wait for the next call, which comes with each catalog refresh.
  if (failure) wanted.push(url);
  else downloadWanted();
}

function downloadWanted(): void {
  while (downloading.size < DOWNLOADS_AT_ONCE) {
    const url = wanted.shift();
    if (url === undefined) return;
    if (!kept.has(url) && !downloading.has(url)) void download(url);
  }
}

/** Keeps these pictures for offline use, in the background and ahead of those asked for earlier. */
export function keepMedia(urls: (string | null)[]): void {
  wanted = [...new Set([...urls.filter((url) => url !== null), ...wanted])];
  void openMedia().then(downloadWanted);
}

/** Deletes each kept file that none of `holders` refers to, at any depth. */
export async function dropMediaNotIn(holders: unknown[]): Promise<void> {
  await openMedia();
  const used = new Set(JSON.stringify(holders).match(/\/media\/[\w.-]+/g));
  const unused = [...kept.keys()].filter((url) => !used.has(url));
  for (const url of unused) kept.delete(url);
  await Promise.allSettled(unused.map((url) => deleteMediaFile(url.slice(PREFIX.length))));
}
