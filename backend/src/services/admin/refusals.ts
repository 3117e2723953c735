import type { InUseDetail, NamedRecords, StaffFaults } from '@doors/domain';
import { Refusal } from '../../refusal';

export function found<T>(record: T | undefined): T {
  if (record === undefined) throw new Refusal(404, 'not_found');
  return record;
}

export function refuseFaults(faults: StaffFaults): void {
  if (Object.keys(faults).length > 0) throw new Refusal(422, 'invalid', faults);
}

/** An edit must start from the stored version, or it would silently undo someone else's. */
export function requireCurrent(stored: { updatedAt: string }, updatedAt: unknown): void {
  if (updatedAt === stored.updatedAt) return;
  throw new Refusal(409, 'edit_conflict', updatedAt === undefined ? { updatedAt: 'required' } : {});
}

type Named = readonly { name: string }[];

const namesOf = (records: Named): NamedRecords => ({
  total: records.length,
  names: records.slice(0, 50).map((record) => record.name),
});

export function inUse(usedBy: Named, neededBy: Named): Refusal {
  const detail: InUseDetail = { usedBy: namesOf(usedBy), neededBy: namesOf(neededBy) };
  return new Refusal(409, 'in_use', {}, detail);
}
