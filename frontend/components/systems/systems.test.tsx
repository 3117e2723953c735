import { plainDoor, smallCatalog } from '@doors/domain/testing/shop';
import { anOpening, aPatent, aSlidingSystem, aSystem, aTestReport } from '@doors/domain/testing/systems';
import { act, fireEvent, screen, within } from '@testing-library/react-native';
import { Linking } from 'react-native';
import { SystemCompareRoute } from '@/app/screens/system-compare';
import { SystemDetailRoute } from '@/app/screens/system-detail';
import { SystemsRoute } from '@/app/screens/systems';
import { saveDesign } from '@/stores/designs';
import { setPreference } from '@/stores/preferences';
import { rememberDoor, startProject } from '@/stores/project';
import { currentShopper } from '@/stores/shopper';
import { renderScreen } from '@/testing/render';
import { doorItem, resetState } from '@/testing/state';

const stock = (doorSystems, more = {}) => resetState({ ...smallCatalog(), doorSystems, ...more });
const openDetail = (systemId = 'roto') => renderScreen('SystemDetail', SystemDetailRoute, { systemId });
const button = (name) => screen.getByRole('button', { name });
const press = (name) => act(async () => fireEvent.press(button(name)));
const pick = (name) => act(async () => fireEvent.press(screen.getByRole('radio', { name })));
const type = (label, text) => act(async () => fireEvent.changeText(screen.getByLabelText(label), text));

beforeEach(() => {
  jest.useFakeTimers();
  stock([aSystem(), aSlidingSystem()]);
});
afterEach(() => jest.useRealTimers());

describe('the list', () => {
  it('gives each system its saving, its marked claims and the compatibility note', async () => {
    stock([aSystem({ priceFrom: 18_900 }), aSlidingSystem({ tests: [aTestReport({ isSample: false })] })]);
    const { currentRoute } = await renderScreen('Systems', SystemsRoute);
    const roto = within(screen.getByLabelText('Roto'));
    expect(roto.getByText('Frees 50% of the floor in the room')).toBeTruthy();
    expect(screen.getAllByText('Compatible with all our models')).toHaveLength(1);
    expect(screen.getByLabelText('Roto')).toHaveTextContent(/from 18,900 ₽ plus the door.*Sample claims/);
    const rail = within(screen.getByLabelText('Rail'));
    expect(rail.getByRole('button', { name: 'Patented, Sample' })).toHaveTextContent(/Sample/);
    expect(rail.getAllByText(/Sample/)).toHaveLength(1);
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

  it('say what is protected, and link to the register and the sheets', async () => {
    const open = jest.spyOn(Linking, 'openURL').mockResolvedValue(true);
    const patents = [aPatent({ isSample: false, protects: 'No floor track.', registerUrl: 'https://example.com/1' })];
    stock([aSystem({ patents, warrantyMonths: 18, documents: [{ title: 'Fitting', url: '/media/sheet.pdf' }] })]);
    await openDetail();
    expect(screen.getByText('No floor track.')).toBeTruthy();
    expect(screen.getByText('Warranty of 18 months')).toBeTruthy();
    for (const name of ['See it in the patent register', 'Fitting'])
      fireEvent.press(screen.getByRole('link', { name }));
    expect(open.mock.calls.slice(-2)).toEqual([['https://example.com/1'], [expect.stringMatching(/sheet\.pdf$/)]]);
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
    expect(await screen.findByText('This system is no longer offered')).toBeTruthy();
  });

  it('works the saving out for the opening', async () => {
    await openDetail();
    expect(screen.getByText(/Frees 0.25 m² in the room, 50%.* both sides it frees 41%/)).toBeTruthy();
    await type('Opening width', '990');
    expect(screen.getByText(/your opening of 990 mm. Frees 0.32 m²/)).toBeTruthy();
    await type('Opening width', '680');
    expect(screen.getByText('0.14 m²')).toBeTruthy();
    expect(screen.queryByText(/Frees/)).toBeNull();
  });

  it('keeps a picked door until another is configured', async () => {
    await rememberDoor(plainDoor());
    await openDetail();
    await press('Change the door, now Neva 1');
    await pick(/^Line 5/);
    screen.unmount();
    await rememberDoor(plainDoor());
    await openDetail();
    expect(button('Change the door, now Line 5')).toBeTruthy();
    await act(() => startProject(plainDoor()));
    expect(button('Change the door, now Neva 1')).toBeTruthy();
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
    await pick(/^Hallway/);
    await press('Change the door, now Hallway');
    await type('Search by name', 'model 4999');
    await pick(/^Model 4999/);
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
    expect(screen.getByText('Fits')).toBeTruthy();
    expect(screen.getByLabelText('Drawing to scale. Leaf 800 × 2000 mm. Clear passage 720 mm')).toBeTruthy();
    expect(currentShopper().opening).toEqual(anOpening({ freeWallMm: null }));
  });

  it('names the millimetres missing and the systems that do fit', async () => {
    await setPreference('opening', anOpening({ wallThicknessMm: 100 }));
    const { currentRoute } = await openDetail();
    expect(screen.getByText('Wall is 15 mm too thin: it needs 115 mm.')).toBeTruthy();
    expect(button('Request a project')).toBeEnabled();
    await press('Rail');
    expect(currentRoute().params).toEqual({ systemId: 'rail' });
  });

  it('waits for an unfinished figure, and suspects centimetres', async () => {
    await openDetail();
    await type('Opening width', '89');
    expect(screen.getByText('Centimetres? That would be 890 mm.')).toBeTruthy();
    expect(screen.queryByText(/too narrow/)).toBeNull();
    act(() => jest.advanceTimersByTime(2000));
    expect(screen.getByText(/^Too small. Centimetres/)).toBeTruthy();
    expect(screen.queryByText(/too narrow/)).toBeNull();
    await press('Convert centimetres to millimetres');
    expect(currentShopper().opening.widthMm).toBe(890);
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
  expect(button(/^Roto/)).toHaveTextContent(/0\.25 m².*720 mm.*Fits/);
  expect(button(/^Rail/)).toHaveTextContent(/Free wall is 90 mm too short/);
  expect(button(/Lift/)).toHaveTextContent(/Ask us whether it fits/);
  expect(screen.getByLabelText('An ordinary hinged door')).toHaveTextContent(/0\.50 m²/);
});

it('folds the form once it is filled, and says when nothing fits', async () => {
  await renderScreen('SystemCompare', SystemCompareRoute);
  await type('Opening width', '1500');
  await type('Opening height', '2070');
  await type('Wall thickness', '120');
  act(() => jest.advanceTimersByTime(2000));
  await type('Free wall beside the opening', '900');
  act(() => jest.advanceTimersByTime(2000));
  expect(screen.queryByLabelText('Opening width')).toBeNull();
  expect(screen.getByText(/^No system fits this opening/)).toBeTruthy();

  await press(/1500 × 2070 mm · wall 120/);
  await type('Opening width', '890');
  act(() => jest.advanceTimersByTime(2000));
  await press('Done');
  expect(screen.queryByText(/^No system fits/)).toBeNull();
});

it("keeps earlier measurements only for the same room's opening", async () => {
  const kitchen = plainDoor({ room: 'Kitchen', opening: { widthMm: 890, heightMm: 2070, wallMm: null } });
  await setPreference('opening', anOpening());
  await startProject(kitchen);
  expect(currentShopper()).toMatchObject({ opening: anOpening(), openingRoom: 'Kitchen' });
  await startProject(plainDoor({ room: 'Bedroom' }));
  expect(currentShopper()).toMatchObject({ opening: { widthMm: null, freeWallMm: null }, openingRoom: 'Bedroom' });
});
