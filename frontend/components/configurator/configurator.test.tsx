import { smallCatalog } from '@doors/domain/testing/shop';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { Share } from 'react-native';
import { ConfiguratorRoute } from '@/app/screens/configurator';
import { addToBasket } from '@/stores/basket';
import { showCatalog } from '@/stores/catalog';
import { currentShopper } from '@/stores/shopper';
import { phoneStorage } from '@/testing/phone-storage';
import { renderScreen } from '@/testing/render';
import { doorItem, resetState } from '@/testing/state';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), selectionAsync: jest.fn(async () => {}) }));

const open = (params) => renderScreen('Configurator', ConfiguratorRoute, params);
const press = (name, role = 'button') => act(async () => fireEvent.press(screen.getByRole(role, { name })));
const choose = (name) => press(new RegExp(`^${name}`), 'radio');
const type = (label, text) => fireEvent.changeText(screen.getByLabelText(label), text);
const expectPrice = (text) => expect(screen.getByTestId('live-price')).toHaveTextContent(`${text} ₽`);
const drawn = () =>
  within(screen.getByTestId('door-preview'))
    .UNSAFE_getAllByProps({ contentFit: 'fill' })
    .flatMap((image) => image.props.source.uri?.split('/').pop() ?? []);

beforeEach(() => resetState());

test('a swatch changes the picture and the price, with a haptic', async () => {
  await open({ modelId: 'neva' });
  expectPrice('12,000');
  expect(screen.queryByText(/^Glass/)).toBeNull();

  await choose('Oak');
  expectPrice('13,500');
  expect(drawn()).toContain('oak.webp');
  expect(drawn()).not.toContain('white.webp');
  expect(Haptics.selectionAsync).toHaveBeenCalled();
});

test('a custom size out of range is explained and adds nothing, until it is mended', async () => {
  await open({ modelId: 'verona' });
  await choose('Custom size');
  type('Width', '1300');
  await press('Add to order');
  expect(screen.getByText('Width must be 500–1200 mm')).toBeVisible();
  expect(currentShopper().basket).toEqual([]);

  type('Width', '900');
  type('Height', '2 100');
  expectPrice('59,184');
  await press('Add to order');
  expect(currentShopper().basket).toMatchObject([
    {
      quantity: 1,
      item: { unitPrice: 59_184, door: { choice: { widthMm: 900, heightMm: 2100, isCustomSize: true } } },
    },
  ]);
});

test('a custom size that is a standard one offers the saving', async () => {
  await open({ modelId: 'verona', size: '700x2000', custom: '1' });
  expect(screen.getByText(/save 9,781/)).toBeVisible();
  await press('Switch to the standard size');
  expectPrice('49,403');
  expect(screen.getByRole('radio', { name: '700 × 2000' })).toBeChecked();
});

test('the wall opening suggests a size and is remembered', async () => {
  await open({ modelId: 'neva' });
  await press('I know my wall opening');
  type('Opening width', '1000');
  type('Opening height', '2 070');
  expect(screen.getByText(/None of this model’s sizes fits/)).toBeVisible();
  type('Opening width', '20700');
  expect(screen.getByText('This is too large')).toBeVisible();
  type('Opening width', '685');
  await press('Use this size');
  expect(screen.getByRole('radio', { name: '600 × 2000' })).toBeChecked();
  expect(currentShopper().opening).toMatchObject({ widthMm: 685, heightMm: 2070 });
});

test('an option withdrawn meanwhile is replaced and named', async () => {
  await open({ modelId: 'neva', color: 'oak' });
  const catalog = smallCatalog();
  catalog.models[0].colorIds = ['white'];
  act(() => showCatalog(catalog));
  expectPrice('12,000');
  expect(screen.getByText(/we chose another: color/)).toBeVisible();
});

test('editing a basket line replaces it, and stops at 50', async () => {
  await addToBasket(doorItem(), 50);
  const { currentRoute } = await open({ modelId: 'neva', lineId: currentShopper().basket[0].id });
  await press('Increase quantity');
  expect(screen.getByText('Quantity must be 1–50')).toBeVisible();
  await choose('Oak');
  await press('Update order');
  expect(currentShopper().basket).toMatchObject([{ quantity: 50, item: { unitPrice: 13_500 } }]);
  expect(currentRoute().name).toBe('Tabs');
});

test('a design is updated in place or saved as new, and a failed save says so', async () => {
  await open({ modelId: 'neva' });
  await press('Save design');
  phoneStorage.failWrites = true;
  await press('Save');
  expect(screen.getByText(/Could not save on this device/)).toBeVisible();
  phoneStorage.failWrites = false;
  await press('Save');

  for (const [color, action] of [
    ['Oak', 'Update design'],
    ['Walnut', 'Save as new'],
  ]) {
    await choose(color);
    await press('Save design');
    await press(action);
  }
  expect(currentShopper().designs.map((design) => design.colorId)).toEqual(['walnut', 'oak']);
});

test('the share sheet gets a link to this exact door', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open({ modelId: 'neva', color: 'oak' });
  await press('Share this door');
  expect(share.mock.calls[0][0].message).toMatch(
    /\/doors\/neva\/configure\?color=oak&casing=flat&decor=none&glass=none&size=800x2000$/,
  );
});
