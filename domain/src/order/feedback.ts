import { timestamp, uuid } from '../fields';
import { projectAttachmentSchema } from '../systems/project';
import { z } from '../validation';
import { personName, phoneOrEmail, textOfLength } from './contact';
import type { PricedItem } from './lines';

export const FEEDBACK_TOPICS = ['question', 'custom_project', 'door_system', 'complaint'] as const;
export type FeedbackTopic = (typeof FEEDBACK_TOPICS)[number];

/** Loose enough for any number that the server gives, and safe in an e-mail's subject. */
export const askedOrderNumber = z.string().regex(/^[\w-]{1,40}$/);

export const feedbackFormSchema = z.object({
  topic: z.enum(FEEDBACK_TOPICS),
  name: personName,
  contact: phoneOrEmail,
  message: textOfLength(10, 2000, 'message_length'),
  /** The order that the message asks about. */
  orderNumber: askedOrderNumber.nullish(),
});
export type FeedbackForm = z.infer<typeof feedbackFormSchema>;

export const feedbackRequestSchema = feedbackFormSchema.extend({
  id: uuid,
  createdAt: timestamp,
  attachment: projectAttachmentSchema.nullable().default(null),
});
export type FeedbackRequest = z.infer<typeof feedbackRequestSchema>;

export const feedbackReceiptSchema = z.object({ id: uuid, status: z.literal('sent') });

/** Feedback as staff see it. `doorItem` is the attached door as the catalog had it on arrival, if it did. */
export interface StaffFeedback extends FeedbackRequest {
  status: 'sent';
  doorItem: PricedItem | null;
}
