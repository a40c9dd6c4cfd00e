import { aTip, button, expect, retryButton, test } from './support';
import { BEN, loseReply, words } from './support/hangs';

test('a post, a comment and a block made on one device show on another that is open', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const ben = await accounts.member({ ...BEN, homeBaseIata: 'LHR' });
  const his = await ben.api.createPost(aTip());
  const tablet = await open(ana, { path: '/base' });
  await expect(button(tablet, /Quiet room.*No comments/)).toBeVisible();

  await ana.api.createComment({ params: his, body: { body: 'Thanks' } });
  await expect(button(tablet, /Quiet room.*1 comment/)).toBeVisible();
  const hers = await ana.api.createPost(aTip({ title: 'Lockers' }));
  await expect(button(tablet, /Lockers/)).toBeVisible();
  await ana.api.deletePost({ params: hers });
  await expect(button(tablet, /Lockers/)).toBeHidden();
  await ana.api.block({ params: { userId: ben.id } });
  await expect(button(tablet, /Quiet room/)).toBeHidden();
  await ana.api.unblock({ params: { userId: ben.id } });
  await expect(button(tablet, /Quiet room/)).toBeVisible();
});

test('a form shows what was saved though the reply was lost: the start to keep, and no unsent draft', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const hang = await ana.host();
  const moved = new Date(Date.parse(hang.startAt) + 15 * 60_000);
  const time = moved.toLocaleTimeString('en-GB', { timeStyle: 'short', timeZone: 'Europe/London' });
  const page = await open(ana, { path: `/hangs/${hang.id}/edit` });
  await page.getByRole('radio', { name: '+15 min' }).click();
  await page.route(`**/hangs/${hang.id}`, async (route) => {
    if (route.request().method() === 'GET') return route.fallback();
    await route.fetch();
    await route.abort();
  });
  await button(page, 'Save changes').click();
  await expect(page.getByRole('radio', { name: `Keep ${time}` })).toBeChecked();
  await page.unrouteAll({ behavior: 'wait' });
  await button(page, 'Save changes').click();
  await expect(page).not.toHaveURL(/edit$/);
  expect((await ana.api.getHang({ params: hang })).startAt).toBe(moved.toISOString());

  await page.goto('/app/account/profile');
  await page.getByRole('radio', { name: 'Pilot' }).click();
  await loseReply(page, '**/me/profile');
  await button(page, 'Save').click();
  await expect(retryButton(page)).toBeVisible();
  await page.goto('/app/settings');
  await expect(words(page, /Pilot/)).toBeVisible();
  await button(page, /Edit profile/).click();
  await expect(page.getByRole('radio', { name: 'Pilot' })).toBeChecked();
  await expect(button(page, 'Discard')).toBeHidden();
});
