import { OPTION_KINDS, type DoorOption, type Language, type OptionKind } from '@doors/domain';
import { saveOptionArt } from '../../drawing/saving';
import { articleOf } from '../article';
import { inBatches } from '../batches';
import { UNSTAMPED, type SampleMedia } from '../kit';
import type { ModelPlan } from './model-plans';
import { SAMPLE_OPTIONS } from './parts';
import { optionId } from './sample-option';

const ARTICLE_GROUPS: Record<OptionKind, number> = { color: 51, casing: 52, decor: 53, glass: 54 };

/** Those that the planned models offer. */
export function sampleOptions(plans: ModelPlan[], media: SampleMedia, language: Language): Promise<DoorOption[]> {
  const offered = OPTION_KINDS.flatMap((kind) =>
    Object.entries(SAMPLE_OPTIONS[kind])
      .map(([key, option], at) => ({
        id: optionId(kind, key),
        kind,
        article: articleOf(ARTICLE_GROUPS[kind], at + 1),
        option,
      }))
      .filter(({ id }) => plans.some(({ fields }) => fields[`${kind}Ids`].includes(id))),
  );
  return inBatches(offered, async ({ option, ...identity }) => ({
    ...identity,
    name: option.name[language],
    priceDelta: option.priceDelta,
    isStainedGlass: option.isStainedGlass ?? false,
    ...(await saveOptionArt(identity.kind, option, media.saveMedia)),
    isSample: true,
    hidden: false,
    updatedAt: UNSTAMPED,
  }));
}
