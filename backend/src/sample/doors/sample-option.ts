import type { OptionKind } from '@doors/domain';
import type { OptionArt } from '../../drawing/saving';

export interface SampleOption extends OptionArt {
  priceDelta: number;
  isStainedGlass?: true;
}

export const optionId = (kind: OptionKind, key: string) => `${kind}-${key}`;
