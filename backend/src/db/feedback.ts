import type { InboxFeedback, StaffFeedback } from '@doors/domain';
import type { Connection } from './connection';
import type { FeedbackRow } from './tables';

type NewFeedbackRow = Omit<FeedbackRow, 'handled_at'>;

export const staffFeedbackOf = (row: Pick<FeedbackRow, 'body' | 'handled_at'>): InboxFeedback => ({
  ...(JSON.parse(row.body) as StaffFeedback),
  handled: row.handled_at !== null,
  handledAt: row.handled_at,
});

export function feedbackTable({ sqlite }: Connection) {
  const byId = sqlite.prepare<[string], FeedbackRow>('SELECT * FROM feedback WHERE id = ?');
  const insert = sqlite.prepare<NewFeedbackRow>(
    `INSERT INTO feedback (id, fingerprint, topic, created_at, search_text, body)
     VALUES (@id, @fingerprint, @topic, @created_at, @search_text, @body)`,
  );
  const setHandledAt = sqlite.prepare<[string | null, string]>('UPDATE feedback SET handled_at = ? WHERE id = ?');
  const unhandled = sqlite.prepare<[], { total: number; complaints: number }>(
    `SELECT count(*) AS total, count(*) FILTER (WHERE topic = 'complaint') AS complaints
     FROM feedback WHERE handled_at IS NULL`,
  );
  return {
    find: (id: string) => byId.get(id),
    insert: (row: NewFeedbackRow) => insert.run(row),
    setHandledAt: (id: string, at: string | null) => setHandledAt.run(at, id),
    countUnhandled: () => unhandled.get() ?? { total: 0, complaints: 0 },
  };
}
