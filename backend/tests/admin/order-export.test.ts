import { strFromU8, unzipSync } from 'fflate';
import readXlsxFile from 'read-excel-file/node';
import { anOrder, doorLine, fittedCatalog, plainDoor } from '../../../domain/testing/shop';
import { staffForEachTest } from './staff';

const staff = staffForEachTest({ lists: fittedCatalog() });

async function placeAt(createdAt: string, more: object) {
  const order = anOrder(more);
  await staff.services.orders.place(order);
  staff.services.db.sqlite.prepare('UPDATE orders SET created_at = ? WHERE id = ?').run(createdAt, order.id);
  return staff.services.orders.find(order.id)!;
}

test('a Moscow day’s orders are listed and exported, and shoppers’ text stays text', async () => {
  const lines = [
    doorLine({ quantity: 2, designSnapshot: plainDoor({ room: '@SUM(A1)', leaves: 2, fittingIds: ['hinge'] }) }),
  ];
  const typed = { customerName: '=1+1', comment: '<b>&"\u0007\n-5', address: '007' };
  await placeAt('2027-01-08T20:59:59.999Z', { customerName: 'The day before' });
  const { id, number, updatedAt } = await placeAt('2027-01-08T21:00:00.000Z', { ...typed, lines });
  await placeAt('2027-01-09T20:59:59.999Z', { customerName: 'Late' });
  await placeAt('2027-01-09T21:00:00.000Z', { customerName: 'The day after' });
  await staff.services.orders.revise(id, { updatedAt, adjustments: [{ label: 'Скидка', amount: -600 }] });

  const day = 'from=2027-01-09&to=2027-01-09';
  expect((await staff.read(`orders?${day}`)).data.map((order) => order.customerName)).toEqual(['Late', '=1+1']);
  await staff.call('get', 'orders/export?from=09.01.2027').expect(422);
  const { body, headers } = await staff
    .call('get', `orders/export?${day}&language=ru`)
    .responseType('blob')
    .expect(200);
  expect(headers['content-disposition']).toMatch(/orders-[\d-]+\.xlsx/);

  const [orders, entries] = (await readXlsxFile(body)).map(({ data: [titles, ...rows] }) =>
    rows.map((row) => Object.fromEntries(titles.map((title, at) => [title, row[at]]))),
  );
  expect(orders).toMatchObject([
    { Номер: number, Имя: '=1+1', Адрес: '007', Телефон: '+7 900 000-00-01', Комментарий: '<b>&"\n-5', Итого: 53_000 },
    { Имя: 'Late' },
  ]);
  expect(orders[0]['Получено (мск)'].toISOString()).toBe('2027-01-09T00:00:00.000Z');
  expect(entries.slice(0, 3)).toMatchObject([
    { Комната: '@SUM(A1)', Артикул: '00101', Количество: 2, Сумма: 48_000 },
    { Наименование: 'Brass hinge', Количество: 8, Сумма: 5600 },
    { Наименование: 'Скидка', Сумма: -600 },
  ]);
  for (const part of Object.values(unzipSync(body))) expect(strFromU8(part)).not.toContain('<f>');
});
