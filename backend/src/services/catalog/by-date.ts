// What changes in the catalog with no edit, as days pass.
import { claimsOf, isDue, moscowDate, type DoorSystem, type NewsItem } from '@doors/domain';
import { isShown } from './shopper-view';
import type { CatalogState } from './state';

export function claimFlags(system: DoorSystem) {
  const { patented, tested } = claimsOf(system, moscowDate());
  return { patented, tested };
}

export const systemsWithStaleClaims = (state: CatalogState) =>
  state.list('doorSystems').filter((system) => {
    const { patented, tested } = claimFlags(system);
    return patented !== system.patented || tested !== system.tested;
  });

/** News that has come due by `day`, or that is shown although it has not. */
export const newsToToggle = (state: CatalogState, day: string): NewsItem[] =>
  state.list('news').filter((item) => !item.hidden && isShown(state, item) !== isDue(item, day));
