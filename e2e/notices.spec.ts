import { HOUR_MS } from '@crew-meetup/shared';
import { button, expect, positionAt, test } from './support';
import { BEN, CLEO, resume, setInForeground, TITLE, words } from './support/hangs';

const pin = (page, name) => page.getByRole('group', { name, exact: true });
const unreadOf = async ({ api }) => (await api.listNotices()).unread;
const CANCELLED = `“${TITLE}” was cancelled.`;
const SPOT = `A spot opened in “${TITLE}”.`;

test('of many waiting notices only those seen are read, and a cancellation stays until dismissed', async ({
  accounts,
  open,
}) => {
  const [ana, ben, cleo] = [
    await accounts.member(),
    await accounts.member(BEN),
    await accounts.member(CLEO),
  ];
  const cancelled = await ben.host();
  await ana.join(cancelled);
  await ben.api.cancelHang({ params: cancelled });
  for (const title of ['Ramen', 'Easy 5k']) {
    const hang = await ana.host({ title });
    for (const guest of [ben, cleo]) {
      await guest.join(hang);
      await guest.api.leaveHang({ params: hang });
    }
  }

  // The cancellation is the oldest of nine, far below the fold.
  const page = await open(ana, { path: '/notices', viewport: { width: 360, height: 640 } });
  await expect(words(page, 'Cleo left “Easy 5k”.')).toBeVisible();
  await expect.poll(() => unreadOf(ana)).toBeLessThan(9);
  expect((await ana.api.listNotices()).items[8]).toMatchObject({
    kind: 'hang_cancelled',
    readAt: null,
  });

  await page.goto('/app/');
  await expect(pin(page, CANCELLED)).toBeVisible();
  await expect.poll(async () => (await ana.api.listNotices()).items[8].readAt).not.toBeNull();
  await button(page, `Notices, ${await unreadOf(ana)} unread`).click();
  await words(page, 'Cleo left “Easy 5k”.').hover();
  await page.mouse.wheel(0, 2000);
  await expect.poll(() => unreadOf(ana)).toBe(0);
  await button(page, 'Back').click();
  await expect(button(page, 'Notices')).toBeVisible();

  const tablet = await open(ana);
  await expect(pin(tablet, CANCELLED)).toBeVisible();
  await button(pin(page, CANCELLED), 'Dismiss').click();
  for (const device of [page, tablet]) await expect(pin(device, CANCELLED)).toBeHidden();
});

test('a free spot shows only while it is free, says when you are too far, and can be taken', async ({
  accounts,
  open,
}) => {
  const [ana, ben, cleo] = [
    await accounts.member(),
    await accounts.member(BEN),
    await accounts.member(CLEO),
  ];
  const hang = await ben.host({ maxSize: 2 });
  await cleo.join(hang);
  await ana.api.waitForSpot({ params: hang });
  await cleo.api.leaveHang({ params: hang });
  const page = await open(ana, { at: null });
  await expect(pin(page, SPOT)).toContainText('You’d have to be back at LHR');
  await expect(button(pin(page, SPOT), 'Join')).toBeHidden();

  await cleo.join(hang);
  await expect(words(page, SPOT)).toBeHidden();
  await expect(button(page, 'Notices')).toBeVisible();

  await page.context().setGeolocation(positionAt('LHR'));
  await resume(page);
  await cleo.api.leaveHang({ params: hang });
  await button(pin(page, SPOT), 'Join').dblclick();
  await expect(words(page, SPOT)).toBeHidden();
  expect((await ben.api.getHang({ params: hang })).guestNames).toEqual(['Ana']);
});

test('a change waits unread in a pocket, a double tap dismisses one, and a guest leaves from it', async ({
  accounts,
  open,
}) => {
  const [ana, ben] = [await accounts.member(), await accounts.member(BEN)];
  const hang = await ben.host();
  await ana.join(hang);
  const page = await open(ana);
  await expect(button(page, 'Notices')).toBeVisible();
  await setInForeground(page, false);
  const startAt = new Date(Date.now() + 3 * HOUR_MS).toISOString();
  await ben.api.changeHang({ params: hang, body: { startAt, areaText: 'Gate 5' } });
  await page.waitForTimeout(2_000);
  expect(await unreadOf(ana)).toBe(2);
  await setInForeground(page, true);

  const [moved, newArea] = ['time', 'meeting area'].map((what) =>
    pin(page, `“${TITLE}” has a new ${what}.`),
  );
  await expect(moved).toContainText(/Now: \w+ \d\d:\d\d\sWas: \w+ \d\d:\d\d/);
  await expect(newArea).toContainText('Gate 5');
  await button(moved, 'Dismiss').dblclick();
  await expect(moved).toBeHidden();

  await button(newArea, 'Leave').click();
  await button(page.getByRole('dialog'), /^Leave/).click();
  await expect(newArea).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  expect((await ben.api.getHang({ params: hang })).guestNames).toEqual([]);
});
