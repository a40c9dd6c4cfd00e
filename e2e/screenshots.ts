// `npm run screenshots` redraws the README's pictures from the demo.
import { chromium, type BrowserContextOptions, type Page } from '@playwright/test';
import { mkdirSync } from 'node:fs';
import sharp from 'sharp';
import { chromiumPath } from '../scripts/lib/programs.js';
import { startCommand } from './support/command';

const FOLDER = 'docs/screenshots';
const demo = await startCommand('demo', {});
const browser = await chromium.launch({ executablePath: chromiumPath() });

const tap = (page: Page, name: string | RegExp) =>
  page.getByRole('button', { name, exact: true }).first().click();

async function enterAs(persona: string, options: BrowserContextOptions = {}) {
  const page = await browser.newPage({
    viewport: { width: 390, height: 844 },
    deviceScaleFactor: 1.5,
    reducedMotion: 'reduce',
    ...options,
  });
  await page.goto(demo.url);
  await tap(page, persona);
  return page;
}

async function shoot(page: Page, name: string) {
  await page.mouse.move(0, 0);
  // Long enough for a toast to go.
  await page.waitForTimeout(5_000);
  await sharp(await page.screenshot())
    .png({ palette: true })
    .toFile(`${FOLDER}/${name}.png`);
}

try {
  mkdirSync(FOLDER, { recursive: true });
  const member = await enterAs('A member');
  await shoot(member, 'home');
  await tap(member, /^Join: Curry/);
  await tap(member, 'Got it');
  await member.getByText('Curry night in Southall').first().click();
  await member.emulateMedia({ colorScheme: 'dark' });
  await shoot(member, 'hang');

  const host = await enterAs('A second member');
  await tap(host, 'Be visible');
  await tap(host, /^Create Hang/);
  await shoot(host, 'create');

  await shoot(await enterAs('An applicant'), 'verification');

  const staff = await enterAs('Staff', {
    viewport: { width: 1280, height: 800 },
    deviceScaleFactor: 1,
  });
  await staff.waitForURL((url) => !url.pathname.endsWith('/welcome'));
  await staff.goto(`${demo.url}/app/staff/review`);
  await shoot(staff, 'review');
} finally {
  await browser.close();
  await demo.stop();
}
