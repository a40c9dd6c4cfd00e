import { readdirSync, readFileSync } from 'node:fs';
import { button, expect, expectAccessible, test } from './support';
import { card, joinButton, seats, words } from './support/hangs';

test.use({ command: 'demo' });

for (const persona of ['A member', 'A second member']) {
  test(`one tap as “${persona}” leads to a lively Home, at any of its airports`, async ({
    open,
  }) => {
    const page = await open(null, { permissions: [] });
    await button(page, persona).click();
    await expect(words(page, /^\d+ crew here$/)).toBeVisible();
    await expect(seats(card(page, 'Flat whites before the long haul'), 2, 4)).toBeVisible();
    if (persona === 'A member') {
      const join = await joinButton(card(page, 'Flat whites before the long haul')).boundingBox();
      expect(join.y + join.height).toBeLessThan((await page.getByRole('tablist').boundingBox()).y);
    }
    await expectAccessible(page);

    await button(page, 'Pretend I’m at…').click();
    await expectAccessible(page);
    await page.getByRole('radio', { name: 'NRT' }).click();
    await expect(button(page, /^Haruto/)).toBeVisible();
    await expect(joinButton(card(page, 'Gyoza dinner in Narita town'))).toBeEnabled();

    await button(page, 'Pretend I’m at…').click();
    await page.getByRole('radio', { name: 'No airport' }).click();
    await expect(words(page, 'You’re not at an airport')).toBeVisible();
  });
}

test('the demo shows the code that it didn’t send', async ({ open }) => {
  const page = await open(null, { path: '/sign-in' });
  await page.getByRole('textbox', { name: 'Email' }).fill(' Kit@Example.com');
  await button(page, 'Send code').click();
  await button(page, 'Use this code').click();
  await expect(page.getByText('kit@example.com')).toBeVisible();
  await expect(page).toHaveURL(/profile-setup$/);
});

test('the app that `serve` gives out holds none of the demo', () => {
  const holdsDemo = (build: string) => {
    const folder = new URL(`../dist/${build}/_expo/static/js/web/`, import.meta.url);
    return readdirSync(folder).some((name) =>
      /\/demo\/|Try the demo|My real location/.test(readFileSync(new URL(name, folder), 'utf8')),
    );
  };
  expect([holdsDemo('web'), holdsDemo('demo-web')]).toEqual([false, true]);
});
