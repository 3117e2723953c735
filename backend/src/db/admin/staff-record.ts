import type { Meta } from '../meta';

export interface StaffRecord {
  version: 1;
  passwordHash: string;
  /** A hash of ADMIN_PASSWORD as it was last seen, which tells a changed setting from one that a reset has replaced. */
  settingHash: string | null;
  /** Signs the sessions. Each new password gets a new one. */
  secret: string;
  /** Sessions that were signed out, with the time in milliseconds after which they are void anyway. */
  ended: Record<string, number>;
}

const KEY = 'staff';

/** Read from the database each time, so that a running server sees a reset made by another process. */
export const readStaff = (meta: Meta) => JSON.parse(meta.get(KEY) ?? 'null') as StaffRecord | null;

export const writeStaff = (meta: Meta, record: StaffRecord) => meta.set(KEY, JSON.stringify(record));
