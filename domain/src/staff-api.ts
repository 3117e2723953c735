import type { ArtErrorCode, ArtFieldCode } from './art/art-api';
import type { RangeErrorCode, RangeFieldCode } from './range/range-api';
import type { InboxErrorCode, InboxFieldCode } from './revision/staff-order';
import type { SystemFieldCode } from './systems/system-faults';
import type { FieldCode } from './validation';

export interface ListReply<T> {
  data: T[];
  total: number;
}

/** Faults of a field that only the server can see. */
export type StaffFieldCode = FieldCode | ArtFieldCode | RangeFieldCode | InboxFieldCode | SystemFieldCode;
export type StaffFaults = Record<string, StaffFieldCode>;

export interface MailEntry {
  id: string;
  /** A `revision` goes to the shopper, and the others to staff. */
  kind: 'order' | 'feedback' | 'revision';
  /** The id of the order or feedback that it is about. */
  recordId: string;
  /** The order's number or the sender's name. */
  label: string;
  /** `failed`: the last attempt did not reach every address. */
  state: 'waiting' | 'failed' | 'sent';
  attempts: number;
  lastError: string | null;
  createdAt: string;
  /** Null once it is sent, and for one that is refused for good. */
  nextAttemptAt: string | null;
}

/** The `error` of a refused request. */
export type ErrorCode =
  | 'malformed_json'
  | 'bad_request'
  | 'too_large'
  | 'invalid'
  | 'too_many_requests'
  | 'conflict'
  | 'not_found'
  | 'unauthorized'
  | 'wrong_password'
  | 'wrong_origin'
  | 'edit_conflict'
  | 'method_not_allowed'
  | 'storage_full'
  | 'server_error'
  | ArtErrorCode
  | RangeErrorCode
  | InboxErrorCode;
