import Sqlite from 'better-sqlite3';
import path from 'node:path';
import { STAMP } from '../../domain/testing/shop';
import { connect } from '../src/db/connection';
import { firstRelease } from '../src/db/steps/1-first-release';
import { CatalogService } from '../src/services/catalog';
import { afterTest, scratchFolder } from './support/teardown';

const OLD_DEFAULTS = { widthAllowance: { min: 80, max: 90 }, heightAllowance: { min: 60, max: 70 } };

/** Opens a database as release 1.0.0 left it. */
function upgraded(allowances: object, records: Record<string, object> = {}) {
  const file = path.join(scratchFolder(), 'shop.sqlite');
  const old = new Sqlite(file).exec(`${firstRelease} PRAGMA user_version = 1`);
  const settings = { privacyPolicyUrl: null, ...allowances, minAppVersion: '1.0.0', updatedAt: STAMP };
  const head = { catalogId: 'old', baseline: STAMP, updatedAt: STAMP, written: true, settings };
  old.prepare("INSERT INTO meta VALUES ('catalog', ?)").run(JSON.stringify(head));
  for (const [list, fields] of Object.entries(records)) {
    const body = JSON.stringify({ id: 'one', isSample: false, updatedAt: STAMP, ...fields });
    old.prepare("INSERT INTO catalog_records (list, id, body) VALUES (?, 'one', ?)").run(list, body);
  }
  old.close();
  const db = connect(file);
  afterTest(() => db.sqlite.close());
  return new CatalogService(db);
}

test('the old default allowances are widened for phones that refresh, and the staff’s own stay', () => {
  expect(upgraded(OLD_DEFAULTS).reply(STAMP)).toMatchObject({
    full: false,
    settings: { widthAllowance: { min: 80, max: 100 }, heightAllowance: { min: 50, max: 80 }, priceCovers: '' },
  });
  const own = { ...OLD_DEFAULTS, widthAllowance: { min: 70, max: 90 } };
  expect(upgraded(own).settings).toMatchObject(own);
});

test('stored records get the defaults of newer fields, even one that a newer rule would refuse', () => {
  const catalog = upgraded(OLD_DEFAULTS, {
    categories: { name: 'Handles', sort: -1 },
    products: { categoryId: 'one', name: 'Lever', price: 900, images: [], description: '' },
  });
  expect(catalog.reply()).toMatchObject({
    categories: [{ name: 'Handles', sort: -1, hidden: false, offeredWithDoor: false }],
    products: [{ price: 900, hidden: false, article: null, perDoor: 1, perLeaf: false, wallMm: null, layerUrl: null }],
  });
});

test('future news that phones already hold is taken back', () => {
  const news = { title: 'Sale', date: '2099-01-01', coverUrl: '/media/a.webp', body: 'Soon' };
  expect(upgraded(OLD_DEFAULTS, { news }).reply(STAMP)).toMatchObject({ news: [], deleted: { news: ['one'] } });
});
