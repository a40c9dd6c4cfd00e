import { aPhoto, button, expect, fillBirthDate, pick, test } from './support';
import { failOnce } from './support/faults';

test.use({ settings: { SUPPORT_EMAIL: 'help@example.com' } });

const field = (page, name) => page.getByRole('textbox', { name, exact: true });

test('Profile Setup asks for a first name, scrolls to what was missed, and retries with what is on screen', async ({
  open,
  accounts,
}) => {
  const hanako = await accounts.newcomer();
  const page = await open(hanako, { viewport: { width: 360, height: 640 } });
  const [name, firstName] = [field(page, 'Name'), field(page, 'Crew will see you as')];
  await expect(page.getByText('By continuing you accept the house rules.')).toBeInViewport();
  await name.fill('Capt. Ana Silva');
  await expect(firstName).toHaveValue('Ana');
  await name.fill('山田花子');
  await expect(firstName).toHaveValue('');
  await expect(page.getByText(/can’t tell which part is your first name/)).toBeVisible();
  await firstName.fill('Moderator');
  await button(page, 'Continue').click();
  await expect(page.getByText(/could be taken for staff/)).toBeInViewport();
  await firstName.fill('花子');
  await expect(page.getByText(/could be taken for staff/)).toBeHidden();

  await fillBirthDate(page, '١٩٩٢-٠٣-١٤');
  await button(page, /^Airline/).click();
  await field(page, 'Search').fill('Nowhere Wings');
  await expect(
    page.getByRole('link', { name: /Airline not listed.*help@example.com/ }),
  ).toBeInViewport();
  await field(page, 'Search').fill('Emirates Airlines');
  await field(page, 'Search').press('Enter');
  await page.getByRole('radio', { name: 'Pilot' }).click();
  await pick(page, 'Home base', 'München', 'MUC');
  await button(page, 'Sign out').scrollIntoViewIfNeeded();
  await expect(page.getByText('Choose one')).not.toBeInViewport();
  await button(page, 'Continue').click();
  await expect(page.getByText('Choose one')).toBeInViewport();
  await page.getByRole('radio', { name: 'Woman' }).click();

  await failOnce(page, '/me/profile');
  await button(page, 'Continue').click();
  await button(page, 'Retry').waitFor();
  await firstName.fill('Hanako');
  await button(page, 'Retry').click();
  await expect(page).toHaveURL(/\/app\/verification$/);
  expect((await hanako.api.getMe()).profile).toEqual({
    displayName: '山田花子',
    firstName: 'Hanako',
    birthDate: '1992-03-14',
    gender: 'woman',
    airlineCode: 'UAE',
    role: 'pilot',
    homeBaseIata: 'MUC',
  });
});

test('a slow Save doesn’t close the screen that the member has moved on to', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.member(), { path: '/settings' });
  await button(page, /Edit profile/).click();
  await field(page, 'Name').fill('Anita Silva');
  const held = [];
  await page.route('**/me/profile', (route) => void held.push(route));
  await button(page, 'Save').dblclick();
  await expect.poll(() => held.length).toBe(1);
  await button(page, 'Back').click();
  await button(page, /^Membership/).click();
  await expect(page).toHaveURL(/\/app\/membership$/);

  await held[0].continue();
  await expect(page.getByText('Profile saved.')).toBeVisible();
  await expect(page).toHaveURL(/\/app\/membership$/);
  expect(held).toHaveLength(1);
  expect(held[0].request().postDataJSON().firstName).toBe('Anita');
});

test('going back to the approved profile keeps a new name and role', async ({ open, accounts }) => {
  const ana = await accounts.member();
  const renamed = { ...(await ana.api.getMe()).profile, displayName: 'Ana Costa', role: 'pilot' };
  await ana.api.putProfile({ body: renamed });
  const form = new FormData();
  form.append('profile', JSON.stringify({ ...renamed, airlineCode: 'DLH' }));
  for (const kind of ['selfie', 'badge'])
    form.append(kind, new Blob([(await aPhoto()).buffer]), 'photo.jpg');
  const { id } = await ana.api.submitPhotos({ form });
  await (
    await accounts.staff()
  ).api.decide({ params: { id }, body: { state: 'rejected', reason: 'Badge unreadable' } });

  const page = await open(ana);
  await button(page, 'Go back to my approved profile').click();
  await expect.poll(() => ana.api.getMe()).toMatchObject({ status: 'verified', profile: renamed });
});
