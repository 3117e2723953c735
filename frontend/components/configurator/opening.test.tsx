import { doorParams } from '@doors/domain';
import { fittedCatalog, plainDoor } from '@doors/domain/testing/shop';
import { act, fireEvent, screen } from '@testing-library/react-native';
import { showCatalog } from '@/stores/catalog';
import { currentShopper } from '@/stores/shopper';
import { choose, drawn, expectChosen, expectPrice, open, orderedDoors, press, type } from '@/testing/configurator';
import { resetState } from '@/testing/state';

function measure(...texts) {
  for (const [at, text] of texts.entries()) {
    const label = ['Opening width', 'Opening height', 'Wall thickness'][at];
    type(label, text);
    fireEvent(screen.getByLabelText(label), 'blur');
  }
}

beforeEach(() => resetState(fittedCatalog()));

test('a wide opening picks a standard pair, and the order gets all that was chosen', async () => {
  const { currentRoute } = await open({ modelId: 'neva', another: '1' });
  measure('1300', '2 070', '120');
  expect(screen.getByText('A standard double door fits: 2 × 600 × 2000')).toBeVisible();
  expect(screen.getByText('Two leaves and casing')).toBeVisible();
  for (const name of ['Hinges right, in', 'Living room', 'Brass lever, 2.pcs', 'Brass hinge, 4.pcs'])
    await choose(name);
  await choose('Extension 100.*Suits your wall');
  expectPrice('34,100');
  expect(screen.getByText('With 3 fittings')).toBeVisible();
  expect(drawn()).toContain('lever.webp');

  await press('Add to order');
  expect(orderedDoors()).toEqual([
    plainDoor({
      widthMm: 600,
      leaves: 2,
      room: 'Living room',
      opening: { widthMm: 1300, heightMm: 2070, wallMm: 120 },
      hinges: 'right',
      swing: 'in',
      fittingIds: ['lever', 'hinge', 'narrow'],
    }),
  ]);
  expect(currentRoute().name).toBe('Tabs');
});

test('a size chosen by hand stays, and a misfit warns without blocking', async () => {
  await open({ modelId: 'neva' });
  await choose('900 × 2000');
  measure('680', '2060', '120');
  await choose('Extension 200');
  expect(screen.getByText('900 × 2000 does not fit: it needs an opening 980–1000 mm wide.')).toBeVisible();
  expect(screen.getByText(/Does not suit your 120 mm wall/)).toBeVisible();
  await press('Add to order');
  expect(orderedDoors()).toMatchObject([{ widthMm: 900, fittingIds: ['wide'] }]);

  await press('Use 600 × 2000');
  measure('780');
  expectChosen('700 × 2000');
});

test('a custom size that the opening called for goes when the opening is corrected', async () => {
  await open({ modelId: 'verona' });
  measure('950', '2070');
  expect(screen.getByText('A custom 850 × 2000 leaf fits, for 9,781 ₽ more')).toBeVisible();
  measure('900');
  expectPrice('49,403');
});

test('centimetres are pointed out, and are never ordered as millimetres', async () => {
  await open({ modelId: 'neva' });
  type('Opening width', '89');
  expect(screen.queryByText(/Centimetres/)).toBeNull();
  measure('89', '207');
  expect(screen.getByText('Width: Centimetres? That would be 890 mm.')).toBeVisible();
  await press('Add to order');
  expect(orderedDoors()).toEqual([]);

  await press('Convert to millimetres');
  await press('Add to order');
  expect(orderedDoors()).toMatchObject([{ opening: { widthMm: 890, heightMm: 2070, wallMm: null } }]);
});

test('converting takes the figure that is still being typed too', async () => {
  await open({ modelId: 'neva' });
  measure('90', '208');
  type('Wall thickness', '12');
  await press('Convert to millimetres');
  await press('Add to order');
  expect(orderedDoors()).toMatchObject([{ opening: { widthMm: 900, heightMm: 2080, wallMm: 120 } }]);
});

test('an opening that nothing fits leads to a custom project', async () => {
  const { currentRoute } = await open({ modelId: 'line' });
  measure('1490', '2070');
  expect(screen.getByText(/needs a double door, 2 × 700 × 2000/)).toBeVisible();
  await press('Ask for a custom project');
  expect(currentRoute()).toMatchObject({ name: 'Feedback', params: { topic: 'custom_project' } });
});

test('a link fills every field, a design keeps them, and a withdrawn fitting is named', async () => {
  const opening = { widthMm: 890, heightMm: null, wallMm: 120 };
  const door = plainDoor({ room: 'Pantry', opening, hinges: 'left', swing: 'out', fittingIds: ['knob'] });
  await open(doorParams(door));
  expect(screen.getByLabelText('Room name')).toHaveDisplayValue('Pantry');
  expect(screen.getByLabelText('Wall thickness')).toHaveDisplayValue('120');
  expectChosen('Hinges left, out');
  await choose("I don't know yet");
  await press('Save design');
  await press('Save');
  expect(currentShopper().designs).toMatchObject([{ ...door, name: 'Pantry', hinges: null, swing: null }]);

  const catalog = fittedCatalog();
  act(() => showCatalog({ ...catalog, products: catalog.products.filter(({ id }) => id !== 'knob') }));
  expectPrice('12,000');
  expect(screen.getByText(/we chose another: fittings/)).toBeVisible();
});
