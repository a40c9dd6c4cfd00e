import { button, expect, expectAccessible, test } from './support';
import {
  BEN,
  card,
  CLEO,
  dismissAdvice,
  field,
  joinButton,
  loseReply,
  seats,
  TITLE,
  words,
} from './support/hangs';

const at = ({ id }) => ({ path: `/hangs/${id}` });

test('acceptance 6: a man who opens a women-only hang finds Join disabled, with the reason', async ({
  open,
  accounts,
}) => {
  await (await accounts.member()).host({ womenOnly: true, note: 'Red scarf' });
  const page = await open(await accounts.member(BEN));
  await expect(joinButton(card(page))).toBeDisabled();
  await words(card(page), TITLE).click();

  await expect(words(page, 'Place and people are hidden')).toBeVisible();
  await expect(words(page, 'This hang is for women only.')).toBeVisible();
  await expect(joinButton(page)).toBeDisabled();
  await expect(page.locator('body')).not.toContainText(/Arrivals café|Red scarf|with Ana/);
  await expectAccessible(page);
});

test('acceptance 7: one join fills a hang for 2, and a third member can’t join', async ({
  open,
  accounts,
}) => {
  await (await accounts.member()).host({ maxSize: 2 });
  const benPage = await open(await accounts.member(BEN));
  const cleoPage = await open(await accounts.member(CLEO));
  await expect(joinButton(card(cleoPage))).toBeEnabled();

  await joinButton(card(benPage)).click();
  await expect(benPage.getByRole('dialog', { name: 'Before you go' })).toBeVisible();
  await expectAccessible(benPage);
  await dismissAdvice(benPage);
  await expect(card(benPage)).toContainText('You’re in');
  await expect(words(card(benPage), 'Full')).toBeVisible();

  await expect(seats(card(cleoPage), 2, 2)).toBeVisible();
  await expect(joinButton(card(cleoPage))).toBeDisabled();
  await joinButton(card(cleoPage)).click({ force: true });
  await expect(words(cleoPage, 'This hang is full.')).toBeVisible();
});

test('Join answers at once, says “You’re in” only after the server, and advises only once', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  await ana.host();
  await ana.host({ title: 'Second' });
  const page = await open(await accounts.member(BEN));
  const held = new Promise((resolve) => page.route('**/join', resolve, { times: 1 }));
  await joinButton(card(page)).click();
  await expect(button(card(page), /^Joining/)).toBeVisible();
  await expect(page.getByRole('dialog')).toBeHidden();
  await expect(card(page)).not.toContainText('You’re in');

  await (await held).continue();
  await dismissAdvice(page);
  await page.reload();
  await joinButton(card(page, 'Second')).click();
  await expect(card(page, 'Second')).toContainText('You’re in');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('the loser of the last seat is told kindly, and can ask to hear of the next', async ({
  open,
  accounts,
}) => {
  const hang = await (await accounts.member()).host({ maxSize: 2 });
  const cleo = await accounts.member(CLEO);
  const page = await open(await accounts.member(BEN));
  await page.route('**/join', (route) => cleo.join(hang).then(() => route.continue()));
  await joinButton(card(page)).click();

  await expect(words(page, 'So close. Someone just took the last spot.')).toBeVisible();
  await button(page, 'Notify me').click();
  await expect(card(page)).toContainText('Waiting for a spot');
  await expect(page.getByRole('dialog')).toBeHidden();
});

test('a second tap on Join doesn’t join the hang that the first one moved under it', async ({
  open,
  accounts,
}) => {
  const [ana, ben] = [await accounts.member(), await accounts.member(BEN)];
  const above = await ana.host({ title: 'Above' });
  await ana.host({ maxSize: 2 });
  const page = await open(ben);
  // The first join's advice would cover the list.
  await joinButton(card(page, 'Above')).click();
  await dismissAdvice(page);
  await ben.api.leaveHang({ params: above });
  await expect(card(page, 'Your next hang')).toBeHidden();
  await expect(joinButton(card(page, 'Above'))).toBeEnabled();

  // The next hang's card pushes the list down. Only the page itself can tap that soon after.
  const secondTap = joinButton(card(page, 'Above')).evaluate(async (join: HTMLElement) => {
    const top = () => join.getBoundingClientRect().top;
    const before = top();
    while (top() < before + 50) await new Promise(requestAnimationFrame);
    await new Promise((resolve) => setTimeout(resolve, 100));
    join.click();
  });
  await joinButton(card(page)).dblclick();
  await secondTap;
  await expect(joinButton(card(page, 'Above'))).toBeEnabled();
  expect((await ben.api.listMyHangs()).items).toMatchObject([{ title: TITLE }]);
});

test('a join that is retried after a lost reply succeeds, with one seat', async ({
  open,
  accounts,
}) => {
  const hang = await (await accounts.member()).host({ maxSize: 2 });
  const page = await open(await accounts.member(BEN), at(hang));
  await page.routeWebSocket('**/socket', () => undefined);
  await page.reload();
  await expect(joinButton(page)).toBeEnabled();
  // The socket, or fetching the hang again, would show the seat, and leave nothing to retry.
  await page.route(`**/hangs/${hang.id}`, (route) =>
    route.fulfill({ json: { ...hang, relation: null } }),
  );
  await loseReply(page, '**/join');
  await joinButton(page).click();
  await expect(words(page, /^Can’t reach Crew Meetup/)).toBeVisible();

  await page.route('**/join', (route) =>
    page.unroute(`**/hangs/${hang.id}`).then(() => route.continue()),
  );
  await joinButton(page).click();
  await dismissAdvice(page);
  await expect(words(page, 'You’re in')).toBeVisible();
  await expect(seats(page, 2, 2)).toBeVisible();
});

test('without a membership, Join leads to Membership and back to the hang', async ({
  open,
  accounts,
}) => {
  const hang = await (await accounts.member()).host();
  const page = await open(await accounts.member({ ...BEN, membership: false }), at(hang));
  await expect(words(page, 'Joining needs a membership.')).toBeVisible();
  await joinButton(page).click();
  await button(page, /^Buy/).click();
  await joinButton(page).click();
  await dismissAdvice(page);
  await expect(words(page, 'You’re in')).toBeVisible();
});

test('Does the host count? Size 2 has one spot, one join fills it, and size 3 reopens it', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const hang = await ana.host({ maxSize: 2 });
  const hostPage = await open(ana, at(hang));
  const cleoPage = await open(await accounts.member(CLEO));
  await expect(words(hostPage, '2 people including you · 1 spot')).toBeVisible();
  await expect(words(card(cleoPage), '1 spot left')).toBeVisible();

  await (await accounts.member(BEN)).join(hang);
  await expect(words(hostPage, '2 people including you · Full')).toBeVisible();
  await expect(words(card(cleoPage), 'Full')).toBeVisible();

  await button(hostPage, 'Increase Group size').click();
  await expect(seats(card(cleoPage), 2, 3)).toBeVisible();
  await expect(joinButton(card(cleoPage))).toBeEnabled();
  await button(hostPage, 'Open thread').click();
  await expect(words(hostPage, 'The host changed the group size to 3')).toBeVisible();
});

test('Size below headcount: with four in, 3 is refused and 4 is full, and nobody is removed', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const hang = await ana.host({ maxSize: 5 });
  for (const displayName of ['Ben', 'Cleo', 'Dev'])
    await (await accounts.member({ displayName })).join(hang);
  const page = await open(ana, at(hang));
  await button(page, 'Decrease Group size').click();
  await expect(words(page, '4 people including you · Full')).toBeVisible();
  await button(page, 'Decrease Group size').click({ force: true });
  await expect(words(page, /^4 people are already in/)).toBeVisible();

  await expect
    .poll(() => ana.api.getHang({ params: { id: hang.id } }))
    .toMatchObject({ state: 'full', maxSize: 4, members: { length: 4 } });
});

test('waiting for a spot: the host adds a seat, and those waiting are told but not joined', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const hang = await ana.host({ maxSize: 2 });
  await (await accounts.member(BEN)).join(hang);
  const hostPage = await open(ana, at(hang));
  const page = await open(await accounts.member(CLEO), at(hang));
  const waiting = words(hostPage, '1 person is waiting for a spot');
  await button(page, 'Tell me if a spot opens').click();
  await expect(waiting).toBeVisible();
  await button(page, 'Stop waiting').click();
  await expect(waiting).toBeHidden();
  await button(page, 'Tell me if a spot opens').click();
  await expect(waiting).toBeVisible();
  await expect(words(hostPage, /Cleo/)).toBeHidden();
  await Promise.all([expectAccessible(page), expectAccessible(hostPage)]);

  await button(hostPage, 'Add a seat').click();
  await expect(words(page, `A spot opened in “${TITLE}”.`)).toBeVisible();
  await expect(seats(page, 2, 3)).toBeVisible();
  await joinButton(page).click();
  await expect(seats(hostPage, 3, 3)).toBeVisible();
  await expect(waiting).toBeHidden();
});

test('Removed guest returns: they are told, and can’t join again', async ({ open, accounts }) => {
  const [ana, ben] = [await accounts.member(), await accounts.member(BEN)];
  const hang = await ana.host();
  await ben.join(hang);
  const [hostPage, benPage] = [await open(ana, at(hang)), await open(ben, at(hang))];
  await expect(words(benPage, 'You’re in')).toBeVisible();
  await button(hostPage, 'Remove Ben').click();
  await button(hostPage, 'Remove').click();

  await expect(words(benPage, `The host removed you from “${TITLE}”.`)).toBeVisible();
  await expect(seats(hostPage, 1, 4)).toBeVisible();
  await expect(words(benPage, 'This hang isn’t available to you.')).toBeVisible();
  await expect(joinButton(benPage)).toBeDisabled();
  await expect(ben.join(hang)).rejects.toThrow('unavailable');
});

test('a guest sees the host’s edit, opens their profile, reports the hang and leaves', async ({
  open,
  accounts,
}) => {
  const [ana, ben] = [await accounts.member(), await accounts.member(BEN)];
  const hang = await ana.host({ maxSize: 2 });
  await ben.join(hang);
  const [hostPage, page] = [await open(ana, at(hang)), await open(ben, at(hang))];
  await button(hostPage, /^Edit hang/).click();
  await field(hostPage, 'Meeting area').fill('Departures, zone C');
  await expectAccessible(hostPage);
  await button(hostPage, 'Save changes').click();
  await expect(words(page, `“${TITLE}” has a new meeting area.`)).toBeVisible();
  await expect(words(page, 'Departures, zone C')).toBeVisible();

  await button(page, /^Ana/).click();
  await expect(words(page, 'Verified crew')).toBeVisible();
  await button(page, 'Close').click();
  await button(page, 'Report').click();
  await page.getByRole('radio', { name: /^Spam/ }).click();
  await button(page, 'Send report').click();
  await expect(words(page, /^Report sent/)).toBeVisible();

  await button(page, 'Leave hang').click();
  await button(page, 'Leave').click();
  await expect(joinButton(page)).toBeEnabled();
  await expect(words(hostPage, '2 people including you · 1 spot')).toBeVisible();
});

test('invisible members host and join, and outsiders see only the host’s name', async ({
  open,
  accounts,
}) => {
  const hostPage = await open(await accounts.member({ visible: false }));
  const guestPage = await open(await accounts.member({ ...BEN, visible: false }));
  const outsiderPage = await open(await accounts.member(CLEO));
  await button(hostPage, 'Create Hang').click();
  await expect(words(hostPage, /will show you as its host/)).toBeInViewport();
  await field(hostPage, 'Title').fill(TITLE);
  await field(hostPage, 'Meeting area').fill('Arrivals café');
  await button(hostPage, 'Publish').click();
  await joinButton(card(guestPage)).click();
  await expect(button(hostPage, /^Ben/)).toBeVisible();

  await expect(seats(card(outsiderPage), 2, 4)).toBeVisible();
  await expect(words(outsiderPage, 'No crew visible here right now')).toBeVisible();
  await words(card(outsiderPage), TITLE).click();
  await expect(button(outsiderPage, /^Ana.*Host$/)).toBeVisible();
  await expect(words(outsiderPage, 'Crew member')).toBeVisible();
  await expect(outsiderPage.locator('body')).not.toContainText('Ben');
});

test('a guest who blocks another guest is offered Leave', async ({ open, accounts }) => {
  const hang = await (await accounts.member()).host();
  const [ben, cleo] = [await accounts.member(BEN), await accounts.member(CLEO)];
  await Promise.all([ben.join(hang), cleo.join(hang)]);
  const page = await open(cleo, at(hang));
  await button(page, /^Ben/).click();
  await button(page, 'Block').click();
  await button(page.getByRole('dialog', { name: 'Block Ben?' }), 'Block').click();
  await expect(words(page, /^Someone you blocked is going too/)).toBeVisible();

  await button(page, 'Leave hang').first().click();
  await button(page, 'Leave').click();
  await expect(words(page, 'This isn’t available')).toBeVisible();
});

test('My Hangs and its hangs open after a restart while the server is out of reach', async ({
  open,
  accounts,
}) => {
  const ben = await accounts.member(BEN);
  await ben.join(await (await accounts.member()).host());
  const page = await open(ben, { path: '/my-hangs', at: null });
  await expect(card(page)).toContainText('You’re in');
  await expect.poll(() => page.evaluate(() => JSON.stringify(localStorage))).toContain(TITLE);

  await page.route(
    (url) => !url.pathname.startsWith('/app'),
    (route) => route.abort(),
  );
  await page.reload();
  await expect(words(page, /Last updated/)).toBeVisible();
  await words(card(page), TITLE).click();
  await expect(words(page, 'Coffee at LHR')).toBeVisible();
  await expect(words(page, 'Arrivals café')).toBeVisible();
});
