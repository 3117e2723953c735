import { plainDoor, smallCatalog } from '../../testing/shop';
import { anOpening, aSlidingSystem, aSystem } from '../../testing/systems';
import {
  attachProject,
  indexCatalog,
  NOTHING_MEASURED,
  priceDoor,
  projectAttachmentSchema,
  projectDrawing,
  projectFacts,
  reconcileDoor,
} from '..';

const catalog = { ...smallCatalog(), doorSystems: [aSystem(), aSlidingSystem({ priceFrom: 12_900 })] };
const index = indexCatalog(catalog);
const neva = { name: 'Neva 1', choice: plainDoor() };

/** As it reaches the server. */
function request(wanted = {}, offer = catalog) {
  const attachment = attachProject({ opening: anOpening(), room: 'Kitchen', door: neva, ...wanted }, offer, index);
  return attachment && projectAttachmentSchema.parse(JSON.parse(JSON.stringify(attachment)));
}
const factsOf = (attachment, language = 'en') =>
  Object.fromEntries(projectFacts(attachment, language).map(([label, value]) => [label, value.replace(/\s/g, ' ')]));

it("gives the door at the system's leaf, priced only if the model allows that size", () => {
  const wanted = { systemId: 'rail', opening: anOpening({ widthMm: 780 }) };
  expect(factsOf(request(wanted))).toMatchObject({
    'Door system': 'Rail',
    Room: 'Kitchen',
    Leaf: '880 × 2100 mm',
    'Free wall needed': '880 mm',
    'An ordinary hinged door': '0.38 m²',
    'Door size': '880 × 2100 mm, custom size',
    'Door price': 'Priced by a manager',
    'System, without the door': 'from 12,900 ₽',
  });

  const premium = reconcileDoor(
    catalog.models.find(({ isPremium }) => isPremium),
    index,
  );
  const { door } = request({ ...wanted, door: { name: 'Hall', choice: { ...premium.choice, hinges: 'left' } } });
  expect(door.choice).toMatchObject({ widthMm: 880, heightMm: 2100, isCustomSize: true, hinges: null });
  expect(door.price).toBe(priceDoor(premium).unitPrice + Math.round(premium.model.basePrice / 5));
  expect(door.details).toContain(premium.model.name);
  expect(request({ systemId: 'roto' }).door).toMatchObject({
    choice: { widthMm: 800, isCustomSize: false },
    price: 12_000,
  });
});

it("marks a sample system's price as invented", () => {
  const samples = { ...catalog, doorSystems: [aSlidingSystem({ priceFrom: 12_900, isSample: true })] };
  expect(factsOf(request({ systemId: 'rail' }, samples))['System, without the door']).toBe('from 12,900 ₽ (sample)');
});

it('lists the systems that fit when none is chosen or the chosen one does not', () => {
  expect(factsOf(request())).toMatchObject({
    'Systems that fit': 'Rail, Roto',
    Roto: expect.stringMatching(/800 × 2000 mm.*720 mm.*0.25 m²/),
  });
  expect(factsOf(request({ systemId: 'roto', opening: anOpening({ wallThicknessMm: 100 }) }), 'ru')).toMatchObject({
    'Проверка проёма': 'Стена тоньше нужной на 15 мм: нужно 115 мм.',
    'Подходящие системы': 'Rail',
  });
  expect(factsOf(request({ opening: anOpening({ widthMm: 1500 }) }))['Systems that fit']).toBe(
    'None fits this opening',
  );
});

it('gives a custom project the opening and the door, and attaches nothing where there is nothing', () => {
  const custom = request({}, { ...catalog, doorSystems: [] });
  expect(custom).toMatchObject({ systemId: null, measurements: anOpening(), door: neva });
  expect([custom.candidates, projectDrawing(custom, 'en')]).toEqual([undefined, null]);
  expect(request({ opening: NOTHING_MEASURED, door: null })).toBeNull();
});

it('sends neither centimetres nor the figures of an opening that was not measured', () => {
  const attachment = request({ systemId: 'roto', opening: { ...NOTHING_MEASURED, widthMm: 89, heightMm: 207 } });
  expect([attachment.measurements, factsOf(attachment).Leaf, projectDrawing(attachment, 'en')]).toEqual([
    NOTHING_MEASURED,
    undefined,
    null,
  ]);
  expect(factsOf(request({ systemId: 'roto', opening: anOpening({ heightMm: null }) })).Leaf).toBe('800 × ? mm');
});

it('draws the opening, the leaf, the passage and the wall to one scale', () => {
  const { labels, shapes } = projectDrawing(request({ systemId: 'rail' }), 'en').diagram;
  const figures = ['Opening 890', 'Leaf 990', 'Opening 2070', 'Leaf 2100', 'Passage 890', 'Free wall 990'];
  expect(labels.map(({ text }) => text)).toEqual(expect.arrayContaining(figures));
  const lengths = shapes.flatMap(({ d }) => {
    const [, from, to] = /^M(\S+) \S+v8m0 -4H([^m]+)/.exec(d) ?? /^M\S+ (\S+)h8m-4 0V([^m]+)/.exec(d) ?? [];
    return from ? to - from : [];
  });
  const scale = lengths[0] / 890;
  expect(lengths.map((length) => Math.round(length / scale))).toEqual([890, 990, 2070, 2100, 890, 990]);
});

it('reads what release 1.0.0 sent', () => {
  const { room, opening, hinges, swing, leaves, fittingIds, ...choice } = plainDoor();
  const sent = {
    systemId: 'gone',
    systemName: 'Roto',
    measurements: anOpening({ widthMm: 89 }),
    door: { name: 'Neva 1', choice },
  };
  for (const attachment of [sent, projectAttachmentSchema.parse(sent)]) {
    expect(factsOf(attachment)).toMatchObject({
      'Door system': 'Roto',
      'Opening width': '89, probably centimetres',
      'Opening height': '2070 mm',
      Door: 'Neva 1',
      'Door size': '800 × 2000 mm',
    });
    expect(projectDrawing(attachment, 'en')).toBeNull();
  }
});
