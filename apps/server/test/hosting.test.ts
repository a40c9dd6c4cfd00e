import { DAY_MS, HOUR_MS, limits, MINUTE_MS } from '@crew-meetup/shared';
import { describe, expect, test } from 'vitest';
import { on, outcomeOf } from './support/caller';
import { hangWith, inMinutes, useWorld } from './support/world';

const world = useWorld();
const resize = (host, hang, maxSize) => host.changeHang(on(hang, { body: { maxSize } }));
const linesOf = async (person, hang) =>
  (await person.listMessages(on(hang))).items.map(({ kind, body }) => `${kind} ${body}`.trim());

describe('creating', () => {
  test('the phone’s time zone: 19:00 at NRT is stored as 10:00Z, with the airport’s offset', async () => {
    world.goTo('2027-03-10T03:00:00Z');
    const host = await world.member('Ann', { at: 'NRT' });
    expect(await world.hang(host, { startAt: '2027-03-10T05:00:00-05:00' })).toMatchObject({
      startAt: '2027-03-10T10:00:00.000Z',
      utcOffsetMinutes: 540,
    });
  });

  test('clock change: from 12:00Z on the 27th at LHR, the latest start is 13:00 on the 28th', async () => {
    world.goTo('2027-03-27T12:00:00Z');
    const host = await world.member();
    await expect(world.hang(host, { startAt: '2027-03-28T13:01:00+01:00' })).rejects.toMatchObject({
      fields: { startAt: 'Choose a time in the next 24 hours' },
    });
    expect(
      (await world.hang(host, { startAt: '2027-03-28T13:00:00+01:00' })).utcOffsetMinutes,
    ).toBe(60);
  });

  test('a start up to two minutes past counts as now', async () => {
    const host = await world.member();
    expect((await world.hang(host, { startAt: inMinutes(-2) })).startAt).toBe(inMinutes(0));
    expect(await outcomeOf(world.hang(host, { startAt: inMinutes(-2.1) }))).toBe('invalid_input');
  });

  test('emoji count: a title of 60 woman pilots is taken, and one of 61 is refused', async () => {
    const host = await world.member();
    const title = '👩🏽‍✈️'.repeat(60);
    expect((await world.hang(host, { title })).title).toBe(title);
    await expect(world.hang(host, { title: `${title}👩🏽‍✈️` })).rejects.toMatchObject({
      fields: { title: 'Use 60 characters or fewer' },
    });
  });

  test.each([
    [{ title: ' ab ' }, 'title'],
    [{ areaText: '  ' }, 'areaText'],
    [{ note: 'x'.repeat(301) }, 'note'],
    [{ maxSize: 1 }, 'maxSize'],
    [{ maxSize: 13 }, 'maxSize'],
    [{ ageMin: 17 }, 'ageMin'],
    [{ ageMin: 40, ageMax: 30 }, 'ageMax'],
    [{ startAt: '2027-01-06T13:00:00' }, 'startAt'],
    [{ ageMax: 30 }, 'ageMin'],
  ])('%j is refused at %s', async (change, field) => {
    await expect(world.hang(await world.member(), change)).rejects.toHaveProperty([
      'fields',
      field,
    ]);
  });

  test('a man can’t host for women only, and nobody hosts away from an airport', async () => {
    const bob = await world.member('Bob', { gender: 'man' });
    expect(await outcomeOf(world.hang(bob, { womenOnly: true }))).toBe('women_only');
    await bob.clearPresence();
    expect(await outcomeOf(world.hang(bob))).toBe('not_at_airport');
  });

  test('double tap: one key makes one hang, at once or much later', async () => {
    const [ann, bea] = await world.members('Ann', 'Bea');
    const request = { body: hangWith(), idempotencyKey: 'tap' };
    const [first, second] = await Promise.all([ann.createHang(request), ann.createHang(request)]);
    expect(second.id).toBe(first.id);
    expect((await bea.createHang(request)).id).not.toBe(first.id);
    world.wait(2 * HOUR_MS);
    expect((await ann.createHang(request)).id).toBe(first.id);
    expect((await ann.listMyHangs()).items).toHaveLength(1);
  });

  test('a host has two live hangs at most, under a race too, and a full one counts', async () => {
    const [ann, bea] = await world.members('Ann', 'Bea');
    const full = await world.hang(ann, { maxSize: 2 }, bea);
    const outcomes = await Promise.all([1, 2, 3, 4, 5].map(() => outcomeOf(world.hang(ann))));
    expect(outcomes.sort()).toEqual([...Array(4).fill('hosting_limit'), 'ok']);
    expect((await ann.getHome()).hostingCount).toBe(2);
    await ann.cancelHang(on(full));
    expect(await outcomeOf(world.hang(ann))).toBe('ok');
    world.wait(30 * MINUTE_MS);
    expect(await outcomeOf(world.hang(ann))).toBe('ok');
  });
});

describe('group size', () => {
  test('the host counts: size 2 has one spot, one join fills it, and size 3 reopens it', async () => {
    const [ann, bea] = await world.members('Ann', 'Bea');
    const hang = await world.hang(ann, { maxSize: 2 });
    expect(hang).toMatchObject({ state: 'open', spotsLeft: 1, relation: 'host' });
    expect(await bea.joinHang(on(hang))).toMatchObject({
      state: 'full',
      spotsLeft: 0,
      relation: 'guest',
    });
    expect(await resize(ann, hang, 3)).toMatchObject({ state: 'open', spotsLeft: 1 });
    expect(await linesOf(bea, hang)).toEqual(['joined', 'resized 3']);
  });

  test('size below headcount: with four in, 3 is refused and 4 is full', async () => {
    const [ann, ...guests] = await world.members('Ann', 'B', 'C', 'D');
    const hang = await world.hang(ann, { maxSize: 6 }, ...guests);
    expect(await outcomeOf(resize(ann, hang, 3))).toBe('below_headcount');
    const resized = await resize(ann, hang, 4);
    expect([resized.state, resized.members.length]).toEqual(['full', 4]);
  });

  test('only the host changes it, and only before the start', async () => {
    const [ann, bea] = await world.members('Ann', 'Bea');
    const hang = await world.hang(ann, {}, bea);
    expect(await outcomeOf(resize(bea, hang, 6))).toBe('not_host');
    world.wait(30 * MINUTE_MS);
    expect(await outcomeOf(resize(ann, hang, 6))).toBe('started');
  });
});

test('a new area or note makes a line and a notice', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, {}, bea);
  const change = on(hang, { body: { areaText: 'Gate 5', note: 'Red bag' } });
  await ann.changeHang(change);
  await ann.changeHang(change);
  expect(await bea.getHang(on(hang))).toMatchObject(change.body);
  expect(await linesOf(bea, hang)).toEqual(['joined', 'area_changed Gate 5', 'note_changed']);
  expect(await world.noticesOf(bea)).toEqual(['hang_changed']);
});

test('cancelling tells each guest once, and takes the hang off Home', async () => {
  const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
  const hang = await world.hang(ann, {}, bea, cat);
  expect(await outcomeOf(bea.cancelHang(on(hang)))).toBe('not_host');
  expect(await outcomeOf(ann.leaveHang(on(hang)))).toBe('host_cannot_leave');
  await Promise.all([ann.cancelHang(on(hang)), ann.cancelHang(on(hang))]);
  for (const guest of [bea, cat]) expect(await world.noticesOf(guest)).toEqual(['hang_cancelled']);
  expect(await world.noticesOf(ann)).toEqual([]);
  expect((await bea.getHome()).hangs).toEqual([]);
});

test('a removed guest is told, can’t read the thread and can’t return', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, { maxSize: 2 }, bea);
  expect((await ann.removeGuest({ params: { id: hang.id, userId: bea.id } })).state).toBe('open');
  expect(await world.noticesOf(bea)).toEqual(['hang_removed']);
  await bea.leaveHang(on(hang));
  await bea.stopWaiting(on(hang));
  expect(await outcomeOf(bea.joinHang(on(hang)))).toBe('unavailable');
  expect(await outcomeOf(bea.listMessages(on(hang)))).toBe('not_found');
  expect(await bea.getHang(on(hang))).toMatchObject({ areaText: null, members: [] });
});

test('the state follows the clock, and a hang works from anywhere for those in it', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, { maxSize: 2 }, bea);
  const mine = async (when) =>
    (await bea.listMyHangs({ query: { when } })).items.map(({ state }) => state);
  await bea.clearPresence();
  world.wait(30 * MINUTE_MS);
  expect(await bea.getHang(on(hang, { airport: null }))).toMatchObject({
    state: 'started',
    areaText: hang.areaText,
  });
  world.wait(6 * HOUR_MS - 1);
  expect([await mine('upcoming'), await mine('past')]).toEqual([['started'], []]);
  world.wait(1);
  expect([await mine('upcoming'), await mine('past')]).toEqual([[], ['ended']]);
  expect(await outcomeOf(bea.leaveHang(on(hang)))).toBe('ended');
});

test('a thread is purged 30 days after the end', async () => {
  const ann = await world.member();
  const hang = await world.hang(ann);
  await resize(ann, hang, 5);
  world.wait(30 * MINUTE_MS + 6 * HOUR_MS + 30 * DAY_MS - 1);
  await world.sweep();
  expect(await linesOf(ann, hang)).toHaveLength(1);
  world.wait(1);
  await world.sweep();
  expect(await linesOf(ann, hang)).toEqual([]);
  expect([hang.threadPurged, (await ann.getHang(on(hang))).threadPurged]).toEqual([false, true]);
});

test('Home lists hangs soonest first with full ones last, and pages them', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const full = await world.hang(ann, { maxSize: 2, startAt: inMinutes(5) }, bea);
  const open = [];
  for (let index = 0; index < limits.page.homeHangs / 2; index++) {
    const host = await world.member();
    for (const minutes of [100, 300])
      open.push(await world.hang(host, { startAt: inMinutes(minutes - index) }));
  }
  const home = await bea.getHome();
  const rest = await bea.listAirportHangs({ query: { cursor: home.hangsCursor } });
  expect(home.hangs.map(({ startAt }) => startAt)).toEqual(
    open.map(({ startAt }) => startAt).sort(),
  );
  expect(rest).toMatchObject({ items: [{ id: full.id, state: 'full' }], nextCursor: null });
});
