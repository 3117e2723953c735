import { smallCatalog } from '@doors/domain/testing/shop';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { SavedRoute } from '@/app/screens/saved';
import { showCatalog } from '@/stores/catalog';
import { saveDesign } from '@/stores/designs';
import { currentShopper, useShopperStore } from '@/stores/shopper';
import { responseOf } from '@/testing/http-fetch';
import { phoneStorage } from '@/testing/phone-storage';
import { renderScreen } from '@/testing/render';
import { doorItem, resetState } from '@/testing/state';

// Metro bundles the library's source, where its callbacks become worklets; Jest would take the compiled copy.
jest.mock('react-native-gesture-handler/ReanimatedSwipeable', () =>
  require('react-native-gesture-handler/src/components/ReanimatedSwipeable'),
);

const press = (name: string | RegExp) => act(async () => fireEvent.press(screen.getByRole('button', { name })));

async function listOfOne() {
  const id = await saveDesign(doorItem({ colorId: 'oak' }), 'Hall');
  return { id, ...(await renderScreen('Saved', SavedRoute)) };
}

beforeEach(() => resetState());

test('the list is not called empty before storage has been read', async () => {
  useShopperStore.setState({ health: 'loading' });
  await renderScreen('Saved', SavedRoute);
  expect(screen.queryByText('No saved designs yet')).toBeNull();
  act(() => useShopperStore.setState({ health: 'sound' }));
  expect(screen.getByText('No saved designs yet')).toBeOnTheScreen();
});

test('a design goes into the basket, and reopens with its options', async () => {
  const { id, currentRoute } = await listOfOne();
  await press('Add to order');
  expect(currentShopper().basket).toMatchObject([{ quantity: 1, item: { unitPrice: 13_500 } }]);
  await press(/^Hall/);
  expect(currentRoute()).toMatchObject({
    name: 'Configurator',
    params: { designId: id, modelId: 'neva', color: 'oak' },
  });
});

test('renaming needs a name, and keeps it typed if storing fails', async () => {
  await listOfOne();
  await press('Rename Hall');
  fireEvent.changeText(screen.getByLabelText('Design name'), '  ');
  await press('Save');
  expect(screen.getByText('Enter a name')).toBeOnTheScreen();

  phoneStorage.failWrites = true;
  fireEvent.changeText(screen.getByLabelText('Design name'), 'Kitchen');
  await press('Save');
  expect(screen.getByText(/^Could not save on this device/)).toBeOnTheScreen();
  phoneStorage.failWrites = false;
  await press('Save');
  expect(screen.getByTestId('design')).toHaveTextContent(/^Kitchen/);
});

test('deleting asks first', async () => {
  await listOfOne();
  await press('Delete Hall');
  await press('Cancel');
  expect(currentShopper().designs).toHaveLength(1);
  await press('Delete Hall');
  await press('Delete');
  expect(screen.getByText('No saved designs yet')).toBeOnTheScreen();
});

test('a design whose model is gone keeps its description and cannot be ordered', async () => {
  await listOfOne();
  act(() => showCatalog({ ...smallCatalog(), models: [] }));
  expect(screen.getByTestId('design')).toHaveTextContent(/Neva 1 · Oak.*No longer available/);
  expect(screen.getByRole('button', { name: 'Add to order' })).toBeDisabled();
});

test("opening the list fetches today's prices", async () => {
  const catalog = smallCatalog();
  catalog.models[0].basePrice = 15_000;
  jest.mocked(fetch).mockResolvedValueOnce(responseOf(200, JSON.stringify({ ...catalog, full: true, deleted: {} })));
  await listOfOne();
  expect(await screen.findByText(/16,500/)).toBeOnTheScreen();
  expect(screen.getByText(/was 13,500/)).toBeOnTheScreen();
});
