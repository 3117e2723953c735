import {
  contactHref,
  formatPhone,
  formatRoubles,
  isEmail,
  itemPrice,
  lineSheet,
  lineTotal,
  type Diagram,
  type Language,
  type LineSheet,
  type PricedItem,
  type SheetAmount,
} from '@doors/domain';
import { MAIL_WORDS } from './words';

export interface Fact {
  label: string;
  value: string;
  href?: string;
}

export interface LetterItem extends Pick<LineSheet, 'title' | 'facts' | 'plan'> {
  source: PricedItem;
  /** A door's parts and fittings, each with its price. */
  amounts: Fact[];
  /** What needs attention: something unknown, a misfit or a change. */
  notes: string[];
  /** "2 × 13,500 ₽" and what that comes to. */
  sum: Fact;
}

/** What an e-mail says, as plain text. Its HTML and its text part are both made from this. */
export interface Letter {
  language: Language;
  to: 'staff' | string[];
  replyTo: 'staff' | string[];
  subject: string;
  heading: string;
  date: string;
  facts: Fact[];
  drawing: { title: string; diagram: Diagram } | null;
  items: LetterItem[];
  adjustments: Fact[];
  total: Fact | null;
  /** They go under the total, or under the facts if there is none. */
  notes: string[];
  link: { label: string; href: string } | null;
}

export const fact = (label: string, value: string | null | undefined): Fact[] => (value ? [{ label, value }] : []);

export function contactFact(contact: string | null, language: Language): Fact[] {
  if (!contact) return [];
  const { email, phone } = MAIL_WORDS[language];
  return [{ label: isEmail(contact) ? email : phone, value: formatPhone(contact), href: contactHref(contact) }];
}

export const amountFacts = (amounts: SheetAmount[], language: Language): Fact[] =>
  amounts.map(({ label, article, amount }) => ({
    label: article ? `${label}, ${MAIL_WORDS[language].shortArticle(article)}` : label,
    value: formatRoubles(amount, language),
  }));

export function letterItem(line: PricedItem & { quantity: number }, notes: string[], language: Language): LetterItem {
  const { title, facts, plan, parts, fittings, unknown } = lineSheet(line, language);
  return {
    source: line,
    title,
    facts,
    plan,
    amounts: amountFacts([...parts, ...fittings], language),
    notes: [...notes, unknown].filter(Boolean),
    sum: {
      label: `${line.quantity} × ${formatRoubles(itemPrice(line), language)}`,
      value: formatRoubles(lineTotal(line), language),
    },
  };
}

export function moscowMoment(iso: string, language: Language): string {
  const { locale, moscowTime } = MAIL_WORDS[language];
  const style = { dateStyle: 'long', timeStyle: 'short', timeZone: 'Europe/Moscow' } as const;
  return `${new Date(iso).toLocaleString(locale, style)} (${moscowTime})`;
}

export const adminLink = (list: string, id: string, language: Language, publicUrl: string) => ({
  label: MAIL_WORDS[language].open,
  href: `${publicUrl}/admin#/${list}/${id}`,
});
