import AxeBuilder from '@axe-core/playwright';
import { airportByCode } from '@crew-meetup/shared/airports';
import {
  test as base,
  expect,
  type BrowserContext,
  type BrowserContextOptions,
  type Locator,
  type Page,
} from '@playwright/test';
import { accountsOn, type Account } from './accounts';
import { startServer, type Server } from './server';

export { expect };
export { aTip } from './community';
export { aPhoto } from './photos';
export { STAFF_EMAILS, SUPPORT_EMAIL } from './server';

const CENTRAL_LONDON = { latitude: 51.5079, longitude: -0.1281 };

/** A spot inside an airport, a little off its centre; for null, one outside every airport. */
export function positionAt(iata: string | null) {
  if (iata === null) return { ...CENTRAL_LONDON, accuracy: 20 };
  const { lat, lon } = airportByCode(iata)!;
  return { latitude: lat + 0.00123, longitude: lon + 0.00123, accuracy: 20 };
}

const positionOf = (at: string | null = 'LHR') => positionAt(at);

const storageOf = (account: Account | null) =>
  account
    ? [
        {
          name: 'session.v1',
          value: JSON.stringify({ token: account.token, accountId: account.id }),
        },
      ]
    : [];

interface OpenOptions extends BrowserContextOptions {
  /** Inside the app, as in `/hangs/new`. */
  path?: string;
  at?: string | null;
  /** The browser's font size, in percent. */
  textSize?: number;
}

interface Fixtures {
  /** For `test.use`: which command to run, and settings on top of the usual ones. */
  command: 'serve' | 'demo';
  settings: Record<string, string>;
  server: Server;
  accounts: ReturnType<typeof accountsOn>;
  /** A phone of its own for each call, signed in as the account, or signed out for null. */
  open(account: Account | null, options?: OpenOptions): Promise<Page>;
}

export const test = base.extend<Fixtures>({
  command: ['serve', { option: true }],
  settings: [{}, { option: true }],

  async server({ command, settings }, use, testInfo) {
    const server = await startServer(command, settings);
    await use(server);
    if (testInfo.status !== testInfo.expectedStatus) {
      await testInfo.attach('server log', { body: server.log() });
    }
    await server.dispose();
  },

  accounts: ({ server }, use) => use(accountsOn(server)),

  async open({ browser, server }, use) {
    const contexts: BrowserContext[] = [];
    const crashes: Error[] = [];
    await use(async (account, { path = '/', at = account?.at, textSize, ...options } = {}) => {
      const context = await browser.newContext({
        baseURL: server.url,
        geolocation: positionOf(at),
        permissions: ['geolocation'],
        storageState: {
          cookies: [],
          origins: [{ origin: server.url, localStorage: storageOf(account) }],
        },
        ...options,
      });
      contexts.push(context);
      const page = await context.newPage();
      page.on('pageerror', (error) => crashes.push(error));
      await page.addInitScript(() =>
        addEventListener('securitypolicyviolation', ({ blockedURI, sourceFile }) => {
          if (sourceFile.includes('/app/'))
            throw new Error(`The content policy blocked ${blockedURI}`);
        }),
      );
      if (textSize) {
        const tools = await context.newCDPSession(page);
        await tools.send('Page.setFontSizes', { fontSizes: { standard: (16 * textSize) / 100 } });
      }
      await page.goto(`/app${path}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
    expect(crashes, 'uncaught errors in the app').toEqual([]);
  },
});

/** As a new phone would open it, but sooner, since the browser keeps the compiled app. */
export async function reopenAs(page: Page, account: Account | null, path: string) {
  await page.context().setOffline(false);
  await page.context().setGeolocation(positionOf(account?.at));
  const script = await page.addInitScript((items) => {
    localStorage.clear();
    for (const { name, value } of items) localStorage.setItem(name, value);
  }, storageOf(account));
  await page.goto(`/app${path}`);
  await script.dispose();
}

/** A text is the whole name; a pattern may match part of it. */
export const button = (scope: Page | Locator, name: string | RegExp) =>
  scope.getByRole('button', { name, exact: true });

/** The one in a failed write's toast. While offline, the screen's banner has another. */
export const retryButton = (page: Page) => button(page.getByRole('status'), 'Retry');

/** From Welcome, through the screens. */
export async function signIn(page: Page, server: Server, email: string) {
  await page.getByRole('button', { name: 'Continue with email' }).click();
  await page.getByRole('textbox', { name: 'Email' }).fill(email);
  await page.getByRole('button', { name: 'Send code' }).click();
  const code = await server.nextCode(email.trim().toLowerCase());
  await page.getByRole('textbox', { name: 'Code' }).fill(code);
}

/** Picks from a searchable list, by what is typed and the start of the row's name. */
export async function pick(page: Page, field: string, typed: string, row: string) {
  await page.getByRole('button', { name: new RegExp(`^${field}`) }).click();
  const sheet = page.getByRole('dialog');
  await sheet.getByRole('textbox').fill(typed);
  await sheet
    .getByRole('button', { name: new RegExp(`^${row}`) })
    .first()
    .click();
  await expect(sheet).toBeHidden();
}

export async function fillBirthDate(page: Page, birthDate: string) {
  const [year, month, day] = birthDate.split('-');
  for (const [name, value] of Object.entries({ Day: day, Month: month, Year: year })) {
    await page.getByRole('textbox', { name, exact: true }).fill(value);
  }
}

/** Fills in Profile Setup as British Airways cabin crew based at LHR, without sending it. */
export async function fillProfile(page: Page, { name = 'Ana Silva', born = '1992-03-14' } = {}) {
  await page.getByRole('textbox', { name: 'Name' }).fill(name);
  await fillBirthDate(page, born);
  await page.getByRole('radio', { name: 'Woman' }).click();
  await pick(page, 'Airline', 'british airways', 'British Airways');
  await page.getByRole('radio', { name: 'Cabin crew' }).click();
  await pick(page, 'Home base', 'heathrow', 'LHR');
}

export async function expectAccessible(page: Page) {
  // Text that is still fading in would be measured at the wrong contrast.
  await expect
    .poll(async () => {
      // The app has no frames, so axe needs no second page, and is injected once.
      const hasAxe = await page.evaluate(() => 'axe' in window);
      const { violations } = await new AxeBuilder({ page, axeSource: hasAxe ? ';' : undefined })
        .options({ resultTypes: ['violations'] })
        .setLegacyMode()
        .analyze();
      return violations.map(({ id, nodes }) => `${id}: ${nodes.map(({ html }) => html).join(' ')}`);
    })
    .toEqual([]);
}
