import SearchIcon from '@mui/icons-material/Search';
import { MenuItem, Stack, TextField } from '@mui/material';
import type { ReactNode } from 'react';
import { useListContext } from 'react-admin';
import { useCommonWords } from '../words/common';
import { useSearchText } from './use-search-text';

export interface ListFilter {
  name: string;
  label: string;
  choices: [value: string, caption: string][];
  /** What the list shows while nothing is chosen, if that is not everything. */
  unset?: string;
}

export interface ListFiltersProps {
  /** The search field's label; false for a list without one. */
  search?: string | false;
  filters?: ListFilter[];
  /** Controls of a list's own, after the others. */
  moreFilters?: ReactNode;
}

export function ListFilters({ search, filters = [], moreFilters }: ListFiltersProps) {
  const words = useCommonWords();
  const { filterValues, setFilters } = useListContext();
  const { text: q, type, leave } = useSearchText();
  if (search === false && filters.length === 0) return null;
  return (
    <Stack direction="row" gap={1.5} flexWrap="wrap" p={2} borderRadius="16px" bgcolor="background.paper">
      {search !== false && (
        <TextField
          type="search"
          size="small"
          label={search ?? words.search}
          value={q}
          onChange={({ target }) => type(target.value)}
          onBlur={leave}
          slotProps={{ input: { endAdornment: <SearchIcon color="action" /> }, htmlInput: { maxLength: 200 } }}
          sx={{ flex: '2 1 200px' }}
        />
      )}
      {filters.map(({ name, label, choices, unset = words.any }) => (
        <TextField
          key={name}
          select
          size="small"
          slotProps={{ select: { displayEmpty: true }, inputLabel: { shrink: true } }}
          label={label}
          value={filterValues[name] ?? ''}
          onChange={({ target }) => setFilters({ ...filterValues, q, [name]: target.value })}
          sx={{ flex: '1 1 120px', maxWidth: { sm: 280 } }}
        >
          {[['', unset], ...choices].map(([value, caption]) => (
            <MenuItem key={value} value={value}>
              {caption}
            </MenuItem>
          ))}
        </TextField>
      ))}
      {moreFilters}
    </Stack>
  );
}
