import { DAY_MS, HOUR_MS, limits } from '@crew-meetup/shared';
import { describe, expect, test } from 'vitest';
import { remindStaffOfLateQueue } from '../src/features/verification/late-queue';
import { on, outcomeOf } from './support/caller';
import { twoPhotos } from './support/pictures';
import { profileWith, useWorld } from './support/world';

const world = useWorld();

describe('unfamiliar badges', () => {
  test('the queue is counted, listed and leased by airline', async () => {
    await world.applicant({ displayName: 'Ann' });
    world.wait(HOUR_MS);
    for (const displayName of ['Aiko', 'Yuki'])
      await world.applicant({ displayName, airlineCode: 'JAL' });
    const rita = await world.staff();
    expect(await rita.listQueue({ query: { airline: ' jal' } })).toMatchObject({
      items: [{ profile: { displayName: 'Aiko' } }, { profile: { displayName: 'Yuki' } }],
      total: 2,
      oldestSubmittedAt: new Date().toISOString(),
      airlines: [
        { airlineCode: 'JAL', count: 2 },
        { airlineCode: 'BAW', count: 1 },
      ],
    });
    const next = async (airline) =>
      (await rita.leaseNext({ body: { airline } })).item?.profile.displayName;
    expect([await next('KLM'), await next('JAL'), await next()]).toEqual([
      undefined,
      'Aiko',
      'Ann',
    ]);
  });

  test('staff share one note for each airline', async () => {
    const [aiko, ann] = [await world.applicant({ airlineCode: 'JAL' }), await world.applicant()];
    const [rita, raj] = [await world.staff(), await world.otherStaff()];
    const write = (staff, note, airlineCode = 'JAL') =>
      staff.putAirlineNote({ params: { airlineCode }, body: { note } });
    const noteOn = async ({ submission }) => (await rita.getSubmission(on(submission))).airlineNote;
    await write(rita, 'White');
    await write(raj, ' White, with a red crane ');
    expect(await noteOn(aiko)).toMatchObject({
      text: 'White, with a red crane',
      staffName: raj.identifier,
    });
    expect(await noteOn(ann)).toBeNull();
    await write(rita, ' ');
    expect(await noteOn(aiko)).toBeNull();
    expect(await outcomeOf(write(rita, 'White', 'ZZZ'))).toBe('invalid_input');
  });

  test('a skip’s note reaches the next reviewer once, whatever the applicant changes, and never the applicant', async () => {
    const ann = await world.applicant();
    const [rita, raj] = [await world.staff(), await world.otherStaff()];
    await rita.leaseNext();
    const skip = on(ann.submission, { body: { note: 'Can anyone read Thai?' } });
    await Promise.all([rita.skipSubmission(skip), rita.skipSubmission(skip)]);
    const skipNotes = [{ text: 'Can anyone read Thai?', staffName: rita.identifier }];
    expect((await raj.leaseNext()).item).toMatchObject({ skipNotes });

    await ann.putProfile({ body: profileWith({ role: 'pilot' }) });
    const sent = await ann.submitPhotos({ files: await twoPhotos() });
    expect((await raj.leaseNext()).item).toMatchObject({ id: sent.id, skipNotes });
    expect(JSON.stringify([sent, await ann.getMe(), await ann.exportData()])).not.toContain('Thai');
  });
});

describe('history', () => {
  test('rows keep the facts as reviewed, so namesakes differ and a rename rewrites nothing', async () => {
    const ana = await world.member('Ana Silva');
    const other = await world.member('Ana Silva', {
      airlineCode: 'TAP',
      role: 'pilot',
      homeBaseIata: 'LIS',
    });
    await ana.putProfile({ body: profileWith({ displayName: 'Bea Costa', role: 'pilot' }) });
    await world.suspend(ana, other);
    const asReviewed = {
      displayName: 'Ana Silva',
      airlineCode: 'BAW',
      role: 'cabin',
      homeBaseIata: 'LHR',
    };
    expect((await (await world.staff()).listHistory()).items).toMatchObject([
      { action: 'suspended', memberId: ana.id, member: asReviewed },
      { memberId: other.id, member: { airlineCode: 'TAP', role: 'pilot', homeBaseIata: 'LIS' } },
      { memberId: ana.id, memberName: 'Ana Silva', member: asReviewed },
    ]);
  });

  test('filters by action, airline, reviewer and date, and by no name', async () => {
    const raj = await world.otherStaff();
    await world.member('Ann');
    world.wait(DAY_MS);
    await world.member('Aiko', { airlineCode: 'JAL' });
    const { submission } = await world.applicant({ displayName: 'Yuki', airlineCode: 'JAL' });
    await raj.decide(on(submission, { body: { state: 'rejected', reasonCode: 'expired' } }));
    const names = async (query) =>
      (await raj.listHistory({ query })).items.map(({ memberName }) => memberName);
    expect(await names({ action: 'approved' })).toEqual(['Aiko', 'Ann']);
    expect(await names({ airline: 'JAL' })).toEqual(['Yuki', 'Aiko']);
    expect(await names({ airline: 'JAL', action: 'approved' })).toEqual(['Aiko']);
    expect(await names({ reviewer: raj.id })).toEqual(['Yuki']);
    expect(await names({ before: '2027-01-07' })).toEqual(['Ann']);
    expect(await names({ since: '2027-01-07T21:00:00+09:00' })).toEqual(['Yuki', 'Aiko']);
    expect(await outcomeOf(names({ since: 'yesterday' }))).toBe('invalid_input');
    expect(await names({ name: 'Ann', q: 'Ann' })).toHaveLength(3);
    expect((await raj.listReviewers()).items.map(({ name }) => name)).toEqual([
      'raj@staff.test',
      'rita@staff.test',
    ]);
  });
});

test('a member’s record has every decision with its words, and the photos while they are kept', async () => {
  const ann = await world.applicant();
  const [rita, raj] = [await world.staff(), await world.otherStaff()];
  const decide = (submission, body) => rita.decide(on(submission, { body }));
  await decide(ann.submission, { state: 'rejected', reasonCode: 'unreadable', note: 'Glare' });
  const second = await ann.submitPhotos({ files: await twoPhotos() });
  await decide(second, { state: 'rejected', reason: 'Wrong key' });
  await rita.undoDecision(on(second));
  await decide(second, { state: 'approved', badgeExpires: '2029-08', note: 'Hologram seen' });
  expect(await rita.getMemberRecord(on(ann))).toMatchObject({
    status: 'verified',
    submissions: [
      {
        hasPhotos: true,
        decisions: [
          {
            action: 'approved',
            badgeExpires: '2029-08',
            stands: true,
            canUndo: true,
            canRevoke: true,
          },
          { action: 'rejected', reason: 'Wrong key', stands: false, canUndo: false },
        ],
      },
      {
        hasPhotos: false,
        decisions: [{ reasonCode: 'unreadable', note: 'Glare', canUndo: false }],
      },
    ],
  });

  world.wait(limits.photo.keptMs);
  await raj.revokeApproval(on(second, { body: { reason: 'Borrowed' } }));
  expect((await rita.getMemberRecord(on(ann))).submissions[0]).toMatchObject({
    hasPhotos: false,
    decisions: [{ action: 'revoked', staffName: raj.identifier }, { note: 'Hologram seen' }, {}],
  });

  await ann.deleteAccount({ body: { confirm: 'DELETE' } });
  expect(await outcomeOf(rita.getMemberRecord(on(ann)))).toBe('not_found');
  expect(await world.dump()).not.toMatch(/Glare|Wrong key|Hologram|Borrowed/);
});

test('staff get one email when the oldest submission has waited a day, which names nobody', async () => {
  const after = async (ms) => {
    world.wait(ms);
    await Promise.all([1, 2].map(() => remindStaffOfLateQueue(world.server().context)));
    return world.sent.filter(({ to }) => to.endsWith('@staff.test'));
  };
  const ann = await world.applicant();
  world.wait(HOUR_MS);
  const bea = await world.applicant({ displayName: 'Bea' });
  expect(await after(DAY_MS - HOUR_MS - 1)).toEqual([]);
  const sent = await after(1);
  expect(sent.map(({ to }) => to).sort()).toEqual(['raj@staff.test', 'rita@staff.test']);
  expect(JSON.stringify(sent)).not.toMatch(/Ann|BAW|British/);

  await world.decide(ann.submission);
  await world.restart();
  expect(await after(3 * DAY_MS)).toHaveLength(2);
  await world.decide(bea.submission);
  await world.applicant({ displayName: 'Cy' });
  expect(await after(DAY_MS)).toHaveLength(4);
});
