import { smallCatalog } from '@doors/domain/testing/shop';
import { act, fireEvent, screen } from '@testing-library/react-native';
import * as Haptics from 'expo-haptics';
import { AccessibilityInfo, Share } from 'react-native';
import { addToBasket } from '@/stores/basket';
import { showCatalog } from '@/stores/catalog';
import { saveDesign } from '@/stores/designs';
import { currentShopper } from '@/stores/shopper';
import { choose, drawn, expectPrice, open, orderedDoors, press, type } from '@/testing/configurator';
import { phoneStorage } from '@/testing/phone-storage';
import { doorItem, resetState } from '@/testing/state';

jest.mock('expo-haptics', () => ({ ...jest.requireActual('expo-haptics'), selectionAsync: jest.fn(async () => {}) }));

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

test.each([
  ['asked for', { color: 'oak' }, 'white', '12,000'],
  ['only the default', {}, 'oak', '13,500'],
])('a withdrawn color that was %s is replaced and named', async (_, params, left, price) => {
  await open({ modelId: 'neva', ...params });
  const catalog = smallCatalog();
  catalog.models[0].colorIds = [left];
  act(() => showCatalog(catalog));
  expectPrice(price);
  expect(screen.getByText(/we chose another: color/)).toBeVisible();
  await press('Hide this note');
  expect(screen.queryByText(/we chose another/)).toBeNull();
});

test('a change of model keeps every choice that the new one offers, and names the rest', async () => {
  await open({ modelId: 'neva', color: 'oak', decor: 'gold', room: 'Kitchen', opening: '780x2070x', size: '700x2000' });
  await press(/Change model/);
  await choose('Line 5');
  expect(screen.getByText(/we chose another: decor/)).toBeVisible();

  await press(/Change model/);
  await press('Glazed', 'checkbox');
  expect(screen.queryByRole('radio', { name: /^Neva 1/ })).toBeNull();
  await choose('Верона');
  expect(screen.queryByText(/we chose another/)).toBeNull();
  await press('Add to order');
  expect(orderedDoors()).toMatchObject([
    { modelId: 'verona', colorId: 'oak', decorId: 'gold', glassId: 'satin', room: 'Kitchen', widthMm: 700 },
  ]);
});

test('the live price is for one door, and a typed quantity reaches the basket', async () => {
  await open({ modelId: 'neva' });
  expect(screen.getByText('Leaf and casing')).toBeVisible();
  fireEvent.changeText(screen.getByTestId('quantity'), '12');
  expectPrice('12,000');
  expect(screen.getByText('× 12 = 144,000 ₽')).toBeVisible();
  await press('Add to order');
  expect(currentShopper().basket).toMatchObject([{ quantity: 12 }]);
});

test('a screen reader hears the price when it changes, and a cheaper option says so', async () => {
  const catalog = smallCatalog();
  catalog.options[1].priceDelta = -500;
  resetState(catalog);
  const announce = jest.spyOn(AccessibilityInfo, 'announceForAccessibility').mockClear();
  await open({ modelId: 'neva' });
  await choose('Oak, −500');
  expect(announce.mock.calls).toEqual([['11,500\u00a0₽']]);
});

test('in the room that a keyboard leaves, the door and every action stay', async () => {
  await open({ modelId: 'neva' });
  fireEvent(screen.getByTestId('choices'), 'layout', { nativeEvent: { layout: { height: 260 } } });
  expect(screen.getByTestId('door-summary')).toHaveTextContent(/Neva 1.*800/);
  expect(drawn()).toContain('white.webp');
  for (const name of ['Enlarge', 'Try in room', 'Save design'])
    expect(screen.getByRole('button', { name })).toBeVisible();
});

test('editing a basket line asks before Back, replaces it, and stops at 50', async () => {
  await addToBasket(doorItem(), 50);
  const { currentRoute } = await open({ modelId: 'neva', lineId: currentShopper().basket[0].id });
  await press('Increase quantity');
  expect(screen.getByText('Quantity must be 1–50')).toBeVisible();
  await choose('Oak');
  await press('Back');
  await press('Keep editing');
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

test('Enter saves under a new name as a second design, and under the same name in place', async () => {
  await open({ modelId: 'neva' });
  for (const [color, name] of [
    ['White', 'Kitchen'],
    ['Oak', 'Bedroom'],
    ['Walnut', ' Bedroom '],
  ]) {
    await choose(color);
    await press('Save design');
    type('Design name', name);
    await act(async () => fireEvent(screen.getByLabelText('Design name'), 'submitEditing'));
  }
  expect(currentShopper().designs).toMatchObject([
    { name: 'Bedroom', colorId: 'walnut' },
    { name: 'Kitchen', colorId: 'white' },
  ]);
});

test('Back asks only while a saved design has changes that are not saved', async () => {
  const { currentRoute } = await open({ modelId: 'neva', designId: await saveDesign(doorItem(), 'Hall') });
  await choose('Oak');
  await press('Back');
  expect(screen.getByText('Your changes to “Hall” are not saved.')).toBeVisible();
  await press('Keep editing');
  expectPrice('13,500');

  await choose('White');
  await press('Back');
  expect(currentRoute().name).toBe('Tabs');
});

test('the share sheet gets a link to this exact door', async () => {
  const share = jest.spyOn(Share, 'share').mockResolvedValue({ action: 'sharedAction' });
  await open({ modelId: 'neva', color: 'oak' });
  await press('Share this door');
  expect(share.mock.calls[0][0].message).toMatch(
    /\/doors\/neva\/configure\?color=oak&casing=flat&decor=none&glass=none&size=800x2000$/,
  );
});
