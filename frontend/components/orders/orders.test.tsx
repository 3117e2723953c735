import { applyTracking, hasUnseenRevision, pricedLineOf } from '@doors/domain';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { MyOrdersRoute } from '@/app/screens/my-orders';
import { OrderDetailRoute } from '@/app/screens/order-detail';
import { addToBasket } from '@/stores/basket';
import { placeOrder } from '@/stores/outbox';
import { currentShopper, updateShopper } from '@/stores/shopper';
import { answerOrders } from '@/testing/answer-orders';
import { responseOf } from '@/testing/http-fetch';
import { FORM } from '@/testing/orders';
import { renderScreen } from '@/testing/render';
import { doorItem, resetState } from '@/testing/state';

const press = (name: string) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function placed(reply?) {
  answerOrders(reply);
  await addToBasket(doorItem(), 2);
  await placeOrder(FORM, currentShopper().basket);
  return currentShopper().orders[0];
}

beforeEach(() => resetState());

test('a failed order offers Retry and no edit', async () => {
  await placed(() => responseOf(500, ''));
  await renderScreen('MyOrders', MyOrdersRoute);
  expect(screen.getByTestId('order')).toHaveTextContent(/Failed.*24,000/);
  expect(screen.queryByText('Edit order')).toBeNull();
  answerOrders();
  await press('Retry');
  expect(screen.getByTestId('order')).toHaveTextContent(/Order 270106-4827.*Submitted/);
});

test('a refused order says why, and is deleted only after a question', async () => {
  await placed(() => responseOf(422, '{"error":"invalid","fields":{"lines.0":"size_unavailable"}}'));
  await renderScreen('MyOrders', MyOrdersRoute);
  expect(screen.getByText(/Neva 1: This size is no longer offered/)).toBeOnTheScreen();
  await press('Delete');
  expect(currentShopper().orders).toHaveLength(1);
  await press('Delete order');
  expect(currentShopper().orders).toEqual([]);
});

test('pulling without a connection says so, and keeps the list', async () => {
  await placed();
  await renderScreen('MyOrders', MyOrdersRoute);
  await act(async () => screen.UNSAFE_getByType(RefreshControl).props.onRefresh());
  expect(await screen.findByText(/^Could not refresh/)).toBeOnTheScreen();
  expect(screen.getByTestId('order')).toHaveTextContent(/Submitted/);
});

test('a cancelled order has no steps ahead, and can be ordered again', async () => {
  const { id, tracked } = await placed();
  const history = [...tracked.history, { status: 'cancelled', at: tracked.createdAt }];
  await updateShopper((shopper) => applyTracking(shopper, [{ ...tracked, status: 'cancelled', history }], [id]));
  await renderScreen('OrderDetail', OrderDetailRoute, { orderId: id });
  expect([screen.queryByRole('progressbar'), screen.queryByText('Delivered')]).toEqual([null, null]);
  expect(screen.getAllByText('Cancelled')).toHaveLength(2);
  await press('Order again');
  expect(currentShopper().basket).toMatchObject([{ quantity: 2 }]);
});

test('an order without a number cannot be ordered again', async () => {
  const { id } = await placed(() => responseOf(503, ''));
  await renderScreen('OrderDetail', OrderDetailRoute, { orderId: id });
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  expect(screen.queryByText('Order again')).toBeNull();
});

test("a manager's revision is marked until opened, and shows just what changed", async () => {
  await addToBasket(doorItem({ modelId: 'line', room: 'Hall' }), 1);
  const { id, tracked, lines } = await placed();
  const revision = {
    at: tracked.createdAt,
    lines: [pricedLineOf({ ...lines[1], item: doorItem({ widthMm: 700, colorId: 'oak' }) })],
    adjustments: [
      { label: 'Delivery to the door', amount: 1_500 },
      { label: 'Discount', amount: -3_500 },
    ],
    readyOn: '2027-02-04',
    message: 'As agreed by phone.',
  };
  await updateShopper((shopper) => applyTracking(shopper, [{ ...tracked, total: 25_000, revision }], [id]));
  await renderScreen('MyOrders', MyOrdersRoute);
  expect(screen.getByTestId('order')).toHaveTextContent(/Updated by your manager.*25,000 ₽/);
  await act(async () => screen.unmount());

  const { currentRoute } = await renderScreen('OrderDetail', OrderDetailRoute, { orderId: id });
  expect(hasUnseenRevision(currentShopper().orders[0])).toBe(false);
  expect(screen.getAllByTestId('line-change')).toHaveLength(2);
  expect(screen.getByLabelText('Finish: was White, now Oak')).toBeOnTheScreen();
  expect(screen.getByLabelText('Size: was 800 × 2000 mm, now 700 × 2000 mm')).toBeOnTheScreen();
  expect(screen.getAllByTestId('ordered-line')[1]).toHaveTextContent(/Hall14,300 ₽Removed/);
  for (const text of ['As agreed by phone.', 'Ready by 4 February 2027', '+1,500', '−3,500']) {
    expect(screen.getByText(text)).toBeOnTheScreen();
  }
  expect(screen.getByTestId('order-total')).toHaveTextContent('Confirmed total38,30025,000 ₽');
  await press('Ask about this order');
  expect(currentRoute()).toMatchObject({ name: 'Feedback', params: { orderNumber: '270106-4827' } });
});

test('a total that the catalog cannot explain gets a row of its own, and is an estimate until confirmed', async () => {
  const { id, tracked } = await placed();
  const track = (change) => updateShopper((shopper) => applyTracking(shopper, [{ ...tracked, ...change }], [id]));
  await track({ total: 25_000 });
  await renderScreen('OrderDetail', OrderDetailRoute, { orderId: id });
  expect(screen.getByText('+1,000')).toBeOnTheScreen();
  expect(screen.getByTestId('order-total')).toHaveTextContent('Estimate before delivery25,000 ₽');
  await act(() => track({ status: 'confirmed' }));
  expect(screen.getByTestId('order-total')).toHaveTextContent('Confirmed total24,000 ₽');
});
