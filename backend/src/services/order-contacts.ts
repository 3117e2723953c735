import { CONTACT_FIELDS, foldText, storeLabel, z, type OrderContacts, type OrderForm } from '@doors/domain';
import { orderFormSchema, shopperPhone } from '@doors/domain/src/forms';
import { HttpError, parseOrThrow } from '../http-error';
import type { CatalogService } from './catalog';

/** An order keeps its store's name and address, so that it still reads when the store has gone. */
export function storeNameOf(storeId: string | null, catalog: CatalogService): string | null {
  const store = storeId === null ? undefined : catalog.shown('stores', storeId);
  return store ? storeLabel(store) : null;
}

/** An order is found by its details as sent, and as corrected. */
export const searchTextOf = (number: string, ...forms: OrderForm[]) =>
  forms.reduce(
    (text, { customerName, phone, email }) => `${text}\n${foldText(customerName)}\n${phone}\n${foldText(email ?? '')}`,
    number,
  );

/** The contacts with a manager's corrections, or null if `wanted` changes none of them. */
export function correctContacts(
  current: OrderContacts,
  wanted: Record<string, unknown>,
  catalog: CatalogService,
): OrderContacts | null {
  const changed = CONTACT_FIELDS.filter((field) => wanted[field] !== undefined && wanted[field] !== current[field]);
  if (changed.length === 0) return null;
  // A number that an older release accepted must not stand in the way of correcting something else.
  const schema = orderFormSchema.safeExtend({ phone: changed.includes('phone') ? shopperPhone : z.string() });
  const corrections = Object.fromEntries(changed.map((field) => [field, wanted[field]]));
  const form = parseOrThrow(schema, { ...current, ...corrections });
  if (form.storeId === current.storeId) return { ...form, storeName: current.storeName, language: current.language };

  const storeName = storeNameOf(form.storeId, catalog);
  if (form.storeId !== null && storeName === null) throw new HttpError(422, 'invalid', { storeId: 'store_unknown' });
  return { ...form, storeName, language: current.language };
}
