import {
  anotherDoorParams,
  itemOfDoor,
  itemOfProduct,
  reconcileDoor,
  wantedByParams,
  type CatalogIndex,
  type PricedLine,
} from '@doors/domain';
import { newRecordId } from '../api/request';

/** A flat's doors usually match, so a new one starts from the last one's model, finish and fittings. */
export function newDoorLine(lines: PricedLine[], index: CatalogIndex): PricedLine | undefined {
  const last = lines.findLast((line) => line.door)?.door;
  const wanted = last ? wantedByParams(anotherDoorParams(last)) : {};
  const lastModel = last && index.models.get(last.choice.modelId);
  for (const model of [...(lastModel ? [lastModel] : []), ...index.models.values()]) {
    const door = reconcileDoor(model, index, wanted);
    if (door) return { ...itemOfDoor(door), id: newRecordId(), quantity: 1 };
  }
  return undefined;
}

export function newProductLine(index: CatalogIndex): PricedLine | undefined {
  const [product] = index.products.values();
  return product && { ...itemOfProduct(product), id: newRecordId(), quantity: 1 };
}
