import { uuid } from '../fields';
import type { ReceivedProject } from '../systems/received-project';
import { z } from '../validation';
import type { FeedbackRequest } from './feedback-request';

export type { FeedbackForm, FeedbackRequest } from './feedback-request';

export const FEEDBACK_TOPICS = ['question', 'custom_project', 'door_system', 'complaint'] as const;
export type FeedbackTopic = (typeof FEEDBACK_TOPICS)[number];

/** Loose enough for any number that the server gives, and safe in an e-mail's subject. */
export const askedOrderNumber = z.string().regex(/^[\w-]{1,40}$/);

export const feedbackReceiptSchema = z.object({ id: uuid, status: z.literal('sent') });

/** Feedback as staff see it. */
export interface StaffFeedback extends FeedbackRequest, ReceivedProject {
  status: 'sent';
}
