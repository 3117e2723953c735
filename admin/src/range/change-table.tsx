import type { RecordChange, Size } from '@doors/domain';
import { Box, Chip, Stack, Table, TableBody, TableCell, TableHead, TableRow, Typography } from '@mui/material';
import { useOptionIndex } from '../api/queries';
import { Hint } from '../parts/page';
import { useShellWords } from '../shell/words';
import { useCommonWords } from '../words/common';
import { useFormats } from '../words/wording';
import { usePages } from './use-pages';
import { useRangeWords } from './words';

/** On a phone the name takes a line of its own, above the two values. */
const TABLE = {
  tableLayout: 'fixed',
  '& tr': { display: { xs: 'grid', sm: 'table-row' }, gridTemplateColumns: '2fr 3fr' },
  '& th, & td': { pl: 0, pr: 1.5, overflowWrap: 'anywhere' },
  '& th:first-of-type': { gridColumn: 'span 2', pb: { xs: 0, sm: 1.5 }, borderBottomWidth: { xs: 0, sm: 1 } },
} as const;

type Values = RecordChange['after'];

/** Each field with its value. Of a list of options it gives the length, and those that `other` lacks. */
function FieldValues({ values, other }: { values: Values; other: Values }) {
  const names: Record<string, string> = useRangeWords().field;
  const common = useCommonWords();
  const { price } = useFormats();
  const options = useOptionIndex().data?.options;

  function textOf(field: string, value: unknown): string {
    if (typeof value === 'number') return price(value);
    if (typeof value === 'boolean') return value ? common.yes : common.no;
    if (!Array.isArray(value)) return String(value ?? '—');
    if (field === 'standardSizes') return value.map((size: Size) => `${size.widthMm}×${size.heightMm}`).join(', ');
    const offered = value.flatMap((id: string) => options?.get(id) ?? []);
    const onlyHere = offered.filter(({ id }) => !(other[field] as string[]).includes(id));
    return [offered.length, ...onlyHere.map(({ name }) => `(${name})`)].join(' ');
  }

  return Object.entries(names).flatMap(([field, name]) =>
    field in values ? (
      <div key={field}>
        <Box component="span" color="text.secondary">
          {name}:
        </Box>{' '}
        {textOf(field, values[field])}
      </div>
    ) : (
      []
    ),
  );
}

function ChangeRow({ change, namesList }: { change: RecordChange; namesList: boolean }) {
  const words = useRangeWords();
  const sections = useShellWords().section;
  const { action, list, name, article, before, after } = change;
  const { name: _name, article: _article, hidden: _hidden, ...added } = after;
  return (
    <TableRow sx={{ verticalAlign: 'top' }}>
      <TableCell component="th" scope="row">
        <Typography variant="body2" fontWeight={600}>
          {name}
        </Typography>
        <Hint>{[namesList && sections[list], article && words.articleOf(article)].filter(Boolean).join(' · ')}</Hint>
      </TableCell>
      <TableCell>
        {action === 'add' ? (
          <Chip color="primary" label={words.added} />
        ) : (
          <FieldValues values={before} other={after} />
        )}
      </TableCell>
      <TableCell sx={{ fontWeight: 600, '& span': { fontWeight: 400 } }}>
        {action === 'remove' ? words.removed : <FieldValues values={action === 'add' ? added : after} other={before} />}
      </TableCell>
    </TableRow>
  );
}

export function ChangeTable({ changes }: { changes: RecordChange[] }) {
  const words = useRangeWords();
  const { items, pager } = usePages(changes, 50);
  const namesList = changes.some(({ list, sheet }) => sheet && list !== 'models');
  return (
    <Stack gap={1.5}>
      <Table size="small" sx={TABLE}>
        <TableHead>
          <TableRow>
            {[words.record, words.before, words.after].map((title) => (
              <TableCell key={title}>{title}</TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {items.map((change) => (
            <ChangeRow key={`${change.list}/${change.id}`} change={change} namesList={namesList} />
          ))}
        </TableBody>
      </Table>
      {pager}
    </Stack>
  );
}
