// Door systems and their evidence, for tests in every workspace.
import { doorSystemSchema, measurementsSchema, type DoorSystem, type Patent, type TestReport } from '../src';
import { STAMP } from './shop';

export const aPatent = (more: Partial<Patent> = {}): Patent => ({
  title: 'Turning carriage',
  number: 'SAMPLE-0001',
  office: 'Sample patent office',
  kind: 'invention',
  holder: 'Sample Door Works',
  status: 'granted',
  filedOn: '2020-03-12',
  expiresOn: '2999-03-12',
  protects: null,
  registerUrl: null,
  documentUrl: '/media/patent.pdf',
  isSample: true,
  ...more,
});

export const aTestReport = (more: Partial<TestReport> = {}): TestReport => ({
  subject: 'Repeated opening and closing',
  standard: 'EN 1191',
  specimen: 'An 800 × 2000 mm leaf',
  result: 'Works as new',
  passed: true,
  cycles: 200_000,
  laboratory: 'Sample laboratory',
  isIndependent: true,
  reportNumber: 'SAMPLE-T-01',
  testedOn: '2020-05-05',
  documentUrl: '/media/report.pdf',
  isSample: true,
  ...more,
});

/** Roto, for leaves of 600–900 × 1900–2300 mm in an opening 90 × 70 mm larger, and a wall of 115 mm. */
export const aSystem = (more = {}): DoorSystem =>
  doorSystemSchema.parse({
    id: 'roto',
    name: 'Roto',
    summary: 'The leaf turns as it slides.',
    mechanism: 'roto',
    figures: { passageLostMm: 80, minWallThicknessMm: 115 },
    patents: [aPatent()],
    tests: [aTestReport()],
    updatedAt: STAMP,
    ...more,
  });

/** Its leaf overlaps the opening by 100 × 30 mm. */
export const aSlidingSystem = (more = {}): DoorSystem =>
  aSystem({
    id: 'rail',
    name: 'Rail',
    mechanism: 'wall_sliding',
    figures: { leafWidthMm: { min: 600, max: 1200 }, widthAllowanceMm: -100, heightAllowanceMm: -30 },
    ...more,
  });

export const anOpening = (more = {}) =>
  measurementsSchema.parse({ widthMm: 890, heightMm: 2070, wallThicknessMm: 120, freeWallMm: 1000, ...more });
