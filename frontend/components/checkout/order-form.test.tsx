import { smallCatalog } from '@doors/domain/testing/shop';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { ScrollView, View } from 'react-native';
import { CheckoutRoute } from '@/app/screens/checkout';
import { Select } from '@/components/ui/select';
import { addToBasket } from '@/stores/basket';
import { showCatalog, useCatalogStore } from '@/stores/catalog';
import { currentShopper } from '@/stores/shopper';
import { answerOrders, receiptFor } from '@/testing/answer-orders';
import { responseOf } from '@/testing/http-fetch';
import { phoneStorage } from '@/testing/phone-storage';
import { renderScreen } from '@/testing/render';
import { doorItem, resetState } from '@/testing/state';

const type = (label: string, text: string) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));
const press = (role, name) => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const submit = () => press('button', 'Submit order');

const chooseCity = (value: string) => act(async () => screen.UNSAFE_getByType(Select).props.onChange(value));

async function filledForm() {
  const view = await renderScreen('Checkout', CheckoutRoute);
  await type('Name', '  Анна ');
  await type('Phone', '8 (900) 000-00-01');
  await type('Address', '1 Sample Street');
  return view;
}

beforeEach(async () => {
  resetState();
  // The catalog is out of reach here, so the form does not wait for fresh prices.
  useCatalogStore.setState({ offline: true });
  await addToBasket(doorItem({ colorId: 'oak' }), 2);
});

test('each field asks for its own keyboard and autofill', async () => {
  await renderScreen('Checkout', CheckoutRoute);
  expect(screen.getByLabelText('Name').props).toMatchObject({ autoComplete: 'name', autoCapitalize: 'words' });
  expect(screen.getByLabelText('Phone').props).toMatchObject({ autoComplete: 'tel', inputMode: 'tel' });
  expect(screen.getByLabelText('E-mail (optional)').props).toMatchObject({ autoComplete: 'email', inputMode: 'email' });
  expect(screen.getByLabelText('Address').props).toMatchObject({ autoComplete: 'street-address' });
});

test('every fault shows at once, and nothing is sent', async () => {
  const sent = answerOrders();
  await renderScreen('Checkout', CheckoutRoute);
  await type('E-mail (optional)', 'anna@');
  await submit();
  expect(screen.getAllByRole('alert').map((alert) => alert.props.children)).toEqual([
    'Name must be 2–60 characters',
    'Enter a Russian phone number: +7 and 10 digits',
    'Enter an e-mail address such as name@example.com',
    'Enter the delivery address',
  ]);
  expect(sent).toEqual([]);
});

test('a double tap sends one clean order, with the basket kept until the answer', async () => {
  let answer;
  const sent = answerOrders((order) => new Promise((resolve) => (answer = () => resolve(receiptFor(order)))));
  const { currentRoute } = await filledForm();
  const button = screen.getByRole('button', { name: 'Submit order' });
  await act(async () => [fireEvent.press(button), fireEvent.press(button)]);
  expect(await screen.findByRole('button', { name: 'Sending…' })).toBeDisabled();
  expect(currentShopper().basket).toHaveLength(1);

  await act(async () => answer());
  expect(sent).toMatchObject([
    { customerName: 'Анна', phone: '+79000000001', email: null, language: 'en', total: 27_000 },
  ]);
  await waitFor(() => expect(currentRoute()).toMatchObject({ name: 'OrderPlaced', params: { orderId: sent[0].id } }));
  expect(currentShopper().basket).toEqual([]);
});

test('another city clears and disables delivery, and the address is not sent', async () => {
  const sent = answerOrders();
  await filledForm();
  await chooseCity('other');
  expect(screen.getByRole('radio', { name: /^Delivery/ })).toBeDisabled();
  expect(screen.queryByRole('radio', { name: /^Delivery/, checked: true })).toBeNull();
  await submit();
  expect(screen.getByText('Choose how to receive the order')).toBeOnTheScreen();

  await press('radio', /^Pickup/);
  await submit();
  expect(sent).toMatchObject([{ city: 'other', fulfilment: 'pickup', address: null }]);
});

test('a pickup names its store, nearest city first, and another city its town', async () => {
  const store = (id, city) => ({ id, name: `Store ${id}`, city, address: '3 Sample Quay', hours: 'Daily' });
  showCatalog({ ...smallCatalog(), stores: [store('m', 'Москва'), store('p', 'Санкт-Петербург')] });
  const sent = answerOrders();
  await filledForm();
  expect(screen.getByText('We will call +7 900 000-00-01')).toBeOnTheScreen();
  await press('radio', /^Pickup/);
  const [city, stores] = screen.UNSAFE_getAllByType(Select);
  expect(stores.props.choices.map(({ value }) => value)).toEqual(['', 'p', 'm']);
  await act(async () => stores.props.onChange('p'));
  await act(async () => city.props.onChange('other'));
  await type('Town (optional)', ' Выборг ');
  await submit();
  expect(sent).toMatchObject([{ storeId: 'p', cityName: 'Выборг', address: null }]);
  expect(currentShopper()).toMatchObject({
    orders: [{ storeName: 'Store p, Санкт-Петербург, 3 Sample Quay' }],
    draft: { customerName: 'Анна', phone: '+79000000001' },
  });
});

test("the server's error leaves a field as soon as it is corrected, and does not come back", async () => {
  const phoneError = () => screen.queryByText(/^Enter a Russian phone number/);
  const reopen = async () => {
    await act(async () => screen.unmount());
    await renderScreen('Checkout', CheckoutRoute);
  };
  answerOrders(() => responseOf(422, '{"error":"invalid","fields":{"phone":"phone_invalid"}}'));
  await filledForm();
  await submit();
  await reopen();
  expect(phoneError()).toBeOnTheScreen();
  await type('Phone', '9000000002');
  expect(phoneError()).toBeNull();
  await reopen();
  expect(phoneError()).toBeNull();
});

test('the form scrolls to the ways of receiving when none is chosen', async () => {
  await filledForm();
  await chooseCity('other');
  View.prototype.measureLayout.mockImplementationOnce((_, report) => report(16, 600, 326, 240));
  await submit();
  await waitFor(() => expect(ScrollView.prototype.scrollTo).toHaveBeenLastCalledWith({ y: 560 }));
});

test("the server's refusal shows beside its field and names its line", async () => {
  const fields = { phone: 'phone_invalid', 'lines.0': 'color_unavailable' };
  answerOrders(() => responseOf(422, JSON.stringify({ error: 'invalid', fields })));
  const { currentRoute } = await filledForm();
  await submit();
  expect(await screen.findByText(/^Enter a Russian phone number/)).toBeOnTheScreen();
  expect(screen.getByText(/Neva 1: This color is no longer offered/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Address')).toHaveDisplayValue('1 Sample Street');
  expect([currentRoute().name, currentShopper().basket.length]).toEqual(['Checkout', 1]);
});

test('a full disk is reported, and the form stays', async () => {
  const sent = answerOrders();
  await filledForm();
  phoneStorage.failWrites = true;
  await submit();
  expect(await screen.findByText(/^Could not save on this device/)).toBeOnTheScreen();
  expect(sent).toEqual([]);
});

test('what was typed is there after leaving the form', async () => {
  await filledForm();
  await type('Comment (optional)', 'After six');
  await act(async () => screen.unmount());
  await renderScreen('Checkout', CheckoutRoute);
  expect(screen.getByLabelText('Comment (optional)')).toHaveDisplayValue('After six');
});
