import { PhoneNumber } from '../libphonenumber';
import { RUSSIAN_PLAN } from '../phone-plan';
import { z } from '../validation';
import { isEmail, normalisePhone } from './contact';

const isInUse = (phone: string) => new PhoneNumber(phone, RUSSIAN_PLAN).isValid();

/** True for a whole Russian number whose code is in use. */
export function isCallable(typed: string): boolean {
  const phone = normalisePhone(typed);
  if (!phone || !isInUse(phone)) return false;
  // `8 (343) 123-45-6` is Yekaterinburg with a digit missing, although 834 is a code too.
  const hasPrefixApart = /^\D*8\D/.test(typed) && typed.replace(/\D/g, '').length === 10;
  return !(hasPrefixApart && isInUse(`+7${phone.slice(3)}0`));
}

export const shopperPhone = z
  .string()
  .refine(isCallable, 'phone_invalid')
  .overwrite((typed) => normalisePhone(typed) ?? typed);

export const shopperContact = z
  .string()
  .trim()
  .refine((text) => isEmail(text) || isCallable(text), 'contact_invalid')
  .overwrite((text) => normalisePhone(text) ?? text);
