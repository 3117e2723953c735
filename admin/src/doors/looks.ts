import { ART_LEAF, DEFAULT_CASING_MM, lookOf, reconcileDoor, type DoorLook, type DoorModel } from '@doors/domain';
import { useWatch } from 'react-hook-form';
import type { OptionIndex } from '../api/queries';

export const BARE_LOOK: DoorLook = {
  ...ART_LEAF,
  casingMm: DEFAULT_CASING_MM,
  panes: [],
  colorUrl: null,
  glassUrl: null,
  decorUrl: null,
  reliefUrl: null,
  casingUrl: null,
  handleUrl: null,
  handleAt: null,
  leaves: 1,
  mirrored: false,
};

/** The model's default door, or its unpainted leaf while it cannot be ordered. */
export function defaultLook(model: DoorModel, index: OptionIndex | undefined): DoorLook {
  const door = index && reconcileDoor(model, index);
  return door ? lookOf(door) : { ...BARE_LOOK, reliefUrl: model.reliefUrl, panes: model.panes };
}

const isPositive = (value: unknown) => typeof value === 'number' && value > 0;

/** The model being edited, without the figures that are still half typed. */
export function useDraftModel(): DoorModel {
  const model = useWatch() as DoorModel;
  return {
    ...model,
    basePrice: isPositive(model.basePrice) ? model.basePrice : 0,
    standardSizes: model.standardSizes.filter((size) => isPositive(size.widthMm) && isPositive(size.heightMm)),
  };
}
