import type { Page } from '@playwright/test';
import { positionAt } from '.';
import { resume } from './hangs';

export const visibility = (page: Page) => page.getByRole('switch', { name: /^Visible to crew/ });

/** Opens the app again at an airport, or for null in town. */
export async function travelTo(page: Page, airport: string | null) {
  await page.context().setGeolocation(positionAt(airport));
  await resume(page);
}
