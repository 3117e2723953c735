import { anOrder } from '../../testing/shop';
import { checkWith, phoneField } from '..';
import { orderRequestSchema, shopperContact, shopperPhone } from '../forms';

test.each([
  ['8 (916) 123-45-67', '+79161234567'],
  ['916 123 45 67', '+79161234567'],
  ['812 123-45-67', '+78121234567'],
  ['8 1 2 1 2 3 4 5 6 7', '+78121234567'],
  ['(834) 312-34-56', '+78343123456'],
  ['8 800 123-45-67', '+78001234567'],
  ['8 (916) 123-45-6', undefined],
  ['7 916 123 45 6', undefined],
  ['8 (812) 123-45-6', undefined],
  ['8 (343) 123-45-6', undefined],
  ['0000000000', undefined],
  ['+7 123 456-78-90', undefined],
  ['+7 701 123-45-67', undefined],
  ['+375 29 123-45-67', undefined],
])('a shopper who types %s is called on %s', (typed, phone) => {
  expect([shopperPhone.safeParse(typed).data, shopperContact.safeParse(typed).data]).toEqual([phone, phone]);
});

test('a number that an order would be refused for still reads where it is already stored', () => {
  const phone = '+78916123456';
  expect(checkWith(orderRequestSchema, anOrder({ phone })).fields).toEqual({ phone: 'phone_invalid' });
  expect(phoneField.parse(phone)).toBe(phone);
});
