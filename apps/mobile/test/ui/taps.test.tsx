import { act, fireEvent, render, renderHook, screen } from '@testing-library/react-native';
import { router, Stack } from 'expo-router';
import { renderRouter } from 'expo-router/testing-library';
import { useState } from 'react';
import { Modal, View } from 'react-native';
import { Button } from '@/components/ui/button';
import { ConfirmSheet } from '@/components/ui/confirm-sheet';
import { Sheet } from '@/components/ui/sheet';
import { useSteadyOrder } from '@/components/ui/use-steady-order';

const passTime = (ms) => act(() => jest.advanceTimersByTimeAsync(ms));
const button = (name) => screen.getByRole('button', { name });
const decide = jest.fn();
const join = (id) => <Button label="Join" decides={id} onPress={() => decide(id)} />;

jest.useFakeTimers();
beforeEach(() => {
  decide.mockClear();
  jest.advanceTimersByTime(60_000);
});

describe('a deciding control', () => {
  test('answers at once where it took no other’s place', () => {
    render(join('ramen'));
    fireEvent.press(button('Join'));
    screen.rerender(join('ramen'));
    expect(button('Join')).toBeEnabled();
    expect(decide.mock.calls).toEqual([['ramen']]);
  });

  test('is disabled for half a second when its subject changes, and looks the same', async () => {
    render(join('ramen'));
    const { style } = button('Join').props;
    screen.rerender(join('run'));
    await passTime(499);
    fireEvent.press(button('Join'));
    expect(button('Join')).toBeDisabled();
    expect(button('Join').props.style).toEqual(style);
    await passTime(1);
    fireEvent.press(button('Join'));
    expect(decide.mock.calls).toEqual([['run']]);
  });

  test('is disabled when an update puts it in place of another control', () => {
    render(<Button key="waiting" label="Stop waiting" />, { wrapper: View });
    screen.rerender(join('ramen'));
    expect(button('Join')).toBeDisabled();
  });
});

function Leaving() {
  const [open, setOpen] = useState(false);
  return (
    <>
      <Button label="Leave" onPress={() => setOpen(true)} />
      <ConfirmSheet
        open={open}
        title="Leave this hang?"
        confirmLabel="Yes"
        onConfirm={decide}
        onClose={() => setOpen(false)}
      />
    </>
  );
}

describe('a sheet', () => {
  test('isn’t confirmed by the double tap that opened it', async () => {
    render(<Leaving />);
    fireEvent.press(button('Leave'));
    fireEvent.press(button('Yes'));
    expect(decide).not.toHaveBeenCalled();
    await passTime(500);
    fireEvent.press(button('Yes'));
    expect(decide).toHaveBeenCalledTimes(1);
  });

  test('gives way to a newer one, and returns when that closes', async () => {
    const sheets = (isAdviceOpen) => (
      <>
        <Sheet open={isAdviceOpen} title="Advice" />
        <Sheet open title="Profile" />
      </>
    );
    render(sheets(false));
    for (const title of ['Advice', 'Profile']) {
      screen.rerender(sheets(title === 'Advice'));
      expect(await screen.findByText(title)).toBeOnTheScreen();
      expect(screen.UNSAFE_getAllByType(Modal)).toHaveLength(1);
    }
  });

  test('closes with its screen, and stays closed on return', async () => {
    renderRouter({ _layout: () => <Stack />, index: Leaving, other: () => null });
    fireEvent.press(button('Leave'));
    await screen.findByText('Leave this hang?');
    for (const move of [() => router.push('/other'), () => router.back()]) {
      act(move);
      await passTime(1000);
      expect(screen.UNSAFE_queryByType(Modal)).toBeNull();
    }
  });
});

test('a list keeps its order, with new rows last, until it is reset', () => {
  const { result, rerender } = renderHook(
    ({ ids, resetKey }) =>
      useSteadyOrder(
        [...ids].map((id) => ({ id })),
        resetKey,
      ),
    { initialProps: { ids: 'abc', resetKey: 0 } },
  );
  const order = () => result.current.map(({ id }) => id).join('');
  rerender({ ids: 'dca', resetKey: 0 });
  expect(order()).toBe('acd');
  rerender({ ids: 'dca', resetKey: 1 });
  expect(order()).toBe('dca');
});
