import type { Fact, Letter } from './letter';
import { ITEM_LAYOUTS, ROW_STYLES, type PicturedItem } from './letter-items';
import { amountRow, card, COLOR, markup, noteStrip, table, type Piece } from './markup';
import { MAIL_WORDS } from './words';

/** Gmail cuts a message off at about 100 KB of HTML, and with it the total and the link. */
const MAX_BYTES = 99_000;

export interface PicturedLetter extends Letter {
  items: PicturedItem[];
  drawingId?: string;
}

const factRow = ({ label, value, href }: Fact) => markup`<tr valign="top">
<td width="132" style="padding:4px 12px 4px 0;color:${COLOR.inkFaint}">${label}</td>
<td style="padding:4px 0">${
  href ? markup`<a href="${href}" style="color:${COLOR.link};font-weight:600;text-decoration:none">${value}</a>` : value
}</td></tr>`;

const drawingCard = ({ drawing, drawingId }: PicturedLetter) =>
  drawing &&
  drawingId &&
  card(
    markup`<b>${drawing.title}</b><img src="cid:${drawingId}" alt="${drawing.title}" width="${drawing.diagram.width}" style="display:block;max-width:100%;margin:8px auto 0">`,
  );

const totalCard = ({ adjustments, total, notes }: PicturedLetter) =>
  total &&
  card([
    adjustments.length > 0 ? table(adjustments.map(amountRow), 'margin-bottom:8px;line-height:1.7') : null,
    table(amountRow(total), 'font-size:20px;font-weight:700'),
    noteStrip(notes),
  ]);

function pageOf(letter: PicturedLetter, items: Piece): string {
  const { language, heading, date, facts, link } = letter;
  const planKey = letter.items.some((item) => item.planId) ? MAIL_WORDS[language].planKey : '';
  const rows = [
    markup`<tr><td style="padding:8px 4px 16px"><h1 style="margin:0;font-size:26px">${heading}</h1>
<div style="color:${COLOR.inkFaint}">${date}</div></td></tr>`,
    card([table(facts.map(factRow)), letter.total ? null : noteStrip(letter.notes)]),
    drawingCard(letter),
    items,
    planKey && markup`<tr><td style="padding:0 16px 12px;font-size:13px;color:${COLOR.inkFaint}">${planKey}</td></tr>`,
    totalCard(letter),
    link &&
      markup`<tr><td align="center" style="background:${COLOR.fill};border-radius:16px">
<a href="${link.href}" style="display:block;padding:16px;color:${COLOR.onFill};font-weight:600;text-decoration:none">${link.label}</a></td></tr>`,
  ];
  const style = `max-width:600px;margin:0 auto;font-size:15px;line-height:1.4;word-break:break-word;color:${COLOR.ink}`;
  return markup`<!doctype html>
<html lang="${language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1">
<style>img{border-radius:8px}${ROW_STYLES}</style></head>
<body style="margin:0;padding:12px 12px 24px;background:${COLOR.page}">${table(rows, style)}</body></html>`.source;
}

/** In the most readable layout that fits. If none does, the last items are left out, and `isWhole` is false. */
export function letterHtml(letter: PicturedLetter): { html: string; isWhole: boolean } {
  const words = MAIL_WORDS[letter.language];
  for (let omitted = 0; ; omitted = Math.min(omitted + 10, letter.items.length)) {
    const items = letter.items.slice(0, letter.items.length - omitted);
    const notes = omitted > 0 ? [words.moreLines(omitted), ...letter.notes] : letter.notes;
    for (const layOut of ITEM_LAYOUTS) {
      const html = pageOf({ ...letter, notes }, layOut(items, words.partsKey));
      if (Buffer.byteLength(html) <= MAX_BYTES || items.length === 0) return { html, isWhole: omitted === 0 };
    }
  }
}
