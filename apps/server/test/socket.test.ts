import { HOUR_MS, limits, MINUTE_MS } from '@crew-meetup/shared';
import { describe, expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { openSocket } from './support/socket';
import { useWorld } from './support/world';

const world = useWorld();

/** Each person, seated in one hang, with a socket that follows its thread. */
async function table(...names) {
  const people = await world.members(...names);
  const hang = await world.hang(people[0], {}, ...people.slice(1));
  for (const person of people) {
    person.socket = await world.socketOf(person);
    await person.socket.follow(hang);
  }
  return [hang, ...people];
}
/** Without the lines that say who joined. */
const wordsIn = async (hang, reader) =>
  (await reader.listMessages(on(hang))).items.flatMap(({ kind, body }) =>
    kind === 'text' ? body : [],
  );
const refusalOf = async ({ socket }, hang) =>
  (await socket.ask({ type: 'message', hangId: hang.id, body: 'Hello?' }, 'error')).error.code;

describe('the handshake', () => {
  test('takes the token as a subprotocol too, and never from the URL', async () => {
    const { token } = await world.signIn();
    const url = `${await world.url()}/socket`;
    expect((await openSocket(url, ['bearer', token])).socket.protocol).toBe('bearer');
    await expect(openSocket(`${url}?token=${token}`)).rejects.toThrow('401');
    await expect(openSocket(url, ['bearer', 'guess'])).rejects.toThrow('401');
  });

  test('is refused past the limit of sockets for one account', async () => {
    const ann = await world.signIn();
    const tries = Array.from({ length: limits.socket.perAccount + 2 }, () => world.socketOf(ann));
    const refused = (await Promise.allSettled(tries)).filter(({ reason }) => reason);
    expect(refused.map(({ reason }) => reason.message.slice(-3))).toEqual(['429', '429']);
  });
});

describe('a thread', () => {
  test('reaches every participant in one order, however many write at once', async () => {
    const [hang, ...people] = await table('Ann', 'Bea', 'Cat');
    for (let turn = 0; turn < 10; turn++) {
      for (const { socket, id } of people)
        socket.send({ type: 'message', hangId: hang.id, body: `${id} ${turn}` });
    }
    for (const { socket } of people) await socket.nth('message', 30);
    const stored = await wordsIn(hang, people[0]);
    expect(new Set(stored).size).toBe(30);
    for (const { socket } of people) expect(socket.heard()).toEqual(stored);
  });

  test('stores a message sent twice with one clientId once', async () => {
    const [hang, ann] = await table('Ann');
    const first = await ann.socket.say(hang, 'Here', 'same');
    expect(await (await world.socketOf(ann)).say(hang, 'Here', 'same')).toEqual(first);
    expect((await ann.listMessages(on(hang))).items).toEqual([first]);
  });

  test('dead socket: what was missed is fetched once, in order', async () => {
    const [hang, ann, bea] = await table('Ann', 'Bea');
    const { seq } = await ann.socket.say(hang, 'Before');
    bea.socket.socket.terminate();
    for (const body of ['One', 'Two', 'Three']) await ann.socket.say(hang, body);
    await ann.cancelHang(on(hang));
    world.wait(10 * MINUTE_MS);

    const resumed = await world.socketOf(bea);
    await ann.socket.nth('message', 5);
    expect((await resumed.follow(hang)).lastSeq).toBe(seq + 4);
    const missed = await bea.listMessages(on(hang, { query: { after: String(seq) } }));
    expect(missed.items.map(({ kind, body }) => body || kind)).toEqual([
      'One',
      'Two',
      'Three',
      'cancelled',
    ]);
    expect(await world.noticesOf(bea)).toEqual(['hang_cancelled']);
    expect(resumed.heard()).toEqual([]);
  });

  test('tells its participants when staff hide a message', async () => {
    const [hang, ann, bea] = await table('Ann', 'Bea');
    const { id: targetId } = await ann.socket.say(hang, 'Come alone');
    const report = await bea.createReport({
      body: { targetType: 'message', targetId, reason: 'unsafe' },
    });
    const socket = await world.socketOf(bea);
    await (await world.staff()).resolveReport(on(report, { body: { action: 'hide' } }));
    expect(await socket.nth('hang_state')).toMatchObject({ hangId: hang.id });
    expect(await wordsIn(hang, bea)).toEqual([]);
  });

  test('delivers a message whose event was lost', async () => {
    const [hang, ann] = await table('Ann');
    await world.sql(
      `with next as (update hangs set last_seq = 1 returning id)
       insert into hang_messages (hang_id, seq, kind, body, sent_at) select id, 1, 'text', 'Late', now() from next`,
    );
    expect(await ann.socket.nth('message')).toMatchObject({ hangId: hang.id, body: 'Late' });
  });

  test('pages its history backwards', async () => {
    const [hang, ann] = await table('Ann');
    const bodies = Array.from({ length: limits.page.size + 5 }, (_, index) => `No. ${index}`);
    for (const body of bodies) await ann.socket.say(hang, body);
    const latest = await ann.listMessages(on(hang));
    const older = await ann.listMessages(on(hang, { query: { cursor: latest.nextCursor } }));
    expect([...older.items, ...latest.items].map(({ body }) => body)).toEqual(bodies);
  });

  test('is closed to outsiders', async () => {
    const [hang] = await table('Ann');
    const eve = await world.member('Eve');
    eve.socket = await world.socketOf(eve);
    expect(await eve.socket.ask({ type: 'join_hang', hangId: hang.id }, 'error')).toMatchObject({
      hangId: hang.id,
      error: { code: 'not_found' },
    });
    expect(await refusalOf(eve, hang)).toBe('not_found');
  });

  test('is read-only once cancelled or ended', async () => {
    const [hang, ann] = await table('Ann');
    const cancelled = await world.hang(ann);
    await ann.cancelHang(on(cancelled));
    expect(await refusalOf(ann, cancelled)).toBe('cancelled');
    world.wait(6.5 * HOUR_MS - 1);
    await ann.socket.say(hang, 'Last word');
    world.wait(1);
    expect(await refusalOf(ann, hang)).toBe('ended');
  });

  test.each([
    ['leaves', (hang, _, bea) => bea.leaveHang(on(hang))],
    [
      'is removed',
      (hang, ann, bea) => ann.removeGuest({ params: { id: hang.id, userId: bea.id } }),
    ],
  ])('stops at once for someone who %s', async (_, part) => {
    const [hang, ann, bea] = await table('Ann', 'Bea');
    await part(hang, ann, bea);
    await ann.socket.say(hang, 'Now that she has gone');
    await ann.socket.nth('message');
    await bea.socket.settle();
    expect(bea.socket.heard()).toEqual([]);
    expect(bea.socket.of('hang_state')).toHaveLength(1);
    expect(await refusalOf(bea, hang)).toBe('not_found');
  });

  test('keeps two guests who are blocked from each other’s messages, live and in history', async () => {
    const [hang, ann, bea, cat] = await table('Ann', 'Bea', 'Cat');
    await bea.block(about(cat));
    for (const [person, body] of [
      [bea, 'B'],
      [cat, 'C'],
      [ann, 'A'],
    ])
      await person.socket.say(hang, body);
    for (const [person, expected] of [
      [ann, 'BCA'],
      [bea, 'BA'],
      [cat, 'CA'],
    ]) {
      await expect.poll(() => person.socket.heard().join('')).toBe(expected);
      expect((await person.listMessages(on(hang))).items.map(({ body }) => body).join('')).toBe(
        expected,
      );
    }
  });

  test('limits how fast one member writes', async () => {
    const [hang, ann] = await table('Ann');
    for (let sent = 0; sent < limits.rate.messages.count; sent++) await ann.socket.say(hang, 'Hi');
    expect(await refusalOf(ann, hang)).toBe('too_often');
    world.wait(MINUTE_MS);
    expect((await ann.socket.say(hang, 'Back')).body).toBe('Back');
  });
});

describe('events', () => {
  test('hang_state follows joins and resizes', async () => {
    const [hang, ann] = await table('Ann');
    await (await world.member('Bea')).joinHang(on(hang));
    await ann.changeHang(on(hang, { body: { maxSize: 2 } }));
    await ann.socket.nth('hang_state', 2);
    expect(ann.socket.texts.map((text) => JSON.parse(text)).filter(({ state }) => state)).toEqual([
      { type: 'hang_state', hangId: hang.id, state: 'open', maxSize: 4, spotsLeft: 2 },
      { type: 'hang_state', hangId: hang.id, state: 'full', maxSize: 2, spotsLeft: 0 },
    ]);
  });

  test('presence_changed names nobody, and skips other airports and blocked people', async () => {
    const [ann, bea, eve] = await world.members('Ann', 'Bea', 'Eve');
    const shy = await world.member('Shy', { visible: false });
    const far = await world.member('Far', { at: 'JFK' });
    await ann.block(about(eve));
    for (const person of [bea, eve, shy, far]) person.socket = await world.socketOf(person);
    shy.socket.send({ type: 'watch_airport', airportIata: 'LHR' });
    for (const { socket } of [bea, eve, shy, far]) await socket.settle();

    await ann.setVisibility({ body: { visible: false } });
    // The first that Shy heard was for her own change of airport.
    await Promise.all([bea.socket.nth('presence_changed'), shy.socket.nth('presence_changed', 2)]);
    for (const { socket } of [bea, shy]) {
      expect(socket.texts.at(-1)).toBe('{"type":"presence_changed"}');
    }
    for (const { socket } of [eve, far]) {
      await socket.settle();
      expect(socket.of('presence_changed')).toEqual([]);
    }
  });

  test('unread follows others’ messages and reading, on a socket that follows no thread', async () => {
    const [hang, ann, bea] = await table('Ann', 'Bea');
    const socket = await world.socketOf(bea);
    const unread = () => socket.of('unread').at(-1)?.unread;
    await ann.socket.say(hang, 'One');
    const { seq } = await ann.socket.say(hang, 'Two');
    await expect.poll(unread).toBe(2);
    await bea.setReadMark(on(hang, { body: { seq } }));
    await expect.poll(unread).toBe(0);
  });

  test('an applicant hears the decision, and may follow nothing before it', async () => {
    const ann = await world.applicant();
    const socket = await world.socketOf(ann);
    const refused = await socket.ask({ type: 'watch_airport', airportIata: 'LHR' }, 'error');
    expect(refused.error.code).toBe('not_verified');
    await world.decide(ann.submission);
    expect((await socket.nth('notice')).notice.kind).toBe('verification_approved');
    await socket.nth('account_changed');
    expect(socket.of('queue_changed')).toEqual([]);
  });

  test('staff hear that the queue changed', async () => {
    const socket = await world.socketOf(await world.staff());
    await world.applicant();
    expect(await socket.nth('queue_changed')).toEqual({ type: 'queue_changed' });
  });

  test('suspension and signing out close an open socket', async () => {
    const [, ann, bea] = await table('Ann', 'Bea');
    await world.suspend(bea, ann);
    expect(await bea.socket.closed).toBe(4403);
    await expect(world.socketOf(bea)).rejects.toThrow('403');
    await ann.signOut();
    expect(await ann.socket.closed).toBe(4401);
  });
});

describe('limits', () => {
  test('an oversized frame closes the socket', async () => {
    const socket = await world.socketOf(await world.signIn());
    socket.send('x'.repeat(limits.socket.frameBytes + 1));
    expect(await socket.closed).toBe(1009);
  });

  test('a flood of frames closes the socket, and REST goes on working', async () => {
    const ann = await world.signIn();
    const socket = await world.socketOf(ann);
    for (let sent = 0; sent < 2 * limits.rate.socketFrames.count; sent++)
      socket.send({ type: 'ping' });
    expect(await socket.closed).toBe(4429);
    expect(socket.of('pong')).toHaveLength(limits.rate.socketFrames.count);
    expect(await outcomeOf(ann.getMe())).toBe('ok');
  });

  test('a reader who stops reading is dropped, and the others go on', async () => {
    const [hang, ann, bea] = await table('Ann', 'Bea');
    bea.socket.socket.pause();
    // In all, well past what the operating system buffers for one connection.
    const [batches, each] = [40, 50];
    for (let batch = 1; batch <= batches; batch++) {
      await world.sql(
        `with next as (update hangs set last_seq = last_seq + ${each} returning id, last_seq)
         insert into hang_messages (hang_id, seq, kind, body, sent_at)
         select id, n, 'text', repeat('x', 8000), now()
         from next, generate_series(last_seq - ${each - 1}, last_seq) n`,
      );
      await ann.socket.say(hang, 'Still here');
      await ann.socket.nth('message', batch * (each + 1));
    }
    bea.socket.socket.resume();
    expect(await bea.socket.closed).toBe(1006);
    expect(bea.socket.of('message').length).toBeLessThan(batches * each);
  });
});
