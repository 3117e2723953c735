import { moscowDate, collectionsOf, expiresSoon, type StaffOverview } from '@doors/domain';
import { inboxTables } from '../../db/admin/inbox';
import type { Services } from '../index';
import { planSampleRemoval } from './samples';

export async function overviewOf({ config, catalog, mail, db }: Services): Promise<StaffOverview> {
  const today = moscowDate();
  return {
    smtpConfigured: config.smtp !== null,
    unsentMail: mail.unsent(),
    newOrders: await inboxTables(db).countOrders('submitted'),
    sampleRecords: planSampleRemoval(catalog).counts.removed,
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
