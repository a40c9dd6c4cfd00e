import { MINUTE_MS, wallTime } from '@crew-meetup/shared';
import { button, expect, positionAt, test } from './support';
import {
  BEN,
  card,
  CLEO,
  dismissAdvice,
  field,
  joinButton,
  resume,
  words,
  write,
} from './support/hangs';

const TITLE = 'Ramen on Omotesando';
const [FIRST_AREA, AREA] = ['Terminal 1 arrivals', 'Narita station, west exit'];
const NRT_OFFSET_MINUTES = 540;
const nextHang = (page) => page.getByRole('group', { name: 'Your next hang' });

test('a layover: three strangers get from Join to meeting, through a delay and with a phone in a pocket', async ({
  open,
  accounts,
  server,
}) => {
  test.slow();
  const [ana, ben, cleo] = [
    await accounts.member({ at: 'NRT' }),
    await accounts.member({ ...BEN, at: 'NRT' }),
    await accounts.member({ ...CLEO, at: 'NRT' }),
  ];
  const anaPage = await open(ana, { timezoneId: 'America/New_York' });
  const benPage = await open(ben, {
    permissions: ['geolocation', 'clipboard-read', 'clipboard-write'],
  });
  let cleoPage = await open(cleo);
  const clipboard = () => benPage.evaluate(() => navigator.clipboard.readText());

  await test.step('Ana hosts, and Ben and Cleo join at the airport', async () => {
    await button(anaPage, 'Create Hang').click();
    await field(anaPage, 'Title').fill(TITLE);
    await field(anaPage, 'Meeting area').fill(FIRST_AREA);
    await button(anaPage, 'Publish').click();
    for (const page of [benPage, cleoPage]) {
      await joinButton(card(page, TITLE)).click();
      await dismissAdvice(page);
    }
    await expect(button(anaPage, /^Cleo/)).toBeVisible();
    await button(anaPage, 'That’s everyone').click();
    await expect(words(card(benPage, TITLE), 'Full')).toBeVisible();
  });

  const [{ startAt }] = (await ana.api.listMyHangs()).items;
  const [before, after] = [0, 15].map(
    (delay) => wallTime(new Date(Date.parse(startAt) + delay * MINUTE_MS), NRT_OFFSET_MINUTES).time,
  );

  await test.step('they leave for their hotels, and Cleo closes the app', async () => {
    await cleoPage.context().close();
    await button(anaPage, 'Back').click();
    for (const page of [anaPage, benPage]) {
      await page.context().setGeolocation(positionAt(null));
      await resume(page);
      await expect(words(page, 'You’re not at an airport')).toBeVisible();
      await expect(nextHang(page)).toContainText(`${before} · ${FIRST_AREA}`);
      await expect(nextHang(page)).toContainText(
        `With ${page === anaPage ? 'Ben' : 'Ana'} and Cleo`,
      );
    }
  });

  await test.step('Ana’s bus is late, so she moves the start and the area from it', async () => {
    await words(nextHang(anaPage), TITLE).click();
    await button(anaPage, /^Edit hang/).click();
    await expect(words(anaPage, /^Ben and Cleo will be told/)).toBeVisible();
    await anaPage.getByRole('radio', { name: '+15 min' }).click();
    await field(anaPage, 'Meeting area').fill(AREA);
    await button(anaPage, 'Save changes').dblclick();
    await button(anaPage, 'Open thread').click();
    await write(anaPage, 'Sorry, slow bus! Menu: https://ramen.example.com/menu');
  });

  await test.step('Ben sees it on Home, reads the thread and tells his crew', async () => {
    await expect(benPage.getByRole('group', { name: `“${TITLE}” has a new time.` })).toContainText(
      new RegExp(`Now: .*${after}\\s*Was: .*${before}`),
    );
    await expect(nextHang(benPage)).toContainText(`${after} · ${AREA}`);
    await button(nextHang(benPage), '1 new message').click();
    for (const line of [
      'You joined',
      'Cleo joined',
      `The host changed the meeting area to “${AREA}”`,
      new RegExp(`^The host moved the start from .*${before} to .*${after}$`),
    ]) {
      await expect(words(benPage, line)).toHaveCount(1);
    }
    await button(benPage, /^Ana: Sorry/).click();
    await expect(button(benPage, 'Open ramen.example.com')).toBeVisible();
    await button(benPage, 'Send “On my way”').dblclick();
    await expect(button(anaPage, 'Ben: On my way')).toHaveCount(1);

    await button(benPage, `Meeting area: ${AREA}`).click();
    await button(benPage, 'Copy the meeting area').click();
    await expect.poll(clipboard).toBe(AREA);
    await button(benPage, /^Share my plan/).click();
    await expect.poll(clipboard).toContain(`at ${after} (NRT time). Where: ${AREA}`);
    await expect(button(benPage, 'Open thread')).toBeVisible();
  });

  await test.step('Cleo gets one email, which gives nothing away', async () => {
    const mail = () => server.inbox.mailTo(cleo.email);
    await expect.poll(mail, { timeout: 40_000 }).toHaveLength(1);
    const [{ subject, text }] = mail();
    for (const news of [/time/i, /meeting area/i, /unread messages/i]) expect(text).toMatch(news);
    expect(subject + text).not.toMatch(/NRT|Narita|Ramen|Terminal|Ana|Ben|slow bus|\d\d:\d\d\b/);
  });

  await test.step('she opens the app on another device in town, and they find each other', async () => {
    cleoPage = await open(cleo, { at: null });
    await expect(nextHang(cleoPage)).toContainText(`${after} · ${AREA}`);
    await button(nextHang(cleoPage), '2 new messages').click();
    await button(cleoPage, 'Send “I’m here”').click();
    await expect(button(anaPage, 'Cleo: I’m here')).toBeVisible();
    await expect(button(benPage, 'Read 1 new message')).toBeVisible();
    await expect
      .poll(async () => (await cleo.api.listMyHangs()).items)
      .toMatchObject([{ unread: 0 }]);
  });
});
