// What a person sees in a workbook and read-excel-file leaves out: merged cells, error values, padding zeros, hidden sheets.
import path from 'node:path';

/** Both count from 0. */
export interface CellPlace {
  row: number;
  column: number;
}

export interface SheetMarks {
  hidden: boolean;
  filledRows: number;
  /** The number of cells up to the last filled row and column. */
  area: number;
  merges: [from: CellPlace, to: CellPlace][];
  errors: CellPlace[];
  /** Numbers shown with zeros in front, which is how accounting programs write articles. */
  padded: (CellPlace & { digits: number })[];
}

const tagsOf = (xml: string, name: string) => xml.match(new RegExp(`<(?:\\w+:)?${name}\\s[^>]*>`, 'g')) ?? [];
const attribute = (name: string) => {
  const pattern = new RegExp(`[\\s:]${name}=["']([^"']*)`);
  return (tag: string) => pattern.exec(tag)?.[1] ?? '';
};
const [addressOf, styleOf, typeOf, formatOf] = [attribute('r'), attribute('s'), attribute('t'), attribute('numFmtId')];

function placeOf(address: string): CellPlace {
  const [, letters = '', digits] = /([A-Z]+)(\d+)/.exec(address) ?? [];
  const column = [...letters].reduce((sum, letter) => sum * 26 + letter.charCodeAt(0) - 64, 0);
  return { row: Number(digits) - 1, column: column - 1 };
}

/** For each cell style, how many digits it pads a number to. */
function paddingByStyle(styles: string): number[] {
  const codes = new Map(tagsOf(styles, 'numFmt').map((tag) => [formatOf(tag), attribute('formatCode')(tag)]));
  const cellStyles = tagsOf(styles.split('cellXfs')[1] ?? '', 'xf');
  return cellStyles.map((tag) => /^00+$/.exec(codes.get(formatOf(tag)) ?? '')?.[0].length ?? 0);
}

const FILLED_CELL = /<(?:\w+:)?c\s[^>]*[^/]>(?!<\/)/g;

function scanSheet(xml: string, padding: number[], mostRows: number): Omit<SheetMarks, 'hidden'> {
  const marks: Omit<SheetMarks, 'hidden'> = { filledRows: 0, area: 0, merges: [], errors: [], padded: [] };
  const last = { row: -1, column: -1 };
  for (const [tag] of xml.matchAll(FILLED_CELL)) {
    const place = placeOf(addressOf(tag));
    const digits = padding[Number(styleOf(tag))];
    if (place.row !== last.row && ++marks.filledRows > mostRows) return marks;
    if (typeOf(tag) === 'e') marks.errors.push(place);
    else if (digits) marks.padded.push({ ...place, digits });
    last.row = place.row;
    last.column = Math.max(last.column, place.column);
  }
  for (const tag of tagsOf(xml, 'mergeCell')) {
    const [from, to] = attribute('ref')(tag).split(':').map(placeOf);
    if (from && to) marks.merges.push([from, to]);
  }
  return { ...marks, area: (last.row + 1) * (last.column + 1) };
}

/** The marks of each sheet, in the workbook's order. A sheet is scanned no further than `mostRows` filled rows. */
export function marksOf(files: Record<string, Uint8Array>, mostRows: number): SheetMarks[] {
  const textOf = (name: string) => new TextDecoder().decode(files[path.posix.resolve('/xl', name).slice(1)]);
  const padding = paddingByStyle(textOf('styles.xml'));
  const links = tagsOf(textOf('_rels/workbook.xml.rels'), 'Relationship');
  const worksheets = links.filter((link) => attribute('Type')(link).endsWith('/worksheet'));
  return tagsOf(textOf('workbook.xml'), 'sheet').flatMap((tag) => {
    const link = worksheets.find((other) => attribute('Id')(other) === attribute('id')(tag));
    if (!link) return [];
    return {
      ...scanSheet(textOf(attribute('Target')(link)), padding, mostRows),
      hidden: /hidden/i.test(attribute('state')(tag)),
    };
  });
}
