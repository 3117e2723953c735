import {
  layoutCorrectionSchema,
  recordId,
  rowPlaceSchema,
  z,
  type DoorModel,
  type PriceListPreview,
} from '@doors/domain';
import { HttpError, parseOrThrow } from '../../http-error';
import { runWorkbookJob } from '../../jobs';
import { flag } from '../admin/list-query';
import type { CatalogService } from '../catalog';
import type { ChangeService } from '../changes';
import type { Edit } from '../changes/plan';
import { inSlices } from '../in-slices';
import { editOf } from './edits';
import { conflictsOf, matchRows } from './match';

function parseJson(text: unknown): unknown {
  try {
    return JSON.parse(String(text ?? '[]'));
  } catch {
    return text;
  }
}

const importFieldsSchema = z.object({
  sheets: z.preprocess(parseJson, z.array(layoutCorrectionSchema).max(1000)),
  skip: z.preprocess(parseJson, z.array(rowPlaceSchema)),
  patternId: recordId.optional(),
  details: flag.optional(),
  label: z.string().max(300).default(''),
});

/** Until staff name one: the first plain model, and one of their own sooner than a sample. */
function suggestedPattern(models: DoorModel[]): DoorModel | undefined {
  const own = models.filter((model) => !model.isSample);
  const offered = own.length > 0 ? own : models;
  return offered.find((model) => !model.glazed && !model.isPremium) ?? offered[0];
}

interface Upload {
  file: Buffer | undefined;
  body: unknown;
  query: unknown;
}

export async function importPriceList(catalog: CatalogService, changes: ChangeService, { file, body, query }: Upload) {
  const { patternId, label, ...asked } = parseOrThrow(importFieldsSchema, { ...(body as object) });
  if (!file?.length) throw new HttpError(422, 'upload_missing', { file: 'required' });
  const list = await runWorkbookJob('readPriceList', file, asked.sheets, asked.skip);
  // A maker's names are for its warehouse, while a name changed in the shop's own export is meant.
  const details = asked.details ?? list.sheets.some(({ columns }) => columns.id !== undefined);

  return changes.make(query, { type: 'import', label }, async () => {
    const pattern = patternId ? catalog.get('models', patternId) : suggestedPattern(catalog.list('models'));
    if (patternId && !pattern) throw new HttpError(422, 'invalid', { patternId: 'model_removed' });
    const { matches, faults } = await matchRows(catalog, list.priced);
    const edits: Edit[] = [];
    await inSlices(matches, (match) => {
      const conflicts = conflictsOf(match);
      const edit = conflicts.length > 0 ? conflicts : editOf(catalog, match, { pattern, details });
      if (Array.isArray(edit)) faults.push(...edit);
      else edits.push(edit);
    });
    const extra = {
      sheets: list.sheets,
      patternId: pattern?.id ?? null,
      details,
      rows: { priced: list.priced.length, unpriced: list.unpriced },
    } satisfies Partial<PriceListPreview>;
    return { edits, faults: list.faults.concat(faults), extra };
  });
}
