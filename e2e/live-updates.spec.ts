import { button, expect, test } from './support';
import { BEN, TITLE } from './support/hangs';

const IN_TIME = { timeout: 10_000 };

test('a block, and its end, reach an open Home, an open hang and See all within 10 s', async ({
  open,
  accounts,
}) => {
  const ana = await accounts.member();
  const ben = await accounts.member(BEN);
  const [cleo, dina] = [
    await accounts.member({ displayName: 'Cleo Park' }),
    await accounts.member({ displayName: 'Dina Roth' }),
    await accounts.member({ displayName: 'Eva Lund' }),
  ];
  await ana.host();
  const page = await open(ben);
  const person = (name) => button(page, new RegExp(`^${name} British Airways`));
  const shown = (text) => page.getByText(text).filter({ visible: true }).first();

  async function blockAndUnblock(...parts) {
    for (const part of parts) await expect(part).toBeVisible();
    await ana.api.block({ params: { userId: ben.id } });
    await Promise.all(parts.map((part) => expect(part).toBeHidden(IN_TIME)));
    await ana.api.unblock({ params: { userId: ben.id } });
    await Promise.all(parts.map((part) => expect(part).toBeVisible(IN_TIME)));
  }

  await blockAndUnblock(person('Ana'), shown(TITLE));
  const fetched = [];
  page.on('request', (request) => fetched.push(new URL(request.url()).pathname));

  await shown(TITLE).click({ force: true });
  await expect(page).toHaveURL(/hangs/);
  await blockAndUnblock(shown('Arrivals café'));
  await page.goBack();

  await button(page, /^See all/).click();
  await expect(page).toHaveURL(/crew/);
  await blockAndUnblock(person('Ana'));
  await cleo.api.setVisibility({ body: { visible: false } });
  await dina.api.clearPresence();
  await expect(person('(Cleo|Dina)')).toHaveCount(0, IN_TIME);
  await expect(person('Eva')).toBeVisible();
  expect(fetched).not.toContain('/home');
});
