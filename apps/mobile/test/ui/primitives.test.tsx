import { act, fireEvent, render, screen } from '@testing-library/react-native';
import { notificationAsync, selectionAsync } from 'expo-haptics';
import { Modal } from 'react-native';
import Gallery from '@/components/gallery/gallery';
import { Button } from '@/components/ui/button';
import { ItemRow } from '@/components/ui/item-row';
import { ListScreen } from '@/components/ui/list-screen';
import { Stepper } from '@/components/ui/stepper';
import { ToastHost } from '@/components/ui/toast-host';
import { clearToasts, showToast } from '@/stores/toasts';

const press = (name, role = 'button') => fireEvent.press(screen.getByRole(role, { name }));
const renderGallery = () => render(<Gallery />);
const passTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));

jest.mock('expo-haptics', () => ({
  ...jest.requireActual('expo-haptics'),
  selectionAsync: jest.fn(async () => {}),
  notificationAsync: jest.fn(async () => {}),
}));

beforeEach(() => {
  jest.useFakeTimers();
  jest.clearAllMocks();
  clearToasts();
});

test('an unavailable button is announced as disabled but can still say why', () => {
  renderGallery();
  expect(screen.getByRole('button', { name: 'Unavailable' })).toBeDisabled();
  press('Unavailable');
  expect(screen.getByText('You’re offline')).toBeOnTheScreen();
});

test('a busy button ignores presses', () => {
  const onPress = jest.fn();
  render(<Button label="Publish" busy onPress={onPress} />);
  press('Publish');
  expect(onPress).not.toHaveBeenCalled();
});

test('a stepper stops at its ends and reports which', () => {
  const handlers = { onChange: jest.fn(), onLimit: jest.fn() };
  render(<Stepper label="Size" value={12} min={2} max={12} {...handlers} />);
  press('Increase Size');
  press('Decrease Size');
  expect(handlers.onLimit.mock.calls).toEqual([['max']]);
  expect(handlers.onChange.mock.calls).toEqual([[11]]);
});

test('pills and switches announce what is chosen', () => {
  renderGallery();
  press('Food', 'radio');
  press(/Visible to crew/, 'switch');
  expect(screen.getByRole('radio', { checked: true })).toHaveTextContent('Food');
  expect(screen.getByRole('switch')).not.toBeChecked();
});

test('choices and results are felt', () => {
  renderGallery();
  press('Food', 'radio');
  expect(selectionAsync).toHaveBeenCalledTimes(1);
  press('Primary');
  expect(notificationAsync.mock.calls).toEqual([['success']]);
});

test('a counter shows only near the limit', () => {
  renderGallery();
  fireEvent.changeText(screen.getByLabelText('Title'), 'a'.repeat(47));
  expect(screen.queryByText(/\/60/)).toBeNull();
  fireEvent.changeText(screen.getByLabelText('Title'), '👩🏽‍✈️'.repeat(48));
  expect(screen.getByText('48/60')).toBeOnTheScreen();
});

test('a wheel is turned by a screen reader, and by a swipe once the finger has left it', async () => {
  renderGallery();
  const wheel = screen.getByRole('adjustable', { name: 'Hour' });
  fireEvent(wheel, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });
  expect(wheel).toHaveAccessibilityValue({ text: '19:00' });
  const row = screen.getByText('19:00', { includeHiddenElements: true });
  fireEvent(row, 'scrollBeginDrag');
  fireEvent.scroll(row, { nativeEvent: { contentOffset: { y: -60 } } });
  await passTime(1000);
  expect(wheel).toHaveAccessibilityValue({ text: '19:00' });
  fireEvent(row, 'scrollEndDrag');
  await passTime(1000);
  fireEvent(wheel, 'accessibilityAction', { nativeEvent: { actionName: 'decrement' } });
  expect(wheel).toHaveAccessibilityValue({ text: '0:00' });
});

test('a picker narrows its list, takes a choice and closes', async () => {
  renderGallery();
  press('Home base: Choose');
  fireEvent.changeText(await screen.findByLabelText('Search'), 'nar');
  expect(screen.queryByText('London Heathrow')).toBeNull();
  press(/Tokyo Narita/);
  expect(screen.getByRole('button', { name: 'Home base: Tokyo Narita' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Search')).toBeNull();
});

test('a toast shows once over a sheet, and stays when the back button closes the sheet', async () => {
  renderGallery();
  press('Destructive');
  await screen.findByText('Cancel this hang?');
  await passTime(500);
  press('Cancel hang');
  expect(screen.getAllByText('That didn’t save')).toHaveLength(1);
  fireEvent(screen.UNSAFE_getByType(Modal), 'requestClose');
  expect(screen.queryByText('Cancel this hang?')).toBeNull();
  expect(screen.getAllByText('That didn’t save')).toHaveLength(1);
});

test('a repeated toast shows once and leaves by itself', async () => {
  render(<ToastHost layer="screens" />);
  act(() => ['Saved', 'Saved'].forEach((message) => showToast(message)));
  expect(screen.getAllByText('Saved')).toHaveLength(1);
  await passTime(5000);
  expect(screen.queryByText('Saved')).toBeNull();
});

test('a list of 1,000 mounts only the rows in view', async () => {
  const data = Array.from({ length: 1000 }, (_, index) => `Crew ${index}`);
  render(
    <ListScreen title="Here" data={data} renderItem={({ item }) => <ItemRow title={item} />} />,
  );
  await passTime(1000);
  expect(screen.getByText('Crew 0')).toBeOnTheScreen();
  expect(screen.getAllByText(/^Crew/).length).toBeLessThan(40);
});
