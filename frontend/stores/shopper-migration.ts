import { z } from '@doors/domain';

const withId = z.looseObject({ id: z.string() });
const orderSchema = withId.extend({ stage: z.string(), lines: z.array(withId).catch([]) });

const listOf = (stored: unknown): unknown[] | undefined => (Array.isArray(stored) ? stored : undefined);

/**
 * Converts what release 1.0 stored, and leaves anything damaged as it is. That release could correct several refused
 * orders in one basket: the last stays there, since the form is its own, and the others still hold their lines.
 */
export function fromVersion1(stored: unknown): unknown {
  const state = z.looseObject({}).safeParse(stored).data;
  if (!state) return stored;
  const correcting = listOf(state.correcting) ?? [];
  const returnedLines = new Set<string | undefined>();
  const orders = listOf(state.orders)?.map((entry) => {
    const order = orderSchema.safeParse(entry).data;
    if (order && correcting.slice(0, -1).includes(order.id)) for (const { id } of order.lines) returnedLines.add(id);
    return order?.stage === 'taken' ? { ...withId.parse(entry), stage: 'accepted' } : entry;
  });
  const basket = listOf(state.basket)?.filter((line) => !returnedLines.has(withId.safeParse(line).data?.id));
  return { ...state, version: 2, orders, basket, correcting: correcting.at(-1) ?? null };
}
