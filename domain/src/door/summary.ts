import { formatMm, formatSize, type Language } from '../format';
import type { PricedItem } from '../order/lines';
import type { DoorChoice, DoorSize } from './choice';
import { DOOR_TERMS } from './door-terms';
import { fittingCount, type PricedFitting } from './fittings';
import { isOptionPart } from './price';

const joined = (parts: (string | false | null)[], between: string) => parts.filter(Boolean).join(between);

/** "800 × 2000 mm", or "Double, 2 × 650 × 2000 mm, custom size". */
export function sizeText(door: DoorSize, language: Language) {
  const { double, customSize } = DOOR_TERMS[language];
  const size = formatSize(door, language);
  return joined([door.leaves === 2 ? `${double}, 2\u00a0×\u00a0${size}` : size, door.isCustomSize && customSize], ', ');
}

/** The bare figures, for use within a sentence: "800 × 2000", or "2 × 600 × 2000". */
export const leafSizeText = ({ leaves, widthMm, heightMm }: DoorSize) =>
  [...(leaves === 2 ? [leaves] : []), widthMm, heightMm].join('\u00a0×\u00a0');

/** "890 × 2070 mm, wall 120 mm", with a question mark for a side that is not measured. */
export function openingText(opening: DoorChoice['opening'], language: Language): string {
  if (!opening) return '';
  const { widthMm, heightMm, wallMm } = opening;
  const size =
    (widthMm ?? heightMm) !== null && formatSize({ widthMm: widthMm ?? '?', heightMm: heightMm ?? '?' }, language);
  return joined([size, wallMm !== null && `${DOOR_TERMS[language].wall} ${formatMm(wallMm, language)}`], ', ');
}

/** "Hinges left, opens into the room"; empty while neither is known. */
export function directionText(
  { hinges, swing, leaves }: Pick<DoorChoice, 'hinges' | 'swing' | 'leaves'>,
  language: Language,
) {
  const terms = DOOR_TERMS[language];
  return joined([hinges && terms[leaves === 2 ? 'firstLeaf' : 'hinges'][hinges], swing && terms.swing[swing]], ', ');
}

/** "Finial hinge × 2", counted for one door. */
export function fittingText(
  fitting: Pick<PricedFitting, 'name' | 'perDoor' | 'perLeaf'>,
  leaves: DoorChoice['leaves'],
): string {
  const count = fittingCount(fitting, leaves);
  return count === 1 ? fitting.name : `${fitting.name} ×\u00a0${count}`;
}

export type ItemDescription = Record<
  'room' | 'name' | 'finish' | 'size' | 'opening' | 'direction' | 'fittings',
  string
>;

/** Everything chosen for an item, in words. Whatever is unknown, or does not apply to a product, is empty. */
export function describeItem({ name, door }: Pick<PricedItem, 'name' | 'door'>, language: Language): ItemDescription {
  if (!door) return { room: '', name, finish: '', size: '', opening: '', direction: '', fittings: '' };
  const { choice, parts, fittings } = door;
  return {
    room: choice.room,
    name,
    finish: parts
      .filter(isOptionPart)
      .map((part) => part.name)
      .join(' · '),
    size: sizeText(choice, language),
    opening: openingText(choice.opening, language),
    direction: directionText(choice, language),
    fittings: fittings.map((fitting) => fittingText(fitting, choice.leaves)).join(' · '),
  };
}

/** The lines beneath an item's title: its finish, size, opening and direction. None for a product. */
export function itemDetails(item: Pick<PricedItem, 'name' | 'door'>, language: Language): string[] {
  const { finish, size, opening, direction } = describeItem(item, language);
  return [finish, size, opening && `${DOOR_TERMS[language].opening}: ${opening}`, direction].filter(Boolean);
}

/** All but the name on one line: "Bedroom · Walnut · Fluted · 800 × 2000 mm · Brass lever". */
export function itemSummary(item: Pick<PricedItem, 'name' | 'door'>, language: Language): string {
  const { room, fittings } = describeItem(item, language);
  return joined([room, ...itemDetails(item, language), fittings], ' · ');
}
