import { once } from 'node:events';
import { SOCKET_PATH } from '@crew-meetup/shared';
import { expect, type Locator, type Page } from '@playwright/test';
import { WebSocket } from 'ws';
import { button } from '.';
import type { Account } from './accounts';
import type { Server } from './server';

export const BEN = {
  displayName: 'Ben Ode',
  gender: 'man',
  airlineCode: 'DLH',
  role: 'pilot',
  homeBaseIata: 'FRA',
} as const;
export const CLEO = { displayName: 'Cleo Park' } as const;

/** The title that a member's `host()` gives by default. */
export const TITLE = 'Flat whites before the shuttle';

/** Screens behind the current one stay in the page, unseen. */
export const words = (within: Page | Locator, text: string | RegExp) =>
  within.getByText(text, { exact: true }).filter({ visible: true });

export const field = (page: Page, name: string) => page.getByRole('textbox', { name, exact: true });
export const card = (page: Page, title = TITLE) =>
  page.getByRole('group', { name: title, exact: true });
export const joinButton = (within: Page | Locator) => button(within, /^Join: /);
export const seats = (within: Page | Locator, taken: number, size: number) =>
  within.getByRole('img', { name: `${taken} of ${size} seats taken` });

export async function dismissAdvice(page: Page) {
  await button(page.getByRole('dialog', { name: 'Before you go' }), 'Got it').click();
}

export async function write(page: Page, text: string) {
  await field(page, 'Message').fill(text);
  await button(page, 'Send').click();
}

/** Picks the next time at which the airport's clocks read this, by keyboard. */
export async function pickStart(page: Page, time: string) {
  const wheel = (name: string) => page.getByRole('spinbutton', { name });
  async function turnTo(name: string, row: string) {
    await wheel(name).press('Home');
    const last = Number(await wheel(name).getAttribute('aria-valuemax'));
    for (let index = 0; index <= last; index += 1) {
      await expect(wheel(name)).toHaveAttribute('aria-valuenow', String(index));
      if ((await wheel(name).getAttribute('aria-valuetext')) === row) return true;
      await wheel(name).press('ArrowUp');
    }
    return false;
  }
  const [hour, minute] = time.split(':');
  await button(page, /^Start, in/).click();
  for (const day of ['Home', 'End']) {
    await wheel('Day').press(day);
    if ((await turnTo('Hour', hour)) && (await turnTo('Minute', minute))) break;
  }
  await button(page, `Start at ${time}`).click();
}

/** As when the app goes to the background, or comes back. */
export const setInForeground = (page: Page, inForeground: boolean) =>
  page.evaluate(
    (value) => {
      Object.defineProperty(document, 'visibilityState', { value, configurable: true });
      document.dispatchEvent(new Event('visibilitychange'));
    },
    inForeground ? 'visible' : 'hidden',
  );

export async function resume(page: Page) {
  await setInForeground(page, false);
  await setInForeground(page, true);
}

/** The first matching request reaches the server, and its reply is lost on the way back. */
export const loseReply = (page: Page, url: string) =>
  page.route(
    url,
    async (route) => {
      await route.fetch();
      await route.abort();
    },
    { times: 1 },
  );

/** Writes in a thread from outside the browser, and returns once all of it is stored. */
export async function say(server: Server, { token }: Account, hangId: string, bodies: string[]) {
  const socket = new WebSocket(server.url.replace('http', 'ws') + SOCKET_PATH, {
    headers: { authorization: `Bearer ${token}` },
  });
  const replies: string[] = [];
  socket.on('message', (text) => replies.push(JSON.parse(String(text)).type));
  await once(socket, 'open');
  for (const body of bodies) {
    socket.send(JSON.stringify({ type: 'message', hangId, body, clientId: crypto.randomUUID() }));
  }
  await expect.poll(() => replies.filter((type) => type === 'sent')).toHaveLength(bodies.length);
  socket.close();
}
