import { button, expect, expectAccessible, retryButton, test } from './support';
import { failOnce } from './support/faults';

test('acceptance 9: Founding shows as sold out at the cap, and the other plans stay', async ({
  open,
  accounts,
}) => {
  const staff = await open(await accounts.staff(), { path: '/staff/founding' });
  await staff.getByRole('textbox', { name: 'Cap' }).fill('1');
  await button(staff, 'Save').click();
  await expect(staff.getByText('0 of 1 sold')).toBeVisible();
  await expectAccessible(staff);

  const first = await open(await accounts.member({ membership: false }), { path: '/membership' });
  await first.getByRole('radio', { name: /Founding Member.*1 spot left/ }).click();
  await button(first, /^Buy Founding Member/).click();
  await expect(first.getByText('Your membership is active.')).toBeVisible();

  const late = await accounts.member({ membership: false });
  const page = await open(late, { path: '/membership' });
  await expect(page.getByRole('radio', { name: /Founding Member.*Sold out/ })).toBeDisabled();
  await expect(page.getByRole('radio', { name: /^Monthly/ })).toBeEnabled();
  await expectAccessible(page);
  await page.getByRole('radio', { name: /^Annual/ }).click();
  await button(page, /^Buy Annual/).click();
  await expect(page.getByText('Your membership is active.')).toBeVisible();
  expect((await late.api.getMe()).entitlement).toMatchObject({ plan: 'annual', active: true });
});

test('a Founding purchase that completes after the cap still activates', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member({ membership: false });
  const page = await open(ana, { path: '/membership' });
  await page.route('**/purchases', async (route) => {
    await (await accounts.staff()).api.setFoundingCap({ body: { cap: 0 } });
    await route.continue();
  });
  await page.getByRole('radio', { name: /^Founding Member/ }).click();
  await button(page, /^Buy Founding Member/).click();
  await expect(page.getByText('Your membership is active.')).toBeVisible();
  expect((await ana.api.getMe()).entitlement).toMatchObject({ plan: 'founding', active: true });
});

test('a cancelled or failed purchase grants nothing; a completed one leads back', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member({ membership: false });
  const page = await open(ana, { path: '/base' });
  await button(page, 'New Post').click();
  await expect(page.getByText('No payment is taken')).toBeVisible();
  await button(page, 'Try a purchase that doesn’t complete').click();
  for (const [outcome, said] of [
    ['Is cancelled', /^Purchase cancelled/],
    ['Fails', /didn’t go through/],
  ]) {
    await page.getByRole('radio', { name: outcome }).click();
    await button(page, /^Buy Monthly/).click();
    await expect(page.getByText(said)).toBeVisible();
  }
  await button(page, 'Restore purchases').click();
  await expect(page.getByText(/no current membership to restore/)).toBeVisible();
  expect((await ana.api.getMe()).entitlement.active).toBe(false);

  await page.getByRole('radio', { name: 'Completes' }).click();
  await button(page, /^Buy Monthly/).click();
  await expect(page).toHaveURL(/\/app\/base$/);
  await button(page, 'New Post').click();
  await expect(page.getByRole('textbox', { name: 'Title' })).toBeVisible();
});

test('a purchase whose reply was lost counts once, through Retry and Restore', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member({ membership: false });
  const page = await open(ana, { path: '/membership' });
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/purchases', loseReply, { times: 2 });
  await button(page, /^Buy Monthly/).click();
  await expect(page.getByText(/Can’t reach Crew Meetup/)).toBeVisible();
  const { entitlement } = await ana.api.getMe();
  const lostAgain = page.waitForEvent('requestfailed');
  await retryButton(page).click();
  await lostAgain;

  await page.reload();
  await button(page, 'Restore purchases').click();
  await expect(page.getByText('Your membership is restored.')).toBeVisible();
  expect((await ana.api.getMe()).entitlement).toEqual(entitlement);
});

test('a failed Monthly is added neither by its old toast nor by Restore, once Annual is bought', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member({ membership: false });
  const [page, tablet] = [
    await open(ana, { path: '/membership' }),
    await open(ana, { path: '/membership' }),
  ];
  for (const device of [tablet, page]) {
    await failOnce(device, '/purchases');
    await button(device, /^Buy Monthly/).click();
    await expect(button(device, 'Retry')).toBeVisible();
  }
  await page.getByRole('radio', { name: /^Annual/ }).click();
  await button(page, /^Buy Annual/).dblclick();
  await expect(page.getByText('Your membership is active.')).toBeVisible();
  expect(await button(page, 'Retry').count()).toBe(0);
  const { entitlement } = await ana.api.getMe();
  expect(Date.parse(entitlement.expiresAt) - Date.now()).toBeLessThan(367 * 86_400_000);

  await page.goto('/app/membership');
  for (const device of [page, tablet]) {
    await button(device, 'Restore purchases').click();
    await expect(device.getByText('Your membership is restored.')).toBeVisible();
  }
  expect((await ana.api.getMe()).entitlement).toEqual({ ...entitlement, plan: 'annual' });
});

test('a screen left open doesn’t sell Founding after the cap, while a founder can renew', async ({
  open,
  accounts,
}) => {
  const [ana, late] = [
    await accounts.member({ membership: false }),
    await accounts.member({ membership: false }),
  ];
  await (await accounts.staff()).api.setFoundingCap({ body: { cap: 1 } });
  const page = await open(late, { path: '/membership' });
  await page.getByRole('radio', { name: /Founding Member.*1 spot left/ }).click();
  const { expiresAt } = await ana.api.recordPurchase({
    body: { plan: 'founding', store: 'local', transactionId: 'first' },
  });
  await button(page, /^Buy Founding Member/).click();
  await expect(page.getByText(/last Founding spot has just gone/)).toBeVisible();
  await expect(page.getByRole('radio', { name: /Founding Member.*Sold out/ })).toBeDisabled();
  expect((await late.api.getMe()).entitlement.active).toBe(false);

  const founder = await open(ana, { path: '/membership' });
  await expect(
    founder.getByRole('radio', { name: /Founding Member.*Yours to renew/ }),
  ).toBeChecked();
  await button(founder, /^Buy Founding Member/).click();
  await expect(founder.getByText('Your membership is active.')).toBeVisible();
  const { entitlement } = await ana.api.getMe();
  expect([entitlement.plan, entitlement.expiresAt > expiresAt]).toEqual(['founding', true]);
});
