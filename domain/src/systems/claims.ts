import type { DoorSystem, Patent, TestReport } from './system-record';

const DAY_MS = 86_400_000;
const MOSCOW_OFFSET_MS = 3 * 3_600_000;
const EXPIRY_WARNING_DAYS = 90;

export const OPENINGS_A_DAY = 20;

/** Today's date in Moscow, where the patents run out, so that the server and every phone agree. */
export const moscowDate = (now: Date = new Date()) =>
  new Date(now.getTime() + MOSCOW_OFFSET_MS).toISOString().slice(0, 10);

export type PatentStanding = 'in_force' | 'pending' | 'expired' | 'lapsed';

export function patentStanding(patent: Patent, today: string): PatentStanding {
  if (patent.status !== 'granted') return patent.status;
  if (patent.filedOn > today) return 'pending';
  return patent.expiresOn && patent.expiresOn >= today ? 'in_force' : 'expired';
}

export interface Claims {
  patented: boolean;
  tested: boolean;
  /** The records behind each claim. Nothing else may be shown as evidence. */
  patents: Patent[];
  applications: Patent[];
  tests: TestReport[];
}

/** What may be said of a system on `today` (see `moscowDate`). */
export function claimsOf(system: Pick<DoorSystem, 'patents' | 'tests'>, today: string): Claims {
  const standing = (wanted: PatentStanding) =>
    system.patents.filter((patent) => patent.filedOn <= today && patentStanding(patent, today) === wanted);
  const patents = standing('in_force');
  const tests = system.tests.filter((test) => test.passed && test.testedOn <= today);
  return { patented: patents.length > 0, tested: tests.length > 0, patents, applications: standing('pending'), tests };
}

export const expiresSoon = (patent: Patent, today: string) =>
  patentStanding(patent, today) === 'in_force' &&
  Date.parse(patent.expiresOn ?? today) - Date.parse(today) <= EXPIRY_WARNING_DAYS * DAY_MS;

/** Whole years of use that a cycle count stands for, rounded down so that it never overstates. */
export const yearsOfUse = (cycles: number) => Math.floor(cycles / OPENINGS_A_DAY / 365);

export interface ClaimBadge {
  kind: 'patented' | 'applied' | 'tested';
  /** True unless a real record stands behind it. */
  isSample: boolean;
}

/** An application has a badge of its own only until a patent is in force. */
export function badgesOf({ patents, applications, tests }: Claims): ClaimBadge[] {
  const badge = (kind: ClaimBadge['kind'], records: (Patent | TestReport)[]) =>
    records.length > 0 ? [{ kind, isSample: records.every((record) => record.isSample) }] : [];
  return [
    ...(patents.length > 0 ? badge('patented', patents) : badge('applied', applications)),
    ...badge('tested', tests),
  ];
}
