import { isRenewalOpen } from '@crew-meetup/shared';
import sharp from 'sharp';
import { aPhoto, button, expect, expectAccessible, pick, test } from './support';
import { sendPhotos, shoot, takePhotos } from './support/camera';

const pending = (page) => page.getByRole('heading', { name: 'Pending review' });
const homeTab = (page) => page.getByRole('tab', { name: 'Home' });
const keptPhotos = (page) =>
  page.evaluate(() => Object.values(localStorage).filter((text) => text.includes('data:image')));
const queueOf = async (accounts) => (await (await accounts.staff()).api.listQueue()).items;
const asJpeg = (buffer) => ({ name: 'badge.jpg', mimeType: 'image/jpeg', buffer });

async function decideFirst(accounts, body) {
  const [{ id }] = await queueOf(accounts);
  await (await accounts.staff()).api.decide({ params: { id }, body });
}

test('acceptance 2: after both photos the status is pending, and Home is locked', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.unverified());
  await expect(page.getByText('Only our reviewers see them')).toBeVisible();
  await expect(page.getByText('deleted 30 days after the decision')).toBeVisible();
  await expect(page.getByText('We never contact your airline')).toBeVisible();
  await expectAccessible(page);
  await takePhotos(page);
  await expectAccessible(page);
  await button(page, 'Submit for review').click();

  await expect(pending(page)).toBeVisible();
  await expectAccessible(page);
  expect(await keptPhotos(page)).toEqual([]);
  await page.goto('/app/');
  await expect(pending(page)).toBeVisible();
  await expect(homeTab(page)).toBeHidden();

  for (const name of ['Safety', 'Settings']) {
    await button(page, name).click();
    await expect(page.getByRole('heading', { level: 1, name })).toBeVisible();
    await button(page, 'Back').click();
  }
  await decideFirst(accounts, { state: 'approved' });
  await expect(homeTab(page)).toBeVisible();
});

test('acceptance 3: a rejected applicant reopens the app to the reason and Resubmit', async ({
  open,
  accounts,
}) => {
  const applicant = await accounts.applicant();
  const desk = await open(await accounts.staff(), { path: '/staff' });
  await button(desk, 'Review next').click();
  await button(desk, 'Reject').click();
  await button(desk, 'Add a message or note first').click();
  await desk.getByRole('textbox', { name: 'Internal note' }).fill('Could be a hotel key');
  await button(desk, 'Badge unreadable').click();
  await expect(desk.getByRole('heading', { name: 'The queue is clear' })).toBeVisible();

  const page = await open(applicant);
  // The reviewer stays at the desk, so the decision is held.
  await expect(page.getByText('Badge unreadable', { exact: true })).toBeVisible({
    timeout: 20_000,
  });
  await expect(page.getByText(/hotel key|staff@/)).toBeHidden();
  await expectAccessible(page);
  await button(page, 'Resubmit').click();
  await sendPhotos(page);

  await expect(desk.getByText('Resubmission')).toBeVisible();
  await expect(desk.getByText('Badge unreadable')).toBeVisible();
  await expect(desk.getByText('Internal note: Could be a hotel key')).toBeVisible();
});

test('a sideways photo with a GPS tag leaves the phone upright and without it', async ({
  open,
  accounts,
}) => {
  // Stored with its red band on the left, which orientation 6 puts on top.
  const band = { create: { width: 200, height: 600, channels: 3, background: 'red' } };
  const buffer = await sharp({ create: { ...band.create, width: 800, background: 'blue' } })
    .composite([{ input: band, left: 0, top: 0 }])
    .withExif({ IFD0: { Make: 'TellTale' }, IFD3: { GPSLatitude: '51/1 28/1 12/1' } })
    .withMetadata({ orientation: 6 })
    .jpeg()
    .toBuffer();
  expect(buffer.toString('latin1')).toMatch(/Exif[^]*TellTale/);

  const page = await open(await accounts.unverified());
  let sent = '';
  await page.route('**/verifications', (route) => {
    sent = route.request().postDataBuffer().toString('latin1');
    return route.continue();
  });
  await sendPhotos(page, { selfie: asJpeg(buffer), badge: asJpeg(buffer) });
  expect(sent.match(/JFIF/g)).toHaveLength(2);
  expect(sent).not.toMatch(/Exif|TellTale/);

  const [{ id }] = await queueOf(accounts);
  const seen = await (await accounts.staff()).api.getPhoto({ params: { id, kind: 'badge' } });
  const { data, info } = await sharp(seen).raw().toBuffer({ resolveWithObject: true });
  expect([info.width, info.height]).toEqual([600, 800]);
  const [topRightRed, , topRightBlue] = data.subarray(3 * 590);
  expect(topRightRed).toBeGreaterThan(topRightBlue);
});

test('HEIC bytes named badge.jpg get Retake at once, and nothing is queued', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.unverified());
  await shoot(page, 'Take selfie');
  const heic = Buffer.from('\0\0\0\x18ftypheic\0\0\0\0mif1heic', 'latin1');
  await shoot(page, 'Take badge photo', asJpeg(heic));
  await expect(page.getByText('That photo couldn’t be read')).toBeVisible();
  await expectAccessible(page);
  await expect(button(page, 'Submit for review')).toBeHidden();
  expect(await queueOf(accounts)).toEqual([]);

  await shoot(page, 'Retake badge photo');
  await expect(button(page, 'Submit for review')).toBeVisible();
});

test('killed during the badge shot, the app reopens with the selfie kept', async ({
  open,
  accounts,
}) => {
  const first = await open(await accounts.unverified());
  await shoot(first, 'Take selfie');
  await Promise.all([first.waitForEvent('filechooser'), button(first, 'Take badge photo').click()]);
  await first.close();

  const page = await first.context().newPage();
  await page.goto('/app/');
  await expect(page.getByRole('img', { name: 'Your selfie' }).first()).toBeVisible();
  await shoot(page, 'Take badge photo');
  await button(page, 'Submit for review').click();
  await expect(pending(page)).toBeVisible();
});

test('a failed upload keeps the photos, and Retry makes one submission', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.unverified());
  await takePhotos(page);
  await page.route('**/verifications', (route) => route.abort(), { times: 1 });
  await button(page, 'Submit for review').click();
  await expect(page.getByText('Your photos may not have arrived')).toBeVisible();
  expect(await keptPhotos(page)).toHaveLength(2);
  await expectAccessible(page);

  // The worst case: the server takes them, and neither its answer nor the account gets through.
  await page.route('**/me', (route) => route.fulfill({ status: 502, json: {} }));
  const loseAnswer = (route) => route.fetch().then(() => route.fulfill({ status: 502, json: {} }));
  await page.route('**/verifications', loseAnswer, { times: 1 });
  await button(page, 'Retry').click();
  await expect(page.getByText(/went wrong on our side/)).toBeVisible();
  const [{ id }] = await queueOf(accounts);

  // This time the upload is answered, and the account still can't be fetched.
  const answer = page.waitForResponse('**/verifications');
  await button(page, 'Retry').click();
  expect(await (await answer).json()).toMatchObject({ id, state: 'pending' });
  await expect(pending(page)).toBeVisible();
  expect((await queueOf(accounts)).map((entry) => entry.id)).toEqual([id]);
});

test('two 12-megapixel photos shrink and get through at 400 kbit/s', async ({ open, accounts }) => {
  // Grain that survives shrinking, as in a photo taken in a dim hotel room.
  const grain = { type: 'gaussian', mean: 128, sigma: 20 };
  const tile = { create: { width: 1000, height: 750, channels: 3, noise: grain } };
  const small = await sharp(tile).png().toBuffer();
  const photo = asJpeg(await sharp(small).resize(4000, 3000).jpeg({ quality: 95 }).toBuffer());

  const page = await open(await accounts.unverified());
  await takePhotos(page, { selfie: photo, badge: photo });
  const sizes = (await keptPhotos(page)).map(({ length }) => (length * 0.75) / 1024);
  expect(sizes.map((kilobytes) => kilobytes > 250 && kilobytes < 401)).toEqual([true, true]);

  const link = await page.context().newCDPSession(page);
  await link.send('Network.enable');
  await link.send('Network.emulateNetworkConditions', {
    offline: false,
    latency: 150,
    downloadThroughput: 50_000,
    uploadThroughput: 50_000,
  });
  await button(page, 'Submit for review').click();
  await expect(page.getByText(/Sending [1-9]\d%/)).toBeVisible();
  await expect(pending(page)).toBeVisible({ timeout: 90_000 });
});

test('a new base goes through photos and review, and a rejected one can be given up', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const page = await open(ana, { path: '/settings' });
  await page.getByRole('button', { name: /Ana Silva|Edit profile/ }).click();
  await pick(page, 'Home base', 'gatwick', 'LGW');
  await expectAccessible(page);
  await button(page, 'Save').click();
  await expect(page.getByText('This change needs a new review')).toBeVisible();
  await expectAccessible(page);
  await button(page, 'Take new photos').click();
  await shoot(page, 'Take selfie', await aPhoto());
  expect(await ana.api.getMe()).toMatchObject({
    status: 'verified',
    profile: { homeBaseIata: 'LHR' },
  });
  await shoot(page, 'Take badge photo');
  await button(page, 'Submit for review').click();
  await expect(pending(page)).toBeVisible();

  const desk = await open(await accounts.staff(), { path: '/staff/review' });
  await expect(desk.getByText('Re-verification')).toBeVisible();
  await expect(desk.getByText(/Home base: LHR.* → LGW/)).toBeVisible();
  await button(desk, 'Reject').click();
  await button(desk, 'Profile doesn’t match the badge').click();

  await button(page, 'Go back to my approved profile').click();
  await expect(homeTab(page)).toBeVisible();
  expect((await ana.api.getMe()).profile.homeBaseIata).toBe('LHR');
  await page.goto('/app/account/profile');
  await expect(page.getByRole('button', { name: /^Home base.*LHR/ })).toBeVisible();
});

test('a pending applicant corrects their profile without new photos', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.applicant());
  await page.getByRole('button', { name: /^Your profile/ }).click();
  await pick(page, 'Airline', 'lufthansa', 'Lufthansa');
  await button(page, 'Save').click();
  await expect(pending(page)).toBeVisible();
  expect((await queueOf(accounts)).map(({ profile }) => profile.airlineCode)).toEqual(['DLH']);
});

test('an unsent change shows on Home and in Settings, and its photos serve no other', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const page = await open(ana);
  const unsent = page.getByRole('group', { name: 'Your change hasn’t been sent' });
  async function change(...choice) {
    await page.goto('/app/account/profile');
    await pick(page, ...choice);
    await button(page, 'Save').click();
    await button(page, 'Take new photos').click();
    await takePhotos(page);
  }
  await change('Airline', 'lufthansa', 'Lufthansa');
  await page.goto('/app/settings');
  await button(unsent, 'Discard').click();
  await expect(unsent).toBeHidden();
  expect(await keptPhotos(page)).toEqual([]);

  await change('Airline', 'klm', 'KLM');
  await change('Airline', 'finnair', 'Finnair');
  await page.route('**/verifications', (route) => route.abort(), { times: 1 });
  await button(page, 'Submit for review').click();
  await expect(page.getByText('Your photos may not have arrived')).toBeVisible();
  await ana.api.putProfile({ body: { ...(await ana.api.getMe()).profile, role: 'pilot' } });
  await page.goto('/app/');
  await expect(unsent).toContainText('Finnair');
  await button(unsent, 'Retry').click();
  await expect(pending(page)).toBeVisible();
  expect(await queueOf(accounts)).toMatchObject([
    { profile: { airlineCode: 'FIN', role: 'pilot' } },
  ]);
});

test('a member whose badge is about to expire sends new photos from Home, and stays verified', async ({
  open,
  accounts,
}) => {
  const month = new Date().toISOString().slice(0, 7);
  test.skip(
    !isRenewalOpen(month, new Date()),
    'On the first of a long month, no badge ends within 30 days.',
  );
  const ana = await accounts.applicant();
  await decideFirst(accounts, { state: 'approved', badgeExpires: month });
  const page = await open(ana);
  await button(
    page.getByRole('group', { name: 'Your badge expires soon' }),
    'Send new photos',
  ).click();
  await sendPhotos(page);
  await expect(page.getByText('A few minutes')).toBeVisible();
  await button(page, 'Back').click();
  await expect(page.getByRole('group', { name: 'Your new badge is being reviewed' })).toBeVisible();

  await decideFirst(accounts, { state: 'rejected', reasonCode: 'unreadable' });
  await button(
    page.getByRole('group', { name: 'Your new badge wasn’t approved' }),
    'Send new photos',
  ).click();
  await expect(page.getByText('Badge unreadable', { exact: true })).toBeVisible();
  expect((await ana.api.getMe()).status).toBe('verified');
});
