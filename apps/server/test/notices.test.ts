import { MINUTE_MS } from '@crew-meetup/shared';
import { describe, expect, test } from 'vitest';
import { about, on } from './support/caller';
import { twoPhotos } from './support/pictures';
import { inMinutes, profileWith, useWorld } from './support/world';

const world = useWorld();
const kindsOf = async (person) => (await person.listNotices()).items.map(({ kind }) => kind);

describe('a notice is withdrawn when it stops being true', () => {
  async function spotOffered() {
    const [ann, bea, cat, dee] = await world.members('Ann', 'Bea', 'Cat', 'Dee');
    const hang = await world.hang(ann, { maxSize: 3 }, bea, dee);
    await cat.waitForSpot(on(hang));
    await bea.leaveHang(on(hang));
    expect(await world.noticesOf(cat)).toEqual(['spot_open']);
    return { ann, bea, cat, dee, hang };
  }

  test.each([
    ['the hang is full again', ({ bea, hang }) => bea.joinHang(on(hang))],
    [
      'the host says that’s everyone',
      ({ ann, hang }) => ann.changeHang(on(hang, { body: { maxSize: 2 } })),
    ],
    ['the hang is cancelled', ({ ann, hang }) => ann.cancelHang(on(hang))],
    ['the hang has started', () => world.wait(30 * MINUTE_MS)],
    ['the member takes it', ({ cat, hang }) => cat.joinHang(on(hang))],
    ['the member stops waiting', ({ cat, hang }) => cat.stopWaiting(on(hang))],
    ['a guest blocks the member', ({ cat, dee }) => dee.block(about(cat))],
    ['the member blocks the host', ({ ann, cat }) => cat.block(about(ann))],
    ['the member blocks a visible guest', ({ cat, dee }) => cat.block(about(dee))],
  ])('a free spot, when %s', async (_, change) => {
    const cast = await spotOffered();
    await change(cast);
    const { items, unread } = await cast.cat.listNotices();
    expect(items.map(({ kind }) => kind)).not.toContain('spot_open');
    expect(unread).toBe(items.length);
  });

  test('but blocking an invisible guest changes nothing, so it can’t locate them', async () => {
    const { cat, dee } = await spotOffered();
    await dee.setVisibility({ body: { visible: false } });
    await cat.block(about(dee));
    expect(await world.noticesOf(cat)).toEqual(['spot_open']);
  });

  test('a change, once the guest is out or the hang is off, and a removed guest learns nothing later', async () => {
    const [ann, bea, cat] = await world.members('Ann', 'Bea', 'Cat');
    const hang = await world.hang(ann, {}, bea, cat);
    await ann.changeHang(on(hang, { body: { areaText: 'Gate 5', startAt: inMinutes(60) } }));
    expect((await bea.listNotices()).items).toMatchObject([
      { kind: 'hang_moved' },
      { areaText: 'Gate 5' },
      {},
    ]);
    await ann.removeGuest({ params: { id: hang.id, userId: bea.id } });
    await ann.changeHang(on(hang, { body: { areaText: 'Gate 9', title: 'Without Bea' } }));
    expect(await world.noticesOf(bea)).toEqual(['hang_removed']);
    expect(JSON.stringify(await bea.listNotices())).not.toMatch(/Gate|Without/);
    await ann.cancelHang(on(hang));
    expect(await world.noticesOf(cat)).toEqual(['hang_cancelled']);
  });

  test('a review’s result, once new photos are waiting', async () => {
    const ann = await world.member();
    expect(await kindsOf(ann)).toEqual(['verification_approved']);
    const body = { profile: profileWith({ airlineCode: 'VIR' }) };
    const change = await ann.submitPhotos({ files: await twoPhotos(), body });
    expect(await kindsOf(ann)).toEqual([]);
    await world.decide(change, 'Badge unreadable');
    expect((await ann.listNotices()).items).toMatchObject([{ reason: 'Badge unreadable' }]);
    await ann.submitPhotos({ files: await twoPhotos() });
    expect(await kindsOf(ann)).toEqual([]);
  });
});

test('listing reads nothing; a cancellation stays pinned until dismissed, on every device', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  await ann.cancelHang(on(await world.hang(ann, {}, bea)));
  const tablet = await world.socketOf(bea);
  const current = () => bea.listNotices({ query: { only: 'current' } });
  const body = { ids: (await current()).items.map(({ id }) => id) };
  await ann.dismissNotices({ body });
  expect(await current()).toMatchObject({
    unread: 2,
    items: [{ pinned: true }, { pinned: false }],
  });

  await bea.readNotices({ body });
  await tablet.nth('notices_changed');
  expect(await current()).toMatchObject({ unread: 0, items: [{ kind: 'hang_cancelled' }] });
  await bea.dismissNotices({ body });
  await tablet.nth('notices_changed', 2);
  expect((await current()).items).toEqual([]);
  expect(await world.noticesOf(bea)).toEqual(['hang_cancelled']);
});

test('reading a thread to its end reads the notices that it has lines for', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const hang = await world.hang(ann, {}, bea);
  await ann.changeHang(on(hang, { body: { startAt: inMinutes(60) } }));
  const noticeAfterReading = async (seq) => {
    await bea.setReadMark(on(hang, { body: { seq } }));
    return (await bea.listNotices()).items[0];
  };
  expect((await noticeAfterReading(1)).readAt).toBeNull();
  expect(await noticeAfterReading(2)).toMatchObject({ readAt: inMinutes(0), pinned: true });
});
