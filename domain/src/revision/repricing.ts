import type { CatalogIndex } from '../catalog/catalog';
import { choiceOf, sameChoice, type DoorChoice } from '../door/choice';
import { customSizeSurcharge, isOptionPart, priceOfParts, type PricePart } from '../door/price';
import { resolveDoor } from '../door/resolve';
import { itemOfDoor, quoteItem, type PricedLine, type Quote } from '../order/lines';
import type { Checked, FieldErrors } from '../validation';
import { agreedCatalog, type PricedDoor } from './agreed-catalog';
import type { WantedLine } from './requests';

export const wantedLineOf = ({ id, quantity, door, product }: PricedLine): WantedLine => ({
  id,
  quantity,
  type: door ? 'door' : 'product',
  designSnapshot: door?.choice ?? null,
  productId: product?.id ?? null,
});

/** What the catalog asks for a part today, or its agreed price if it has been withdrawn. */
function priceToday(part: PricePart, choice: DoorChoice, index: CatalogIndex): PricePart {
  const model = index.models.get(choice.modelId);
  const amount = isOptionPart(part)
    ? index.options.get(choice[`${part.kind}Id`] ?? '')?.priceDelta
    : model && (part.kind === 'base' ? model.basePrice : customSizeSurcharge(model));
  return { ...part, amount: amount ?? part.amount };
}

const firstLeaf = (parts: PricePart[]) => parts.filter((part) => part.kind !== 'second_leaf');

const secondLeafPrice = (single: PricePart[]) => priceOfParts(single, 2).unitPrice - priceOfParts(single, 1).unitPrice;

/**
 * The surcharge and the second leaf follow from the other parts, and are parts themselves: one that was agreed keeps
 * its price, and one that is added takes today's. A changed finish changes both leaves.
 */
function withDerivedParts({ choice, parts }: PricedDoor, agreed: PricedDoor, index: CatalogIndex): PricePart[] {
  const agreedPart = (kind: PricePart['kind']) => agreed.parts.find((part) => part.kind === kind);
  const single = firstLeaf(parts).map((part) =>
    part.kind === 'custom_size' ? (agreedPart(part.kind) ?? priceToday(part, choice, index)) : part,
  );
  if (choice.leaves === 1) return single;
  const secondLeaf = agreedPart('second_leaf');
  const amount = secondLeaf
    ? secondLeaf.amount + secondLeafPrice(single) - secondLeafPrice(firstLeaf(agreed.parts))
    : secondLeafPrice(single.map((part) => priceToday(part, choice, index)));
  return [...single, { kind: 'second_leaf', name: '', amount }];
}

/** Prices a line of a revision. Only a part that is changed or added takes today's price. */
export function repriceLine(wanted: WantedLine, agreed: PricedLine | undefined, index: CatalogIndex): Quote {
  if (wanted.type === 'product' && agreed?.product?.id === wanted.productId) return { ok: true, item: agreed };
  if (wanted.type === 'product' || !wanted.designSnapshot || !agreed?.door) return quoteItem(wanted, index);

  const choice = choiceOf(wanted.designSnapshot);
  const before = agreed.door;
  if (sameChoice(choice, before.choice)) return { ok: true, item: agreed };
  const resolved = resolveDoor(choice, agreedCatalog(agreed, index));
  if (!resolved.ok) return resolved;
  const item = itemOfDoor(resolved);
  if (choice.modelId !== before.choice.modelId) return { ok: true, item };

  const { unitPrice, parts } = priceOfParts(withDerivedParts(item.door, before, index), 1);
  const door = { ...item.door, parts };
  if (sameChoice(choice, { ...choice, fittingIds: before.choice.fittingIds })) {
    door.fittings = before.fittings;
    door.look = { ...door.look, handleUrl: before.look.handleUrl };
  }
  return { ok: true, item: { ...item, unitPrice, door } };
}

/** Prices a revision's lines against the order's current ones, matched by id. A faulty line is named as `lines.N`. */
export function repriceLines(
  wanted: readonly WantedLine[],
  agreed: readonly PricedLine[],
  index: CatalogIndex,
): Checked<PricedLine[]> {
  const lines: PricedLine[] = [];
  const fields: FieldErrors = {};
  wanted.forEach((line, at) => {
    const earlier = agreed.find(({ id }) => id === line.id);
    const quote = repriceLine(line, earlier, index);
    if (quote.ok) lines.push({ ...quote.item, id: line.id, quantity: line.quantity });
    else fields[`lines.${at}`] = quote.fault;
  });
  return lines.length === wanted.length ? { ok: true, value: lines } : { ok: false, fields };
}
