import { DAY_MS, limits } from '@crew-meetup/shared';
import { describe, expect, onTestFinished, test } from 'vitest';
import { createSenders } from '../../src/adapters/senders';
import { atATime } from './support/at-a-time';
import { Client } from './support/client';
import { startPostOffice } from './support/post-office';
import { createSiteOn, STAFF } from './support/site';

const aCode = (code) => ({
  subject: `${code} is your Airline Crew Meetup sign-in code`,
  text: code,
});

async function openPostOffice() {
  const office = await startPostOffice();
  onTestFinished(office.close);
  return { office, settings: { smtpUrl: office.smtpUrl, smsGatewayUrl: office.gatewayUrl } };
}

describe.each([
  ['email', 'ada@crew.example'],
  ['phone', '+447400123456'],
])('by %s', (way, to) => {
  test('while sending fails the member is told so, and the very next try works', async () => {
    const site = await createSiteOn('postgres');
    const server = await site.serve();
    site.postOffice.beforeAnswer = () => Promise.reject(new Error('down'));
    expect(await new Client(server).ask('startSignIn', { body: { [way]: to } })).toMatchObject({
      status: 503,
      body: { error: { code: 'code_not_sent' } },
    });

    site.postOffice.beforeAnswer = async () => {};
    expect(await (await site.signIn(server, to)).must('getMe')).toMatchObject({ identifier: to });
    const { stdout } = await server.stop();
    expect(stdout).toMatch(/The (mail server|text gateway) failed/);
    expect(stdout).not.toContain(to);
  });

  test('a peer that never answers times out', async () => {
    const { office, settings } = await openPostOffice();
    office.beforeAnswer = () => new Promise(() => {});
    const senders = createSenders({ ...settings, timeoutMs: 2_000 });
    await expect(senders[way](to, aCode('123456'))).rejects.toThrow(/took too long|TimeoutError/);
  });

  test('without its setting there is no sender', () => {
    expect(createSenders({})[way]).toBeNull();
  });
});

test('tries while mail is down don’t lock a hotel’s network out', async () => {
  const site = await createSiteOn('postgres');
  const server = await site.serve();
  site.postOffice.beforeAnswer = () => Promise.reject(new Error('down'));
  const guests = Array.from({ length: limits.rate.codesPerAddress.count }, (_, n) => n);
  const answers = await atATime(30, guests, (n) =>
    new Client(server).ask('startSignIn', { body: { email: `guest${n}@crew.example` } }),
  );
  expect(new Set(answers.map(({ status }) => status))).toEqual(new Set([503]));

  site.postOffice.beforeAnswer = async () => {};
  await site.signIn(server, 'ada@crew.example');
});

describe('the daily limit on texts', () => {
  let phone = 447400100000;
  const askForCode = async (server) => {
    const { body } = await new Client(server).insist('startSignIn', {
      body: { phone: `+${phone++}` },
    });
    return body.error?.code ?? 'sent';
  };

  test('is on by default', async () => {
    const site = await createSiteOn('postgres');
    const server = await site.serve();
    expect(await askForCode(server)).toBe('sent');
    await site.sql(
      `update rate_limits set points = ${limits.textsPerDay - 1} where key ^@ 'texts'`,
    );
    expect([await askForCode(server), await askForCode(server)]).toEqual(['sent', 'text_limit']);
    await site.sql(`update rate_limits set expire = expire - ${DAY_MS}`);
    expect(await askForCode(server)).toBe('sent');
  });

  test('holds across servers, for notices too, and counts only what was sent', async () => {
    const site = await createSiteOn('postgres');
    const servers = await Promise.all([1, 2].map(() => site.serve({ TEXTS_PER_DAY: '3' })));
    const askOnBoth = async () =>
      (await Promise.all([...servers, ...servers].map(askForCode))).sort();
    const texts = () => site.postOffice.received.filter(({ to }) => to.startsWith('+'));

    site.postOffice.beforeAnswer = () => Promise.reject(new Error('down'));
    for (let n = 0; n < 4; n++) expect(await askForCode(servers[0])).toBe('code_not_sent');
    site.postOffice.beforeAnswer = async () => {};
    const applicant = await site.signIn(servers[0], '+447400123456');
    expect(await askOnBoth()).toEqual(['sent', 'sent', 'text_limit', 'text_limit']);

    await applicant.apply('Ada');
    await (await site.signIn(servers[0], STAFF[0])).decide(applicant, { state: 'approved' });
    expect(await site.sql('update notices set send_at = now() returning id')).toHaveLength(1);
    await expect.poll(() => site.sql('select send_at from notices')).toEqual([{ send_at: null }]);
    expect(texts()).toHaveLength(3);

    const raised = await site.serve({ TEXTS_PER_DAY: '4' });
    expect([await askForCode(raised), await askForCode(raised)]).toEqual(['sent', 'text_limit']);
  });
});

test("mail comes from MAIL_FROM, and the gateway's login travels as basic authentication", async () => {
  const { office, settings } = await openPostOffice();
  const senders = createSenders({
    ...settings,
    mailFrom: 'Crew <codes@crew.example>',
    smsGatewayUrl: office.gatewayUrl.replace('//', '//crew:p%40ss@'),
  });
  await senders.email('ada@crew.example', aCode('012345'));
  await senders.phone('+447400123456', aCode('543210'));
  expect(office.received).toEqual([
    { to: 'ada@crew.example', text: expect.stringContaining('From: Crew <codes@crew.example>') },
    {
      to: '+447400123456',
      text: '543210 is your Airline Crew Meetup sign-in code.',
      authorization: `Basic ${btoa('crew:p@ss')}`,
    },
  ]);
});
