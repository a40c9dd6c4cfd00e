import { limits, MINUTE_MS } from '@crew-meetup/shared';
import { describe, expect, test } from 'vitest';
import { on, outcomeOf } from './support/caller';
import { twoPhotos } from './support/pictures';
import { profileWith, useWorld } from './support/world';

const world = useWorld();

async function applicants(count) {
  const people = [];
  for (let index = 0; index < count; index++) {
    people.push(await world.applicant({ displayName: `A${index}` }));
  }
  return people;
}
const next = async (reviewer, body) =>
  (await reviewer.leaseNext({ body })).item?.profile.displayName;
const holders = async (reviewer) =>
  (await reviewer.listQueue()).items.map(({ heldBy }) => heldBy?.name.split('@')[0]);

test('the queue is oldest first, and its cursor skips nobody when earlier ones are decided', async () => {
  const people = await applicants(limits.page.size + 2);
  const rita = await world.staff();
  const first = await rita.listQueue();
  expect(first).toMatchObject({
    total: people.length,
    oldestSubmittedAt: new Date().toISOString(),
  });
  await world.decide(people[0].submission);
  const second = await rita.listQueue({ query: { cursor: first.nextCursor } });
  expect(second.nextCursor).toBeNull();
  expect([...first.items, ...second.items].map(({ id }) => id)).toEqual(
    people.map(({ submission }) => submission.id),
  );
});

describe('leases', () => {
  test('two reviewers asking at once get different applicants, and see who holds what', async () => {
    await applicants(3);
    const [rita, raj] = [await world.staff(), await world.otherStaff()];
    expect((await Promise.all([next(rita), next(raj)])).sort()).toEqual(['A0', 'A1']);
    expect((await holders(rita)).sort()).toEqual(['raj', 'rita', undefined]);
  });

  test('a reviewer holds two at most', async () => {
    const people = await applicants(4);
    const rita = await world.staff();
    await Promise.all([next(rita), next(rita), next(rita)]);
    expect(await holders(rita)).toEqual(['rita', 'rita', undefined, undefined]);
    await rita.leaseSubmission(on(people[3].submission));
    expect(await holders(rita)).toEqual([undefined, 'rita', undefined, 'rita']);
    await rita.releaseLeases();
    expect((await holders(rita)).filter(Boolean)).toEqual([]);
  });

  test('keep renews one lease and gives back the other, and skip passes over', async () => {
    const [a0, a1] = await applicants(3);
    const rita = await world.staff();
    await next(rita);
    await next(rita);
    world.wait(4 * MINUTE_MS);
    expect(await next(rita, { keep: [a1.submission.id], skip: [a0.submission.id] })).toBe('A2');
    world.wait(4 * MINUTE_MS);
    expect(await holders(rita)).toEqual([undefined, 'rita', 'rita']);
  });

  test('an abandoned one returns to the queue after five minutes', async () => {
    const [ann] = await applicants(1);
    const [rita, raj] = [await world.staff(), await world.otherStaff()];
    await next(rita);
    world.wait(5 * MINUTE_MS - 1);
    expect(await next(raj)).toBeUndefined();
    await expect(raj.leaseSubmission(on(ann.submission))).rejects.toMatchObject({
      code: 'held_by_other',
      reviewer: { name: rita.identifier, isYou: false },
    });
    world.wait(1);
    expect(await next(raj)).toBe('A0');
  });
});

test('reviewers collide: the second is told who decided, and there is one notice', async () => {
  const [ann] = await applicants(1);
  const raj = await world.otherStaff();
  await world.decide(ann.submission);
  const body = { state: 'rejected', reason: 'Badge unreadable' };
  await expect(raj.decide(on(ann.submission, { body }))).rejects.toMatchObject({
    status: 409,
    code: 'already_decided',
    message: 'This submission was already approved by rita@staff.test.',
  });
  expect((await ann.getMe()).status).toBe('verified');
  expect((await ann.listNotices()).items).toHaveLength(1);
});

test('of two decisions at the same moment, one counts', async () => {
  const raj = await world.otherStaff();
  for (const ann of await applicants(5)) {
    const outcomes = await Promise.all([
      outcomeOf(world.decide(ann.submission, 'No')),
      outcomeOf(raj.decide(on(ann.submission, { body: { state: 'approved' } }))),
    ]);
    expect(outcomes.toSorted()).toEqual(['already_decided', 'ok']);
    expect((await ann.getMe()).status).toBe(outcomes[0] === 'ok' ? 'rejected' : 'verified');
    expect((await ann.listNotices()).items).toHaveLength(1);
  }
});

test('a rejection needs a reason', async () => {
  const [ann] = await applicants(1);
  await expect(world.decide(ann.submission, '  ')).rejects.toMatchObject({
    fields: { reason: 'Give a reason' },
  });
});

test('nobody reviews their own submission', async () => {
  const raj = await world.applicant({}, { email: 'raj@staff.test' });
  expect(await next(raj)).toBeUndefined();
  const approval = on(raj.submission, { body: { state: 'approved' } });
  expect(await outcomeOf(raj.decide(approval))).toBe('own_submission');
});

test('approval never lifts a suspension', async () => {
  const bea = await world.member('Bea');
  const [ann] = await applicants(1);
  await world.suspend(ann, bea);
  await world.decide(ann.submission);
  expect((await ann.getMe()).status).toBe('suspended');
});

test('the review item has the age, earlier attempts and a warning for a shared photo', async () => {
  const files = await twoPhotos();
  const [ann, bea] = await applicants(2);
  const rita = await world.staff();
  await rita.decide(
    on(ann.submission, { body: { state: 'rejected', reason: 'Blurred', note: 'Dark' } }),
  );
  const again = await ann.submitPhotos({ files });
  expect(await rita.leaseSubmission(on(again))).toMatchObject({
    age: 31,
    earlierAttempts: [{ state: 'rejected', reason: 'Blurred', note: 'Dark' }],
    photoOnAnotherAccount: false,
  });
  const copy = await bea.submitPhotos({ files: { ...(await twoPhotos()), badge: files.badge } });
  expect((await rita.leaseSubmission(on(copy))).photoOnAnotherAccount).toBe(true);
});

describe('undo', () => {
  test('puts an approval back to pending, withdraws its notice and is logged', async () => {
    const [ann, bea] = await world.members('Ann', 'Bea');
    const rita = await world.staff();
    expect(await rita.undoDecision(on(ann.submission))).toMatchObject({
      state: 'pending',
      heldBy: { isYou: true },
    });
    expect(await ann.getMe()).toMatchObject({ status: 'pending', canRestoreProfile: false });
    expect((await ann.listNotices()).items).toEqual([]);
    expect(await world.crewSeenBy(bea)).toEqual([]);
    expect((await rita.listHistory()).items[0]).toMatchObject({
      action: 'undone',
      memberName: 'Ann',
    });
    await world.decide(ann.submission, 'Expired');
    expect(await outcomeOf(ann.restoreProfile())).toBe('nothing_to_restore');
  });

  test('is refused to another reviewer, and once the applicant has moved on', async () => {
    const [ann, bea] = await applicants(2);
    const [rita, raj] = [await world.staff(), await world.otherStaff()];
    for (const { submission } of [ann, bea]) await world.decide(submission, 'No');
    expect(await outcomeOf(raj.undoDecision(on(ann.submission)))).toBe('cannot_undo');
    await ann.submitPhotos({ files: await twoPhotos() });
    await bea.putProfile({ body: profileWith({ airlineCode: 'VIR' }) });
    for (const { submission } of [ann, bea]) {
      expect(await outcomeOf(rita.undoDecision(on(submission)))).toBe('cannot_undo');
    }
  });
});

test('revoking an approval rejects the member with the reason, and leaves no way back', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const raj = await world.otherStaff();
  const revocable = async () =>
    (await raj.listHistory()).items.filter(({ canRevoke }) => canRevoke).map((e) => e.memberName);
  expect(await revocable()).toEqual(['Bea', 'Ann']);

  const revocation = on(ann.submission, { body: { reason: 'Badge was borrowed' } });
  await raj.revokeApproval(revocation);
  expect(await ann.getMe()).toMatchObject({
    status: 'rejected',
    canRestoreProfile: false,
    verification: { reason: 'Badge was borrowed', revoked: true },
  });
  expect(await world.crewSeenBy(bea)).toEqual([]);
  expect(await revocable()).toEqual(['Bea']);
  expect(await outcomeOf(raj.revokeApproval(revocation))).toBe('cannot_revoke');
  expect(await outcomeOf(raj.undoDecision(on(ann.submission)))).toBe('cannot_undo');
});

test('history shows who decided and who looked, and the database refuses to change it', async () => {
  const [ann] = await applicants(1);
  const raj = await world.otherStaff();
  await raj.getPhoto({ params: { id: ann.submission.id, kind: 'selfie' } });
  await world.decide(ann.submission, 'Blurred');
  const only = async (kind) => (await raj.listHistory({ query: { only: kind } })).items;
  expect(await only('views')).toMatchObject([
    { action: 'viewed_selfie', staffName: 'raj@staff.test', memberName: 'A0' },
  ]);
  expect(await only('decisions')).toMatchObject([
    { action: 'rejected', staffName: 'rita@staff.test', reason: 'Blurred' },
  ]);
  for (const change of ['delete from staff_log', `update staff_log set action = 'x'`]) {
    await expect(world.sql(change)).rejects.toThrow('append-only');
  }
});
