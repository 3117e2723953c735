import type { CatalogIndex } from '../catalog/catalog';
import { OPTION_KINDS, type DoorModel, type OptionKind } from '../catalog/door-records';
import type { Language } from '../format';
import { TERMS } from '../terms';
import { z } from '../validation';
import { offeredOptions } from './offer';
import type { ResolvedDoor } from './resolve';

const CUSTOM_SIZE_PERCENT = 20;

export const pricePartSchema = z.object({
  kind: z.enum(['base', ...OPTION_KINDS, 'custom_size', 'second_leaf']),
  /** The model's or the option's name; empty for the surcharge and the second leaf. */
  name: z.string(),
  article: z.string().optional(),
  amount: z.int(),
});
export type PricePart = z.infer<typeof pricePartSchema>;

export interface DoorPrice {
  unitPrice: number;
  parts: PricePart[];
}

export const customSizeSurcharge = (model: DoorModel) => Math.round((model.basePrice * CUSTOM_SIZE_PERCENT) / 100);

/** Adds up a single door's parts. A second leaf costs the same again, without the casing. */
export function priceOfParts(single: PricePart[], leaves: number): DoorPrice {
  const sumOf = (parts: PricePart[]) => parts.reduce((sum, part) => sum + part.amount, 0);
  const amount = sumOf(single.filter((part) => part.kind !== 'casing'));
  const parts: PricePart[] = leaves === 2 ? [...single, { kind: 'second_leaf', name: '', amount }] : single;
  return { unitPrice: sumOf(parts), parts };
}

/** A door's own price, which never includes its fittings. */
export function priceDoor({ model, options, choice }: ResolvedDoor): DoorPrice {
  const parts: PricePart[] = [{ kind: 'base', name: model.name, amount: model.basePrice }];
  for (const kind of OPTION_KINDS) {
    if (!options[kind]) continue;
    const { name, article, priceDelta } = options[kind];
    parts.push({ kind, name, ...(article && { article }), amount: priceDelta });
  }
  if (choice.isCustomSize) parts.push({ kind: 'custom_size', name: '', amount: customSizeSurcharge(model) });
  return priceOfParts(parts, choice.leaves);
}

export const isOptionPart = (part: PricePart): part is PricePart & { kind: OptionKind } =>
  OPTION_KINDS.some((kind) => kind === part.kind);

/** The price of the cheapest door that can really be ordered, or null if there is none. */
export function fromPrice(model: DoorModel, index: Pick<CatalogIndex, 'options'>): number | null {
  const cheapest = OPTION_KINDS.map((kind) =>
    Math.min(...offeredOptions(model, kind, index).map((option) => option?.priceDelta ?? 0)),
  );
  const price = cheapest.reduce((sum, delta) => sum + delta, model.basePrice);
  return Number.isFinite(price) ? price : null;
}

/** A breakdown row's caption: "Base price", "Color: Walnut". */
export function pricePartLabel(part: PricePart, language: Language): string {
  const { optionKind, pricePart } = TERMS[language];
  const caption = { ...optionKind, ...pricePart }[part.kind];
  return isOptionPart(part) ? `${caption}: ${part.name}` : caption;
}
