import { once } from 'node:events';
import { connect } from 'node:net';
import { expect, test } from 'vitest';
import { AIRPORT, Client } from './support/client';
import { createSiteOn } from './support/site';

test.each(['embedded', 'postgres'])(
  '%s: SIGTERM lets a request finish, closes sockets and exits',
  async (engine) => {
    const site = await createSiteOn(engine);
    const server = await site.serve();
    const [ada] = (await site.enrol(server, ['Ada'])).members;
    const thread = await ada.openThread((await ada.host(2)).id);

    // As a browser does, in case it needs one later.
    await once(connect(new URL(server.url).port, '127.0.0.1'), 'connect');

    let release;
    site.postOffice.beforeAnswer = () => new Promise((resolve) => (release = resolve));
    const email = 'bea@crew.example';
    const underWay = new Client(server).ask('startSignIn', { body: { email } });
    await expect.poll(() => release).toBeDefined();
    const stopped = server.stop('SIGTERM');
    expect(await thread.closed).toBe(1001);
    expect(thread.received('stopping')).toEqual([{ type: 'stopping', spreadMs: 10 }]);
    release();

    expect((await underWay).status).toBe(200);
    expect(await stopped).toMatchObject({ code: 0, stderr: '' });
    const code = site.postOffice.codeFor(email);
    await new Client(await site.serve()).must('finishSignIn', { body: { email, code } });
  },
);

test('logs are JSON and hold nothing about members, even when queries fail', async () => {
  const site = await createSiteOn('postgres');
  const server = await site.serve();
  const {
    staff,
    members: [member],
  } = await site.enrol(server, ['Wilhelmina']);
  const byPhone = await site.signIn(server, '+447400123456');
  const thread = await member.openThread((await member.host(2)).id);
  await member.must('getHome');
  thread.say('private words');
  await expect.poll(thread.heard).toHaveLength(1);

  // PostgreSQL puts the failing row in a constraint's error, and the value in a cast's message.
  await site.sql(`alter table posts add check (false)`);
  await site.sql(`alter table hang_messages add check (body::int > 0) not valid`);
  const post = { type: 'tip', title: 'private title', body: 'line\n    at private place' };
  expect((await member.ask('createPost', { body: post })).status).toBe(500);
  thread.say('more private words');
  await expect.poll(() => thread.received('error')).toHaveLength(1);
  await fetch(`${server.url}/nowhere/private?token=${member.token}`);
  await fetch(`${server.url}/auth/start`, {
    method: 'POST',
    headers: { 'content-type': 'application/json' },
    body: 'private',
  });

  const { stdout, stderr } = await server.stop();
  expect(stderr).toBe('');
  const lines = stdout
    .trim()
    .split('\n')
    .map((line) => JSON.parse(line));
  expect(lines.flatMap(({ err }) => err?.code ?? [])).toEqual(
    expect.arrayContaining(['23514', '22P02']),
  );
  const sent = site.postOffice.received.flatMap(({ to }) => [
    to.replace('+', ''),
    site.postOffice.codeFor(to),
  ]);
  const tokens = [staff, member, byPhone].map(({ token }) => token);
  const secrets = [
    ...sent,
    ...tokens,
    AIRPORT,
    'Wilhelmina',
    'private \\w+',
    'nowhere',
    '"private',
    site.settings.SECRET,
  ];
  for (const secret of secrets)
    expect(stdout).not.toMatch(new RegExp(`(?<![\\w.])${secret}(?!\\w)`));
});
