import { aTip, button, expect, expectAccessible, signIn, test } from './support';

const WIFI_LOGIN = { status: 401, contentType: 'text/html', body: '<h1>Hotel Wi-Fi</h1>' };
const isApi = ({ pathname }) => !pathname.startsWith('/app');

async function openBase({ open, accounts }) {
  const ben = await accounts.member({ displayName: 'Ben Ode' });
  await ben.api.createPost(aTip());
  const page = await open(await accounts.member(), { path: '/settings' });
  await page.getByRole('tab', { name: 'Base' }).click();
  await expect(button(page, /Quiet room/)).toBeVisible();
  return { page, ben };
}

async function expectSavedFeed(page) {
  await expect(page.getByText(/Offline · Last updated/).filter({ visible: true })).toBeVisible();
  await expect(button(page, /Quiet room/)).toBeVisible();
  await expect(button(page, 'New Post')).toBeDisabled();
}

async function expectRecovery(page) {
  await expect(button(page, /Posted meanwhile/)).toBeVisible();
  await expect(page.getByText(/Last updated/)).toHaveCount(0);
  await expect(button(page, 'New Post')).toBeEnabled();
}

test('acceptance 11: offline, Base shows saved posts and New Post is disabled', async ({
  open,
  accounts,
}) => {
  const { page, ben } = await openBase({ open, accounts });
  await page.getByRole('tab', { name: 'Settings' }).click();
  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Base' }).click();
  await expectSavedFeed(page);
  await expectAccessible(page);
  await button(page, 'New Post').click({ force: true });
  await expect(page.getByText('You’re offline. Try again once you’re connected.')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/base$/);

  await ben.api.createPost(aTip({ title: 'Posted meanwhile' }));
  await page.context().setOffline(false);
  await expectRecovery(page);
});

test('an unreachable server counts as offline, and the app recovers by itself', async ({
  open,
  accounts,
  server,
}) => {
  const { page, ben } = await openBase({ open, accounts });
  await server.stop();
  await expectSavedFeed(page);
  await page.getByRole('radio', { name: 'Questions' }).click();
  await expect(page.getByRole('alert')).toContainText('This will load by itself');

  await page.route(isApi, (route) => route.abort());
  await server.start();
  await ben.api.createPost(aTip({ type: 'question', title: 'Posted meanwhile' }));
  await page.unroute(isApi);
  await expectRecovery(page);
});

test('a Wi-Fi login page counts as offline, also at launch, and signs nobody out', async ({
  open,
  accounts,
}) => {
  const { page, ben } = await openBase({ open, accounts });
  await expect
    .poll(() => page.evaluate(() => JSON.stringify(localStorage)))
    .toContain('Quiet room');
  await page.route(isApi, (route) => route.fulfill(WIFI_LOGIN));
  await page.reload();
  await expectSavedFeed(page);

  await ben.api.createPost(aTip({ title: 'Posted meanwhile' }));
  await page.unroute(isApi);
  await expectRecovery(page);
});

test('a form that is open keeps its draft through an outage', async ({ open, accounts }) => {
  const page = await open(await accounts.member(), { path: '/posts/new' });
  await page.getByRole('textbox', { name: 'Title' }).fill('48 hours in Osaka');
  await page.getByRole('textbox', { name: 'Text' }).fill('Start at Kuromon market.');
  await page.context().setOffline(true);
  await expect(button(page, 'Post')).toBeDisabled();
  await page.context().setOffline(false);
  await button(page, 'Post').click();
  await expect(page.getByRole('heading', { name: '48 hours in Osaka' })).toBeVisible();
});

test('the last person’s data: nothing of A’s shows for B, offline', async ({
  open,
  accounts,
  server,
}) => {
  const a = await accounts.member({ displayName: 'Zelda Quist' });
  await a.api.createPost(aTip());
  const b = await accounts.member({ displayName: 'Ben Ode', homeBaseIata: 'FRA' });
  const page = await open(a, { path: '/base' });
  await button(page, 'New Post').click();
  await page.getByRole('textbox', { name: 'Title' }).fill('Unsent thoughts');
  await button(page, 'Back').click();
  await expect(button(page, /Quiet room/)).toBeVisible();
  const disk = () => page.evaluate(() => JSON.stringify(localStorage));
  const ofA = /Zelda|Quiet room|Unsent thoughts/;
  await expect.poll(disk).toMatch(/Unsent thoughts/);

  await page.getByRole('tab', { name: 'Settings' }).click();
  await button(page, /^Sign out(?! of)/).click();
  await button(page.getByRole('dialog'), 'Sign out').click();
  await signIn(page, server, b.email);
  await page.getByRole('tab', { name: 'Settings' }).click();
  await expect(page.getByText('Ben Ode')).toBeVisible();

  await page.context().setOffline(true);
  await page.getByRole('tab', { name: 'Base' }).click();
  await expect(page.getByRole('alert')).toContainText('This will load by itself');
  expect(await page.locator('body').textContent()).not.toMatch(ofA);
  expect(await disk()).not.toMatch(ofA);
});

test('a screen that was never visited opens offline', async ({ open, accounts }) => {
  const page = await open(await accounts.member(), { path: '/settings' });
  await expect(button(page, 'Safety guide')).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'Safety guide').click();
  await expect(page.getByText('Meeting in person')).toBeVisible();
});

test('what was read stays readable offline, and a hidden post comes back under no filter', async ({
  open,
  accounts,
}) => {
  const { page, ben } = await openBase({ open, accounts });
  const hidden = await ben.api.createPost(aTip({ title: 'Cheap watches' }));
  await ben.api.createPost(aTip({ type: 'question', title: 'Where to park?' }));
  await page.getByRole('radio', { name: 'Tips' }).click();
  await expect(button(page, /Cheap watches/)).toBeVisible();
  await (await accounts.staff()).api.hideContent({ params: { targetType: 'post', id: hidden.id } });
  await page.getByRole('radio', { name: 'All' }).click();
  await button(page, /Where to park/).click();
  await page.getByRole('textbox', { name: 'Add a comment' }).fill('Car park N1');
  await button(page, 'Send comment').click();
  await expect(button(page, 'Delete comment')).toBeVisible();

  await page.route(isApi, (route) => route.abort());
  await page.reload();
  await expect(page.getByText('Car park N1')).toBeVisible();
  await page.goto('/app/base');
  await page.getByRole('radio', { name: 'Tips' }).click();
  await expect(button(page, /Quiet room|Cheap watches|Where to park/)).toHaveText([/Quiet room/]);
  await page.getByRole('radio', { name: 'Questions' }).click();
  await expect(button(page, /Quiet room|Where to park/)).toHaveText([/Where to park/]);
});
