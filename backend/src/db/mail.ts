import type { MailEntry } from '@doors/domain';
import type { Connection } from './connection';
import type { MailRow } from './tables';

export interface QueuedMail extends MailRow {
  /** Which of its order's revisions a `revision` e-mail tells of. */
  revision: number | null;
  /** JSON: the addresses that have it already. */
  delivered_to: string;
  next_attempt_at: string;
}

export const mailEntryOf = (row: MailRow): MailEntry => ({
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

const UNSENT = 'next_attempt_at IS NOT NULL';

export function mailTable({ sqlite }: Connection) {
  const insert = sqlite.prepare(
    `INSERT INTO mail (kind, record_id, label, revision, state, attempts, created_at, next_attempt_at)
     VALUES (?, ?, ?, ?, 'waiting', 0, ?, ?)`,
  );
  const earliest = sqlite.prepare<[], QueuedMail>(
    `SELECT * FROM mail WHERE ${UNSENT} ORDER BY next_attempt_at, id LIMIT 1`,
  );
  const unsent = sqlite.prepare<[], number>(`SELECT count(*) FROM mail WHERE ${UNSENT}`).pluck();
  const attempted = sqlite.prepare(
    'UPDATE mail SET state = ?, last_error = ?, next_attempt_at = ?, attempts = attempts + 1 WHERE id = ?',
  );
  const hastenOne = sqlite.prepare(`UPDATE mail SET next_attempt_at = ? WHERE id = ? AND ${UNSENT}`);
  const hastenAll = sqlite.prepare('UPDATE mail SET next_attempt_at = @now WHERE next_attempt_at > @now');
  const drop = sqlite.prepare('DELETE FROM mail WHERE id = ?');

  return {
    add: (kind: MailEntry['kind'], recordId: string, label: string, now: string, revision: number | null = null) =>
      insert.run(kind, recordId, label, revision, now, now),
    earliest: () => earliest.get(),
    unsent: () => unsent.get() ?? 0,
    markSent: (id: number) => attempted.run('sent', null, null, id),
    markFailed: (id: number, error: string, nextAttemptAt: string) => attempted.run('failed', error, nextAttemptAt, id),
    /** Makes one unsent message due, or all of them. */
    hasten: (now: string, id?: string) => (id === undefined ? hastenAll.run({ now }) : hastenOne.run(now, id)).changes,
    remove: (id: number) => drop.run(id),
  };
}
