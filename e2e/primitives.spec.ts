import { HOUR_MS } from '@crew-meetup/shared';
import { button, expect, test } from './support';
import { BEN, card, joinButton, resume } from './support/hangs';
import { inspect, type Look } from './support/layout';

const PHONES: Look[] = [
  { width: 320, height: 640, colorScheme: 'dark' },
  { width: 390, height: 844, colorScheme: 'light' },
];

test('a toast covers no control: on a tab, over a footer or in a sheet', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  await (await accounts.member(BEN)).host();
  const page = await open(ana, { reducedMotion: 'reduce' });
  await card(page).waitFor();
  await page.context().setOffline(true);
  await resume(page);
  await page.getByText(/Last updated/).waitFor();

  async function inspectToast(place, refusedControl) {
    const toast = page.getByRole('status').filter({ has: button(page, 'Dismiss') });
    for (const look of PHONES) {
      await page.setViewportSize(look);
      // A toast leaves by itself, so a check counts only if it is still there afterwards.
      await expect(async () => {
        await refusedControl.dispatchEvent('click');
        await expect(toast).toBeInViewport({ ratio: 1, timeout: 1000 });
        await inspect(page, place, [look]);
        expect(await toast.count()).toBe(1);
      }).toPass();
    }
  }

  await inspectToast('tab', joinButton(page));
  await button(page, /^Ben/).click();
  await inspectToast('sheet', button(page, 'Block'));
  await page.keyboard.press('Escape');
  await card(page).getByRole('button').first().click();
  await expect(page).toHaveURL(/hangs/);
  await inspectToast('footer', joinButton(page));
});

test('a Join that a live update moves into another’s place is disabled for a moment', async ({
  open,
  accounts,
}) => {
  const [ana, ben] = [await accounts.member(), await accounts.member(BEN)];
  const first = await ben.host();
  await ben.host({ title: 'Easy 5k', startAt: new Date(Date.now() + 2 * HOUR_MS).toISOString() });
  const page = await open(ana);
  const join = joinButton(card(page, 'Easy 5k'));
  await expect(join).toBeEnabled();

  const arrival = await join.evaluateHandle((node) => {
    const { top } = node.getBoundingClientRect();
    async function isDisabledOnceMoved() {
      while (node.getBoundingClientRect().top > top - 44) await new Promise(requestAnimationFrame);
      return node.ariaDisabled;
    }
    return { isDisabled: isDisabledOnceMoved() };
  });
  await ben.api.cancelHang({ params: first });
  expect(await arrival.evaluate(({ isDisabled }) => isDisabled)).toBe('true');
  await expect(join).toBeEnabled();
});

test('a wheel is turned by keys, a click, the mouse wheel and a swipe', async ({
  open,
  accounts,
}) => {
  const page = await open(await accounts.member(), { path: '/hangs/new', hasTouch: true });
  await button(page, /^Start, in/).click();
  // The day with more hours has whole ones, with all twelve of their minutes.
  const wheel = (name) => page.getByRole('spinbutton', { name });
  await wheel('Day').press('Home');
  if (Number(await wheel('Hour').getAttribute('aria-valuemax')) < 6)
    await wheel('Day').press('End');
  await wheel('Hour').press('Home');
  await wheel('Hour').press('ArrowUp');

  const minute = wheel('Minute');
  const reads = (text) => expect(minute).toHaveAttribute('aria-valuetext', text);
  await minute.press('Home');
  await minute.press('ArrowUp');
  await reads('05');
  await minute.getByText('15').click();
  await reads('15');
  await page.mouse.wheel(0, 88);
  await reads('25');

  const { x, y } = (await minute.boundingBox())!;
  const tools = await page.context().newCDPSession(page);
  const touch = (type, touchPoints) =>
    tools.send('Input.dispatchTouchEvent', { type, touchPoints });
  await touch('touchStart', [{ x: x + 20, y: y + 200 }]);
  for (let up = 20; up <= 160; up += 20) await touch('touchMove', [{ x: x + 20, y: y + 200 - up }]);
  await touch('touchEnd', []);
  await reads(/^[45]/);
  await inspect(page, 'wheels', [{ ...PHONES[1], axe: true }]);
});
