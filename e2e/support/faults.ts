import type { Page } from '@playwright/test';

/** The next request to this path gets the server's answer to a fault, without reaching it. */
export const failOnce = (page: Page, path: string) =>
  page.route(
    `**${path}`,
    (route) => route.fulfill({ status: 500, json: { error: { code: 'internal', message: '' } } }),
    { times: 1 },
  );
