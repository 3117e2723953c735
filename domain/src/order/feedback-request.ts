import { timestamp, uuid } from '../fields';
import { projectAttachmentSchema } from '../systems/project';
import { z } from '../validation';
import { personName, textOfLength } from './contact';
import { askedOrderNumber, FEEDBACK_TOPICS } from './feedback';
import { shopperContact } from './phone';

export const feedbackFormSchema = z.object({
  topic: z.enum(FEEDBACK_TOPICS),
  name: personName,
  contact: shopperContact,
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
