import type { InUseDetail, NamedRecords, StaffFaults } from '@doors/domain';
import { HttpError } from '../../http-error';

export function found<T>(record: T | undefined): T {
  if (record === undefined) throw new HttpError(404, 'not_found');
  return record;
}

export function throwIfFaults(faults: StaffFaults): void {
  if (Object.keys(faults).length > 0) throw new HttpError(422, 'invalid', faults);
}

/** An edit must start from the stored version, or it would silently undo someone else's. */
export function requireCurrent(stored: { updatedAt: string }, updatedAt: unknown): void {
  if (updatedAt === stored.updatedAt) return;
  throw new HttpError(409, 'edit_conflict', updatedAt === undefined ? { updatedAt: 'required' } : {});
}

type Named = readonly { name: string }[];

export const namesOf = (records: Named): NamedRecords => ({
  total: records.length,
  names: records.slice(0, 50).map((record) => record.name),
});

export function inUse(usedBy: Named, neededBy: Named): HttpError {
  const detail: InUseDetail = { usedBy: namesOf(usedBy), neededBy: namesOf(neededBy) };
  return new HttpError(409, 'in_use', {}, detail);
}
