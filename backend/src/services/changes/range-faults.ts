import {
  articleKey,
  isPricedList,
  modelSaveFaults,
  optionEditFaults,
  optionIdsOf,
  saleFaults,
  type CatalogIndex,
  type ChangeFault,
  type DoorModel,
  type DoorOption,
  type PricedList,
  type RecordOf,
  type StaffFaults,
} from '@doors/domain';
import { inSlices } from '../in-slices';
import { faultsOf, type Step } from './plan';

function listAfter<L extends keyof CatalogIndex>(list: L, index: CatalogIndex, steps: Step[]) {
  const records = new Map<string, unknown>(index[list]);
  for (const { change, now } of steps.filter((step) => step.change.list === list)) {
    if (now) records.set(change.id, now);
    else records.delete(change.id);
  }
  return records as Map<string, RecordOf<L>>;
}

/** Only what the model's own edit causes: not an option's doing, nor a fault that an older release let through. */
function newModelFaults(now: DoorModel, before: CatalogIndex, after: CatalogIndex): StaffFaults {
  const faults = Object.entries(modelSaveFaults(now, after));
  const was = faults.length > 0 && before.models.get(now.id);
  const old = was ? modelSaveFaults(was, after) : {};
  return Object.fromEntries(faults.filter(([field, cause]) => old[field] !== cause));
}

async function repeatedArticles(after: CatalogIndex, steps: Step[]): Promise<Set<string>> {
  const lists = steps.filter(({ change }) => change.after.article).map(({ change }) => change.list);
  const [seen, repeated] = [new Set<string>(), new Set<string>()];
  for (const list of new Set(lists.filter(isPricedList))) {
    await inSlices<RecordOf<PricedList>>(after[list].values(), ({ article }) => {
      const key = article && `${list}/${articleKey(article)}`;
      if (key) (seen.has(key) ? repeated : seen).add(key);
    });
  }
  return repeated;
}

/** Names each changed option once, if it takes any model off sale. */
async function optionFaults(after: CatalogIndex, steps: Step[]): Promise<ChangeFault[]> {
  const unblamed = new Map(
    steps.filter(({ change }) => change.list === 'options').map((step) => [step.change.id, step]),
  );
  const faults: ChangeFault[] = [];
  await inSlices(unblamed.size > 0 ? after.models.values() : [], (model) => {
    const modelFaults = saleFaults(model, after);
    for (const { change, was, now } of optionIdsOf(model).flatMap((id) => unblamed.get(id) ?? [])) {
      const found = faultsOf(change, optionEditFaults(was as DoorOption, now as DoorOption, modelFaults));
      if (found.length > 0) unblamed.delete(change.id);
      faults.push(...found);
    }
  });
  return faults;
}

/** The rules that hold between records, tried on the catalog as it would be after all the steps. */
export async function rangeFaults(before: CatalogIndex, steps: Step[]): Promise<ChangeFault[]> {
  const after: CatalogIndex = {
    models: listAfter('models', before, steps),
    options: listAfter('options', before, steps),
    products: listAfter('products', before, steps),
    categories: before.categories,
  };
  const repeated = await repeatedArticles(after, steps);
  const faults = await optionFaults(after, steps);
  await inSlices(steps, ({ change, now }) => {
    if (!now) return;
    const { article } = change.after;
    const fields: StaffFaults = 'colorIds' in now ? newModelFaults(now, before, after) : {};
    if ('categoryId' in now && !after.categories.has(now.categoryId)) fields.categoryId = 'category_unknown';
    if (typeof article === 'string' && repeated.has(`${change.list}/${articleKey(article)}`))
      fields.article = 'article_taken';
    faults.push(...faultsOf(change, fields));
  });
  return faults;
}
