import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { useState } from 'react';
import { AccessibilityInfo, ScrollView, StatusBar, View } from 'react-native';
import { SafeAreaInsetsContext, useSafeAreaInsets } from 'react-native-safe-area-context';
import { ErrorBoundary } from '@/components/shell/error-boundary';
import { Frame } from '@/components/shell/frame';
import { useStack } from '@/hooks/use-routing';
import { toast, useToastStore } from '@/stores/toast';
import { renderScreen } from '@/testing/render';
import { ActionButton } from './buttons';
import { Chip } from './chip';
import { Field } from './field';
import { Page } from './page';
import { Select } from './select';
import { QuantityStepper } from './stepper';
import { TapShield } from './tap-shield';
import { Txt } from './txt';

jest.mock('@/hooks/use-catalog', () => ({ useCatalogStatus: () => ({ phase: 'ready', offline: true }) }));

beforeEach(() => jest.useFakeTimers());
afterEach(() => {
  act(() => jest.runOnlyPendingTimers());
  jest.useRealTimers();
});

let timestamp = 0;
function wait(ms: number) {
  timestamp += ms;
  act(() => jest.advanceTimersByTime(ms));
}
const tapAt = (name: string, pageX: number, role = 'button') =>
  fireEvent.press(screen.getByRole(role, { name }), { nativeEvent: { pageX, pageY: 700, timestamp } });

describe('a double tap', () => {
  afterEach(() => wait(500));

  function showButtons() {
    const pressed: string[] = [];
    render(
      <>
        {['First', 'Beneath'].map((label) => (
          <ActionButton key={label} label={label} onPress={() => pressed.push(label)} />
        ))}
        <ActionButton repeats label="More" onPress={() => pressed.push('More')} />
        <Chip label="Oak" chosen={false} onPress={() => pressed.push('Oak')} />
        <TapShield />
      </>,
    );
    return pressed;
  }

  test.each([0, 150, 300])('%i ms apart is one action, whatever the second tap hits', (gap) => {
    const pressed = showButtons();
    tapAt('First', 100);
    wait(gap);
    expect(screen.getByTestId('tap-shield')).toHaveStyle({ left: 76, top: 676 });
    tapAt('First', 104);
    tapAt('Beneath', 104);
    expect(pressed).toEqual(['First']);
    wait(500);
    expect(screen.queryByTestId('tap-shield')).toBeNull();
    tapAt('Beneath', 104);
    expect(pressed).toEqual(['First', 'Beneath']);
  });

  test('is one action on a phone so busy that it hears of the second tap late', () => {
    const pressed = showButtons();
    tapAt('First', 100);
    act(() => jest.advanceTimersByTime(2000));
    wait(200);
    tapAt('Beneath', 100);
    expect(pressed).toEqual(['First']);
  });

  test('is also Enter twice on one button', () => {
    const pressed = showButtons();
    for (const name of ['First', 'First', 'Beneath'])
      fireEvent.press(screen.getByRole('button', { name }), { nativeEvent: { target: name, timestamp } });
    expect(pressed).toEqual(['First', 'Beneath']);
  });

  test('is not a tap elsewhere, on a stepper or on a choice', () => {
    const pressed = showButtons();
    tapAt('More', 200);
    tapAt('More', 200);
    tapAt('Oak', 300, 'radio');
    tapAt('Oak', 300, 'radio');
    tapAt('First', 100);
    tapAt('Beneath', 150);
    expect(pressed).toEqual(['More', 'More', 'Oak', 'Oak', 'First', 'Beneath']);
  });
});

test('a quantity can be typed, stays within 1–50 and says so', async () => {
  function Counter() {
    const [quantity, setQuantity] = useState(3);
    return (
      <Page title={`${quantity} doors`}>
        <QuantityStepper value={quantity} onChange={setQuantity} />
      </Page>
    );
  }
  await renderScreen('Checkout', Counter);
  const box = screen.getByTestId('quantity');
  for (const [typed, kept] of [
    ['', 3],
    ['24 ', 24],
    ['2,5', 24],
    ['70', 50],
    ['0', 1],
  ]) {
    fireEvent.changeText(box, typed);
    expect(screen.getByText(`${kept} doors`)).toBeVisible();
  }
  expect(screen.getByText('Quantity must be 1–50')).toBeVisible();
  fireEvent.changeText(box, '');
  fireEvent(box, 'blur');
  expect(box).toHaveDisplayValue('1');
});

test('a toast ends with its screen, unless it came with leaving', async () => {
  function Leaving() {
    const stack = useStack();
    return (
      <Page title="Page">
        <ActionButton label="Leave" onPress={() => stack.goBack()} />
      </Page>
    );
  }
  for (const [shownFor, left] of [
    [1000, undefined],
    [0, 'Sent'],
  ]) {
    await renderScreen('Checkout', Leaving);
    act(() => toast({ text: 'Sent' }));
    wait(shownFor);
    fireEvent.press(screen.getByText('Leave'));
    expect(useToastStore.getState().toast?.text).toBe(left);
  }
});

describe('a field', () => {
  function Form() {
    const [error, setError] = useState<string>();
    return (
      <Page title="Form">
        <Field multiline label="Comment" error={error} onChangeText={() => setError('Too short')} />
      </Page>
    );
  }

  test('announces its error, and clears a toast out of its way', async () => {
    await renderScreen('Checkout', Form);
    act(() => toast({ text: 'Added', tone: 'good' }));
    fireEvent.changeText(screen.getByLabelText('Comment'), 'Hi');
    expect(AccessibilityInfo.announceForAccessibility).toHaveBeenLastCalledWith('Comment: Too short');
    expect(screen.queryByText('Added')).toBeNull();
  });

  test('is scrolled clear of the keyboard', async () => {
    await renderScreen('Checkout', Form);
    const page = screen.UNSAFE_getByType(ScrollView);
    let frameHeight = 700;
    View.prototype.measureInWindow.mockImplementation((report) => report(16, 500, 358, 150));
    page.instance.getNativeScrollRef.mockReturnValue({ measureInWindow: (report) => report(0, 100, 390, frameHeight) });
    page.instance.scrollTo.mockClear();
    fireEvent(screen.getByLabelText('Comment'), 'focus');
    wait(50);
    expect(page.instance.scrollTo).not.toHaveBeenCalled();

    frameHeight = 300;
    fireEvent(page, 'layout');
    expect(page.instance.scrollTo).toHaveBeenCalledWith({ y: 258, animated: false });
    expect(screen.getByLabelText('Comment').props.scrollEnabled).toBe(false);
  });
});

test('the offline strip leaves the status bar’s inset true for sheets and the zoom view', () => {
  const Inset = () => <Txt>Top {useSafeAreaInsets().top}</Txt>;
  render(
    <SafeAreaInsetsContext value={{ top: 47, bottom: 34, left: 0, right: 0 }}>
      <Frame>
        <Inset />
      </Frame>
    </SafeAreaInsetsContext>,
  );
  expect(screen.getByText('Offline')).toBeVisible();
  expect(screen.getByText('Top 47')).toBeVisible();
});

test('a drop-down is anchored a status bar higher, which its library adds back', () => {
  StatusBar.currentHeight = 24;
  render(<Select label="City" value="msk" choices={[{ value: 'msk', label: 'Moscow' }]} onChange={() => {}} />);
  expect(screen.getByTestId('select-anchor', { includeHiddenElements: true })).toHaveStyle({ top: -24, bottom: 24 });
});

test('a crash is logged and stays within its screen', async () => {
  const logged = jest.spyOn(console, 'error').mockImplementation(() => {});
  const Broken = () => {
    throw new Error('No such layer');
  };
  await renderScreen('Checkout', () => (
    <ErrorBoundary>
      <Broken />
    </ErrorBoundary>
  ));
  expect(screen.getByText('Something went wrong')).toBeVisible();
  expect(logged).toHaveBeenCalledWith(
    expect.stringContaining('A screen crashed'),
    expect.stringContaining('No such layer'),
  );
  logged.mockRestore();
});
