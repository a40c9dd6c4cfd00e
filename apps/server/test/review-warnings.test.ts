import { expect, test } from 'vitest';
import { about, on } from './support/caller';
import { twoPhotos } from './support/pictures';
import { profileWith, useWorld } from './support/world';

const world = useWorld();

const itemOf = async ({ submission }) => (await world.staff()).getSubmission(on(submission));
const warningsOf = async (person) => (await itemOf(person)).warnings;
const erase = (person) => person.deleteAccount({ body: { confirm: 'DELETE' } });
const revoke = async ({ submission }) =>
  (await world.staff()).revokeApproval(on(submission, { body: { reason: 'Forged badge' } }));

test.each([
  ['José Núñez', 'NUNEZ, Jose', ['same_person']],
  ['Øyvind Ås-Berg', 'berg as oyvind', ['same_person']],
  ['Sean O’Neil', "Sean O'Neil", ['same_person']],
  ['Сергей Иванов', 'ИВАНОВ Сергей', ['same_person']],
  ['山田 花子', '山田花子', ['same_person']],
  ['Сергей Иванов', 'Сергей Петров', []],
  ['Ana Silva', 'Ana Silva Costa', []],
])('with one birth date, %s and %s give %j', async (one, other, warnings) => {
  await world.applicant({ displayName: one, firstName: 'Sam' });
  expect(await warningsOf(await world.applicant({ displayName: other, firstName: 'Sam' }))).toEqual(
    warnings,
  );
});

test('a namesake born on another day, and one’s own earlier attempt, give no warning', async () => {
  await world.applicant({ birthDate: '1995-06-16' });
  const ann = await world.applicant();
  await world.decide(ann.submission, 'Blurred');
  ann.submission = await ann.submitPhotos({ files: await twoPhotos() });
  expect(await itemOf(ann)).toMatchObject({ warnings: [], matches: [] });
});

test('a suspended member who comes back is matched by either name, until the suspension is lifted', async () => {
  const [sam, bea] = await world.members('Sam Hill', 'Bea');
  await sam.putProfile({ body: profileWith({ displayName: 'Sam Dale' }) });
  await world.suspend(sam, bea);
  const again = [];
  for (const displayName of ['Sam Hill', 'Sam Dale']) {
    again.push(await world.applicant({ displayName }));
    const warnings = ['like_suspended', 'same_person'];
    expect(await itemOf(again.at(-1))).toMatchObject({
      warnings,
      matches: [{ memberId: sam.id, displayName, warnings }],
    });
  }
  await (await world.staff()).liftSuspension(about(sam));
  expect(await warningsOf(again[0])).toEqual(['same_person']);
});

test('deleting sheds neither a suspension nor a revocation, and keeps no name or birth date', async () => {
  const bea = await world.member('Bea');
  const born = { birthDate: '1981-02-03' };
  const names = ['Sam Quillfeather', 'Rex Quillfeather', 'Ivy Quillfeather'];
  const people = await Promise.all(names.map((name) => world.member(name, born)));
  await world.suspend(people[0], bea);
  await revoke(people[1]);
  for (const person of people) await erase(person);
  expect(await world.dump()).not.toMatch(/quillfeather|1981-02-03/i);

  const warnings = [];
  for (const displayName of names)
    warnings.push(await warningsOf(await world.applicant({ displayName, ...born })));
  expect(warnings).toEqual([['like_suspended'], ['revoked_before'], []]);
});

test('someone who deletes the account while reported, and is then suspended, is matched too', async () => {
  const [sam, bea] = await world.members('Sam Hill', 'Bea');
  const report = await bea.createReport({
    body: { targetType: 'user', targetId: sam.id, reason: 'unsafe' },
  });
  await erase(sam);
  const again = await world.applicant({ displayName: 'Sam Hill' });
  expect(await warningsOf(again)).toEqual([]);
  await (await world.staff()).resolveReport(on(report, { body: { action: 'suspend' } }));
  expect(await warningsOf(again)).toEqual(['like_suspended']);
});

test('a revocation shows on the same account and on a new one', async () => {
  const sam = await world.member('Sam Hill');
  await revoke(sam);
  sam.submission = await sam.submitPhotos({ files: await twoPhotos() });
  expect(await itemOf(sam)).toMatchObject({
    warnings: ['revoked_before'],
    earlierAttempts: [{ revoked: true, reason: 'Forged badge' }],
  });
  expect(await warningsOf(await world.applicant({ displayName: 'Sam Hill' }))).toEqual([
    'revoked_before',
    'same_person',
  ]);
});

test('a suspended applicant is marked, and so is a stranger with their photo; neither is refused', async () => {
  const files = await twoPhotos();
  const [sam, rex] = [
    await world.applicant({ displayName: 'Sam' }),
    await world.applicant({ displayName: 'Rex' }),
  ];
  for (const person of [sam, rex]) person.submission = await person.submitPhotos({ files });
  await (await world.staff()).suspendMember({ ...about(sam), body: { reason: 'Threats' } });
  expect(await warningsOf(sam)).toEqual(['suspended', 'same_photo']);
  expect(await warningsOf(rex)).toEqual(['like_suspended', 'same_photo']);
  await world.decide(rex.submission);
  expect((await rex.getMe()).status).toBe('verified');
});
