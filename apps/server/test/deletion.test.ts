import { expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { twoPhotos } from './support/pictures';
import { profileWith, useWorld } from './support/world';

const world = useWorld();
const remove = (person, confirm = 'DELETE') => person.deleteAccount({ body: { confirm } });

test('an account that used every feature leaves its name, contact, birth date and photos in no table', async () => {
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
  await remove(quilla);

  expect(await world.dump()).not.toMatch(traces);
  expect(await world.sql('select kind from photos')).toHaveLength(photosOfOthers);
  expect(await outcomeOf(quilla.getMe())).toBe('no_session');
  expect(await bea.getPost(on(post))).toMatchObject({ title: 'Tip', author: null });
  expect((await bea.listComments(on(post))).items).toMatchObject([{ body: 'More', author: null }]);
  expect(await bea.getHang(on(hosted))).toMatchObject({ state: 'cancelled', host: null });
  const rita = await world.staff();
  expect((await rita.listReports()).total).toBe(6);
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
  expect((await ann.listMessages(on(hang))).items).toMatchObject([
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
