import { newestFirst } from './news';
import { categoriesInOrder, productsOf } from './products';

const ids = (records) => records.map(({ id }) => id);

test('news goes by its date, then by when it was written', () => {
  const news = [
    { id: 'old, just edited', date: '2026-12-31', updatedAt: '2027-02-01T00:00:00Z' },
    { id: 'morning', date: '2027-01-04', updatedAt: '2027-01-04T09:00:00+03:00' },
    { id: 'noon', date: '2027-01-04', updatedAt: '2027-01-04T08:59:00Z' },
  ];
  expect(ids(newestFirst(Object.freeze(news)))).toEqual(['noon', 'morning', 'old, just edited']);
});

test('categories go by the staff’s order, then by name', () => {
  const categories = [
    { id: 'c', name: 'Angles', sort: 10 },
    { id: 'b', name: 'Hinges', sort: 2 },
    { id: 'a', name: 'handles', sort: 2 },
  ];
  expect(ids(categoriesInOrder(Object.freeze(categories)))).toEqual(['a', 'b', 'c']);
});

test('a category lists its own products by name', () => {
  const products = [
    { id: 'b', categoryId: 'hinges', name: 'Hinge 100' },
    { id: 'x', categoryId: 'handles', name: 'Lever' },
    { id: 'a', categoryId: 'hinges', name: 'Hinge 75' },
  ];
  expect(ids(productsOf('hinges', Object.freeze(products)))).toEqual(['a', 'b']);
});
