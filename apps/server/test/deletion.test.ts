import { DAY_MS } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import {
  feedOf,
  moderatorIn,
  post as writePost,
  remove,
  report,
  statusOf,
} from './support/moderation';
import { twoPhotos } from './support/pictures';
import { profileWith, useWorld } from './support/world';

const world = useWorld();
const { queue, recordOf, resolve, suspend, lift } = moderatorIn(world);
const memberAt = (email, name = 'Sam') => world.member(name, { identifier: { email } });

test('an account that used every feature leaves its name, contact, birth date and photos in no table, once its reports are resolved', async () => {
  const facts = { displayName: 'Quilla Zephyrine', birthDate: '1987-03-19' };
  // Staff too, so that the log and the leases are covered.
  const quilla = await world.applicant(facts, { email: 'raj@staff.test' });
  await world.decide(quilla.submission, 'Quilla, the badge is unreadable');
  await world.decide(await quilla.submitPhotos({ files: await twoPhotos() }));
  const profile = profileWith({ ...facts, airlineCode: 'VIR' });
  await world.decide(await quilla.submitPhotos({ files: await twoPhotos(), body: { profile } }));
  await world.buy(quilla, 'founding');
  await quilla.setVisibility({ body: { visible: true, airportIata: 'LHR' } });
  await quilla.setNoticeSwitches({ body: { spots: false } });

  const [bea, cat] = await world.members('Bea', 'Cat');
  const hosted = await world.hang(quilla, { note: 'Ask for Quilla' }, bea);
  const joined = await world.hang(bea, {}, quilla);
  const message = await (await world.socketOf(quilla)).say(joined, 'On my way');
  const post = await quilla.createPost({ body: { type: 'tip', title: 'Tip', body: 'Text' } });
  const comment = await quilla.createComment(on(post, { body: { body: 'More' } }));
  await quilla.block(about(cat));
  await cat.block(about(quilla));
  await quilla.createReport({ body: { targetType: 'user', targetId: cat.id, reason: 'fake' } });
  for (const [targetType, { id }] of Object.entries({
    user: quilla,
    hang: hosted,
    message,
    post,
    comment,
  })) {
    await bea.createReport({
      body: { targetType, targetId: id, reason: 'other', note: 'It was Quilla' },
    });
  }
  const waiting = await world.applicant();
  await quilla.leaseNext();
  await quilla.getPhoto({ params: { id: waiting.submission.id, kind: 'selfie' } });
  await world.nobody.startSignIn({ body: { email: quilla.identifier } });

  const traces = /Quilla|Zephyrine|1987-03-19|raj@staff/;
  const photosOfOthers = 2 * [bea, cat, waiting].length;
  expect(await world.dump()).toMatch(traces);
  expect(await world.sql('select kind from photos')).toHaveLength(photosOfOthers + 2);
  await bea.getShownHang(on(joined));
  await remove(quilla);

  const groups = await queue();
  expect(groups).toHaveLength(6);
  for (const group of groups) await resolve(group, 'dismiss');
  expect(await world.dump()).not.toMatch(traces);
  expect(await world.sql('select kind from photos')).toHaveLength(photosOfOthers);
  expect(await outcomeOf(quilla.getMe())).toBe('no_session');
  expect(await bea.getPost(on(post))).toMatchObject({ title: 'Tip', author: null });
  expect((await bea.listComments(on(post))).items).toMatchObject([{ body: 'More', author: null }]);
  expect(await bea.getHang(on(hosted))).toMatchObject({ state: 'cancelled', host: null });
  const rita = await world.staff();
  expect((await rita.leaseNext()).item.id).toBe(waiting.submission.id);
});

test('deleted but still going: a full hang reopens, and the guest’s messages have no author', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, { maxSize: 2 }, bea);
  const socket = await world.socketOf(bea);
  await socket.say(hang, 'See you');
  await remove(bea, ' delete ');
  expect(await socket.closed).toBe(4401);
  expect(await ann.getHome()).toMatchObject({ crew: [], hangs: [{ state: 'open', spotsLeft: 1 }] });
  const { items } = await ann.listMessages(on(hang));
  expect(items.filter(({ kind }) => kind === 'text')).toMatchObject([
    { body: 'See you', author: null },
  ]);
});

test('deletion needs the word, and works before verification too', async () => {
  const ann = await world.applicant();
  expect(await outcomeOf(remove(ann, 'yes'))).toBe('invalid_input');
  await remove(ann);
  expect((await (await world.staff()).listQueue()).total).toBe(0);
  const again = await world.signIn({ email: ann.identifier });
  expect(await again.getMe()).toMatchObject({ status: 'unverified', profile: null });
});

test('deleting the account doesn’t shed a suspension', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  await world.suspend(ann, bea);
  let account = ann;
  for (let round = 0; round < 2; round++) {
    await remove(account);
    expect(await world.dump()).not.toContain(ann.identifier);
    account = await world.signIn({ email: ann.identifier });
    expect((await account.getMe()).status).toBe('suspended');
  }
});

test('what a suspension hid stays hidden when the account is deleted', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hers = await writePost(bea, 'Fine');
  const hang = await world.hang(bea, {}, ann);
  await writePost(ann, 'Abuse');
  await ann.createComment(on(hers, { body: { body: 'Abuse' } }));
  await (await world.socketOf(ann)).say(hang, 'Abuse');
  await suspend(ann);
  await remove(ann);
  const seen = [bea.listPosts(), bea.listComments(on(hers)), bea.listMessages(on(hang))];
  expect(JSON.stringify(await Promise.all(seen))).not.toContain('Abuse');
});

test.each(['before', 'after'])(
  'deleting sheds no report: staff suspend %s he signs up again, and her block follows him',
  async (when) => {
    const [ann, sam] = [await world.member('Ann'), await memberAt('sam@example.com')];
    const abuse = await writePost(sam, 'Abuse');
    await report(ann, 'post', abuse, 'unsafe', 'He means me');
    await ann.block(about(sam));
    await remove(sam);
    await world.sweep();
    await report(ann, 'post', abuse, 'harassment');

    const [group] = await queue();
    expect(group).toMatchObject({
      targetState: 'shown',
      author: null,
      snapshot: { title: 'Abuse' },
    });
    expect(group.reports[0].note).toBe('He means me');
    if (when === 'before') await resolve(group, 'suspend', { reason: 'Threats' });
    const again = await world.signIn({ email: 'sam@example.com' });
    if (when === 'after') await resolve(group, 'suspend', { reason: 'Threats' });
    expect(await again.getMe()).toMatchObject({ status: 'suspended', suspensionReason: 'Threats' });
    expect((await recordOf(again)).reports).toMatchObject([{ snapshot: null }, { note: null }]);
    expect((await (await world.staff()).listSuspensions()).items).toMatchObject([{ id: again.id }]);

    await lift(again);
    await world.sweep();
    const returned = [await memberAt('sam@example.com'), await memberAt('sam+2@example.com')];
    for (const account of returned) expect(await world.crewSeenBy(account)).toEqual(['Sam']);
    expect(await world.crewSeenBy(ann)).toEqual([]);
    expect((await ann.listBlocks()).items).toEqual([{ id: sam.id, firstName: '' }]);

    await ann.unblock(about(sam));
    expect(await world.crewSeenBy(ann)).toEqual(['Sam', 'Sam']);
    world.wait(30 * DAY_MS);
    await world.sweep();
    expect(await world.sql('select id from former_accounts')).toEqual([]);
  },
);

test('deleting the account before anyone can report it is no escape', async () => {
  const [ann, sam] = [await world.member('Ann'), await memberAt('sam@example.com')];
  const threat = await (await world.socketOf(sam)).say(await world.hang(sam, {}, ann), 'Threat');
  await remove(sam);
  const again = await world.signIn({ email: 'sam+2@example.com' });
  world.wait(29 * DAY_MS);
  await world.sweep();
  await resolve(await report(ann, 'message', threat), 'suspend');
  expect(await statusOf(again)).toBe('suspended');
});

test('of an account that nobody reported, blocked or suspended, nothing is kept beyond 30 days, or at all if it wrote nothing', async () => {
  const [ann, bea, quiet] = await world.members('Ann', 'Bea', 'Cat');
  await writePost(ann, 'Tip');
  await remove(ann);
  await remove(quiet);
  expect(await world.sql('select id from former_accounts')).toEqual([{ id: ann.id }]);
  world.wait(30 * DAY_MS);
  await world.sweep();
  expect(await world.sql('select id from former_accounts')).toEqual([]);
  expect(await recordOf(ann)).toMatchObject({ canSuspend: false, displayName: null });
  expect(await feedOf(bea)).toEqual(['Tip']);
});

test('a deleted account’s suspension warns the reviewer of the same person, and can be lifted', async () => {
  const sam = await memberAt('sam@example.com', 'Sam Ode');
  const rita = await world.staff();
  const made = await report(await world.member('Ann'), 'user', sam);
  await remove(sam);
  await resolve(made, 'suspend');
  const { submission } = await world.applicant({ displayName: 'ODE, Sam' });
  const warnings = async () => JSON.stringify((await rita.getSubmission(on(submission))).warnings);
  expect(await warnings()).toContain('like_suspended');

  const { items } = await rita.listSuspensions();
  expect(items).toMatchObject([{ id: sam.id, deleted: true, displayName: null }]);
  await lift(sam);
  expect(await warnings()).not.toContain('like_suspended');
  expect(await statusOf(await world.signIn({ email: 'sam@example.com' }))).toBe('unverified');
});
