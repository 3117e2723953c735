import {
  formatSize,
  fromPrice,
  lookOf,
  reconcileDoor,
  modelFaults,
  NONE_ID,
  offeredOptions,
  OPTION_KINDS,
  priceDoor,
  type DoorChoice,
} from '@doors/domain';
import { Alert, Stack, Typography } from '@mui/material';
import { useState } from 'react';
import type { OptionIndex } from '../api/queries';
import { Columns, Facts, Panel } from '../parts/page';
import { DoorPicture, PriceParts } from '../parts/pictures';
import { useFormats, useTerms } from '../words/wording';
import { defaultLook, useDraftModel } from './looks';
import { OfferedSelect } from './option-picker';
import { useModelWords } from './words';

export function ModelPreview({ index }: { index: OptionIndex }) {
  const words = useModelWords();
  const kindNames = useTerms().optionKind;
  const { price, language } = useFormats();
  const model = useDraftModel();
  const [tried, setTried] = useState<Partial<DoorChoice>>({});
  const door = reconcileDoor(model, index, tried);

  if (!door) {
    const faults = modelFaults(model, index);
    const missing = OPTION_KINDS.filter((kind) => faults[`${kind}Ids`]).map((kind) => kindNames[kind]);
    if (faults.standardSizes) missing.push(words.size);
    return (
      <Panel title={words.preview}>
        <DoorPicture look={defaultLook(model, index)} height={280} />
        <Alert severity="warning" role="status">
          {words.unorderable} {missing.join(', ').toLowerCase()}
        </Alert>
      </Panel>
    );
  }

  const { unitPrice, parts } = priceDoor(door);
  return (
    <Panel title={words.preview}>
      <DoorPicture look={lookOf(door)} height={280} label={formatSize(door.choice, language)} />
      <Columns min={130}>
        {OPTION_KINDS.map((kind) => {
          const offered = offeredOptions(model, kind, index);
          return (
            offered.length > 1 && (
              <OfferedSelect
                key={kind}
                label={words.tryOut(kindNames[kind])}
                offered={offered}
                value={door.options[kind]?.id ?? NONE_ID}
                onChange={(id) => setTried({ ...tried, [`${kind}Id`]: id === NONE_ID ? null : id })}
              />
            )
          );
        })}
      </Columns>
      <Stack gap={0.5}>
        <Typography role="status" fontSize={22} fontWeight={700} data-testid="preview-price">
          {price(unitPrice)}
        </Typography>
        <PriceParts parts={parts} />
        <Facts rows={[[words.fromPrice, price(fromPrice(model, index) ?? unitPrice)]]} />
      </Stack>
    </Panel>
  );
}
