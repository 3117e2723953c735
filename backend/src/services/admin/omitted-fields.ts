import type { ListName } from '@doors/domain';

type Fields = Record<string, unknown>;
type Owner = ListName | 'settings';

/** Added after release 1.0.0. A program written for it does not send them, and must not reset them. */
const NEWER_FIELDS: Record<Owner, string[]> = {
  models: ['hidden', 'article', 'allowsDouble', 'handleAt', 'handleUrl', 'reliefSource'],
  options: ['hidden', 'article'],
  products: ['hidden', 'article', 'perDoor', 'perLeaf', 'wallMm', 'layerUrl'],
  categories: ['hidden', 'offeredWithDoor'],
  doorSystems: ['hidden', 'priceFrom', 'warrantyMonths', 'documents'],
  stores: ['hidden'],
  news: ['hidden'],
  socialLinks: ['hidden'],
  settings: ['priceCovers'],
};

/** The same within a record's lists, whose items have no id and are known by the fields in `same`. */
const NEWER_ITEM_FIELDS = {
  patents: { same: ['number'], newer: ['protects', 'registerUrl'] },
  panes: { same: ['x', 'y', 'width', 'height'], newer: ['shape', 'rise'] },
};

const pick = (from: Fields, names: string[]) =>
  Object.fromEntries(Object.entries(from).filter(([name]) => names.includes(name)));

/** The body of a `PUT`, with the stored value of each newer field that it leaves out. */
export function withOmittedFields(owner: Owner, given: Fields, stored: Fields): Fields {
  const whole = { ...pick(stored, NEWER_FIELDS[owner]), ...given };
  for (const [name, { same, newer }] of Object.entries(NEWER_ITEM_FIELDS)) {
    const [items, storedItems] = [given[name], stored[name] as Fields[] | undefined];
    if (!Array.isArray(items) || !storedItems) continue;
    whole[name] = items.map((item: Fields | null) => {
      const was = storedItems.find((other) => same.every((field) => other[field] === item?.[field]));
      return was ? { ...pick(was, newer), ...item } : item;
    });
  }
  return whole;
}
