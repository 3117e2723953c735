import { systemSaveFaults, usualFigures, type DoorSystem } from '@doors/domain';
import { Chip, Stack } from '@mui/material';
import { DataTable } from 'react-admin';
import { FigureBox } from '../fields/figure-box';
import { GalleryPanel } from '../fields/file-fields';
import { LinesBox, LongTextBox, TextBox } from '../fields/text-fields';
import { Columns, Panel } from '../parts/page';
import { Thumb } from '../parts/pictures';
import { RecordEditor } from '../records/record-editor';
import { RecordList } from '../records/record-list';
import { RowTitle } from '../records/row-title';
import { useCommonWords } from '../words/common';
import { useTerms } from '../words/wording';
import { BadgePreview, Badges, expiringPatents } from './badges';
import { PatentsPanel, TestsPanel } from './claim-panels';
import { DocumentsPanel } from './documents-panel';
import { FiguresPanel, MechanismBox } from './figures-panel';
import { useClaimWords, useSystemWords } from './words';

const Column = DataTable.Col<DoorSystem>;

export function SystemList() {
  const words = useSystemWords();
  const claimWords = useClaimWords();
  const common = useCommonWords();
  const terms = useTerms();
  const badges = (system: DoorSystem) => (
    <Stack gap={0.5} alignItems="flex-start">
      <Badges system={system} />
      {expiringPatents(system).length > 0 && <Chip color="warning" label={claimWords.expiringShort} />}
    </Stack>
  );
  return (
    <RecordList section="doorSystems" addCaption={words.add} emptyHint={words.empty}>
      <Column
        source="name"
        label={common.name}
        render={(system) => <RowTitle record={system} title={system.name} picture={<Thumb url={system.images[0]} />} />}
      />
      <Column source="mechanism" label={words.mechanism} render={(system) => terms.mechanism[system.mechanism]} />
      <Column label={claimWords.badges} render={badges} />
    </RecordList>
  );
}

const BLANK_SYSTEM = {
  mechanism: 'other',
  images: [],
  benefits: [],
  suitedTo: [],
  figures: usualFigures('other'),
  priceFrom: null,
  warrantyMonths: null,
  documents: [],
  patents: [],
  tests: [],
};

export function SystemEditor() {
  const words = useSystemWords();
  const common = useCommonWords();
  return (
    <RecordEditor
      list="doorSystems"
      newTitle={words.newTitle}
      blank={BLANK_SYSTEM}
      moreFaults={(system) => systemSaveFaults(system as DoorSystem)}
      aside={<BadgePreview />}
    >
      <Panel title={words.about}>
        <Columns min={240}>
          <TextBox name="name" label={common.name} />
          <MechanismBox />
        </Columns>
        <TextBox name="summary" label={words.summary} hint={words.summaryHint} multiline />
        <LongTextBox name="description" label={common.description} />
        <LinesBox name="benefits" label={words.benefits} />
        <LinesBox name="suitedTo" label={words.suitedTo} />
        <Columns min={240}>
          <FigureBox name="priceFrom" label={words.priceFrom} hint={words.priceHint} kind="roubles" optional />
          <FigureBox name="warrantyMonths" label={words.warranty} kind="count" optional />
        </Columns>
      </Panel>
      <FiguresPanel />
      <PatentsPanel />
      <TestsPanel />
      <DocumentsPanel />
      <GalleryPanel />
    </RecordEditor>
  );
}
