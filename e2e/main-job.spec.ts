import { button, expect, fillProfile, positionAt, signIn, STAFF_EMAILS, test } from './support';
import { sendPhotos } from './support/camera';

const crew = (page, name) => page.getByRole('button', { name: new RegExp(`^${name}`) });
const TITLE = 'Flat whites before the shuttle';

/** Everything that the page sends from now on, as text. The bytes of a photo are left out. */
function record(page, sent) {
  page.on('request', (request) => {
    const body = request.postData()?.replace(/JFIF[^]*?\r\n--/g, '');
    sent.push(request.url(), JSON.stringify(request.headers()), body);
  });
  page.on('websocket', (socket) => socket.on('framesent', ({ payload }) => sent.push(payload)));
}

// On the embedded database, as `serve` runs by default.
test.use({
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  settings: ({}, use, info) => use({ DATABASE_URL: '', DATA_DIR: info.outputPath('data') }),
});

test('the main job: get verified, see crew at the airport, host a hang and join it', async ({
  open,
  server,
}) => {
  test.slow();
  const sent = [];
  const [ana, ben] = await test.step('two applicants sign in and send photos', async () => {
    const phones = [];
    for (const name of ['Ana Silva', 'Ben Ode']) {
      const page = await open(null, { at: 'LHR' });
      record(page, sent);
      await signIn(page, server, `${name.replace(' ', '.')}@example.com`);
      await fillProfile(page, { name });
      await button(page, 'Continue').click();
      await sendPhotos(page);
      phones.push(page);
    }
    return phones;
  });

  await test.step('staff approves them', async () => {
    const desk = await open(null);
    record(desk, sent);
    await signIn(desk, server, STAFF_EMAILS[0]);
    await button(desk, 'Open staff console').click();
    await button(desk, 'Review next').click();
    for (const name of ['Ana Silva', 'Ben Ode']) {
      await expect(desk.getByRole('heading', { name })).toBeVisible();
      await button(desk, 'Approve').click();
    }
  });

  await test.step('they see each other at Heathrow', async () => {
    for (const page of [ana, ben]) await button(page, 'Be visible').click();
    await expect(crew(ana, 'Ben')).toBeVisible();
    await expect(crew(ben, 'Ana')).toBeVisible();
  });

  await test.step('both take out a membership', async () => {
    for (const page of [ana, ben]) {
      await page.getByRole('tab', { name: 'Settings' }).click();
      await page.getByRole('button', { name: /^Membership/ }).click();
      await page.getByRole('button', { name: /^Buy/ }).click();
      await expect(page.getByText('Your membership is active.')).toBeVisible();
      await page.goto('/app/');
    }
  });

  await test.step('one hosts a hang for two', async () => {
    await button(ana, 'Create Hang').click();
    await ana.getByRole('textbox', { name: 'Title' }).fill(TITLE);
    await ana.getByRole('textbox', { name: 'Meeting area' }).fill('Arrivals café');
    for (let size = 4; size > 2; size -= 1) await button(ana, 'Decrease Group size').click();
    await button(ana, 'Publish').click();
    await expect(
      ana
        .getByText(/1 spot/)
        .filter({ visible: true })
        .last(),
    ).toBeVisible();
  });

  const card = ben.getByRole('group', { name: TITLE });
  await test.step('the other joins with one tap', async () => {
    await card.getByRole('button', { name: /^Join/ }).click();
    await button(ben, 'Got it').click();
    await expect(card.getByText('You’re in')).toBeVisible();
    await expect(
      ana
        .getByText(/\bFull\b/)
        .filter({ visible: true })
        .last(),
    ).toBeVisible();
  });

  await test.step('it is all there after a restart', async () => {
    await server.restart();
    for (const page of [ana, ben]) {
      // Only the session stays, so that nothing can come from the phone's own cache.
      await page.goto('/health');
      await page.evaluate(() =>
        Object.keys(localStorage)
          .filter((key) => key.endsWith('/queries'))
          .forEach((key) => localStorage.removeItem(key)),
      );
      await page.goto('/app/');
    }
    await expect(crew(ana, 'Ben')).toBeVisible();
    await expect(crew(ben, 'Ana')).toBeVisible();
    await expect(card.getByText('You’re in')).toBeVisible();
    await expect(ana.getByRole('group', { name: TITLE }).getByText(/\bFull\b/)).toBeVisible();
  });

  const everything = sent.join('\n');
  expect(everything).toContain('"airportIata":"LHR"');
  const { latitude, longitude } = positionAt('LHR');
  for (const degrees of [latitude, longitude]) {
    // Not where it would be part of a version number, or the seconds of a time.
    const digits = String(Math.abs(degrees))
      .replace(/(\.\d\d).*/, '$1')
      .replace('.', '\\.');
    expect(everything).not.toMatch(new RegExp(`(?<![\\d.]|\\d\\d:)${digits}`));
  }
  expect(everything).not.toMatch(/"(lat|lon|lng|latitude|longitude)"/);
});
