import {
  collectionsOf,
  expiresSoon,
  inventedParts,
  LIST_NAMES,
  moscowDate,
  recordName,
  type StaffOverview,
} from '@doors/domain';
import { inboxTables } from '../../db/admin/inbox';
import type { Services } from '../index';
import { planSampleRemoval } from './samples';

export async function overviewOf({ config, catalog, feedback, mail, db }: Services): Promise<StaffOverview> {
  const today = moscowDate();
  const { counts, remove } = planSampleRemoval(catalog);
  // Reversed, so that phones and claims come before the many options.
  const invented = LIST_NAMES.toReversed().flatMap((list) => {
    const removable = new Set(remove[list]);
    return catalog.list(list).flatMap((record) => {
      const parts = record.hidden || removable.has(record.id) ? [] : inventedParts(record);
      return parts.length > 0 ? [{ list, id: record.id, name: recordName(record), parts }] : [];
    });
  });
  return {
    smtpConfigured: config.smtp !== null,
    unsentMail: mail.unsent(),
    newOrders: await inboxTables(db).countOrders('submitted'),
    newFeedback: feedback.countUnhandled(),
    sampleRecords: counts.removed,
    invented,
    collections: collectionsOf(catalog.list('models')),
    expiringPatents: catalog
      .list('doorSystems')
      .flatMap(({ id, name, patents }) =>
        patents
          .filter((patent) => expiresSoon(patent, today))
          .map(({ number, expiresOn }) => ({ systemId: id, systemName: name, number, expiresOn: expiresOn ?? today })),
      ),
  };
}
