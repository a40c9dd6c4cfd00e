import { DAY_MS, defaultNoticeSwitches } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { on, outcomeOf } from './support/caller';
import { useWorld } from './support/world';

const world = useWorld();
const unpaid = (name) => world.member(name, { paying: false, visible: false });

test('a month runs out, and hosting with it', async () => {
  const ann = await unpaid('Ann');
  await expect(world.hang(ann)).rejects.toMatchObject({ status: 402 });
  expect(await world.buy(ann, 'monthly')).toEqual({
    plan: 'monthly',
    active: true,
    expiresAt: '2027-02-06T12:00:00.000Z',
  });
  expect(await outcomeOf(world.hang(ann))).toBe('ok');
  world.wait(31 * DAY_MS);
  expect(await outcomeOf(world.hang(ann))).toBe('membership_required');
});

test('a purchase counts once and belongs to one account, and a new one adds to the time left', async () => {
  const [ann, bea] = [await unpaid('Ann'), await unpaid('Bea')];
  const repeats = await Promise.all([1, 2, 3].map(() => world.buy(ann, 'founding', 'receipt')));
  expect(new Set(repeats.map(({ expiresAt }) => expiresAt))).toEqual(
    new Set(['2028-01-06T12:00:00.000Z']),
  );
  expect(await outcomeOf(world.buy(bea, 'founding', 'receipt'))).toBe('purchase_claimed');
  expect((await world.buy(ann, 'founding')).expiresAt).toBe('2029-01-06T12:00:00.000Z');
  expect((await bea.getPlans()).foundingLeft).toBe(499);
});

test('at the cap Founding is off the list, yet a purchase under way still activates', async () => {
  const [ann, bea] = [await unpaid('Ann'), await unpaid('Bea')];
  const rita = await world.staff();
  await rita.setFoundingCap({ body: { cap: 1 } });
  await world.buy(ann, 'founding');
  expect(await bea.getPlans()).toEqual({ plans: ['monthly', 'annual'], foundingLeft: 0 });
  expect(await world.buy(bea, 'founding')).toMatchObject({ plan: 'founding', active: true });
  expect(await rita.getFounding()).toEqual({ cap: 1, sold: 2, foundingLeft: 0 });
});

test('a founder keeps the title while paid for, and can renew when it is sold out', async () => {
  const ann = await unpaid('Ann');
  await (await world.staff()).setFoundingCap({ body: { cap: 1 } });
  await world.buy(ann, 'founding');
  expect(await world.buy(ann, 'monthly')).toEqual({
    plan: 'founding',
    active: true,
    expiresAt: '2028-02-06T12:00:00.000Z',
  });
  expect(await ann.getPlans()).toEqual({
    plans: ['monthly', 'annual', 'founding'],
    foundingLeft: 0,
  });

  await world.sql('update users set plan_expires_at = $1', [new Date().toISOString()]);
  expect((await ann.getPlans()).plans).toEqual(['monthly', 'annual']);
  expect((await world.buy(ann, 'monthly')).plan).toBe('monthly');
});

test('notices are kept whatever the switches say, marked read by their owner only, and expire', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  expect((await bea.setNoticeSwitches({ body: { hangs: false } })).notifications).toEqual({
    ...defaultNoticeSwitches,
    hangs: false,
  });
  await ann.cancelHang(on(await world.hang(ann, {}, bea)));
  const latest = async () => (await bea.listNotices()).items[0];
  const body = { ids: [(await latest()).id] };
  await ann.readNotices({ body });
  expect(await latest()).toMatchObject({
    kind: 'hang_cancelled',
    hangTitle: 'Coffee',
    readAt: null,
  });
  await bea.readNotices({ body });
  expect((await latest()).readAt).not.toBeNull();
  world.wait(30 * DAY_MS);
  await world.sweep();
  expect(await latest()).toBeUndefined();
});
