import { fittedCatalog, smallCatalog } from '@doors/domain/testing/shop';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { Share } from 'react-native';
import { BasketRoute } from '@/app/screens/basket';
import { addToBasket } from '@/stores/basket';
import { showCatalog } from '@/stores/catalog';
import { currentShopper, updateShopper } from '@/stores/shopper';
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
  expect(screen.getAllByTestId('basket-line')[0]).toHaveTextContent(/Oak · Flat800 × 2000 mm13,500 ₽ each/);
  await press('Increase quantity');
  expect(screen.getAllByTestId('line-total')[0]).toHaveTextContent('40,500 ₽');
  expect(total()).toHaveTextContent('54,800 ₽');
  await press('Checkout');
  expect(currentRoute().name).toBe('Checkout');
});

test.each([0, 1])('two removed lines can both be undone, line %i first, and return to their places', async (first) => {
  await basketOfTwo();
  await press('Remove Neva 1');
  expect(total()).toHaveTextContent('14,300 ₽');
  await press('Remove Line 5');
  expect(screen.getByText('Your order is empty')).toBeOnTheScreen();
  await press('Undo', first);
  await press('Undo');
  expect(screen.getAllByTestId('basket-line')[0]).toHaveTextContent(/Neva 1/);
  expect(total()).toHaveTextContent('41,300 ₽');
  expect(screen.queryByText('Undo')).toBeNull();
});

describe('a flat', () => {
  async function flat() {
    const catalog = fittedCatalog();
    resetState(catalog);
    await addToBasket(doorItem({ room: 'Hall', hinges: 'left', swing: 'in' }, catalog), 1);
    await addToBasket(doorItem({ room: 'Bedroom', fittingIds: ['hinge', 'narrow'] }, catalog), 2);
    return renderScreen('Basket', BasketRoute);
  }

  test('a door goes by its room, with rows that add up, and asks how it opens', async () => {
    const { currentRoute } = await flat();
    expect(screen.getAllByTestId('basket-line')[1]).toHaveTextContent(
      /BedroomNeva 1 · White · Flat.*Door × 224,000Brass hinge × 42,800Extension 100 × 23,000.*29,800 ₽/,
    );
    await press('Add how it opens');
    expect(currentRoute().params).toMatchObject({ room: 'Bedroom', focus: 'direction', lineId: expect.any(String) });
  });

  test('another door keeps the fittings that do not depend on the wall', async () => {
    const { currentRoute } = await flat();
    await press('Another door like these');
    expect(currentRoute().params).toMatchObject({ modelId: 'neva', color: 'white', fittings: 'hinge' });
    expect(currentRoute().params.room).toBeUndefined();
  });

  test('all doors take one color at the total shown, and are shared in it', async () => {
    await flat();
    await press('Color for all doors');
    await act(async () => fireEvent.press(screen.getByRole('radio', { name: /Oak/ })));
    expect(total()).toHaveTextContent('46,300 ₽');

    const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
    await press('Share the basket');
    expect(share.mock.lastCall[0].message).toMatch(/Hall.*color=oak.*Bedroom.*color=oak.*before delivery: 46,300/s);
  });
});

test('a notice of damage says that a waiting order may be gone, until it is dismissed', async () => {
  await updateShopper((shopper) => ({ ...shopper, damaged: ['everything'] }));
  await basketOfTwo();
  expect(screen.getByText(/waiting to be sent may not have/)).toBeOnTheScreen();
  await press('Dismiss');
  expect([screen.queryByText(/damaged/), currentShopper().damaged]).toEqual([null, []]);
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
