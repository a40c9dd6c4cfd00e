import { expect, test } from 'vitest';
import { about, on } from './support/caller';
import { moderatorIn, post, report } from './support/moderation';
import { useWorld } from './support/world';

const world = useWorld();
const { resolve, suspend } = moderatorIn(world);

const EXPORTED_AS = {
  users: 'account',
  sessions: 'sessions',
  presence: 'presence',
  verifications: 'verifications',
  purchases: 'purchases',
  hangs: 'hostedHangs',
  hang_members: 'seats',
  shown_hangs: 'leftHangs',
  hang_messages: 'messages',
  posts: 'posts',
  comments: 'comments',
  shown_writings: 'shownWritings',
  notices: 'notices',
  blocks: 'blocks',
  reports: 'reports',
  staff_log: 'staffActions',
};
const LEFT_OUT = {
  'other people’s': ['shown_people'],
  'for staff alone': ['photos', 'photo_salts', 'decisions', 'airline_notes'],
  'keyed hashes and counters': [
    'former_accounts',
    'revoked_people',
    'sign_in_codes',
    'rate_limits',
    'staff_emails',
  ],
  'about nobody': ['founding', 'secret_check'],
};

test('every table is in the export, or left out for a reason', async () => {
  const known = [...Object.keys(EXPORTED_AS), ...Object.values(LEFT_OUT).flat()];
  expect((await world.tables()).sort()).toEqual(known.sort());
});

test('the export has the member’s own of each kind, and nothing of anyone else’s', async () => {
  const [ann, zed, yan] = await world.members('Ann Example', 'Zed Other', 'Yan Other');
  const hers = await world.hang(ann, { note: 'Her note' }, zed);
  const his = await world.hang(zed, { areaText: 'Other area', note: 'Other note' }, ann);
  await zed.changeHang(on(his, { body: { areaText: 'Other place' } }));
  await (await world.socketOf(ann)).say(hers, 'Her message');
  const message = await (await world.socketOf(zed)).say(his, 'Other message');
  await ann.leaveHang(on(his));
  const [tip, hidden] = [await post(ann, 'Her tip'), await post(ann), await post(zed, 'Other tip')];
  await ann.createComment(on(tip, { body: { body: 'Her comment' } }));
  await zed.createComment(on(tip, { body: { body: 'Other comment' } }));
  await ann.listComments(on(tip));
  await report(ann, 'message', message, 'unsafe', 'Her report');
  await resolve(await report(zed, 'user', ann, 'fake', 'Other report'), 'dismiss');
  await world.moderate(zed, 'post', hidden, 'hide');
  await ann.block(about(yan));
  await zed.block(about(ann));

  const { exportedAt, ...data } = await ann.exportData();
  expect(exportedAt).toBe(new Date().toISOString());
  const filled = Object.keys(data).filter((key) => Object.keys(data[key]).length > 0);
  expect(filled).toEqual(Object.values(EXPORTED_AS));
  const text = JSON.stringify(data);
  for (const own of [
    ann.identifier,
    '1995-06-15',
    ...['note', 'message', 'tip', 'comment', 'report'].map((kind) => `Her ${kind}`),
  ]) {
    expect(text).toContain(own);
  }
  const rita = await world.staff();
  expect(text).not.toMatch(
    new RegExp(`Other|Zed|Yan|${zed.id}|${rita.id}|staff.test|[0-9a-f]{64}`),
  );
  expect(data.staffActions).toMatchObject([{ action: 'hid' }]);

  await suspend(ann);
  expect((await ann.exportData()).account.suspensionReason).toBe('Threats');
});
