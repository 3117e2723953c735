import type { Patent, TestReport } from '@doors/domain';

const TERM_YEARS: Record<Patent['kind'], number> = { invention: 20, utility_model: 10, design: 5 };

export function samplePatent(
  serial: number,
  title: string,
  filedOn: string,
  { kind = 'invention', status = 'granted' }: Partial<Pick<Patent, 'kind' | 'status'>> = {},
): Patent {
  const termEnd = `${Number(filedOn.slice(0, 4)) + TERM_YEARS[kind]}${filedOn.slice(4)}`;
  return {
    title,
    kind,
    status,
    filedOn,
    expiresOn: status === 'pending' ? null : termEnd,
    number: `SAMPLE-${String(serial).padStart(4, '0')}`,
    office: 'Sample patent office',
    holder: 'Sample Door Works',
    protects: null,
    registerUrl: null,
    documentUrl: null,
    isSample: true,
  };
}

type Findings = Pick<TestReport, 'specimen' | 'result' | 'testedOn'> & Partial<TestReport>;

/** A passed test of repeated opening at an independent laboratory, unless `findings` say otherwise. */
export const sampleTest = (serial: number, findings: Findings): TestReport => ({
  subject: 'Repeated opening and closing',
  standard: 'EN 1191',
  passed: true,
  cycles: null,
  laboratory: 'Sample laboratory',
  isIndependent: true,
  reportNumber: `SAMPLE-T-${String(serial).padStart(2, '0')}`,
  documentUrl: null,
  isSample: true,
  ...findings,
});

export const IN_HOUSE = { laboratory: 'Sample Door Works test bench', isIndependent: false };
