import { Platform } from 'react-native';

const { OS } = Platform;
const ANDROID_ROW_BYTES = 2 * 1024 * 1024;

/**
 * AsyncStorage with the limits of its native code: text goes through UTF-8, Android writes a large row but cannot
 * read it back, and only Android writes several rows in one transaction.
 */
export function createPhoneStorage(rows = new Map<string, string>()) {
  const storage = {
    rows,
    failReads: false,
    failWrites: false,
    async getAllKeys() {
      if (storage.failReads) throw new Error('Database Error');
      return [...rows.keys()];
    },
    async multiGet(keys: string[]) {
      const tooBig = keys.some((key) => Buffer.byteLength(rows.get(key) ?? '') > ANDROID_ROW_BYTES);
      if (tooBig && OS === 'android') throw new Error('Row too big to fit into CursorWindow');
      return keys.map((key) => [key, rows.get(key) ?? null]);
    },
    async multiSet(pairs: [string, string][]) {
      if (storage.failWrites) throw new Error('database or disk is full');
      if (pairs.length > 1 && OS === 'ios') throw new Error('iOS would not write these rows atomically');
      for (const [key, value] of pairs) rows.set(key, Buffer.from(value).toString());
    },
  };
  return storage;
}

export const phoneStorage = createPhoneStorage();
