import Sqlite from 'better-sqlite3';
import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { anOrder, smallCatalog } from '../../domain/testing/shop';
import { readConfig } from '../src/config';
import { DATABASE_FILE } from '../src/db/connection';
import { openServices } from '../src/services';
import { staffInbox } from '../src/services/admin/inbox';
import { aMessage } from './support/requests';
import { afterTest, scratchFolder } from './support/teardown';
import { until } from './support/until';

function shopOnDisk() {
  const DATA_DIR = scratchFolder();
  const logged: string[] = [];
  const services = openServices(readConfig({ DATA_DIR }), { log: (line) => logged.push(line) });
  afterTest(services.close);
  services.catalog.write({ put: smallCatalog() });
  const files = () => readdirSync(DATA_DIR).filter((name) => name.startsWith(DATABASE_FILE));
  const holding = (text: string) => files().filter((name) => readFileSync(path.join(DATA_DIR, name)).includes(text));
  return { ...services, inbox: staffInbox(services), logged, holding };
}

test('what staff erase is gone from the disk, and the log says so without naming anyone', async () => {
  const { orders, feedback, inbox, logged, holding } = shopOnDisk();
  const nameOf = (n: number) => `shopper${n}x`;
  const placed = Array.from({ length: 200 }, (_, n) =>
    anOrder({ customerName: nameOf(n), email: `${nameOf(n)}@example.test` }),
  );
  await Promise.all(placed.map((order) => orders.place(order)));
  const erased = placed.filter((_, n) => n % 4 === 0);
  await Promise.all(erased.map(({ id }) => orders.update(id, { status: 'confirmed' })));
  await Promise.all(
    erased.map(({ id }) => orders.revise(id, { updatedAt: orders.find(id)!.updatedAt, emailShopper: true })),
  );
  const message = aMessage({ name: 'complainant' });
  await feedback.receive(message);
  expect(holding('complainant')).not.toEqual([]);

  const lingering: string[] = [];
  for (const { id, customerName } of erased) {
    await inbox.eraseOrder(id);
    lingering.push(...holding(customerName).map((file) => `${customerName} in ${file}`));
  }
  await inbox.eraseFeedback(message.id);
  expect([...lingering, ...holding('complainant')]).toEqual([]);
  expect(logged).toHaveLength(erased.length + 1);
  expect(logged[0]).toMatch(/^Staff erased order \d{6}-\d+\.$/);
  expect(logged.join()).not.toMatch(/shopper\d|complainant|\+79/);
});

test('an erasure during a backup is finished once the backup ends', async () => {
  const { db, orders, inbox, holding } = shopOnDisk();
  const order = anOrder({ customerName: 'Erased' });
  await orders.place(order);
  const reader = new Sqlite(db.sqlite.name, { readonly: true });
  reader.exec('BEGIN; SELECT count(*) FROM orders');
  await inbox.eraseOrder(order.id);
  expect(orders.find(order.id)).toBeUndefined();
  reader.close();
  await until(() => holding('Erased').length === 0, 'the name to go');
});

test('a copy that SQLite has left in the unused part of a page goes too', async () => {
  const { db, orders, inbox, holding } = shopOnDisk();
  const order = anOrder({ customerName: 'Erased' });
  await orders.place(order);
  db.sqlite.exec(`PRAGMA secure_delete = OFF; INSERT INTO meta VALUES ('stray', 'Erased' || hex(zeroblob(500)));
    DELETE FROM meta WHERE key = 'stray'; PRAGMA secure_delete = ON`);
  await inbox.eraseOrder(order.id);
  expect(holding('Erased')).toEqual([]);
});
