import { indexById, OPTION_KINDS, type DoorModel, type DoorOption } from '@doors/domain';
import { makeSwatch } from '../../pictures/swatch';
import { encodeLayer } from '../../drawing/layer';
import { drawRelief } from '../../drawing/relief';
import { times } from '../../drawing/svg';
import { inBatches } from '../batches';
import type { SampleMedia } from '../kit';
import { paintGalleries } from './gallery';
import { planModels, SERIES_LENGTH, type ModelPlan } from './model-plans';
import { SAMPLE_OPTIONS } from './parts';
import { optionId } from './sample-option';

/** The domain's functions take stored records. The server stamps the real time later. */
const UNSTAMPED = new Date(0).toISOString();

function drawOptions(plans: ModelPlan[], { saveMedia }: SampleMedia): Promise<DoorOption[]> {
  const offered = OPTION_KINDS.flatMap((kind) =>
    Object.entries(SAMPLE_OPTIONS[kind])
      .map(([key, option]) => ({ id: optionId(kind, key), kind, ...option }))
      .filter(({ id }) => plans.some(({ fields }) => fields[`${kind}Ids`].includes(id))),
  );
  return inBatches(offered, async ({ id, kind, name, priceDelta, isStainedGlass = false, widthMm = null, draw }) => {
    const layer = await encodeLayer(await draw());
    const layerUrl = await saveMedia(layer, 'webp');
    const swatchUrl = await saveMedia(await makeSwatch(layer, kind), 'webp');
    return {
      id,
      kind,
      name,
      priceDelta,
      isStainedGlass,
      widthMm,
      layerUrl,
      swatchUrl,
      article: null,
      isSample: true,
      hidden: false,
      updatedAt: UNSTAMPED,
    };
  });
}

async function drawReliefs(plans: ModelPlan[], { saveMedia }: SampleMedia) {
  const leaves = [...new Set(plans.map((plan) => plan.leaf))];
  const urls = await inBatches(leaves, async (leaf) =>
    saveMedia(await encodeLayer(await drawRelief(leaf, leaf.handle)), 'webp'),
  );
  return new Map(leaves.map((leaf, at) => [leaf, urls[at]]));
}

const titled = (series: string, number: number) => ({
  id: `${series.toLowerCase()}-${number}`,
  name: `${series} ${number}`,
});

/** The first `count` models with the options that they offer. */
export async function sampleDoors(
  count: number,
  media: SampleMedia,
): Promise<{ models: DoorModel[]; options: DoorOption[] }> {
  const plans = planModels().slice(0, count);
  const [options, reliefs] = await Promise.all([drawOptions(plans, media), drawReliefs(plans, media)]);
  const bare = plans.map(({ leaf, series, number, fields }) => ({
    series,
    number,
    model: {
      ...titled(series, number),
      reliefUrl: reliefs.get(leaf) ?? null,
      images: [],
      ...fields,
      updatedAt: UNSTAMPED,
    },
  }));
  const galleries = await paintGalleries(
    bare.map(({ model }) => model),
    { options: indexById(options) },
    media,
  );
  const drawn = bare.map((entry, at) => ({ ...entry, model: { ...entry.model, images: galleries[at] ?? [] } }));

  // Models beyond the drawn ones repeat them. A model's repeats stand together, where gzip's short window finds them.
  const repeats = drawn.flatMap(({ model, series, number }, at) =>
    times(Math.floor((count - 1 - at) / drawn.length), (copy) => ({
      ...model,
      ...titled(series, number + (copy + 1) * SERIES_LENGTH),
      basePrice: model.basePrice + ((copy % 25) + 1) * 100,
    })),
  );
  return { models: [...drawn.map(({ model }) => model), ...repeats], options };
}
