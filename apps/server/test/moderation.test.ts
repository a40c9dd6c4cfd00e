import { HOUR_MS, limits, MINUTE_MS } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { feedOf, moderatorIn, post, remove, report, statusOf } from './support/moderation';
import { useWorld } from './support/world';

const world = useWorld();
const { queue, recordOf, resolve, suspend, lift } = moderatorIn(world);

test('reports are grouped by target, unsafe first, with the content as it was and no reporter', async () => {
  const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
  const spam = await post(ann, 'Cheap watches');
  const hang = await world.hang(ann, { areaText: 'My hotel room' });
  await report(bea, 'post', spam);
  await report(cat, 'post', spam, 'other', 'Again');
  await report(bea, 'hang', hang, 'unsafe');
  await ann.changeHang(on(hang, { body: { areaText: 'The lobby' } }));

  const listed = await (await world.staff()).listReports();
  expect(listed).toMatchObject({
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
  expect(JSON.stringify(listed)).not.toMatch(new RegExp(`${bea.id}|${cat.id}|Bea|Cat`));
});

test('dismissing closes the whole group once, and changes nothing else', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const target = await post(ann);
  const [first, second] = [
    await report(bea, 'post', target),
    await report(bea, 'post', target, 'fake'),
  ];
  await resolve(second, 'dismiss');
  expect(await outcomeOf(resolve(first, 'hide'))).toBe('already_resolved');
  expect(await outcomeOf(bea.getPost(on(target)))).toBe('ok');
  expect((await (await world.staff()).listReports()).total).toBe(0);
});

test('a hidden post, comment, message or hang is gone for everyone until it is unhidden, and a hang’s people are told which', async () => {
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
  expect(JSON.stringify(await bea.listMessages(on(hang)))).not.toContain('Rude');
  await world.moderate(bea, 'hang', hang, 'hide');
  expect([(await bea.getHome()).hangs, (await bea.listMyHangs()).items]).toEqual([[], []]);
  expect((await bea.listNotices()).items[0]).toMatchObject({
    kind: 'hang_cancelled',
    hangTitle: 'Coffee',
  });
  expect((await ann.listNotices()).items[0]).toMatchObject({
    kind: 'hang_hidden',
    hangTitle: 'Coffee',
  });

  const rita = await world.staff();
  const { content } = await recordOf(ann);
  expect(content.map(({ hidden }) => hidden)).toEqual([true, true, true, true]);
  for (const { id, targetType } of content)
    await rita.unhideContent({ params: { id, targetType } });
  expect((await bea.listComments(on(target))).items).toMatchObject([{ body: 'Rude' }]);
  expect(JSON.stringify(await bea.listMessages(on(hang)))).toContain('Rude');
  expect((await bea.getHang(on(hang))).state).toBe('cancelled');
  expect(await world.noticesOf(ann)).not.toContain('hang_hidden');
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
  expect(await world.noticesOf(bea)).toEqual(
    expect.arrayContaining(['hang_cancelled', 'report_reviewed']),
  );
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

test('the accused reads the report: only other staff see it, hear of it or act on it', async () => {
  const raj = await world.otherStaff();
  const asCrew = await world.member('Raj', { identifier: { email: 'raj+crew@staff.test' } });
  const bea = await world.member('Bea');
  const written = await post(asCrew);
  const made = await report(bea, 'post', written, 'unsafe');
  await world.sweep();

  expect(await raj.listReports()).toMatchObject({ items: [], total: 0 });
  expect(await queue()).toHaveLength(1);
  expect(unsafeEmails()).toEqual(['rita@staff.test']);
  for (const attempt of [
    () => raj.resolveReport(on(made, { body: { action: 'dismiss' } })),
    () => raj.getSafetyRecord(about(asCrew)),
    () => raj.getSafetyRecord(about(raj)),
    () => raj.suspendMember({ ...about(asCrew), body: { reason: 'Test' } }),
    () => raj.unhideContent({ params: { targetType: 'post', id: written.id } }),
  ]) {
    expect(await outcomeOf(attempt())).toBe('own_account');
  }
  await remove(asCrew);
  expect((await raj.listReports()).total).toBe(0);
});

const unsafeEmails = () =>
  world.sent.filter(({ subject }) => /unsafe/.test(subject)).map(({ to }) => to);

test('staff get one email an hour while an unsafe report is open, with nothing of the report in it', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  await report(bea, 'user', ann, 'spam');
  await world.sweep();
  expect(unsafeEmails()).toEqual([]);

  const made = await report(bea, 'user', ann, 'unsafe', 'Followed me');
  await world.sweep();
  await world.restart();
  world.wait(59 * MINUTE_MS);
  await world.sweep();
  expect(unsafeEmails().sort()).toEqual(['raj@staff.test', 'rita@staff.test']);
  world.wait(2 * MINUTE_MS);
  await world.sweep();
  await resolve(made, 'dismiss');
  world.wait(2 * HOUR_MS);
  await world.sweep();
  expect(unsafeEmails()).toHaveLength(4);
  expect(JSON.stringify(world.sent)).not.toMatch(/Ann|Bea|Followed/);
});

test('a harmless line that is reported comes with the threats before it, and names nobody', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, {}, bea);
  const [host, guest] = [await world.socketOf(ann), await world.socketOf(bea)];
  await host.say(hang, 'I know your hotel');
  await host.say(hang, 'I will wait outside');
  await guest.say(hang, 'Stop');
  const harmless = await host.say(hang, 'See you soon');
  await guest.say(hang, 'No');
  await world.moderate(bea, 'user', ann, 'dismiss');
  await report(bea, 'message', harmless, 'unsafe');

  const [group] = await queue();
  expect(
    group.snapshot.conversation.map(({ speaker, body, reported }) => [speaker, body, reported]),
  ).toEqual([
    [0, 'I know your hotel', false],
    [0, 'I will wait outside', false],
    [1, 'Stop', false],
    [0, 'See you soon', true],
    [1, 'No', false],
  ]);
  const record = await recordOf(group.author);
  expect(record).toMatchObject({
    displayName: 'Ann',
    reports: [{ state: 'open' }, { targetType: 'user', state: 'dismissed' }],
    actions: [{ action: 'dismissed', staffName: 'rita@staff.test' }],
  });
  expect(JSON.stringify([group, record])).not.toMatch(new RegExp(`${bea.id}|Bea`));
});

test('staff judge an old version: each report keeps the text that it was made of', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, { note: 'Bring cash' });
  await report(bea, 'hang', hang);
  await ann.changeHang(on(hang, { body: { areaText: 'Room 412', note: 'Come alone' } }));
  await report(bea, 'hang', hang);
  await report(bea, 'hang', hang, 'unsafe');
  const [{ reports, unsafe }] = await queue();
  expect(unsafe).toBe(true);
  expect(reports.map(({ snapshot }) => snapshot.body)).toEqual([
    'Arrivals café\nBring cash',
    'Room 412\nCome alone',
    'Room 412\nCome alone',
  ]);
});

test('hiding and suspending combine in either order, and each is undone alone', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const rita = await world.staff();
  const [first, second] = [
    await post(ann, 'First'),
    await post(ann, 'Second'),
    await post(ann, 'Fine'),
  ];
  await world.moderate(bea, 'post', first, 'hide');
  await Promise.all([suspend(ann, ' Threats '), suspend(ann, 'Threats')]);
  expect(await ann.getMe()).toMatchObject({ status: 'suspended', suspensionReason: 'Threats' });
  const params = { targetType: 'post', id: second.id };
  await Promise.all([rita.hideContent({ params }), rita.hideContent({ params })]);
  expect((await recordOf(ann)).suspension).toMatchObject({ reason: 'Threats' });

  await Promise.all([lift(ann), lift(ann)]);
  expect(await ann.getMe()).toMatchObject({ status: 'verified', suspensionReason: null });
  expect(await feedOf(bea)).toEqual(['Fine']);
  await rita.unhideContent({ params });
  expect(await feedOf(bea)).toEqual(['Fine', 'Second']);
  const logged = (await recordOf(ann)).actions.map(({ action }) => action);
  expect(logged).toEqual(['unhid', 'lifted', 'hid', 'suspended', 'hid']);

  await resolve(await report(bea, 'post', second), 'suspend', { alsoHide: true, reason: 'Again' });
  expect((await ann.getMe()).suspensionReason).toBe('Again');
  await lift(ann);
  expect(await feedOf(bea)).toEqual(['Fine']);
  expect(await outcomeOf(suspend(ann, ' '))).toBe('invalid_input');
  expect(await outcomeOf(suspend(second))).toBe('not_found');
  expect(await outcomeOf(rita.hideContent({ params: { ...params, targetType: 'hang' } }))).toBe(
    'not_found',
  );
});

test('a report that arrives while a dismissal is being confirmed stays open, and only the others’ reporters hear', async () => {
  const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
  const target = await post(ann);
  await report(bea, 'post', target);
  await report(bea, 'post', target, 'fake');
  const [shown] = await queue();
  await report(cat, 'post', target, 'unsafe');
  await resolve(shown, 'dismiss');

  expect(await queue()).toMatchObject([{ count: 1, reports: [{ reason: 'unsafe' }] }]);
  const notices = await Promise.all([ann, bea, cat].map(world.noticesOf));
  expect(notices).toEqual([[], ['report_reviewed'], []]);
});

test('one member’s reports count once, and those that weren’t listed outlast a resolution', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const target = await post(ann);
  await Promise.all([1, 2, 3].map(() => report(bea, 'post', target)));
  expect(await queue()).toMatchObject([{ count: 1, reports: [{ reason: 'spam' }] }]);

  for (let number = 2; number <= 21; number++)
    await report(bea, 'post', target, 'spam', `${number}`);
  await remove(bea);
  const [shown] = await queue();
  expect(shown).toMatchObject({ count: 1, laterReports: 1 });
  await resolve(shown, 'dismiss');
  expect(await queue()).toMatchObject([{ reports: [{ note: '21' }] }]);
});

test('deleting a reported post sheds neither its copy nor its author', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const target = await post(ann, 'Abuse');
  await report(bea, 'post', target);
  await ann.deletePost(on(target));
  const [group] = await queue();
  expect(group).toMatchObject({ targetState: 'deleted', snapshot: { title: 'Abuse' } });
  await resolve(group, 'suspend', { alsoHide: true });
  expect(await statusOf(ann)).toBe('suspended');
});

test('the queue and the suspensions skip nothing when their first page shrinks', async () => {
  const rita = await world.staff();
  const rows = `generate_series(0, ${limits.page.size})`;
  await world.sql(`insert into reports (target_type, target_id, reason, created_at)
    select 'post', gen_random_uuid(), case when n % 2 = 0 then 'unsafe' else 'spam' end, now() from ${rows} n`);
  await world.sql(`insert into former_accounts (id, mailbox_hash, suspended_at)
    select gen_random_uuid(), n, now() from ${rows} n`);
  for (const [list, shrink] of [
    [rita.listReports, (group) => resolve(group, 'dismiss')],
    [rita.listSuspensions, lift],
  ]) {
    const first = await list();
    await shrink(first.items[0]);
    const second = await list({ query: { cursor: first.nextCursor } });
    expect(second.items).toEqual((await list()).items.slice(-1));
  }
});
