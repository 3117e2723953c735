import { HttpError } from '../http-error';

export interface Accepted<Receipt> {
  receipt: Receipt;
  /** False for a repeat of what the server already holds. */
  isNew: boolean;
}

/**
 * The stored record that a body repeats, or nothing if its id is new. It is asked before the body is validated or
 * priced, so that neither a stricter rule nor a changed catalog can refuse what has been accepted. Other content under
 * a stored id is a conflict that says nothing of what is stored.
 */
export function findRepeated<Stored extends { fingerprint: string }>(
  body: unknown,
  find: (id: string) => Stored | undefined,
  fingerprintOf: (body: unknown) => string,
): Stored | undefined {
  const id = (body as { id?: unknown } | null | undefined)?.id;
  const stored = typeof id === 'string' ? find(id.toLowerCase()) : undefined;
  try {
    if (!stored || stored.fingerprint === fingerprintOf(body)) return stored;
  } catch (error) {
    // A body that is nested too deeply to be written out repeats nothing.
    if (!(error instanceof RangeError)) throw error;
  }
  throw new HttpError(409, 'conflict');
}
