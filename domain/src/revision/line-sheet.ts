import type { Diagram } from '../diagram';
import type { DoorChoice } from '../door/choice';
import { directionOf, directionPlan, handOf } from '../door/direction';
import { DOOR_TERMS } from '../door/door-terms';
import { fittingAmount, suitsWall, type PricedFitting } from '../door/fittings';
import { openingMisfits, SIZE_SIDES, type Allowances } from '../door/opening';
import { isOptionPart, pricePartLabel } from '../door/price';
import { describeItem, fittingText } from '../door/summary';
import type { Span } from '../fields';
import { formatMm, type Language } from '../format';
import type { PricedItem } from '../order/lines';
import { TERMS } from '../terms';
import { STAFF_TERMS } from './staff-terms';

export interface SheetFact {
  label: string;
  value: string;
}

/** A part or a fitting with its article, and what it adds to one door. */
export interface SheetAmount {
  label: string;
  article?: string | null;
  amount: number;
}

/** One line of an order as staff and the factory read it: in an e-mail, on the order's page and on paper. */
export interface LineSheet {
  title: string;
  facts: SheetFact[];
  parts: SheetAmount[];
  fittings: SheetAmount[];
  plan: Diagram | null;
  /** "Still unknown: wall thickness, how it opens", or empty. */
  unknown: string;
}

/** "Bedroom · Neva 1". */
export const itemTitle = ({ name, door }: PricedItem) => [door?.choice.room, name].filter(Boolean).join(' · ');

/** "Left" or "Right", or empty while the direction is unknown. */
export function handText(choice: DoorChoice, language: Language): string {
  const direction = directionOf(choice);
  return direction ? DOOR_TERMS[language].hand[handOf(direction)] : '';
}

/** What a manager has yet to ask before this door can be made. */
export function unknownText(choice: DoorChoice, language: Language): string {
  const { room, opening } = choice;
  const sides = SIZE_SIDES.filter((side) => !opening?.[side]);
  const words = STAFF_TERMS[language].unknown;
  const unknown = [
    !room && words.room,
    ...(sides.length === 2 ? [words.opening] : sides.map((side) => words[side])),
    !opening?.wallMm && words.wallMm,
    !directionOf(choice) && words.direction,
  ];
  return unknown.filter(Boolean).join(', ');
}

const spanText = ({ min, max }: Span, language: Language) => `${min}–${formatMm(max, language)}`;

/** Why the door does not fit one side of its opening, or empty. */
export function misfitText(side: (typeof SIZE_SIDES)[number], door: DoorChoice, gaps: Allowances, language: Language) {
  const needed = openingMisfits(door, gaps)[side];
  return needed ? STAFF_TERMS[language].misfit[side](spanText(needed, language)) : '';
}

/** Why a fitting does not suit the door's wall, or empty. */
export const wrongWallText = (fitting: Pick<PricedFitting, 'name' | 'wallMm'>, door: DoorChoice, language: Language) =>
  fitting.wallMm && suitsWall(fitting, door.opening) === false
    ? STAFF_TERMS[language].wrongWall(fitting.name, spanText(fitting.wallMm, language))
    : '';

export function lineWarnings({ door }: PricedItem, gaps: Allowances, language: Language): string[] {
  if (!door) return [];
  return [
    ...SIZE_SIDES.map((side) => misfitText(side, door.choice, gaps, language)),
    ...door.fittings.map((fitting) => wrongWallText(fitting, door.choice, language)),
  ].filter(Boolean);
}

export function lineSheet(item: PricedItem, language: Language): LineSheet {
  const words = STAFF_TERMS[language];
  const { caption } = DOOR_TERMS[language];
  const title = itemTitle(item);
  const article = item.article ? [{ label: words.article, value: item.article }] : [];
  if (!item.door) return { title, facts: article, parts: [], fittings: [], plan: null, unknown: '' };

  const { collection, choice, parts, fittings } = item.door;
  const described = describeItem(item, language);
  const omitted = (['decor', 'glass'] as const).filter((kind) => choice[`${kind}Id`] === null);
  const facts = [
    { label: words.collection, value: collection },
    ...article,
    ...(['size', 'opening', 'direction'] as const).map((key) => ({ label: caption[key], value: described[key] })),
    { label: words.hand, value: handText(choice, language) },
    ...omitted.map((kind) => ({ label: TERMS[language].optionKind[kind], value: words.none })),
  ];
  const direction = directionOf(choice);
  const unknown = unknownText(choice, language);
  return {
    title,
    facts: facts.filter(({ value }) => value),
    parts: parts.map((part) => ({
      label: pricePartLabel(part, language),
      article: part.article,
      amount: part.amount,
    })),
    fittings: fittings.map((fitting) => ({
      label: fittingText(fitting, choice.leaves),
      article: fitting.article,
      amount: fittingAmount(fitting, choice.leaves),
    })),
    plan: direction && directionPlan(direction, choice.leaves),
    unknown: unknown && `${words.stillUnknown}: ${unknown}`,
  };
}

/** The sheet of a door that only a manager can price. Its options and fittings keep their articles, and have no amounts. */
export function unpricedSheet(item: PricedItem, language: Language): LineSheet {
  const sheet = lineSheet(item, language);
  if (!item.door) return sheet;
  const { choice, parts, fittings } = item.door;
  const named = (label: string, name: string, article?: string | null) => ({
    label,
    value: article ? `${name}, ${STAFF_TERMS[language].shortArticle(article)}` : name,
  });
  const facts = [
    ...sheet.facts,
    ...parts.filter(isOptionPart).map((part) => named(TERMS[language].optionKind[part.kind], part.name, part.article)),
    ...fittings.map((fitting) => named(fitting.categoryName, fittingText(fitting, choice.leaves), fitting.article)),
  ];
  return { ...sheet, facts, parts: [], fittings: [] };
}
