import {
  UPLOAD_LIMITS,
  type ErrorCode,
  type InUseDetail,
  type StaffFieldCode,
  type UploadPurpose,
  type UploadReply,
} from '@doors/domain';
import { waitForSignIn } from './session';

export type FailureCode = ErrorCode | 'unreachable';

export class RequestError extends Error {
  constructor(
    readonly code: FailureCode,
    readonly detail: Partial<InUseDetail> & { fields?: Record<string, StaffFieldCode> } = {},
  ) {
    super(code);
  }
}

export const asRequestError = (error: unknown) =>
  error instanceof RequestError ? error : new RequestError('server_error');

/** Passes on any failure except that the record has been deleted already. */
export function unlessGone(error: unknown): void {
  if (asRequestError(error).code !== 'not_found') throw error;
}

type Method = 'GET' | 'POST' | 'PUT' | 'DELETE';

const REPLY_WITHIN_MS = 20_000;
/** A file can take minutes to send over a slow line. */
export const SLOW_REPLY_WITHIN_MS = 300_000;

/** Calls the admin API. When the session has ended, it waits for the password and then sends the same request again. */
export async function send<T>(
  method: Method,
  path: string,
  body?: unknown,
  timeoutMs = body instanceof FormData ? SLOW_REPLY_WITHIN_MS : REPLY_WITHIN_MS,
): Promise<T> {
  const content =
    body instanceof FormData || body === undefined
      ? { body }
      : { body: JSON.stringify(body), headers: { 'Content-Type': 'application/json' } };
  const signal = AbortSignal.timeout(timeoutMs);
  const response = await fetch(`/admin/api/${path}`, { method, signal, ...content }).catch(() => null);
  const reply = await response?.json().catch(() => null);
  if (response?.ok && reply) return reply;
  if (reply?.error !== 'unauthorized') {
    // A proxy in front answers with a page of its own, which has no code.
    throw new RequestError(reply?.error ?? (response?.status === 413 ? 'too_large' : 'unreachable'), reply ?? {});
  }
  await waitForSignIn();
  return send(method, path, body, timeoutMs);
}

export function withQuery(path: string, query: Record<string, unknown>): string {
  const given = Object.entries(query).filter(([, value]) => value !== undefined && value !== null && value !== '');
  return `${path}?${new URLSearchParams(given.map(([name, value]) => [name, String(value)]))}`;
}

/** `randomUUID` would be missing on a page served over plain http. */
export const newRecordId = () =>
  Array.from(crypto.getRandomValues(new Uint8Array(8)), (byte) => byte.toString(16).padStart(2, '0')).join('');

export const recordPath = (list: string, id: string | number) => `${list}/${encodeURIComponent(id)}`;

export async function uploadFile(file: File, purpose: UploadPurpose): Promise<string> {
  if (file.size > UPLOAD_LIMITS.bytes) throw new RequestError('too_large');
  const form = new FormData();
  form.set('file', file);
  return (await send<UploadReply>('POST', withQuery('uploads', { purpose }), form)).url;
}

/** The address of a list's page with these filters set. */
export const filteredList = (list: string, filter: object) => withQuery(`/${list}`, { filter: JSON.stringify(filter) });
