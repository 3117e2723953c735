import { moscowDate, claimsOf, indexById, systemFiguresSchema, type DraftLists } from '@doors/domain';
import { inBatches } from '../batches';
import { lookWith } from '../doors/gallery';
import type { SampleKit } from '../kit';
import { patentDocument, reportDocument } from './documents';
import { paintSystem } from './pictures';
import { POCKET, POCKET_GRAND, WALL_SLIDE } from './sliding-systems';
import { BIFOLD, PIVOT, ROTO } from './turning-systems';

/** Six invented systems, with their pictures and the documents behind their claims. */
export function sampleSystems({
  models,
  options,
  saveMedia,
  readMedia,
}: SampleKit): Promise<DraftLists['doorSystems']> {
  const index = { options: indexById(options) };
  const withDocuments = <Evidence>(records: Evidence[], write: (record: Evidence) => Promise<Buffer>) =>
    Promise.all(
      records.map(async (record) => ({ ...record, documentUrl: await saveMedia(await write(record), 'pdf') })),
    );

  return inBatches(
    [ROTO, WALL_SLIDE, BIFOLD, POCKET, PIVOT, POCKET_GRAND],
    async ({ paragraphs, shownWith, ...system }) => {
      const model = models.find(({ id }) => id === shownWith.modelId) ?? models.at(-1);
      if (!model) throw new Error('Sample systems need a door to show.');
      const figures = systemFiguresSchema.parse(system.figures);
      const linkage = { movement: system.mechanism, widthMm: shownWith.widthMm, pivotOffsetMm: figures.pivotOffsetMm };
      const pictures = await paintSystem(linkage, { ...lookWith(model, index), widthMm: linkage.widthMm }, readMedia);
      const { patented, tested } = claimsOf(system, moscowDate());
      return {
        ...system,
        figures,
        patented,
        tested,
        isSample: true,
        description: paragraphs.join('\n\n'),
        images: await Promise.all(pictures.map((picture) => saveMedia(picture, 'webp'))),
        patents: await withDocuments(system.patents, patentDocument),
        tests: await withDocuments(system.tests, reportDocument),
      };
    },
  );
}
