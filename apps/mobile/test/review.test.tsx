import { act, screen, waitFor } from 'expo-router/testing-library';
import { parseExpiryMonth } from '@/lib/expiry-month';
import { AT_REST, moved, zoomed } from '@/lib/photo-pose';
import {
  aMember,
  aProfile,
  fakeServer,
  fakeSocket,
  fill,
  idOf,
  openApp,
  passTime,
  press,
} from './support/app';
import { aSubmission } from './support/canned/review';

const anItem = (number, displayName) => ({
  ...aSubmission({ id: idOf(number) }),
  memberId: idOf(100 + number),
  profile: aProfile({ displayName }),
  isReverification: false,
  isResubmission: false,
  isOwn: false,
  heldBy: null,
  reviewedAt: null,
  note: null,
  age: 34,
  approvedProfile: null,
  earlierAttempts: [],
  photoOnAnotherAccount: false,
  ...{ warnings: [], matches: [], skipNotes: [] },
  ...{ airlineNote: null, badgeExpires: null, decidedBy: null, takesEffectAt: null },
});
const [kim, lee, max] = [anItem(1, 'Kim Ahn'), anItem(2, 'Lee Roy'), anItem(3, 'Max Ott')];

const onScreen = (name) => screen.findByRole('heading', { name });
const decisions = () => fakeServer.calls('decide').map(({ params, body }) => [params.id, body]);

/** The server hands out `items` in order, once each. */
async function openDesk(...items) {
  const byId = ({ params }) => [kim, lee, max].find(({ id }) => id === params.id);
  fakeServer.reply('leaseNext', () => ({ item: items.shift() ?? null }));
  fakeServer.reply('leaseSubmission', byId);
  fakeServer.reply('undoDecision', byId);
  fakeServer.reply('releaseLeases', { ok: true });
  fakeServer.reply('getPhoto', new Uint8Array([255, 216, 255]));
  fakeServer.reply('decide', ({ params, body }) => ({ id: params.id, state: body.state }));
  await openApp('/staff/review', { me: aMember({ isStaff: true }) });
  return items;
}

async function approve() {
  await screen.findAllByLabelText(/^Badge of/);
  await passTime(1000);
  await press('Approve');
}

test('the next applicant is on screen, photos and all, before the server answers', async () => {
  await openDesk(kim, lee, max);
  fakeServer.delay('decide');
  await approve();
  screen.getByRole('heading', { name: 'Lee Roy' });
  screen.getByLabelText('Badge of Lee Roy');
  expect(decisions()).toEqual([[kim.id, { state: 'approved', hold: true }]]);
  // Leasing again now would give back the lease of the one that is being decided.
  expect(fakeServer.calls('leaseNext').map(({ body }) => body.keep)).toEqual([[], [kim.id]]);
});

test('Approve waits until the photos have been on screen for a second', async () => {
  await openDesk(kim, lee);
  await approve();
  const button = () => screen.getByRole('button', { name: 'Approve' });
  await passTime(900);
  expect(button()).toBeDisabled();
  await passTime(100);
  expect(button()).toBeEnabled();
});

test('nobody is approved without their photos, which can be fetched again', async () => {
  fakeServer.fail('getPhoto', 'internal');
  await openDesk(kim);
  await screen.findByText('The photos didn’t load');
  await passTime(1000);
  await press('Approve');
  expect(decisions()).toEqual([]);

  fakeServer.recover();
  await press('Retry');
  await approve();
  expect(decisions()).toHaveLength(1);
});

test('a rejection carries the reason and the message, and the note apart', async () => {
  await openDesk(kim, lee);
  await press('Reject');
  await press('Add a message or note first');
  await press('Send only my message');
  await screen.findByText('Give a reason');
  await fill('Message to the applicant', ' The name is cut off ');
  await fill('Internal note', 'Second blurry one');
  await press('Close');
  await press('Reject');
  await press('Badge unreadable');
  const words = {
    reasonCode: 'unreadable',
    reason: 'The name is cut off',
    note: 'Second blurry one',
  };
  expect(decisions()).toEqual([[kim.id, { state: 'rejected', ...words, hold: true }]]);
});

test('a decision that fails is sent again by itself under one key, and the next applicant stays', async () => {
  await openDesk(kim, lee);
  fakeServer.fail('decide', 'internal');
  await approve();
  await screen.findByText('A decision is waiting to be sent');
  fakeServer.recover();
  await passTime(5000);
  expect(screen.queryByText('A decision is waiting to be sent')).toBeNull();
  await onScreen('Lee Roy');
  const [first, ...later] = fakeServer
    .calls('decide')
    .map(({ headers }) => headers['idempotency-key']);
  expect(later).toEqual([first]);
});

test('a decision that comes too late says who was first, and offers no Undo', async () => {
  await openDesk(kim, lee);
  fakeServer.fail('decide', 'already_decided', { reviewer: { name: 'Raj', isYou: false } });
  await approve();
  await screen.findByText(/Raj already decided Kim Ahn/);
  expect(screen.queryByText('Undo')).toBeNull();
});

test('undoing a decision that never arrived stops it from being sent', async () => {
  await openDesk(kim, lee);
  fakeServer.fail('decide', 'internal');
  fakeServer.fail('undoDecision', 'cannot_undo');
  await approve();
  await press('Undo the decision on Kim Ahn');
  await onScreen('Kim Ahn');
  await passTime(20_000);
  expect(decisions()).toHaveLength(1);
});

test('an undo that overtakes its decision is sent again after it, and keeps both leases', async () => {
  await openDesk(kim, lee);
  const answer = fakeServer.delay('decide');
  fakeServer.fail('undoDecision', 'cannot_undo');
  await approve();
  await press('Undo the decision on Kim Ahn');
  await passTime(2000);
  await press('Approve');
  expect(decisions()).toHaveLength(1);

  fakeServer.recover();
  await act(async () => answer());
  await onScreen('Kim Ahn');
  await passTime();
  expect(fakeServer.calls('undoDecision')).toHaveLength(2);
  expect(fakeServer.calls('leaseSubmission').map(({ params }) => params.id)).toEqual([
    kim.id,
    lee.id,
  ]);
  await approve();
  await onScreen('Lee Roy');
});

test('after five minutes the lease has run out, and the one loaded behind is let go', async () => {
  await openDesk(kim, lee, max);
  await onScreen('Kim Ahn');
  await passTime(5 * 60_000 + 5000);
  screen.getByText(/Your five minutes with this one ran out/);
  await approve();
  await onScreen('Max Ott');
});

test('an empty desk picks up a new submission, and leaving gives the lease back', async () => {
  const waiting = await openDesk();
  await screen.findByText('The queue is clear');
  waiting.push(kim);
  await act(async () => fakeSocket.emit({ type: 'queue_changed' }));
  await onScreen('Kim Ahn');
  await press('Back');
  await waitFor(() => expect(fakeServer.calls('releaseLeases')).toHaveLength(1));
});

test('zooming keeps the tapped spot still, and a photo can’t be dragged out of its frame', () => {
  const pose = zoomed(AT_REST, 3, { x: 0.25, y: -0.25 });
  expect(pose).toMatchObject({ zoom: 3, x: -0.5, y: 0.5 });
  expect(moved(pose, { x: -9, y: 9 })).toMatchObject({ x: -1, y: 1 });
  expect(Math.abs(zoomed(pose, 0).x)).toBe(0);
});

test('an expiry month is read as badges print it', () => {
  const spellings = [
    '08/29',
    '8/2029',
    '0829',
    '829',
    '08.29',
    ' 08 - 2029 ',
    '082029',
    '2029-08',
    '202908',
    '٠٨/٢٩',
  ];
  expect(spellings.map(parseExpiryMonth)).toEqual(spellings.map(() => '2029-08'));
  for (const unclear of ['', '2029', '13/29', '29/08', '31/08/29', 'August']) {
    expect(parseExpiryMonth(unclear)).toBeUndefined();
  }
});
