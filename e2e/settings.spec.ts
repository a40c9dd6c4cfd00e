import { aTip, button, expect, expectAccessible, test } from './support';

test('Settings save their switches and lead to the guide and About', async ({ open, accounts }) => {
  const ana = await accounts.member();
  const page = await open(ana, { path: '/settings' });
  await page.getByRole('switch', { name: /Visible by default/ }).click();
  await expect(page.getByText('Each new airport starts invisible.')).toBeVisible();
  await expect.poll(async () => (await ana.api.getMe()).visibleByDefault).toBe(false);
  await expectAccessible(page);

  for (const [row, text] of [
    ['Safety guide', 'Meet somewhere public'],
    ['About', 'Independent of every airline'],
    ['Blocked people', 'You haven’t blocked anyone'],
    ['Notifications', 'Tell me about'],
  ]) {
    await button(page, row).click();
    await expect(page.getByText(text)).toBeVisible();
    await expectAccessible(page);
    await button(page, 'Back').click();
  }

  await button(page, 'Notifications').click();
  await page.getByRole('switch', { name: /Free spots/ }).click();
  await expect.poll(async () => (await ana.api.getMe()).notifications.spots).toBe(false);
});

test('an applicant reaches Settings and Safety, and no member’s screen', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.applicant(), { path: '/account' });
  await expect(page.getByText('In review')).toBeVisible();
  await expect(button(page, /^Membership/)).toBeHidden();
  await button(page, 'Safety guide').click();
  await expect(page.getByText('Meeting in person')).toBeVisible();
  await page.goto('/app/membership');
  await expect(page).toHaveURL(/\/app\/verification$/);
});

test('staff suspend a member, who is shut out live, and lift it again', async ({
  open,
  accounts,
}) => {
  const [ana, ben] = [await accounts.member(), await accounts.member({ displayName: 'Ben Ode' })];
  await ben.api.createPost(aTip());
  const page = await open(ben, { path: '/base' });
  await expect(button(page, /Quiet room/)).toBeVisible();
  await ana.api.createReport({ body: { targetType: 'user', targetId: ben.id, reason: 'unsafe' } });

  const staff = await open(await accounts.staff(), { path: '/staff/reports' });
  await button(staff, 'Suspend').click();
  await button(staff.getByRole('dialog', { name: 'Suspend Ben Ode?' }), 'Suspend').click();
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await expect(page.getByText('Quiet room')).toHaveCount(0);
  expect((await ana.api.listPosts()).items).toEqual([]);

  await staff.goto('/app/staff/suspensions');
  await expect(staff.getByText('Ben Ode')).toBeVisible();
  await expectAccessible(staff);
  await button(staff, 'Lift the suspension of Ben Ode').click();
  await button(staff, 'Lift suspension').click();
  await expect(staff.getByText('Nobody is suspended')).toBeVisible();
  await page.getByRole('tab', { name: 'Base' }).click();
  await expect(button(page, /Quiet room/)).toBeVisible();
});
