// What a shopper does with all the doors of a basket at once.
import type { CatalogIndex } from '../catalog/catalog';
import type { DoorOption } from '../catalog/door-records';
import { doorPath } from '../door/link';
import { offeredOptions } from '../door/offer';
import { resolveDoor } from '../door/resolve';
import { describeItem, itemDetails } from '../door/summary';
import { formatRoubles, type Language } from '../format';
import { basketTotal, roomOrName, putLine, reviewItem, withCount, type BasketLine } from './basket';
import { itemOfDoor } from './lines';

/** The basket with its doors in one color, or null if one lacks it. A door that is unavailable anyway stays as it is. */
export function recolorDoors(lines: BasketLine[], colorId: string, index: CatalogIndex): BasketLine[] | null {
  const recolored: BasketLine[] = [];
  for (const line of lines) {
    const choice = line.item.door?.choice;
    const door = choice && resolveDoor({ ...choice, colorId }, index);
    if (door && !door.ok && door.fault === 'color_unavailable') return null;
    recolored.push(door?.ok && choice?.colorId !== colorId ? { ...line, item: itemOfDoor(door) } : line);
  }
  return recolored;
}

/** Joins the lines that have become alike. */
export const mergeLines = (lines: BasketLine[]) =>
  lines.reduce<BasketLine[]>((merged, line) => putLine(merged, line).lines, []);

/** The colors that all the doors come in, each with the total that the basket would then have. */
export function sharedColors(lines: BasketLine[], index: CatalogIndex): { color: DoorOption; total: number }[] {
  const model = lines.map(({ item }) => item.door && index.models.get(item.door.choice.modelId)).find(Boolean);
  if (!model) return [];
  return offeredOptions(model, 'color', index).flatMap((color) => {
    const recolored = color && recolorDoors(lines, color.id, index);
    if (!recolored) return [];
    const reviewed = recolored.map((line) => ({ ...line, ...reviewItem(line.item, index) }));
    return [{ color, total: basketTotal(reviewed.filter((line) => !line.fault)) }];
  });
}

/** The lines as text to share, each door with the link that reopens it on `site`. */
export function basketText(lines: BasketLine[], site: string, language: Language): string {
  const paragraphs = lines.map((line, at) => {
    const { item, quantity } = line;
    const title = [...new Set([roomOrName(item), item.name])].join(': ');
    return [
      `${at + 1}. ${withCount(title, quantity)} — ${formatRoubles(basketTotal([line]), language)}`,
      ...itemDetails(item, language),
      describeItem(item, language).fittings,
      item.door && site + doorPath(item.door.choice),
    ];
  });
  return paragraphs.map((rows) => rows.filter(Boolean).join('\n')).join('\n\n');
}
