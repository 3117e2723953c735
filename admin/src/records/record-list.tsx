import { LIST_NAMES } from '@doors/domain';
import Add from '@mui/icons-material/Add';
import VisibilityOff from '@mui/icons-material/VisibilityOffOutlined';
import { Box, Button, Card, Chip, Link, Stack, Typography } from '@mui/material';
import type { ReactNode } from 'react';
import { DataTable, ListBase, Pagination, useListContext, useResourceContext, type SortPayload } from 'react-admin';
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
  /** False where the rows have no page of their own. */
  opensRows?: boolean;
  children: ReactNode;
}

const REFRESH_MS = 10_000;

/** No edit changes this order, so rows keep their places while staff work through them. */
const NEWEST_FIRST: SortPayload = { field: 'createdAt', order: 'DESC' };

const catalogListOf = (section: SectionName) => LIST_NAMES.find((list) => list === section);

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
        <DataTable
          bulkActionButtons={Boolean(catalogListOf(section))}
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
  const list = catalogListOf(section);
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
          <Rows {...props} />
        </LabelledCheckboxes>
        {list && <BulkBar list={list} />}
      </Page>
    </ListBase>
  );
}

interface RowTitleProps {
  record: { id: string; isSample?: boolean; hidden?: boolean; article?: string | null };
  title: string;
  picture?: ReactNode;
  detail?: string;
}

/** A row's first cell. Its link is the keyboard's way into the record. */
export function RowTitle({ record, title, picture, detail }: RowTitleProps) {
  const words = useCommonWords();
  const { articleOf } = useRangeWords();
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
        {record.isSample && <Chip color="warning" label={words.sample} sx={{ mr: 0.5 }} />}
        {record.hidden && <Chip icon={<VisibilityOff />} label={words.hidden} />}
        {record.article && <Hint>{articleOf(record.article)}</Hint>}
        {detail && <Hint>{detail}</Hint>}
      </Box>
    </Stack>
  );
}
