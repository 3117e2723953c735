import { foldText, type ColumnRole } from '@doors/domain';

/** For each role, its titles from the surest to the least sure. A title has the first role that it matches. */
const TITLES: [ColumnRole, RegExp[]][] = [
  ['id', [/^ (shop id|id в магазине) $/]],
  [
    'price',
    [
      / (цен[аы]|стоимость|cost) |prices? (?!list)/,
      / розни|ррц| опт|retail|rrp|wholesale|наценка|доплата|surcharge|pricedelta|^ (прайс|руб|₽) $/,
    ],
  ],
  ['article', [/ (артикул|арт|article|art|sku|vendor code) /, / (код|code) /]],
  ['group', [/ (коллекци[яи]|сери[яи]|collection|series) /, /^ (категория|группа|вид|category|group|kind) $/]],
  ['sizes', [/^( \S+ые| standard ?| door| leaf)? ?(размер|типоразмер|габарит|size|dimension)/]],
  ['width', [/^ (ширина|width) /]],
  ['height', [/^ (высота|height) /]],
  [
    'name',
    [
      /^ (модель|model) /,
      / (наименование|название|name) /,
      / (номенклатура|модели|товары?|изделие|двер[ьи]|полотно|product|item|door|title) /,
    ],
  ],
];

/** Of several prices, the shop's is the new one for retail. */
const PRICE_HINTS: [RegExp, number][] = [
  [/розн|ррц|retail|rrp/, 4],
  [/ нов| new /, 2],
  [/ опт|дилер|закуп|wholesale|dealer|purchase|без ндс|скидк|discount/, -2],
  [/ стар|прежн| old |previous/, -6],
];

const wordsOf = (title: string) =>
  ` ${foldText(title.normalize('NFKC'))
    .replace(/[^\p{L}\d$€₽]+/gu, ' ')
    .trim()} `;

/** Thousands, or another currency. */
export const isNotRoubles = (title: string) => /[$€]| (usd|eur|евро|долл\S*|у е|тыс) /.test(wordsOf(title));

/** What a column with this title holds. Among columns of one role, the highest rank is the one to read. */
export function roleOf(title: string): { role: ColumnRole; rank: number } | undefined {
  if (title.length > 120) return undefined;
  const words = wordsOf(title);
  for (const [role, patterns] of TITLES) {
    const place = patterns.findIndex((pattern) => pattern.test(words));
    if (place < 0) continue;
    const hints = role === 'price' ? PRICE_HINTS.filter(([pattern]) => pattern.test(words)) : [];
    return { role, rank: hints.reduce((rank, [, weight]) => rank + weight, -place) };
  }
  return undefined;
}
