import fc from 'fast-check';
import { anyFittedDoor, SEEDED } from '../../testing/arbitraries';
import { fittedCatalog, plainDoor } from '../../testing/shop';
import {
  anotherDoorParams,
  CHOICE_FIELDS,
  choicesMade,
  doorPath,
  indexCatalog,
  itemOfDoor,
  itemSummary,
  LANGUAGES,
  reconcileDoor,
  resolveDoor,
  sameChoice,
  wantedByParams,
} from '..';

const catalog = fittedCatalog();
const offersAll = { ...catalog.models[2], allowsDouble: true };
catalog.models.push({ ...offersAll, id: 'one', name: 'One' }, { ...offersAll, id: 'other', name: 'Other' });
const index = indexCatalog(catalog);
const itemOf = (choice) => itemOfDoor(resolveDoor(choice, index));
const opened = (params) => reconcileDoor(index.models.get(params.modelId), index, wantedByParams(params));

function follow(path) {
  const url = new URL(path, 'https://doors.example');
  return opened({ modelId: url.pathname.split('/')[2], ...Object.fromEntries(url.searchParams) });
}

const opening = { widthMm: 890, heightMm: 2070, wallMm: 120 };
const FULL = plainDoor({
  modelId: 'one',
  glassId: 'satin',
  room: 'Bedroom',
  opening,
  hinges: 'left',
  swing: 'in',
  fittingIds: ['lever', 'narrow'],
});

/** A field that joins the schema fails below until it has other values here. */
const OTHER_VALUES = {
  modelId: ['other'],
  colorId: ['oak'],
  casingId: ['fluted'],
  decorId: ['gold'],
  glassId: ['iris'],
  widthMm: [700],
  heightMm: [2100],
  isCustomSize: [false],
  room: ['Kitchen', ''],
  opening: [null, ...Object.keys(opening).map((side) => ({ ...opening, [side]: null }))],
  hinges: ['right', null],
  swing: ['out', null],
  leaves: [2],
  fittingIds: [['knob', 'narrow'], []],
};

test.each(CHOICE_FIELDS)('%s shows in the summary, travels in the link and keeps two lines apart', (field) => {
  const door = { ...FULL, isCustomSize: true };
  const words = (choice, language) => `${itemOf(choice).name} ${itemSummary(itemOf(choice), language)}`;
  expect(OTHER_VALUES).toHaveProperty(field);
  for (const value of OTHER_VALUES[field]) {
    const changed = { ...door, [field]: value };
    for (const language of LANGUAGES) expect(words(changed, language)).not.toBe(words(door, language));
    expect(follow(doorPath(changed)).choice).toEqual(changed);
    expect(sameChoice(changed, door)).toBe(false);
  }
});

test('any door survives its link, and merges with itself whatever the order of its fittings', () => {
  fc.assert(
    fc.property(anyFittedDoor, (choice) => {
      const linked = follow(doorPath(choice));
      expect([linked.choice, linked.replaced]).toEqual([choice, []]);
      expect(sameChoice(choice, { ...choice, fittingIds: [...choice.fittingIds].reverse() })).toBe(true);
    }),
    SEEDED,
  );
});

test('a damaged part of a link is dropped and the rest is kept', () => {
  const { choice } = follow('/doors/neva/configure?color=oak&hinges=up&opening=wide&leaves=3&room=WC');
  expect(choice).toEqual(plainDoor({ colorId: 'oak', room: 'WC' }));
});

test('another door keeps the model, the finish and the fittings that do not depend on the wall', () => {
  const { door } = itemOf({ ...FULL, colorId: 'oak', widthMm: 600, leaves: 2 });
  expect(opened(anotherDoorParams(door)).choice).toEqual(
    plainDoor({ modelId: 'one', colorId: 'oak', glassId: 'satin', fittingIds: ['lever'] }),
  );
});

test('a solid door changed to a glazed model keeps every choice and gains the default glass', () => {
  const solid = resolveDoor({ ...FULL, modelId: 'neva', colorId: 'walnut', glassId: null }, index);
  const glazed = { ...offersAll, id: 'one', glassIds: ['satin', 'none'] };
  const { choice, replaced } = reconcileDoor(glazed, index, choicesMade(solid, index));
  expect([choice, replaced]).toEqual([{ ...FULL, colorId: 'walnut' }, []]);
});
