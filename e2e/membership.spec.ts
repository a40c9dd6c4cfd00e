import { button, expect, expectAccessible, test } from './support';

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

test('Restore finishes a purchase whose reply was lost, and it counts once', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member({ membership: false });
  const page = await open(ana, { path: '/membership' });
  const loseReply = (route) => route.fetch().then(() => route.abort());
  await page.route('**/purchases', loseReply, { times: 1 });
  await button(page, /^Buy Monthly/).click();
  await expect(page.getByText(/Can’t reach Crew Meetup/)).toBeVisible();
  const { entitlement } = await ana.api.getMe();

  await page.reload();
  const sentAgain = page.waitForResponse('**/purchases');
  await button(page, 'Restore purchases').click();
  await sentAgain;
  await expect(page.getByText('Your membership is restored.')).toBeVisible();
  expect((await ana.api.getMe()).entitlement).toEqual(entitlement);
});
