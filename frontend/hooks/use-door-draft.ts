import {
  customSizeFaults,
  itemOfDoor,
  reconcileDoor,
  readMillimetres,
  wantedByParams,
  type CatalogIndex,
  type DoorModel,
  type DoorParams,
  type OptionKind,
  type Size,
} from '@doors/domain';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { createStore, type StoreApi } from 'zustand';

export type TypedSize = Record<keyof Size, string>;

const typedFrom = (size: Size): TypedSize => ({ widthMm: String(size.widthMm), heightMm: String(size.heightMm) });

const readTyped = (typed: TypedSize): Size => ({
  widthMm: readMillimetres(typed.widthMm) ?? NaN,
  heightMm: readMillimetres(typed.heightMm) ?? NaN,
});

export const typedSizeFaults = (typed: TypedSize) => customSizeFaults(readTyped(typed));

const canBeMade = (typed: TypedSize) => Object.keys(typedSizeFaults(typed)).length === 0;

/** What the shopper asked for. */
interface DraftInput {
  wanted: ReturnType<typeof wantedByParams>;
  typing: TypedSize | null;
}

function deriveDraft({ wanted, typing }: DraftInput, model: DoorModel, index: CatalogIndex) {
  const door = reconcileDoor(model, index, wanted);
  if (!door) throw new Error(`${model.id} cannot be ordered.`);
  const typed = door.choice.isCustomSize ? (typing ?? typedFrom(door.choice)) : null;
  return { item: itemOfDoor(door), replaced: door.replaced, typed, sizeIsValid: !typed || canBeMade(typed) };
}

export type DraftState = ReturnType<typeof deriveDraft>;

function openDraft(input: StoreApi<DraftInput>, model: DoorModel, index: CatalogIndex) {
  let last: { from: DraftInput; state: DraftState } | undefined;
  const want = (change: DraftInput['wanted'], typing = input.getState().typing) =>
    input.setState(({ wanted }) => ({ wanted: { ...wanted, ...change }, typing }));
  return {
    model,
    index,
    subscribe: input.subscribe,
    now(): DraftState {
      const from = input.getState();
      if (last?.from !== from) last = { from, state: deriveDraft(from, model, index) };
      return last.state;
    },
    chooseOption: (kind: OptionKind, id: string | null) => want({ [`${kind}Id`]: id }),
    chooseSize: ({ widthMm, heightMm }: Size, isCustomSize: boolean) => want({ widthMm, heightMm, isCustomSize }, null),
    // While the text is no size that we make, the picture keeps the last one that was.
    typeSize: (typed: TypedSize) => want(canBeMade(typed) ? readTyped(typed) : {}, typed),
  };
}

export type DoorDraft = ReturnType<typeof openDraft>;

/**
 * The door being configured. It holds what the shopper asked for, and the door is derived from that and the
 * current catalog, so an option withdrawn meanwhile is replaced and named rather than priced.
 */
export function useDoorDraft(model: DoorModel, index: CatalogIndex, params: DoorParams): DoorDraft {
  const [input] = useState(() => createStore<DraftInput>(() => ({ wanted: wantedByParams(params), typing: null })));
  return useMemo(() => openDraft(input, model, index), [input, model, index]);
}

/** One part of the draft. A tap renders only the components whose part it changed. */
export const useDrafted = <Part>(draft: DoorDraft, pick: (state: DraftState) => Part): Part =>
  useSyncExternalStore(draft.subscribe, () => pick(draft.now()));

/** The door's size and, if it is a custom one, the text in its fields. */
export function useDraftedSize(draft: DoorDraft) {
  const widthMm = useDrafted(draft, ({ item }) => item.door.choice.widthMm);
  const heightMm = useDrafted(draft, ({ item }) => item.door.choice.heightMm);
  return { size: { widthMm, heightMm }, typed: useDrafted(draft, ({ typed }) => typed) };
}
