import { expect, test } from 'vitest';
import { createCluster, numberedNames, STAFF } from './support/site';

const CROWD = numberedNames(200);

const outcomeOf = ({ body }) => body.error?.code ?? 'done';
const sortedIds = (people) => people.map(({ id }) => id).sort();

test('200 joins at once on two servers never overbook, nor leave a seat empty', async () => {
  const { site, servers, spread } = await createCluster();
  const [host, ...guests] = spread((await site.enrol(servers[0], ['Host', ...CROWD])).members);

  /** Returns who got in. Everyone else must have heard "full". */
  async function rush(people, params) {
    const outcomes = await Promise.all(
      people.map((guest) => guest.insist('joinHang', { params }).then(outcomeOf)),
    );
    expect(outcomes.filter((outcome) => outcome !== 'done' && outcome !== 'full')).toEqual([]);
    return people.filter((_, index) => outcomes[index] === 'done');
  }

  async function expectSeated(params, expected) {
    const { members, maxSize, spotsLeft } = await host.must('getHang', { params });
    expect(sortedIds(members)).toEqual(sortedIds([host, ...expected]));
    expect(members.length).toBeLessThanOrEqual(maxSize);
    expect(spotsLeft).toBe(maxSize - members.length);
    return { maxSize, spotsLeft };
  }

  for (let round = 0; round < 5; round++) {
    const params = { id: (await host.host(12)).id };
    const seated = await rush(guests, params);
    expect(seated).toHaveLength(11);
    await expectSeated(params, seated);

    // Six leave and the host resizes, in the middle of the next rush.
    const [leaving, staying] = [seated.slice(0, 6), seated.slice(6)];
    const outsiders = guests.filter((guest) => !seated.includes(guest));
    const resize = async (maxSize) =>
      outcomeOf(await host.insist('changeHang', { params, body: { maxSize } }));
    const [, resizes, newcomers] = await Promise.all([
      Promise.all(leaving.map((guest) => guest.must('leaveHang', { params }))),
      Promise.all([7, 11, 8, 10, 6, 9].map(resize)),
      rush(outsiders, params),
    ]);
    for (const outcome of resizes) expect(['done', 'below_headcount']).toContain(outcome);
    await expectSeated(params, [...staying, ...newcomers]);

    expect(await resize(12)).toBe('done');
    const last = await rush(
      outsiders.filter((guest) => !newcomers.includes(guest)),
      params,
    );
    expect(await expectSeated(params, [...staying, ...newcomers, ...last])).toEqual({
      maxSize: 12,
      spotsLeft: 0,
    });
    await host.must('cancelHang', { params });
  }

  // The host shrinks the hang just as its first guests arrive.
  for (let round = 0; round < 20; round++) {
    const params = { id: (await host.host(12)).id };
    const [seated] = await Promise.all([
      rush(guests.slice(0, 8), params),
      host.insist('changeHang', { params, body: { maxSize: 2 + (round % 4) } }),
    ]);
    await expectSeated(params, seated);
    await host.must('cancelHang', { params });
  }
});

test('four reviewers on two servers clear 200 submissions, each once and with one notice', async () => {
  const { site, servers, spread } = await createCluster();
  const applicants = await site.admitApplicants(servers[0], CROWD);
  const reviewers = spread(await Promise.all(STAFF.map((one) => site.signIn(servers[0], one))));
  const decisions = [{ state: 'approved' }, { state: 'rejected', reason: 'Badge unreadable' }];

  // Ten are decided by all four at once, without a lease. The first decision must stand.
  const decided = [];
  for (const { submissionId: id } of applicants.slice(0, 10)) {
    const answers = await Promise.all(
      reviewers.map((reviewer, index) =>
        reviewer.insist('decide', { params: { id }, body: decisions[index % 2] }),
      ),
    );
    expect(answers.map(outcomeOf).sort()).toEqual([...Array(3).fill('already_decided'), 'done']);
    decided.push(answers.find(({ status }) => status === 200).body);
  }

  await Promise.all(
    reviewers.map(async (reviewer, index) => {
      for (;;) {
        const { item } = await reviewer.must('leaseNext');
        if (!item) return;
        decided.push(await reviewer.decide({ submissionId: item.id }, decisions[index % 2]));
      }
    }),
  );

  const submissionIds = applicants.map(({ submissionId }) => submissionId).sort();
  expect(sortedIds(decided)).toEqual(submissionIds);
  expect((await reviewers[0].must('listQueue')).total).toBe(0);
  const history = await reviewers[0].allPages('listHistory');
  expect(history.map(({ verificationId }) => verificationId).sort()).toEqual(submissionIds);
  for (const applicant of spread(applicants)) {
    const { state } = decided.find(({ id }) => id === applicant.submissionId);
    expect((await applicant.must('getMe')).verification.state).toBe(state);
    expect(await applicant.allPages('listNotices')).toMatchObject([
      { kind: `verification_${state}` },
    ]);
  }
});
