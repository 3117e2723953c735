import { appraise, claimsOf, doorSystemSchema, systemSaveFaults } from '@doors/domain';
import { smallCatalog, STAMP } from '@doors/domain/testing/shop';
import { anOpening } from '@doors/domain/testing/systems';
import { PDFDocument } from 'pdf-lib';
import { drawnSamples } from '../../../tests/support/drawn-samples';

let systems, files;

const titleOf = async (url) => (await PDFDocument.load(new Uint8Array(files.get(url)))).getTitle();

beforeAll(async () => {
  const drawn = await drawnSamples(1, 'ru');
  files = drawn.files;
  systems = drawn.lists.doorSystems.map((draft) => doorSystemSchema.parse({ ...draft, updatedAt: STAMP }));
}, 600_000);

it('covers every mechanism with six systems, each in three different pictures', () => {
  expect(systems).toHaveLength(6);
  expect(new Set(systems.map(({ mechanism }) => mechanism)).size).toBe(5);
  expect(new Set(systems.flatMap(({ images }) => images)).size).toBe(18);
});

it.each(['2026-01-01', '2044-01-01'])('has every system patented and tested on %s', (today) => {
  for (const system of systems) expect(claimsOf(system, today)).toMatchObject({ patented: true, tested: true });
});

it('shows an application, a lapsed patent and an in-house test', () => {
  const statuses = systems.flatMap(({ patents }) => patents.map(({ status }) => status));
  expect(new Set(statuses)).toEqual(new Set(['granted', 'pending', 'lapsed']));
  expect(systems.flatMap(({ tests }) => tests).some((test) => !test.isIndependent)).toBe(true);
});

it('marks every record and its document as a sample', async () => {
  for (const record of systems.flatMap(({ patents, tests }) => [...patents, ...tests])) {
    expect(record.isSample).toBe(true);
    expect(record.number ?? record.reportNumber).toMatch(/^SAMPLE-/);
    expect(await titleOf(record.documentUrl)).toMatch(/^ОБРАЗЕЦ\./);
  }
  for (const { documents } of systems) {
    expect(documents).toMatchObject([{ title: 'Монтажная схема', isSample: true }]);
    expect(await titleOf(documents[0].url)).toMatch(/^ОБРАЗЕЦ\./);
  }
});

it('gives each a price, a warranty and plain words for its patents, all in Russian and fit to be saved', () => {
  for (const system of systems) {
    const { name, summary, description, benefits, suitedTo, patents, tests } = system;
    const evidence = [
      ...patents.flatMap((one) => [one.title, one.protects, one.holder, one.office]),
      ...tests.flatMap((one) => [one.subject, one.specimen, one.result, one.laboratory]),
    ];
    for (const text of [name, summary, description, ...benefits, ...suitedTo, ...evidence])
      expect(text).toMatch(/^[^a-z]+$/i);
    expect(Math.min(system.priceFrom, system.warrantyMonths)).toBeGreaterThan(0);
    expect(systemSaveFaults(system)).toEqual({});
  }
});

it('fits every system into a usual opening in a thick wall', () => {
  const opening = anOpening({ wallThicknessMm: 125 });
  expect(systems.map((system) => appraise(system, opening, smallCatalog().settings).verdict)).toEqual(
    Array(6).fill('fits'),
  );
});
