import { doorChoiceSchema } from '../door/choice';
import { millimetres, recordId, shortText, timestamp, uuid } from '../fields';
import { z } from '../validation';
import { personName, phoneOrEmail, textOfLength } from './contact';
import type { PricedItem } from './lines';

export const FEEDBACK_TOPICS = ['question', 'custom_project', 'door_system', 'complaint'] as const;
export type FeedbackTopic = (typeof FEEDBACK_TOPICS)[number];

const measured = millimetres.nullable().default(null);

/** What the shopper has measured of the wall opening. */
export const measurementsSchema = z.object({
  widthMm: measured,
  heightMm: measured,
  wallThicknessMm: measured,
  freeWallMm: measured,
});
export type Measurements = z.infer<typeof measurementsSchema>;

/** Names travel with the ids, so that a request still reads after the catalog has changed. */
export const projectAttachmentSchema = z.object({
  systemId: recordId,
  systemName: shortText,
  measurements: measurementsSchema.prefault({}),
  door: z.object({ name: shortText, choice: doorChoiceSchema }).nullable().default(null),
});
export type ProjectAttachment = z.infer<typeof projectAttachmentSchema>;

export const feedbackFormSchema = z.object({
  topic: z.enum(FEEDBACK_TOPICS),
  name: personName,
  contact: phoneOrEmail,
  message: textOfLength(10, 2000, 'message_length'),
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
