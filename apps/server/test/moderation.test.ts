import { expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { useWorld } from './support/world';

const world = useWorld();
const post = (person, title = 'Title') =>
  person.createPost({ body: { type: 'tip', title, body: 'Text' } });
const report = (person, targetType, { id }, reason = 'spam', note = undefined) =>
  person.createReport({ body: { targetType, targetId: id, reason, note } });
const resolve = async (target, action) =>
  (await world.staff()).resolveReport(on(target, { body: { action } }));

test('reports are grouped by target, unsafe first, with the content as it was and no reporter', async () => {
  const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
  const spam = await post(ann, 'Cheap watches');
  const hang = await world.hang(ann, { areaText: 'My hotel room' });
  await report(bea, 'post', spam);
  await report(cat, 'post', spam, 'other', 'Again');
  await report(bea, 'hang', hang, 'unsafe');
  await ann.changeHang(on(hang, { body: { areaText: 'The lobby' } }));

  const queue = await (await world.staff()).listReports();
  expect(queue).toMatchObject({
    total: 2,
    items: [
      { targetType: 'hang', count: 1, snapshot: { body: 'My hotel room' }, author: { id: ann.id } },
      {
        count: 2,
        snapshot: { title: 'Cheap watches' },
        reports: [{ note: null }, { note: 'Again' }],
      },
    ],
  });
  expect(JSON.stringify(queue)).not.toMatch(new RegExp(`${bea.id}|${cat.id}|Bea|Cat`));
});

test('dismissing closes the whole group once, and changes nothing else', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const target = await post(ann);
  const [first, second] = [await report(bea, 'post', target), await report(bea, 'post', target)];
  await resolve(first, 'dismiss');
  expect(await outcomeOf(resolve(second, 'hide'))).toBe('already_resolved');
  expect(await outcomeOf(bea.getPost(on(target)))).toBe('ok');
  expect((await (await world.staff()).listReports()).total).toBe(0);
});

test('a hidden post, comment, message or hang is gone for everyone', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const target = await post(ann);
  const reply = await ann.createComment(on(target, { body: { body: 'Rude' } }));
  const hang = await world.hang(ann, {}, bea);
  const message = await (await world.socketOf(ann)).say(hang, 'Rude');

  await world.moderate(bea, 'comment', reply, 'hide');
  expect((await bea.listComments(on(target))).items).toEqual([]);
  await world.moderate(bea, 'post', target, 'hide');
  expect((await ann.listPosts()).items).toEqual([]);
  await world.moderate(bea, 'message', message, 'hide');
  expect((await bea.listMessages(on(hang))).items).toEqual([]);
  await world.moderate(bea, 'hang', hang, 'hide');
  expect([(await bea.getHome()).hangs, (await bea.listMyHangs()).items]).toEqual([[], []]);
  expect((await bea.listNotices()).items[0]).toMatchObject({
    kind: 'hang_cancelled',
    hangTitle: null,
  });
});

test('a person can’t be hidden, and that report stays open', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const made = await report(bea, 'user', ann);
  expect(await outcomeOf(resolve(made, 'hide'))).toBe('not_applicable');
  expect(await outcomeOf(resolve(made, 'dismiss'))).toBe('ok');
});

test('blocking or removing someone doesn’t stop their report, but a stranger can’t report a message', async () => {
  const [ann, bea, eve] = await world.members('Ann', 'Bea', 'Eve');
  const hang = await world.hang(ann, {}, bea);
  const message = await (await world.socketOf(ann)).say(hang, 'Threat');
  await ann.block(about(bea));
  expect(await outcomeOf(report(bea, 'message', message))).toBe('ok');
  expect(await outcomeOf(report(bea, 'user', ann))).toBe('ok');
  expect(await outcomeOf(report(eve, 'message', message))).toBe('not_found');
});

test('suspension takes a member off every list and out of hangs, and lifting it lets them back', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const rita = await world.staff();
  await post(ann);
  const hosted = await world.hang(ann, {}, bea);
  const joined = await world.hang(bea, { maxSize: 2 }, ann);
  await bea.getHome();
  await world.suspend(ann, bea);

  await expect(ann.getHome()).rejects.toMatchObject({ status: 403, code: 'suspended' });
  expect(await bea.getHome()).toMatchObject({
    crew: [],
    hangs: [{ id: joined.id, state: 'open' }],
  });
  expect(await bea.getHang(on(hosted))).toMatchObject({ state: 'cancelled', host: null });
  expect(await world.noticesOf(bea)).toEqual(['hang_cancelled']);
  expect((await bea.listPosts()).items).toEqual([]);
  expect((await rita.listSuspensions()).items).toMatchObject([{ id: ann.id, displayName: 'Ann' }]);

  await rita.liftSuspension(about(ann));
  expect((await ann.getMe()).status).toBe('verified');
  expect((await bea.listPosts()).items).toHaveLength(1);
  expect((await rita.listHistory()).items.slice(0, 2)).toMatchObject([
    { action: 'lifted' },
    { action: 'suspended' },
  ]);
});

test('a suspension that races a join leaves no seat taken', async () => {
  const [ann, ...guests] = await world.members(...'ABCDEF');
  const hang = await world.hang(ann, { maxSize: 12 });
  for (const guest of guests) {
    const made = await report(ann, 'user', guest);
    await Promise.all([resolve(made, 'suspend'), outcomeOf(guest.joinHang(on(hang)))]);
  }
  expect((await ann.getHang(on(hang))).spotsLeft).toBe(11);
});

test('staff can’t resolve a report about themselves', async () => {
  const raj = await world.member('Raj', { identifier: { email: 'raj@staff.test' } });
  const made = await report(await world.member('Bea'), 'user', raj);
  expect(await outcomeOf(raj.resolveReport(on(made, { body: { action: 'dismiss' } })))).toBe(
    'own_account',
  );
});
