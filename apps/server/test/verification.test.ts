import { DAY_MS, HOUR_MS } from '@crew-meetup/shared';
import { describe, expect, test } from 'vitest';
import { on, outcomeOf } from './support/caller';
import { twoPhotos } from './support/pictures';
import { profileWith, useWorld } from './support/world';

const world = useWorld();
const queue = async () => (await (await world.staff()).listQueue()).items;
const resubmit = async (person, input) =>
  person.submitPhotos({ files: await twoPhotos(), ...input });

test('an applicant is pending, then rejected with the reason alone, then approved', async () => {
  const ann = await world.applicant();
  expect(await ann.getMe()).toMatchObject({
    status: 'pending',
    verification: { state: 'pending' },
  });
  expect(await outcomeOf(ann.getHome({ airport: 'LHR' }))).toBe('not_verified');

  const body = { state: 'rejected', reason: 'Badge unreadable', note: 'Looks edited' };
  await (await world.staff()).decide(on(ann.submission, { body }));
  const told = [await ann.getMe(), await ann.listNotices()];
  expect(told[0]).toMatchObject({
    status: 'rejected',
    verification: { reason: 'Badge unreadable' },
  });
  expect(told[1].items).toMatchObject([
    { kind: 'verification_rejected', reason: 'Badge unreadable' },
  ]);
  expect(JSON.stringify(told)).not.toMatch(/Looks edited|staff\.test/);

  const second = await resubmit(ann);
  expect(await queue()).toMatchObject([{ id: second.id, isResubmission: true }]);
  await world.decide(second);
  expect((await ann.getHome({ airport: 'LHR' })).airport.iata).toBe('LHR');
});

test('photos need a profile first', async () => {
  expect(await outcomeOf(resubmit(await world.signIn()))).toBe('profile_required');
});

test('a retry with the same key makes no second submission, even after the decision', async () => {
  const ann = await world.signIn();
  await ann.putProfile({ body: profileWith() });
  const send = () => resubmit(ann, { idempotencyKey: 'once' });
  const [first, second] = await Promise.all([send(), send()]);
  expect(second).toEqual(first);
  await world.decide(first);
  expect(await send()).toEqual({ ...first, state: 'approved' });
  expect(await world.sql('select id from verifications')).toHaveLength(1);
});

test('a newer submission replaces the pending one, with its photos', async () => {
  const ann = await world.applicant();
  const newer = await resubmit(ann);
  expect(await queue()).toMatchObject([{ id: newer.id }]);
  expect(await outcomeOf(world.decide(ann.submission))).toBe('submission_replaced');
  expect(await world.sql('select distinct verification_id as id from photos')).toEqual([
    { id: newer.id },
  ]);
});

test('a profile edit while pending keeps the photos and the place, and voids what a reviewer saw', async () => {
  const ann = await world.applicant();
  await world.applicant({ displayName: 'Bea' });
  await ann.putProfile({ body: profileWith({ airlineCode: 'VIR' }) });
  expect(await outcomeOf(world.decide(ann.submission))).toBe('submission_replaced');
  const [first] = await queue();
  expect(first.profile.airlineCode).toBe('VIR');
  const photo = await (await world.staff()).getPhoto({ params: { id: first.id, kind: 'badge' } });
  expect(photo.length).toBeGreaterThan(0);
});

test('three submissions a day, which the account says beforehand', async () => {
  const ann = await world.applicant();
  const nextSubmissionAt = new Date(Date.now() + DAY_MS).toISOString();
  await ann.putProfile({ body: profileWith({ role: 'pilot' }) });
  expect(await ann.getMe()).toMatchObject({ submissionsLeft: 2, nextSubmissionAt: null });
  world.wait(HOUR_MS);
  await resubmit(ann);
  await resubmit(ann);
  expect(await ann.getMe()).toMatchObject({ submissionsLeft: 0, nextSubmissionAt });
  expect(await outcomeOf(resubmit(ann))).toBe('submission_limit');
  world.goTo(nextSubmissionAt);
  expect(await outcomeOf(resubmit(ann))).toBe('ok');
});

test('the usual wait is the median of recent decisions', async () => {
  const [ann, ...others] = await Promise.all([1, 2, 3, 4].map(() => world.applicant()));
  expect((await ann.getMe()).usualWaitSeconds).toBeNull();
  for (const hours of [1, 1, 40]) {
    world.wait(hours * HOUR_MS);
    await world.decide(others.pop().submission);
  }
  expect((await ann.getMe()).usualWaitSeconds).toBe(2 * 3600);
});

test('a preset reason is stored as its code, beside a message of full length', async () => {
  const ann = await world.applicant();
  const reject = async (why) =>
    (await world.staff()).decide(on(ann.submission, { body: { state: 'rejected', ...why } }));
  await expect(reject({})).rejects.toMatchObject({ problems: { reason: 'reason_too_short' } });
  const message = 'x'.repeat(300);
  await reject({ reasonCode: 'unreadable', reason: message });
  const reason = `Badge unreadable\n${message}`;
  expect((await ann.getMe()).verification).toMatchObject({
    reasonCode: 'unreadable',
    message,
    reason,
  });
  expect((await ann.listNotices()).items).toMatchObject([{ reason }]);
  expect(await world.dump()).not.toContain('Badge unreadable');
});

describe('a verified member', () => {
  test.each([
    [{ homeBaseIata: 'LGW' }, 'needs_review'],
    [{ airlineCode: 'VIR' }, 'needs_review'],
    [{ gender: 'man' }, 'needs_review'],
    [{ birthDate: '1990-01-01' }, 'needs_review'],
    [{ displayName: 'Annie', role: 'pilot' }, 'ok'],
  ])('who edits %j gets %s and stays verified', async (change, outcome) => {
    const ann = await world.member();
    expect(await outcomeOf(ann.putProfile({ body: profileWith(change) }))).toBe(outcome);
    expect((await ann.getMe()).status).toBe('verified');
  });

  test('who sends photos with no change is told that they are verified', async () => {
    expect(await outcomeOf(resubmit(await world.member()))).toBe('already_verified');
  });

  test('who changes airline goes back to review, off Home and out of hangs', async () => {
    const [ann, bea] = await world.members('Ann', 'Bea');
    const hosted = await world.hang(ann, {}, bea);
    const joined = await world.hang(bea, { maxSize: 2 }, ann);
    await resubmit(ann, { body: { profile: profileWith({ airlineCode: 'VIR' }) } });

    expect(await ann.getMe()).toMatchObject({ status: 'pending', profile: { airlineCode: 'VIR' } });
    expect(await world.crewSeenBy(bea)).toEqual([]);
    expect((await bea.getHang(on(hosted))).state).toBe('cancelled');
    expect((await bea.getHang(on(joined))).state).toBe('open');
    expect((await (await world.staff()).leaseNext()).item).toMatchObject({
      isReverification: true,
      profile: { airlineCode: 'VIR' },
      approvedProfile: { airlineCode: 'BAW' },
    });
  });

  test('whose change is rejected can go back to the approved profile, and only to that', async () => {
    const ann = await world.member();
    expect(await outcomeOf(ann.restoreProfile())).toBe('nothing_to_restore');
    await world.decide(
      await resubmit(ann, { body: { profile: profileWith({ gender: 'man' }) } }),
      'No',
    );
    await ann.putProfile({ body: profileWith({ airlineCode: 'VIR' }) });
    expect(await ann.restoreProfile()).toMatchObject({
      status: 'verified',
      profile: { gender: 'woman', airlineCode: 'BAW' },
    });
  });

  test('whose change has bad photos is left as they were', async () => {
    const ann = await world.member();
    const before = await ann.getMe();
    const body = { profile: profileWith({ airlineCode: 'VIR' }) };
    const files = { selfie: Buffer.from('no'), badge: Buffer.from('no') };
    expect(await outcomeOf(ann.submitPhotos({ body, files }))).toBe('photo_unreadable');
    expect(await ann.getMe()).toEqual(before);
  });
});
