// What a shopper does with all the doors of a basket at once.
import type { CatalogIndex } from '../catalog/catalog';
import type { DoorOption } from '../catalog/door-records';
import { doorParams, type DoorParams } from '../door/link';
import { offeredOptions } from '../door/offer';
import { resolveDoor } from '../door/resolve';
import { putLine, type BasketLine } from './basket';
import { itemOfDoor, type PricedItem } from './lines';

/** Where the next door starts: the same model, finish and fittings, and nothing that belongs to one opening. */
export function nextDoorParams({ choice, fittings }: NonNullable<PricedItem['door']>): DoorParams {
  const fittingIds = fittings.filter((fitting) => !fitting.wallMm).map((fitting) => fitting.id);
  const { modelId, color, casing, decor, glass, fittings: kept } = doorParams({ ...choice, fittingIds });
  return { modelId, color, casing, decor, glass, ...(kept && { fittings: kept }) };
}

/** The basket with every door in one color, or null if one of them could not then be ordered. */
export function recolorDoors(lines: BasketLine[], colorId: string, index: CatalogIndex): BasketLine[] | null {
  const recolored: BasketLine[] = [];
  for (const line of lines) {
    const choice = line.item.door?.choice;
    const door = choice && resolveDoor({ ...choice, colorId }, index);
    if (door && !door.ok) return null;
    recolored.push(door && choice.colorId !== colorId ? { ...line, item: itemOfDoor(door) } : line);
  }
  return recolored;
}

/** Joins the lines that have become alike. */
export const mergeLines = (lines: BasketLine[]) =>
  lines.reduce<BasketLine[]>((merged, line) => putLine(merged, line).lines, []);

/** The colors that all the doors come in, each with the basket that it gives. */
export function sharedColors(lines: BasketLine[], index: CatalogIndex): { color: DoorOption; lines: BasketLine[] }[] {
  const modelId = lines.find((line) => line.item.door)?.item.door?.choice.modelId;
  const model = index.models.get(modelId ?? '');
  if (!model) return [];
  return offeredOptions(model, 'color', index).flatMap((color) => {
    const recolored = color && recolorDoors(lines, color.id, index);
    return recolored ? [{ color, lines: recolored }] : [];
  });
}
