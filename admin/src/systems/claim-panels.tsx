import {
  moscowDate,
  claimsOf,
  OPENINGS_A_DAY,
  PATENT_KINDS,
  PATENT_STATUSES,
  patentSchema,
  patentStanding,
  testReportSchema,
  yearsOfUse,
  type Patent,
  type TestReport,
} from '@doors/domain';
import { Chip } from '@mui/material';
import { FigureBox } from '../fields/figure-box';
import { ChoiceBox, DateBox, LongTextBox, TextBox, Toggle } from '../fields/text-fields';
import { Columns } from '../parts/page';
import { useTerms } from '../words/wording';
import { DocumentBox } from './documents-panel';
import { SubRecordsPanel } from './sub-records-panel';
import { useClaimWords } from './words';

const emptied = <Shape extends object>({ shape }: { shape: Shape }) =>
  Object.fromEntries(Object.keys(shape).map((field) => [field, null])) as Record<keyof Shape, null>;

export function PatentsPanel() {
  const words = useClaimWords();
  const kindNames = useTerms().patentKind;
  const standingOf = (patent: Patent) => {
    const standing = patentStanding(patent, moscowDate());
    const undated = standing === 'expired' && !patent.expiresOn;
    return (
      !undated && <Chip color={standing === 'in_force' ? 'success' : 'default'} label={words.standing[standing]} />
    );
  };
  return (
    <SubRecordsPanel<Patent>
      list="patents"
      title={words.patents}
      hint={words.patentsHint}
      addCaption={words.addPatent}
      captionOf={words.patent}
      blank={{ ...emptied(patentSchema), isSample: false, kind: 'utility_model', status: 'pending' }}
      standingOf={standingOf}
    >
      {(path, { isSample }) => (
        <>
          <Columns min={240}>
            <TextBox name={`${path}.title`} label={words.title} />
            <TextBox name={`${path}.number`} label={words.number} />
            <ChoiceBox
              name={`${path}.kind`}
              label={words.kind}
              choices={PATENT_KINDS.map((kind) => [kind, kindNames[kind]])}
            />
            <ChoiceBox
              name={`${path}.status`}
              label={words.status}
              choices={PATENT_STATUSES.map((status) => [status, words.statuses[status]])}
            />
            <TextBox name={`${path}.office`} label={words.office} />
            <TextBox name={`${path}.holder`} label={words.holder} />
            <DateBox name={`${path}.filedOn`} label={words.filedOn} />
            <DateBox name={`${path}.expiresOn`} label={words.expiresOn} />
          </Columns>
          <TextBox name={`${path}.protects`} label={words.protects} hint={words.protectsHint} multiline />
          <TextBox
            name={`${path}.registerUrl`}
            label={words.registerUrl}
            hint={isSample ? words.noRegister : words.registerHint}
            slotProps={{ input: { readOnly: isSample } }}
          />
          <DocumentBox name={`${path}.documentUrl`} optional />
        </>
      )}
    </SubRecordsPanel>
  );
}

export function TestsPanel() {
  const words = useClaimWords();
  const standingOf = (test: TestReport) => {
    const { tested } = claimsOf({ patents: [], tests: [test] }, moscowDate());
    return <Chip color={tested ? 'success' : 'default'} label={tested ? words.tested : words.notCounted} />;
  };
  return (
    <SubRecordsPanel<TestReport>
      list="tests"
      title={words.tests}
      hint={words.testsHint}
      addCaption={words.addTest}
      captionOf={words.test}
      blank={{ ...emptied(testReportSchema), isSample: false, passed: false, isIndependent: false }}
      standingOf={standingOf}
    >
      {(path, { cycles }) => (
        <>
          <Columns min={240}>
            <TextBox name={`${path}.subject`} label={words.subject} />
            <TextBox name={`${path}.standard`} label={words.standard} />
            <TextBox name={`${path}.specimen`} label={words.specimen} />
            <FigureBox
              name={`${path}.cycles`}
              label={words.cycles}
              hint={typeof cycles === 'number' ? words.years(yearsOfUse(cycles), OPENINGS_A_DAY) : undefined}
              kind="count"
              optional
            />
            <TextBox name={`${path}.laboratory`} label={words.laboratory} />
            <TextBox name={`${path}.reportNumber`} label={words.reportNumber} />
            <DateBox name={`${path}.testedOn`} label={words.testedOn} />
          </Columns>
          <LongTextBox name={`${path}.result`} label={words.result} />
          <Columns min={240}>
            <Toggle name={`${path}.passed`} label={words.passed} />
            <Toggle name={`${path}.isIndependent`} label={words.independent} hint={words.independentHint} />
          </Columns>
          <DocumentBox name={`${path}.documentUrl`} optional />
        </>
      )}
    </SubRecordsPanel>
  );
}
