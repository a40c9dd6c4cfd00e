import { HOUR_MS } from '@crew-meetup/shared';
import { button, expect, expectAccessible, positionAt, test } from './support';
import {
  BEN,
  card,
  CLEO,
  dismissAdvice,
  joinButton,
  loseReply,
  resume,
  TITLE,
  words,
} from './support/hangs';
import { travelTo, visibility } from './support/presence';

const NOBODY = 'No crew visible here right now';
const crewSeenBy = async ({ api }) =>
  (await api.getHome({ airport: 'LHR' })).crew.map(({ firstName }) => firstName);

test('acceptance 4: two visible members at one airport see each other, and no coordinates', async ({
  open,
  accounts,
}) => {
  // Neither has a presence until their own device reports it.
  const ana = await accounts.member({ at: null });
  const ben = await accounts.member({ ...BEN, at: null });
  const anaPage = await open(ana, { at: 'LHR' });
  await expect(words(anaPage, 'London Heathrow Airport')).toBeVisible();
  await expect(words(anaPage, NOBODY)).toBeVisible();
  await expect(words(anaPage, 'No hangs here yet')).toBeVisible();
  await expectAccessible(anaPage);

  const benPage = await open(ben, { at: 'LHR' });
  await expect(button(anaPage, 'Ben Lufthansa Pilot · FRA')).toBeVisible();
  await expect(button(benPage, 'Ana British Airways Cabin crew · LHR')).toBeVisible();
  await expect(words(anaPage, '1 crew here')).toBeVisible();

  await button(anaPage, /^Ben/).click();
  await expect(words(anaPage, 'Verified crew')).toBeVisible();
  const sent = JSON.stringify(await ana.api.getHome({ airport: 'LHR' }));
  const shown = await Promise.all([anaPage, benPage].map((page) => page.innerText('body')));
  expect([sent, ...shown].join()).not.toMatch(/51\.4\d*[,"} ]|-0\.4/);
});

test('acceptance 5: a member who goes invisible is gone from the other’s list within 10 s', async ({
  open,
  accounts,
}) => {
  const anaPage = await open(await accounts.member());
  const benPage = await open(await accounts.member(BEN));
  await expect(button(benPage, /^Ana/)).toBeVisible();

  await visibility(anaPage).click();
  await expect(visibility(anaPage)).not.toBeChecked();
  await expect(words(benPage, NOBODY)).toBeVisible({ timeout: 10_000 });
  await benPage.reload();
  await expect(words(benPage, NOBODY)).toBeVisible();
  await expect(button(anaPage, /^Ben/)).toBeVisible();

  await visibility(anaPage).click();
  await expect(button(benPage, /^Ana/)).toBeVisible();
});

test('a new member gets a crew pass, and is invisible until their own tap', async ({
  open,
  accounts,
}) => {
  const ben = await accounts.member(BEN);
  const page = await open(await accounts.member({ visible: null }));
  const pass = page.getByRole('region', { name: 'Your crew pass' });
  for (const text of ['Ana', 'British Airways', 'Cabin crew', 'LHR', /^Join before you leave/]) {
    await expect(words(pass, text)).toBeVisible();
  }
  await expect(button(pass, 'Stay invisible')).toBeInViewport({ ratio: 1 });
  await expect(button(page, /^Ben/)).toBeVisible();
  await expectAccessible(page);
  expect(await crewSeenBy(ben)).toEqual([]);

  await loseReply(page, '**/me/visibility');
  await button(pass, 'Be visible').dblclick({ delay: 100 });
  await expect(words(page, 'Crew here can see you')).toBeVisible();
  await expect(visibility(page)).toBeChecked();
  await expect(pass).toBeHidden();
  await expect.poll(() => crewSeenBy(ben)).toEqual(['Ana']);
});

test('with the default on invisible, the next airport starts invisible', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  await ana.api.setVisibility({ body: { visibleByDefault: false } });
  const page = await open(ana);
  await expect(words(page, 'London Heathrow Airport')).toBeVisible();
  await expect(visibility(page)).toBeChecked();

  await travelTo(page, 'NRT');
  await expect(words(page, /^Narita International/)).toBeVisible();
  await expect(visibility(page)).not.toBeChecked();
});

test('going invisible offline holds at once, and reaches the server later', async ({
  open,
  accounts,
}) => {
  const ben = await accounts.member(BEN);
  await ben.host();
  const page = await open(await accounts.member());
  await expect(card(page)).toBeVisible();

  await page.context().setOffline(true);
  await expect(words(page, /^Offline · Last updated/)).toBeVisible();
  await visibility(page).click();
  await expect(visibility(page)).not.toBeChecked();
  await expect(words(page, 'Others may see you until you’re back online')).toBeVisible();
  await expect(button(page, 'Create Hang')).toBeDisabled();
  await joinButton(page).click({ force: true });
  await expect(words(page, /^You’re offline/)).toBeVisible();
  await expectAccessible(page);
  expect(await crewSeenBy(ben)).toEqual(['Ana']);

  await page.context().setOffline(false);
  await expect.poll(() => crewSeenBy(ben)).toEqual([]);
  await expect(visibility(page)).not.toBeChecked();
  await expect(joinButton(page)).toBeEnabled();
});

test('leaving the radius hides the hangs, and one already joined still works', async ({
  open,
  accounts,
}) => {
  const [ana, ben] = [await accounts.member(), await accounts.member(BEN)];
  await ana.join(await ben.host());
  const [anaPage, benPage] = [await open(ana), await open(ben)];
  await expect(card(anaPage)).toBeVisible();
  await expect(button(benPage, /^Ana/)).toBeVisible();

  await travelTo(anaPage, null);
  await expect(words(anaPage, 'You’re not at an airport')).toBeVisible();
  await expect(card(anaPage)).toBeHidden();
  await expect(words(anaPage, TITLE)).toBeInViewport();
  await expect(words(benPage, NOBODY)).toBeVisible();
  await expectAccessible(anaPage);

  await words(anaPage, TITLE).click();
  await expect(words(anaPage, 'Arrivals café')).toBeVisible();
  await expect(button(anaPage, 'Open thread')).toBeVisible();
});

test('A poor fix: 2 km from LHR with 5 km accuracy gives no presence', async ({
  open,
  accounts,
}) => {
  const ben = await accounts.member(BEN);
  const { latitude, longitude } = positionAt('LHR');
  const geolocation = { latitude: latitude + 0.017, longitude, accuracy: 5000 };
  const page = await open(await accounts.member({ at: null }), { geolocation });
  await expect(words(page, 'Can’t tell yet')).toBeVisible();
  await expectAccessible(page);
  expect(await crewSeenBy(ben)).toEqual([]);

  await page.context().setGeolocation(positionAt('LHR'));
  await resume(page);
  await expect(button(page, /^Ben/)).toBeVisible();
});

test('without location permission, Home explains, and recovers once it is given', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.member({ at: null }), {
    at: 'LHR',
    permissions: undefined,
  });
  await expect(button(page, 'Allow location')).toBeVisible();
  await expectAccessible(page);

  // Granting anything else denies the rest.
  await page.context().grantPermissions(['camera']);
  await button(page, 'Allow location').click();
  await expect(words(page, 'Location is off')).toBeVisible();
  await button(page, 'Open Settings').click();
  await expect(words(page, /address bar/)).toBeVisible();
  await expectAccessible(page);

  await page.context().grantPermissions(['geolocation']);
  await resume(page);
  await expect(words(page, 'London Heathrow Airport')).toBeVisible();
});

test('the list keeps its order, so a tap on Join gives that seat or the reason', async ({
  open,
  accounts,
}) => {
  const [ben, cleo] = [await accounts.member(BEN), await accounts.member(CLEO)];
  const inHours = (hours) => new Date(Date.now() + hours * HOUR_MS).toISOString();
  const lost = await ben.host({ title: 'Lost seat', maxSize: 2, startAt: inHours(1) });
  await ben.host({ title: 'Last seat', maxSize: 2, startAt: inHours(2) });
  await cleo.host({ title: 'Roomy', startAt: inHours(3) });
  const ana = await accounts.member();
  const page = await open(ana, { viewport: { width: 390, height: 1400 } });
  const topOf = async (title) => (await card(page, title).boundingBox()).y;

  const takeSeatFirst = (route) => cleo.join(lost).then(() => route.continue());
  await page.route('**/join', takeSeatFirst, { times: 1 });
  await joinButton(card(page, 'Lost seat')).dblclick({ delay: 100 });
  await expect(words(page, /Someone just took the last spot/)).toBeVisible();

  await joinButton(card(page, 'Last seat')).dblclick({ delay: 100 });
  await dismissAdvice(page);
  await expect(words(card(page, 'Last seat'), 'You’re in')).toBeVisible();
  const { items } = await ana.api.listMyHangs({ query: { when: 'upcoming' } });
  expect(items.map(({ title }) => title)).toEqual(['Last seat']);
  expect(await topOf('Lost seat')).toBeLessThan(await topOf('Last seat'));
  expect(await topOf('Last seat')).toBeLessThan(await topOf('Roomy'));
});

test('below one’s own next hang and a long airport name, the first Join needs no scrolling', async ({
  open,
  accounts,
}) => {
  await (await accounts.member({ ...BEN, at: 'BWI' })).host();
  const ana = await accounts.member({ at: 'BWI' });
  await ana.host({ title: 'Dinner', startAt: new Date(Date.now() + 5 * HOUR_MS).toISOString() });
  const page = await open(ana, { viewport: { width: 390, height: 844 } });
  await expect(words(page, 'Dinner')).toHaveCount(2);
  const [next, name, join, tabs] = await Promise.all(
    [
      words(page, 'Dinner').first(),
      words(page, /^Baltimore.*Airport$/),
      joinButton(page),
      page.getByRole('tablist'),
    ].map((part) => part.boundingBox()),
  );
  expect(next.y).toBeLessThan(name.y);
  expect(name.height).toBeGreaterThan(30);
  expect(join.y + join.height).toBeLessThan(tabs.y);
});

test('offline, See all and a mini profile keep those whom Home has shown', async ({
  open,
  accounts,
}) => {
  await accounts.member(BEN);
  await accounts.member(CLEO);
  const page = await open(await accounts.member());
  await expect(button(page, /^Ben Lufthansa/)).toBeVisible();
  await page.context().setOffline(true);
  await button(page, 'See all').click();
  await expect(words(page, 'Crew at LHR')).toBeVisible();
  await expect(words(page, /^Offline · Last updated/)).toBeVisible();
  await button(page, 'Ben Lufthansa · Pilot · FRA').click();
  await expect(page.getByRole('dialog')).toContainText('Lufthansa');
});

test('on reopening, hangs show before any reply, and the crew list was never on disk', async ({
  open,
  accounts,
}) => {
  await (await accounts.member(BEN)).host();
  await accounts.member(CLEO);
  const page = await open(await accounts.member());
  await expect(button(page, /^Cleo/)).toBeVisible();
  const disk = () => page.evaluate(() => JSON.stringify(localStorage));
  await expect.poll(disk).toContain(TITLE);
  expect(await disk()).not.toContain('Cleo');

  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    () => undefined,
  );
  await page.reload();
  await expect(card(page)).toBeVisible();
  await expect(words(page, /^Looking for crew|^Who’s here/)).toBeVisible();
});

test('a hub’s crew and hangs page, with few rows mounted and the first hang in reach', async ({
  open,
  accounts,
}) => {
  const ben = await accounts.member(BEN);
  const hang = await ben.host();
  const ana = await accounts.member();
  const home = await ana.api.getHome({ airport: 'LHR' });
  const many = (length, make) => Array.from({ length }, (_, index) => make(index));
  const crew = many(1000, (index) => ({
    ...home.crew[0],
    id: `${index}`,
    firstName: `Crew${index}`,
  }));
  const hangs = many(60, (index) => ({
    ...home.hangs[0],
    id: `${hang.id}${index}`,
    title: `Hang ${index}`,
  }));

  // Signing up a thousand people would take minutes, so these three answers are made up.
  const page = await open(ana);
  await page.routeWebSocket('**/socket', () => undefined);
  await page.route(/\/home(\/|$)/, (route) => {
    const { pathname, searchParams } = new URL(route.request().url());
    const from = Number(searchParams.get('cursor'));
    const pageOf = (all, size) => ({
      items: all.slice(from, from + size),
      nextCursor: from + size < all.length ? String(from + size) : null,
    });
    const first = {
      crew: crew.slice(0, 50),
      crewCursor: '50',
      hangs: hangs.slice(0, 20),
      hangsCursor: '20',
    };
    const answers = {
      '/home': { ...home, ...first, crewCount: crew.length },
      '/home/crew': pageOf(crew, 50),
      '/home/hangs': pageOf(hangs, 20),
    };
    return route.fulfill({ json: answers[pathname] });
  });
  await page.reload();
  const scrollTo = (row, by) =>
    expect(async () => {
      await page.mouse.move(195, 600);
      await page.mouse.wheel(0, by);
      await expect(row).toBeVisible({ timeout: 250 });
    }).toPass();

  await expect(joinButton(card(page, 'Hang 0'))).toBeInViewport();
  await scrollTo(card(page, 'Hang 59'), 5000);
  expect(await page.getByRole('group').count()).toBeLessThan(30);

  await scrollTo(card(page, 'Hang 0'), -50_000);
  await button(page, 'See all').click();
  await expect(words(page, '1000 crew here')).toBeVisible();
  await expectAccessible(page);
  await scrollTo(button(page, /^Crew999 /), 5000);
  expect(await button(page, /^Crew\d/).count()).toBeLessThan(80);
});
