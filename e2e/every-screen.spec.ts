import { readdirSync } from 'node:fs';
import { button, expect, reopenAs, test } from './support';
import { inspect, takeLook, type Look } from './support/layout';
import * as tours from './tours';
import { setTheScene } from './tours/scene';

const PHONES: Look[] = [
  { width: 390, height: 844, colorScheme: 'light' },
  { width: 320, height: 640, colorScheme: 'dark' },
];
const DESK: Look = { width: 1280, height: 800, colorScheme: 'light' };

test('the tours have every screen', () => {
  const toured = Object.values(tours)
    .flatMap(({ stops }) => stops)
    .map(([, , path]) => path.replace(/\?.*/, '').replace(/:\w+/, '[id]'));
  const untoured = readdirSync(new URL('../apps/mobile/app', import.meta.url), { recursive: true })
    .map(String)
    .filter((file) => /(?<!_layout)\.tsx$/.test(file))
    .map((file) => `/${file.replace(/\(tabs\)\/|\/?index\.tsx|\.tsx/g, '')}`)
    .filter((path) => !toured.includes(path));
  // The one is in development builds only, and the other is reached through Edit profile.
  expect(untoured.sort()).toEqual(['/gallery', '/reverify']);
});

for (const [tour, { stops, wide, prepare }] of Object.entries(tours)) {
  for (const textSize of [100, 200]) {
    test(`${tour}: every screen fits and is accessible with text at ${textSize}%`, async ({
      open,
      accounts,
      server,
    }) => {
      test.slow();
      const { people, ids } = await setTheScene(accounts, server);
      await prepare?.({ people, ids, accounts, server });
      const looks = [...PHONES, ...(wide ? [DESK] : [])].map((look) => ({
        ...look,
        axe: textSize === 100,
      }));

      const page = await open(null, { path: '/metadata.json', textSize, reducedMotion: 'reduce' });
      for (const [name, person, route, shows, ...steps] of stops) {
        const path = route.replace(/:(\w+)/, (_, id) => ids[id]);
        await takeLook(page, PHONES[0]);
        await reopenAs(page, people[person], path);
        for (const step of steps) await step(page);
        await expect(page.getByText(shows).filter({ visible: true }).first(), name).toBeVisible();
        await inspect(page, name, looks);
      }
    });
  }
}

test('text follows the browser’s font size', async ({ open }) => {
  const page = await open(null, { textSize: 200 });
  await expect(page.getByText('Continue with email')).toHaveCSS('font-size', '32px');
});

for (const reducedMotion of ['reduce', 'no-preference'] as const) {
  test(`with reduced motion set to ${reducedMotion}, a sheet ${reducedMotion === 'reduce' ? 'is there at once' : 'slides in'}`, async ({
    open,
  }) => {
    const page = await open(null, { path: '/sign-in?method=phone', reducedMotion });
    // With the time standing still, whatever is animated stays where it starts.
    await page.clock.setFixedTime(Date.now());
    await button(page, /^Country/).click();
    const offset = reducedMotion === 'reduce' ? 0 : 160;
    await page.getByRole('dialog').getByText('Albania').waitFor();
    await expect(page.getByRole('dialog').locator('[style*=translateY]')).toHaveCSS(
      'transform',
      `matrix(1, 0, 0, 1, 0, ${offset})`,
    );
  });
}
