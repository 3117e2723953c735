import {
  changeText,
  compareLines,
  formatRoubles,
  fulfilmentFacts,
  itemTitle,
  lineWarnings,
  versionBefore,
  type Allowances,
  type Language,
  type StaffOrder,
} from '@doors/domain';
import { adminLink, amountFacts, contactFact, fact, letterItem, moscowMoment, type Letter } from './letter';
import { MAIL_WORDS } from './words';

/** Tells staff of a new order. It shows the order as it was sent, however long the e-mail has waited. */
export function orderLetter(current: StaffOrder, gaps: Allowances, language: Language, publicUrl: string): Letter {
  const order = { ...current, ...current.original };
  const words = MAIL_WORDS[language];
  const heading = words.order(order.number);
  const total = formatRoubles(order.total, language);
  return {
    language,
    to: 'staff',
    replyTo: current.email ? [current.email] : [],
    subject: `${heading} · ${total} · ${order.customerName}`,
    heading,
    date: moscowMoment(order.createdAt, language),
    facts: [
      ...fact(words.name, order.customerName),
      ...contactFact(order.phone, language),
      ...contactFact(order.email, language),
      ...fulfilmentFacts(order, language),
      ...fact(words.comment, order.comment),
    ],
    drawing: null,
    items: order.lines.map((line) => letterItem(line, lineWarnings(line, gaps, language), language)),
    adjustments: [],
    total: { label: words.total, value: total },
    notes: [
      ...(order.shownTotal === order.total ? [] : [words.shownTotal(formatRoubles(order.shownTotal, language))]),
      ...(current.original ? [words.changedSince] : []),
    ],
    link: adminLink('orders', order.id, language, publicUrl),
  };
}

/** Tells a shopper of an order's nth revision, counted from 1, in the language that they ordered in. */
export function revisionLetter(order: StaffOrder, nth: number, fallback: Language): Letter | undefined {
  const revision = order.revisions[nth - 1];
  if (!revision || !order.email) return undefined;
  const language = order.language ?? fallback;
  const words = MAIL_WORDS[language];
  const heading = words.revised(order.number);
  const total = formatRoubles(revision.total, language);
  // Changes are marked against what the shopper last had by e-mail, or else against what they sent.
  const lastMailed = order.revisions.slice(0, nth - 1).findLastIndex((earlier) => earlier.emailShopper);
  const compared = compareLines(versionBefore(order, lastMailed + 1).lines, revision.lines, language);
  const day = (date: string) => new Date(date).toLocaleDateString(words.locale, { dateStyle: 'long', timeZone: 'UTC' });
  return {
    language,
    to: [order.email],
    replyTo: 'staff',
    subject: `${heading} · ${total}`,
    heading,
    date: moscowMoment(revision.at, language),
    facts: [
      ...fact(words.fromManager, revision.message),
      ...fact(words.readyOn, revision.readyOn && day(revision.readyOn)),
      ...fulfilmentFacts(order, language),
    ],
    drawing: null,
    items: compared
      .filter(({ state }) => state !== 'removed')
      .map(({ line, state, changes }) => {
        const notes = state === 'added' ? [words.change.added] : changes.map((change) => changeText(change, language));
        return letterItem(line, notes, language);
      }),
    adjustments: amountFacts(revision.adjustments, language),
    total: { label: words.total, value: total },
    notes: compared
      .filter(({ state }) => state === 'removed')
      .map(({ line }) => `${words.change.removed}: ${itemTitle(line)}`),
    link: null,
  };
}
