import { isHighlights } from '@doors/domain';
import request from 'supertest';
import { smallCatalog } from '../../domain/testing/shop';
import { startStandIn } from './support/stand-in';

const story = (id: string, date: string, hidden = false) => ({
  id,
  date,
  hidden,
  title: id,
  body: 'Text',
  coverUrl: '/media/cover.webp',
});

test('the highlights hold the three latest stories and a door, and nothing that is hidden or not yet due', async () => {
  const catalog = smallCatalog();
  const news = [
    story('future', '2999-01-01'),
    story('hidden', '2020-09-01', true),
    ...[1, 2, 3, 4].map((n) => story(`n${n}`, `2020-0${n}-01`)),
  ];
  const models = catalog.models.map((model) => ({ ...model, hidden: model.isPremium }));
  const server = await startStandIn({ lists: { ...catalog, models, news } });
  const { body } = await request(server.app).get('/highlights');
  await server.close();

  expect(body).toMatchObject({ door: { id: 'neva' }, news: [{ id: 'n4' }, { id: 'n3' }, { id: 'n2' }] });
  const damaged = [null, '<html>', { ...body, news: [null] }, { ...body, news: [story('n', 'soon')] }];
  expect([body, ...damaged].map(isHighlights)).toEqual([true, false, false, false, false]);
});
