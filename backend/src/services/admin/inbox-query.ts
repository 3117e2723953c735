import { calendarDate, FEEDBACK_TOPICS, foldText, normalisePhone, SERVER_STATUSES, z } from '@doors/domain';
import { parseOrThrow } from '../../http-error';
import { flag, listQuerySchema } from './list-query';

const DEFAULT_PAGE_SIZE = 100;

const inboxQuerySchema = listQuerySchema.extend({
  sort: z.literal('createdAt').optional(),
  order: z.enum(['asc', 'desc']).default('desc'),
  from: calendarDate.optional(),
  to: calendarDate.optional(),
  status: z.enum(SERVER_STATUSES).optional(),
  topic: z.enum(FEEDBACK_TOPICS).optional(),
  handled: flag.optional(),
});

const ORDER_NUMBER = /(?<![\d+])[0-6]\d[01]\d[0-3]\d-\d{4,}/;
const NUMBER_LABEL = /(?<=^| )(?:заказ|order|номер|тел|телефон|tel|phone)[ .:№#]*(?=[+(\d])/g;
/** An e-mail address; figures with whatever is typed between them; a word. */
const TERM = /[^\s<>,;:]*@[^\s<>,;]*|(?<figures>\+?\d(?:[\d ().-]*\d)?(?![\p{L}\d]))|[\p{L}\d][^\s,;:()]*/gu;
const PHONE_DIGITS = 11;

/** Figures may be part of a phone number or of an order number. */
function spellingsOf(figures: string): string[] {
  const digits = figures.replace(/\D/g, '');
  const phone = normalisePhone(figures);
  // Ten digits could also be an order number; with its country code, it is a phone for certain.
  if (phone && digits.length === PHONE_DIGITS) return [phone];
  const asPhone = digits.replace(/^8(?=\d{3})/, '+7');
  const asNumber = digits.replace(/^\d{6}(?=\d)/, '$&-');
  return [...new Set([digits, asPhone, asNumber])];
}

/** Each term of a search, in the spellings that it may have in the search text. */
function termsOf(q: string): string[][] {
  const text = foldText(q).replace(/\p{Pd}/gu, '-');
  // A whole number says it all, so the subject of an e-mail can be pasted as it is.
  const [number] = ORDER_NUMBER.exec(text) ?? [];
  if (number) return [spellingsOf(number)];
  const terms = [...text.replace(NUMBER_LABEL, '').matchAll(TERM)].map((term) =>
    term.groups?.figures ? spellingsOf(term[0]) : [term[0].replace(/\.$/, '')],
  );
  return terms.length > 0 || text === '' ? terms : [[text]];
}

const moscowTime = (day: string | undefined, time: string) => day && new Date(`${day}T${time}+03:00`).toISOString();

/** `from` and `to` are Moscow days, both included. */
export function readInboxQuery(rawQuery: unknown) {
  const { q, from, to, page, perPage = DEFAULT_PAGE_SIZE, ...rest } = parseOrThrow(inboxQuerySchema, rawQuery);
  return {
    ...rest,
    offset: (page - 1) * perPage,
    limit: perPage,
    terms: termsOf(q),
    earliest: moscowTime(from, '00:00:00.000'),
    latest: moscowTime(to, '23:59:59.999'),
  };
}
