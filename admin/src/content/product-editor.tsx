import type { Product, ProductCategory } from '@doors/domain';
import { FormControlLabel, Switch } from '@mui/material';
import { useFormContext, useFormState, useWatch } from 'react-hook-form';
import { useCategories } from '../api/queries';
import { HandleField } from '../doors/handle-field';
import { FigureBox, SpanBoxes } from '../fields/figure-box';
import { GalleryPanel } from '../fields/file-fields';
import { ChoiceBox, LongTextBox, TextBox, Toggle } from '../fields/text-fields';
import { Waiting } from '../parts/failure';
import { Columns, Panel } from '../parts/page';
import { useRangeWords } from '../range/words';
import { RecordEditor } from '../records/record-editor';
import { useCommonWords } from '../words/common';
import { useContentWords } from './words';

const BLANK_PRODUCT = { images: [], perDoor: 1, perLeaf: false, wallMm: null, layerUrl: null };

function FittingPanel({ categories }: { categories: ProductCategory[] }) {
  const words = useContentWords().fitting;
  const { setValue, clearErrors } = useFormContext();
  const { errors } = useFormState();
  const { categoryId, wallMm } = useWatch<Product>();
  const isFitting = categories.some(({ id, offeredWithDoor }) => id === categoryId && offeredWithDoor);
  const limitWalls = (limited: boolean) => {
    setValue('wallMm', limited ? { min: '', max: '' } : null, { shouldDirty: true });
    clearErrors('wallMm');
  };
  return (
    <Panel title={words.title} hint={isFitting ? words.hint : words.notOffered}>
      {(isFitting || errors.perDoor || errors.wallMm || errors.layerUrl) && (
        <>
          <Columns min={280}>
            <FigureBox name="perDoor" label={words.perDoor} hint={words.perDoorHint} kind="count" />
            <Toggle name="perLeaf" label={words.perLeaf} />
          </Columns>
          <FormControlLabel
            label={words.someWalls}
            control={<Switch checked={Boolean(wallMm)} onChange={(_, checked) => limitWalls(checked)} />}
          />
          {wallMm && <SpanBoxes name="wallMm" label={words.wall} />}
          <HandleField />
        </>
      )}
    </Panel>
  );
}

export function ProductEditor() {
  const words = useContentWords();
  const common = useCommonWords();
  const { field } = useRangeWords();
  const categories = useCategories();
  if (!categories.data) return <Waiting query={categories} />;
  const { data, total } = categories.data;
  return (
    <RecordEditor list="products" canDuplicate newTitle={words.products.title} blank={BLANK_PRODUCT}>
      <Panel>
        <Columns min={280}>
          <TextBox name="name" label={common.name} />
          <TextBox name="article" label={field.article} />
          <ChoiceBox
            name="categoryId"
            label={words.category}
            hint={total ? undefined : words.products.empty}
            choices={data.map(({ id, name, hidden }) => [id, hidden ? `${name} · ${common.hidden}` : name])}
          />
          <FigureBox name="price" label={words.price} kind="roubles" />
        </Columns>
        <LongTextBox name="description" label={common.description} />
      </Panel>
      <FittingPanel categories={data} />
      <GalleryPanel />
    </RecordEditor>
  );
}
