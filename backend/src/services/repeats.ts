import { hash } from 'node:crypto';
import { HttpError } from '../http-error';

export interface Accepted<Receipt> {
  receipt: Receipt;
  /** False for a repeat of what the server already holds. */
  isNew: boolean;
}

/** Taken after parsing, so that key order, spacing and the way a phone number is written do not count. */
export const fingerprintOf = (request: object) => hash('sha256', JSON.stringify(request), 'base64url');

/** Refuses other content under a stored id, and says nothing of what is stored. */
export function requireRepeat(stored: { fingerprint: string }, fingerprint: string): void {
  if (stored.fingerprint !== fingerprint) throw new HttpError(409, 'conflict');
}
