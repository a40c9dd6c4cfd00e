import { aPhoto, button, expect, expectAccessible, pick, STAFF_EMAILS, test } from './support';
import { sendPhotos } from './support/camera';
import { applicants, decide, DESK, noticesOf, ready } from './support/review';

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
  await button(page, 'Back').click();
  await expect
    .poll(() => Promise.all(people.map(noticesOf)))
    .toEqual(
      names.map((_, index) => [index % 4 > 0 ? 'verification_approved' : 'verification_rejected']),
    );
  expect((await people[0].api.getMe()).verification.reason).toBe('Badge unreadable');
});

test('typing a message presses no hotkey, and a preset reason takes none of its room', async ({
  open,
  accounts,
}) => {
  const [kim] = await applicants(accounts, ['Kim Ahn']);
  const page = await open(await accounts.staff(), DESK);
  await ready(page, 'Kim Ahn');
  await expectAccessible(page);
  await page.keyboard.press('r');
  await button(page, 'Add a message or note first').click();
  const field = page.getByRole('textbox', { name: 'Message' });
  await field.pressSequentially('a 2026 pass runs out');
  await page.keyboard.insertText('!'.repeat(270));
  const message = await field.inputValue();
  await expect(page.getByText(/290\s*\/\s*300/)).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Badge expired').click();
  await button(page, 'Back').click();
  await expect
    .poll(async () => (await kim.api.getMe()).verification)
    .toMatchObject({ reasonCode: 'expired', message });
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

test('the queue is worked by airline, with its note, a note for the next reviewer and an expiry', async ({
  open,
  accounts,
}) => {
  await accounts.applicant({ displayName: 'Kim Ahn' });
  await accounts.applicant({ displayName: 'Aiko Mori', airlineCode: 'JAL' });
  const yuki = await accounts.applicant({ displayName: 'Yuki Abe', airlineCode: 'JAL' });
  const page = await open(await accounts.staff(), { ...DESK, path: '/staff/queue' });
  await page.getByRole('radio', { name: 'Japan Airlines · 2' }).click();
  await expect(page.getByText('2 waiting')).toBeVisible();
  await button(page, 'Review next').click();
  await ready(page, 'Aiko Mori');
  await button(page, 'Add note').click();
  await page.getByRole('textbox').fill('White, with a red crane');
  await button(page, 'Save note').click();
  await expect(button(page, 'Edit note')).toBeVisible();
  await page.keyboard.press('n');
  await page.getByRole('textbox').fill('Can anyone read this script?');
  await button(page, 'Leave note and skip').click();

  await ready(page, 'Yuki Abe');
  await expect(page.getByText('White, with a red crane')).toBeVisible();
  await page.keyboard.press('e');
  const month = page.getByRole('textbox', { name: 'Badge expires' });
  await expect(month).toBeFocused();
  await page.keyboard.type('0820\n');
  await expect(page.getByText('That month has passed')).toBeVisible();
  const year = new Date().getFullYear() + 2;
  await month.fill(`8/${year}`);
  await page.keyboard.press('Enter');
  await expect(page.getByText('Nothing for you right now')).toBeVisible();
  await button(page, 'Back').click();
  await expect.poll(async () => (await yuki.api.getMe()).badgeExpires).toBe(`${year}-08`);

  const other = await open(await accounts.staff(1), { path: '/staff/review?airline=JAL' });
  await expect(other.getByText('Can anyone read this script?')).toBeInViewport();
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

test('History tells namesakes apart, filters, and opens the record with Undo and Revoke', async ({
  open,
  accounts,
}) => {
  const [kim] = await applicants(accounts, ['Kim Ahn']);
  await decide(
    await accounts.staff(1),
    await accounts.applicant({
      displayName: 'Kim Ahn',
      airlineCode: 'KAL',
      birthDate: '1980-01-01',
    }),
  );
  const page = await open(await accounts.staff(), { path: '/staff' });
  await expect(page.getByText('1 waiting')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Review next').click();
  await button(page, 'Approve').click();
  await button(page, 'Back').click();
  const phone = await open(kim);
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();

  await page.getByRole('button', { name: /^History/ }).click();
  await page.getByRole('radio', { name: 'Photo views' }).click();
  await expect(page.getByText('Viewed the badge of Kim Ahn')).toBeVisible();
  await page.getByRole('radio', { name: 'Decisions' }).click();
  const rows = button(page, /^Approved Kim Ahn/);
  await expect(rows).toHaveText([/British Airways · Cabin crew · LHR/, /Korean Air/]);
  await pick(page, 'Reviewer', 'second', 'second-staff');
  await expect(rows).toHaveText([/Korean Air/]);
  await pick(page, 'Action', 'rej', 'Rejected');
  await button(page, 'Clear filters').click();
  await pick(page, 'Date', String(new Date().getFullYear() - 2), 'December');
  await button(page, 'Clear filters').click();
  await pick(page, 'Airline', 'british airways', 'British Airways');
  await expect(rows).toHaveText([/British Airways/]);
  await expectAccessible(page);

  await rows.click();
  await button(page, 'Undo the decision on Kim Ahn').click();
  await expect(phone.getByRole('heading', { name: 'Pending review' })).toBeVisible();
  await expect(page.getByText('Approved, then taken back')).toBeVisible();
  await decide(await accounts.staff(1), kim);
  await button(page, 'Show photos').click();
  await expect(page.getByRole('img', { name: 'Badge of Kim Ahn' }).first()).toBeVisible();

  await button(page, 'Revoke the approval of Kim Ahn').click();
  await button(page, 'Revoke approval').click();
  await expect(page.getByText('Give a reason')).toBeVisible();
  await expectAccessible(page);
  await page.getByRole('textbox', { name: 'Reason' }).fill('The badge belongs to someone else');
  await button(page, 'Revoke approval').click();
  await expect(page.getByText('Approval revoked.')).toBeVisible();
  await expect(button(page, 'Revoke the approval of Kim Ahn')).toBeHidden();
  await expect(phone.getByRole('heading', { name: 'Your approval was revoked' })).toBeVisible();
  await expect(phone.getByText('The badge belongs to someone else', { exact: true })).toBeVisible();
  await expect(button(phone, 'Resubmit')).toBeVisible();
});
