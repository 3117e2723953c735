import type { ListName, RecordOf } from './catalog/catalog';

/** No real number starts like the sample stores'. */
export const isSamplePhone = (phone: string) => phone.startsWith('+7000');

const isSampleLink = (url: string) => /^https?:\/\/example\.com(\/|$)/i.test(url);

export type InventedPart = 'record' | 'phone' | 'link' | 'patents' | 'tests' | 'documents';

/** What is still invented in a record. Editing a sample makes it the staff's own, but not its phone or its claims. */
export function inventedParts(record: RecordOf<ListName>): InventedPart[] {
  if (record.isSample) return ['record'];
  if ('phone' in record) return isSamplePhone(record.phone) ? ['phone'] : [];
  if ('network' in record) return isSampleLink(record.url) ? ['link'] : [];
  if (!('patents' in record)) return [];
  return (['patents', 'tests', 'documents'] as const).filter((claims) =>
    record[claims].some((claim) => claim.isSample),
  );
}
