import fc from 'fast-check';
import { SEEDED } from '../../testing/arbitraries';
import { anOrder, doorLine, plainDoor, smallIndex } from '../../testing/shop';
import { checkWith, FIELD_CODES, linesTotal, priceLines } from '..';
import { orderRequestSchema } from '../forms';

const check = (change) => checkWith(orderRequestSchema, anOrder(change));

test('typed text is cleaned', () => {
  expect(check({ customerName: ' 李明 ', phone: '8 (921) 123-45-67', email: ' ' }).value).toMatchObject({
    customerName: '李明',
    phone: '+79211234567',
    email: null,
  });
});

test.each([
  [{ customerName: ' A ' }, { customerName: 'name_length' }],
  [{ customerName: 'я'.repeat(61) }, { customerName: 'name_length' }],
  [{ city: 'other' }, { fulfilment: 'delivery_city' }],
  [
    { phone: '1', address: '  ' },
    { phone: 'phone_invalid', address: 'address_required' },
  ],
  [{ comment: 'x'.repeat(2001) }, { comment: 'comment_length' }],
  [{ lines: [] }, { lines: 'required' }],
  [{ lines: Array(101).fill(doorLine()) }, { lines: 'too_many_lines' }],
  [{ lines: [doorLine({ quantity: 51 })] }, { 'lines.0.quantity': 'quantity_range' }],
  [{ deviceId: undefined }, { deviceId: 'required' }],
  [{ city: 'other', fulfilment: 'manager_contact', address: null }, undefined],
])('order fault %#', (change, fields) => {
  expect(check(change).fields).toEqual(fields);
});

test('any value in any field gives a verdict with known codes, never a crash', () => {
  fc.assert(
    fc.property(fc.constantFrom(...Object.keys(anOrder())), fc.jsonValue(), (field, value) => {
      for (const result of [check({ [field]: value }), checkWith(orderRequestSchema, value)])
        expect(FIELD_CODES).toEqual(expect.arrayContaining(Object.values(result.fields ?? {})));
    }),
    SEEDED,
  );
});

test('lines are priced from the catalog, not from what was sent', () => {
  const lines = [
    doorLine({ designSnapshot: plainDoor({ colorId: 'oak' }), quantity: 2, unitPrice: 1 }),
    doorLine({ type: 'product', designSnapshot: null, productId: 'lever', quantity: 3 }),
  ];
  expect(linesTotal(priceLines(lines, smallIndex()).value)).toBe(2 * 13_500 + 3 * 2900);
});

test('each line that cannot be ordered is named', () => {
  const lines = [
    doorLine(),
    doorLine({ designSnapshot: plainDoor({ modelId: 'gone' }) }),
    doorLine({ type: 'product' }),
  ];
  expect(priceLines(lines, smallIndex()).fields).toEqual({ 'lines.1': 'model_removed', 'lines.2': 'required' });
});
