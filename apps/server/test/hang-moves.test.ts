import { HOUR_MS, MINUTE_MS } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { on, outcomeOf } from './support/caller';
import { inMinutes, useWorld } from './support/world';

const world = useWorld();
const move = (host, hang, startAt) => host.changeHang(on(hang, { body: { startAt } }));
const linesOf = async (person, hang) => (await person.listMessages(on(hang))).items;
const latestNotice = async (person) => (await person.listNotices()).items[0];

test('the host moves the start and retitles from anywhere; seats are kept, and a repeat says nothing', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, {}, bea);
  await ann.clearPresence();
  const body = { startAt: inMinutes(90), title: 'Late coffee' };
  await ann.changeHang(on(hang, { body, airport: null }));
  await ann.changeHang(on(hang, { body, airport: null }));

  expect(await bea.getHang(on(hang))).toMatchObject({ ...body, relation: 'guest' });
  const moved = {
    from: { startAt: hang.startAt, utcOffsetMinutes: 0 },
    to: { startAt: body.startAt, utcOffsetMinutes: 0 },
  };
  expect(await linesOf(bea, hang)).toMatchObject([
    { kind: 'joined' },
    { kind: 'title_changed', body: 'Late coffee' },
    { kind: 'moved', move: moved },
  ]);
  expect(await world.noticesOf(bea)).toEqual(['hang_moved']);
  expect(await latestNotice(bea)).toMatchObject({
    hangTitle: 'Late coffee',
    move: moved,
    pinned: true,
  });
  expect((await bea.getHome()).hangs).toMatchObject([body]);
});

test('only the host moves it, only until the start, and never a filter', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, {}, bea);
  expect(await outcomeOf(move(bea, hang, inMinutes(60)))).toBe('not_host');
  expect(await outcomeOf(ann.changeHang(on(hang, { body: { womenOnly: true } })))).toBe(
    'invalid_input',
  );
  world.wait(30 * MINUTE_MS);
  expect(await outcomeOf(move(ann, hang, inMinutes(60)))).toBe('started');
  expect(await outcomeOf(move(ann, hang, hang.startAt))).toBe('ok');
});

test('a new start is within 24 hours from now and 48 from the creation', async () => {
  const ann = await world.member();
  const hang = await world.hang(ann, { startAt: inMinutes(24 * 60) });
  const problemWith = (minutes) =>
    move(ann, hang, inMinutes(minutes)).then(
      () => null,
      ({ fields }) => fields.startAt,
    );
  expect(await problemWith(-3)).toMatch(/has passed/);
  expect(await problemWith(24 * 60 + 1)).toMatch(/next 24 hours/);
  world.wait(23 * HOUR_MS);
  expect(await problemWith(24 * 60)).toBeNull();
  world.wait(23 * HOUR_MS);
  expect(await problemWith(121)).toMatch(/48 hours/);
  expect(await problemWith(120)).toBeNull();
});

test('across a clock change the offset is worked out again, and the detail has the clock', async () => {
  world.goTo('2027-03-27T22:00:00Z');
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, {}, bea);
  expect(hang.clock).toEqual({
    utcOffsetMinutes: 0,
    change: { at: '2027-03-28T01:00:00.000Z', utcOffsetMinutes: 60 },
  });
  expect((await move(ann, hang, '2027-03-28T09:00:00+01:00')).utcOffsetMinutes).toBe(60);
  expect((await latestNotice(bea)).move).toMatchObject({
    from: { utcOffsetMinutes: 0 },
    to: { startAt: '2027-03-28T08:00:00.000Z', utcOffsetMinutes: 60 },
  });
});

test('a notice gives the move from the time that the guest last knew', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, {}, bea);
  await move(ann, hang, inMinutes(45));
  await move(ann, hang, hang.startAt);
  expect(await world.noticesOf(bea)).toEqual([]);

  await move(ann, hang, inMinutes(45));
  await move(ann, hang, inMinutes(60));
  const unseen = await latestNotice(bea);
  expect(unseen.move).toMatchObject({
    from: { startAt: hang.startAt },
    to: { startAt: inMinutes(60) },
  });
  await bea.readNotices({ body: { ids: [unseen.id] } });
  await move(ann, hang, hang.startAt);
  expect(await latestNotice(bea)).toMatchObject({
    readAt: null,
    move: { from: { startAt: inMinutes(60) } },
  });
  expect(await world.noticesOf(bea)).toEqual(['hang_moved']);
});
