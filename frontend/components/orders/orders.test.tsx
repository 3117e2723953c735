import { act, fireEvent, screen } from '@testing-library/react-native';
import { RefreshControl } from 'react-native';
import { MyOrdersRoute } from '@/app/screens/my-orders';
import { OrderDetailRoute } from '@/app/screens/order-detail';
import { addToBasket } from '@/stores/basket';
import { applyTracking } from '@/stores/order-book';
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
  expect(screen.getAllByRole('listitem')).toHaveLength(2);
  expect(screen.getByText('Cancelled')).toBeOnTheScreen();
  await press('Order again');
  expect(currentShopper().basket).toMatchObject([{ quantity: 2 }]);
});

test('an order without a number cannot be ordered again', async () => {
  const { id } = await placed(() => responseOf(503, ''));
  await renderScreen('OrderDetail', OrderDetailRoute, { orderId: id });
  expect(screen.getByText('Sending')).toBeOnTheScreen();
  expect(screen.queryByText('Order again')).toBeNull();
});
