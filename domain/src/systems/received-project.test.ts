import fc from 'fast-check';
import { plainDoor, smallCatalog } from '../../testing/shop';
import { anOpening, aSlidingSystem, aSystem } from '../../testing/systems';
import {
  attachProject,
  indexCatalog,
  MECHANISMS,
  projectAttachmentSchema,
  projectFacts,
  projectNotes,
  receiveProject,
} from '..';

const catalog = { ...smallCatalog(), doorSystems: [aSystem(), aSlidingSystem({ priceFrom: 12_900 })] };
const door = { name: 'Hall', choice: plainDoor() };

const overTheWire = (attachment) => projectAttachmentSchema.parse(JSON.parse(JSON.stringify(attachment)));
const request = (wanted = {}, from = catalog) =>
  overTheWire(attachProject({ opening: anOpening(), room: 'Kitchen', door, ...wanted }, from, indexCatalog(from)));
const receive = (sent, now = catalog) => receiveProject(sent, now, indexCatalog(now));

const mm = (min, max) => fc.integer({ min, max });
const span = fc.tuple(mm(500, 2200), mm(0, 600)).map(([min, more]) => ({ min, max: min + more }));
const figures = fc.record({
  leafWidthMm: span,
  leafHeightMm: span,
  widthAllowanceMm: mm(-500, 500),
  heightAllowanceMm: mm(-500, 500),
  passageLostMm: mm(0, 1000),
  minWallThicknessMm: mm(0, 200),
  pivotOffsetMm: mm(0, 500),
});
const systems = fc.record({ mechanism: fc.constantFrom(...MECHANISMS), figures }).map(aSystem);
const maybe = fc.option(mm(0, 3000));
const openings = fc.record({ widthMm: maybe, heightMm: maybe, wallThicknessMm: maybe, freeWallMm: maybe });

it('gives staff just what the shopper saw, even once the system has gone', () => {
  fc.assert(
    fc.property(systems, openings, fc.boolean(), (system, opening, isChosen) => {
      const before = { ...catalog, doorSystems: [system, aSlidingSystem()] };
      const sent = request({ opening, systemId: isChosen ? system.id : undefined }, before);
      expect(receive(sent, before)).toMatchObject({ attachment: sent, caveats: [] });
      if (!isChosen) return;
      const after = { ...catalog, doorSystems: [aSlidingSystem()] };
      expect(receive(sent, after)).toMatchObject({ attachment: sent, caveats: ['system_gone'] });
    }),
    { seed: 7, numRuns: 300 },
  );
});

it('takes today’s figures and prices after staff have changed them, and says that the shopper saw others', () => {
  const wanted = { systemId: 'rail', opening: anOpening({ widthMm: 780 }) };
  const wider = aSlidingSystem({ priceFrom: 14_000, figures: { widthAllowanceMm: -120, heightAllowanceMm: -30 } });
  const now = { ...catalog, doorSystems: [wider] };
  const received = receive(request(wanted), now);
  expect(received.attachment).toEqual(request(wanted, now));
  expect(received.attachment).toMatchObject({ priceFrom: 14_000, door: { choice: { widthMm: 900 } } });
  expect(projectNotes(received, 'en')).toEqual([expect.stringMatching(/^The shopper saw other figures/)]);

  const renamed = { ...catalog, doorSystems: [aSlidingSystem({ name: 'Rail 2', priceFrom: 12_900 })] };
  expect(receive(request(wanted), renamed)).toMatchObject({ attachment: { systemName: 'Rail 2' }, caveats: [] });
});

it.each([
  ['is on offer', catalog, ['differs']],
  ['has gone', { ...catalog, doorSystems: [aSlidingSystem()] }, ['system_gone', 'differs']],
])('believes no figure that the measurements do not give, for a system that %s', (_, now, caveats) => {
  const honest = request({ systemId: 'roto', opening: anOpening({ wallThicknessMm: 100 }) });
  const appraisal = { ...honest.appraisal, verdict: 'fits', misfits: [], floor: { room: 0, behind: 0 } };
  const candidates = [{ id: 'roto', name: 'Invented', appraisal }];
  const received = receive({ ...honest, appraisal, candidates, door: { ...honest.door, price: 1 } }, now);
  expect(received).toMatchObject({ attachment: honest, caveats });
});

it('pictures a door that only a manager can price, at the system’s leaf and with no amounts', () => {
  const models = catalog.models.map((model) => ({ ...model, article: '00101', handleUrl: '/media/lever.webp' }));
  const now = { ...catalog, models };
  const { attachment, doorItem } = receive(request({ systemId: 'rail', opening: anOpening({ widthMm: 780 }) }), now);
  expect(attachment.door.price).toBeNull();
  expect(doorItem).toMatchObject({
    article: '00101',
    unitPrice: 0,
    door: { look: { widthMm: 880, heightMm: 2100, handleUrl: null } },
  });
  expect(doorItem.door.parts.filter(({ amount }) => amount !== 0)).toEqual([]);
  expect(receive(request({ systemId: 'roto' }), now).doorItem).toMatchObject({
    unitPrice: 12_000,
    door: { look: { handleUrl: '/media/lever.webp' } },
  });
});

it('keeps the names of a door that has gone, and none of its price', () => {
  const sent = request({ systemId: 'roto' });
  expect(receive(sent, { ...catalog, models: [] })).toMatchObject({
    attachment: { door: { ...sent.door, price: null } },
    doorItem: null,
    caveats: ['door_gone', 'differs'],
  });
});

it('offers no systems to a custom project', () => {
  const sent = request({}, { ...catalog, doorSystems: [] });
  expect(receive(sent)).toEqual({ attachment: sent, doorItem: expect.anything(), caveats: [] });
});

it('works out the figures that release 1.0.0 never sent, and still shows its centimetres', () => {
  const old = (measurements) => overTheWire({ systemId: 'rail', systemName: 'Rail', measurements, door });
  expect(receive(old(anOpening()))).toMatchObject({ attachment: request({ systemId: 'rail', room: '' }), caveats: [] });
  const facts = Object.fromEntries(projectFacts(receive(old(anOpening({ widthMm: 89 }))).attachment, 'en'));
  expect([facts['Opening width'], facts.Leaf]).toEqual(['89, probably centimetres', undefined]);
});

it('marks figures that were stored before the server checked any', () => {
  const notes = (attachment) => projectNotes({ attachment, doorItem: null }, 'en');
  expect(notes(request())).toEqual([expect.stringContaining('not checked')]);
  expect([notes(overTheWire({ door })), notes(null)]).toEqual([[], []]);
});
