import type { Fact, Letter, LetterItem } from './letter';

export const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;

/** Further lines are indented, so that a shopper's text cannot pass for one of the letter's own lines. */
const indented = (text: string) => text.replace(LINE_BREAK, '\n      ');

export const factLine = ({ label, value }: Fact) => `${label}: ${value}`;
const amountLine = ({ label, value }: Fact) => `${label} — ${value}`;

const block = (lines: string[], between = '\n') => lines.map(indented).join(between);

const itemBlock = ({ title, facts, amounts, sum, notes }: LetterItem, at: number) =>
  block(
    [
      `${at + 1}. ${title}`,
      ...facts.map(factLine),
      ...amounts.map(amountLine),
      `${sum.label} = ${sum.value}`,
      ...notes,
    ],
    '\n   ',
  );

export const letterText = ({ heading, date, facts, items, adjustments, total, notes, link }: Letter) =>
  [
    block([heading, date]),
    block(facts.map(factLine)),
    ...items.map(itemBlock),
    block(adjustments.map(amountLine)),
    total && factLine(total),
    block(notes),
    link && `${link.label}: ${link.href}`,
  ]
    .filter(Boolean)
    .join('\n\n') + '\n';
