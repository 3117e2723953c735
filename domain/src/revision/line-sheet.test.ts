import { doorLine, fittedCatalog, plainDoor } from '../../testing/shop';
import { CHOICE_FIELDS, indexCatalog, lineSheet, lineWarnings, quoteItem, type DoorChoice } from '..';

const catalog = fittedCatalog();
Object.assign(catalog.models[0], { allowsCustomSize: true, glassIds: ['satin'] });
const itemOf = (door: Partial<DoorChoice>) =>
  (quoteItem(doorLine({ designSnapshot: plainDoor(door) }), indexCatalog(catalog)) as any).item;

test.each(CHOICE_FIELDS)('a door’s %s shows in what staff read', (field) => {
  const other: DoorChoice = {
    modelId: 'line',
    colorId: 'oak',
    casingId: 'fluted',
    decorId: 'gold',
    glassId: 'satin',
    widthMm: 700,
    heightMm: 2100,
    isCustomSize: true,
    room: 'Kitchen',
    opening: { widthMm: 890, heightMm: null, wallMm: null },
    hinges: 'left',
    swing: 'out',
    leaves: 2,
    fittingIds: ['lever'],
  };
  const base = { isCustomSize: field === 'heightMm' };
  expect(other[field]).toBeDefined();
  expect(lineSheet(itemOf({ ...base, [field]: other[field] }), 'en')).not.toEqual(lineSheet(itemOf(base), 'en'));
});

test('it names what is unknown, and nothing once all is known', () => {
  const opening = { widthMm: 890, heightMm: 2070, wallMm: 120 };
  const known = lineSheet(itemOf({ room: 'Hall', opening, hinges: 'left', swing: 'in' }), 'en');
  expect(known).toMatchObject({ title: 'Hall · Neva 1', unknown: '' });
  expect(known.facts).toContainEqual({ label: 'Hand', value: 'Right' });
  expect(lineSheet(itemOf({ hinges: 'left', opening: { ...opening, heightMm: null } }), 'en')).toMatchObject({
    plan: null,
    unknown: 'Still unknown: room, opening height, how it opens',
  });
});

test('a leaf that misses its opening and an extension for another wall are pointed out', () => {
  const item = itemOf({ opening: { widthMm: 780, heightMm: 2070, wallMm: 120 }, fittingIds: ['wide'] });
  expect(lineWarnings(item, catalog.settings, 'en')).toEqual([
    'This door needs an opening 880–900\u00a0mm wide',
    '“Extension 200” does not suit this wall: it is for 161–260\u00a0mm',
  ]);
});
