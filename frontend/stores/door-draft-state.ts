import {
  choicesMade,
  inCustomRange,
  itemOfDoor,
  OPENING_SIDES,
  readMillimetres,
  readOpeningSide,
  reconcileDoor,
  sameDoorSize,
  sizeForOpening,
  wantedByParams,
  type CatalogIndex,
  type CatalogSettings,
  type DoorChoice,
  type DoorModel,
  type DoorParams,
  type OpeningSide,
  type Size,
} from '@doors/domain';

export type TypedSize = Record<keyof Size, string>;

export const readTypedSize = (typed: TypedSize): Size => ({
  widthMm: readMillimetres(typed.widthMm) ?? NaN,
  heightMm: readMillimetres(typed.heightMm) ?? NaN,
});

/** What is on offer now. */
export interface DraftOffer {
  model: DoorModel;
  index: CatalogIndex;
  settings: CatalogSettings;
}

/** What the shopper asked for. */
export interface DraftInput {
  wanted: Partial<DoorChoice>;
  typedSize: TypedSize | null;
  typedOpening: Record<OpeningSide, string>;
  /** Until it is, the size follows the opening. */
  sizeIsByHand: boolean;
  quantity: number;
}

function reconciled(wanted: DraftInput['wanted'], { model, index }: DraftOffer) {
  const door = reconcileDoor(model, index, wanted);
  if (!door) throw new Error(`${model.id} cannot be ordered.`);
  return door;
}

/** A default that is on screen counts as wanted, so that its withdrawal is named like any other. */
export function withDefaults(wanted: DraftInput['wanted'], { model, index }: DraftOffer): DraftInput['wanted'] {
  const door = reconcileDoor(model, index, wanted);
  const given = Object.entries(wanted).filter(([, value]) => value !== undefined);
  return { ...(door && choicesMade(door, index)), ...Object.fromEntries(given) };
}

export function firstInput(params: DoorParams, quantity: number, offer: DraftOffer): DraftInput {
  const wanted = withDefaults(wantedByParams(params), offer);
  const { choice } = reconciled(wanted, offer);
  const advised = sizeForOpening(offer.model, choice.opening, offer.settings);
  const typed = (side: OpeningSide) => String(choice.opening?.[side] ?? '');
  return {
    wanted,
    typedSize: null,
    typedOpening: { widthMm: typed('widthMm'), heightMm: typed('heightMm'), wallMm: typed('wallMm') },
    sizeIsByHand: params.size !== undefined && !(advised && sameDoorSize(choice, advised)),
    quantity,
  };
}

export function deriveDraft(input: DraftInput, offer: DraftOffer) {
  const door = reconciled(input.wanted, offer);
  const { choice, replaced } = door;
  const typedSize = choice.isCustomSize
    ? (input.typedSize ?? { widthMm: String(choice.widthMm), heightMm: String(choice.heightMm) })
    : null;
  return {
    ...input,
    item: itemOfDoor(door),
    choice,
    replaced,
    typedSize,
    sizeIsValid: !typedSize || inCustomRange(readTypedSize(typedSize)),
    openingIsValid: OPENING_SIDES.every((side) => !readOpeningSide(side, input.typedOpening[side]).fault),
  };
}

export type DraftState = ReturnType<typeof deriveDraft>;
