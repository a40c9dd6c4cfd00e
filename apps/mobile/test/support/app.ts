import AsyncStorage from '@react-native-async-storage/async-storage';
import { onlineManager } from '@tanstack/react-query';
import { act, fireEvent, renderRouter, screen, waitFor, within } from 'expo-router/testing-library';
import { Modal } from 'react-native';
import { credentials } from '@/services/credentials';
import { deviceSession } from '@/hooks/account';
import { clearToasts } from '@/stores/toasts';
import { aMember } from './canned-replies';
import { fakeDevice } from './fake-device';
import { fakeServer } from './fake-server';
import { fakeSocket } from './fake-socket';

export * from './canned-replies';
export { positions } from './fake-device';
export { fakeDevice, fakeServer, fakeSocket };

/** Jest's timers are fake once the app is open. */
export const passTime = (ms = 0) => act(() => jest.advanceTimersByTimeAsync(ms));

/** A control that decides something is disabled for a moment after it appears. */
async function pressWhenSettled(control) {
  if (control.props.accessibilityState?.disabled ?? control.props['aria-disabled'])
    await passTime(600);
  await act(async () => void fireEvent.press(control));
}

export async function press(name, role = 'button') {
  await pressWhenSettled(await screen.findByRole(role, { name }));
}

/** Presses the button in the topmost sheet, where one behind it has the same name. */
export async function pressInSheet(name) {
  const sheet = within(screen.UNSAFE_getAllByType(Modal).at(-1));
  await pressWhenSettled(await sheet.findByRole('button', { name }));
}

export async function fill(label, text) {
  const input = await screen.findByLabelText(label);
  await act(async () => void fireEvent.changeText(input, text));
}

/** What the app holds and runs for whoever is signed in. */
export const account = () => deviceSession.state.getState().account;

const hasStarted = () =>
  deviceSession.state.getState().isRestored &&
  (!account() || account().currentMe() !== undefined || account().isUnreachable());

function dropMemory() {
  deviceSession.stop();
  clearToasts();
  onlineManager.setOnline(true);
}

async function launch(url) {
  renderRouter('./app', { initialUrl: url });
  await waitFor(() => expect(hasStarted()).toBe(true));
  await passTime();
}

/** Opens the real app on the stand-ins, signed in as `me`, or signed out for null. */
export async function openApp(url = '/', { me = aMember() } = {}) {
  if (me) {
    fakeServer.reply('getMe', me);
    await credentials.save({ token: `token-of-${me.id}`, accountId: me.id });
  }
  await launch(url);
}

/** As after the system killed the app: only the keychain and the disk remain. */
export async function reopenApp(url = '/') {
  await passTime(1);
  screen.unmount();
  dropMemory();
  jest.clearAllTimers();
  await launch(url);
}

/** As when Android recreates the activity: the screens go, and memory stays. */
export async function remountApp(url = '/') {
  screen.unmount();
  await launch(url);
}

export const landsOn = (path) => waitFor(() => expect(screen).toHavePathname(path));

export async function goOffline() {
  fakeServer.fail('*', 'offline');
  await act(async () => fakeSocket.drop());
  await waitFor(() => expect(onlineManager.isOnline()).toBe(false));
}

export async function goOnline() {
  fakeServer.recover();
  fakeSocket.restore();
  await waitFor(() => expect(onlineManager.isOnline()).toBe(true));
  await passTime();
}

/** Everything on the device's disk, as one text. */
export const diskContents = async () =>
  JSON.stringify(await AsyncStorage.multiGet(await AsyncStorage.getAllKeys()));

// Testing Library has unmounted the last test's app by now.
beforeEach(async () => {
  dropMemory();
  await AsyncStorage.clear();
  fakeServer.reset();
  fakeSocket.reset();
  fakeDevice.reset();
});
