import { limits } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { on, outcomeOf } from './support/caller';
import { twoPhotos } from './support/pictures';
import { profileWith, useWorld } from './support/world';

const world = useWorld();
const { holdMs } = limits.review;

const hold = async ({ submission }, decision = { state: 'approved' }, rest = {}) =>
  (await world.staff()).decide(on(submission, { body: { ...decision, hold: true }, ...rest }));
const statusOf = async (person) => (await person.getMe()).status;
const noticesOf = async (person) => (await person.listNotices()).items.map(({ kind }) => kind);

async function pass(ms) {
  world.wait(ms);
  await world.sweep();
}

test('a held decision is stored at once, and reaches the applicant 8 s later', async () => {
  const ann = await world.applicant();
  const raj = await world.otherStaff();
  expect(await hold(ann)).toEqual({ id: ann.submission.id, state: 'approved' });
  expect(await raj.listQueue()).toMatchObject({ total: 0, items: [] });
  expect(await raj.leaseNext()).toEqual({ item: null });
  expect(await raj.getSubmission(on(ann.submission))).toMatchObject({
    state: 'approved',
    decidedBy: { name: 'rita@staff.test', isYou: false },
    takesEffectAt: new Date(Date.now() + holdMs).toISOString(),
  });
  const body = { state: 'rejected', reason: 'No' };
  expect(await outcomeOf(raj.decide(on(ann.submission, { body })))).toBe('already_decided');

  await pass(holdMs - 1);
  expect(await outcomeOf(ann.getHome({ airport: 'LHR' }))).toBe('not_verified');
  await pass(1);
  expect(await statusOf(ann)).toBe('verified');
  expect(await noticesOf(ann)).toEqual(['verification_approved']);
});

test.each([
  { state: 'approved', badgeExpires: '2029-08' },
  { state: 'rejected', reasonCode: 'not_crew', reason: 'A hotel key', note: 'Odd' },
])('$state and undone within the hold, it leaves the applicant no trace', async (decision) => {
  const ann = await world.applicant();
  const known = () =>
    Promise.all([
      ann.getMe(),
      ann.listNotices(),
      ann.exportData().then((data) => ({ ...data, exportedAt: null })),
    ]);
  const before = await known();
  const heard = [];
  world.server().context.events.subscribe((event) => event.userId === ann.id && heard.push(event));

  await hold(ann, decision);
  await pass(holdMs - 1);
  expect(await known()).toEqual(before);
  await (await world.staff()).undoDecision(on(ann.submission));
  await pass(10 * holdMs);
  expect(await known()).toEqual(before);
  expect([heard, world.sent]).toEqual([[], []]);
});

test('leaving the desk ends that reviewer’s holds, and nobody else’s', async () => {
  const ann = await world.applicant();
  await hold(ann);
  await (await world.otherStaff()).releaseLeases();
  expect(await statusOf(ann)).toBe('pending');
  await (await world.staff()).releaseLeases();
  expect(await statusOf(ann)).toBe('verified');
});

test.each([
  ['edits the profile', (ann) => ann.putProfile({ body: profileWith({ airlineCode: 'VIR' }) })],
  ['sends new photos', async (ann) => ann.submitPhotos({ files: await twoPhotos() })],
])('a held approval doesn’t vouch for an applicant who %s meanwhile', async (_, change) => {
  const ann = await world.applicant();
  const rita = await world.staff();
  await hold(ann);
  await change(ann);
  await pass(holdMs);
  expect(await statusOf(ann)).toBe('pending');
  expect((await rita.listQueue()).total).toBe(1);
  expect((await rita.listOwnDecisions()).items).toEqual([]);
});

test('a decision that is sent again counts once, and not at all after its undo', async () => {
  const ann = await world.applicant();
  const rita = await world.staff();
  const send = () => hold(ann, undefined, { idempotencyKey: 'once' });
  expect((await Promise.all([send(), send()])).map(({ state }) => state)).toEqual([
    'approved',
    'approved',
  ]);
  await rita.undoDecision(on(ann.submission));
  expect((await send()).state).toBe('pending');
  await pass(holdMs);
  expect(await statusOf(ann)).toBe('pending');
  expect((await rita.listHistory()).items.map(({ action }) => action)).toEqual([
    'undone',
    'approved',
  ]);
});

test('a reviewer’s recent decisions are their own that stand, each with what can be done', async () => {
  const [ann, bea, cy, dee] = await Promise.all(
    ['Ann', 'Bea', 'Cy', 'Dee'].map((displayName) => world.applicant({ displayName })),
  );
  const rita = await world.staff();
  await world.decide(ann.submission, 'Blurred');
  await ann.submitPhotos({ files: await twoPhotos() });
  await hold(bea);
  await hold(cy);
  await rita.undoDecision(on(cy.submission));
  await (await world.otherStaff()).decide(on(dee.submission, { body: { state: 'approved' } }));
  expect((await rita.listOwnDecisions()).items).toMatchObject([
    { memberName: 'Bea', action: 'approved', canUndo: true, canRevoke: false },
    { memberName: 'Ann', action: 'rejected', canUndo: false, takesEffectAt: null },
  ]);
});

test('staff who apply learn nothing of their own review from the console', async () => {
  const raj = await world.applicant({}, { email: 'raj@staff.test' });
  await (await world.staff()).leaseNext();
  expect((await raj.listQueue()).items).toMatchObject([{ isOwn: true, heldBy: null }]);
  await hold(raj, { state: 'rejected', reason: 'No', note: 'Looks edited' });
  expect((await raj.listHistory()).items).toEqual([]);
  expect(await outcomeOf(raj.getSubmission(on(raj.submission)))).toBe('own_submission');
  expect(await outcomeOf(raj.getMemberRecord(on(raj)))).toBe('own_account');
});
