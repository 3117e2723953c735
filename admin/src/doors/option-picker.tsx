import { NONE_ID, offeredOptions, searchByName, type DoorOption, type OptionKind } from '@doors/domain';
import { Button, FormHelperText, Link, MenuItem, Stack, TextField, Typography } from '@mui/material';
import { useState } from 'react';
import type { OptionIndex } from '../api/queries';
import { useField } from '../fields/use-field';
import { Hint } from '../parts/page';
import { useCommonWords } from '../words/common';
import { useFormats, useTerms } from '../words/wording';
import { useDraftModel } from './looks';
import { SwatchGrid, SwatchTile } from './swatch-tile';
import { useModelWords } from './words';

const SEARCH_FROM = 15;

interface OfferedSelectProps {
  label: string;
  /** As `offeredOptions` gives them. */
  offered: (DoorOption | null)[];
  value: string;
  onChange: (id: string) => void;
}

export function OfferedSelect({ label, offered, value, onChange }: OfferedSelectProps) {
  const common = useCommonWords();
  return (
    <TextField select size="small" label={label} value={value} onChange={(event) => onChange(event.target.value)}>
      {offered.map((option) => (
        <MenuItem key={option?.id ?? NONE_ID} value={option?.id ?? NONE_ID}>
          {option?.name ?? common.none}
        </MenuItem>
      ))}
    </TextField>
  );
}

function DefaultOption({ kind, index, onChange }: PickerProps & Pick<OfferedSelectProps, 'onChange'>) {
  const words = useModelWords();
  const label = words.defaultOf(useTerms().optionKind[kind]);
  const offered = offeredOptions(useDraftModel(), kind, index);
  if (offered.length < 2) return null;
  return <OfferedSelect label={label} offered={offered} value={offered[0]?.id ?? NONE_ID} onChange={onChange} />;
}

interface PickerProps {
  kind: OptionKind;
  index: OptionIndex;
}

export function OptionPicker({ kind, index }: PickerProps) {
  const words = useModelWords();
  const common = useCommonWords();
  const title = useTerms().optionKind[kind];
  const { price } = useFormats();
  const { value, set, control, code, fault } = useField<string[]>(`${kind}Ids`);
  const { inputRef } = control;
  const [search, setSearch] = useState('');

  const options = [...index.options.values()].filter((option) => option.kind === kind);
  const none = { id: NONE_ID, name: common.none, priceDelta: 0, swatchUrl: undefined, hidden: false };
  const tiles = kind === 'decor' || kind === 'glass' ? [none, ...options] : options;
  const shown = searchByName(tiles, search);
  // An option that has since been deleted has no tile, so the next change drops it.
  const chosen = value.filter((id) => tiles.some((tile) => tile.id === id));
  const tick = (ids: string[]) => set([...new Set([...chosen, ...ids])]);
  const untick = (ids: string[]) => set(chosen.filter((id) => !ids.includes(id)));
  const surcharge = (delta: number) => (delta ? `${delta > 0 ? '+' : '−'}${price(Math.abs(delta))}` : words.included);
  const shownIds = shown.map((tile) => tile.id);

  return (
    <Stack role="group" aria-label={title} gap={1} pt={1.5} borderTop={1} borderColor="divider">
      <Stack direction="row" alignItems="center" gap={1}>
        <Typography variant="h3">{title}</Typography>
        <Typography variant="body2" color="text.secondary" flex={1}>
          {words.chosen(chosen.length, tiles.length)}
        </Typography>
        <Button ref={inputRef} onClick={() => tick(shownIds.filter((id) => id !== NONE_ID))}>
          {words.all}
        </Button>
        <Button onClick={() => untick(shownIds)}>{words.clear}</Button>
      </Stack>
      <SwatchGrid sx={{ maxHeight: { sm: 640 }, overflow: 'auto' }}>
        {shown.map(({ id, name, swatchUrl, priceDelta, hidden }) => (
          <SwatchTile
            key={id}
            name={name}
            swatchUrl={swatchUrl}
            detail={[surcharge(priceDelta), hidden && common.hidden].filter(Boolean).join(' · ')}
            checked={chosen.includes(id)}
            onChange={() => (chosen.includes(id) ? untick : tick)([id])}
          />
        ))}
      </SwatchGrid>
      {options.length === 0 && (
        <Hint>
          {words.noOptions}{' '}
          <Link href="#/options/create" target="_blank" underline="always">
            {words.addOption}
          </Link>
        </Hint>
      )}
      <Stack direction={{ sm: 'row' }} gap={2} mt={1} sx={{ '& > *': { maxWidth: { sm: 280 } } }}>
        <DefaultOption kind={kind} index={index} onChange={(id) => set([...new Set([id, ...chosen])])} />
        {tiles.length >= SEARCH_FROM && (
          <TextField
            size="small"
            type="search"
            label={common.search}
            value={search}
            onChange={(event) => setSearch(event.target.value)}
          />
        )}
      </Stack>
      {fault && <FormHelperText error>{code === 'required' ? words.pickOne : fault}</FormHelperText>}
    </Stack>
  );
}
