import { catalogSchema } from '@doors/domain';
import { smallCatalog, STAMP } from '@doors/domain/testing/shop';
import { act, fireEvent, render, screen, waitFor } from '@testing-library/react-native';
import i18next from 'i18next';
import { Appearance, Linking } from 'react-native';
import { ScreenStackItem } from 'react-native-screens';
import { STACK_PATHS, TAB_PATHS } from '@/config/routes';
import { BLOCKED } from '@/testing/device';
import { resetState } from '@/testing/state';
import { Root } from './root';

const mockStart = jest.fn();
jest.mock('@/stores/start', () => ({ startStores: () => (mockStart(), () => {}) }));

let mockApiUrl: string;
jest.mock('@/config/api', () => ({
  APP_VERSION: '1.1.0',
  get API_URL() {
    return mockApiUrl ?? 'https://doors.example.com';
  },
}));

const tap = (found) => found.then((element) => act(async () => fireEvent.press(element)));

const record = (id: string, fields: object) => [{ id, updatedAt: STAMP, ...fields }];
const catalog = catalogSchema.parse({
  ...smallCatalog(),
  doorSystems: record('roto', { name: 'Roto', mechanism: 'roto', description: 'It turns as it slides.' }),
  stores: record('quay', { name: 'Quay', city: 'Moscow', lat: 55, lon: 37, hours: '10–20', phone: '+79000000001' }),
  news: record('oak', { title: 'New oak', date: '2027-01-01', coverUrl: '/media/oak.webp', body: 'In stock now.' }),
});

beforeEach(() => {
  mockApiUrl = undefined;
  resetState(catalog);
  jest.spyOn(Linking, 'getInitialURL').mockResolvedValue(null);
  for (const ask of Object.values(require('expo-camera').Camera)) ask.mockResolvedValue(BLOCKED);
  require('expo-location').getForegroundPermissionsAsync.mockResolvedValue(BLOCKED);
});
afterEach(() => act(() => i18next.changeLanguage('en')));

test('the app starts on Home, and its lead card leads to a priced door and the basket', async () => {
  render(<Root />);
  await tap(screen.findByRole('button', { name: /Design your door/ }));
  const swipesAnywhere = screen.UNSAFE_getAllByType(ScreenStackItem).map(({ props }) => props.fullScreenSwipeEnabled);
  expect(swipesAnywhere).toEqual([false, false]);
  await tap(screen.findByRole('button', { name: 'Add to order' }));
  await tap(screen.findByRole('button', { name: 'View basket' }));
  expect(await screen.findByRole('button', { name: 'Checkout' })).toBeVisible();
  expect(screen.getByLabelText('Basket, 1')).toBeVisible();
});

test('the stores start once, after Home is on screen', async () => {
  mockStart.mockReset().mockImplementation(() => screen.queryByText('Design your door') !== null);
  render(<Root />);
  await waitFor(() => expect(mockStart).toHaveBeenCalled());
  expect(mockStart.mock.results).toEqual([{ type: 'return', value: true }]);
});

test('Home speaks Russian', async () => {
  await i18next.changeLanguage('ru');
  render(<Root />);
  expect(await screen.findByText('Соберите свою дверь')).toBeVisible();
});

const SCREENS = {
  Home: ['', /Design your door/],
  Doors: ['doors', '3 models'],
  Saved: ['saved', 'No saved designs yet'],
  Basket: ['basket', 'Your order is empty'],
  MyOrders: ['my-orders', 'No orders yet'],
  Premium: ['premium', '1 model'],
  DoorDetail: ['doors/neva', 'Neva 1, a panelled door.'],
  Configurator: ['doors/neva/configure?color=oak', '13,500 ₽'],
  TryOn: ['doors/neva/try-on', 'Open settings'],
  Checkout: ['checkout', 'Your order is empty'],
  OrderPlaced: ['order-placed/unknown', 'No such order on this device'],
  OrderDetail: ['my-orders/unknown', 'No such order on this device'],
  Systems: ['systems', 'Compatible with all our models'],
  SystemDetail: ['systems/roto', 'It turns as it slides.'],
  SystemCompare: ['compare-systems', 'Roto'],
  Feedback: ['contact', 'Send'],
  Categories: ['products', 'Handles'],
  ProductList: ['products/category/handles', 'Brass lever'],
  ProductDetail: ['products/lever', 'Add to order'],
  Stores: ['stores', 'Quay'],
  NewsList: ['news', 'New oak'],
  NewsDetail: ['news/oak', 'In stock now.'],
  NotFound: ['no/such/page', 'There is no such page'],
};

test.each(Object.keys({ ...TAB_PATHS, ...STACK_PATHS }))('a link to the server opens the %s screen', async (name) => {
  const [path, text] = SCREENS[name];
  Linking.getInitialURL.mockResolvedValue(`https://doors.example.com/${path}`);
  render(<Root />);
  expect((await screen.findAllByText(text))[0]).toBeVisible();
});

test('keyboards and dialogs follow the theme switch, and the system again after switching back', async () => {
  const override = jest.spyOn(Appearance, 'setColorScheme').mockImplementation(() => {});
  const system = jest.spyOn(Appearance, 'getColorScheme').mockReturnValue('light');
  render(<Root />);
  await tap(screen.findByRole('button', { name: /dark/i }));
  expect(override).toHaveBeenLastCalledWith('dark');
  system.mockClear();
  await tap(screen.findByRole('button', { name: /light/i }));
  await waitFor(() => expect(system).toHaveBeenCalled());
  expect(override).toHaveBeenLastCalledWith('unspecified');
});

test('a release that was given no server says so, and calls none', async () => {
  global.__DEV__ = false;
  mockApiUrl = jest.requireActual('@/config/api').API_URL;
  global.__DEV__ = true;
  fetch.mockClear();
  render(<Root />);
  expect(await screen.findByText('This build has no server')).toBeVisible();
  expect(fetch).not.toHaveBeenCalled();
});
