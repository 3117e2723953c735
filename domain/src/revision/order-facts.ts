import type { Store } from '../catalog/content-records';
import { DOOR_TERMS } from '../door/door-terms';
import type { Language } from '../format';
import { TERMS } from '../terms';
import type { FieldChange } from './line-changes';
import type { SheetFact } from './line-sheet';
import type { OrderContacts } from './staff-order';
import { STAFF_TERMS } from './staff-terms';

export const cityText = ({ city, cityName }: OrderContacts, language: Language) =>
  cityName ?? TERMS[language].city[city];

export const storeLabel = ({ name, city, address }: Store) => [name, city, address].filter(Boolean).join(', ');

export const storeText = ({ storeId, storeName }: OrderContacts, language: Language) =>
  storeId === null ? '' : (storeName ?? STAFF_TERMS[language].storeGone);

/** How an order reaches its shopper. What does not apply is left out. */
export function fulfilmentFacts(order: OrderContacts, language: Language): SheetFact[] {
  const { caption, fulfilment } = TERMS[language];
  return [
    { label: caption.city, value: cityText(order, language) },
    { label: caption.fulfilment, value: fulfilment[order.fulfilment] },
    { label: caption.address, value: order.address ?? '' },
    { label: STAFF_TERMS[language].store, value: storeText(order, language) },
  ].filter(({ value }) => value);
}

/** "Size: 800 × 2000 mm → 700 × 2000 mm". */
export const changeText = ({ field, was, now }: FieldChange, language: Language) =>
  `${DOOR_TERMS[language].caption[field]}: ${was || '—'} → ${now || '—'}`;
