import {
  adjustmentSchema,
  calendarDate,
  orderTotal,
  repriceLine,
  signedRoubles,
  staffText,
  wantedLineOf,
  z,
  type CatalogIndex,
  type FieldCode,
  type OrderTerms,
  type PricedLine,
} from '@doors/domain';

/** What the form holds. An emptied text is null, and an amount is its typed text while it is not a number. */
export interface Draft extends Omit<OrderTerms, 'message'> {
  message: string | null;
  emailShopper: boolean;
  /** The open line dialog has changes, so leaving the page must ask first. */
  hasOpenEdits: boolean;
}

export const draftOf = ({ lines, adjustments, readyOn, message }: OrderTerms, emailShopper = false): Draft => ({
  lines,
  adjustments,
  readyOn,
  message: message || null,
  emailShopper,
  hasOpenEdits: false,
});

/** The typed fields. Lines are checked by pricing them. */
export const draftSchema = z.object({
  adjustments: z.array(adjustmentSchema),
  readyOn: calendarDate.nullable().default(null),
  message: staffText.default(''),
  emailShopper: z.boolean(),
});

/** The draft as the server would price it. A line that it would refuse keeps its last price, and has a fault. */
export function priceDraft(draft: Pick<Draft, 'lines' | 'adjustments'>, agreed: PricedLine[], index: CatalogIndex) {
  const faults = new Map<string, FieldCode>();
  const lines = draft.lines.map((line): PricedLine => {
    const { id, quantity } = line;
    const earlier = agreed.find((one) => one.id === id);
    const quote = repriceLine(wantedLineOf(line), earlier, index);
    if (!quote.ok) faults.set(id, quote.fault);
    return quote.ok ? { ...quote.item, id, quantity } : line;
  });
  const adjustments = draft.adjustments.filter(({ amount }) => signedRoubles.safeParse(amount).success);
  return { lines, faults, adjustments, total: orderTotal(lines, adjustments) };
}
export type PricedDraft = ReturnType<typeof priceDraft>;
