import { isEmail, z } from '@doors/domain';

export const count = (max: number) => z.string().trim().regex(/^\d+$/).transform(Number).pipe(z.int().max(max));

const urlWith = (protocol: RegExp) =>
  z
    .string()
    .trim()
    .refine((text) => URL.canParse(text) && protocol.test(new URL(text).protocol) && new URL(text).hostname !== '');

export const siteUrl = urlWith(/^https?:$/)
  .pipe(z.string().refine((text) => new URL(text).href === `${new URL(text).origin}/`))
  .transform((text) => new URL(text).origin);

/** A `#` can only be part of the password. A bare `/` or `?` there would turn the user name into the host. */
export const smtpUrl = z
  .string()
  .transform((text) => text.replaceAll('#', '%23'))
  .pipe(urlWith(/^smtps?:$/).refine((text) => !/\/\/.*[/?].*@/.test(text)));

const list = z.string().transform((text) => text.split(/[\s,;]+/).filter(Boolean));

export const addresses = list.pipe(z.array(z.string().refine(isEmail)).min(1));

/** Android wants pairs of capitals with colons between them. Some tools print a fingerprint without. */
const fingerprint = z
  .string()
  .regex(/^([\da-f]{2}:?){31}[\da-f]{2}$/i)
  .transform((text) => text.toUpperCase().replace(/(\w\w):?(?!$)/g, '$1:'));

export const fingerprints = list.pipe(z.array(fingerprint).min(1));

export const word = z.string().trim().toLowerCase();
export const proxies = z.union([count(20), word.pipe(z.enum(['off', 'false'])).transform(() => 0)]);

export const hostName = word.regex(/^([\w.-]+|[\da-f.]*:[\da-f.]*:[\da-f:.]*)$/);
export const appleAppId = z
  .string()
  .trim()
  .regex(/^[A-Z\d]{10}(\.[A-Za-z\d-]+)+$/);
export const androidPackage = z
  .string()
  .trim()
  .regex(/^[a-z]\w*(\.[a-z]\w*)+$/i);
