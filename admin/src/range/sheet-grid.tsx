import { COLUMN_ROLES, type ColumnRole, type SheetLayout, type SheetReport } from '@doors/domain';
import { Box, Table, TableBody, TableCell, TableHead, TableRow } from '@mui/material';
import { usePriceListWords } from './price-list-words';
import { SelectBox } from './select-box';

const ROWS_SHOWN = 6;

const letterOf = (column: number): string =>
  (column < 26 ? '' : letterOf(Math.floor(column / 26) - 1)) + String.fromCharCode(65 + (column % 26));

interface SheetGridProps {
  report: SheetReport;
  onColumns: (columns: SheetLayout['columns']) => void;
}

/** The header and the first rows of a sheet, under a choice of what each column holds. */
export function SheetGrid({ report: { sheet, top, headerRow, columns }, onColumns }: SheetGridProps) {
  const words = usePriceListWords();
  const roleAt = (column: number) => COLUMN_ROLES.find((role) => columns[role] === column);
  const rows = top
    .map((cells, at) => ({ cells, row: at + 1 }))
    .filter(({ cells, row }) => row >= headerRow && cells.some(Boolean));
  const filled = [...new Set(top.flatMap((cells) => cells.flatMap((cell, column) => (cell ? column : []))))].sort(
    (a, b) => a - b,
  );
  const assign = (column: number, role: ColumnRole | 'unused') => {
    const others = Object.entries(columns).filter(([, place]) => place !== column);
    onColumns({ ...Object.fromEntries(others), ...(role !== 'unused' && { [role]: column }) });
  };
  return (
    <Box overflow="auto">
      <Table size="small" aria-label={sheet} sx={{ '& th, & td': { px: 1, py: 1 } }}>
        <TableHead>
          <TableRow>
            <TableCell width={1}>{words.row}</TableCell>
            {filled.map((column) => (
              <TableCell key={column} sx={{ minWidth: 140 }}>
                <SelectBox<ColumnRole | 'unused'>
                  size="small"
                  label={words.column(letterOf(column))}
                  value={roleAt(column) ?? 'unused'}
                  choices={[
                    ['unused', words.unused],
                    ...COLUMN_ROLES.map((role) => [role, words.roles[role]] as const),
                  ]}
                  onChange={(role) => assign(column, role)}
                />
              </TableCell>
            ))}
          </TableRow>
        </TableHead>
        <TableBody>
          {rows.slice(0, ROWS_SHOWN).map(({ cells, row }) => (
            <TableRow
              key={row}
              sx={row === headerRow ? { bgcolor: 'action.hover', '& td': { fontWeight: 600 } } : undefined}
            >
              <TableCell sx={{ color: 'text.secondary' }}>{row}</TableCell>
              {filled.map((column) => (
                <TableCell key={column} sx={{ color: roleAt(column) ? 'text.primary' : 'text.secondary' }}>
                  {cells[column]}
                </TableCell>
              ))}
            </TableRow>
          ))}
        </TableBody>
      </Table>
    </Box>
  );
}
