import { limits, MINUTE_MS } from '@crew-meetup/shared';
import { describe, expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { inMinutes, useWorld } from './support/world';

const world = useWorld();
const linesOf = async (person, hang) =>
  (await person.listMessages(on(hang))).items.map(
    ({ kind, author }) => `${author?.firstName} ${kind}`,
  );
const myHangs = async (person, when) => (await person.listMyHangs({ query: { when } })).items;

describe('the group sees itself form', () => {
  test('joining and leaving each put a line in the thread and tell the host', async () => {
    const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
    const hang = await world.hang(ann, {}, bea);
    await Promise.all([cat.joinHang(on(hang)), cat.joinHang(on(hang))]);
    await Promise.all([cat.leaveHang(on(hang)), cat.leaveHang(on(hang))]);
    expect(await linesOf(bea, hang)).toEqual(['Bea joined', 'Cat joined', 'Cat left']);
    expect((await ann.listNotices()).items.slice(0, 3)).toMatchObject([
      { kind: 'guest_left', guest: { firstName: 'Cat' } },
      { kind: 'guest_joined', guest: { firstName: 'Cat' } },
      { kind: 'guest_joined', guest: { firstName: 'Bea' } },
    ]);
    expect(await world.noticesOf(bea)).toEqual([]);
    await cat.joinHang(on(hang));
    expect(await world.noticesOf(ann)).toEqual(['guest_joined', 'guest_joined']);
  });

  test('joins to several hangs at once number each thread without a gap', async () => {
    const [ann, ...guests] = await world.members(...'ABCDE');
    const hangs = [await world.hang(ann, { maxSize: 5 }), await world.hang(ann, { maxSize: 5 })];
    await Promise.all(guests.flatMap((guest) => hangs.map((hang) => guest.joinHang(on(hang)))));
    for (const hang of hangs) {
      expect((await ann.listMessages(on(hang))).items.map(({ seq }) => seq)).toEqual([1, 2, 3, 4]);
    }
  });

  test('a block hides those lines, and takes only the name off a leaving', async () => {
    const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
    const hang = await world.hang(ann, {}, bea, cat);
    await bea.block(about(cat));
    expect([await linesOf(bea, hang), await linesOf(cat, hang)]).toEqual([
      ['Bea joined'],
      ['Cat joined'],
    ]);
    await cat.block(about(ann));
    expect(await linesOf(ann, hang)).toEqual(['Bea joined']);
    const { items } = await ann.listNotices();
    expect(items[0]).toMatchObject({ kind: 'guest_left', guest: null });
    expect(JSON.stringify(items)).not.toContain(cat.id);
  });

  test('a card names the guests only to those in the hang', async () => {
    const [ann, bea, cat, dee] = await world.members('Ann', 'Bea', 'Cat', 'Dee');
    await world.hang(ann, {}, bea, cat);
    await bea.block(about(cat));
    const namesFor = async (person) => (await person.getHome()).hangs[0].guestNames.sort();
    expect([await namesFor(ann), await namesFor(bea), await namesFor(dee)]).toEqual([
      ['Bea', 'Cat'],
      ['Bea'],
      [],
    ]);
  });

  test('joining is rate-limited, and leaving never is', async () => {
    const [ann, bea] = await world.members('Ann', 'Bea');
    const [hang, other] = [await world.hang(ann), await world.hang(ann, {}, bea)];
    for (let joins = 1; joins < limits.rate.joins.count; joins++) {
      await bea.joinHang(on(hang));
      await bea.leaveHang(on(hang));
    }
    world.wait(MINUTE_MS);
    const refused = await bea.send('joinHang', on(hang));
    expect([refused.statusCode, refused.headers['retry-after']]).toEqual([429, '3540']);
    expect(await outcomeOf(bea.joinHang(on(other)))).toBe('ok');
    expect(await outcomeOf(bea.leaveHang(on(other)))).toBe('ok');
    expect(await world.noticesOf(ann)).toHaveLength(4);
    world.wait(59 * MINUTE_MS);
    expect(await outcomeOf(bea.joinHang(on(await world.hang(ann))))).toBe('ok');
  });

  test('a deleted host’s hang says so, and no area that they wrote is kept', async () => {
    const [ann, bea] = await world.members('Ann', 'Bea');
    const hang = await world.hang(ann, {}, bea);
    await ann.changeHang(on(hang, { body: { areaText: 'Purple bench' } }));
    expect((await bea.getHang(on(hang))).hostDeleted).toBe(false);
    await ann.deleteAccount({ body: { confirm: 'DELETE' } });
    expect(await bea.getHang(on(hang))).toMatchObject({ hostDeleted: true, state: 'cancelled' });
    expect(await world.dump()).not.toContain('Purple bench');
  });
});

describe('unread messages', () => {
  const unreadOf = async (person) => (await myHangs(person))[0].unread;
  const read = (person, hang, seq) => person.setReadMark(on(hang, { body: { seq } }));

  test('are others’ words alone, counted past a page, and the mark never goes back or ahead', async () => {
    const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
    const hang = await world.hang(ann, {}, bea);
    const writer = await world.socketOf(ann);
    const said = [];
    for (let count = 0; count < 55; count++) said.push(await writer.say(hang, 'Hello'));
    await ann.changeHang(on(hang, { body: { maxSize: 5 } }));
    expect([await unreadOf(ann), await unreadOf(bea)]).toEqual([0, 55]);

    await read(bea, hang, said[49].seq);
    await read(bea, hang, said[9].seq);
    expect((await bea.getHang(on(hang))).unread).toBe(5);
    await read(bea, hang, Number.MAX_SAFE_INTEGER);
    await writer.say(hang, 'One more');
    expect(await unreadOf(bea)).toBe(1);
    expect(await outcomeOf(read(cat, hang, 1))).toBe('not_found');
  });

  test('reach every device without the thread being open, except from someone blocked', async () => {
    const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
    const hang = await world.hang(ann, {}, bea, cat);
    await bea.block(about(cat));
    const [annsTablet, beasPhone] = [await world.socketOf(ann), await world.socketOf(bea)];
    const { seq } = await (await world.socketOf(cat)).say(hang, 'Here');
    expect(await annsTablet.nth('unread')).toEqual({ type: 'unread', hangId: hang.id, unread: 1 });
    await read(ann, hang, seq);
    expect((await annsTablet.nth('unread', 2)).unread).toBe(0);
    await beasPhone.settle();
    expect([beasPhone.of('unread'), await unreadOf(bea)]).toEqual([[], 0]);
  });
});

describe('hangs that you wait for', () => {
  async function catWaits() {
    const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
    const hang = await world.hang(ann, { maxSize: 2 }, bea);
    await cat.waitForSpot(on(hang));
    return { ann, bea, cat, hang };
  }

  test('are listed apart, stay current, and go at the start', async () => {
    const { ann, bea, cat, hang } = await catWaits();
    expect(await myHangs(cat, 'upcoming')).toEqual([]);
    expect(await myHangs(cat, 'waiting')).toMatchObject([{ id: hang.id, refusal: 'full' }]);
    const socket = await world.socketOf(cat);
    await ann.changeHang(on(hang, { body: { startAt: inMinutes(20) } }));
    await socket.nth('waiting_changed');
    await bea.leaveHang(on(hang));
    expect(await myHangs(cat, 'waiting')).toMatchObject([
      { startAt: inMinutes(20), refusal: null },
    ]);
    await cat.clearPresence();
    cat.airport = null;
    expect(await myHangs(cat, 'waiting')).toMatchObject([
      { refusal: 'not_at_airport', areaText: null },
    ]);
    world.wait(20 * MINUTE_MS);
    expect(await myHangs(cat, 'waiting')).toEqual([]);
  });

  test('tell you when they are cancelled', async () => {
    const { ann, cat, hang } = await catWaits();
    await ann.cancelHang(on(hang));
    expect([await world.noticesOf(cat), await myHangs(cat, 'waiting')]).toEqual([
      ['hang_cancelled'],
      [],
    ]);
  });

  test('offer a spot once while the notice is unread, however often a guest comes and goes', async () => {
    const { bea, cat, hang } = await catWaits();
    const socket = await world.socketOf(cat);
    await bea.leaveHang(on(hang));
    const { notice } = await socket.nth('notice');
    expect(notice.spot).toEqual({ airportIata: 'LHR', closesAt: hang.startAt });
    const comeAndGo = () => bea.joinHang(on(hang)).then(() => bea.leaveHang(on(hang)));
    await comeAndGo();
    await comeAndGo();
    await socket.settle();
    expect(socket.of('notice')).toHaveLength(1);
    expect((await cat.listNotices()).items[0].id).toBe(notice.id);

    await cat.dismissNotices({ body: { ids: [notice.id] } });
    await comeAndGo();
    expect((await socket.nth('notice', 2)).notice).toMatchObject({
      kind: 'spot_open',
      pinned: true,
    });
  });
});

test('paging my hangs skips none when one on an earlier page is cancelled', async () => {
  const ann = await world.member();
  await world.sql(
    `with made as (
       insert into hangs (host_id, airport_iata, category, title, area_text, start_at, utc_offset_minutes, max_size, created_at)
       select $1, 'LHR', 'coffee', 'Coffee', 'Café', $2::timestamptz + n / 7 * interval '1 min', 0, 4, $2
       from generate_series(0, $3) n returning id)
     insert into hang_members (hang_id, user_id, standing, joined_at) select id, $1, 'seated', $2 from made`,
    [ann.id, inMinutes(30), limits.page.size],
  );
  const first = await ann.listMyHangs({ query: { when: 'upcoming' } });
  await ann.cancelHang(on(first.items[0]));
  const second = await ann.listMyHangs({ query: { when: 'upcoming', cursor: first.nextCursor } });
  expect(second.items).toHaveLength(1);
  expect(first.items.map(({ id }) => id)).not.toContain(second.items[0].id);
});
