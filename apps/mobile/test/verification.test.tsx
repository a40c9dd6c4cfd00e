import { act, screen, waitFor } from 'expo-router/testing-library';
import { Linking } from 'react-native';
import { deviceSession } from '@/hooks/account';
import {
  aMember,
  anApplicant,
  aProfile,
  diskContents,
  fakeServer,
  fakeSocket,
  fill,
  openApp,
  passTime,
  press,
  reopenApp,
} from './support/app';
import { aSubmission } from './support/canned/review';
import { fakeCamera } from './support/fake-camera';
import { uploads } from './support/fake-upload';

const withSubmission = (state, changes = {}, explanation = {}) =>
  anApplicant({
    status: state === 'expired' ? 'unverified' : state,
    verification: aSubmission({ state, ...explanation }),
    ...changes,
  });

const sentPhotos = ({ parts }) =>
  parts.filter(({ uri }) => uri).map(({ fieldName, uri }) => [fieldName, atob(uri.split(',')[1])]);

async function takeBoth() {
  await press('Take selfie');
  await press('Take badge photo');
  await screen.findByRole('button', { name: 'Submit for review' });
}

async function accountBecomes(me) {
  fakeServer.reply('getMe', me);
  await act(async () => fakeSocket.emit({ type: 'account_changed' }));
}

beforeEach(() => {
  fakeCamera.reset();
  fakeServer.reply('submitPhotos', () => {
    fakeServer.reply('getMe', withSubmission('pending'));
    return aSubmission();
  });
});

test('both photos go up shrunk, and no copy stays on the phone', async () => {
  await openApp('/', { me: anApplicant() });
  await press('Take selfie');
  fakeCamera.next = { width: 4000, height: 3000 };
  await press('Take badge photo');
  expect(fakeCamera.launches).toEqual(['front', 'back']);
  expect(fakeCamera.files.size).toBe(0);
  expect(await diskContents()).toContain('data:image/jpeg');

  await press('Submit for review');
  await screen.findByText('Pending review');
  expect(sentPhotos(uploads[0])).toEqual([
    ['selfie', expect.stringContaining('1200x1600')],
    ['badge', expect.stringContaining('1600x1200')],
  ]);
  expect(await diskContents()).not.toContain('data:image/jpeg');
});

test('a denied camera is explained, with a way to Settings', async () => {
  const openSettings = jest.spyOn(Linking, 'openSettings').mockResolvedValue();
  fakeCamera.granted = false;
  await openApp('/', { me: anApplicant() });
  await press('Take selfie');
  await press('Open Settings');
  expect(openSettings).toHaveBeenCalled();

  fakeCamera.granted = true;
  await press('Take selfie');
  await screen.findByLabelText('Your selfie');
  expect(screen.queryByText(/The camera is off/)).toBeNull();
});

test('a retake that is cancelled or unreadable keeps the earlier photo', async () => {
  await openApp('/', { me: anApplicant() });
  await takeBoth();
  const { source } = screen.getByLabelText('Your badge').props;
  fakeCamera.next = null;
  await press('Retake badge photo');
  fakeCamera.next = { isDamaged: true };
  await press('Retake badge photo');
  await screen.findByText('That photo couldn’t be read');
  expect(screen.getByLabelText('Your badge').props.source).toEqual(source);
  expect(fakeCamera.files.size).toBe(0);
});

test('killed behind the camera, the app reopens with the selfie and the photo it missed', async () => {
  await openApp('/', { me: anApplicant() });
  await press('Take selfie');
  fakeCamera.hangs = true;
  await press('Take badge photo');
  await reopenApp();
  await screen.findByLabelText('Your selfie');
  await screen.findByLabelText('Your badge');
});

test('a double tap on the camera button, which Android cancels, loses no photo', async () => {
  await openApp('/', { me: anApplicant() });
  fakeCamera.hangs = true;
  await press('Take selfie');
  fakeCamera.next = null;
  await press('Take selfie');
  await act(async () => fakeCamera.close());
  await screen.findByLabelText('Your selfie');
});

test('a photo that arrives after a suspension isn’t kept', async () => {
  await openApp('/', { me: anApplicant() });
  fakeCamera.hangs = true;
  await press('Take selfie');
  await accountBecomes(anApplicant({ status: 'suspended' }));
  await screen.findByText('Your account is suspended');
  await act(async () => fakeCamera.close());
  await passTime();
  expect(fakeCamera.files.size).toBe(0);
  expect(await diskContents()).not.toContain('data:image/jpeg');
});

test('a retry has the same key, also after a restart, and a retake has a new one', async () => {
  fakeServer.fail('submitPhotos', 'internal');
  await openApp('/', { me: anApplicant() });
  await takeBoth();
  await press('Submit for review');
  await press('Retry');
  await reopenApp();
  await press('Submit for review');
  await screen.findByText('Your photos weren’t sent');
  await press('Retake selfie');
  await press('Retry');

  const [first, ...later] = uploads.map(({ headers }) => headers['idempotency-key']);
  expect(later.map((key) => key === first)).toEqual([true, true, false]);
});

test('an upload lasts as long as it moves, and stops after 15 s without progress', async () => {
  fakeServer.delay('submitPhotos');
  await openApp('/', { me: anApplicant() });
  await takeBoth();
  await press('Submit for review');
  for (const loaded of [10, 20, 30]) {
    await passTime(14_000);
    await act(async () => uploads[0].upload.onprogress({ loaded, total: 100 }));
  }
  await passTime(14_000);
  screen.getByText('Sending 30%');
  await passTime(1000);
  screen.getByText(/That took too long/);
  screen.getByRole('button', { name: 'Retry' });
});

test('a photo that the server can’t read has to be retaken', async () => {
  fakeServer.fail('submitPhotos', 'photo_unreadable', { fields: { badge: 'This photo is empty' } });
  await openApp('/', { me: anApplicant() });
  await takeBoth();
  await press('Submit for review');
  await screen.findByText('That photo couldn’t be read');
  screen.getByLabelText('Your selfie');
  expect(screen.queryByLabelText('Your badge')).toBeNull();
});

test.each([
  ['the server turns out to have them', () => accountBecomes(withSubmission('pending'))],
  ['the member signs out', () => act(deviceSession.signOut)],
])('kept photos go when %s', async (_when, happen) => {
  await openApp('/', { me: anApplicant() });
  await takeBoth();
  await happen();
  await waitFor(async () => expect(await diskContents()).not.toContain('data:image/jpeg'));
});

test('a rejection shows its reason and advice, and leads to new photos', async () => {
  await openApp('/', {
    me: withSubmission(
      'rejected',
      {},
      { reason: 'In the server’s words', reasonCode: 'unreadable', message: 'The name is cut off' },
    ),
  });
  await screen.findByText('Badge unreadable');
  screen.getByText('The name is cut off');
  screen.getByText(/Lay it flat/);
  expect(screen.queryByText('Go back to my approved profile')).toBeNull();
  await press('Resubmit');
  await screen.findByRole('button', { name: 'Take selfie' });
  await press('Back');
  await screen.findByRole('button', { name: 'Resubmit' });
});

test.each([
  ['Your photos expired', withSubmission('expired')],
  ['Your badge has expired', withSubmission('approved', { status: 'unverified' })],
  [
    'A newer reason',
    withSubmission('rejected', {}, { reasonCode: 'newer', reason: 'A newer reason' }),
  ],
])('“%s” leads to new photos', async (words, me) => {
  await openApp('/', { me });
  await screen.findByText(words);
  await press('Resubmit');
  await screen.findByRole('button', { name: 'Take selfie' });
});

test('an abandoned retake doesn’t hide Pending review, or its usual wait', async () => {
  await openApp('/', { me: withSubmission('pending', { usualWaitSeconds: 3 * 3600 }) });
  await press('Send new photos instead');
  await press('Take selfie');
  await reopenApp();
  await screen.findByText('Pending review');
  screen.getByText('About 3 hours');
  screen.getByText('Your new photos haven’t been sent');
  await press('Discard');
  expect(await diskContents()).not.toContain('data:image/jpeg');
});

test('the daily limit is told before the camera opens, which it does once the time has come', async () => {
  const nextSubmissionAt = new Date(Date.now() + 60_000).toISOString();
  await openApp('/', { me: withSubmission('pending', { submissionsLeft: 0, nextSubmissionAt }) });
  await press('Send new photos instead');
  screen.getByText('You can send photos 3 times a day');
  expect(screen.queryByText('Take selfie')).toBeNull();
  await passTime(80_000);
  await press('Take selfie');
  expect(fakeCamera.launches).toEqual(['front']);
});

test('a new name is saved at once, but a new birth date waits for photos', async () => {
  const renamed = aMember({ profile: aProfile({ displayName: 'Ana Costa' }) });
  fakeServer.reply('putProfile', renamed);
  await openApp('/account/profile');
  await fill('Name', 'Ana Costa');
  await press('Save');
  await screen.findByText('Profile saved.');

  fakeServer.reply('getMe', renamed);
  await reopenApp('/account/profile');
  await fill('Year', '1991');
  await press('Save');
  await press('Take new photos');
  await takeBoth();
  await press('Submit for review');
  await screen.findByText('Pending review');
  expect(fakeServer.calls('putProfile')).toHaveLength(1);
  expect(JSON.parse(uploads[0].parts[0].string)).toEqual({
    ...renamed.profile,
    birthDate: '1991-03-14',
  });
});
