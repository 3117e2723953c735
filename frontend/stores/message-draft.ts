import { formatPhone, isEmail } from '@doors/domain';
import { updateShopper } from './shopper';
import type { Shopper } from './shopper-schema';

export type MessageDraft = NonNullable<Shopper['messageDraft']>;

/** `contact` is a checked phone or e-mail address. Whatever is left out stays as the order form has it. */
export interface Sender {
  name?: string;
  contact?: string;
}

/** Keeps an unsent message, and its sender's details for both forms. */
export const saveMessageDraft = (messageDraft: MessageDraft | null, { name, contact }: Sender) =>
  updateShopper((shopper) => ({
    ...shopper,
    messageDraft,
    draft: {
      ...shopper.draft,
      ...(name && { customerName: name }),
      ...(contact && (isEmail(contact) ? { email: contact } : { phone: formatPhone(contact) })),
    },
  }));
