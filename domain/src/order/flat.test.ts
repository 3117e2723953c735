import { fittedCatalog, plainDoor } from '../../testing/shop';
import { basketText, basketTotal, doorPath, indexCatalog, mergeLines, quoteItem, recolorDoors, sharedColors } from '..';

const catalog = fittedCatalog();
catalog.models.find(({ id }) => id === 'line').colorIds = ['white', 'oak'];
const index = indexCatalog(catalog);

const lineOf = (wanted, quantity) => ({ id: crypto.randomUUID(), item: quoteItem(wanted, index).item, quantity });
const door = (more = {}, quantity = 1) => lineOf({ type: 'door', designSnapshot: plainDoor(more) }, quantity);
const levers = lineOf({ type: 'product', productId: 'lever' }, 3);

test('only colors that every door comes in are offered, each with the total that choosing it gives', () => {
  const lines = [door({ colorId: 'walnut', fittingIds: ['hinge'] }, 2), door({ modelId: 'line' }), levers];
  const offers = sharedColors(lines, index).map(({ color, total }) => [color.id, total]);
  expect(offers).toEqual([
    ['white', 49_800],
    ['oak', 54_300],
  ]);
  for (const [id, total] of offers) expect(basketTotal(mergeLines(recolorDoors(lines, id, index)))).toBe(total);
});

test('doors that become alike merge unless they would pass 50, and a removed model holds nothing up', () => {
  const lines = [door({ modelId: 'line' }), door({}, 30), door({ colorId: 'walnut' }, 30), door({ colorId: 'oak' }, 5)];
  const withoutLine = indexCatalog({ ...catalog, models: catalog.models.filter(({ id }) => id !== 'line') });
  const recolored = mergeLines(recolorDoors(lines, 'oak', withoutLine));
  expect(recolored.map(({ item, quantity }) => `${quantity} ${item.door.choice.colorId}`)).toEqual([
    '1 white',
    '35 oak',
    '30 oak',
  ]);
});

test('the shared text has each line in full, and a link for each door', () => {
  const bedroom = door({ room: 'Bedroom', hinges: 'left', swing: 'in', fittingIds: ['hinge'] });
  const text = basketText([bedroom, levers], 'https://doors.example', 'en').replaceAll('\u00a0', ' ');
  expect(text.split('\n')).toEqual([
    '1. Bedroom: Neva 1 — 13,400 ₽',
    'White · Flat',
    '800 × 2000 mm',
    'Hinges left, opens into the room',
    'Brass hinge × 2',
    `https://doors.example${doorPath(bedroom.item.door.choice)}`,
    '',
    '2. Brass lever × 3 — 8,700 ₽',
  ]);
});
