import {
  BARE_LOOK,
  DEFAULT_CASING_MM,
  lookOf,
  reconcileDoor,
  type DoorLook,
  type DoorModel,
  type StockArt,
} from '@doors/domain';
import { useWatch } from 'react-hook-form';
import { useStockArt } from '../api/art';
import type { OptionIndex } from '../api/queries';
import type { LeafArt } from '../photos/photo-door';

/** The model's default door, or its unpainted leaf while it cannot be ordered. */
export function defaultLook(model: DoorModel, index: OptionIndex | undefined): DoorLook {
  const door = index && reconcileDoor(model, index);
  const { reliefUrl, panes, handleAt, handleUrl } = model;
  return door ? lookOf(door) : { ...BARE_LOOK, reliefUrl, panes, handleAt, handleUrl };
}

/** A leaf in stock oak, with the plainest casing and glass. Without one, it is the first stock leaf. */
export function stockLook(stock: StockArt | undefined, leaf: LeafArt | undefined = stock?.leaves[0]): DoorLook {
  if (!stock || !leaf) return BARE_LOOK;
  const { reliefUrl, panes, handleAt } = leaf;
  const [casing] = stock.casings;
  return {
    ...BARE_LOOK,
    reliefUrl,
    panes,
    handleAt,
    handleUrl: stock.handleUrl,
    colorUrl: stock.finishes[1]?.layerUrl ?? null,
    casingUrl: casing?.layerUrl ?? null,
    casingMm: casing?.widthMm ?? DEFAULT_CASING_MM,
    glassUrl: (panes.length > 0 && stock.glasses[0]?.layerUrl) || null,
  };
}

const isPositive = (value: unknown) => typeof value === 'number' && value > 0;

/** The model being edited, without the figures that are still half typed. */
export function useDraftModel(): DoorModel {
  const model = useWatch() as DoorModel;
  const stock = useStockArt().data;
  return {
    ...model,
    handleUrl: model.handleUrl ?? stock?.handleUrl ?? null,
    basePrice: isPositive(model.basePrice) ? model.basePrice : 0,
    standardSizes: model.standardSizes.filter((size) => isPositive(size.widthMm) && isPositive(size.heightMm)),
  };
}
