import { MECHANISMS, systemFiguresSchema, systemSaveFaults, type DoorSystem } from '@doors/domain';
import { Chip, Stack } from '@mui/material';
import { DataTable } from 'react-admin';
import { useWatch } from 'react-hook-form';
import { FigureBox, SpanBoxes } from '../fields/figure-box';
import { GalleryPanel } from '../fields/file-fields';
import { ChoiceBox, LinesBox, LongTextBox, TextBox } from '../fields/text-fields';
import { useHasFault } from '../fields/use-field';
import { Columns, Panel } from '../parts/page';
import { Thumb } from '../parts/pictures';
import { RecordEditor } from '../records/record-editor';
import { RecordList, RowTitle } from '../records/record-list';
import { useCommonWords } from '../words/common';
import { useTerms } from '../words/wording';
import { BadgePreview, Badges, expiringPatents } from './badges';
import { PatentsPanel, TestsPanel } from './claim-panels';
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

function FiguresPanel() {
  const words = useSystemWords();
  const mechanism = useWatch<DoorSystem, 'mechanism'>({ name: 'mechanism' });
  const faulty = useHasFault('figures');
  const offsetFaulty = useHasFault('figures.pivotOffsetMm');
  if (mechanism === 'other' && !faulty) return null;
  return (
    <Panel title={words.figures} hint={words.figuresHint}>
      <SpanBoxes name="figures.leafWidthMm" label={words.leafWidth} />
      <SpanBoxes name="figures.leafHeightMm" label={words.leafHeight} />
      <Columns min={240}>
        <FigureBox
          name="figures.widthAllowanceMm"
          label={words.widthAllowance}
          hint={words.allowanceHint}
          kind="signedMm"
        />
        <FigureBox name="figures.heightAllowanceMm" label={words.heightAllowance} kind="signedMm" />
        <FigureBox name="figures.passageLostMm" label={words.passageLost} hint={words.passageHint} kind="mm" />
        <FigureBox name="figures.minWallThicknessMm" label={words.wall} hint={words.wallHint} kind="mm" />
        <FigureBox name="figures.maxLeafWeightKg" label={words.weight} kind="count" optional />
        {(mechanism === 'pivot' || offsetFaulty) && (
          <FigureBox name="figures.pivotOffsetMm" label={words.pivotOffset} hint={words.pivotHint} kind="mm" />
        )}
      </Columns>
    </Panel>
  );
}

const BLANK_SYSTEM = {
  mechanism: 'other',
  images: [],
  benefits: [],
  suitedTo: [],
  figures: systemFiguresSchema.parse({}),
  patents: [],
  tests: [],
};

export function SystemEditor() {
  const words = useSystemWords();
  const common = useCommonWords();
  const terms = useTerms();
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
          <ChoiceBox
            name="mechanism"
            label={words.mechanism}
            hint={words.mechanismHint}
            choices={MECHANISMS.map((mechanism) => [mechanism, terms.mechanism[mechanism]])}
          />
        </Columns>
        <TextBox name="summary" label={words.summary} hint={words.summaryHint} multiline />
        <LongTextBox name="description" label={common.description} />
        <LinesBox name="benefits" label={words.benefits} />
        <LinesBox name="suitedTo" label={words.suitedTo} />
      </Panel>
      <FiguresPanel />
      <PatentsPanel />
      <TestsPanel />
      <GalleryPanel />
    </RecordEditor>
  );
}
