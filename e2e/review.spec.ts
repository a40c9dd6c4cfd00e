import { aPhoto, button, expect, expectAccessible, STAFF_EMAILS, test } from './support';
import { sendPhotos } from './support/camera';

const DESK = { path: '/staff/review', viewport: { width: 1280, height: 800 } };

const statusOf = async ({ api }) => (await api.getMe()).status;
const noticesOf = async ({ api }) => (await api.listNotices()).items.map(({ kind }) => kind);

async function ready(page, name) {
  await expect(page.getByRole('heading', { name, exact: true })).toBeVisible();
  await expect(button(page, 'Approve')).toBeEnabled();
}

async function applicants(accounts, names) {
  const all = [];
  for (const displayName of names) all.push(await accounts.applicant({ displayName }));
  return all;
}

test('20 submissions are cleared by keyboard alone', async ({ open, accounts }) => {
  const names = Array.from({ length: 20 }, (_, index) => `Applicant ${index + 1}`);
  const people = await applicants(accounts, names);
  const page = await open(await accounts.staff(), { ...DESK, path: '/staff' });
  await expect(page.getByText('20 waiting')).toBeVisible();
  await expect(async () => {
    await page.keyboard.press('Tab');
    await expect(button(page, 'Review next')).toBeFocused({ timeout: 100 });
  }).toPass({ intervals: [0] });
  await page.keyboard.press('Enter');

  for (const [index, name] of names.entries()) {
    await ready(page, name);
    if (index % 4 > 0) {
      await page.keyboard.press('a');
    } else {
      await page.keyboard.press('r');
      await expect(page.getByRole('dialog')).toBeVisible();
      await page.keyboard.press('1');
    }
  }
  await expect(page.getByRole('heading', { name: 'The queue is clear' })).toBeVisible();
  expect(await Promise.all(people.map(noticesOf))).toEqual(
    names.map((_, index) => [index % 4 > 0 ? 'verification_approved' : 'verification_rejected']),
  );
  expect((await people[0].api.getMe()).verification.reason).toBe('Badge unreadable');
});

test('typing a message presses no hotkey', async ({ open, accounts }) => {
  const [kim] = await applicants(accounts, ['Kim Ahn']);
  const page = await open(await accounts.staff(), DESK);
  await ready(page, 'Kim Ahn');
  await expectAccessible(page);
  await page.keyboard.press('r');
  await button(page, 'Add a message or note first').click();
  await page.getByRole('textbox', { name: 'Message' }).pressSequentially('a 2026 pass runs out');
  await expectAccessible(page);
  await button(page, 'Badge expired').click();
  await expect
    .poll(async () => (await kim.api.getMe()).verification.reason)
    .toBe('Badge expired\na 2026 pass runs out');
});

test('reviewers get different applicants, and see who holds which', async ({ open, accounts }) => {
  await applicants(accounts, ['Kim Ahn', 'Lee Roy', 'Max Ott']);
  const first = await open(await accounts.staff(0), DESK);
  await ready(first, 'Kim Ahn');
  const second = await open(await accounts.staff(1), { path: '/staff/queue' });
  const held = second.getByText(`With ${STAFF_EMAILS[0]}`);
  await expect(held).toHaveCount(2);
  await expectAccessible(second);
  await button(second, 'Review next').click();
  await ready(second, 'Max Ott');
  await expectAccessible(second);

  await button(first, 'Back').click();
  await button(second, 'Back').click();
  await expect(held).toHaveCount(0);
  await second.getByRole('button', { name: /Lee Roy/ }).click();
  await ready(second, 'Lee Roy');
});

test('when reviewers collide the first wins, the second is told, and one notice goes out', async ({
  open,
  accounts,
}) => {
  const [kim] = await applicants(accounts, ['Kim Ahn']);
  const page = await open(await accounts.staff(1), DESK);
  await ready(page, 'Kim Ahn');
  const { api } = await accounts.staff(0);
  await api.decide({ params: { id: kim.verificationId }, body: { state: 'approved' } });

  await button(page, 'Reject').click();
  await button(page, 'Badge unreadable').click();
  await expect(page.getByText(`${STAFF_EMAILS[0]} already decided Kim Ahn`)).toBeVisible();
  await expect(button(page, 'Undo')).toBeHidden();
  expect(await statusOf(kim)).toBe('verified');
  expect(await noticesOf(kim)).toEqual(['verification_approved']);
});

test('undo puts the applicant back to pending and withdraws the notice', async ({
  open,
  accounts,
}) => {
  const [kim] = await applicants(accounts, ['Kim Ahn', 'Lee Roy', 'Max Ott']);
  const staff = await accounts.staff();
  const phone = await open(kim);
  const page = await open(staff, DESK);
  await ready(page, 'Kim Ahn');
  await page.keyboard.press('a');
  await ready(page, 'Lee Roy');
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.keyboard.press('u');
  await ready(page, 'Kim Ahn');
  await expect(phone.getByRole('heading', { name: 'Pending review' })).toBeVisible();
  expect(await noticesOf(kim)).toEqual([]);
  await expect
    .poll(async () => (await staff.api.listQueue()).items.map(({ heldBy }) => heldBy !== null))
    .toEqual([true, true, false]);

  await page.goto('/app/staff/history');
  await expect(page.getByText('Undid the decision on Kim Ahn')).toBeVisible();
});

test('a decision that fails to send comes back on screen', async ({ open, accounts }) => {
  const [kim] = await applicants(accounts, ['Kim Ahn', 'Lee Roy']);
  const page = await open(await accounts.staff(), { path: '/staff/review' });
  await page.route('**/decision', (route) => route.abort(), { times: 1 });
  await ready(page, 'Kim Ahn');
  await button(page, 'Approve').click();
  await expect(page.getByText('Your approval wasn’t sent')).toBeVisible();
  await ready(page, 'Kim Ahn');
  await expectAccessible(page);
  expect(await statusOf(kim)).toBe('pending');

  await button(page, 'Send it again').click();
  await ready(page, 'Lee Roy');
  await expect.poll(() => statusOf(kim)).toBe('verified');
});

test('a skipped applicant is free for others, and can be shown again', async ({
  open,
  accounts,
}) => {
  await applicants(accounts, ['Kim Ahn']);
  const staff = await accounts.staff();
  const page = await open(staff, DESK);
  await ready(page, 'Kim Ahn');
  await page.keyboard.press('s');
  await expect(page.getByText('Nothing for you right now')).toBeVisible();
  expect((await staff.api.listQueue()).items[0].heldBy).toBeNull();
  await button(page, 'Show the ones I skipped').click();
  await ready(page, 'Kim Ahn');
});

test('a photo zooms at a click, moves at a drag and turns', async ({ open, accounts }) => {
  await applicants(accounts, ['Kim Ahn']);
  const page = await open(await accounts.staff(), DESK);
  await ready(page, 'Kim Ahn');
  const badge = page.getByRole('img', { name: 'Badge of Kim Ahn' }).first();
  const rest = await badge.boundingBox();
  const box = (side) => expect.poll(async () => (await badge.boundingBox())[side]);
  const [x, y] = [rest.x + rest.width / 2, rest.y + rest.height / 2];

  await page.mouse.click(x, y);
  await box('width').toBeCloseTo(rest.width * 3, -1);
  const zoomed = await badge.boundingBox();
  await page.mouse.down();
  await page.mouse.move(x + 100, y, { steps: 10 });
  await page.mouse.up();
  await box('x').toBeGreaterThan(zoomed.x + 50);

  await page.keyboard.press('t');
  await box('width').toBeCloseTo(rest.width, -1);
  const turn = await badge.evaluate((image) => image.closest('[style*=rotate]').style.transform);
  expect(turn).toContain('rotate(90deg)');
});

test('on a touch screen, a pinch zooms around the fingers', async ({ open, accounts }) => {
  await applicants(accounts, ['Kim Ahn']);
  const page = await open(await accounts.staff(), { path: '/staff/review', hasTouch: true });
  await ready(page, 'Kim Ahn');
  const selfie = page.getByRole('img', { name: 'Selfie of Kim Ahn' }).first();
  const rest = await selfie.boundingBox();
  const [x, y] = [rest.x + rest.width / 2, rest.y + rest.height / 2];

  const screen = await page.context().newCDPSession(page);
  const touch = (type, ...offsets) =>
    screen.send('Input.dispatchTouchEvent', {
      type,
      touchPoints: offsets.map((offset, id) => ({ id, x: x + offset, y })),
    });
  await touch('touchStart', -40, 40);
  for (const spread of [60, 80, 100, 120]) await touch('touchMove', -spread, spread);
  await touch('touchEnd');
  await expect.poll(async () => (await selfie.boundingBox()).width).toBeCloseTo(rest.width * 3, -1);
  const zoomed = await selfie.boundingBox();
  expect(zoomed.y + zoomed.height / 2).toBeCloseTo(y, -1);
});

test('the reviewer is warned of a photo that is on another account', async ({ open, accounts }) => {
  const badge = await aPhoto();
  for (const displayName of ['Kim Ahn', 'Lee Roy']) {
    await sendPhotos(await open(await accounts.unverified({ displayName })), { badge });
  }
  const page = await open(await accounts.staff(), DESK);
  await expect(page.getByText('The same photo is on another account')).toBeVisible();
});

test('History shows who looked and decided, and revokes an approval', async ({
  open,
  accounts,
}) => {
  const [kim] = await applicants(accounts, ['Kim Ahn']);
  const page = await open(await accounts.staff(), { path: '/staff' });
  await expect(page.getByText('1 waiting')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Review next').click();
  await button(page, 'Approve').click();
  const phone = await open(kim);
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();

  await button(page, 'Back').click();
  await page.getByRole('button', { name: /^History/ }).click();
  await page.getByRole('radio', { name: 'Photo views' }).click();
  await expect(page.getByText('Viewed the badge of Kim Ahn')).toBeVisible();
  await page.getByRole('radio', { name: 'Decisions' }).click();
  await expect(page.getByText('Approved Kim Ahn')).toBeVisible();
  await expectAccessible(page);

  await button(page, 'Revoke the approval of Kim Ahn').click();
  await button(page, 'Revoke approval').click();
  await expect(page.getByText('Give a reason')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Reason' }).fill('The badge belongs to someone else');
  await button(page, 'Revoke approval').click();
  await expect(page.getByText('Revoked the approval of Kim Ahn')).toBeVisible();
  await expect(button(page, 'Revoke the approval of Kim Ahn')).toBeHidden();
  await expect(phone.getByText('The badge belongs to someone else')).toBeVisible();
  await expect(button(phone, 'Resubmit')).toBeVisible();
});
