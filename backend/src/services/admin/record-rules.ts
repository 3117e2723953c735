import {
  articleKey,
  distinctSizes,
  isSamplePhone,
  modelSaveFaults,
  OPTION_KINDS,
  optionEditFaults,
  saleFaults,
  systemSaveFaults,
  takesCustomSize,
  type DoorOption,
  type DoorSystem,
  type ListName,
  type Patent,
  type RecordOf,
  type TestReport,
} from '@doors/domain';
import { isCallable } from '@doors/domain/src/forms';
import { HttpError } from '../../http-error';
import type { CatalogService } from '../catalog';
import { modelsOffering } from './catalog-lists';
import { inUse, namesOf, throwIfFaults } from './checks';

/** Gives the record as it is to be stored, or refuses it. */
type Rule<L extends ListName> = (record: RecordOf<L>, catalog: CatalogService) => RecordOf<L>;

const numberOf = (claim: Patent | TestReport) => ('number' in claim ? claim.number : claim.reportNumber).toUpperCase();

/** A claim is invented for as long as it has a sample's number or document, whatever the client says. */
function keepSampleMarks(system: DoorSystem, catalog: CatalogService): DoorSystem {
  const samples = catalog
    .list('doorSystems')
    .flatMap(({ patents, tests }) => [...patents, ...tests])
    .filter((claim) => claim.isSample);
  const isInvented = (claim: Patent | TestReport) =>
    numberOf(claim).startsWith('SAMPLE') ||
    samples.some(
      (sample) =>
        numberOf(sample) === numberOf(claim) || (claim.documentUrl && sample.documentUrl === claim.documentUrl),
    );
  const mark = <Claim extends Patent | TestReport>(claim: Claim) => ({
    ...claim,
    isSample: claim.isSample || isInvented(claim),
  });
  return { ...system, patents: system.patents.map(mark), tests: system.tests.map(mark) };
}

/** Refuses an edit that would leave a visible model with no door to order, or with one under 1 ₽. */
function keepModelsOnSale(was: DoorOption, now: DoorOption, catalog: CatalogService): void {
  if (was.hidden === now.hidden && was.priceDelta <= now.priceDelta) return;
  const index = { options: new Map(catalog.staffIndex.options).set(now.id, now) };
  const harmed = modelsOffering(catalog, now.id)
    .map((model) => ({ name: model.name, faults: optionEditFaults(was, now, saleFaults(model, index)) }))
    .filter(({ faults }) => Object.keys(faults).length > 0);
  if (harmed[0]) throw new HttpError(422, 'invalid', harmed[0].faults, { usedBy: namesOf(harmed) });
}

const RULES: { [L in ListName]?: Rule<L> } = {
  models(model, catalog) {
    throwIfFaults(modelSaveFaults(model, catalog.staffIndex));
    return {
      ...model,
      ...Object.fromEntries(OPTION_KINDS.map((kind) => [`${kind}Ids`, [...new Set(model[`${kind}Ids`])]])),
      standardSizes: distinctSizes(model.standardSizes),
      allowsCustomSize: takesCustomSize(model),
    };
  },

  options(option, catalog) {
    const stored = catalog.get('options', option.id);
    const models = stored && stored.kind !== option.kind ? modelsOffering(catalog, option.id) : [];
    if (models.length > 0) throw inUse(models, []);
    if (stored) keepModelsOnSale(stored, option, catalog);
    return {
      ...option,
      isStainedGlass: option.kind === 'glass' && option.isStainedGlass,
      widthMm: option.kind === 'casing' ? option.widthMm : null,
    };
  },

  products(product, catalog) {
    if (!catalog.get('categories', product.categoryId)) throwIfFaults({ categoryId: 'category_unknown' });
    return product;
  },

  stores(store, catalog) {
    const isNewPhone = store.phone !== catalog.get('stores', store.id)?.phone && !isSamplePhone(store.phone);
    if (isNewPhone && !isCallable(store.phone)) throwIfFaults({ phone: 'phone_invalid' });
    return store;
  },

  doorSystems(system, catalog) {
    throwIfFaults(systemSaveFaults(system));
    const stored = catalog.get('doorSystems', system.id);
    // The catalog works the badges out from the records as it stores them.
    return {
      ...keepSampleMarks(system, catalog),
      patented: Boolean(stored?.patented),
      tested: Boolean(stored?.tested),
    };
  },
};

const articleOf = (record: RecordOf<ListName>) => 'article' in record && record.article && articleKey(record.article);

export function applyRules<L extends ListName>(list: L, record: RecordOf<L>, catalog: CatalogService) {
  const article = articleOf(record);
  if (article && catalog.list(list).some((other) => other.id !== record.id && articleOf(other) === article)) {
    throwIfFaults({ article: 'article_taken' });
  }
  return RULES[list]?.(record, catalog) ?? record;
}
