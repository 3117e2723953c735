import { LANGUAGES, moscowDate, PRICED_LISTS, TERMS, z, type PricedList, type RecordOf } from '@doors/domain';
import { parseOrThrow } from '../../http-error';
import { runWorkbookJob } from '../../jobs';
import { sizesText } from '../../price-lists/cells';
import { EXPORT_WORDS } from '../../price-lists/export-words';
import type { WorkbookCell, WorkbookSheet } from '../../workbooks/write';
import type { CatalogService } from '../catalog';

const exportQuerySchema = z.object({ language: z.enum(LANGUAGES).default('en') });

export async function exportPriceList(catalog: CatalogService, rawQuery: unknown) {
  const { language } = parseOrThrow(exportQuerySchema, rawQuery);
  const words = EXPORT_WORDS[language];

  function middleCells(record: RecordOf<PricedList>): WorkbookCell[] {
    if ('basePrice' in record) return [record.collection, sizesText(record.standardSizes), record.basePrice];
    if ('priceDelta' in record) return [TERMS[language].optionKind[record.kind], record.priceDelta];
    return [catalog.get('categories', record.categoryId)?.name ?? null, record.price];
  }

  const sheetOf = (list: PricedList): WorkbookSheet => ({
    name: words[list].sheet,
    columns: [
      { title: words.article, width: 16 },
      { title: words.name, width: 36 },
      { title: words[list].group, width: 22 },
      ...(list === 'models' ? [{ title: words.sizes, width: 46 }] : []),
      { title: words[list].price, width: 16 },
      { title: words.id, width: 24 },
    ],
    rows: catalog.list(list).map((record) => [record.article, record.name, ...middleCells(record), record.id]),
  });
  return {
    fileName: `price-list-${moscowDate()}.xlsx`,
    bytes: await runWorkbookJob('writeWorkbook', PRICED_LISTS.map(sheetOf)),
  };
}
