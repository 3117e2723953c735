import { asFieldCode, errorReplySchema, type FieldErrors, type z } from '../validation';

export const REPLY_TIMEOUT_MS = 15_000;

const FIRST_RETRY_MS = 2_000;
const SLOWEST_RETRY_MS = 60_000;
const LONGEST_RETRY_AFTER_MS = 3_600_000;
/** 511 is a Wi-Fi login page that says what it is. */
const TRY_LATER_STATUSES = [429, 502, 503, 504, 511];
const RETRY = { kind: 'retry', notBeforeMs: 0 } as const;

/** What came of one request. `body` is undefined if it was not JSON. */
export type HttpAnswer = 'unreachable' | 'timeout' | { status: number; body: unknown; retryAfter: string | null };

export type SendResult<Receipt> =
  | { kind: 'accepted'; receipt: Receipt }
  /** The server already holds this id, with other content. */
  | { kind: 'conflict' }
  | { kind: 'refused'; fields: FieldErrors }
  /** Worth sending again without asking. */
  | { kind: 'retry'; notBeforeMs: number }
  /** Nobody knows whether the server took it. */
  | { kind: 'unanswered' };

/** `Retry-After` holds either seconds or a date. */
function retryAfterMs(header: string | null, now: number): number {
  const ms = /^\d+$/.test(header ?? '') ? Number(header) * 1000 : Date.parse(header ?? '') - now;
  return ms > 0 ? Math.min(ms, LONGEST_RETRY_AFTER_MS) : 0;
}

/** Only the API's own words accept or refuse: a proxy or a Wi-Fi login page can answer with any status. */
export function readAnswer<Receipt extends { id: string }>(
  answer: HttpAnswer,
  id: string,
  receiptSchema: z.ZodType<Receipt>,
  now = Date.now(),
): SendResult<Receipt> {
  if (answer === 'unreachable') return RETRY;
  if (answer === 'timeout') return { kind: 'unanswered' };
  const { status, body, retryAfter } = answer;
  if (TRY_LATER_STATUSES.includes(status)) return { kind: 'retry', notBeforeMs: retryAfterMs(retryAfter, now) };
  if (status >= 500) return { kind: 'unanswered' };

  if (status === 200 || status === 201) {
    const receipt = receiptSchema.safeParse(body).data;
    return receipt?.id === id ? { kind: 'accepted', receipt } : RETRY;
  }
  const refusal = errorReplySchema.safeParse(body).data;
  if (!refusal || status < 400) return RETRY;
  if (status === 409) return { kind: 'conflict' };
  const fields = Object.entries(refusal.fields).map(([path, code]) => [path, asFieldCode(code)] as const);
  return { kind: 'refused', fields: Object.fromEntries(fields) };
}

/** Doubles with each failure. The random part keeps phones from returning to a restarted server all at once. */
export function retryDelayMs(failures: number, notBeforeMs: number, random = Math.random()): number {
  const backoff = Math.min(FIRST_RETRY_MS * 2 ** (failures - 1), SLOWEST_RETRY_MS);
  return Math.max(notBeforeMs, backoff / 2) + (random * backoff) / 2;
}
