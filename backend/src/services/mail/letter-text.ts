import type { Fact, Letter, LetterItem } from './letter';

export const LINE_BREAK = /\r\n|[\n\v\f\r\u0085\u2028\u2029]/g;

/** Further lines are indented, so that a shopper's text cannot pass for one of the letter's own lines. */
const factLine = ({ label, value }: Fact) => `${label}: ${value.replace(LINE_BREAK, '\n    ')}`;

const itemBlock = ({ source, detail, parts, sum }: LetterItem, at: number) =>
  [
    `${at + 1}. ${source.name}`,
    detail,
    ...parts.map(({ label, value }) => `${label} — ${value}`),
    `${sum.label} = ${sum.value}`,
  ]
    .filter(Boolean)
    .join('\n   ');

export const letterText = (letter: Letter) =>
  [
    `${letter.heading}\n${letter.received}`,
    letter.facts.map(factLine).join('\n'),
    ...letter.items.map(itemBlock),
    letter.total && factLine(letter.total),
    letter.notice,
    `${letter.link.label}: ${letter.link.href}\n`,
  ]
    .filter(Boolean)
    .join('\n\n');
