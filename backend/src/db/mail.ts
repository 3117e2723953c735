import type { ListReply, MailEntry } from '@doors/domain';
import { sql } from 'kysely';
import type { Connection } from './connection';
import type { MailRow } from './tables';

export interface QueuedMail extends MailRow {
  /** Which of its order's revisions a `revision` e-mail tells of. */
  revision: number | null;
  /** JSON: the addresses that have it already. */
  delivered_to: string;
  next_attempt_at: string;
}

const mailEntryOf = (row: MailRow): MailEntry => ({
  id: String(row.id),
  kind: row.kind,
  recordId: row.record_id,
  label: row.label,
  state: row.state,
  attempts: row.attempts,
  lastError: row.last_error,
  createdAt: row.created_at,
  nextAttemptAt: row.next_attempt_at,
});

const UNSENT = "state != 'sent'";
const MAKE_DUE = `UPDATE mail SET state = 'waiting', next_attempt_at = ? WHERE ${UNSENT}`;

export function mailTable({ sqlite }: Connection) {
  const insert = sqlite.prepare(
    `INSERT INTO mail (kind, record_id, label, revision, state, attempts, created_at, next_attempt_at)
     VALUES (?, ?, ?, ?, 'waiting', 0, ?, ?)`,
  );
  const earliest = sqlite.prepare<[], QueuedMail>(
    `SELECT * FROM mail WHERE ${UNSENT} AND next_attempt_at IS NOT NULL ORDER BY next_attempt_at, id LIMIT 1`,
  );
  const unsent = sqlite.prepare<[], number>(`SELECT count(*) FROM mail WHERE ${UNSENT}`).pluck();
  const attempted = sqlite.prepare(
    `UPDATE mail SET state = ?, last_error = ?, next_attempt_at = ?, delivered_to = ?, attempts = attempts + 1
     WHERE id = ?`,
  );
  const postpone = sqlite.prepare(
    `UPDATE mail SET next_attempt_at = @until WHERE ${UNSENT} AND next_attempt_at < @until AND delivered_to = @to`,
  );
  const hastenOne = sqlite.prepare(`${MAKE_DUE} AND id = ?`);
  const hastenAll = sqlite.prepare(MAKE_DUE);
  const drop = sqlite.prepare(`DELETE FROM mail WHERE id = ? AND ${UNSENT}`);

  return {
    add: (kind: MailEntry['kind'], recordId: string, label: string, now: string, revision: number | null = null) =>
      insert.run(kind, recordId, label, revision, now, now),
    earliest: () => earliest.get(),
    unsent: () => unsent.get() ?? 0,
    markSent: (id: number) => attempted.run('sent', null, null, '[]', id),
    /** With no `nextAttemptAt`, it waits for staff or a restart. */
    markFailed: (id: number, error: string, nextAttemptAt: string | null, deliveredTo: string[]) =>
      attempted.run('failed', error, nextAttemptAt, JSON.stringify(deliveredTo), id),
    /** Holds back every message that has reached just these addresses. */
    postpone: (deliveredTo: string[], until: string) => postpone.run({ to: JSON.stringify(deliveredTo), until }),
    /** Makes one unsent message due, or all of them. */
    hasten: (now: string, id?: string) => (id === undefined ? hastenAll.run(now) : hastenOne.run(now, id)).changes,
    remove: (id: number | string) => drop.run(id).changes,
  };
}

interface MailPage {
  page: number;
  perPage: number;
  order: 'asc' | 'desc';
  /** With none, all that is not sent yet. */
  state?: MailEntry['state'];
}

export async function findMail(
  { query }: Connection,
  { page, perPage, order, state }: MailPage,
): Promise<ListReply<MailEntry>> {
  const all = query.selectFrom('mail');
  const rows = state ? all.where('state', '=', state) : all.where(sql.raw<boolean>(UNSENT));
  const shown = rows
    .selectAll()
    .orderBy('id', order)
    .limit(perPage)
    .offset((page - 1) * perPage);
  const { total } = await rows.select(sql<number>`count(*)`.as('total')).executeTakeFirstOrThrow();
  return { data: (await shown.execute()).map(mailEntryOf), total };
}
