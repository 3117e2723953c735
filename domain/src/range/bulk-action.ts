import { LIST_NAMES, type ListName } from '../catalog/catalog';
import { NONE_ID, type DoorModel, type DoorOption } from '../catalog/door-records';
import { recordId, signedRoubles } from '../fields';
import { z } from '../validation';
import { isPricedList } from './price-list';

export const ROUNDINGS = ['nearest', 'up', 'down'] as const;

const rounding = { roundTo: z.int().min(1).max(100_000).default(1), rounding: z.enum(ROUNDINGS).default('nearest') };

export const bulkActionSchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('percent'), percent: z.number().min(-100).max(1000), ...rounding }),
  z.object({ type: z.literal('amount'), amount: signedRoubles, ...rounding }),
  z.object({ type: z.enum(['addOption', 'removeOption']), optionId: recordId }),
  z.object({ type: z.enum(['hide', 'show']) }),
]);
export type BulkAction = z.infer<typeof bulkActionSchema>;
export type PriceAction = Extract<BulkAction, { roundTo: number }>;

export function suitsList(type: BulkAction['type'], list: ListName): boolean {
  if (type === 'percent' || type === 'amount') return isPricedList(list);
  return type === 'hide' || type === 'show' || list === 'models';
}

export const bulkRequestSchema = z
  .object({
    list: z.enum(LIST_NAMES),
    ids: z.array(recordId).optional(),
    /** In place of `ids`: the list's own query, such as `{collection: 'Nord'}`. */
    filter: z.record(z.string(), z.union([z.string(), z.boolean().transform(String)])).optional(),
    except: z.array(recordId).default([]),
    action: bulkActionSchema,
  })
  .refine(({ ids, filter }) => !ids !== !filter, { path: ['ids'], error: 'invalid' })
  .refine(({ action, list }) => suitsList(action.type, list), { path: ['action'], error: 'invalid' });
export type BulkRequest = z.input<typeof bulkRequestSchema>;

const ROUND = { nearest: Math.round, up: Math.ceil, down: Math.floor };

export function changedPrice(price: number, action: PriceAction): number {
  // In millionths, since 1000 × 1.1 comes out a hair over 1100, which would then round up a whole step.
  const millionths =
    action.type === 'percent' ? price * Math.round((100 + action.percent) * 10_000) : (price + action.amount) * 1e6;
  return ROUND[action.rounding](millionths / (action.roundTo * 1e6)) * action.roundTo || 0;
}

/** The model's list of that kind with the option added. Its default door stays, and a solid door gets no glass. */
export function idsWithOption(model: DoorModel, { id, kind }: DoorOption): string[] {
  const ids = model[`${kind}Ids`];
  if (ids.includes(id) || (kind === 'glass' && !model.glazed)) return ids;
  return ids.length === 0 ? [NONE_ID, id] : [...ids, id];
}

export const idsWithoutOption = (model: DoorModel, { id, kind }: DoorOption) =>
  model[`${kind}Ids`].filter((other) => other !== id);
