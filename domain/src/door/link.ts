import { NONE_ID, OPTION_KINDS, type OptionKind } from '../catalog/door-records';
import { doorChoiceSchema, type DoorChoice } from './choice';
import type { PricedFitting } from './fittings';

type ParamName = OptionKind | 'size' | 'custom' | 'room' | 'opening' | 'hinges' | 'swing' | 'leaves' | 'fittings';

/**
 * A door as a link's query carries it. `size` is `800x2000`, `custom` is `1` for a custom size, and `opening` is
 * `890x2070x120` with a gap for each unknown measure. `fittings` has dots between its ids.
 */
export type DoorParams = { modelId: string } & Partial<Record<ParamName, string>>;

const finishParams = (choice: Pick<DoorChoice, 'modelId' | `${OptionKind}Id`>) => ({
  modelId: choice.modelId,
  ...Object.fromEntries(OPTION_KINDS.map((kind) => [kind, choice[`${kind}Id`] ?? NONE_ID])),
});

const fittingParams = (ids: string[]) => (ids.length > 0 ? { fittings: ids.join('.') } : {});

export const doorParams = ({ room, opening, hinges, swing, fittingIds, ...choice }: DoorChoice): DoorParams => ({
  ...finishParams(choice),
  size: `${choice.widthMm}x${choice.heightMm}`,
  ...(choice.isCustomSize && { custom: '1' }),
  ...(room && { room }),
  ...(opening && { opening: [opening.widthMm, opening.heightMm, opening.wallMm].join('x') }),
  ...(hinges && { hinges }),
  ...(swing && { swing }),
  ...(choice.leaves === 2 && { leaves: '2' }),
  ...fittingParams(fittingIds),
});

/** "Another door like this one": its model, finish and fittings, without whatever belongs to its own opening. */
export function anotherDoorParams({ choice, fittings }: { choice: DoorChoice; fittings: PricedFitting[] }): DoorParams {
  const fittingIds = fittings.filter(({ wallMm }) => !wallMm).map(({ id }) => id);
  return { ...finishParams(choice), ...fittingParams(fittingIds) };
}

/** What a link asks for. Pass it to `reconcileDoor`, which names whatever the catalog does not offer. */
export function wantedByParams(params: DoorParams): Partial<DoorChoice> {
  const { room, opening, hinges, swing } = doorChoiceSchema.shape;
  const [widthMm, heightMm, wallMm] = (params.opening ?? '').split('x').map((mm) => (mm ? Number(mm) : null));
  const wanted: Partial<DoorChoice> = {
    colorId: params.color,
    casingId: params.casing,
    room: room.safeParse(params.room).data,
    opening: opening.safeParse({ widthMm, heightMm, wallMm }).data,
    hinges: hinges.safeParse(params.hinges).data,
    swing: swing.safeParse(params.swing).data,
    leaves: params.leaves === '2' ? 2 : 1,
    fittingIds: params.fittings?.split('.').filter(Boolean) ?? [],
  };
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
