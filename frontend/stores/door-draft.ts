import {
  choicesMade,
  inCustomRange,
  readOpeningSide,
  sizeForOpening,
  sizeOf,
  withFitting,
  type DoorModel,
  type DoorSize,
  type OpeningSide,
} from '@doors/domain';
import type { StoreApi } from 'zustand';
import {
  deriveDraft,
  readTypedSize,
  withDefaults,
  type DraftInput,
  type DraftOffer,
  type DraftState,
  type TypedSize,
} from './door-draft-state';

/**
 * The door being configured. `input` holds what the shopper asked for, and the door is derived from that and the
 * current offer, so an option withdrawn meanwhile is replaced and named rather than priced.
 */
export function openDraft(input: StoreApi<DraftInput>, offer: DraftOffer) {
  const { model, index, settings } = offer;
  let last: { from: DraftInput; state: DraftState } | undefined;
  function now(): DraftState {
    const from = input.getState();
    if (last?.from !== from) last = { from, state: deriveDraft(from, offer) };
    return last.state;
  }
  const choose = (change: DraftInput['wanted'] | undefined, rest?: Partial<DraftInput>) =>
    input.setState(({ wanted }) => ({ wanted: { ...wanted, ...change }, ...rest }));

  return {
    ...offer,
    subscribe: input.subscribe,
    now,
    choose,
    setQuantity: (quantity: number) => input.setState({ quantity }),
    chooseFitting: (categoryId: string, productId: string | null) =>
      choose({ fittingIds: withFitting(now().choice.fittingIds, categoryId, productId, index) }),
    chooseSize: (size: Partial<DoorSize>) =>
      choose({ ...sizeOf(now().choice), ...size }, { typedSize: null, sizeIsByHand: true }),
    followOpening: () =>
      choose(sizeForOpening(model, now().choice.opening, settings), { typedSize: null, sizeIsByHand: false }),
    acceptReplacements: () => input.setState({ wanted: choicesMade({ model, choice: now().choice }, index) }),

    typeSize(typedSize: TypedSize) {
      const size = readTypedSize(typedSize);
      // While the text is no size that we make, the picture keeps the last one that was.
      choose(inCustomRange(size) ? size : {}, { typedSize, sizeIsByHand: true });
    },

    typeOpening(side: OpeningSide, text: string) {
      const typedOpening = { ...now().typedOpening, [side]: text };
      const read = (each: OpeningSide) => readOpeningSide(each, typedOpening[each]).mm;
      const opening = { widthMm: read('widthMm'), heightMm: read('heightMm'), wallMm: read('wallMm') };
      if (now().sizeIsByHand || side === 'wallMm') choose({ opening }, { typedOpening });
      else choose({ opening, ...sizeForOpening(model, opening, settings) }, { typedOpening, typedSize: null });
    },

    /** What to ask of another model. Whatever it lacks stays wanted, and returns with a model that has it. */
    wantedOf(other: DoorModel) {
      const { wanted, choice, sizeIsByHand } = now();
      const follows = !sizeIsByHand && Boolean(choice.opening?.widthMm ?? choice.opening?.heightMm);
      const size = follows ? sizeForOpening(other, choice.opening, settings) : undefined;
      return withDefaults({ ...wanted, ...size }, { ...offer, model: other });
    },
  };
}

export type DoorDraft = ReturnType<typeof openDraft>;
