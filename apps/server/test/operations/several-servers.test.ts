import { randomUUID } from 'node:crypto';
import { closeCodes } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { Client } from './support/client';
import {
  createBlankSiteOn,
  createCluster,
  createSiteOn,
  numberedNames,
  STAFF,
} from './support/site';

test('four servers start at once on a blank database, and share its limits and leases', async () => {
  const site = await createBlankSiteOn('postgres');
  const servers = await Promise.all([1, 2, 3, 4].map(() => site.serve()));

  const email = 'ada@crew.example';
  const starts = await Promise.all(
    servers.map((server) => new Client(server).ask('startSignIn', { body: { email } })),
  );
  expect(starts.map(({ status }) => status).sort()).toEqual([200, 429, 429, 429]);
  const body = { email, code: site.postOffice.codeFor(email) };
  const tries = await Promise.all(
    servers.map((server) => new Client(server).ask('finishSignIn', { body })),
  );
  expect(tries.map(({ status }) => status).sort()).toEqual([200, 400, 400, 400]);

  await (await site.signIn(servers[0], 'bea@crew.example')).apply('Bea');
  const reviewers = await Promise.all(STAFF.map((one, index) => site.signIn(servers[index], one)));
  const leases = await Promise.all(reviewers.map((reviewer) => reviewer.must('leaseNext')));
  expect(leases.filter(({ item }) => item)).toHaveLength(1);
});

test('servers that sweep at once send each expired applicant one notice', async () => {
  const site = await createSiteOn('postgres');
  const first = await site.serve();
  const applicants = await site.admitApplicants(first, numberedNames(60));
  await site.sql(`update photos set delete_at = now() - interval '1 hour'`);

  // Each sweeps as it starts.
  await Promise.all([1, 2, 3].map(() => site.serve()));
  expect(await site.sql('select from photos')).toEqual([]);
  for (const applicant of applicants) {
    expect(await applicant.allPages('listNotices')).toMatchObject([
      { kind: 'verification_expired' },
    ]);
  }
});

test('when one of two servers is killed during a chat, its client catches up on the other', async () => {
  const { site, servers } = await createCluster();
  const [survivor, victim] = servers;
  const [ada, bea] = (await site.enrol(survivor, ['Ada', 'Bea'])).members;
  const params = { id: (await ada.host(2)).id };
  await bea.on(victim).must('joinHang', { params });
  const adas = await ada.openThread(params.id);
  const beas = await bea.on(victim).openThread(params.id);
  adas.say('Ada 0');
  await expect.poll(beas.heard).toEqual(['Ada 0']);

  const outbox = [1, 2, 3, 4, 5, 6, 7, 8].map((n) => ({
    body: `Bea ${n}`,
    clientId: randomUUID(),
  }));
  for (const { body, clientId } of outbox) beas.say(body, clientId);
  await expect.poll(() => beas.received('sent'), { interval: 1 }).not.toEqual([]);
  await victim.stop('SIGKILL');
  await beas.closed;
  adas.say('Ada 9');
  await expect.poll(() => adas.received('sent')).toHaveLength(2);

  // As the app does: subscribe, fetch what came after the last message seen, resend the unconfirmed.
  const again = await bea.openThread(params.id);
  const after = String(beas.received('message').at(-1).seq);
  const missed = await bea.must('listMessages', { params, query: { after } });
  const confirmed = beas.received('sent').map(({ clientId }) => clientId);
  const unconfirmed = outbox.filter(({ clientId }) => !confirmed.includes(clientId));
  for (const { body, clientId } of unconfirmed) again.say(body, clientId);
  await expect.poll(() => again.received('sent')).toHaveLength(unconfirmed.length);
  again.say('Bea 10');
  await expect.poll(again.heard).toContain('Bea 10');

  const [joined, ...written] = (await ada.must('listMessages', { params })).items;
  expect(joined.kind).toBe('joined');
  const stored = written.map(({ body }) => body);
  expect([...stored].sort()).toEqual(
    ['Ada 0', 'Ada 9', 'Bea 10', ...outbox.map(({ body }) => body)].sort(),
  );
  const beaSaw = [...beas.received('message'), ...missed.items, ...again.received('message')];
  expect([...new Map(beaSaw.map(({ seq, body }) => [seq, body])).values()]).toEqual(stored);
  await expect.poll(adas.heard).toEqual(stored);
  expect(await ada.must('getHang', { params })).toMatchObject({ state: 'full', spotsLeft: 0 });
});

test('going invisible, a block and a suspension on one server show on the other', async () => {
  const { site, servers } = await createCluster();
  const { staff, members } = await site.enrol(servers[0], ['Ada', 'Bea', 'Cleo', 'Dina']);
  const [ada, bea, cleo, dina] = members;
  const watcher = ada.on(servers[1]);
  const link = await watcher.connect();
  const crew = async () => (await watcher.must('getHome')).crew.map(({ firstName }) => firstName);
  await expect.poll(crew).toEqual(['Bea', 'Cleo', 'Dina']);

  const changes = link.received('presence_changed').length;
  await bea.must('setVisibility', { body: { visible: false } });
  await expect.poll(() => link.received('presence_changed').length).toBeGreaterThan(changes);
  await expect.poll(crew).toEqual(['Cleo', 'Dina']);

  // A block is never cached, so the very next answer has it.
  await cleo.must('block', { params: { userId: ada.id } });
  expect(await crew()).toEqual(['Dina']);

  const params = { id: (await dina.host(2)).id };
  await watcher.must('joinHang', { params });
  const dinas = await dina.on(servers[1]).openThread(params.id);
  await staff.suspend(dina, { reportedBy: ada });
  expect((await dina.on(servers[1]).ask('getHome')).body.error.code).toBe('suspended');
  expect(await dinas.closed).toBe(closeCodes.suspended);
  await expect.poll(crew).toEqual([]);
  await expect
    .poll(() => link.received('notice').map(({ notice }) => notice))
    .toContainEqual(expect.objectContaining({ kind: 'hang_cancelled', hangId: params.id }));
});
