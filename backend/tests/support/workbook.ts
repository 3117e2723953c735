import writeXlsxFile from 'write-excel-file/universal';

/** An `.xlsx` file with these rows on these sheets. A cell may be one of write-excel-file's objects. */
export async function workbook(sheets: Record<string, any[][]>): Promise<Buffer> {
  const file = await writeXlsxFile(Object.entries(sheets).map(([sheet, data]) => ({ sheet, data }))).toArrayBuffer();
  return Buffer.from(file);
}
