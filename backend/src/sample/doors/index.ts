import { indexById, type DoorModel, type DoorOption, type Language } from '@doors/domain';
import { saveHandle, saveRelief } from '../../drawing/saving';
import { times } from '../../drawing/svg';
import { articleOf } from '../article';
import { inBatches } from '../batches';
import { UNSTAMPED, type SampleMedia } from '../kit';
import { paintGalleries } from './gallery';
import { planModels, SERIES_LENGTH, type ModelPlan } from './model-plans';
import { sampleOptions } from './options';

/** Leaves share a few handles, and each is drawn once. */
async function saveLeaves(plans: ModelPlan[], { saveMedia }: SampleMedia) {
  const handles: Record<string, Promise<string>> = {};
  const saved = await inBatches([...new Set(plans.map((plan) => plan.leaf))], async (leaf) => {
    const handleUrl = await (handles[leaf.handle.join()] ??= saveHandle(leaf.handle, saveMedia));
    return [leaf, { reliefUrl: await saveRelief(leaf, saveMedia), handleUrl }] as const;
  });
  return new Map(saved);
}

/** The first `count` models with the options that they offer. */
export async function sampleDoors(
  count: number,
  media: SampleMedia,
  language: Language = 'en',
): Promise<{ models: DoorModel[]; options: DoorOption[] }> {
  const identity = ({ series, articleGroup }: ModelPlan, number: number) => ({
    id: `${series.en.toLowerCase()}-${number}`,
    name: `${series[language]} ${number}`,
    article: articleOf(articleGroup, number),
  });

  const plans = planModels(language).slice(0, count);
  const [options, layers] = await Promise.all([sampleOptions(plans, media, language), saveLeaves(plans, media)]);
  const bare = plans.map((plan) => {
    const { reliefUrl = null, handleUrl = null } = layers.get(plan.leaf) ?? {};
    const model = { ...identity(plan, plan.number), reliefUrl, handleUrl, images: [], ...plan.fields };
    return { plan, model: { ...model, updatedAt: UNSTAMPED } };
  });
  const galleries = await paintGalleries(
    bare.map(({ model }) => model),
    { options: indexById(options) },
    media,
  );
  const drawn = bare.map(({ plan, model }, at) => ({ plan, model: { ...model, images: galleries[at] ?? [] } }));

  // Models beyond the drawn ones repeat them. A model's repeats stand together, where gzip's short window finds them.
  const repeats = drawn.flatMap(({ plan, model }, at) =>
    times(Math.floor((count - 1 - at) / drawn.length), (copy) => ({
      ...model,
      ...identity(plan, plan.number + (copy + 1) * SERIES_LENGTH),
      basePrice: model.basePrice + ((copy % 25) + 1) * 100,
    })),
  );
  return { models: [...drawn.map(({ model }) => model), ...repeats], options };
}
