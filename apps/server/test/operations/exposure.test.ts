import { limits } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { atATime } from './support/at-a-time';
import { createSiteOn } from './support/site';

test('every answer has the security headers, and none opens to another origin', async () => {
  const { url } = await (await createSiteOn('postgres')).serve();
  const origin = 'https://other.example';
  const answers = await Promise.all([
    ...['/health', '/me', '/nowhere', '/app/'].map((path) =>
      fetch(url + path, { headers: { origin } }),
    ),
    fetch(`${url}/auth/start`, {
      method: 'OPTIONS',
      headers: { origin, 'access-control-request-method': 'POST' },
    }),
  ]);
  for (const { headers } of answers) {
    expect(Object.fromEntries(headers)).toMatchObject({
      'content-security-policy': expect.stringMatching(/default-src '(self|none)'/),
      'strict-transport-security': expect.stringContaining('max-age='),
      'x-content-type-options': 'nosniff',
    });
    expect(headers.get('content-security-policy')).not.toMatch(/script-src [^;]*(unsafe|\*)/);
    expect([...headers.keys()].filter((name) => name.startsWith('access-control'))).toEqual([]);
  }
  expect(answers[3].headers.get('referrer-policy')).toBe('no-referrer');
  expect(answers[1].headers.get('cache-control')).toContain('no-store');
});

test('a forwarded address counts only from a proxy in TRUST_PROXY', async () => {
  const site = await createSiteOn('postgres');
  const [direct, behindAnother, behindProxy] = await Promise.all(
    ['', '10.0.0.0/8', '127.0.0.1'].map((TRUST_PROXY) => site.serve({ TRUST_PROXY })),
  );
  let phone = 447400100000;
  const askForCode = async ({ url }, forwardedFor) => {
    const response = await fetch(`${url}/auth/start`, {
      method: 'POST',
      headers: { 'content-type': 'application/json', 'x-forwarded-for': forwardedFor },
      body: JSON.stringify({ phone: `+${phone++}` }),
    });
    await response.arrayBuffer();
    return response.status;
  };
  const useUpAllowance = async (server, forwardedFor) => {
    const tries = Array(limits.rate.codesPerAddress.count).fill(forwardedFor);
    const statuses = await atATime(8, tries, (address) => askForCode(server, address));
    expect(new Set(statuses)).toEqual(new Set([200]));
  };

  await useUpAllowance(direct, '192.0.2.1');
  expect(await askForCode(direct, '192.0.2.2')).toBe(429);
  expect(await askForCode(behindAnother, '192.0.2.2')).toBe(429);

  await useUpAllowance(behindProxy, '192.0.2.1');
  // The proxy appends the address that it saw to whatever the client wrote.
  expect(await askForCode(behindProxy, '192.0.2.2, 192.0.2.1')).toBe(429);
  expect(await askForCode(behindProxy, '192.0.2.2')).toBe(200);
});
