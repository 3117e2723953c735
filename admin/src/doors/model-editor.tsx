import { ART_LEAF, DOOR_STYLES, modelSaveFaults, NONE_ID, OPTION_KINDS, type DoorModel } from '@doors/domain';
import { useWatch } from 'react-hook-form';
import { useOptionIndex, useOverview } from '../api/queries';
import { FigureBox } from '../fields/figure-box';
import { GalleryPanel } from '../fields/file-fields';
import { ChoiceBox, LongTextBox, SuggestBox, TextBox, Toggle } from '../fields/text-fields';
import { Waiting } from '../parts/failure';
import { Columns, Panel } from '../parts/page';
import { RecordEditor } from '../records/record-editor';
import { useCommonWords } from '../words/common';
import { useTerms } from '../words/wording';
import { LeafPanel } from './leaf-panel';
import { ModelPreview } from './model-preview';
import { OptionPicker } from './option-picker';
import { SizesPanel } from './sizes-panel';
import { useModelWords } from './words';

const BLANK_MODEL = {
  style: 'classic',
  isPremium: false,
  allowsCustomSize: false,
  allowsDouble: false,
  glazed: false,
  images: [],
  standardSizes: [800, 600, 700, 900].map((widthMm) => ({ ...ART_LEAF, widthMm })),
  colorIds: [],
  casingIds: [],
  decorIds: [NONE_ID],
  glassIds: [],
  reliefUrl: null,
  panes: [],
  handleAt: null,
};

function AboutPanel() {
  const words = useModelWords();
  const common = useCommonWords();
  const terms = useTerms();
  const collections = useOverview().data?.collections ?? [];
  const isPremium = useWatch<DoorModel, 'isPremium'>({ name: 'isPremium' });
  return (
    <Panel title={words.about}>
      <Columns min={240}>
        <TextBox name="name" label={common.name} />
        <TextBox name="article" label={words.article} />
        <SuggestBox name="collection" label={words.collection} suggestions={collections} />
        <FigureBox name="basePrice" label={words.basePrice} kind="roubles" />
        <ChoiceBox name="style" label={words.style} choices={DOOR_STYLES.map((style) => [style, terms.style[style]])} />
      </Columns>
      <LongTextBox name="description" label={common.description} />
      <Columns min={240}>
        <Toggle name="isPremium" label={words.premium} />
        <Toggle name="allowsCustomSize" label={words.custom} hint={words.customHint} forced={isPremium} />
        <Toggle name="allowsDouble" label={words.double} hint={words.doubleHint} />
      </Columns>
    </Panel>
  );
}

export function ModelEditor() {
  const words = useModelWords();
  const options = useOptionIndex();
  const index = options.data;
  if (!index) return <Waiting query={options} />;
  return (
    <RecordEditor
      list="models"
      canDuplicate
      newTitle={words.newTitle}
      deleteNote={words.deleteNote}
      blank={BLANK_MODEL}
      moreFaults={(model) => modelSaveFaults(model as DoorModel, index)}
      aside={<ModelPreview index={index} />}
    >
      <AboutPanel />
      <LeafPanel index={index} />
      <Panel title={words.options} hint={words.optionsHint}>
        <Toggle name="glazed" label={words.glazed} hint={words.glazedHint} />
        {OPTION_KINDS.map((kind) => (
          <OptionPicker key={kind} kind={kind} index={index} />
        ))}
      </Panel>
      <SizesPanel />
      <GalleryPanel hint={words.galleryHint} />
    </RecordEditor>
  );
}
