import { z, type FieldCode } from '../validation';

/** `+7` and ten digits, or null. Ten bare digits are a number without its country code, even if they start with 8. */
export function normalisePhone(typed: string): string | null {
  // Contact apps wrap a copied number in direction marks.
  const compact = typed.replace(/[\s().\-\u2010-\u2015\u2212\u200b-\u200f\u202a-\u202e\u2066-\u2069]/g, '');
  const digits = /^(?:\+7|[78])?(\d{10})$/.exec(compact)?.[1];
  return digits ? `+7${digits}` : null;
}

/** `+7 812 123-45-67`, for a number that `normalisePhone` gave. */
export const formatPhone = (phone: string) => phone.replace(/^\+7(\d{3})(\d{3})(\d\d)(\d\d)$/, '+7 $1 $2-$3-$4');

/** Any script is allowed, since `.рф` addresses exist; nothing that could end or split a header is. */
const EMAIL = /^[^\s@<>()[\]\\,;:"\p{Cc}]{1,64}@(?:[^\s@<>()[\]\\,;:".\p{Cc}]+\.)+[^\s@<>()[\]\\,;:".\p{Cc}]{2,}$/u;
export const isEmail = (text: string) => text.length <= 254 && EMAIL.test(text);

/** A link that calls or writes. An address is encoded, so that a ? in it cannot add a subject or a copy. */
export const contactHref = (contact: string) =>
  isEmail(contact)
    ? `mailto:${new URLSearchParams({ to: contact }).toString().slice('to='.length).replace('%40', '@')}`
    : `tel:${contact}`;

/** Text whose length, in characters after trimming, lies within the bounds. */
export const textOfLength = (min: number, max: number, code: FieldCode) =>
  z
    .string()
    .trim()
    .refine((text) => {
      const length = text.length > 2 * max ? Infinity : [...text].length;
      return length >= min && length <= max;
    }, code);

export const personName = textOfLength(2, 60, 'name_length');

/** Checks the shape alone, so that a stored or sample number always reads. What a shopper types takes `shopperPhone`. */
export const phoneField = z
  .string()
  .refine((typed) => normalisePhone(typed) !== null, 'phone_invalid')
  .overwrite((typed) => normalisePhone(typed) ?? typed);

export const optionalEmail = z
  .string()
  .trim()
  .refine((text) => text === '' || isEmail(text), 'email_invalid')
  .nullish()
  .transform((text) => text || null);
