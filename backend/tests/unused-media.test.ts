import { utimesSync } from 'node:fs';
import path from 'node:path';
import { anOrder } from '../../domain/testing/shop';
import { GRACE_MS, removeUnusedMedia } from '../src/services/unused-media';
import { staffForEachTest } from './admin/staff';

const staff = staffForEachTest();

const save = (content: string) => staff.services.media.saveMedia(Buffer.from(content), 'webp');

function age(url: string) {
  const then = new Date(Date.now() - GRACE_MS - 60_000);
  utimesSync(path.join(staff.services.media.folder, path.basename(url)), then, then);
  return url;
}

const oldFile = async (content: string) => age(await save(content));

async function keptOf(files: Record<string, string>) {
  await removeUnusedMedia(staff.services);
  return Object.keys(files).filter((name) => staff.services.media.hasMedia(files[name]));
}

test('an old upload goes only if no record, order, stock art or other table names it', async () => {
  const { catalog, db, meta } = staff.services;
  const [unused, hidden, ordered, noted, stock] = await Promise.all([...'abcde'].map(oldFile));
  const neva = catalog.get('models', 'neva')!;
  catalog.put('models', { ...neva, reliefUrl: ordered });
  await staff.shopper().post('/orders').send(anOrder()).expect(201);
  catalog.put('models', { ...neva, hidden: true, images: [hidden] });
  const note = db.sqlite.exec('CREATE TABLE notes (body TEXT)').prepare('INSERT INTO notes VALUES (?)');
  for (let at = 0; at <= 250; at++) note.run(at === 250 ? JSON.stringify({ noted }) : null);
  meta.set('stock', JSON.stringify({ art: { handleUrl: stock } }));

  const files = { unused, hidden, ordered, noted, stock };
  expect(await keptOf(files)).toEqual(['hidden', 'ordered', 'noted', 'stock']);
});

test('the grace period starts again with each upload, and when a record lets go of the file', async () => {
  const [again, replaced, deleted] = await Promise.all([...'abc'].map(oldFile));
  await staff.edit('models/neva', { images: [replaced] });
  await staff.edit('models/neva', { images: [deleted] });
  await staff.call('delete', 'models/neva').expect(200);
  await save('a');

  const files = { again, replaced, deleted, fresh: await save('d') };
  expect(await keptOf(files)).toEqual(Object.keys(files));
  Object.values(files).forEach(age);
  expect(await keptOf(files)).toEqual([]);
});

test('a file that a record takes up during the search stays', async () => {
  const url = await oldFile('a');
  const cleaning = removeUnusedMedia(staff.services);
  staff.catalog.put('models', { ...staff.catalog.get('models', 'neva')!, images: [url] });
  expect(await cleaning).toBe(0);
});
