import { idsWithoutOption, modelSaveFaults, type DoorOption, type ListName } from '@doors/domain';
import type { CatalogService } from '../catalog';
import type { Services } from '../index';
import { releaseFiles } from '../unused-media';
import { modelsOffering } from './catalog-lists';
import { found, inUse } from './checks';

function removeOption(catalog: CatalogService, option: DoorOption, detach: boolean): void {
  const field = `${option.kind}Ids` as const;
  const models = modelsOffering(catalog, option.id).map((model) => ({
    ...model,
    [field]: idsWithoutOption(model, option),
  }));
  const stranded = models.filter((model) => modelSaveFaults(model, catalog.staffIndex)[field]);
  if (stranded.length > 0 || (models.length > 0 && !detach)) throw inUse(models, stranded);
  catalog.write({ put: { models }, remove: { options: [option.id] } });
}

/** `detach` agrees to taking an option away from the models that can do without it. */
export function removeRecord({ catalog, media, log }: Services, list: ListName, id: string, detach: boolean) {
  const stored = found(catalog.get(list, id));
  const products = list === 'categories' ? catalog.list('products').filter((one) => one.categoryId === id) : [];
  if (products.length > 0) throw inUse(products, products);
  if ('priceDelta' in stored) removeOption(catalog, stored, detach);
  else catalog.remove(list, id);
  releaseFiles(media, stored);
  log(`Staff deleted ${list}/${id}`);
  return stored;
}
