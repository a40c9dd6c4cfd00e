import { limits, MINUTE_MS } from '@crew-meetup/shared';
import { button, expect, expectAccessible, positionAt, signIn, test } from './support';
import { resume, words } from './support/hangs';
import { travelTo, visibility } from './support/presence';

const HEATHROW = 'London Heathrow Airport';
const KENNEDY = /^John F\.? Kennedy/;
const INVISIBLE = /^You’re invisible/;
const BROKEN = { status: 500, json: { error: { code: 'internal', message: '' } } };

const listing = ({ api }) => expect.poll(async () => (await api.getMe()).presentAt);
const openTab = (page, name) => page.getByRole('tab', { name }).click();

test('with the default off, a tap on Visible holds for one stay', async ({ open, accounts }) => {
  const ana = await accounts.member();
  const page = await open(ana);
  const byDefault = page.getByRole('switch', { name: /^Visible by default/ });
  await expect(words(page, HEATHROW)).toBeVisible();

  await test.step('turned off after leaving LHR, JFK starts invisible', async () => {
    await travelTo(page, null);
    await listing(ana).toBeNull();
    await openTab(page, 'Settings');
    await byDefault.click();
    await openTab(page, 'Home');
    await expect(words(page, 'Each airport starts invisible')).toBeVisible();
    await travelTo(page, 'JFK');
    await expect(words(page, KENNEDY)).toBeVisible();
    await expect(words(page, INVISIBLE)).toBeVisible();
    await listing(ana).toBeNull();
  });

  await test.step('resuming in town right after the tap ends the listing', async () => {
    await visibility(page).click();
    await expect(words(page, 'Crew here can see you')).toBeVisible();
    await listing(ana).toBe('JFK');
    await travelTo(page, null);
    await listing(ana).toBeNull();
    await expect(visibility(page)).not.toBeChecked();
  });

  await test.step('turning it on is a tap on Visible, and says so', async () => {
    await travelTo(page, 'JFK');
    await openTab(page, 'Settings');
    await expect(byDefault).toContainText('Turning this on makes you visible now');
    await byDefault.click();
    await listing(ana).toBe('JFK');
    await expect(byDefault).toBeChecked();
  });

  await test.step('a rough fix in Boston ends the stay at JFK', async () => {
    await openTab(page, 'Home');
    await page.context().setGeolocation({ latitude: 42.3601, longitude: -71.0589, accuracy: 5000 });
    await resume(page);
    await expect(words(page, 'Can’t tell yet')).toBeVisible();
    await listing(ana).toBeNull();
  });
});

test('going invisible is not claimed while requests hang or fail, and keeps trying', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const page = await open(ana);
  const hanging = [];
  await page.route('**/me/visibility', (route) => void hanging.push(route));
  await visibility(page).click();
  await expect(words(page, 'Others may still see you. Hiding…')).toBeVisible();

  await expect.poll(() => hanging.length).toBe(1);
  await hanging[0].fulfill(BROKEN);
  await expect(words(page, 'Others may still see you. Trying again…')).toBeVisible();
  await listing(ana).toBe('LHR');

  await expect.poll(() => hanging.length).toBe(2);
  await hanging[1].continue();
  await expect(words(page, INVISIBLE)).toBeVisible();
  await listing(ana).toBeNull();
});

for (const isSessionAlive of [true, false]) {
  const when = isSessionAlive ? 'with nobody signed in' : 'at the next sign-in, at CDG';
  test(`going invisible offline outlives a sign-out, and is sent ${when}`, async ({
    open,
    accounts,
    server,
  }) => {
    const ana = await accounts.member();
    const page = await open(ana);
    await expect(words(page, HEATHROW)).toBeVisible();
    await page.context().setOffline(true);
    await visibility(page).click();
    await openTab(page, 'Settings');
    await button(page, new RegExp(`^Sign out ${ana.email}`)).click();
    await button(page.getByRole('dialog'), 'Sign out').click();
    await expect(button(page, 'Continue with email')).toBeVisible();
    await listing(ana).toBe('LHR');

    if (!isSessionAlive) await ana.api.signOut();
    await page.context().setGeolocation(positionAt('CDG'));
    const signedOut = page.waitForResponse('**/auth/sign-out');
    await page.context().setOffline(false);
    expect((await signedOut).ok()).toBe(isSessionAlive);
    const crewAt = async (at) =>
      (await (await accounts.member({ at, visible: false })).api.getHome({ airport: at })).crew;
    expect(await crewAt('LHR')).toEqual([]);

    await signIn(page, server, ana.email);
    await expect(words(page, /Charles De Gaulle/)).toBeVisible();
    await expect(words(page, INVISIBLE)).toBeVisible();
    expect(await crewAt('CDG')).toEqual([]);
  });
}

test('a double tap on Stay invisible, before allowing location, stays invisible', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member({ visible: null });
  const page = await open(ana, { permissions: undefined });
  await button(page, 'Stay invisible').dblclick({ delay: 100 });
  await expect(visibility(page)).not.toBeChecked();
  await page.context().grantPermissions(['geolocation']);
  await resume(page);
  await expect(words(page, INVISIBLE)).toBeVisible();
  expect(await ana.api.getMe()).toMatchObject({ visible: false, visibilityChosen: true });
});

test('a second device with location off leaves the member listed, and says where', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  // Granting anything else denies the rest.
  const tablet = await open(ana, { permissions: ['camera'] });
  await expect(words(tablet, 'Location is off')).toBeVisible();
  await resume(tablet);
  await expectAccessible(tablet);
  await expect(words(tablet, 'Crew at LHR can see you')).toBeVisible();
  await listing(ana).toBe('LHR');

  const phone = await open(ana);
  await expect(words(phone, 'Crew here can see you')).toBeVisible();
  await visibility(tablet).click();
  await expect(words(phone, INVISIBLE)).toBeVisible();
});

test('a report that fails names its cause, is tried again, and lists nobody at the last airport', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const page = await open(ana);
  await expect(words(page, HEATHROW)).toBeVisible();
  await page.route('**/presence', (route) =>
    route.request().method() === 'PUT' ? route.fulfill(BROKEN) : route.continue(),
  );
  await travelTo(page, 'JFK');
  await expect(words(page, /^Something went wrong on our side/)).toBeVisible();
  await listing(ana).toBeNull();
  await page.unroute('**/presence');
  await expect(words(page, KENNEDY)).toBeVisible();
  await listing(ana).toBe('JFK');

  for (let change = 2; change <= limits.rate.airportChanges.count; change++) {
    await travelTo(page, change % 2 ? 'JFK' : 'LHR');
    await expect(words(page, change % 2 ? KENNEDY : HEATHROW)).toBeVisible();
  }
  await travelTo(page, 'CDG');
  await expect(words(page, /Try again in 24 hours/)).toBeVisible();
  await listing(ana).toBeNull();
});

test('Two clocks: with the phone 6 minutes fast, a fresh fix is at LHR', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member({ at: null });
  const page = await open(ana);
  await expect(words(page, 'You’re not at an airport')).toBeVisible();
  await page.goto('about:blank');
  await page.clock.install({ time: Date.now() + 6 * MINUTE_MS });
  await page.context().setGeolocation(positionAt('LHR'));
  await page.goto('/app/');
  await expect(words(page, HEATHROW)).toBeVisible();
  await listing(ana).toBe('LHR');
});
