import type { DoorOption, OptionKind } from '@doors/domain';
import type { Sharp } from 'sharp';

/** An option before its pictures exist. */
export interface SampleOption
  extends Pick<DoorOption, 'name' | 'priceDelta'>, Partial<Pick<DoorOption, 'isStainedGlass' | 'widthMm'>> {
  draw: () => Sharp | Promise<Sharp>;
}

export const optionId = (kind: OptionKind, key: string) => `${kind}-${key}`;
