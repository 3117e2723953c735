import { inboxTables } from '../../db/admin/inbox';
import { diskScrubber } from '../../db/scrub';
import type { Services } from '../index';
import { found } from './checks';
import { readInboxQuery } from './inbox-query';

/** What shoppers have sent. */
export function staffInbox({ db, orders, feedback, log }: Services) {
  const tables = inboxTables(db);
  const scrubDisk = diskScrubber(db, log);

  const eraser =
    <T>(table: 'orders' | 'feedback', find: (id: string) => T | undefined, nameOf: (record: T) => string) =>
    async (id: string) => {
      const erased = await db.commit(() => {
        const record = found(find(id));
        tables.erase(table, id);
        return record;
      });
      log(`Staff erased ${nameOf(erased)}.`);
      scrubDisk();
      return erased;
    };

  return {
    listOrders: (rawQuery: unknown) => tables.orders(readInboxQuery(rawQuery)),
    listFeedback: (rawQuery: unknown) => tables.feedback(readInboxQuery(rawQuery)),
    eraseOrder: eraser('orders', orders.find, ({ number }) => `order ${number}`),
    eraseFeedback: eraser('feedback', feedback.find, ({ createdAt }) => `the feedback received at ${createdAt}`),
  };
}
