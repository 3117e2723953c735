import { foldText, quoteItem, type FeedbackRequest, type PricedItem, type StaffFeedback } from '@doors/domain';
import type { Connection } from '../db/connection';
import { feedbackTable, staffFeedbackOf } from '../db/feedback';
import { mailTable } from '../db/mail';
import type { CatalogService } from './catalog';
import { fingerprintOf, requireRepeat, type Accepted } from './repeats';

export type FeedbackService = ReturnType<typeof feedbackService>;

export function feedbackService(db: Connection, catalog: CatalogService, onMail: () => void) {
  const feedback = feedbackTable(db);
  const mail = mailTable(db);

  /** A door that has left the catalog is no reason to refuse a message. */
  function attachedDoor({ attachment }: FeedbackRequest): PricedItem | null {
    if (!attachment?.door) return null;
    const quote = quoteItem({ type: 'door', designSnapshot: attachment.door.choice, productId: null }, catalog.index);
    return quote.ok ? quote.item : null;
  }

  function storeIfNew(request: FeedbackRequest): boolean {
    const fingerprint = fingerprintOf(request);
    const earlier = feedback.find(request.id);
    if (earlier) {
      requireRepeat(earlier, fingerprint);
      return false;
    }
    const at = new Date().toISOString();
    const body: StaffFeedback = { ...request, createdAt: at, status: 'sent', doorItem: attachedDoor(request) };
    feedback.insert({
      id: request.id,
      fingerprint,
      topic: request.topic,
      created_at: at,
      search_text: `${foldText(request.name)}\n${foldText(request.contact)}`,
      body: JSON.stringify(body),
    });
    mail.add('feedback', request.id, request.name, at);
    return true;
  }

  return {
    /** Resolves once the message and its e-mail are on the disk. */
    async receive(request: FeedbackRequest): Promise<Accepted<Pick<StaffFeedback, 'id' | 'status'>>> {
      const isNew = await db.commit(() => storeIfNew(request));
      if (isNew) onMail();
      return { receipt: { id: request.id, status: 'sent' }, isNew };
    },

    find(id: string): StaffFeedback | undefined {
      const row = feedback.find(id);
      return row && staffFeedbackOf(row);
    },
  };
}
