import { mediaUrl, type StaffFaults } from '@doors/domain';
import type { MediaStore } from '../media';

const FILE_FIELD = /(url|images\.\d+)$/i;
const DOCUMENT_FIELD = /(documentUrl|documents\.\d+\.url)$/;

/** The files on this server that a record names, with the path of each one's field. */
export function filesOf(value: unknown, path = ''): [path: string, url: string][] {
  if (typeof value === 'string') {
    return FILE_FIELD.test(path) && mediaUrl.safeParse(value).success ? [[path.slice(1), value]] : [];
  }
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, field]) => filesOf(field, `${path}.${name}`));
}

/** Each file that a record gains must be on the server, and only a document may be a PDF. */
export function fileFaults(record: object, stored: object | undefined, media: MediaStore): StaffFaults {
  const held = new Set(filesOf(stored).map(([, url]) => url));
  const faults: StaffFaults = {};
  for (const [path, url] of filesOf(record)) {
    if (url.endsWith('.pdf') && !DOCUMENT_FIELD.test(path)) faults[path] = 'picture_needed';
    else if (!held.has(url) && !media.hasMedia(url)) faults[path] = 'file_unknown';
  }
  return faults;
}
