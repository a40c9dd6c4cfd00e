import { routes } from '@crew-meetup/shared';
import { screen } from 'expo-router/testing-library';
import { describeFailure, describeFields } from '@/lib/failure-words';
import { createApi } from '@/services/api';
import { aNotice, cannedReplies, fakeServer, idOf, openApp } from './support/app';

const apiAnswering = (status, json) =>
  createApi({ address: '', send: async () => ({ status, body: JSON.stringify(json) }) });

jest.mock('expo-constants', () => ({
  ...jest.requireActual('expo-constants'),
  __esModule: true,
  default: { expoConfig: { version: '0.2.0' } },
}));

test('a notice of an unknown kind is skipped, and the rest are kept', async () => {
  const items = [
    aNotice({ kind: 'crew_bus_late' }),
    aNotice({ id: idOf(201) }),
    aNotice({ kind: 'other' }),
  ];
  const page = await apiAnswering(200, { ...cannedReplies.listNotices, items }).listNotices();
  expect(page.items.map(({ id }) => id)).toEqual([idOf(201)]);
});

test('an answer that is wrong in any other way is not half read', async () => {
  const api = apiAnswering(200, { ...cannedReplies.listNotices, items: [aNotice({ id: 5 })] });
  await expect(api.exchange(routes.listNotices, {})).rejects.toMatchObject({ kind: 'server' });
});

test('an unknown error is a refusal in the server’s words, and a field’s problem goes by its code', async () => {
  const error = {
    code: 'quiet_hours',
    message: 'Nobody can post at night.',
    fields: { title: 'Reworded by the server', body: 'Too loud' },
    problems: { title: 'postTitle_too_short', body: 'too_loud' },
  };
  const failure = await apiAnswering(409, { error })
    .getMe()
    .catch((thrown) => thrown);
  expect(failure.kind).toBe('refused');
  expect(describeFailure(failure)).toBe('Nobody can post at night.');
  expect(describeFields(failure)).toEqual({ title: 'Give it a title', body: 'Too loud' });
});

test.each([
  ['0.10.0', true],
  ['0.2.0', false],
])('with OLDEST_APP at %s, version 0.2.0 asks to be updated: %s', async (oldestApp, asks) => {
  fakeServer.reply('getService', { ...cannedReplies.getService, oldestApp });
  await openApp('/settings');
  await screen.findByText(asks ? 'Update the app' : 'Ana Silva');
  expect(fakeServer.calls('getService')).not.toEqual([]);
  expect(screen.queryByText(asks ? 'Ana Silva' : 'Update the app')).toBeNull();
});
