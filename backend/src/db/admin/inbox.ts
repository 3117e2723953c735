import type { FeedbackTopic, ServerStatus } from '@doors/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Connection } from '../connection';
import { staffFeedbackOf } from '../feedback';
import { staffOrderOf } from '../orders';
import type { Tables } from '../tables';

export interface InboxQuery {
  offset: number;
  limit: number;
  order: 'asc' | 'desc';
  /** A row matches if, for every term, its search text holds one of the term's spellings. */
  terms: string[][];
  earliest?: string;
  latest?: string;
  status?: ServerStatus;
  topic?: FeedbackTopic;
  handled?: boolean;
}

async function countOf<Table extends keyof Tables>(rows: SelectQueryBuilder<Tables, Table, object>): Promise<number> {
  const counted = await rows.select(sql<number>`count(*)`.as('total')).executeTakeFirstOrThrow();
  return (counted as { total: number }).total;
}

const holdsOneOf = (spellings: string[]) =>
  sql<boolean>`(${sql.join(
    spellings.map((spelling) => sql`instr(search_text, ${spelling}) > 0`),
    sql` OR `,
  )})`;

function matching({ terms, earliest, latest }: InboxQuery) {
  const conditions = [sql`1`, ...terms.map(holdsOneOf)];
  if (earliest) conditions.push(sql`created_at >= ${earliest}`);
  if (latest) conditions.push(sql`created_at <= ${latest}`);
  return sql<boolean>`${sql.join(conditions, sql` AND `)}`;
}

export function inboxTables({ query, sqlite }: Connection) {
  const ordersWith = (status?: ServerStatus) =>
    query.selectFrom('orders').where((where) => where.and(status ? { status } : {}));

  return {
    countOrders: (status: ServerStatus) => countOf(ordersWith(status)),

    // The page is chosen from the index alone, and only its own wide rows are read.
    async orders(wanted: InboxQuery) {
      const { offset, limit, order, status } = wanted;
      const rows = ordersWith(status).where(matching(wanted));
      const page = rows.select('seq').orderBy('created_at', order).limit(limit).offset(offset);
      const whole = query.selectFrom('orders').selectAll().where('seq', 'in', page).orderBy('seq', order);
      const data = (await whole.execute()).map(staffOrderOf);
      // A first page with room to spare holds every match, so a narrow search scans the index only once.
      return { data, total: offset === 0 && data.length < limit ? data.length : await countOf(rows) };
    },

    /** The keys of the oldest matching orders, for `orderRows`. */
    async orderKeys(wanted: InboxQuery, limit: number) {
      const rows = ordersWith(wanted.status).where(matching(wanted));
      return (await rows.select('seq').orderBy('created_at').limit(limit).execute()).map(({ seq }) => seq);
    },

    orderRows: (keys: number[]) =>
      query.selectFrom('orders').selectAll().where('seq', 'in', keys).orderBy('seq').execute(),

    async feedback(wanted: InboxQuery) {
      const { offset, limit, order, topic, handled } = wanted;
      const rows = query
        .selectFrom('feedback')
        .where((where) => where.and(topic ? { topic } : {}))
        .$if(handled !== undefined, (all) => all.where('handled_at', handled ? 'is not' : 'is', null))
        .where(matching(wanted));
      const page = rows.select(['body', 'handled_at']).orderBy('created_at', order).limit(limit).offset(offset);
      return { data: (await page.execute()).map(staffFeedbackOf), total: await countOf(rows) };
    },

    /** Its e-mails go with it, since they hold names and addresses too. */
    erase(table: 'orders' | 'feedback', id: string): void {
      const kinds = table === 'orders' ? "'order', 'revision'" : "'feedback'";
      sqlite.prepare(`DELETE FROM ${table} WHERE id = ?`).run(id);
      sqlite.prepare(`DELETE FROM mail WHERE kind IN (${kinds}) AND record_id = ?`).run(id);
    },
  };
}
