import type { DoorOption, StockOption } from '@doors/domain';
import { Stack, Typography } from '@mui/material';
import { useFormContext, useWatch } from 'react-hook-form';
import { useStockArt } from '../api/art';
import { Waiting } from '../parts/failure';
import { useCommonWords } from '../words/common';
import { useLanguage } from '../words/wording';
import { useOptionWords } from './option-words';
import { SwatchGrid, SwatchTile } from './swatch-tile';

const STOCK_LIST = { color: 'finishes', casing: 'casings', glass: 'glasses' } as const;

export function StockPicker({ kind, onLayer }: { kind: keyof typeof STOCK_LIST; onLayer: (url: string) => void }) {
  const title = useOptionWords().stock[kind];
  const common = useCommonWords();
  const language = useLanguage();
  const { getValues, setValue } = useFormContext<DoorOption>();
  const layerUrl = useWatch<DoorOption, 'layerUrl'>({ name: 'layerUrl' });
  const stock = useStockArt();
  const offered = stock.data?.[STOCK_LIST[kind]];
  if (!offered) return <Waiting query={stock} />;

  const choose = (option: StockOption) => {
    const name = getValues('name');
    const isTyped = name && !offered.some((other) => other.name[language] === name);
    if (!isTyped) setValue('name', option.name[language], { shouldDirty: true });
    if (option.widthMm) setValue('widthMm', option.widthMm, { shouldDirty: true });
    onLayer(option.layerUrl);
  };

  return (
    <Stack role="radiogroup" aria-label={title} gap={1}>
      <Typography variant="h3">{title}</Typography>
      <SwatchGrid>
        {offered.map((option) => (
          <SwatchTile
            key={option.id}
            radioGroup="stock"
            name={option.name[language]}
            detail={option.widthMm ? `${option.widthMm} ${common.mm}` : ''}
            swatchUrl={option.swatchUrl}
            checked={option.layerUrl === layerUrl}
            onChange={() => choose(option)}
          />
        ))}
      </SwatchGrid>
    </Stack>
  );
}
