import { readFile } from 'node:fs/promises';
import { aTip, button, expect, SUPPORT_EMAIL, test } from './support';
import { BEN, CLEO, loseReply, say, TITLE, words } from './support/hangs';

const BEN_OF_LHR = { ...BEN, homeBaseIata: 'LHR' };
const sheet = (page, name) => page.getByRole('dialog', { name });
const report = (account, targetType, targetId, reason, note = undefined) =>
  account.api.createReport({ body: { targetType, targetId, reason, note } });

test('parting doesn’t end reporting: a guest whom the host blocked reports and blocks him from Past', async ({
  open,
  accounts,
  server,
}) => {
  const [ana, ben, staff] = [
    await accounts.member(),
    await accounts.member(BEN),
    await accounts.staff(),
  ];
  const hang = await ben.host();
  await ana.join(hang);
  await say(server, ben, hang.id, ['I know your hotel', 'I will wait outside', 'See you soon']);
  await ben.api.block({ params: { userId: ana.id } });

  const page = await open(ana, { path: '/my-hangs' });
  await words(page, 'Past').click();
  await button(page, new RegExp(`^${TITLE}`)).click();
  await expect(words(page, 'I know your hotel')).toBeVisible();
  await expect(page.getByText('Arrivals café')).toHaveCount(0);
  await button(page, 'Report message: See you soon').click();
  await page.getByRole('radio', { name: 'Feels unsafe' }).click();
  await loseReply(page, '**/reports');
  await button(page, 'Send report').click();
  await expect(button(page.getByRole('dialog'), 'Retry')).toBeVisible();
  await expect(words(page, /^Offline/)).toHaveCount(0);
  await button(page, 'Send report').dblclick();
  await expect(words(page, /^Report sent/)).toBeVisible();

  await button(page, /^Ben/).click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: 'Harassment' }).click();
  await button(page, 'Send report').click();
  await button(sheet(page, 'Crew profile'), 'Block').click();
  await button(sheet(page, 'Block Ben?'), 'Block').click();
  await expect(words(page, /^Ben is blocked/)).toBeVisible();
  await page.goto('/app/account/blocked');
  await expect(words(page, /Lufthansa.*Pilot.*FRA/)).toBeVisible();

  const desk = await open(staff, { path: '/staff/reports' });
  const card = desk.getByRole('group', { name: 'Message' });
  await expect(card).toContainText(
    /1 reporter.*I know your hotel.*I will wait outside.*Reported messageSee you soon/,
  );
  await expect(card.getByText('Feels unsafe')).toHaveCount(1);
  await button(card, /Earlier reports/).click();
  await expect(desk).toHaveURL(new RegExp(`/staff/members/${ben.id}`));
  await expect(words(desk, /^Harassment/)).toBeVisible();
});

test('a late report outlives a dismissal; then staff hide, suspend, lift and unhide, and the member’s app follows', async ({
  open,
  accounts,
}) => {
  const [ana, ben, cleo] = [
    await accounts.member(),
    await accounts.member(BEN_OF_LHR),
    await accounts.member(CLEO),
  ];
  const post = await ben.api.createPost(aTip({ title: 'Cheap watches' }));
  const feed = async () => (await ana.api.listPosts()).items.map(({ title }) => title);
  await report(ana, 'post', post.id, 'spam');
  const desk = await open(await accounts.staff(), { path: '/staff/reports' });
  const page = await open(ben);

  await button(desk, 'Dismiss').click();
  const dismissal = sheet(desk, 'Dismiss the reports on this post?');
  await expect(dismissal).toContainText(/Cheap watches.*By Ben Ode/);
  await report(cleo, 'post', post.id, 'unsafe', 'He followed me');
  await expect(desk.getByText('2 reporters')).toBeAttached();
  await button(dismissal, 'Dismiss').dblclick();
  await expect(words(desk, '1 reporter')).toBeVisible();
  await expect(words(desk, 'He followed me')).toBeVisible();

  await button(desk, 'Hide').click();
  await button(sheet(desk, 'Hide this post?'), 'Hide').click();
  await button(desk, 'Open record').click();
  await button(desk, 'Suspend').click();
  await desk.getByRole('textbox', { name: 'Reason' }).fill('Selling to crew');
  await button(sheet(desk, 'Suspend Ben Ode?'), 'Suspend').click();
  await expect(words(page, 'Selling to crew')).toBeVisible();
  await expect(page.getByRole('link', { name: SUPPORT_EMAIL })).toBeVisible();

  const downloading = page.waitForEvent('download');
  await button(page, /^Download your data/).click();
  const data = JSON.parse(await readFile(await (await downloading).path(), 'utf8'));
  expect(data).toMatchObject({ account: { id: ben.id }, posts: [{ title: 'Cheap watches' }] });

  await button(desk, 'Lift suspension').click();
  await button(sheet(desk, 'Let Ben Ode back in?'), 'Lift suspension').click();
  await expect(page.getByRole('tab', { name: 'My Hangs' })).toBeVisible({ timeout: 15_000 });
  expect(await feed()).toEqual([]);
  await button(desk, 'Unhide: Cheap watches').click();
  await button(sheet(desk, 'Show this post again?'), 'Unhide').click();
  await expect.poll(feed).toEqual(['Cheap watches']);
});

test('offline, a mini profile keeps what was already shown', async ({ open, accounts }) => {
  const [ana, ben] = [await accounts.member(), await accounts.member(BEN_OF_LHR)];
  const post = await ben.api.createPost(aTip());
  const [fromPost, fromList] = [
    await open(ana, { path: `/posts/${post.id}` }),
    await open(ana, { path: '/crew' }),
  ];
  await button(fromPost, /^Ben/).click();
  await expect(sheet(fromPost, 'Crew profile')).toContainText('Lufthansa');
  await button(fromPost, 'Close').click();

  for (const page of [fromPost, fromList]) {
    await expect(button(page, /^Ben/)).toBeVisible();
    await page.context().setOffline(true);
    await button(page, /^Ben/).click();
    await expect(sheet(page, 'Crew profile')).toContainText(/Pilot.*Based at LHR/);
  }
});
