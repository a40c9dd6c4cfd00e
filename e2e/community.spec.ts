import { aTip, button, expect, expectAccessible, test } from './support';

test('a member posts, and another at the base reads it and comments', async ({
  open,
  accounts,
}) => {
  const ana = await open(await accounts.member(), { path: '/base' });
  await expect(ana.getByText('Be the first to post for your base')).toBeVisible();
  await expectAccessible(ana);
  await button(ana, 'New Post').click();
  await ana.getByRole('radio', { name: 'Question', exact: true }).click();
  await ana.getByRole('textbox', { name: 'Title' }).fill('Where do you park? <b>🚗</b>');
  await ana.getByRole('textbox', { name: 'Text' }).fill('Early report tomorrow.');
  await expectAccessible(ana);
  await button(ana, 'Post').click();
  await expect(ana.getByRole('heading', { name: 'Where do you park? <b>🚗</b>' })).toBeVisible();
  await expect(button(ana, 'Report post')).toBeHidden();

  const ben = await open(await accounts.member({ displayName: 'Ben Ode' }), { path: '/base' });
  await ben.getByRole('radio', { name: 'Tips' }).click();
  await expect(ben.getByText('No tips yet')).toBeVisible();
  await ben.getByRole('radio', { name: 'Questions' }).click();
  await expect(button(ben, /Where do you park/)).toBeVisible();
  await expectAccessible(ben);
  await button(ben, /Where do you park/).click();
  await ben.getByRole('textbox', { name: 'Add a comment' }).fill('Staff car park N1.');
  await button(ben, 'Send comment').click();
  await expect(ben.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('');
  await expect(ben.getByText('Staff car park N1.')).toBeVisible();
  await expectAccessible(ben);

  await button(ana, 'Back').click();
  await expect(button(ana, /Where do you park.*1 comment/)).toBeVisible();
});

test('a long feed pages, and a comment after a long discussion shows', async ({
  open,
  accounts,
}) => {
  const authors = [await accounts.member(), await accounts.member(), await accounts.member()];
  const { id } = await authors[0].api.createPost(aTip({ title: 'The oldest post' }));
  for (let number = 0; number < 55; number += 1) {
    const { api } = authors[number % authors.length];
    await api.createPost(aTip({ title: `Tip ${number}` }));
    await api.createComment({ params: { id }, body: { body: `Comment ${number}` } });
  }
  const page = await open(authors[1], { path: '/base' });
  await button(page, /Tip 54/).hover();
  await expect(async () => {
    await page.mouse.wheel(0, 2000);
    await expect(page.getByText('The oldest post')).toBeInViewport({ timeout: 200 });
  }).toPass();

  await page.getByText('The oldest post').click();
  await expect(page.getByText('Comment 0')).toBeVisible();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('The last word');
  await button(page, 'Send comment').click();
  await expect(page.getByRole('textbox', { name: 'Add a comment' })).toHaveValue('');
  await expect(page.getByText('The last word')).toBeInViewport();

  await button(page, 'Back').click();
  await expect(button(page, /The oldest post.*56 comments/)).toBeInViewport();
});

test('acceptance 10: a reported post that staff hide leaves the feed', async ({
  open,
  accounts,
}) => {
  const ben = await accounts.member({ displayName: 'Ben Ode' });
  await ben.api.createPost(aTip({ title: 'Cheap watches' }));
  const staff = await open(await accounts.staff(), { path: '/staff/reports' });
  await expect(staff.getByText('No open reports')).toBeVisible();

  const ana = await open(await accounts.member(), { path: '/base' });
  await button(ana, /Cheap watches/).click();
  await button(ana, 'Report post').click();
  await ana.getByRole('radio', { name: 'Spam' }).click();
  await ana.getByRole('textbox', { name: /What happened/ }).fill('He sells these everywhere');
  await expectAccessible(ana);
  await button(ana, 'Send report').click();
  await expect(ana.getByText(/^Report sent/)).toBeVisible();

  for (const text of ['Cheap watches', 'By Ben Ode', 'He sells these everywhere']) {
    await expect(staff.getByText(text)).toBeVisible();
  }
  await expect(staff.getByText('Ana')).toBeHidden();
  await expectAccessible(staff);
  await button(staff, 'Hide').click();
  await button(staff.getByRole('dialog'), 'Hide').click();
  await expect(staff.getByText('No open reports')).toBeVisible();

  await ana.reload();
  await expect(ana.getByText('This isn’t available')).toBeVisible();
  await ana.goto('/app/base');
  await expect(ana.getByText('Be the first to post for your base')).toBeVisible();
});

test('acceptance 12: a deleted account’s post is by “Former member”', async ({
  open,
  accounts,
}) => {
  const ben = await accounts.member({ displayName: 'Ben Ode' });
  const { id } = await ben.api.createPost(aTip());
  await ben.api.createComment({ params: { id }, body: { body: 'Still open in 2027.' } });

  const leaving = await open(ben, { path: '/settings' });
  await button(leaving, 'Delete account').click();
  await expect(leaving.getByText('Store billing continues')).toBeVisible();
  await button(leaving, 'Delete my account').click();
  await expect(leaving.getByRole('alert')).toHaveText('Type DELETE to confirm');
  await expectAccessible(leaving);
  await leaving.getByRole('textbox').fill('DELETE');
  await button(leaving, 'Delete my account').click();
  await expect(button(leaving, 'Continue with email')).toBeVisible();
  await expect(ben.api.getMe()).rejects.toThrow('no_session');

  const ana = await open(await accounts.member(), { path: '/base' });
  await button(ana, /Former member.*Quiet room/).click();
  await expect(ana.getByText('Still open in 2027.')).toBeVisible();
  await expect(ana.getByText('Former member').filter({ visible: true })).toHaveCount(2);
  await expect(ana.getByText('Ben')).toHaveCount(0);
});

test('blocking an author hides their posts until they are unblocked', async ({
  open,
  accounts,
}) => {
  await (
    await accounts.member({ displayName: 'Ben Ode', airlineCode: 'DLH' })
  ).api.createPost(aTip());
  const page = await open(await accounts.member(), { path: '/base' });
  await button(page, /Quiet room/).click();
  await button(page, /^Ben/).click();
  const profile = page.getByRole('dialog', { name: 'Crew profile' });
  await expect(profile.getByText('Lufthansa')).toBeVisible();
  await expect(profile.getByRole('button')).toHaveText(['', 'Report', 'Block']);
  await expectAccessible(page);
  await button(profile, 'Block').click();
  await button(page.getByRole('dialog', { name: 'Block Ben?' }), 'Block').click();
  await expect(page.getByText('Be the first to post for your base')).toBeVisible();

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, 'Blocked people').click();
  await button(page, 'Unblock Ben').click();
  await expectAccessible(page);
  await button(page.getByRole('dialog'), 'Unblock').click();
  await expect(page.getByText('You haven’t blocked anyone')).toBeVisible();
  await button(page, 'Back').click();
  await page.getByRole('tab', { name: 'Base' }).click();
  await expect(button(page, /Quiet room/)).toBeVisible();
});

test('blocked but listed: after A blocks B, each sees only C, who sees both', async ({
  open,
  accounts,
}) => {
  const pages = [];
  for (const displayName of ['Ana Silva', 'Ben Ode', 'Cleo Marsh']) {
    pages.push(await open(await accounts.member({ displayName })));
  }
  const [a, b, c] = pages;
  const crewOn = (page) => button(page, /^(Ana|Ben|Cleo)\b/);
  for (const page of pages) await expect(crewOn(page)).toHaveCount(2);

  await button(a, /^Ben/).click();
  await button(a, 'Block').click();
  await button(a.getByRole('dialog', { name: 'Block Ben?' }), 'Block').click();
  await expect(a.getByText(/^Ben is blocked/)).toBeVisible();
  for (const page of [a, b]) {
    await expect(crewOn(page)).toHaveText([/Cleo/]);
    await expect(page.getByText(/^1 crew/i)).toBeVisible();
  }
  await expect(crewOn(c)).toHaveCount(2);
});
