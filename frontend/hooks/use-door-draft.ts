import {
  customSizeFaults,
  itemOfDoor,
  mendDoor,
  readMillimetres,
  wantedByParams,
  type CatalogIndex,
  type DoorModel,
  type DoorParams,
  type OptionKind,
  type Size,
} from '@doors/domain';
import { useCallback, useState } from 'react';

export type TypedSize = Record<keyof Size, string>;

const typedFrom = (size: Size): TypedSize => ({ widthMm: String(size.widthMm), heightMm: String(size.heightMm) });

const readTyped = (typed: TypedSize): Size => ({
  widthMm: readMillimetres(typed.widthMm) ?? NaN,
  heightMm: readMillimetres(typed.heightMm) ?? NaN,
});

export const typedSizeFaults = (typed: TypedSize) => customSizeFaults(readTyped(typed));

const canBeMade = (typed: TypedSize) => Object.keys(typedSizeFaults(typed)).length === 0;

/**
 * The door being configured. It holds what the shopper asked for, and the door is derived from that and the
 * current catalog, so an option withdrawn meanwhile is replaced and named rather than priced.
 */
export function useDoorDraft(model: DoorModel, index: CatalogIndex, params: DoorParams) {
  const [wanted, setWanted] = useState(() => wantedByParams(params));
  const [typing, setTyping] = useState<TypedSize | null>(null);

  const chooseOption = useCallback(
    (kind: OptionKind, id: string | null) => setWanted((before) => ({ ...before, [`${kind}Id`]: id })),
    [],
  );
  const chooseSize = useCallback((size: Size, isCustomSize: boolean) => {
    setTyping(null);
    setWanted((before) => ({ ...before, widthMm: size.widthMm, heightMm: size.heightMm, isCustomSize }));
  }, []);
  // While the text is no size that we make, the picture keeps the last one that was.
  const typeSize = useCallback((typed: TypedSize) => {
    setTyping(typed);
    if (canBeMade(typed)) setWanted((before) => ({ ...before, ...readTyped(typed) }));
  }, []);

  const door = mendDoor(model, index, wanted);
  if (!door) throw new Error(`${model.id} cannot be ordered.`);
  const typed = door.choice.isCustomSize ? (typing ?? typedFrom(door.choice)) : null;
  const sizeIsValid = !typed || canBeMade(typed);
  return { item: itemOfDoor(door), replaced: door.replaced, typed, sizeIsValid, chooseOption, chooseSize, typeSize };
}
