import { DAY_MS } from '@crew-meetup/shared';
import { expect, onTestFinished, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { moderatorIn, post, remove, report } from './support/moderation';
import { profileWith, useWorld } from './support/world';

const world = useWorld();
const { suspend } = moderatorIn(world);
const say = async (person, hang, text) => (await world.socketOf(person)).say(hang, text);

async function shownTo(person, hang) {
  const { people, messages } = await person.getShownHang(on(hang));
  return [
    people.map(({ firstName }) => firstName),
    messages.map(({ author, body }) => `${author?.firstName}: ${body}`),
  ];
}

test.each([
  ['the host blocks her', ({ ben, ann }) => ben.block(about(ann))],
  ['she blocks the host', ({ ben, ann }) => ann.block(about(ben))],
  ['she leaves', ({ ann, hang }) => ann.leaveHang(on(hang))],
  [
    'she is removed',
    ({ ben, ann, hang }) => ben.removeGuest({ params: { id: hang.id, userId: ann.id } }),
  ],
])(
  'parting doesn’t end reporting: when %s, she keeps the same and learns nothing new',
  async (_, part) => {
    const [ben, ann, late] = await world.members('Ben', 'Ann', 'Late');
    const hang = await world.hang(ben, { note: 'Red bag' }, ann);
    const threat = await say(ben, hang, 'Threat');
    await part({ ben, ann, hang });

    await late.joinHang(on(hang));
    const later = await say(ben, hang, 'She has gone');
    await ben.changeHang(on(hang, { body: { title: 'Drinks at the Hilton' } }));
    await ben.putProfile({
      body: profileWith({ displayName: 'Max', firstName: 'Max', role: 'pilot' }),
    });
    await late.leaveHang(on(hang));

    const heading = {
      id: hang.id,
      title: 'Coffee',
      airportIata: 'LHR',
      startAt: hang.startAt,
      utcOffsetMinutes: 0,
    };
    const author = { id: ben.id, firstName: 'Ben' };
    expect((await ann.listShownHangs()).items).toEqual([{ ...heading, parted: true }]);
    expect(await ann.getShownHang(on(hang))).toEqual({
      ...heading,
      people: [{ ...author, airlineCode: 'BAW', role: 'cabin', homeBaseIata: 'LHR' }],
      messages: [{ id: threat.id, author, body: 'Threat', sentAt: threat.sentAt }],
    });
    const attempts = [
      report(ann, 'message', threat),
      report(ann, 'user', ben),
      report(ann, 'hang', hang),
      ann.block(about(ben)),
      report(ann, 'message', later),
    ];
    expect(await Promise.all(attempts.map(outcomeOf))).toEqual([
      'ok',
      'ok',
      'ok',
      'ok',
      'not_found',
    ]);
  },
);

test('those who stay keep a guest who blocks them, and nothing tells them of the block', async () => {
  const [ann, cat, ben] = await world.members('Ann', 'Cat', 'Ben');
  const hang = await world.hang(ann, {}, cat, ben);
  await say(ben, hang, 'Threat');
  const before = [await cat.listShownHangs(), await cat.exportData()];
  await ben.block(about(cat));
  expect([await cat.listShownHangs(), await cat.exportData()]).toEqual(before);
  await say(ben, hang, 'Behind her back');
  await ben.block(about(ann));

  expect(await shownTo(cat, hang)).toEqual([['Ann', 'Ben'], ['Ben: Threat']]);
  expect(await shownTo(ann, hang)).toEqual([
    ['Ben', 'Cat'],
    ['Ben: Threat', 'Ben: Behind her back'],
  ]);
});

test.each([
  [
    'blocks her after the end',
    ({ ben, ann }) => (world.wait(DAY_MS), ben.block(about(ann))),
    'Ben',
  ],
  ['is suspended', ({ ben }) => suspend(ben), 'Ben'],
  ['has his hang hidden', ({ ann, hang }) => world.moderate(ann, 'hang', hang, 'hide'), 'Ben'],
  ['deletes his account', ({ ben }) => remove(ben), undefined],
])('a host who %s can be reported until 30 days after the end', async (_, vanish, name) => {
  const [ben, ann, outsider] = await world.members('Ben', 'Ann', 'Eve');
  const hang = await world.hang(ben, { maxSize: 2 }, ann);
  await outsider.waitForSpot(on(hang));
  const threat = await say(ben, hang, 'Threat');
  await vanish({ ben, ann, hang });
  expect(await outcomeOf(outsider.getShownHang(on(hang)))).toBe('not_found');
  expect((await outsider.listShownHangs()).items).toEqual([]);

  world.goTo(Date.parse(hang.startAt) + 30 * DAY_MS);
  await world.sweep();
  expect(await shownTo(ann, hang)).toEqual([name ? [name] : [], [`${name}: Threat`]]);
  expect(await outcomeOf(report(ann, 'message', threat))).toBe('ok');
  world.wait(DAY_MS);
  await world.sweep();
  expect((await ann.listShownHangs()).items).toEqual([]);
  expect(await world.dump()).not.toMatch(/^shown_/m);
});

test('blocked people are listed as they were at the block, and blocking back shows nothing newer', async () => {
  const ann = await world.member('Ann');
  const first = await world.member('Ben', { airlineCode: 'DLH', homeBaseIata: 'FRA' });
  const second = await world.member('Ben', { role: 'pilot' });
  for (const ben of [first, second, first]) await ann.block(about(ben));
  await second.putProfile({ body: profileWith({ displayName: 'Max', firstName: 'Max' }) });
  await ann.putProfile({
    body: profileWith({ displayName: 'Zoe', firstName: 'Zoe', role: 'pilot' }),
  });
  await first.block(about(ann));

  expect((await ann.listBlocks()).items).toEqual([
    { id: second.id, firstName: 'Ben', airlineCode: 'BAW', role: 'pilot', homeBaseIata: 'LHR' },
    { id: first.id, firstName: 'Ben', airlineCode: 'DLH', role: 'cabin', homeBaseIata: 'FRA' },
  ]);
  expect((await first.listBlocks()).items).toMatchObject([{ firstName: 'Ann', role: 'cabin' }]);
});

test('a post that she saw only in the feed is listed after its author blocks her', async () => {
  const [ben, ann] = await world.members('Ben', 'Ann');
  const tip = await post(ben, 'His tip');
  await ann.listPosts();
  await ben.block(about(ann));
  expect((await ann.listPosts()).items).toEqual([]);
  expect((await ann.listShownWritings()).items).toMatchObject([{ id: tip.id }]);
});

test('reading goes on when what it would record can’t be written', async () => {
  const [ben, ann] = await world.members('Ben', 'Ann');
  const tip = await post(ben, 'His tip');
  world.wait(DAY_MS);
  const tables = ['sessions', 'shown_writings'];
  for (const table of tables) {
    await world.sql(`alter table ${table} add constraint no_writes check (false) not valid`);
  }
  onTestFinished(async () => {
    for (const table of tables) await world.sql(`alter table ${table} drop constraint no_writes`);
  });
  expect((await ann.listPosts()).items).toMatchObject([{ id: tip.id }]);
  expect((await ann.listComments(on(tip))).items).toEqual([]);
});

test('a post or comment that she read stays reportable for 30 days, and a block changes nothing in the list', async () => {
  const [ben, ann] = await world.members('Ben', 'Ann');
  const tip = await post(ben, 'His tip');
  async function comment(author, body) {
    world.wait(1000);
    return author.createComment(on(tip, { body: { body } }));
  }
  await comment(ann, 'Her own');
  const threat = await comment(ben, 'Threat');
  await ann.listComments(on(tip));
  await comment(ben, 'Never read');
  const before = await ann.listShownWritings();
  expect(before.items).toMatchObject([
    { id: threat.id, targetType: 'comment', title: null, body: 'Threat' },
    { id: tip.id, targetType: 'post', title: tip.title },
  ]);

  await ben.block(about(ann));
  world.wait(30 * DAY_MS);
  await world.sweep();
  expect(await ann.listShownWritings()).toEqual(before);
  await world.moderate(ann, 'comment', threat, 'hide');
  expect((await ann.listShownWritings()).items).toEqual([before.items[1]]);

  world.wait(DAY_MS);
  await world.sweep();
  expect(await world.sql('select from shown_writings')).toEqual([]);
});
