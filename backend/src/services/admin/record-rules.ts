import {
  modelSaveFaults,
  OPTION_KINDS,
  sameSize,
  systemSaveFaults,
  takesCustomSize,
  type DoorSystem,
  type ListName,
  type Patent,
  type RecordOf,
  type StaffFaults,
  type TestReport,
} from '@doors/domain';
import type { CatalogService } from '../catalog';
import type { MediaStore } from '../media';
import { modelsOffering } from './catalog-lists';
import { inUse, throwIfFaults } from './checks';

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

const RULES: { [L in ListName]?: Rule<L> } = {
  models(model, catalog) {
    throwIfFaults(modelSaveFaults(model, catalog.index));
    const sizes = model.standardSizes;
    return {
      ...model,
      ...Object.fromEntries(OPTION_KINDS.map((kind) => [`${kind}Ids`, [...new Set(model[`${kind}Ids`])]])),
      standardSizes: sizes.filter((size, at) => sizes.findIndex((other) => sameSize(other, size)) === at),
      allowsCustomSize: takesCustomSize(model),
    };
  },

  options(option, catalog) {
    const stored = catalog.get('options', option.id);
    const models = stored && stored.kind !== option.kind ? modelsOffering(catalog, option.id) : [];
    if (models.length > 0) throw inUse(models, []);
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

export const applyRules = <L extends ListName>(list: L, record: RecordOf<L>, catalog: CatalogService) =>
  RULES[list]?.(record, catalog) ?? record;

const FILE_FIELD = /(Url|images\.\d+)$/;

function filesOf(value: unknown, path = ''): [path: string, url: string][] {
  if (typeof value === 'string') return FILE_FIELD.test(path) ? [[path.slice(1), value]] : [];
  if (typeof value !== 'object' || value === null) return [];
  return Object.entries(value).flatMap(([name, field]) => filesOf(field, `${path}.${name}`));
}

/** Each file that a record gains must be on the server, and only a document may be a PDF. */
export function fileFaults(record: object, stored: object | undefined, media: MediaStore): StaffFaults {
  const held = new Set(filesOf(stored).map(([, url]) => url));
  const faults: StaffFaults = {};
  for (const [path, url] of filesOf(record)) {
    if (url.endsWith('.pdf') && !path.endsWith('documentUrl')) faults[path] = 'picture_needed';
    else if (!held.has(url) && !media.hasMedia(url)) faults[path] = 'file_unknown';
  }
  return faults;
}
