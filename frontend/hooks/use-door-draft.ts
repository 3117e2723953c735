import type { DoorParams } from '@doors/domain';
import { useMemo, useState, useSyncExternalStore } from 'react';
import { createStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { openDraft, type DoorDraft } from '@/stores/door-draft';
import { firstInput, type DraftOffer, type DraftState } from '@/stores/door-draft-state';

export type { DoorDraft };

/** A draft that starts from `params` and `quantity`, and outlives changes of the offer. */
export function useDoorDraft({ model, index, settings }: DraftOffer, params: DoorParams, quantity = 1): DoorDraft {
  const [input] = useState(() => createStore(() => firstInput(params, quantity, { model, index, settings })));
  return useMemo(() => openDraft(input, { model, index, settings }), [input, model, index, settings]);
}

/** One part of the draft, compared shallowly. A tap renders only the components whose part it changed. */
export function useDrafted<Part>(draft: DoorDraft, pick: (state: DraftState) => Part): Part {
  const select = useShallow(pick);
  return useSyncExternalStore(draft.subscribe, () => select(draft.now()));
}
