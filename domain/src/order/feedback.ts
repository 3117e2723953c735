import { uuid } from '../fields';
import { z } from '../validation';
import type { FeedbackRequest } from './feedback-request';
import type { PricedItem } from './lines';

export type { FeedbackForm, FeedbackRequest } from './feedback-request';

export const FEEDBACK_TOPICS = ['question', 'custom_project', 'door_system', 'complaint'] as const;
export type FeedbackTopic = (typeof FEEDBACK_TOPICS)[number];

/** Loose enough for any number that the server gives, and safe in an e-mail's subject. */
export const askedOrderNumber = z.string().regex(/^[\w-]{1,40}$/);

export const feedbackReceiptSchema = z.object({ id: uuid, status: z.literal('sent') });

/** Feedback as staff see it. `doorItem` is the attached door as the catalog priced it on arrival, if it could. */
export interface StaffFeedback extends FeedbackRequest {
  status: 'sent';
  doorItem: PricedItem | null;
}
