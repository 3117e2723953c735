import { smallCatalog } from '@doors/domain/testing/shop';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { BasketRoute } from '@/app/screens/basket';
import { addToBasket } from '@/stores/basket';
import { showCatalog } from '@/stores/catalog';
import { phoneStorage } from '@/testing/phone-storage';
import { renderScreen } from '@/testing/render';
import { doorItem, resetState } from '@/testing/state';

const press = (name: string, at = 0) => act(async () => fireEvent.press(screen.getAllByRole('button', { name })[at]));
const total = () => screen.getByTestId('grand-total');

async function basketOfTwo() {
  await addToBasket(doorItem({ colorId: 'oak' }), 2);
  await addToBasket(doorItem({ modelId: 'line' }), 1);
  return renderScreen('Basket', BasketRoute);
}

beforeEach(() => resetState());

test('an empty basket says so and has no checkout', async () => {
  await renderScreen('Basket', BasketRoute);
  expect(screen.getByText('Your order is empty')).toBeOnTheScreen();
  expect(screen.queryByText('Checkout')).toBeNull();
});

test('lines show their configuration and totals, which follow the stepper', async () => {
  const { currentRoute } = await basketOfTwo();
  expect(screen.getByText('Oak · Flat · 800 × 2000 mm')).toBeOnTheScreen();
  await press('Increase quantity');
  expect(screen.getAllByTestId('line-total')[0]).toHaveTextContent('40,500 ₽');
  expect(total()).toHaveTextContent('54,800 ₽');
  await press('Checkout');
  expect(currentRoute().name).toBe('Checkout');
});

test('Undo puts a removed line back in its place', async () => {
  await basketOfTwo();
  await press('Remove Neva 1');
  expect(total()).toHaveTextContent('14,300 ₽');
  await press('Undo');
  expect(screen.getAllByTestId('basket-line')[0]).toHaveTextContent(/Neva 1/);
  expect(total()).toHaveTextContent('41,300 ₽');
});

test('a new price shows beside the old, and removing an unavailable line lets the rest through', async () => {
  await basketOfTwo();
  const catalog = smallCatalog();
  act(() => showCatalog({ ...catalog, models: [{ ...catalog.models[0], basePrice: 13_000 }] }));
  expect(screen.getByText('was 13,500 ₽')).toBeOnTheScreen();
  expect(screen.getByText('This model has left the catalog')).toBeOnTheScreen();
  expect(total()).toHaveTextContent('29,000 ₽');
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeDisabled();
  await press('Remove Line 5');
  expect(screen.getByRole('button', { name: 'Checkout' })).toBeEnabled();
});

test('without a catalog, the kept prices stand', async () => {
  resetState(null);
  await basketOfTwo();
  expect(total()).toHaveTextContent('41,300 ₽');
});

test('a change that cannot be stored is reported, and not shown', async () => {
  await basketOfTwo();
  phoneStorage.failWrites = true;
  await press('Increase quantity');
  expect(screen.getByText(/^Could not save on this device/)).toBeOnTheScreen();
  expect(total()).toHaveTextContent('41,300 ₽');
});
