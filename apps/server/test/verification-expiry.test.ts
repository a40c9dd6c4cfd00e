import { DAY_MS } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { on, outcomeOf } from './support/caller';
import { twoPhotos } from './support/pictures';
import { profileWith, useWorld } from './support/world';

// Each test starts on 6 January 2027, with a badge that expires in February.
const world = useWorld();
const ASKED = '2027-01-30T00:00:00Z';
const LAST_MOMENT = '2027-02-28T23:59:59.999Z';
const END = '2027-03-01T00:00:00Z';

const approve = async (submission, badgeExpires) =>
  (await world.staff()).decide(on(submission, { body: { state: 'approved', badgeExpires } }));
const send = async (person, body) => person.submitPhotos({ files: await twoPhotos(), body });

async function memberUntilFebruary() {
  const ann = await world.applicant();
  await approve(ann.submission, '2027-02');
  return ann;
}

async function standingAt(time, person) {
  if (time) world.goTo(time);
  if (time) await world.sweep();
  return [(await person.getMe()).status, ...(await world.noticesOf(person))];
}

async function renewedAtTheLastMoment() {
  const ann = await memberUntilFebruary();
  await standingAt(LAST_MOMENT, ann);
  return { ann, renewal: await send(ann) };
}

test.each([
  ['2026-12', 'month_past'],
  ['2207-01', 'month_too_far'],
  ['2029-13', 'month_invalid'],
  ['08/29', 'month_invalid'],
])('an approval until %s is refused as %s, and decides nothing', async (month, problem) => {
  const { submission } = await world.applicant();
  await expect(approve(submission, month)).rejects.toMatchObject({
    status: 400,
    problems: { badgeExpires: problem },
  });
  expect(await outcomeOf(approve(submission, '2027-01'))).toBe('ok');
});

test('a member is asked 30 days before the end, and without new photos is unverified at it', async () => {
  const ann = await memberUntilFebruary();
  const bea = await world.member('Bea', { visible: false });
  expect(await standingAt(Date.parse(ASKED) - 1, ann)).toEqual(['verified']);
  expect(await outcomeOf(send(ann))).toBe('already_verified');
  expect(await standingAt(ASKED, ann)).toEqual(['verified', 'badge_expiring']);
  const [asked] = (await ann.listNotices()).items;
  await standingAt(Date.parse(ASKED) + DAY_MS, ann);
  expect((await ann.listNotices()).items.map(({ id }) => id)).toEqual([asked.id]);

  expect((await standingAt(LAST_MOMENT, ann))[0]).toBe('verified');
  await world.buy(Object.assign(ann, { airport: 'LHR' }));
  const hang = await world.hang(ann, {}, bea);
  expect(await standingAt(END, ann)).toEqual(['unverified', 'badge_expired']);
  expect(await outcomeOf(ann.restoreProfile())).toBe('nothing_to_restore');
  // Bea's approval has no month, so it still stands.
  expect((await bea.getHang(on(hang))).state).toBe('cancelled');
  await approve(await send(ann), '2029-02');
  expect(await ann.getMe()).toMatchObject({ status: 'verified', badgeExpires: '2029-02' });
});

test('new photos keep a member verified while they wait, past the end too', async () => {
  const { ann, renewal } = await renewedAtTheLastMoment();
  expect(await standingAt(END, ann)).toEqual(['verified']);
  expect((await (await world.staff()).listQueue()).items).toMatchObject([
    { isRenewal: true, isReverification: false },
  ]);
  // Replacing them again and again would put the review off for ever.
  expect(await outcomeOf(send(ann))).toBe('already_verified');
  await approve(renewal, '2029-02');
  expect(await standingAt('2027-04-01', ann)).toEqual(['verified']);
});

test('rejected before the end, a member stays verified until it', async () => {
  const { ann, renewal } = await renewedAtTheLastMoment();
  await world.decide(renewal, 'Blurred');
  expect(await standingAt(null, ann)).toEqual(['verified', 'verification_rejected']);
  expect(await standingAt(END, ann)).toEqual(['unverified', 'badge_expired']);
  expect((await ann.getMe()).verification.reason).toBe('Blurred');
});

test.each([
  ['are rejected', (renewal) => world.decide(renewal, 'Blurred'), null],
  ['wait 30 days', () => undefined, '2027-03-31'],
])('past the end, a member is unverified as soon as their photos %s', async (_, happen, time) => {
  const { ann, renewal } = await renewedAtTheLastMoment();
  await standingAt(END, ann);
  await happen(renewal);
  expect(await standingAt(time, ann)).toEqual(['unverified', 'badge_expired']);
});

test('undoing a renewal’s approval brings back the old badge’s end', async () => {
  const { ann, renewal } = await renewedAtTheLastMoment();
  await approve(renewal, '2029-02');
  await (await world.staff()).undoDecision(on(renewal));
  expect(await ann.getMe()).toMatchObject({ status: 'verified', badgeExpires: '2027-02' });
  await world.decide(renewal, 'Not yours');
  expect((await standingAt(END, ann))[0]).toBe('unverified');
});

test('a rename while a renewal waits voids what the reviewer saw', async () => {
  const { ann, renewal } = await renewedAtTheLastMoment();
  const me = await ann.putProfile({ body: profileWith({ displayName: 'Ann Other' }) });
  expect(me).toMatchObject({
    status: 'verified',
    verification: { state: 'pending', isRenewal: true },
  });
  expect(await outcomeOf(approve(renewal))).toBe('submission_replaced');
});

test('a waiting renewal is no shelter from a revocation', async () => {
  const { ann, renewal } = await renewedAtTheLastMoment();
  await (await world.staff()).revokeApproval(on(ann.submission, { body: { reason: 'Forged' } }));
  expect(await standingAt(null, ann)).toEqual(['pending', 'verification_revoked']);
  await world.decide(renewal, 'Forged too');
  expect(await standingAt(null, ann)).toEqual(['rejected', 'verification_rejected']);
});

test('a rejected change is no way back to an approval whose badge has ended', async () => {
  const ann = await memberUntilFebruary();
  await world.decide(await send(ann, { profile: profileWith({ airlineCode: 'VIR' }) }), 'No');
  await standingAt(END, ann);
  expect(await outcomeOf(ann.restoreProfile())).toBe('nothing_to_restore');
});
