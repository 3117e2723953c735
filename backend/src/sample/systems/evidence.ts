import type { Patent, TestReport } from '@doors/domain';
import type { Say } from './sample-system';

const TERM_YEARS: Record<Patent['kind'], number> = { invention: 20, utility_model: 10, design: 5 };

type Invention = Pick<Patent, 'title' | 'protects' | 'filedOn'> & Partial<Pick<Patent, 'kind' | 'status'>>;

export function samplePatent(say: Say, serial: number, invention: Invention): Patent {
  const { filedOn, kind = 'invention', status = 'granted' } = invention;
  const termEnd = `${Number(filedOn.slice(0, 4)) + TERM_YEARS[kind]}${filedOn.slice(4)}`;
  return {
    ...invention,
    kind,
    status,
    expiresOn: status === 'pending' ? null : termEnd,
    number: `SAMPLE-${String(serial).padStart(4, '0')}`,
    office: say('Sample patent office', 'Патентное ведомство «Образец»'),
    holder: say('Sample Door Works', 'Фабрика дверей «Образец»'),
    registerUrl: null,
    documentUrl: null,
    isSample: true,
  };
}

type Findings = Pick<TestReport, 'specimen' | 'result' | 'testedOn'> & Partial<TestReport>;

/** A passed test of repeated opening at an independent laboratory, unless `findings` say otherwise. */
export const sampleTest = (say: Say, serial: number, findings: Findings): TestReport => ({
  subject: say('Repeated opening and closing', 'Многократное открывание и закрывание'),
  standard: 'EN 1191',
  passed: true,
  cycles: null,
  laboratory:
    findings.isIndependent === false
      ? say('Sample Door Works test bench', 'Стенд фабрики «Образец»')
      : say('Sample laboratory', 'Лаборатория «Образец»'),
  isIndependent: true,
  reportNumber: `SAMPLE-T-${String(serial).padStart(2, '0')}`,
  documentUrl: null,
  isSample: true,
  ...findings,
});
