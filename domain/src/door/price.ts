import type { CatalogIndex } from '../catalog/catalog';
import { OPTION_KINDS, type DoorModel } from '../catalog/door-records';
import type { Language } from '../format';
import { TERMS } from '../terms';
import { z } from '../validation';
import { offeredOptions, type ResolvedDoor } from './choice';

const CUSTOM_SIZE_PERCENT = 20;

export const pricePartSchema = z.object({
  kind: z.enum(['base', ...OPTION_KINDS, 'custom_size']),
  /** The model's or the option's name; empty for the surcharge. */
  name: z.string(),
  amount: z.int(),
});
export type PricePart = z.infer<typeof pricePartSchema>;

export interface DoorPrice {
  unitPrice: number;
  parts: PricePart[];
}

export const customSizeSurcharge = (model: DoorModel) => Math.round((model.basePrice * CUSTOM_SIZE_PERCENT) / 100);

export function priceDoor({ model, options, choice }: ResolvedDoor): DoorPrice {
  const parts: PricePart[] = [{ kind: 'base', name: model.name, amount: model.basePrice }];
  for (const kind of OPTION_KINDS) {
    const option = options[kind];
    if (option) parts.push({ kind, name: option.name, amount: option.priceDelta });
  }
  if (choice.isCustomSize) parts.push({ kind: 'custom_size', name: '', amount: customSizeSurcharge(model) });
  return { unitPrice: parts.reduce((sum, part) => sum + part.amount, 0), parts };
}

/** The price of the cheapest door that can really be ordered, or null if there is none. */
export function fromPrice(model: DoorModel, index: Pick<CatalogIndex, 'options'>): number | null {
  const cheapest = OPTION_KINDS.map((kind) =>
    Math.min(...offeredOptions(model, kind, index).map((option) => option?.priceDelta ?? 0)),
  );
  const price = cheapest.reduce((sum, delta) => sum + delta, model.basePrice);
  return Number.isFinite(price) ? price : null;
}

/** A breakdown row's caption: "Base price", "Color: Walnut". */
export function pricePartLabel({ kind, name }: PricePart, language: Language): string {
  const terms = TERMS[language];
  return kind === 'base' || kind === 'custom_size' ? terms.pricePart[kind] : `${terms.optionKind[kind]}: ${name}`;
}
