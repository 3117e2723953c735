// Tables and inline styles, which are all that mail programs agree on.
import { PALETTES } from '@doors/domain';
import type { Fact } from './letter';
import { LINE_BREAK } from './letter-text';

export const COLOR = PALETTES.light;
export const RULE = `border-top:1px solid ${COLOR.line}`;

class Markup {
  constructor(readonly source: string) {}
}

export type Piece = Markup | string | number | null | undefined | Piece[];

function sourceOf(piece: Piece): string {
  if (piece instanceof Markup) return piece.source;
  if (Array.isArray(piece)) return piece.map(sourceOf).join('');
  return String(piece ?? '')
    .replace(/[&<>"]/g, (char) => `&#${char.charCodeAt(0)};`)
    .replace(LINE_BREAK, '<br>');
}

/** Whatever is put into this template is text, unless it came from this template. */
export const markup = (strings: TemplateStringsArray, ...pieces: Piece[]) =>
  new Markup(String.raw({ raw: strings }, ...pieces.map(sourceOf)));

export const table = (rows: Piece, style = '') =>
  markup`<table role="presentation" width="100%" cellpadding="0" cellspacing="0" style="font-family:Inter,Roboto,Arial,sans-serif;${style}">${rows}</table>`;

export const card = (content: Piece) =>
  markup`<tr><td style="background:${COLOR.card};border-radius:16px;padding:16px">${content}</td></tr>
<tr><td height="12"></td></tr>`;

export const amountRow = ({ label, value }: Fact) =>
  markup`<tr valign="top"><td>${label}</td><td align="right" nowrap>&nbsp;${value}</td></tr>`;

export const image = (cid: string | undefined, width: number, alt = '') =>
  cid && markup`<img src="cid:${cid}" width="${width}" alt="${alt}">`;

export const noteStrip = (notes: string[]) =>
  notes.length > 0
    ? markup`<div style="margin-top:10px;padding:8px 12px;border-radius:10px;font-size:14px;background:${COLOR.notice};color:${COLOR.onNotice}">${notes.join('\n')}</div>`
    : null;
