import writeXlsxFile, { type Cell } from 'write-excel-file/universal';

export type WorkbookCell = string | number | Date | null;

export interface WorkbookSheet {
  name: string;
  /** `width` is in characters. */
  columns: { title: string; width: number }[];
  rows: WorkbookCell[][];
}

/** Text is stored and formatted as text, so `=1+1` is no formula and `001949` keeps its zeros, even once edited. */
function cellOf(value: WorkbookCell): Cell {
  if (value === null || value === '') return null;
  if (typeof value === 'string') return { value, type: String, format: '@' };
  if (typeof value === 'number') return { value, type: Number, format: '#,##0' };
  return { value, type: Date, format: 'dd.mm.yyyy hh:mm' };
}

/** An `.xlsx` file with a bold, frozen header on each sheet. A date is written as its time in UTC. */
export async function writeWorkbook(sheets: WorkbookSheet[]): Promise<Buffer> {
  const file = await writeXlsxFile(
    sheets.map(({ name, columns, rows }) => ({
      sheet: name,
      stickyRowsCount: 1,
      columns: columns.map(({ width }) => ({ width })),
      data: [
        columns.map(({ title }): Cell => ({ value: title, fontWeight: 'bold' })),
        ...rows.map((row) => row.map(cellOf)),
      ],
    })),
  ).toArrayBuffer();
  return Buffer.from(file);
}
