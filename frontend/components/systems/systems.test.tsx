import { plainDoor, smallCatalog } from '@doors/domain/testing/shop';
import { anOpening, aPatent, aSlidingSystem, aSystem, aTestReport } from '@doors/domain/testing/systems';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SystemCompareRoute } from '@/app/screens/system-compare';
import { SystemDetailRoute } from '@/app/screens/system-detail';
import { SystemsRoute } from '@/app/screens/systems';
import { pickDoor } from '@/hooks/use-shown-door';
import { saveDesign } from '@/stores/designs';
import { setPreference } from '@/stores/preferences';
import { currentShopper } from '@/stores/shopper';
import { renderScreen } from '@/testing/render';
import { doorItem, resetState } from '@/testing/state';

const stock = (doorSystems, more = {}) => resetState({ ...smallCatalog(), doorSystems, ...more });
const openDetail = (systemId = 'roto') => renderScreen('SystemDetail', SystemDetailRoute, { systemId });
const button = (name) => screen.getByRole('button', { name });
const press = (name) => act(async () => fireEvent.press(button(name)));
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

beforeEach(() => {
  jest.useFakeTimers();
  pickDoor();
  stock([aSystem(), aSlidingSystem()]);
});
afterEach(() => jest.useRealTimers());

describe('the list', () => {
  it('gives each system its saving, its marked claims and the compatibility note', async () => {
    const { currentRoute } = await renderScreen('Systems', SystemsRoute);
    const roto = within(screen.getByLabelText('Roto'));
    expect(roto.getByText('50% less floor in the room')).toBeTruthy();
    expect(roto.getByText('Compatible with all our models')).toBeTruthy();
    expect(roto.getAllByText('Sample')).toHaveLength(2);
    await press(/^Roto/);
    expect(currentRoute()).toMatchObject({ name: 'SystemDetail', params: { systemId: 'roto' } });
  });

  it('still takes a request when there are no systems', async () => {
    stock([]);
    const { currentRoute } = await renderScreen('Systems', SystemsRoute);
    await press('Request a project');
    expect(currentRoute()).toMatchObject({ name: 'Feedback', params: { topic: 'door_system' } });
  });
});

describe('claims', () => {
  it('open their evidence and its document', async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    stock([aSystem({ tests: [aTestReport({ isIndependent: false, isSample: false })] })]);
    await renderScreen('Systems', SystemsRoute);
    await press('Tested');
    expect(screen.getByText('About 27 years at 20 openings a day')).toBeTruthy();
    expect(screen.getByText(/^In-house test/)).toBeTruthy();
    fireEvent.press(screen.getByRole('link', { name: 'Open the report' }));
    expect(open).toHaveBeenCalledWith(expect.stringMatching(/^http.*\/media\/report\.pdf$/));
  });

  it('go at midnight while the screen is open, whatever the cached flag says', async () => {
    jest.setSystemTime(new Date('2031-03-12T23:59:30+03:00'));
    stock([aSystem({ patented: true, patents: [aPatent({ expiresOn: '2031-03-12' })] })]);
    await openDetail();
    await press('Patented, Sample');
    expect(screen.getAllByText('In force until 12 March 2031')).toHaveLength(2);
    act(() => jest.advanceTimersByTime(60_000));
    expect(screen.queryByText(/Patented|SAMPLE-0001|In force/)).toBeNull();
    expect(button('Tested, Sample')).toBeTruthy();
  });

  it('are not made from an application, a lapsed patent or a failed test', async () => {
    const patents = [aPatent({ status: 'pending' }), aPatent({ status: 'lapsed', number: 'SAMPLE-GONE' })];
    stock([aSystem({ patents, tests: [aTestReport({ passed: false })] })]);
    await openDetail();
    expect(button('Patent application filed, Sample')).toBeTruthy();
    expect(screen.queryByText(/Patented|Tested|SAMPLE-GONE|In force/)).toBeNull();
  });
});

describe('the detail', () => {
  it('has only words and a request for a system without a geometry, pictures or claims', async () => {
    stock([aSystem({ mechanism: 'other', description: 'One.\n\nTwo.', patents: [], tests: [] })]);
    const { currentRoute } = await openDetail();
    expect(screen.getAllByRole('heading').map((heading) => heading.props.children)).toEqual([
      'Roto',
      'About this system',
    ]);
    await press('Request a project');
    expect(currentRoute().params).toEqual({ topic: 'door_system', systemId: 'roto' });
  });

  it('says so when a system has gone', async () => {
    await openDetail('withdrawn');
    expect(screen.getByText('This system is no longer offered')).toBeTruthy();
  });

  it('works the saving out for the chosen width, within what the system carries', async () => {
    await openDetail();
    expect(screen.getByText(/^Frees 0.25 m² in the room, 50%.* both sides it frees 41%/)).toBeTruthy();
    await press('Wider leaf');
    expect(screen.getByText(/^Frees 0.32 m²/)).toBeTruthy();
    expect(button('Wider leaf')).toBeDisabled();
    await type('Opening width', '745');
    expect(screen.getByTestId('leaf-width')).toHaveTextContent('655 mm');
  });

  it('shows the last configured door, a saved design, or any of 5,000 models', async () => {
    const { models } = smallCatalog();
    const many = Array.from({ length: 5000 }, (_, at) => ({ ...models[0], id: `m${at}`, name: `Model ${at}` }));
    stock([aSystem()], { models: [...models, ...many] });
    await setPreference('lastDoor', plainDoor({ modelId: 'line' }));
    await saveDesign(doorItem(), 'Hallway');
    await openDetail();

    await press('Change the door, now Line 5');
    expect(screen.getAllByRole('radio')).toHaveLength(12);
    fireEvent.press(screen.getByRole('radio', { name: /^Hallway/ }));
    await press('Change the door, now Hallway');
    await type('Search by name', 'model 4999');
    fireEvent.press(screen.getByRole('radio'));
    expect(button('Change the door, now Model 4999')).toBeTruthy();
  });

  it('keeps its top view when the catalog has no doors', async () => {
    stock([aSystem()], { models: [] });
    await openDetail();
    expect(screen.getByText('From above')).toBeTruthy();
    expect(screen.queryByText('From the room')).toBeNull();
  });
});

describe('the fit check', () => {
  it('reads measurements as they are typed, and remembers them', async () => {
    await openDetail();
    await type('Opening width', '890 mm');
    await type('Opening height', '2 070');
    expect(screen.getByText('Still to measure: wall thickness.')).toBeTruthy();
    await type('Wall thickness', '120');
    expect(screen.getByText('It fits: a leaf of 800 × 2000 mm, with 720 mm of clear passage.')).toBeTruthy();
    expect(currentShopper().opening).toEqual(anOpening({ freeWallMm: null }));
  });

  it('names the millimetres missing and the systems that do fit', async () => {
    await setPreference('opening', anOpening({ wallThicknessMm: 100 }));
    const { currentRoute } = await openDetail();
    expect(screen.getByText('The wall is 15 mm too thin: it needs 115 mm.')).toBeTruthy();
    expect(button('Request a project')).toBeEnabled();
    await press('ScrollRow');
    expect(currentRoute().params).toEqual({ systemId: 'rail' });
  });

  it('waits for an unfinished figure, and suspects centimetres', async () => {
    await openDetail();
    await type('Opening width', '89');
    expect(screen.getByText('Centimetres? That would be 890 mm.')).toBeTruthy();
    expect(screen.queryByText(/too narrow/)).toBeNull();
    act(() => jest.advanceTimersByTime(2000));
    expect(screen.getByText(/601 mm too narrow/)).toBeTruthy();
  });

  it.each([
    ['20700', 'This is too large'],
    ['207,5', 'Enter whole millimetres'],
  ])('refuses %s and does not store it', async (text, message) => {
    await setPreference('opening', anOpening());
    await openDetail();
    await type('Opening height', text);
    expect(screen.getByText(message)).toBeTruthy();
    expect(currentShopper().opening).toEqual(anOpening({ heightMm: null }));
  });
});

it('compares every system and the hinged door for the opening', async () => {
  stock([aSystem({ id: 'lift', name: 'Lift', mechanism: 'other' }), aSlidingSystem(), aSystem()]);
  await setPreference('opening', anOpening({ freeWallMm: 900 }));
  await renderScreen('SystemCompare', SystemCompareRoute);
  const card = (name) => screen.getByLabelText(name);
  expect(screen.getByText('Systems that fit: 1 of 3')).toBeTruthy();
  expect(card('Roto')).toHaveTextContent(/Fits.*0\.25 m².*720 mm.*115 mm.*Patented/);
  expect(card('ScrollRow')).toHaveTextContent(/Does not fit.*90 mm too short/);
  expect(card('Lift')).toHaveTextContent(/Ask us whether it fits/);
  expect(card('Hinged door')).toHaveTextContent(/Fits.*0\.50 m².*750 mm/);
});
