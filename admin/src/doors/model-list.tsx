import { DOOR_STYLES, type DoorModel } from '@doors/domain';
import { Chip, Stack } from '@mui/material';
import { DataTable } from 'react-admin';
import { useOptionIndex, useOverview } from '../api/queries';
import { DoorPicture } from '../parts/pictures';
import { useRangeWords } from '../range/words';
import type { ListFilter } from '../records/list-filters';
import { RecordList } from '../records/record-list';
import { RowTitle } from '../records/row-title';
import { useCommonWords } from '../words/common';
import { useFormats, useTerms } from '../words/wording';
import { defaultLook } from './looks';
import { useModelWords } from './words';

const Column = DataTable.Col<DoorModel>;

export function ModelList() {
  const words = useModelWords();
  const common = useCommonWords();
  const range = useRangeWords();
  const terms = useTerms();
  const { price, moment } = useFormats();
  const index = useOptionIndex().data;
  const collections = useOverview().data?.collections ?? [];
  const yesOrNo: ListFilter['choices'] = [
    ['true', common.yes],
    ['false', common.no],
  ];
  const filters: ListFilter[] = [
    { name: 'collection', label: words.collection, choices: collections.map((name) => [name, name]) },
    { name: 'style', label: words.style, choices: DOOR_STYLES.map((style) => [style, terms.style[style]]) },
    { name: 'isPremium', label: words.premium, choices: yesOrNo },
    { name: 'glazed', label: words.glazed, choices: yesOrNo },
    { name: 'hasImages', label: range.hasPhoto, choices: yesOrNo },
  ];
  const title = (model: DoorModel) => (
    <RowTitle
      record={model}
      title={model.name}
      picture={<DoorPicture look={defaultLook(model, index)} width={56} height={72} />}
    />
  );
  const traits = (model: DoorModel) => (
    <Stack direction="row" gap={0.5} flexWrap="wrap">
      <Chip label={terms.style[model.style]} />
      {model.glazed && <Chip label={words.glazed} />}
      {model.isPremium && <Chip color="primary" label={words.premium} />}
    </Stack>
  );
  return (
    <RecordList section="models" filters={filters} addCaption={words.add} emptyHint={words.empty}>
      <Column source="name" label={common.name} render={title} />
      <Column source="collection" label={words.collection} />
      <Column source="style" label={words.style} render={traits} />
      <Column source="basePrice" label={words.basePrice} align="right" render={(model) => price(model.basePrice)} />
      <Column source="updatedAt" label={common.changed} render={(model) => moment(model.updatedAt)} />
    </RecordList>
  );
}
