import type { Fact, LetterItem } from './letter';
import { factLine } from './letter-text';
import { amountRow, card, COLOR, image, markup, noteStrip, RULE, table, type Piece } from './markup';

/** The size at which an item's picture shows. */
export const THUMBNAIL = { width: 96, height: 160 };
export const PLAN_WIDTH = 72;

/** An item with the content ids of its pictures, where it has them. */
export type PicturedItem = LetterItem & { pictureId?: string; planId?: string };

const itemCard = ({ title, facts, amounts, notes, sum, pictureId, planId }: PicturedItem, at: number) =>
  card([
    table(markup`<tr valign="top">${
      (pictureId ?? planId) &&
      markup`<td width="${THUMBNAIL.width}" style="padding-right:14px">${image(pictureId, THUMBNAIL.width, title)}</td>`
    }<td><div style="font-size:17px;font-weight:700">${at + 1}. ${title}</div>
<div style="padding:2px 0 8px;font-size:14px">${facts.map(factLine).join('\n')}</div>${image(planId, PLAN_WIDTH)}</td></tr>`),
    table(amounts.map(amountRow), `margin-top:8px;font-size:13px;line-height:1.5;color:${COLOR.inkSecond}`),
    table(amountRow(sum), `${RULE};margin-top:6px;padding-top:6px;font-weight:700`),
    noteStrip(notes),
  ]);

/** Rows take their look from the letter's style sheet, and still read without it. */
export const ROW_STYLES = `.rows td{${RULE};padding:8px 4px;vertical-align:top}.rows i{color:${COLOR.onNotice}}`;

function itemRows(items: PicturedItem[], amountsOf: (item: PicturedItem) => string) {
  const rows = items.map((item, at) => {
    const { title, facts, notes, sum, pictureId, planId } = item;
    const details = [facts.map(factLine).join('; '), amountsOf(item), sum.label];
    return markup`<tr><td>${image(pictureId, 48)}<td><b>${at + 1}. ${title}</b><br>${details.filter(Boolean).join('\n')} = <b>${sum.value}</b>${notes.map((note) => markup`<br><i>${note}</i>`)}<td>${image(planId, 56)}`;
  });
  return card(markup`<div class="rows">${table(rows, 'font-size:13px')}</div>`);
}

const amountText = ({ label, value }: Fact) => `${label} (${value})`;

/** Each finish and fitting is written once, in a numbered key that the rows refer to. */
function keyedRows(items: PicturedItem[], keyTitle: string) {
  // The first amount is the model's own price.
  const keyed = (item: PicturedItem) => item.amounts.slice(1).map(amountText);
  const key = [...new Set(items.flatMap(keyed))];
  const mark = (text: string) => `[${key.indexOf(text) + 1}]`;
  const entries = key.map((text) => `${mark(text)} ${text}`).join('\n');
  return [
    card(markup`<b>${keyTitle}</b><div style="font-size:13px">${entries}</div>`),
    itemRows(items, (item) => keyed(item).map(mark).join(' ')),
  ];
}

/** From the most readable to the shortest. */
export const ITEM_LAYOUTS: ((items: PicturedItem[], keyTitle: string) => Piece)[] = [
  (items) => items.map(itemCard),
  (items) => itemRows(items, ({ amounts }) => amounts.map(amountText).join('; ')),
  keyedRows,
];
