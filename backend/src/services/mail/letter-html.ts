// Tables and inline styles, which are all that mail programs agree on.
import { PALETTES } from '@doors/domain';
import type { Fact, Letter, LetterItem } from './letter';
import { LINE_BREAK } from './letter-text';

/** The size at which an item's picture shows. */
export const THUMBNAIL = { width: 96, height: 160 };

const COLOR = PALETTES.light;
const FONT = "font-family:Inter,-apple-system,'Segoe UI',Roboto,Arial,sans-serif;font-size:15px;line-height:1.4";
const RULE = `border-top:1px solid ${COLOR.line}`;

class Markup {
  constructor(readonly source: string) {}
}

type Piece = Markup | string | number | null | undefined | Piece[];

function sourceOf(piece: Piece): string {
  if (piece instanceof Markup) return piece.source;
  if (Array.isArray(piece)) return piece.map(sourceOf).join('');
  return String(piece ?? '')
    .replace(/[&<>"]/g, (char) => `&#${char.charCodeAt(0)};`)
    .replace(LINE_BREAK, '<br>');
}

/** Whatever is put into this template is text, unless it came from this template. */
const markup = (strings: TemplateStringsArray, ...pieces: Piece[]) =>
  new Markup(String.raw({ raw: strings }, ...pieces.map(sourceOf)));

const table = (rows: Piece, style = '') =>
  markup`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="${FONT};color:${COLOR.ink};${style}">${rows}</table>`;

const card = (content: Piece) =>
  markup`<tr><td style="background:${COLOR.card};border-radius:16px;padding:16px">${content}</td></tr>
<tr><td height="12"></td></tr>`;

const factRow = ({ label, value, href }: Fact) => markup`<tr valign="top">
<td width="112" style="padding:4px 12px 4px 0;color:${COLOR.inkFaint}">${label}</td>
<td style="padding:4px 0;overflow-wrap:anywhere">${
  href ? markup`<a href="${href}" style="color:${COLOR.link};font-weight:600;text-decoration:none">${value}</a>` : value
}</td></tr>`;

const amountRow = ({ label, value }: Fact, style: string, amountStyle = '') => markup`<tr valign="top">
<td style="${style}">${label}</td>
<td align="right" style="${style};padding-left:8px;white-space:nowrap;${amountStyle}">${value}</td></tr>`;

function itemCard({ source, detail, parts, sum }: LetterItem, cid: string | undefined) {
  const picture =
    cid &&
    markup`<td width="${THUMBNAIL.width}" style="padding-right:14px"><img src="cid:${cid}" alt="${source.name}" width="${THUMBNAIL.width}" style="display:block;border-radius:10px"></td>`;
  const amounts = table([
    parts.map((part) => amountRow(part, `padding-bottom:3px;font-size:13px;color:${COLOR.inkSecond}`)),
    amountRow(sum, `${RULE};padding-top:6px`, 'font-weight:700'),
  ]);
  return card(
    table(markup`<tr valign="top">${picture}<td>
<div style="font-size:17px;font-weight:700;overflow-wrap:anywhere">${source.name}</div>
<div style="padding-bottom:8px;font-size:14px">${detail}</div>${amounts}</td></tr>`),
  );
}

function totalCard({ total, notice }: Letter) {
  const strip = `margin-top:10px;padding:10px 12px;border-radius:10px;background:${COLOR.notice};color:${COLOR.onNotice}`;
  return (
    total &&
    card([
      table(amountRow(total, 'font-size:20px;font-weight:700', `color:${COLOR.link}`)),
      notice && markup`<div style="${strip}">${notice}</div>`,
    ])
  );
}

/** `cids` holds the content id of each item's picture, where it has one. */
export function letterHtml(letter: Letter, cids: (string | undefined)[]): string {
  const rows = [
    markup`<tr><td style="padding:8px 4px 16px"><h1 style="margin:0;font-size:26px">${letter.heading}</h1>
<div style="color:${COLOR.inkFaint}">${letter.received}</div></td></tr>`,
    card(table(letter.facts.map(factRow))),
    letter.items.map((item, at) => itemCard(item, cids[at])),
    totalCard(letter),
    markup`<tr><td align="center" style="background:${COLOR.fill};border-radius:16px">
<a href="${letter.link.href}" style="display:block;padding:16px;color:${COLOR.onFill};font-weight:600;text-decoration:none">${letter.link.label}</a></td></tr>`,
  ];
  return markup`<!doctype html>
<html lang="${letter.language}"><head><meta charset="utf-8"><meta name="viewport" content="width=device-width,initial-scale=1"></head>
<body style="margin:0;padding:12px 12px 24px;background:${COLOR.page}">${table(rows, 'max-width:600px;margin:0 auto')}</body></html>`
    .source;
}
