import { describe, expect, onTestFinished, test } from 'vitest';
import { createSenders } from '../../src/adapters/senders';
import { Client } from './support/client';
import { startPostOffice } from './support/post-office';
import { createSiteOn } from './support/site';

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
    const senders = createSenders({ ...settings, timeoutMs: 200 });
    await expect(senders[way](to, aCode('123456'))).rejects.toThrow(/ETIMEDOUT|TimeoutError/);
  });

  test('without its setting there is no sender', () => {
    expect(createSenders({})[way]).toBeNull();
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
