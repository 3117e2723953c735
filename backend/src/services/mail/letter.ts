import {
  formatMm,
  formatPhone,
  formatRoubles,
  formatSize,
  isEmail,
  lineTotal,
  OPTION_KINDS,
  pricePartLabel,
  TERMS,
  type Language,
  type Measurements,
  type PricedItem,
  type ProjectAttachment,
  type StaffFeedback,
  type StaffOrder,
} from '@doors/domain';
import { MAIL_WORDS } from './words';

export interface Fact {
  label: string;
  value: string;
  href?: string;
}

export interface LetterItem {
  source: PricedItem;
  /** A door's size. */
  detail: string;
  parts: Fact[];
  /** "2 × 13,500 ₽" and what that comes to. */
  sum: Fact;
}

/** What an e-mail says, as plain text. Its HTML and its text part are both made from this. */
export interface Letter {
  language: Language;
  subject: string;
  heading: string;
  received: string;
  facts: Fact[];
  items: LetterItem[];
  total: Fact | null;
  notice: string | null;
  link: { label: string; href: string };
  replyTo: string | null;
}

const fact = (label: string, value: string | null | undefined): Fact[] => (value ? [{ label, value }] : []);

function contactFact(contact: string | null, language: Language): Fact[] {
  if (!contact) return [];
  const { email, phone } = MAIL_WORDS[language];
  // Encoded, so that a ? in an address cannot add a subject or a copy to the manager's reply.
  const mailto = `mailto:${encodeURIComponent(Buffer.from(contact).toString()).replace('%40', '@')}`;
  return isEmail(contact)
    ? [{ label: email, value: contact, href: mailto }]
    : [{ label: phone, value: formatPhone(contact), href: `tel:${contact}` }];
}

function itemOf(source: PricedItem, quantity: number, language: Language): LetterItem {
  const words = MAIL_WORDS[language];
  const { door, unitPrice } = source;
  const sum = {
    label: `${quantity} × ${formatRoubles(unitPrice, language)}`,
    value: formatRoubles(lineTotal({ ...source, quantity }), language),
  };
  if (!door) return { source, detail: '', parts: [], sum };

  const omitted = OPTION_KINDS.filter((kind) => !door.parts.some((part) => part.kind === kind));
  const detail = [
    formatSize(door.choice, language) + (door.choice.isCustomSize ? `, ${words.customSize}` : ''),
    ...omitted.map((kind) => `${TERMS[language].optionKind[kind]}: ${words.none}`),
  ].join(' · ');
  const parts = door.parts.map((part) => ({
    label: pricePartLabel(part, language),
    value: formatRoubles(part.amount, language),
  }));
  return { source, detail, parts, sum };
}

function frameOf(list: string, record: { id: string; createdAt: string }, language: Language, publicUrl: string) {
  const words = MAIL_WORDS[language];
  const time = new Date(record.createdAt).toLocaleString(language === 'ru' ? 'ru-RU' : 'en-GB', {
    dateStyle: 'long',
    timeStyle: 'short',
    timeZone: 'Europe/Moscow',
  });
  const link = { label: words.open, href: `${publicUrl}/admin#/${list}/${record.id}` };
  return { language, received: `${time} (${words.moscowTime})`, link };
}

export function orderLetter(order: StaffOrder, language: Language, publicUrl: string): Letter {
  const words = MAIL_WORDS[language];
  const heading = words.order(order.number);
  const total = formatRoubles(order.total, language);
  return {
    ...frameOf('orders', order, language, publicUrl),
    subject: `${heading} · ${total} · ${order.customerName}`,
    heading,
    facts: [
      ...fact(words.name, order.customerName),
      ...contactFact(order.phone, language),
      ...contactFact(order.email, language),
      ...fact(words.city, TERMS[language].city[order.city]),
      ...fact(words.fulfilment, TERMS[language].fulfilment[order.fulfilment]),
      ...fact(words.address, order.address),
      ...fact(words.comment, order.comment),
    ],
    items: order.lines.map((line) => itemOf(line, line.quantity, language)),
    total: { label: words.total, value: total },
    notice: order.shownTotal === order.total ? null : words.shownTotal(formatRoubles(order.shownTotal, language)),
    replyTo: order.email,
  };
}

function projectFacts({ systemName, measurements, door }: ProjectAttachment, priced: boolean, language: Language) {
  const words = MAIL_WORDS[language];
  const measured = Object.entries(measurements) as [keyof Measurements, number | null][];
  return [
    ...fact(words.system, systemName),
    ...measured.flatMap(([key, mm]) =>
      mm === null ? [] : fact(TERMS[language].measurement[key], formatMm(mm, language)),
    ),
    ...fact(words.door, door && (priced ? door.name : words.doorGone(door.name, formatSize(door.choice, language)))),
  ];
}

export function feedbackLetter(feedback: StaffFeedback, language: Language, publicUrl: string): Letter {
  const words = MAIL_WORDS[language];
  const { attachment, contact, doorItem } = feedback;
  const heading = TERMS[language].topic[feedback.topic];
  return {
    ...frameOf('feedback', feedback, language, publicUrl),
    subject: [heading, attachment?.systemName, feedback.name].filter(Boolean).join(' · '),
    heading,
    facts: [
      ...fact(words.name, feedback.name),
      ...contactFact(contact, language),
      ...fact(words.message, feedback.message),
      ...(attachment ? projectFacts(attachment, doorItem !== null, language) : []),
    ],
    items: doorItem ? [itemOf(doorItem, 1, language)] : [],
    total: null,
    notice: null,
    replyTo: isEmail(contact) ? contact : null,
  };
}
