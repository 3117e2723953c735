import type { StaffFeedback } from '@doors/domain';
import type { Connection } from './connection';
import type { FeedbackRow } from './tables';

export const staffFeedbackOf = (row: Pick<FeedbackRow, 'body'>) => JSON.parse(row.body) as StaffFeedback;

export function feedbackTable({ sqlite }: Connection) {
  const byId = sqlite.prepare<[string], FeedbackRow>('SELECT * FROM feedback WHERE id = ?');
  const insert = sqlite.prepare<FeedbackRow>(
    `INSERT INTO feedback (id, fingerprint, topic, created_at, search_text, body)
     VALUES (@id, @fingerprint, @topic, @created_at, @search_text, @body)`,
  );
  return { find: (id: string) => byId.get(id), insert: (row: FeedbackRow) => insert.run(row) };
}
