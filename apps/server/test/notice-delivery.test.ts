import { DAY_MS, HOUR_MS, limits, MINUTE_MS } from '@crew-meetup/shared';
import { describe, expect, test, vi } from 'vitest';
import { deliverDueNotices } from '../src/features/notices/delivery';
import { emailStaff } from '../src/features/notices/staff-email';
import { on } from './support/caller';
import { inMinutes, useWorld } from './support/world';

// Each test makes its own passes, which the server's would race.
vi.mock('../src/jobs', () => ({ startJobs: async () => async () => {} }));

const world = useWorld();
const PHONE = { identifier: { phone: '+447400123456' } };
const edit = (host, hang, body) => host.changeHang(on(hang, { body }));

async function readAll(person) {
  const ids = (await person.listNotices()).items.map(({ id }) => id);
  await person.readNotices({ body: { ids } });
}

async function annHostsBea(beasOptions = {}) {
  const [ann, bea] = [await world.member('Ann'), await world.member('Bea', beasOptions)];
  const hang = await world.hang(ann, { startAt: inMinutes(600), maxSize: 2 }, bea);
  for (const person of [ann, bea]) await readAll(person);
  return { ann, bea, hang };
}

/** What was sent after this much time, without the name that every subject starts with. */
async function sentAfter(ms = limits.noticeUnreadBeforeSendingMs) {
  world.wait(ms);
  await deliverDueNotices(world.server().context);
  return world.sent.splice(0).map(({ subject }) => subject.replace('Crew Meetup: ', ''));
}

/** Restarts with a mail server that can be taken down. */
async function restartWithMail(mail) {
  async function email(to, message) {
    mail.tries++;
    if (mail.isDown) throw new Error('The mail server failed');
    world.sent.push({ to, ...message });
  }
  await world.restart({ senders: { email, phone: email } });
}

test('a notice is emailed once, after 20 s unread, and one that was seen is not', async () => {
  const { ann, bea, hang } = await annHostsBea();
  await edit(ann, hang, { areaText: 'Gate 5' });
  await readAll(bea);
  expect(await sentAfter()).toEqual([]);
  await ann.cancelHang(on(hang));
  expect(await sentAfter(19_999)).toEqual([]);
  expect(await sentAfter(1)).toEqual(['a hang was cancelled']);
  expect(await sentAfter(DAY_MS)).toEqual([]);
});

test('several changes in a row make one email, which says nothing of who, where or when', async () => {
  const { ann, bea, hang } = await annHostsBea();
  await world.restart({ operator: { publicUrl: 'https://crew.example' } });
  await edit(ann, hang, { startAt: inMinutes(100) });
  world.wait(15_000);
  await edit(ann, hang, { startAt: inMinutes(110), areaText: 'Gate 5', note: 'Red bag' });
  await (await world.socketOf(ann)).say(hang, 'Room 412');
  world.wait(5_000);
  await Promise.all([1, 2].map(() => deliverDueNotices(world.server().context)));
  expect(world.sent.splice(0)).toEqual([
    {
      to: bea.identifier,
      subject: 'Crew Meetup: the time of a hang changed',
      text: [
        'The time of a hang changed.\nThe meeting area of a hang changed.\nYou have unread messages.',
        'Open the app to see more: https://crew.example',
        'You can turn these emails off in Settings, under Notifications.',
      ].join('\n\n'),
    },
  ]);

  await edit(ann, hang, { startAt: inMinutes(120) });
  expect(await sentAfter(limits.noticeQuietMs)).toEqual([]);
  await edit(ann, hang, { startAt: inMinutes(130) });
  expect(await sentAfter()).toEqual(['the time of a hang changed']);
});

test('each kind of news reaches whom it concerns, unless it stopped being true first', async () => {
  const { ann, bea, hang } = await annHostsBea();
  const cat = await world.member('Cat');
  expect(await sentAfter()).toEqual(['your crew verification has a result']);
  await cat.waitForSpot(on(hang));
  await edit(ann, hang, { note: 'Red bag', title: 'Tea' });
  expect(await sentAfter()).toEqual([]);
  await bea.leaveHang(on(hang));
  await bea.joinHang(on(hang));
  expect(await sentAfter()).toEqual(['someone joined your hang']);
  await bea.leaveHang(on(hang));
  expect((await sentAfter()).sort()).toEqual(['a spot opened in a hang', 'someone left your hang']);
  await cat.joinHang(on(hang));
  await readAll(ann);
  await ann.removeGuest({ params: { id: hang.id, userId: cat.id } });
  expect(await sentAfter()).toEqual(['you are no longer in a hang']);
});

test('unread messages make one email for a thread until it is read', async () => {
  const { ann, bea, hang } = await annHostsBea();
  const writer = await world.socketOf(ann);
  const read = ({ seq }) => bea.setReadMark(on(hang, { body: { seq } }));
  await read(await writer.say(hang, 'Seen at once'));
  expect(await sentAfter()).toEqual([]);
  await writer.say(hang, 'One');
  expect(await sentAfter()).toEqual(['you have unread messages']);
  world.wait(HOUR_MS);
  const last = await writer.say(hang, 'Two');
  expect(await sentAfter()).toEqual([]);
  await read(last);
  await writer.say(hang, 'Three');
  expect(await sentAfter()).toEqual(['you have unread messages']);
});

test('a switch stops its topic, one more stops them all, and the notices are still listed', async () => {
  const { ann, bea, hang } = await annHostsBea();
  await bea.setNoticeSwitches({ body: { hangs: false } });
  await edit(ann, hang, { areaText: 'Gate 5' });
  await (await world.socketOf(ann)).say(hang, 'Hello');
  expect(await sentAfter()).toEqual(['you have unread messages']);
  await bea.setNoticeSwitches({ body: { hangs: true, outsideApp: false } });
  await ann.cancelHang(on(hang));
  expect([await sentAfter(), await world.noticesOf(bea)]).toEqual([[], ['hang_cancelled']]);
});

test('a phone gets a text only for what can’t wait, and ten a day at most', async () => {
  const { ann, bea, hang } = await annHostsBea(PHONE);
  await (await world.socketOf(ann)).say(hang, 'Hello');
  expect(await sentAfter()).toEqual([]);
  const mail = { isDown: true, tries: 0 };
  await restartWithMail(mail);
  const texts = [];
  for (let gate = 0; gate < 13; gate++) {
    await edit(ann, hang, { areaText: `Gate ${gate}` });
    texts.push(...(await sentAfter()));
    await readAll(bea);
    // A text that failed doesn't count.
    mail.isDown = false;
  }
  expect(texts).toEqual(Array(10).fill('the meeting area of a hang changed'));
});

describe('while the mail server is down', () => {
  test('tries come ever further apart, and a restart loses nothing', async () => {
    const { ann, hang } = await annHostsBea();
    const mail = { isDown: true, tries: 0 };
    await restartWithMail(mail);
    await ann.cancelHang(on(hang));
    const tries = [];
    for (const seconds of [20, 14, 1, 29, 1, 59, 1]) {
      await sentAfter(seconds * 1000);
      tries.push(mail.tries);
    }
    expect(tries).toEqual([1, 1, 2, 2, 3, 3, 4]);
    await world.restart();
    expect(await sentAfter(2 * MINUTE_MS)).toEqual(['a hang was cancelled']);
  });

  test('news that has grown old is not sent afterwards', async () => {
    const { ann, hang } = await annHostsBea();
    await ann.cancelHang(on(hang));
    expect(await sentAfter(limits.noticeRetriedForMs)).toEqual([]);
  });
});

test('each member of staff gets one email a period about a topic, and a failed one again', async () => {
  const mail = { isDown: true, tries: 0 };
  await restartWithMail(mail);
  const email = { topic: 'test', everyMs: HOUR_MS, subject: 'Look', text: 'Please look.' };
  async function recipientsAfter(ms) {
    world.wait(ms);
    await Promise.all([1, 2].map(() => emailStaff(world.server().context, email)));
    return world.sent
      .splice(0)
      .map(({ to }) => to)
      .sort();
  }
  const staff = ['raj@staff.test', 'rita@staff.test'];
  expect(await recipientsAfter(0)).toEqual([]);
  mail.isDown = false;
  expect(await recipientsAfter(MINUTE_MS)).toEqual(staff);
  expect(await recipientsAfter(HOUR_MS - 1)).toEqual([]);
  expect(await recipientsAfter(1)).toEqual(staff);
});
