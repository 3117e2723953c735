import { field, orderCards, orderNumber, ordersOf, shown } from '../support/checkout';
import { countingShopper, furnishFlat } from '../support/flat';
import { expect, test } from '../support/shop';
import { button, openTab } from '../support/shopper';
import { DESKTOP, fillIn, follow, press, signIn } from '../support/staff';

test.use({ locale: 'ru-RU' });

const doorOf = ({ door: { choice } }) => {
  const { room, opening, modelId, leaves, widthMm, hinges, swing, fittingIds } = choice;
  const own = fittingIds.filter((id) => /^(bathroom|extension)/.test(id));
  const measures = Object.values(opening).filter(Boolean).join('×');
  return [room, measures, modelId, `${leaves}×${widthMm}`, hinges, swing, ...own].filter(Boolean).join(' ');
};

test('a flat of six doors is ordered in at most 60 taps, and the shopper sees what the manager changed', async ({
  page,
  context,
  ownShop,
}) => {
  test.slow();
  const shop = await ownShop({ DATA_DIR: test.info().outputPath('shop'), SAMPLE_LANGUAGE: 'ru', SAMPLE_MODELS: '13' });
  const shopper = countingShopper(page);
  await page.goto(shop.url);
  await furnishFlat(page, shopper);
  await shopper.press('Оформить заказ');
  await shopper.type('Имя', 'Анна');
  await shopper.type('Телефон', '89000000001');
  await shopper.type('Адрес', 'Примерная ул., 1');
  await shopper.press('Отправить заказ');
  const number = await orderNumber(page);
  test.info().annotations.push({ type: 'taps', description: String(shopper.taps()) });
  expect(shopper.taps()).toBeLessThanOrEqual(60);
  await expect(page.getByTestId('order-total')).toHaveText('Предварительно, без доставки174 000 ₽');

  const [order] = await ordersOf(shop, 'Анна');
  expect(order).toMatchObject({ comment: '', total: 174_000, shownTotal: 174_000, language: 'ru' });
  expect(order.lines.map(doorOf)).toEqual([
    'Спальня 880×2070×120 neva-1 1×800 left in extension-100',
    'Детская 890×2060×80 neva-1 1×800 right in',
    'Гостиная 1300×2070 neva-1 2×600',
    'Ванная 680×2060×100 neva-1 1×600 left out bathroom-turn-brass extension-100',
    'Туалет 680×2060×100 neva-1 1×600 right out bathroom-turn-brass extension-100',
    'Кухня 780×2070 neva-2 1×700',
  ]);
  const fittingIds = expect.arrayContaining(['volna-lever-brass', 'finial-hinge-brass', 'frame-basic']);
  for (const { door } of order.lines) expect(door.choice).toMatchObject({ colorId: 'color-oak', fittingIds });

  const staff = await context.newPage();
  await staff.setViewportSize(DESKTOP.viewport);
  await signIn(staff, shop, `orders/${order.id}`);
  await follow(staff, 'Изменить заказ');
  await press(staff.getByRole('article', { name: /Спальня/ }), 'Изменить');
  await staff.getByRole('combobox', { name: /^Размер/ }).click();
  await staff.getByRole('option', { name: /^700\s×\s2000/ }).click();
  await press(staff, 'Готово');
  for (const [label, amount] of Object.entries({ Доставка: '1500', Скидка: '-3500' })) {
    await press(staff, 'Добавить сумму');
    await staff.getByRole('combobox', { name: 'За что' }).last().fill(label);
    await field(staff, 'Сумма').last().fill(amount);
  }
  await fillIn(staff, { 'Дата готовности': '2099-02-04', 'Сообщение покупателю': 'В спальню полотно 700 мм.' });
  await press(staff, 'Сохранить изменения');
  await expect(staff.getByRole('link', { name: 'Изменить заказ' })).toBeVisible();
  await staff.close();

  await page.goto(shop.url);
  await openTab(page, 'Заказы, требуют внимания: 1');
  await orderCards(page).getByText('Менеджер обновил заказ').tap();
  await expect(page.getByTestId('line-change')).toHaveText(['800 × 2000 мм700 × 2000 мм']);
  const news = ['В спальню полотно 700 мм.', /^Срок готовности: 4 февраля 2099/, 'Доставка+1 500', 'Скидка−3 500'];
  for (const text of news) await expect(shown(page, text)).toBeVisible();
  await expect(page.getByTestId('order-total')).toHaveText('Итоговая сумма174 000172 000 ₽');

  await button(page, 'Задать вопрос о заказе').tap();
  await expect(page).toHaveURL(new RegExp(`/contact.*${number}`));
  await page.goto(`${shop.url}/my-orders`);
  await expect(orderCards(page)).toHaveText(/172\s000\s₽.?$/);
  await expect(page.getByRole('tab', { name: 'Заказы', exact: true })).toBeVisible();
});
