import { plainDoor, smallCatalog } from '@doors/domain/testing/shop';
import { anOpening, aSystem } from '@doors/domain/testing/systems';
import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { FeedbackRoute } from '@/app/screens/feedback';
import { showCatalog } from '@/stores/catalog';
import { setPreference } from '@/stores/preferences';
import { currentShopper } from '@/stores/shopper';
import { toast } from '@/stores/toast';
import { phoneStorage } from '@/testing/phone-storage';
import { renderScreen } from '@/testing/render';
import { resetState } from '@/testing/state';

jest.mock('@/stores/toast', () => ({ ...jest.requireActual('@/stores/toast'), toast: jest.fn() }));

const MESSAGE = 'Will it suit a narrow hallway?';
const open = (params?) => renderScreen('Feedback', FeedbackRoute, params);
const press = (name) => act(async () => fireEvent.press(screen.getByRole('button', { name })));
const fill = (message = MESSAGE) =>
  act(async () => {
    fireEvent.changeText(screen.getByLabelText('Name'), ' Anna ');
    fireEvent.changeText(screen.getByLabelText('Phone or e-mail'), '8 (900) 000-00-01');
    fireEvent.changeText(screen.getByLabelText('Message'), message);
  });

const reply = (status, body) =>
  new Response(JSON.stringify(body), { status, headers: { 'Content-Type': 'application/json' } });
const REFUSAL = { error: 'invalid', fields: { contact: 'contact_invalid' } };
let posted;
function serve(answer = async ({ id }) => reply(201, { id, status: 'sent' })) {
  posted = [];
  global.fetch = async (_url, { body }) => answer(posted[posted.push(JSON.parse(body)) - 1]);
}

beforeEach(() => {
  resetState({ ...smallCatalog(), doorSystems: [aSystem()] });
  toast.mockClear();
  serve();
});

it('sends once for a double tap, then says so and leaves', async () => {
  const { currentRoute } = await open();
  await fill();
  const send = screen.getByRole('button', { name: 'Send' });
  await act(async () => [1, 2].forEach(() => fireEvent.press(send)));
  expect(posted).toMatchObject([
    { topic: 'question', name: 'Anna', contact: '+79000000001', message: MESSAGE, attachment: null },
  ]);
  expect(toast).toHaveBeenCalledWith({ text: 'Message sent. Thank you!', tone: 'good' });
  expect(currentRoute().name).toBe('Tabs');
});

it('shows the error beside a short message and sends nothing', async () => {
  await open({ topic: 'no such topic' });
  await fill('Hello');
  await press('Send');
  expect(screen.getByText('Message must be 10–2000 characters')).toBeTruthy();
  expect(screen.getByRole('button', { name: 'Topic: Question' })).toBeTruthy();
  expect([posted, currentShopper().messages]).toEqual([[], []]);
});

it('says when a message is only queued, even before the catalog has ever loaded', async () => {
  resetState(null);
  serve(() => Promise.reject(new TypeError('Network request failed')));
  await open({ topic: 'complaint' });
  await fill();
  await press('Send');
  expect(toast.mock.calls[0][0].text).toMatch(/^Message queued/);
  expect(currentShopper().messages).toMatchObject([{ text: MESSAGE }]);
});

it.each([true, false])(
  'sends the attachment as it showed, whatever staff delete meanwhile (kept: %s)',
  async (kept) => {
    await setPreference('opening', anOpening());
    await setPreference('lastDoor', plainDoor());
    await open({ topic: 'door_system', systemId: 'roto' });
    expect(screen.getByLabelText('Attached to your message')).toHaveTextContent(/Roto.*890 mm.*2070 mm.*Neva 1/);
    act(() => showCatalog({ ...smallCatalog(), models: [] }));
    await press('Remove the attachment');
    if (kept) await press('Attach the project again');
    await fill();
    await press('Send');
    const door = { name: 'Neva 1', choice: plainDoor() };
    expect(posted[0].topic).toBe('door_system');
    expect(posted[0].attachment).toEqual(
      kept
        ? expect.objectContaining({
            systemName: 'Roto',
            measurements: anOpening(),
            door: expect.objectContaining(door),
          })
        : null,
    );
  },
);

it('follows what staff change while the form is open, since the server will', async () => {
  await setPreference('opening', anOpening());
  await open({ topic: 'door_system', systemId: 'roto' });
  const attached = () => screen.getByLabelText('Attached to your message');
  expect(attached()).toHaveTextContent(/Clear passage720 mm/);
  act(() => showCatalog({ ...smallCatalog(), doorSystems: [aSystem({ figures: { passageLostMm: 100 } })] }));
  expect(attached()).toHaveTextContent(/Clear passage700 mm/);
  act(() => showCatalog(smallCatalog()));
  expect(attached()).toHaveTextContent(/Roto.*Clear passage700 mm/);
});

it('shares the name and the contact with the order form, and sends the number of the order', async () => {
  await setPreference('draft', { customerName: 'Anna', phone: '8 900 000-00-01', address: 'Nevsky 1' });
  await open({ topic: 'question', orderNumber: '270109-4827' });
  expect(screen.getByText('About order 270109-4827')).toBeTruthy();
  await act(async () => {
    fireEvent.changeText(screen.getByDisplayValue('8 900 000-00-01'), 'anna@example.com');
    fireEvent.changeText(screen.getByLabelText('Message'), MESSAGE);
  });
  await press('Send');
  expect(posted).toMatchObject([{ name: 'Anna', orderNumber: '270109-4827' }]);
  expect(currentShopper()).toMatchObject({
    draft: { phone: '8 900 000-00-01', email: 'anna@example.com', address: 'Nevsky 1' },
    messageDraft: null,
  });
});

describe('typed text', () => {
  it('outlives the app, with what it was about', async () => {
    await open({ topic: 'door_system', systemId: 'roto' });
    expect(screen.getByDisplayValue('Please prepare a project and a price for Roto.')).toBeTruthy();
    await fill();
    await waitFor(() => expect(currentShopper().messageDraft).not.toBeNull(), { timeout: 10_000 });
    screen.unmount();
    await open();
    await press('Send');
    expect(posted).toMatchObject([{ topic: 'door_system', message: MESSAGE, attachment: { systemId: 'roto' } }]);
  });

  it('is given up only after a question', async () => {
    const { currentRoute } = await open();
    await fill();
    await press('Back');
    await press('Keep writing');
    expect(screen.getByDisplayValue(MESSAGE)).toBeTruthy();
    await press('Back');
    await press('Discard');
    expect(currentShopper().messageDraft).toBeNull();
    expect(currentRoute().name).toBe('Tabs');
  });

  it('raises no question when there is none', async () => {
    const { currentRoute } = await open({ topic: 'door_system', systemId: 'roto' });
    await press('Back');
    expect(currentRoute().name).toBe('Tabs');
  });

  it('stays when the server refuses it or the phone cannot store it', async () => {
    serve(async () => reply(422, REFUSAL));
    await open();
    await fill();
    await press('Send');
    expect(screen.getByText('Enter a Russian phone number or an e-mail address')).toBeTruthy();
    phoneStorage.failWrites = true;
    await press('Send');
    expect(toast.mock.lastCall[0].text).toMatch(/^Could not save/);
    expect(screen.getByDisplayValue(MESSAGE)).toBeTruthy();
  });

  it('comes back if it is refused after the shopper has left', async () => {
    let refuse;
    serve(() => new Promise((resolve) => (refuse = () => resolve(reply(422, REFUSAL)))));
    await open();
    await fill();
    await press('Send');
    await press('Back');
    await act(async () => refuse());
    screen.unmount();
    await open();
    expect(screen.getByDisplayValue(MESSAGE)).toBeTruthy();
  });
});

it('holds a request back while its measurements would be left out', async () => {
  await setPreference('opening', anOpening({ widthMm: 89, heightMm: 207 }));
  await open({ topic: 'door_system' });
  await fill();
  await press('Send');
  expect(posted).toEqual([]);
  expect(toast.mock.calls[0][0].text).toMatch(/Correct or clear your measurements/);
  await press('Convert centimetres to millimetres');
  await press('Send');
  expect(posted).toMatchObject([{ attachment: { measurements: { widthMm: 890, heightMm: 2070 } } }]);
});

it.each(['Send', 'Convert centimetres to millimetres'])(
  'loses no figure when %s is pressed straight after typing it',
  async (first) => {
    await setPreference('opening', anOpening({ widthMm: first === 'Send' ? 890 : 89, heightMm: null }));
    await open({ topic: 'door_system' });
    await fill();
    if (first === 'Send') await press(/Change$/);
    await act(async () => fireEvent.changeText(screen.getByLabelText('Opening height'), '207'));
    await press(first);
    expect(posted).toEqual([]);
    if (first === 'Send') await press('Convert centimetres to millimetres');
    await press('Send');
    expect(posted).toMatchObject([{ attachment: { measurements: { widthMm: 890, heightMm: 2070 } } }]);
  },
);

it('offers the phone of the last order as people write it', async () => {
  await setPreference('draft', { phone: '+79215551234' });
  await open();
  expect(screen.getByLabelText('Phone or e-mail')).toHaveDisplayValue('+7 921 555-12-34');
});
