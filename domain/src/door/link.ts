import { NONE_ID, OPTION_KINDS, type OptionKind } from '../catalog/door-records';
import type { DoorChoice } from './choice';

/** A door as a link's query carries it. `size` is `800x2000`, and `custom` is `1` for a custom size. */
export type DoorParams = { modelId: string } & Partial<Record<OptionKind | 'size' | 'custom', string>>;

export const doorParams = (choice: DoorChoice): DoorParams => ({
  modelId: choice.modelId,
  ...Object.fromEntries(OPTION_KINDS.map((kind) => [kind, choice[`${kind}Id`] ?? NONE_ID])),
  size: `${choice.widthMm}x${choice.heightMm}`,
  ...(choice.isCustomSize ? { custom: '1' } : {}),
});

/** What a link asks for. Pass it to `reconcileDoor`, which names whatever the catalog does not offer. */
export function wantedByParams(params: DoorParams): Partial<DoorChoice> {
  const wanted: Partial<DoorChoice> = { colorId: params.color, casingId: params.casing };
  for (const kind of ['decor', 'glass'] as const) wanted[`${kind}Id`] = params[kind] === NONE_ID ? null : params[kind];
  if (params.size === undefined) return wanted;
  const [, width, height] = /^(\d+)x(\d+)$/.exec(params.size) ?? [];
  return { ...wanted, widthMm: Number(width), heightMm: Number(height), isCustomSize: params.custom === '1' };
}

/** The path that reopens this exact door, in the browser and as a deep link. */
export function doorPath(choice: DoorChoice): string {
  const { modelId, ...query } = doorParams(choice);
  return `/doors/${modelId}/configure?${new URLSearchParams(query).toString()}`;
}
