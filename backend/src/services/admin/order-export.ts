import { LANGUAGES, MAX_EXPORTED_ORDERS, moscowDate, z } from '@doors/domain';
import { setImmediate as nextTurn } from 'node:timers/promises';
import { inboxTables } from '../../db/admin/inbox';
import { HttpError, parseOrThrow } from '../../http-error';
import { runWorkbookJob } from '../../jobs';
import type { Services } from '../index';
import { readInboxQuery } from './inbox-query';

/** How many orders are read before shoppers' requests get their turn. */
const BATCH = 100;

const exportQuerySchema = z.object({ language: z.enum(LANGUAGES).optional() });

/** A workbook of every order that the list's search and filters match, oldest first. */
export async function exportOrders({ db, config }: Services, rawQuery: unknown) {
  const { language = config.mailLanguage } = parseOrThrow(exportQuerySchema, rawQuery);
  const tables = inboxTables(db);
  const keys = await tables.orderKeys(readInboxQuery(rawQuery), MAX_EXPORTED_ORDERS + 1);
  if (keys.length > MAX_EXPORTED_ORDERS) throw new HttpError(422, 'too_many_orders');

  const rows = [];
  for (let done = 0; done < keys.length; done += BATCH) {
    rows.push(...(await tables.orderRows(keys.slice(done, done + BATCH))));
    await nextTurn();
  }
  return { fileName: `orders-${moscowDate()}.xlsx`, bytes: await runWorkbookJob('writeOrders', rows, language) };
}
