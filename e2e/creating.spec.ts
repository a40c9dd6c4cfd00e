import { button, expect, expectAccessible, test } from './support';
import { BEN, card, field, loseReply, pickStart, seats, TITLE, words } from './support/hangs';

const hangsOf = async ({ api }) => (await api.listMyHangs()).items;
const published = (page) => expect(words(page, 'You’re hosting')).toBeVisible();
const choose = (page, name) => page.getByRole('radio', { name, exact: true }).click();

test('a plain coffee takes the meeting area and three taps from Home', async ({
  open,
  accounts,
}) => {
  const benPage = await open(await accounts.member(BEN));
  const page = await open(await accounts.member());
  await button(page, 'Create Hang').click();
  await expect(field(page, 'Meeting area')).toBeInViewport();
  await field(page, 'Meeting area').click();
  await page.keyboard.type('Arrivals café');
  await button(page, 'Publish').click();

  await published(page);
  await expect(words(page, /^in (29|3[0-5]) min$/)).toBeVisible();
  await expect(words(page, '4 people including you · 3 spots')).toBeVisible();
  await expectAccessible(page);
  await expect(seats(card(benPage, 'Coffee and a chat'), 1, 4)).toBeVisible();
  await button(page, 'Back').click();
  await expect(card(page, 'Coffee and a chat')).toContainText('You’re hosting');
});

test('acceptance 8: without a membership, Create Hang leads to Membership', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.member({ membership: false }));
  await button(page, 'Create Hang').click();
  await expect(page).toHaveURL(/\/membership\b/);

  await button(page, /^Buy/).click();
  await expect(field(page, 'Meeting area')).toBeVisible();
});

test('a category offers a title and size without overwriting the host’s, and errors sit at their fields', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const page = await open(ana, { path: '/hangs/new' });
  await choose(page, 'Food');
  await expect(field(page, 'Title')).toHaveValue('A bite to eat');
  await expect(seats(page, 1, 6)).toBeVisible();
  await field(page, 'Title').fill('Go');
  await choose(page, 'Workout');
  await expect(field(page, 'Title')).toHaveValue('Go');

  await page.getByRole('switch', { name: /^Women only/ }).click();
  await page.getByRole('switch', { name: /^Same airline/ }).click();
  await field(page, 'Youngest age').fill('90');
  await button(page, 'Publish').click();
  await expect(field(page, 'Title')).toHaveAccessibleDescription(/3 characters or more/);
  await expect(field(page, 'Meeting area')).toHaveAccessibleDescription('Say where to meet');
  await expect(field(page, 'Youngest age')).toHaveAccessibleDescription(/your own age/);
  await expectAccessible(page);

  await field(page, 'Title').fill('  Go   running ');
  await field(page, 'Meeting area').fill('Park gate');
  await field(page, 'Note').fill('Slow pace');
  await field(page, 'Youngest age').fill('２５');
  await field(page, 'Oldest age').fill('٦٠');
  await choose(page, 'In 2 h');
  await button(page, 'Publish').click();
  await published(page);
  await expect(words(page, 'Slow pace')).toBeVisible();
  expect(await hangsOf(ana)).toMatchObject([
    {
      category: 'workout',
      title: 'Go running',
      maxSize: 3,
      womenOnly: true,
      sameAirline: true,
      ageMin: 25,
      ageMax: 60,
    },
  ]);
});

test('The phone’s time zone: 19:00 at NRT is stored as 10:00Z and shown as 19:00 in New York', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member({ at: 'NRT' });
  const page = await open(ana, { path: '/hangs/new', timezoneId: 'America/New_York' });
  await field(page, 'Meeting area').fill('Station, west exit');
  await pickStart(page, '19:00');
  await button(page, 'Publish').click();

  await published(page);
  await expect(words(page, /^(Today|Tomorrow) 19:00 NRT time$/)).toBeVisible();
  expect((await hangsOf(ana))[0].startAt).toMatch(/T10:0/);
});

test('Emoji count: a title of 60 woman-pilot emoji is taken, and one of 61 is refused', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.member(), { path: '/hangs/new' });
  await field(page, 'Meeting area').fill('Arrivals café');
  await field(page, 'Title').fill('👩‍✈️'.repeat(61));
  await expect(words(page, '61/60')).toBeVisible();
  await button(page, 'Publish').click();
  await expect(field(page, 'Title')).toHaveAccessibleDescription('Use 60 characters or fewer');

  await field(page, 'Title').fill('👩‍✈️'.repeat(60));
  await button(page, 'Publish').click();
  await published(page);
  await expect(words(page, '👩‍✈️'.repeat(60))).toBeVisible();
});

test('Double tap: Publish makes one hang, also when it is sent again after a lost reply', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const page = await open(ana, { path: '/hangs/new' });
  await field(page, 'Meeting area').fill('Arrivals café');
  await loseReply(page, '**/hangs');
  await button(page, 'Publish').click();
  await expect(words(page, /^Can’t reach Crew Meetup/)).toBeVisible();
  const [first] = await hangsOf(ana);

  await button(page, 'Publish').dblclick();
  await expect(page).toHaveURL(new RegExp(`/hangs/${first.id}`));
  expect(await hangsOf(ana)).toHaveLength(1);
});

test('the draft survives going offline and a restart, and goes once it is published', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.member(), { path: '/hangs/new' });
  await choose(page, 'Nightlife');
  await button(page, 'Decrease Group size').click();
  await page.context().setOffline(true);
  await field(page, 'Meeting area').fill('The old town gate');
  await expect(button(page, 'Publish')).toBeDisabled();
  await button(page, 'Publish').click({ force: true });
  await expect(words(page, /^You’re offline/)).toBeVisible();

  await page.context().setOffline(false);
  await page.reload();
  await expect(field(page, 'Meeting area')).toHaveValue('The old town gate');
  await expect(field(page, 'Title')).toHaveValue('A night out');
  await expect(seats(page, 1, 7)).toBeVisible();
  await button(page, 'Publish').click();
  await published(page);

  await page.goto('/app/hangs/new');
  await expect(field(page, 'Meeting area')).toHaveValue('');
});

test('the limit of two is explained before the form, and a cancelled hang can be hosted again', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  await ana.host({ category: 'food', maxSize: 9, note: 'Bring cash' });
  await ana.host({ title: 'Another' });
  const page = await open(ana);
  await button(page, 'Create Hang').click();
  await expect(words(page, 'You’re already hosting 2 hangs')).toBeVisible();
  await expect(field(page, 'Title')).toBeHidden();

  await button(page, 'Go to My Hangs').click();
  await expect(page.getByRole('radio', { name: 'Upcoming' })).toBeVisible();
  await expectAccessible(page);
  await words(card(page), TITLE).click();
  await button(page, 'Cancel hang').click();
  await expectAccessible(page);
  await button(page, 'Yes, cancel it').click();
  await expect(words(page, 'Cancelled')).toBeVisible();
  await button(page, 'Back').click();

  await choose(page, 'Past');
  await button(card(page), 'Host again').click();
  await expect(field(page, 'Note')).toHaveValue('Bring cash');
  await button(page, 'Publish').click();
  await published(page);
  await expect(words(page, '9 people including you · 8 spots')).toBeVisible();
});

async function publishWithLostReply(page, area) {
  await field(page, 'Meeting area').fill(area);
  await loseReply(page, '**/hangs');
  await button(page, 'Publish').click();
  await expect(words(page, /^Can’t reach Crew Meetup/)).toBeVisible();
}

const liveHangsOf = async ({ api }) =>
  (await api.listMyHangs({ query: { when: 'upcoming' } })).items;

test('after a lost reply, an edited form gives one hang with what is on screen, also at the limit', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const page = await open(ana, { path: '/hangs/new' });
  await publishWithLostReply(page, 'Hotel Aurora');
  await field(page, 'Meeting area').fill('West exit');
  await button(page, 'Publish').click();
  await published(page);
  expect(await hangsOf(ana)).toMatchObject([{ areaText: 'West exit' }]);

  // A filter can't be edited, so the hang without it goes.
  await page.goto('/app/hangs/new');
  await choose(page, 'In 2 h');
  await publishWithLostReply(page, 'East exit');
  await page.getByRole('switch', { name: /^Women only/ }).click();
  await button(page, 'Publish').click();
  await published(page);
  expect(await liveHangsOf(ana)).toMatchObject([
    { areaText: 'West exit' },
    { areaText: 'East exit', womenOnly: true },
  ]);
});

test('after a lost reply, a reopened form gives that hang, or a new one if it was cancelled', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const page = await open(ana, { path: '/hangs/new' });
  await publishWithLostReply(page, 'West exit');
  await page.reload();
  await button(page, 'Publish').click();
  await published(page);
  expect(await hangsOf(ana)).toHaveLength(1);

  await page.goto('/app/hangs/new');
  await publishWithLostReply(page, 'East exit');
  for (const params of await liveHangsOf(ana)) await ana.api.cancelHang({ params });
  await page.reload();
  await button(page, 'Publish').click();
  await published(page);
  expect(await liveHangsOf(ana)).toMatchObject([{ areaText: 'East exit' }]);
});
