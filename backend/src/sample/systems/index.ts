import {
  appraise,
  catalogSettingsSchema,
  claimsOf,
  indexById,
  moscowDate,
  NOTHING_MEASURED,
  usualFigures,
  type DraftLists,
} from '@doors/domain';
import { inBatches } from '../batches';
import { lookWith } from '../doors/gallery';
import type { SampleKit } from '../kit';
import { bifold } from './catalog/bifold';
import { pivot } from './catalog/pivot';
import { pocket } from './catalog/pocket';
import { pocketGrand } from './catalog/pocket-grand';
import { roto } from './catalog/roto';
import { wallSlide } from './catalog/wall-slide';
import { sampleDocuments } from './documents';
import { paintSystem } from './pictures';
import { sayIn } from './sample-system';

/** Six invented systems, with their pictures, their installation sheets and the documents behind their claims. */
export function sampleSystems(kit: SampleKit): Promise<DraftLists['doorSystems']> {
  const { language, models, options, saveMedia } = kit;
  const write = sampleDocuments(language);
  const index = { options: indexById(options) };
  const withDocuments = <Evidence>(records: Evidence[], document: (record: Evidence) => Promise<Buffer>) =>
    Promise.all(
      records.map(async (record) => ({ ...record, documentUrl: await saveMedia(await document(record), 'pdf') })),
    );

  return inBatches([roto, wallSlide, bifold, pocket, pivot, pocketGrand], async (describe) => {
    const sample = describe(sayIn(language));
    const { paragraphs, shownWith, ...rest } = sample;
    const system = { ...rest, figures: { ...usualFigures(rest.mechanism), ...rest.figures } };
    const model = models.find(({ id }) => id === shownWith.modelId) ?? models.at(-1);
    const appraisal = appraise(system, NOTHING_MEASURED, catalogSettingsSchema.parse({}));
    if (!model || !appraisal) throw new Error('A sample system needs a door to show, and a geometry.');
    const pictures = await paintSystem(sample, appraisal, lookWith(model, index), kit);
    const sheetUrl = await saveMedia(await write.installationSheet(system, appraisal), 'pdf');
    const { patented, tested } = claimsOf(system, moscowDate());
    return {
      ...system,
      patented,
      tested,
      isSample: true,
      description: paragraphs.join('\n\n'),
      images: await Promise.all(pictures.map((picture) => saveMedia(picture, 'webp'))),
      documents: [{ title: write.sheetTitle, url: sheetUrl, isSample: true }],
      patents: await withDocuments(system.patents, write.patent),
      tests: await withDocuments(system.tests, write.report),
    };
  });
}
