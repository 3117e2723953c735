import Add from '@mui/icons-material/Add';
import SearchIcon from '@mui/icons-material/Search';
import { Box, Button, Card, Chip, Link, MenuItem, Stack, TextField, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { DataTable, ListBase, Pagination, useListContext, useResourceContext, type SortPayload } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import { recordPath } from '../api/request';
import { Waiting } from '../parts/failure';
import { Hint, Page } from '../parts/page';
import type { SectionName } from '../shell/words';
import { useCommonWords } from '../words/common';
import { useSearchText } from './use-search-text';

export interface ListFilter {
  name: string;
  label: string;
  choices: [value: string, caption: string][];
  /** What the list shows while nothing is chosen, if that is not everything. */
  unset?: string;
}

interface RecordListProps {
  section: SectionName;
  sort?: SortPayload;
  /** For what arrives from outside: newest first, kept up to date, and with no search for a name remembered. */
  received?: boolean;
  /** The search field's label; false for a list without one. */
  search?: string | false;
  filters?: ListFilter[];
  /** The caption of the button that adds a record, where staff can. */
  addCaption?: string;
  emptyHint: string;
  action?: ReactNode;
  notice?: ReactNode;
  /** False where the rows have no page of their own. */
  opensRows?: boolean;
  children: ReactNode;
}

const REFRESH_MS = 10_000;

function Narrowing({ search, filters = [] }: Pick<RecordListProps, 'search' | 'filters'>) {
  const words = useCommonWords();
  const { filterValues, setFilters } = useListContext();
  const { text: q, type, leave } = useSearchText();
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
          sx={{ flex: '2 1 240px' }}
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
          sx={{ flex: '1 1 136px', maxWidth: { sm: 280 } }}
        >
          {[['', unset], ...choices].map(([value, caption]) => (
            <MenuItem key={value} value={value}>
              {caption}
            </MenuItem>
          ))}
        </TextField>
      ))}
    </Stack>
  );
}

function Rows({ section, emptyHint, opensRows = true, children }: RecordListProps) {
  const words = useCommonWords();
  const list = useListContext();
  if (list.isPending || list.error) return <Waiting query={list} />;
  if (list.total === 0) {
    const narrowed = Object.keys(list.filterValues).length > 0;
    return (
      <Card sx={{ p: 6, textAlign: 'center' }}>
        <Typography variant="h2">{narrowed ? words.noMatches : words.emptyList}</Typography>
        {narrowed ? (
          <Button onClick={() => list.setFilters({})}>{words.clearFilters}</Button>
        ) : (
          <Hint>{emptyHint}</Hint>
        )}
      </Card>
    );
  }
  return (
    <Card>
      <Box overflow="auto">
        <DataTable bulkActionButtons={false} rowClick={opensRows && ((id) => `/${recordPath(section, id)}`)}>
          {children}
        </DataTable>
      </Box>
      <Pagination rowsPerPageOptions={[25, 50, 100]} />
    </Card>
  );
}

export function RecordList(props: RecordListProps) {
  const { section, received, addCaption } = props;
  const sort = props.sort ?? { field: received ? 'createdAt' : 'updatedAt', order: 'DESC' };
  // The page shows a failure in place of the rows, so the stock notification is turned off.
  const queryOptions = { onError: () => undefined, refetchInterval: received ? REFRESH_MS : undefined };
  const add = addCaption && (
    <Button variant="contained" component={RouterLink} to={`/${section}/create`} startIcon={<Add />}>
      {addCaption}
    </Button>
  );
  return (
    <ListBase
      resource={section}
      sort={sort}
      perPage={25}
      queryOptions={queryOptions}
      storeKey={received ? false : undefined}
    >
      <Page section={section} actions={add ?? props.action}>
        {props.notice}
        <Narrowing search={props.search} filters={props.filters} />
        <Rows {...props} />
      </Page>
    </ListBase>
  );
}

interface RowTitleProps {
  record: { id: string; isSample?: boolean };
  title: string;
  picture?: ReactNode;
  detail?: string;
}

/** A row's first cell. Its link is the keyboard's way into the record. */
export function RowTitle({ record, title, picture, detail }: RowTitleProps) {
  const words = useCommonWords();
  const to = `/${recordPath(useResourceContext() ?? '', record.id)}`;
  return (
    <Stack direction="row" gap={1.5} alignItems="center">
      {picture}
      <Box minWidth={110} sx={{ overflowWrap: 'anywhere' }}>
        <Link
          component={RouterLink}
          to={to}
          color="inherit"
          fontWeight={600}
          mr={1}
          onClick={(event) => event.stopPropagation()}
        >
          {title}
        </Link>
        {record.isSample && <Chip color="warning" label={words.sample} />}
        {detail && <Hint>{detail}</Hint>}
      </Box>
    </Stack>
  );
}
