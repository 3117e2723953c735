import { API_URL } from '@/config/api';
import { callServer } from './api';
import { logger } from './logger';
import { deleteMediaFile, listMediaFiles, writeMediaFile, type MediaFile } from './storage/media-files';

const PREFIX = '/media/';
const DOWNLOADS_AT_ONCE = 3;
const DOWNLOAD_TIMEOUT_MS = 60_000;
const MOST_BYTES_AHEAD = 30_000_000;

type Urls = (string | null | undefined)[];
const distinct = (urls: Urls) => [...new Set(urls.flatMap((url) => url ?? []))];

/** By media URL. Media is named by its content, so a kept file never goes stale. */
const kept = new Map<string, MediaFile>();
const downloading = new Set<string>();
let wanted: string[] = [];
let ahead = { urls: [] as string[], bytes: 0 };
let listing: Promise<void> | undefined;

/** Finds the files that earlier launches kept. Without them, pictures come from the server. */
export const openMedia = () =>
  (listing ??= listMediaFiles().then(
    (files) => files.forEach((file) => kept.set(PREFIX + file.name, file)),
    (cause) => logger.warn('Could not list the kept pictures', cause),
  ));

/** Where to load a picture from: the kept file if there is one, else the server. */
export const mediaUri = (url: string): string => kept.get(url)?.uri ?? API_URL + url;

async function store(url: string, response: Response): Promise<void> {
  const { headers } = response;
  // A Wi-Fi login page also answers 200, and would be kept for good.
  if (!response.ok || !headers.get('Content-Type')?.startsWith('image/')) return;
  const content = await response.arrayBuffer();
  // On Android, expo/fetch hands over whatever arrived before the connection broke.
  const length = headers.get('Content-Encoding') ? 0 : Number(headers.get('Content-Length'));
  if (content.byteLength < length) throw new Error('It was cut off.');
  kept.set(url, await writeMediaFile(url.slice(PREFIX.length), content));
}

async function download(url: string, budget: typeof ahead | null): Promise<void> {
  downloading.add(url);
  const read = (response: Response) =>
    store(url, response).catch((cause) => {
      logger.warn(`Could not keep ${url}`, cause);
      return 'failed';
    });
  const failure = await callServer(url, {}, read, DOWNLOAD_TIMEOUT_MS);
  downloading.delete(url);
  if (budget) budget.bytes += kept.get(url)?.bytes ?? 0;
  if (!failure) return downloadNext();
  // The rest would fail too. They wait for the next call, which comes with each catalog refresh.
  if (!budget) wanted.push(url);
}

function downloadNext(): void {
  while (downloading.size < DOWNLOADS_AT_ONCE) {
    const budget = wanted.length === 0 && ahead.bytes < MOST_BYTES_AHEAD ? ahead : null;
    const url = (budget?.urls ?? wanted).shift();
    if (url === undefined) return;
    if (budget) budget.bytes += kept.get(url)?.bytes ?? 0;
    if (!kept.has(url) && !downloading.has(url)) void download(url, budget);
  }
}

/** Keeps these pictures for offline use, in the background and before those asked for earlier. */
export function keepMedia(urls: Urls): void {
  wanted = distinct([...urls, ...wanted]);
  void openMedia().then(downloadNext);
}

/** Keeps pictures that nobody has asked for yet, in their order, until they take 30 MB. It replaces the last such list. */
export function keepMediaAhead(urls: Urls): void {
  ahead = { urls: distinct(urls), bytes: 0 };
  void openMedia().then(downloadNext);
}

function drop(url: string): Promise<void> {
  kept.delete(url);
  return deleteMediaFile(url.slice(PREFIX.length)).catch((cause) => logger.warn(`Could not delete ${url}`, cause));
}

/** For a picture that failed to load from `uri`. If that is its kept file, the next try asks the server. */
export function dropBrokenMedia(url: string, uri: string): void {
  if (kept.get(url)?.uri !== uri) return;
  logger.warn(`The kept picture ${url} is damaged`);
  void drop(url);
}

export async function dropMediaExcept(urls: Urls): Promise<void> {
  await openMedia();
  const used = new Set(urls);
  await Promise.all([...kept.keys()].filter((url) => !used.has(url)).map(drop));
}
