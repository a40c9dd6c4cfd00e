import { expect, expectAccessible, positionAt, test } from './support';

const crewSeenBy = async ({ api }) =>
  (await api.getHome({ airport: 'LHR' })).crew.map(({ firstName }) => firstName);

test('approval opens Home by itself', async ({ open, accounts }) => {
  const applicant = await accounts.applicant();
  const page = await open(applicant, { path: '/base' });
  await expect(page).toHaveURL(/\/app\/verification$/);

  const { api } = await accounts.staff();
  await api.decide({ params: { id: applicant.verificationId }, body: { state: 'approved' } });
  await expect(page).toHaveURL(/\/app\/?$/);
  await expect(page.getByRole('tab', { name: 'My Hangs' })).toBeVisible();
});

test('a deep link survives a reload, and a dead session leads to Welcome', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const hang = await ana.host();
  const page = await open(ana, { path: `/hangs/${hang.id}` });
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await page.reload();
  await expect(page.getByRole('button', { name: 'Back' })).toBeVisible();
  await expect(page).toHaveURL(new RegExp(`/hangs/${hang.id}$`));

  await ana.api.signOut();
  await expect(page.getByRole('button', { name: 'Continue with email' })).toBeVisible();
});

test('the device reports its airport and its leaving, never a coordinate', async ({
  open,
  accounts,
}) => {
  const ben = await accounts.member({ displayName: 'Ben Ode' });
  const page = await open(await accounts.member({ at: null }), { at: 'LHR' });
  const sent = [];
  page.on('request', (request) => sent.push(request.url(), request.postData(), request.headers()));
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(payload)));
  await page.reload();
  await expect.poll(() => crewSeenBy(ben)).toEqual(['Ana']);
  await expect.poll(() => JSON.stringify(sent)).toContain('LHR');

  await page.context().setGeolocation(positionAt(null));
  await page.reload();
  await expect.poll(() => crewSeenBy(ben)).toEqual([]);
  expect(JSON.stringify(sent)).not.toMatch(/51\.[45]|-0\.[14]\d/);
});

test('a notice sent while the server was out of reach arrives afterwards', async ({
  open,
  accounts,
  server,
}) => {
  const [host, guest] = [await accounts.member(), await accounts.member()];
  const hang = await host.host({ title: 'Ramen' });
  await guest.join(hang);
  const page = await open(guest);
  await expect(page.getByRole('tab', { name: 'My Hangs' })).toBeVisible();

  await page.context().setOffline(true);
  await server.restart();
  await host.api.cancelHang({ params: { id: hang.id } });
  await page.context().setOffline(false);
  await expect(page.getByText('“Ramen” was cancelled.')).toBeVisible();
});

test('a suspension closes the app at once, and lifting it opens it again', async ({
  open,
  accounts,
}) => {
  const [ana, ben, staff] = [
    await accounts.member(),
    await accounts.member(),
    await accounts.staff(),
  ];
  const page = await open(ana);
  await expect(page.getByRole('tab', { name: 'My Hangs' })).toBeVisible();

  const { id } = await ben.api.createReport({
    body: { targetType: 'user', targetId: ana.id, reason: 'fake' },
  });
  await staff.api.resolveReport({ params: { id }, body: { action: 'suspend' } });
  await expect(page.getByText('Your account is suspended')).toBeVisible();
  await expectAccessible(page);

  await staff.api.liftSuspension({ params: { userId: ana.id } });
  await expect(page.getByRole('tab', { name: 'My Hangs' })).toBeVisible();
});
