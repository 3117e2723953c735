import { act, fireEvent, render, screen } from '@testing-library/react-native';
import i18next from 'i18next';
import { STACK_PATHS } from '@/config/routes';
import { resetState } from '@/testing/state';
import { Root } from './root';
import { screenFor } from './screen-loader';

jest.mock('@/stores/start', () => ({ startStores: () => () => {} }));

const tap = (found) => found.then((element) => act(async () => fireEvent.press(element)));

beforeEach(() => resetState());
afterEach(() => act(() => i18next.changeLanguage('en')));

test('the app starts on Home, and its lead card leads to a priced door and the basket', async () => {
  render(<Root />);
  await tap(screen.findByRole('button', { name: /Design your door/ }));
  await tap(screen.findByRole('button', { name: 'Add to order' }));
  await tap(screen.findByRole('button', { name: 'View basket' }));
  expect(await screen.findByRole('button', { name: 'Checkout' })).toBeVisible();
  expect(screen.getByLabelText('Basket, 1')).toBeVisible();
});

test('Home speaks Russian', async () => {
  await i18next.changeLanguage('ru');
  render(<Root />);
  expect(await screen.findByText('Соберите свою дверь')).toBeVisible();
});

test.each(Object.keys(STACK_PATHS))('the %s screen loads with the native modules', (name) => {
  expect(screenFor(name)).toBeInstanceOf(Function);
});
