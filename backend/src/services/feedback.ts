import { foldText, receiveProject, z, type InboxFeedback, type StaffFeedback } from '@doors/domain';
import { feedbackRequestSchema } from '@doors/domain/src/forms';
import type { Connection } from '../db/connection';
import { feedbackTable, staffFeedbackOf } from '../db/feedback';
import { mailTable } from '../db/mail';
import { parseOrThrow } from '../http-error';
import { found } from './admin/checks';
import type { CatalogService } from './catalog';
import { feedbackFingerprint } from './fingerprints';
import { findRepeated, type Accepted } from './repeats';

export type FeedbackService = ReturnType<typeof feedbackService>;

type Receipt = Pick<StaffFeedback, 'id' | 'status'>;

const updateSchema = z.object({ handled: z.boolean().optional() });

export function feedbackService(db: Connection, catalog: CatalogService, onMail: () => void) {
  const feedback = feedbackTable(db);
  const mail = mailTable(db);

  function store(body: unknown): Accepted<Receipt> {
    const earlier = findRepeated(body, feedback.find, feedbackFingerprint);
    if (earlier) return { receipt: { id: earlier.id, status: 'sent' }, isNew: false };
    const request = parseOrThrow(feedbackRequestSchema, body);
    const { id, topic, name, contact, orderNumber } = request;
    const at = new Date().toISOString();
    const doorSystems = catalog.list('doorSystems').filter(({ hidden }) => !hidden);
    const project = receiveProject(request.attachment, { doorSystems, settings: catalog.settings }, catalog.index);
    const stored: StaffFeedback = { ...request, ...project, createdAt: at, status: 'sent' };
    feedback.insert({
      id,
      fingerprint: feedbackFingerprint(body),
      topic,
      created_at: at,
      search_text: `${foldText(name)}\n${foldText(contact)}\n${orderNumber ?? ''}`,
      body: JSON.stringify(stored),
    });
    mail.add('feedback', id, name, at);
    return { receipt: { id, status: 'sent' }, isNew: true };
  }

  function find(id: string): InboxFeedback | undefined {
    const row = feedback.find(id);
    return row && staffFeedbackOf(row);
  }

  return {
    /** Resolves once the message and its e-mail are on the disk. */
    async receive(body: unknown): Promise<Accepted<Receipt>> {
      const accepted = await db.commit(() => store(body));
      if (accepted.isNew) onMail();
      return accepted;
    },

    /** Marks a message as handled, or as new again. */
    update: (id: string, body: unknown) =>
      db.commit((): InboxFeedback => {
        const message = found(find(id));
        const { handled = message.handled } = parseOrThrow(updateSchema, body);
        const handledAt = handled ? (message.handledAt ?? new Date().toISOString()) : null;
        feedback.setHandledAt(id, handledAt);
        return { ...message, handled, handledAt };
      }),

    countUnhandled: feedback.countUnhandled,
    find,
  };
}
