import type { OptionKind } from '@doors/domain';
import { CASINGS } from './casings';
import { CLASSIC_LEAVES } from './classic-leaves';
import { COLORS } from './colors';
import { DECORS } from './decors';
import { GLAZED_LEAVES } from './glazed-leaves';
import { MODERN_LEAVES } from './modern-leaves';
import { PLAIN_GLASSES, type SampleGlass } from './plain-glasses';
import type { SampleOption } from './sample-option';
import { STAINED_GLASSES } from './stained-glasses';

export const LEAVES = { ...CLASSIC_LEAVES, ...MODERN_LEAVES, ...GLAZED_LEAVES };
export const GLASSES: Record<keyof typeof PLAIN_GLASSES | keyof typeof STAINED_GLASSES, SampleGlass> = {
  ...PLAIN_GLASSES,
  ...STAINED_GLASSES,
};

export const SAMPLE_OPTIONS: Record<OptionKind, Record<string, SampleOption>> = {
  color: COLORS,
  casing: CASINGS,
  decor: DECORS,
  glass: GLASSES,
};
