import { smallCatalog } from '@doors/domain/testing/shop';
import { FlashList } from '@shopify/flash-list';
import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { DoorsRoute } from '@/app/screens/doors';
import { showCatalog } from '@/stores/catalog';
import { renderScreen } from '@/testing/render';
import { resetState } from '@/testing/state';

const [sample] = smallCatalog().models;
const models = Array.from({ length: 40 }, (_, n) => ({
  ...sample,
  id: `door-${n}`,
  name: `Door ${n}`,
  style: n % 2 ? 'modern' : 'classic',
}));

const namesOf = (list) => list.map((model) => model.name);
const cards = () => screen.getAllByText(/^Door \d+$/).map((name) => name.props.children);
const listed = () => namesOf(screen.UNSAFE_getByType(FlashList).props.data);

async function openCatalog() {
  await resetState();
  showCatalog({ ...smallCatalog(), models });
  return renderScreen('Premium', DoorsRoute);
}

test('a filter changes the first cards at once, and the list then holds the rest', async () => {
  await openCatalog();
  await waitFor(() => expect(listed()).toContain('Door 39'));
  const atOnce = models.length - listed().length;
  expect(atOnce).toBeGreaterThanOrEqual(2);
  const modern = namesOf(models.filter((model) => model.style === 'modern'));

  fireEvent.press(screen.getByRole('checkbox', { name: 'Modern' }));
  expect(screen.getByTestId('model-count')).toHaveTextContent('20 models');
  expect(cards().slice(0, atOnce)).toEqual(modern.slice(0, atOnce));
  await waitFor(() => expect(listed()).toEqual(modern.slice(atOnce)));
});

test('a search leads to the door that it found', async () => {
  const { currentRoute } = await openCatalog();
  fireEvent.changeText(screen.getByLabelText('Search by name'), ' 39 DOOR');
  fireEvent.press(screen.getByText('Door 39'));
  expect(currentRoute()).toMatchObject({ name: 'DoorDetail', params: { modelId: 'door-39' } });
});
