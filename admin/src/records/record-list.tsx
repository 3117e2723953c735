import { LIST_NAMES } from '@doors/domain';
import Add from '@mui/icons-material/Add';
import { Box, Button, Card, Typography, type Theme } from '@mui/material';
import type { ReactNode } from 'react';
import { DataTable, ListBase, Pagination, useListContext, type SortPayload } from 'react-admin';
import { Link as RouterLink } from 'react-router-dom';
import { recordPath } from '../api/request';
import { Waiting } from '../parts/failure';
import { Hint, Page } from '../parts/page';
import { BulkBar } from '../range/bulk-bar';
import { useRangeWords } from '../range/words';
import type { SectionName } from '../shell/words';
import { useCommonWords } from '../words/common';
import { LabelledCheckboxes } from './labelled-checkboxes';
import { ListFilters, type ListFilter, type ListFiltersProps } from './list-filters';

interface RecordListProps extends ListFiltersProps {
  section: SectionName;
  sort?: SortPayload;
  /** For what arrives from outside: the list keeps itself up to date. */
  received?: boolean;
  /** The caption of the button that adds a record, where staff can. */
  addCaption?: string;
  emptyHint: string;
  action?: ReactNode;
  notice?: ReactNode;
  /** For the ticked rows. A catalog list has its own. */
  bulkActions?: ReactNode;
  /** False where the rows have no page of their own. */
  opensRows?: boolean;
  children: ReactNode;
}

const REFRESH_MS = 10_000;

/** No edit changes this order, so rows keep their places while staff work through them. */
const NEWEST_FIRST: SortPayload = { field: 'createdAt', order: 'DESC' };

/** On a phone a row's cells wrap under its title, so that none is off the screen. The header keeps what sorts. */
const wrapRows = ({ breakpoints, palette }: Theme) => ({
  [breakpoints.down('sm')]: {
    '& table, & thead, & tbody': { display: 'block' },
    '& tr': {
      display: 'flex',
      flexWrap: 'wrap',
      alignItems: 'center',
      gap: '4px 12px',
      position: 'relative',
      minHeight: 52,
      padding: '10px 16px',
      borderBottom: `1px solid ${palette.divider}`,
    },
    '& tr:has(input)': { paddingLeft: '52px' },
    '&& th, && td': { position: 'static', padding: 0, border: 0, maxWidth: '100%', overflowWrap: 'anywhere' },
    '& td:has(a)': { width: '100%' },
    '&& .MuiTableCell-paddingCheckbox': { position: 'absolute', top: 'auto', left: 14 },
    '& th:not(:has(.MuiButtonBase-root))': { display: 'none' },
  },
});

function Rows({ section, emptyHint, opensRows = true, bulkActions, children }: RecordListProps) {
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
      <Box overflow="auto" sx={wrapRows}>
        <DataTable
          bulkActionButtons={Boolean(bulkActions)}
          bulkActionsToolbar={false}
          rowClick={opensRows && ((id) => `/${recordPath(section, id)}`)}
        >
          {children}
        </DataTable>
      </Box>
      <Pagination rowsPerPageOptions={[25, 50, 100]} />
    </Card>
  );
}

export function RecordList(props: RecordListProps) {
  const { section, received, addCaption, filters = [], sort = NEWEST_FIRST } = props;
  const words = useRangeWords();
  const { visibility } = useCommonWords();
  const list = LIST_NAMES.find((name) => name === section);
  const bulkActions = list ? <BulkBar list={list} /> : props.bulkActions;
  const byVisibility: ListFilter = {
    name: 'hidden',
    label: visibility,
    choices: [
      ['false', words.shownOnes],
      ['true', words.hiddenOnes],
    ],
  };
  // The page shows a failure in place of the rows, so the stock notification is turned off.
  const queryOptions = { onError: () => undefined, refetchInterval: received ? REFRESH_MS : undefined };
  const add = addCaption && (
    <Button variant="contained" component={RouterLink} to={`/${section}/create`} startIcon={<Add />}>
      {addCaption}
    </Button>
  );
  return (
    <ListBase resource={section} sort={sort} perPage={25} queryOptions={queryOptions}>
      <Page section={section} actions={add ?? props.action}>
        {props.notice}
        <ListFilters {...props} filters={list ? [...filters, byVisibility] : filters} />
        <LabelledCheckboxes>
          <Rows {...props} bulkActions={bulkActions} />
        </LabelledCheckboxes>
        {bulkActions}
      </Page>
    </ListBase>
  );
}
