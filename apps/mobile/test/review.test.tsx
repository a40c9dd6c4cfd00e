import { act, screen, waitFor } from 'expo-router/testing-library';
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

const submittedAt = '2027-01-05T09:30:00.000Z';
const anItem = (number, displayName, changes = {}) => ({
  id: idOf(number),
  submittedAt,
  profile: aProfile({ displayName }),
  isReverification: false,
  isResubmission: false,
  isOwn: false,
  heldBy: null,
  state: 'pending',
  reviewedAt: null,
  reason: null,
  note: null,
  age: 34,
  approvedProfile: null,
  earlierAttempts: [],
  photoOnAnotherAccount: false,
  ...changes,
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
  await waitFor(() => expect(screen.getByRole('button', { name: 'Approve' })).toBeEnabled());
  await press('Approve');
}

test('the next applicant is on screen, photos and all, before the server answers', async () => {
  await openDesk(kim, lee, max);
  fakeServer.delay('decide');
  await approve();
  screen.getByRole('heading', { name: 'Lee Roy' });
  screen.getByLabelText('Badge of Lee Roy');
  expect(decisions()).toEqual([[kim.id, { state: 'approved' }]]);
  // Leasing again now would give back the lease of the one that is being decided.
  expect(fakeServer.calls('leaseNext').map(({ body }) => body.keep)).toEqual([[], [kim.id]]);
});

test('a double tap doesn’t approve the next applicant unseen', async () => {
  await openDesk(kim, lee);
  await approve();
  await press('Approve');
  expect(decisions()).toHaveLength(1);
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
  const reason = 'Badge unreadable\nThe name is cut off';
  expect(decisions()).toEqual([[kim.id, { state: 'rejected', reason, note: 'Second blurry one' }]]);
});

test('a decision that fails comes back, and goes through when sent again', async () => {
  await openDesk(kim, lee);
  fakeServer.fail('decide', 'internal');
  await approve();
  await screen.findByText('Your approval wasn’t sent');
  await onScreen('Kim Ahn');
  expect(screen.queryByText('Approved Kim Ahn')).toBeNull();

  // The first try had arrived after all.
  fakeServer.fail('decide', 'already_decided', { reviewer: { name: 'me', isYou: true } });
  await press('Send it again');
  await onScreen('Lee Roy');
  screen.getByText('Approved Kim Ahn');
  expect(screen.queryByText(/already decided/)).toBeNull();
});

test('undo waits for its decision, then takes back both leases', async () => {
  await openDesk(kim, lee, max);
  const answer = fakeServer.delay('decide');
  await approve();
  await press('Undo');
  expect(fakeServer.calls('undoDecision')).toEqual([]);

  await act(async () => answer());
  await onScreen('Kim Ahn');
  expect(fakeServer.calls('leaseSubmission').map(({ params }) => params.id)).toEqual([lee.id]);
  await approve();
  await onScreen('Lee Roy');
});

test('after five minutes the hold has run out, and the one loaded behind is let go', async () => {
  await openDesk(kim, lee, max);
  await onScreen('Kim Ahn');
  await passTime(5 * 60_000 + 5000);
  screen.getByText(/Your hold on this one ran out/);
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
