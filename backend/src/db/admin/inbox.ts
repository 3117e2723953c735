import type { FeedbackTopic, ListReply, MailEntry, ServerStatus, StatusStep } from '@doors/domain';
import { sql, type SelectQueryBuilder } from 'kysely';
import type { Connection } from '../connection';
import { staffFeedbackOf } from '../feedback';
import { mailEntryOf } from '../mail';
import { staffOrderOf } from '../orders';
import type { Tables } from '../tables';

export interface InboxPage {
  offset: number;
  limit: number;
  order: 'asc' | 'desc';
  /** A row matches if, for every term, its search text holds one of the term's spellings. */
  terms: string[][];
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

const matching = (terms: string[][]) => sql<boolean>`${sql.join([sql`1`, ...terms.map(holdsOneOf)], sql` AND `)}`;

export function inboxTables({ query, sqlite }: Connection) {
  const ordersWith = (status?: ServerStatus) =>
    query.selectFrom('orders').where((where) => where.and(status ? { status } : {}));

  return {
    countOrders: (status: ServerStatus) => countOf(ordersWith(status)),

    // The page is chosen from the index alone, and only its own wide rows are read.
    async orders({ offset, limit, order, terms }: InboxPage, status?: ServerStatus) {
      const rows = ordersWith(status).where(matching(terms));
      const page = rows.select('seq').orderBy('created_at', order).limit(limit).offset(offset);
      const whole = query.selectFrom('orders').selectAll().where('seq', 'in', page).orderBy('seq', order);
      const data = (await whole.execute()).map(staffOrderOf);
      // A first page with room to spare holds every match, so a narrow search scans the index only once.
      return { data, total: offset === 0 && data.length < limit ? data.length : await countOf(rows) };
    },

    async feedback({ offset, limit, order, terms }: InboxPage, topic?: FeedbackTopic) {
      const rows = query
        .selectFrom('feedback')
        .where((where) => where.and(topic ? { topic } : {}))
        .where(matching(terms));
      const page = await rows.select('body').orderBy('created_at', order).limit(limit).offset(offset).execute();
      return { data: page.map(staffFeedbackOf), total: await countOf(rows) };
    },

    /** With no state, all that is not sent yet. */
    async mail({ offset, limit, order }: InboxPage, state?: MailEntry['state']): Promise<ListReply<MailEntry>> {
      const all = query.selectFrom('mail');
      const rows = state ? all.where('state', '=', state) : all.where('next_attempt_at', 'is not', null);
      const page = await rows.selectAll().orderBy('id', order).limit(limit).offset(offset).execute();
      return { data: page.map(mailEntryOf), total: await countOf(rows) };
    },

    moveOrder(id: string, step: StatusStep, history: StatusStep[]): void {
      sqlite
        .prepare('UPDATE orders SET status = ?, updated_at = ?, history = ? WHERE id = ?')
        .run(step.status, step.at, JSON.stringify([...history, step]), id);
    },

    /** Its e-mail goes with it, since that holds a name too. */
    erase(kind: MailEntry['kind'], id: string): void {
      sqlite.prepare(`DELETE FROM ${kind === 'order' ? 'orders' : 'feedback'} WHERE id = ?`).run(id);
      sqlite.prepare('DELETE FROM mail WHERE kind = ? AND record_id = ?').run(kind, id);
    },
  };
}
