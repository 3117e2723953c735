import type { Pane } from './catalog/door-records';
import type { FieldCode } from './validation';

export const UPLOAD_LIMITS = { bytes: 20 * 1024 * 1024, pixels: 50_000_000 };

/** What an upload is for, which decides its stored size, and whether a PDF is taken (`document`). */
export const UPLOAD_PURPOSES = ['picture', 'layer', 'document'] as const;
export type UploadPurpose = (typeof UPLOAD_PURPOSES)[number];

export interface UploadReply {
  url: string;
}

export interface ListReply<T> {
  data: T[];
  total: number;
}

/** Faults of a field that only the server can see. */
export type StaffFieldCode = FieldCode | 'file_unknown' | 'picture_needed' | 'category_unknown' | 'centimetres';

/** A relief and its panes that some model already uses. */
export interface LeafDesign {
  id: string;
  reliefUrl: string;
  panes: Pane[];
  modelName: string;
}

export interface MailEntry {
  id: string;
  kind: 'order' | 'feedback';
  /** The id of the order or feedback that it is about. */
  recordId: string;
  /** The order's number or the sender's name. */
  label: string;
  /** `failed`: the last attempt did not get through. It is still retried. */
  state: 'waiting' | 'failed' | 'sent';
  attempts: number;
  lastError: string | null;
  createdAt: string;
  nextAttemptAt: string | null;
}

export interface StaffOverview {
  smtpConfigured: boolean;
  unsentMail: number;
  newOrders: number;
  sampleRecords: number;
  collections: string[];
  /** Patents in force that `expiresSoon` flags. */
  expiringPatents: { systemId: string; systemName: string; number: string; expiresOn: string }[];
}

export interface SampleRemoval {
  removed: number;
  /** Samples that the staff's own records use. */
  kept: number;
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
  | 'in_use'
  | 'status_step'
  | 'method_not_allowed'
  | 'upload_missing'
  | 'upload_not_image'
  | 'upload_heic'
  | 'upload_damaged'
  | 'upload_bad_pdf'
  | 'upload_too_many_pixels'
  | 'storage_full'
  | 'server_error';

/** `names` holds the first fifty. */
export interface NamedRecords {
  total: number;
  names: string[];
}

/** Sent with `in_use`. */
export interface InUseDetail {
  usedBy: NamedRecords;
  /** Those that could not do without the record. While there are any, it cannot be deleted. */
  neededBy: NamedRecords;
}
