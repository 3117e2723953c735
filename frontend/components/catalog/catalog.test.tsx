import { smallCatalog } from '@doors/domain/testing/shop';
import { act, fireEvent, screen, waitFor, within } from '@testing-library/react-native';
import { DoorDetailRoute } from '@/app/screens/door-detail';
import { DoorsRoute } from '@/app/screens/doors';
import { Bitmap } from '@/components/ui/bitmap';
import { useCatalogStore } from '@/stores/catalog';
import { responseOf } from '@/testing/http-fetch';
import { renderScreen } from '@/testing/render';
import { resetState } from '@/testing/state';

/** Recycled cells are in no order in the tree, so each is placed by the index that the list gave it. */
function cards() {
  const placeOf = (node) =>
    node.props.index?.models || node.props.index === undefined ? placeOf(node.parent) : node.props.index;
  return screen.queryAllByTestId('model-card').sort((a, b) => placeOf(a) - placeOf(b));
}
const names = () => cards().map((card) => within(card).getByTestId('model-name').props.children);
const bitmaps = (scope) => within(scope).UNSAFE_queryAllByType(Bitmap);
const pictures = (scope) => [...new Set(bitmaps(scope).map(({ props }) => props.uri.match(/([\w-]+)\.webp/)[1]))];
const press = (role, name) => fireEvent.press(screen.getByRole(role, { name }));
const search = (text) => fireEvent.changeText(screen.getByLabelText('Search by name'), text);

function pick(filter, choice) {
  press('button', filter);
  press('radio', choice);
}

beforeEach(() => resetState());

describe('the catalog', () => {
  const open = () => renderScreen('Premium', DoorsRoute);

  test('a filter or a search leaves only its matches, and Reset brings the rest back', async () => {
    await open();
    press('checkbox', 'Classic');
    expect(names()).toEqual(['Neva 1', 'Верона Ёлка']);
    search('dthjyf');
    expect(names()).toEqual(['Верона Ёлка']);
    expect(screen.getByTestId('model-count')).toHaveTextContent('1 model');

    search('nord');
    expect(names()).toEqual([]);
    expect(screen.getByText('No models match')).toBeVisible();
    press('button', 'Reset filters');
    expect(names()).toEqual(['Neva 1', 'Line 5', 'Верона Ёлка']);
    expect(screen.getByLabelText('Search by name')).toHaveDisplayValue('');
  });

  test('it sorts by price', async () => {
    await open();
    pick('Price', 'Highest price first');
    expect(names()).toEqual(['Верона Ёлка', 'Line 5', 'Neva 1']);
  });

  test('with a color chosen, a tile shows and prices its door in it, and opens it so', async () => {
    const { currentRoute } = await open();
    expect(pictures(cards()[0])).toEqual(['neva']);
    pick('Color', 'Oak');
    expect(pictures(cards()[0])).toEqual(['oak', 'neva-relief', 'flat']);
    expect(cards()[0]).toHaveTextContent(/from 13,500/);
    fireEvent.press(cards()[0]);
    expect(currentRoute()).toMatchObject({ name: 'DoorDetail', params: { modelId: 'neva', color: 'oak' } });
  });

  test('a tile whose photo does not load shows the drawn door until it does', async () => {
    await open();
    act(() => bitmaps(cards()[0])[0].props.onError());
    expect(pictures(cards()[0])).toEqual(['white', 'neva-relief', 'flat']);
    await waitFor(() => expect(pictures(cards()[0])).toContain('neva'));
    act(() => bitmaps(cards()[0])[0].props.onAspect(0.8));
    expect(pictures(cards()[0])).toEqual(['neva']);
  });
});

describe('door detail', () => {
  const open = (params) => renderScreen('DoorDetail', DoorDetailRoute, params);
  const prices = () => screen.getByTestId('model-prices');

  test('it gives the "from", the pictured and the base price, and configures in the color that it shows', async () => {
    const { currentRoute } = await open({ modelId: 'verona', color: 'oak' });
    expect(screen.getByRole('radio', { name: /^Oak/ })).toBeChecked();
    expect(prices()).toHaveTextContent(/from 49,403.*As pictured: 50,903/);
    expect(screen.getByText('Base price')).toBeVisible();
    expect(screen.getByText(/^48,903/)).toBeVisible();

    press('radio', /^Walnut/);
    expect(prices()).toHaveTextContent(/from 49,403.*As pictured: 52,603/);
    press('button', 'Configure');
    expect(currentRoute()).toMatchObject({ name: 'Configurator', params: { modelId: 'verona', color: 'walnut' } });
  });

  test("a maker's photo, whose options are unknown, is not given a price", async () => {
    await open({ modelId: 'neva' });
    expect(prices()).toHaveTextContent(/In White: 12,000/);
  });

  test('a link to a model that the phone has not heard of waits for the server', async () => {
    let answer;
    jest.mocked(fetch).mockImplementationOnce(() => new Promise((resolve) => (answer = resolve)));
    await open({ modelId: 'new' });
    expect(screen.getByRole('progressbar', { name: 'Loading' })).toBeVisible();
    expect(screen.queryByText('No longer available')).toBeNull();

    const catalog = smallCatalog();
    const models = [{ ...catalog.models[0], id: 'new', name: 'Novelty' }];
    answer(responseOf(200, JSON.stringify({ ...catalog, models, full: true, deleted: {} })));
    expect(await screen.findByText('Novelty')).toBeVisible();
  });

  test('offline, such a link asks for a connection, and only an answer makes it "No longer available"', async () => {
    useCatalogStore.setState({ offline: true });
    await open({ modelId: 'withdrawn' });
    expect(screen.getByText('Connect to load the catalog')).toBeVisible();
    jest
      .mocked(fetch)
      .mockResolvedValueOnce(responseOf(200, JSON.stringify({ ...smallCatalog(), full: true, deleted: {} })));
    act(() => useCatalogStore.setState({ offline: false }));
    expect(await screen.findByText('No longer available')).toBeVisible();
  });
});
