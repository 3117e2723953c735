// What changes in the catalog with no edit, as days pass.
import { claimsOf, isDue, moscowDate, type ListName, type NewsItem, type RecordOf } from '@doors/domain';
import type { ListedRecord } from '../../db/catalog';
import { isShown } from './shopper-view';
import type { CatalogState } from './state';

/** A door system with its badges worked out from its evidence. Any record that needs no change is given back itself. */
export function withTodaysClaims(record: RecordOf<ListName>): RecordOf<ListName> {
  if (!('patents' in record)) return record;
  const { patented, tested } = claimsOf(record, moscowDate());
  return patented === record.patented && tested === record.tested ? record : { ...record, patented, tested };
}

export const systemsWithChangedClaims = (state: CatalogState): ListedRecord[] =>
  state.list('doorSystems').flatMap((stored) => {
    const record = withTodaysClaims(stored);
    return record === stored ? [] : { list: 'doorSystems', record };
  });

/** News that has come due by `day`, or that is shown although it has not. */
export const newsToToggle = (state: CatalogState, day: string): NewsItem[] =>
  state.list('news').filter((item) => !item.hidden && isShown(state, item) !== isDue(item, day));
