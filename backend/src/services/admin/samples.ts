import { LIST_NAMES, optionIdsOf, type ListName, type SampleRemoval } from '@doors/domain';
import type { CatalogService } from '../catalog';
import type { Services } from '../index';
import { releaseFiles } from '../unused-media';

/** The samples that can go, by list. Those that the staff's own models and products use must stay. */
export function planSampleRemoval(catalog: CatalogService) {
  const own = <L extends ListName>(list: L) => catalog.list(list).filter((record) => !record.isSample);
  const used: Partial<Record<ListName, Set<string>>> = {
    options: new Set(own('models').flatMap(optionIdsOf)),
    categories: new Set(own('products').map((product) => product.categoryId)),
  };
  const remove: Partial<Record<ListName, string[]>> = {};
  const counts: SampleRemoval = { removed: 0, kept: 0 };
  for (const list of LIST_NAMES) {
    const samples = catalog.list(list).filter((record) => record.isSample);
    const unused = samples.map(({ id }) => id).filter((id) => !used[list]?.has(id));
    remove[list] = unused;
    counts.removed += unused.length;
    counts.kept += samples.length - unused.length;
  }
  return { remove, counts };
}

export function removeSamples({ catalog, media, log }: Services): SampleRemoval {
  const { remove, counts } = planSampleRemoval(catalog);
  const removed = LIST_NAMES.map((list) => remove[list]?.map((id) => catalog.get(list, id)));
  catalog.write({ remove });
  releaseFiles(media, removed);
  log(`Staff deleted ${counts.removed} sample records`);
  return counts;
}
