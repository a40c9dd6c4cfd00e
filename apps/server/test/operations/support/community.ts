import { createHash } from 'node:crypto';
import { expect } from 'vitest';
import { Client } from './client';
import { emailOf } from './site';

/** What quoting, escaping or splitting into lines could damage. */
const AWKWARD_TEXT = `Zoë’s "tip" \\n 👩🏽‍✈️ 成田\u2028');--\nC:\\N\t$1 {}`;

/** Uses every feature once, so that every table has rows. The result is plain JSON. */
export async function createCommunity(site, server) {
  const { staff, members } = await site.enrol(server, ['Ada', 'Bea', 'Cleo', 'Dina', 'Edie']);
  const [ada, bea, cleo, suspended, barred] = members;
  const [rejected, pending] = await site.admitApplicants(server, ['Faye', 'Gwen']);
  await staff.decide(rejected, { state: 'rejected', reason: 'Badge unreadable', note: 'Glare' });
  await staff.must('putAirlineNote', {
    params: { airlineCode: 'BAW' },
    body: { note: AWKWARD_TEXT },
  });
  await staff.must('setFoundingCap', { body: { cap: 40 } });

  const cancelled = { params: { id: (await cleo.host(5)).id } };
  await ada.must('joinHang', cancelled);
  await cleo.must('cancelHang', cancelled);
  const hang = { params: { id: (await ada.host(3)).id } };
  await cleo.must('joinHang', hang);
  await cleo.must('leaveHang', hang);
  await bea.must('joinHang', hang);
  await ada.must('changeHang', { ...hang, body: { maxSize: 2 } });
  await cleo.must('waitForSpot', hang);
  const thread = await bea.openThread(hang.params.id);
  thread.say(AWKWARD_TEXT);
  await expect.poll(() => thread.received('sent')).toHaveLength(1);

  const body = { type: 'tip', title: 'Lockers', body: AWKWARD_TEXT };
  const post = { params: { id: (await bea.must('createPost', { body })).id } };
  await barred.must('createComment', { ...post, body: { body: 'Level 2' } });
  const report = { targetType: 'post', targetId: post.params.id, reason: 'spam', note: 'Twice' };
  await cleo.must('createReport', { body: report });
  await staff.suspend(suspended, { reportedBy: ada });
  await staff.must('revokeApproval', {
    params: { id: barred.submissionId },
    body: { reasonCode: 'not_original' },
  });
  await staff.suspend(barred, { reportedBy: ada });
  await barred.must('deleteAccount', { body: { confirm: 'DELETE' } });
  await cleo.must('block', { params: { userId: ada.id } });
  await new Client(server).must('startSignIn', { body: { email: emailOf('Hana') } });

  const people = Object.entries({ staff, ada, bea, cleo, suspended, rejected, pending });
  return {
    tokens: Object.fromEntries(people.map(([name, { token }]) => [name, token])),
    barredEmail: emailOf('Edie'),
    hang,
    post,
    badge: { params: { id: pending.submissionId, kind: 'badge' } },
  };
}

export const clientOf = (server, { tokens }, name) =>
  Object.assign(new Client(server), { token: tokens[name] });

async function answersTo(server, community, questions) {
  const answers = {};
  for (const [name, route, input] of questions) {
    const answer = await clientOf(server, community, name).must(route, input);
    answers[`${name}: ${route}`] =
      answer instanceof Blob
        ? createHash('sha256')
            .update(new Uint8Array(await answer.arrayBuffer()))
            .digest('hex')
        : answer;
  }
  return answers;
}

/** Everything that a backup keeps, as its owners see it. */
export const readLasting = (server, community) =>
  answersTo(server, community, [
    ...['ada', 'suspended', 'rejected'].map((name) => [name, 'getMe']),
    ['ada', 'listNotices'],
    ['ada', 'listMyHangs'],
    ['ada', 'getHang', community.hang],
    ['ada', 'listMessages', community.hang],
    ['ada', 'listPosts'],
    ['ada', 'listComments', community.post],
    ['cleo', 'listBlocks'],
    ['staff', 'listReports'],
    ['staff', 'listSuspensions'],
    ['staff', 'getFounding'],
    ['staff', 'listHistory', { query: { only: 'decisions' } }],
  ]);

/** Those answers after a restore, which shows nobody until their own tap, and has no photos to review again. */
export const onceRestored = (lasting) => {
  const changed = { visible: false, presentAt: null, canUndo: false };
  return JSON.parse(JSON.stringify(lasting), (key, value) =>
    Object.hasOwn(changed, key) ? changed[key] : value,
  );
};

/** What a backup leaves out. */
export const readFleeting = (server, community) =>
  answersTo(server, community, [
    ['ada', 'getHome'],
    ['pending', 'getMe'],
    ['staff', 'listQueue'],
    ['staff', 'getPhoto', community.badge],
  ]);
