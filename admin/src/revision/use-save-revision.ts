import { mergeTerms, wantedLineOf, type OrderTerms, type StaffOrder } from '@doors/domain';
import { useQueryClient } from '@tanstack/react-query';
import { useWrite } from '../api/queries';
import { asRequestError, recordPath, send } from '../api/request';
import { priceDraft } from './draft';
import { shopCatalogQuery } from './shop-catalog';

export type Outcome = { kind: 'saved' | 'repriced' } | { kind: 'merged'; theirs: StaffOrder; terms: OrderTerms };

interface Revising {
  terms: OrderTerms;
  emailShopper: boolean;
  /** The total that the manager has seen. */
  total: number;
}

const bodyOf = ({ lines, adjustments, readyOn, message }: OrderTerms, emailShopper: boolean) => ({
  lines: lines.map(wantedLineOf),
  adjustments,
  readyOn,
  message,
  emailShopper,
});

/** Saves a revision, unless the catalog or a colleague has changed what the manager saw. */
export function useSaveRevision(order: StaffOrder) {
  const client = useQueryClient();
  const path = recordPath('orders', order.id);

  return useWrite(async ({ terms, emailShopper, total }: Revising): Promise<Outcome> => {
    const { index } = await client.fetchQuery(shopCatalogQuery);
    const priced = priceDraft(terms, order.lines, index);
    if (priced.total !== total || priced.faults.size > 0) return { kind: 'repriced' };
    const body = bodyOf(terms, emailShopper);
    try {
      await send('POST', `${path}/revisions`, { ...body, updatedAt: order.updatedAt });
      return { kind: 'saved' };
    } catch (error) {
      if (asRequestError(error).code !== 'edit_conflict') throw error;
    }
    const theirs = await send<StaffOrder>('GET', path);
    const [newest] = theirs.revisions.slice(order.revisions.length).reverse();
    // An earlier Save went through, and only its reply was lost.
    const isMine = newest && JSON.stringify(bodyOf(newest, newest.emailShopper)) === JSON.stringify(body);
    return isMine ? { kind: 'saved' } : { kind: 'merged', theirs, terms: mergeTerms(order, terms, theirs) };
  });
}
