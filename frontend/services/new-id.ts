import { getRandomValues } from 'expo-crypto';

/** A version 4 UUID. Browsers offer `randomUUID` only over HTTPS, and random bytes everywhere. */
export function newId(): string {
  const bytes = getRandomValues(new Uint8Array(36));
  return 'xxxxxxxx-xxxx-4xxx-yxxx-xxxxxxxxxxxx'.replace(/[xy]/g, (slot, at: number) => {
    const nibble = (bytes[at] ?? 0) % 16;
    return (slot === 'x' ? nibble : 8 + (nibble % 4)).toString(16);
  });
}
