import { DAY_MS, HOUR_MS, MINUTE_MS } from '@crew-meetup/shared';
import { describe, expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { useWorld } from './support/world';

const world = useWorld();
const join = (person, hang) => outcomeOf(person.joinHang(on(hang)));

test('overbooking: size 3 with two in, ten join at once, and one gets in', async () => {
  const [host, guest, ...rivals] = await world.members(...'ABCDEFGHIJKL');
  const hang = await world.hang(host, { maxSize: 3 }, guest);
  const outcomes = await Promise.all(rivals.map((rival) => join(rival, hang)));
  expect(outcomes.sort()).toEqual([...Array(9).fill('full'), 'ok']);
  expect((await host.getHang(on(hang))).members).toHaveLength(3);
});

test('a retry after a lost reply succeeds, even once the hang is full and has started', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, { maxSize: 2 });
  expect(await Promise.all([join(bea, hang), join(bea, hang)])).toEqual(['ok', 'ok']);
  world.wait(2 * HOUR_MS);
  expect((await bea.joinHang(on(hang))).members).toHaveLength(2);
});

test('leaving reopens a full hang before the start only', async () => {
  const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
  const hang = await world.hang(ann, { maxSize: 2 }, bea);
  await bea.leaveHang(on(hang));
  expect(await join(cat, hang)).toBe('ok');
  world.wait(30 * MINUTE_MS);
  await cat.leaveHang(on(hang));
  expect(await join(bea, hang)).toBe('started');
});

test('the first reason that applies is given, by the detail and by the join alike', async () => {
  const [host, guest] = await world.members('Ann', 'Bea');
  const filters = { womenOnly: true, sameAirline: true, ageMin: 31, ageMax: 31, maxSize: 2 };
  const hang = await world.hang(host, filters, guest);
  const nowhere = { at: 'JFK', paying: false };
  const young = { ...nowhere, birthDate: '1996-01-07' };
  const man = await world.member('Man', { ...young, airlineCode: 'VIR', gender: 'man' });
  const reasonFor = async (person) => {
    const { refusal } = await person.getHang(on(hang));
    expect(await join(person, hang)).toBe(refusal);
    return refusal;
  };

  expect(await reasonFor(man)).toBe('women_only');
  expect(await reasonFor(await world.member('Shy', { gender: 'undisclosed' }))).toBe('women_only');
  expect(await reasonFor(await world.member('Vir', { ...young, airlineCode: 'VIR' }))).toBe(
    'same_airline',
  );
  expect(await reasonFor(await world.member('Young', young))).toBe('age_range');
  const far = await world.member('Far', { ...nowhere, birthDate: '1996-01-06' });
  expect(await reasonFor(far)).toBe('full');
  await host.removeGuest({ params: { id: hang.id, userId: guest.id } });
  expect(await reasonFor(guest)).toBe('unavailable');
  expect(await reasonFor(far)).toBe('not_at_airport');
  await far.reportPresence({ body: { airportIata: 'LHR' } });
  expect(await reasonFor(far)).toBe('membership_required');
  world.wait(HOUR_MS);
  expect(await reasonFor(man)).toBe('started');
  await host.cancelHang(on(hang));
  expect(await reasonFor(man)).toBe('cancelled');
});

test('a seat and its thread outlive a lapsed membership', async () => {
  const bea = await world.member('Bea', { paying: false, visible: false });
  await world.buy(bea, 'monthly');
  world.wait(31 * DAY_MS - MINUTE_MS);
  const ann = await world.member();
  const hang = await world.hang(ann, {}, bea);
  world.wait(2 * MINUTE_MS);
  expect((await bea.getMe()).entitlement.active).toBe(false);
  expect((await (await world.socketOf(bea)).say(hang, 'Still coming')).body).toBe('Still coming');
  expect(await outcomeOf(bea.leaveHang(on(hang)))).toBe('ok');
  expect(await join(bea, hang)).toBe('membership_required');
});

describe('waiting for a spot', () => {
  async function fullHangWithTwoWaiting() {
    const [ann, bea, cat, dee] = await world.members('Ann', 'Bea', 'Cat', 'Dee');
    const hang = await world.hang(ann, { maxSize: 2 }, bea);
    for (const person of [cat, dee]) await person.waitForSpot(on(hang));
    return { ann, bea, cat, dee, hang };
  }

  test('the host sees how many, not who', async () => {
    const { ann, bea, cat, dee, hang } = await fullHangWithTwoWaiting();
    const seen = await ann.getHang(on(hang));
    expect(seen.waitingCount).toBe(2);
    expect(JSON.stringify(seen)).not.toMatch(new RegExp(`${cat.id}|${dee.id}|Cat|Dee`));
    expect((await bea.getHang(on(hang))).waitingCount).toBeNull();
    expect(await outcomeOf(cat.listMessages(on(hang)))).toBe('not_found');
    await dee.stopWaiting(on(hang));
    expect((await ann.getHang(on(hang))).waitingCount).toBe(1);
  });

  test('a freed seat tells them all, seats nobody, and goes to the first to tap', async () => {
    const { ann, bea, cat, dee, hang } = await fullHangWithTwoWaiting();
    await bea.leaveHang(on(hang));
    for (const person of [cat, dee]) expect(await world.noticesOf(person)).toEqual(['spot_open']);
    expect([await join(dee, hang), await join(cat, hang)]).toEqual(['ok', 'full']);
    expect(await ann.changeHang(on(hang, { body: { maxSize: 3 } }))).toMatchObject({
      spotsLeft: 1,
      waitingCount: 1,
    });
    expect(await world.noticesOf(cat)).toEqual(['spot_open']);
  });

  test('is only for those who could join a hang that is full', async () => {
    const [ann, bea] = await world.members('Ann', 'Bea');
    const hang = await world.hang(ann, { maxSize: 2, womenOnly: true });
    expect(await outcomeOf(bea.waitForSpot(on(hang)))).toBe('not_full');
    await bea.joinHang(on(hang));
    const bob = await world.member('Bob', { gender: 'man' });
    expect((await bob.getHang(on(hang))).canWait).toBe(false);
    expect(await outcomeOf(bob.waitForSpot(on(hang)))).toBe('women_only');
  });
});

describe('blocks inside a hang', () => {
  test('a host who blocks a guest removes them, and a guest who blocks the host leaves', async () => {
    const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
    const hang = await world.hang(ann, {}, bea, cat);
    await ann.block(about(bea));
    await cat.block(about(ann));
    expect((await ann.getHang(on(hang))).members).toMatchObject([{ id: ann.id }]);
    for (const person of [bea, cat])
      expect(await outcomeOf(person.getHang(on(hang)))).toBe('not_found');
  });

  test('two guests stay, unnamed to each other, and only the blocker is offered Leave', async () => {
    const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
    const hang = await world.hang(ann, {}, bea, cat);
    await bea.block(about(cat));
    const [forBea, forCat] = [await bea.getHang(on(hang)), await cat.getHang(on(hang))];
    expect([forBea.blockedGuest, forCat.blockedGuest]).toEqual([true, false]);
    expect(JSON.stringify(forBea)).not.toContain(cat.id);
    expect(JSON.stringify(forCat)).not.toContain(bea.id);
  });

  test('a block that races a join never leaves the two at one table', async () => {
    const ann = await world.member('Ann');
    const hang = await world.hang(ann, { maxSize: 12 });
    for (const guest of await world.members(...'BCDEFG')) {
      await Promise.all([join(guest, hang), ann.block(about(guest))]);
    }
    expect((await ann.getHang(on(hang))).spotsLeft).toBe(11);
  });
});
