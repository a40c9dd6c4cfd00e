import { button, expect, expectAccessible, test } from './support';
import { BEN, CLEO, field, say, setInForeground, words, write } from './support/hangs';

async function hostAndGuest(accounts) {
  const [ana, ben] = [await accounts.member(), await accounts.member(BEN)];
  const { id } = await ana.host();
  await ben.join({ id });
  return { ana, ben, id, thread: { path: `/hangs/${id}/thread` } };
}

/** The list reuses its rows, so their order on screen isn't their order in the page. */
const topToBottom = (rows) =>
  rows.evaluateAll((all) =>
    all
      .sort((a, b) => a.getBoundingClientRect().y - b.getBoundingClientRect().y)
      .map((row) => row.textContent),
  );

/** Puts the page's sockets behind switches that lose frames without closing anything. */
async function unreliableLink(page) {
  const link = { losesDown: false, losesUp: false };
  await page.routeWebSocket('**/socket', (app) => {
    const server = app.connectToServer();
    app.onMessage((frame) => link.losesUp || server.send(frame));
    server.onMessage((frame) => link.losesDown || app.send(frame));
  });
  await page.reload();
  return link;
}

test('participants talk, report a message and open a profile, and an outsider can’t read it', async ({
  open,
  accounts,
}) => {
  const { ana, ben, thread } = await hostAndGuest(accounts);
  const [anaPage, benPage] = [await open(ana, thread), await open(ben, thread)];
  await expect(words(anaPage, 'Ben joined')).toBeVisible();
  await expectAccessible(anaPage);
  await write(anaPage, '<b>Window</b> table 👩‍✈️');
  await expect(field(anaPage, 'Message')).toHaveValue('');
  await write(benPage, 'In the lift');
  await expect(words(benPage, '<b>Window</b> table 👩‍✈️')).toBeVisible();
  await expect(words(benPage, 'Sending…')).toBeHidden();
  await expect(words(benPage, 'In the lift')).toHaveCount(1);

  await button(anaPage, 'Ben: In the lift').click();
  await expectAccessible(anaPage);
  await button(anaPage, 'Report message').click();
  await anaPage.getByRole('radio', { name: /^Spam/ }).click();
  await button(anaPage, 'Send report').click();
  await expect(words(anaPage, /^Report sent/)).toBeVisible();
  await button(benPage, 'Ana’s profile').click();
  await expect(words(benPage, 'Verified crew')).toBeVisible();

  await field(anaPage, 'Message').fill('x'.repeat(501));
  await expect(field(anaPage, 'Message')).toHaveAccessibleDescription(
    'Use 500 characters or fewer',
  );
  await expect(button(anaPage, 'Send')).toBeDisabled();

  const outsiderPage = await open(await accounts.member(CLEO), thread);
  await expect(words(outsiderPage, 'Only for people in this hang')).toBeVisible();
});

test('Dead socket: after 10 minutes in the background, three messages and a cancellation show once, in order', async ({
  open,
  accounts,
  server,
}) => {
  const { ana, ben, id, thread } = await hostAndGuest(accounts);
  const page = await open(ben, thread);
  await page.clock.install();
  const link = await unreliableLink(page);
  await expect(words(page, 'You joined')).toBeVisible();
  await say(server, ana, id, ['Word 0']);
  await expect(words(page, 'Word 0')).toBeVisible();

  await setInForeground(page, false);
  link.losesDown = link.losesUp = true;
  await page.clock.fastForward('10:00');
  await say(server, ana, id, ['Word 1', 'Word 2', 'Word 3']);
  await ana.api.cancelHang({ params: { id } });
  link.losesDown = link.losesUp = false;
  await setInForeground(page, true);

  await expect
    .poll(() => topToBottom(words(page, /^Word \d$|^The hang was cancelled$/)))
    .toEqual(['Word 0', 'Word 1', 'Word 2', 'Word 3', 'The hang was cancelled']);
  await expect(words(page, /its thread is read-only/)).toBeVisible();
  await expect(field(page, 'Message')).toBeHidden();
});

test('while reconnecting, Send is disabled and the draft stays', async ({
  open,
  accounts,
  server,
}) => {
  const { ben, thread } = await hostAndGuest(accounts);
  const page = await open(ben, thread);
  await field(page, 'Message').fill('Running late');
  await expect(button(page, 'Send')).toBeEnabled();

  await server.stop();
  await expect(words(page, 'Reconnecting…')).toBeVisible();
  await expect(button(page, 'Send')).toBeDisabled();
  await expectAccessible(page);
  await server.start();
  await button(page, 'Send').click();
  await expect(button(page, 'Send')).toBeDisabled();
  await expect(words(page, 'Sending…')).toBeHidden();
  await expect(words(page, 'Running late')).toHaveCount(1);
});

test('a message lost on the way up, and one whose receipt is lost, each arrive once', async ({
  open,
  accounts,
}) => {
  const { ana, ben, id, thread } = await hostAndGuest(accounts);
  const stored = async () =>
    (await ana.api.listMessages({ params: { id } })).items
      .filter(({ kind }) => kind === 'text')
      .map(({ body }) => body);
  const page = await open(ben, thread);
  const link = await unreliableLink(page);
  await expect(words(page, 'You joined')).toBeVisible();

  link.losesDown = true;
  await write(page, 'First');
  await expect.poll(stored).toEqual(['First']);
  link.losesUp = true;
  await write(page, 'Second');
  await expect(words(page, 'Sending…')).toHaveCount(2);

  link.losesDown = link.losesUp = false;
  await page.reload();
  await expect.poll(stored).toEqual(['First', 'Second']);
  await expect(words(page, 'Sending…')).toHaveCount(0);
  await expect
    .poll(() => topToBottom(words(page, /^(First|Second)$/)))
    .toEqual(['First', 'Second']);
});

test('a long thread opens at its end, follows new messages and pages back to its start', async ({
  open,
  accounts,
  server,
}) => {
  const { ana, ben, id, thread } = await hostAndGuest(accounts);
  const numbered = (from) => Array.from({ length: 55 }, (_, index) => `Line ${from + index}`);
  await say(server, ana, id, numbered(0));
  await say(server, ben, id, numbered(55));
  const page = await open(ben, thread);
  await expect(words(page, 'Line 109')).toBeInViewport();
  await say(server, ana, id, ['Line 110']);
  await expect(words(page, 'Line 110')).toBeInViewport();

  const scrollUpTo = (line) =>
    expect(async () => {
      await page.mouse.move(195, 400);
      await page.mouse.wheel(0, -1500);
      await expect(words(page, line)).toBeInViewport({ timeout: 250 });
    }).toPass();

  // An older page arrives above the reader, and leaves them where they were.
  let older, newest;
  await page.route(/cursor=/, (route) => (older = route), { times: 1 });
  await page.route(/messages$/, (route) => (newest = route), { times: 1 });
  await page.reload();
  await expect(words(page, 'Line 110')).toBeInViewport();
  await scrollUpTo('Line 61');
  // The reader got to the top of the saved copy before the server answered.
  await newest.continue();
  await expect.poll(() => older).toBeDefined();
  await older.continue();
  await expect(words(page, 'Line 60')).toBeAttached();
  await expect(words(page, 'Line 62')).toBeInViewport();

  await scrollUpTo('Line 0');
  expect(await words(page, /^Line \d+$/).count()).toBeLessThan(70);

  // A message that arrives out of sight is announced, and stays unread until it has been seen.
  const unread = async () => (await ben.api.getHang({ params: { id } })).unread;
  await say(server, ana, id, ['Line 111']);
  await expect(button(page, '1 new message')).toBeVisible();
  await expect(words(page, 'Line 0')).toBeInViewport();
  expect(await unread()).toBe(1);
  await button(page, '1 new message').click();
  await expect(words(page, 'Line 111')).toBeInViewport();
  await expect.poll(unread).toBe(0);

  await scrollUpTo('Line 0');
  await write(page, 'Back down');
  await expect(words(page, 'Sending…')).toBeHidden();
  await expect(words(page, 'Back down')).toBeInViewport();
});

test('a removed guest’s open thread closes at once', async ({ open, accounts, server }) => {
  const { ana, ben, id, thread } = await hostAndGuest(accounts);
  await say(server, ana, id, ['Before']);
  const page = await open(ben, thread);
  await expect(words(page, 'Before')).toBeVisible();

  await ana.api.removeGuest({ params: { id, userId: ben.id } });
  await expect(words(page, 'Only for people in this hang')).toBeVisible();
  await expect(words(page, 'Before')).toBeHidden();
  await button(page, 'See the hang').click();
  await expect(words(page, 'This hang isn’t available to you.')).toBeVisible();
});

test('a thread shows where to meet, also after a change, and leads to its hang', async ({
  open,
  accounts,
}) => {
  const host = await accounts.member();
  const guest = await accounts.member(BEN);
  const hang = await host.host();
  await guest.join(hang);
  const page = await open(guest, { path: `/hangs/${hang.id}/thread`, at: null });
  await expect(button(page, 'Meeting area: Arrivals café')).toBeVisible();
  await host.api.changeHang({ params: hang, body: { areaText: 'West exit' } });
  await button(page, 'Meeting area: West exit').click();
  await expect(button(page, 'Leave hang')).toBeVisible();
});
