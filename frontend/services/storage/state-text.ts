import AsyncStorage from '@react-native-async-storage/async-storage';
import { Platform } from 'react-native';

const KEY = 'doors.state';
const partKey = (at: number) => `${KEY}.${at}`;

/** At most 3 bytes a character, so a row stays well under the 2 MB that Android can read back. */
const ANDROID_ROW_CHARS = 250_000;

/**
 * Android writes several rows in one transaction, but cannot read a large one. iOS writes only a single row
 * atomically, and has no limit on its size.
 */
function splitIntoRows(text: string): string[] {
  if (Platform.OS !== 'android') return [text];
  const rows: string[] = [];
  for (let start = 0; start < text.length;) {
    let end = start + ANDROID_ROW_CHARS;
    // Half of a surrogate pair would not survive the trip through UTF-8.
    if (/[\ud800-\udbff]/.test(text.charAt(end - 1))) end -= 1;
    rows.push(text.slice(start, end));
    start = end;
  }
  return rows;
}

const storedPartKeys = async () => {
  const keys = new Set(await AsyncStorage.getAllKeys());
  const found: string[] = [];
  while (keys.has(partKey(found.length))) found.push(partKey(found.length));
  return found;
};

export async function readStateText(): Promise<string | null> {
  const keys = await storedPartKeys();
  if (keys.length === 0) return null;
  const rows = new Map(await AsyncStorage.multiGet(keys));
  return keys.map((key) => rows.get(key) ?? '').join('');
}

/** Stores `next` if `expected` is still what is stored. On a phone it always is: nothing else writes here. */
export async function swapStateText(expected: string | null, next: string): Promise<boolean> {
  const rows = splitIntoRows(next);
  // Rows that a shorter text no longer needs are emptied in the same transaction.
  const count = Math.max(rows.length, (await storedPartKeys()).length);
  await AsyncStorage.multiSet(Array.from({ length: count }, (_, at) => [partKey(at), rows[at] ?? '']));
  return true;
}

/** Keeps a copy of damaged state, for whoever may want to recover it. */
export async function setStateTextAside(text: string): Promise<void> {
  const base = `doors.damaged.${Date.now()}`;
  await AsyncStorage.multiSet(splitIntoRows(text).map((row, at) => [`${base}.${at}`, row]));
}

/** Calls back when another instance of the app has written, which happens only in a browser. */
export const watchStateText: (listener: () => void) => () => void = () => () => undefined;
