import { button, expect, expectAccessible, STAFF_EMAILS, test } from './support';
import {
  applicantOnScreen,
  applicants,
  decide,
  decisionsOf,
  DESK,
  noticesOf,
  ready,
  statusOf,
} from './support/review';

const NAMES = ['Kim Ahn', 'Lee Roy', 'Max Ott', 'Noa Paz', 'Oli Quist', 'Pia Rao'];

/** Twice at one spot, whatever is there by the second time. */
async function tapTwice(page, name, gapMs) {
  await button(page, name).click({ trial: true });
  const { x, y, width, height } = await button(page, name).boundingBox();
  // In the page, so that a busy machine can't stretch the gap.
  await page.evaluate(
    async ([x, y, gapMs]) => {
      const tap = () => document.elementFromPoint(x, y).closest('button')?.click();
      tap();
      await new Promise((done) => setTimeout(done, gapMs));
      tap();
    },
    [x + width / 2, y + height / 2, gapMs],
  );
}

test('a double tap on a phone decides one applicant, and picks no reason', async ({
  open,
  accounts,
}) => {
  await applicants(accounts, NAMES);
  const staff = await accounts.staff();
  const page = await open(staff, { path: '/staff/review', reducedMotion: 'reduce' });
  await ready(page, 'Kim Ahn');
  await tapTwice(page, 'Reject', 150);
  await expect(page.getByRole('dialog', { name: 'Reject Kim Ahn' })).toBeVisible();
  expect(await decisionsOf(staff)).toEqual([]);

  await tapTwice(page, 'Photo is a copy or edited', 150);
  await ready(page, 'Lee Roy');
  await tapTwice(page, 'Approve', 400);
  await ready(page, 'Max Ott');
  await tapTwice(page, 'Skip', 400);
  await ready(page, 'Noa Paz');
  expect(await decisionsOf(staff)).toEqual(['rejected Kim Ahn', 'approved Lee Roy']);
});

test('a key decides one applicant, on any layout, and only while the desk is in front', async ({
  open,
  accounts,
}) => {
  await applicants(accounts, NAMES);
  const staff = await accounts.staff();
  const page = await open(staff, DESK);
  await ready(page, 'Kim Ahn');
  await button(page, 'Approve').focus();
  await page.keyboard.down('Enter');
  await ready(page, 'Lee Roy');
  // Each further `down` is a repeat.
  await page.keyboard.down('Enter');
  await page.keyboard.up('Enter');

  await ready(page, 'Lee Roy');
  await button(page, 'Approve').click();
  await ready(page, 'Max Ott');
  await page.keyboard.press('Space');

  await button(page, 'Member’s record').click();
  await expect(page.getByText(/^Signed up/)).toBeVisible();
  await page.keyboard.press('a');
  await button(page, 'Back').click();

  const tools = await page.context().newCDPSession(page);
  const pressKeyA = (key) =>
    tools.send('Input.dispatchKeyEvent', { type: 'keyDown', code: 'KeyA', key });
  await ready(page, 'Max Ott');
  // On a French keyboard that key is Q.
  await pressKeyA('q');
  await ready(page, 'Max Ott');
  expect(await decisionsOf(staff)).toEqual(['approved Kim Ahn', 'approved Lee Roy']);
  await pressKeyA('ф');
  await ready(page, 'Noa Paz');
  expect((await decisionsOf(staff)).slice(2)).toEqual(['approved Max Ott']);
});

test('a decision that times out waits in a list, swaps nobody in, and outlives a reload', async ({
  open,
  accounts,
}) => {
  await applicants(accounts, NAMES.slice(0, 2));
  const staff = await accounts.staff();
  const page = await open(staff, DESK);
  await page.clock.install();
  await page.reload();
  await page.route('**/decision', () => undefined);
  const first = page.getByRole('heading', { level: 2, name: /Kim|Lee/ });
  await ready(page, 'Kim Ahn');
  await page.keyboard.press('r');
  await button(page, 'Badge expired').click();
  await ready(page, 'Lee Roy');
  await page.keyboard.press('r');
  await button(page, 'Add a message or note first').click();
  const note = page.getByRole('textbox', { name: 'Internal note' });
  await note.pressSequentially('looks ');

  await page.clock.fastForward(15_000);
  await expect(page.getByText('A decision is waiting to be sent')).toBeVisible();
  await page.keyboard.type('a bit dark');
  await expect(note).toHaveValue('looks a bit dark');
  await page.keyboard.press('Escape');
  await expect(first).toHaveText('Lee Roy');
  await expect(page.getByText('No answer yet')).toBeVisible();
  await expectAccessible(page);
  expect(await decisionsOf(staff)).toEqual([]);

  await page.close();
  await (await page.context().newPage()).goto('/app/staff');
  await expect.poll(() => decisionsOf(staff)).toEqual(['rejected Kim Ahn']);
});

test('the desk says when its applicant was decided elsewhere or deleted, and offers the next', async ({
  open,
  accounts,
}) => {
  const [kim, lee] = await applicants(accounts, NAMES.slice(0, 3));
  const page = await open(await accounts.staff(1), DESK);
  await ready(page, 'Kim Ahn');
  await page.keyboard.press('r');
  await decide(await accounts.staff(0), kim);
  const decided = `${STAFF_EMAILS[0]} already decided Kim Ahn`;
  await expect(page.getByRole('dialog').getByText(decided)).toBeVisible();
  await expect(button(page, 'Badge unreadable')).toBeDisabled();
  await page.keyboard.press('Escape');
  await expect(page.getByText(decided)).toBeVisible();
  await expect(page.getByRole('img', { name: /of Kim Ahn/ })).toHaveCount(0);
  expect(await noticesOf(kim)).toEqual(['verification_approved']);

  await button(page, 'Next applicant').click();
  await ready(page, 'Lee Roy');
  await lee.api.deleteAccount({ body: { confirm: 'DELETE' } });
  await expect(page.getByText('The account of Lee Roy was deleted.')).toBeVisible();
  await expect(page.getByRole('img', { name: /of Lee Roy/ })).toHaveCount(0);
  await expectAccessible(page);
  await page.keyboard.press('s');
  await ready(page, 'Max Ott');
});

test('Undo leaves no trace, is still there after a reload, and a closed tab loses no decision', async ({
  open,
  accounts,
}) => {
  const [kim, lee] = await applicants(accounts, NAMES.slice(0, 3));
  const staff = await accounts.staff();
  const phone = await open(kim);
  await expect(phone.getByRole('heading', { name: 'Pending review' })).toBeVisible();
  const asked = [];
  phone.on('request', (request) => asked.push(new URL(request.url()).pathname));
  const page = await open(staff, DESK);
  await ready(page, 'Kim Ahn');
  await page.keyboard.press('a');
  await expect(page.getByText('Not told yet')).toBeVisible();
  await page.keyboard.press('u');
  await ready(page, 'Kim Ahn');
  expect([await statusOf(kim), await noticesOf(kim)]).toEqual(['pending', []]);
  expect(asked).not.toContain('/home');
  await expect
    .poll(async () => (await staff.api.listQueue()).items.map(({ heldBy }) => heldBy !== null))
    .toEqual([true, true, false]);

  await page.keyboard.press('a');
  await ready(page, 'Lee Roy');
  await page.keyboard.press('a');
  await ready(page, 'Max Ott');
  await page.reload();
  await expect(button(page, 'Undo the decision on Kim Ahn')).toBeVisible();
  await button(page, 'Undo the decision on Lee Roy').click();
  await expect(applicantOnScreen(page, 'Lee Roy')).toBeVisible();
  expect(await statusOf(lee)).toBe('pending');
  await button(page, 'Reject').click();
  await button(page, 'Badge expired').click();
  await expect.poll(async () => (await decisionsOf(staff)).at(-1)).toBe('rejected Lee Roy');
  await page.close();
  await expect.poll(() => statusOf(lee), { timeout: 20_000 }).toBe('rejected');
  await expect(phone.getByRole('tab', { name: 'Home' })).toBeVisible();
});

test('on a small phone the warnings come first, and Approve waits for both photos to be scrolled into view', async ({
  open,
  accounts,
}) => {
  const staff = await accounts.staff();
  const earlier = await accounts.member({ displayName: 'Kim Ahn' });
  await staff.api.revokeApproval({
    params: { id: earlier.verificationId },
    body: { reason: 'Forged badge' },
  });
  await staff.api.suspendMember({ params: { userId: earlier.id }, body: { reason: 'Threats' } });
  await accounts.applicant({ displayName: 'AHN, Kim' });
  const page = await open(staff, { path: '/staff/review', viewport: { width: 360, height: 640 } });
  for (const warning of [
    'Matches a suspended account',
    'An earlier approval was revoked',
    'The same person has another account',
  ]) {
    await expect(page.getByText(warning)).toBeInViewport();
  }
  for (const name of ['Selfie of AHN, Kim', 'Badge of AHN, Kim']) {
    await expect(button(page, 'Approve')).toBeDisabled();
    await page
      .getByRole('img', { name })
      .first()
      .evaluate((photo) => photo.scrollIntoView(false));
    await page.waitForTimeout(1500);
  }
  await expect(button(page, 'Approve')).toBeEnabled();
  await button(page, /^Kim Ahn/).click();
  await expect(page.getByText('Forged badge')).toBeVisible();
});
