import {
  button,
  expect,
  expectAccessible,
  fillBirthDate,
  fillProfile,
  pick,
  signIn,
  test,
} from './support';
import { failOnce } from './support/faults';

const profileSetup = (page) => page.getByRole('heading', { name: 'Your crew profile' });

/** The birth date of someone who turns 18 this many days from now, by the UTC date. */
function turning18In(days) {
  const date = new Date(Date.now() + days * 86_400_000);
  // Nobody born 18 years before a 29 February has that birthday: the 28th is the last adult's.
  const isLeapDay = date.getUTCMonth() === 1 && date.getUTCDate() === 29;
  if (isLeapDay && days <= 0) date.setUTCDate(28);
  date.setUTCFullYear(date.getUTCFullYear() - 18);
  return date.toISOString().slice(0, 10);
}

test('acceptance 1: a 17-year-old is blocked on Profile Setup', async ({ open, server }) => {
  const page = await open(null);
  await expect(page.getByText('You must be 18 or older to join.')).toBeVisible();
  await expect(page.getByText('independent of every airline')).toBeVisible();
  await expect(page.getByText('Try the demo')).toBeHidden();
  await expectAccessible(page);

  await signIn(page, server, ' Kit@Example.com ');
  await fillProfile(page, { born: turning18In(100) });
  await button(page, 'Continue').click();

  await expect(page.getByText('You must be 18 or older to use Crew Meetup')).toBeVisible();
  await expectAccessible(page);
  await page.reload();
  await expect(profileSetup(page)).toBeVisible();
});

test('the birth date is never prefilled', async ({ open, accounts }) => {
  const page = await open(await accounts.newcomer());
  await button(page, 'Continue').click();
  await expect(page.getByText('Enter your date of birth')).toBeVisible();
  await expect(page.getByRole('textbox', { name: 'Year' })).toHaveValue('');
});

for (const timezoneId of ['Pacific/Pago_Pago', 'Pacific/Kiritimati']) {
  test(`a birthday doesn’t move with a phone in ${timezoneId}`, async ({ open, accounts }) => {
    // Both dates are worked out from today's, so the day must not change during the test.
    await expect.poll(() => Date.now() % 86_400_000, { timeout: 90_000 }).toBeLessThan(86_340_000);
    const page = await open(await accounts.newcomer(), { timezoneId });
    await fillProfile(page, { born: turning18In(1) });
    await button(page, 'Continue').click();
    await expect(page.getByText('You must be 18 or older to use Crew Meetup')).toBeVisible();

    await fillBirthDate(page, turning18In(0));
    await button(page, 'Continue').click();
    await expect(page).toHaveURL(/\/app\/verification$/);
  });
}

test('a late code still signs in after a resend, and only once', async ({
  open,
  server,
  accounts,
}) => {
  const email = 'late@example.com';
  const page = await open(null, { path: '/sign-in' });
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await expectAccessible(page);
  await button(page, 'Send code').click();
  const code = await server.nextCode(email);

  await page.getByRole('textbox', { name: 'Code' }).fill(code === '000000' ? '111111' : '000000');
  await expect(page.getByText('That code is wrong')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Send a new code').click({ timeout: 60_000 });
  await server.nextCode(email);
  await expect(page.getByText('A new code is on its way.')).toBeVisible();

  await page.getByRole('textbox', { name: 'Code' }).fill(`${code.slice(0, 3)} ${code.slice(3)}`);
  await expect(profileSetup(page)).toBeVisible();
  const { api } = await accounts.newcomer();
  await expect(api.finishSignIn({ body: { email, code } })).rejects.toThrow('wrong_code');
});

test('a phone number is one account however it is spelled, and mending its country clears the error', async ({
  open,
  server,
  accounts,
}) => {
  const page = await open(null, { locale: 'fr-FR' });
  await button(page, 'Continue with phone').click();
  await page.getByRole('textbox', { name: 'Phone number' }).fill('07400 123456');
  await button(page, 'Send code').click();
  await expect(page.getByText('Enter a valid phone number')).toBeVisible();
  await pick(page, 'Country', 'uk', 'United Kingdom');
  await expect(page.getByText('Enter a valid phone number')).toBeHidden();
  await button(page, 'Send code').click();
  await expect(page.getByText(/We sent it to .?\+447400123456/)).toBeVisible();
  const code = await server.nextCode('+447400123456');

  const { api } = await accounts.newcomer();
  for (const phone of ['0044 7400 123456', '+44 (0)7400 123456']) {
    await expect(api.startSignIn({ body: { phone } })).rejects.toThrow('too_often');
  }
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
  await expect(page.getByText('Signed in as +447400123456')).toBeVisible();
});

test('signing out leaves nothing in the browser', async ({ open, accounts }) => {
  const page = await open(await accounts.newcomer());
  await page.getByRole('textbox', { name: 'Name' }).fill('Ana Silva');
  await button(page, 'Sign out').click();
  await expect(button(page, 'Continue with email')).toBeVisible();
  await expect.poll(() => page.evaluate(() => Object.keys(localStorage))).toEqual([]);
});

test('Retry sends the address on screen, the code step outlives a restart, and an expired code is replaced', async ({
  open,
  server,
  accounts,
}) => {
  const email = 'ana@example.com';
  const page = await open(null, { path: '/sign-in' });
  await failOnce(page, '/auth/start');
  await page.getByRole('textbox', { name: 'Email' }).fill('typo@example.com');
  await button(page, 'Send code').click();
  await button(page, 'Retry').waitFor();
  await page.getByRole('textbox', { name: 'Email' }).fill(' Ana@Example.com');
  await button(page, 'Retry').click();
  const first = await server.nextCode(email);
  await expect(page.getByText(/We sent it to .?ana@example.com/)).toBeVisible();

  await page.clock.install();
  await page.goto('/app/');
  await expect(page.getByText(/We sent it to .?ana@example.com/)).toBeVisible();

  // The server's clock can't be moved. Using the code up voids it there, and ends the wait to resend.
  await (await accounts.newcomer()).api.finishSignIn({ body: { email, code: first } });
  await page.clock.fastForward('10:01');
  await expect(page.getByText(/has expired\. Ask for a new one/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, 'Send code').click();
  const second = await server.nextCode(email);
  await page
    .getByRole('textbox', { name: 'Code' })
    .fill(second.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]));
  await expect(profileSetup(page)).toBeVisible();
  expect(await page.evaluate(() => localStorage.getItem('sign-in.v1'))).toBeNull();
});

test('a lost phone is signed out from a new one, and its Welcome says why', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const lost = await open(ana, { path: '/base' });
  await expect(lost.getByText('Be the first to post')).toBeVisible();
  const fresh = await accounts.newcomer(ana.email);
  const page = await open(fresh, { path: '/settings' });
  await button(page, /^Sign out of other devices/).click();
  await button(page, 'Sign them out').click();
  await expect(page.getByText('Your other devices are signed out.')).toBeVisible();

  await expect(lost.getByText(/ended from another device/)).toBeVisible();
  await expectAccessible(lost);
  expect((await fresh.api.getMe()).id).toBe(ana.id);
});
