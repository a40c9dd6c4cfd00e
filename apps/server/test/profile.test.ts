import { DAY_MS } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { outcomeOf } from './support/caller';
import { twoPhotos } from './support/pictures';
import { profileWith, useWorld } from './support/world';

const world = useWorld();
const save = (person, changes) => person.putProfile({ body: profileWith(changes) });
const firstNameAfter = async (person, changes) => (await save(person, changes)).profile.firstName;

test.each([
  ['2009-01-06', 'ok'],
  ['2009-01-07', 'under_18'],
  ['2001-02-30', 'invalid_input'],
  ['2030-01-01', 'invalid_input'],
  ['', 'invalid_input'],
])('on 2027-01-06, a birth date of "%s" gives %s', async (birthDate, outcome) => {
  const person = await world.signIn();
  expect(await outcomeOf(person.putProfile({ body: profileWith({ birthDate }) }))).toBe(outcome);
});

test('a profile is tidied, and an unknown airline or base is named', async () => {
  const person = await world.signIn();
  const typed = { displayName: '  Zoe\u0308   Visser ', airlineCode: 'klm', homeBaseIata: ' ams' };
  expect((await person.putProfile({ body: profileWith(typed) })).profile).toMatchObject({
    displayName: 'Zoë Visser',
    airlineCode: 'KLM',
    homeBaseIata: 'AMS',
  });
  for (const field of ['airlineCode', 'homeBaseIata']) {
    await expect(
      person.putProfile({ body: profileWith({ [field]: 'QQQ' }) }),
    ).rejects.toMatchObject({
      fields: { [field]: expect.stringContaining('from the list') },
    });
  }
});

test('crew see the first name that was guessed or chosen, and never the whole name', async () => {
  const [bea] = await world.members('Bea', 'Capt. Ana Silva', 'COSTA, Eva');
  await world.member('山田花子', { firstName: '花子' });
  expect(await world.crewSeenBy(bea)).toEqual(['Ana', 'Eva', '花子']);
  expect(JSON.stringify(await bea.getHome())).not.toMatch(/Silva|COSTA|山田/);
});

test.each([
  [{ displayName: '山田花子' }, { firstName: 'firstName_too_short' }],
  [{ displayName: '山田花子', firstName: '山田花子' }, { firstName: 'firstName_whole_name' }],
  [{ firstName: 'Moderator' }, { firstName: 'firstName_like_staff' }],
  [{ displayName: 'Moderator Smith' }, { firstName: 'firstName_like_staff' }],
  [{ firstName: '\u200d' }, { firstName: 'firstName_too_short' }],
  [{ displayName: '\u3164' }, { displayName: 'displayName_too_short' }],
])('%j is refused with %j', async (changes, problems) => {
  await expect(save(await world.signIn(), changes)).rejects.toMatchObject({
    status: 400,
    problems,
  });
});

test('a title with nothing visible in it is refused as empty', async () => {
  await expect(
    world.hang(await world.member(), { title: '\u3164\u3164\u3164' }),
  ).rejects.toMatchObject({
    problems: { title: 'hangTitle_too_short' },
  });
});

test('without a first name, a guessed one follows the name and a chosen one stays', async () => {
  const ann = await world.signIn();
  expect(await firstNameAfter(ann, { displayName: 'Ann Example' })).toBe('Ann');
  expect(await firstNameAfter(ann, { displayName: 'Anna Example' })).toBe('Anna');
  expect(await firstNameAfter(ann, { displayName: 'Anna Example', firstName: 'Nita' })).toBe(
    'Nita',
  );
  expect(await firstNameAfter(ann, { displayName: 'Anna Other', role: 'pilot' })).toBe('Nita');
});

test('profiles stored without a first name get one, or their first character', async () => {
  const bea = await world.member('Bea');
  const stored = ['SILVA, Ana', 'Moderator Smith', '山田花子'];
  const members = [];
  for (const name of stored) members.push(await world.member(name, { firstName: 'Chosen' }));
  const { submission } = await world.applicant({ displayName: 'Capt. Eva Costa' });
  for (const table of ['users', 'verifications']) {
    await world.sql(`update ${table} set profile = profile - 'firstName'`);
  }
  await world.restart();

  expect(await world.crewSeenBy(bea)).toEqual(['Ana', 'M', '山']);
  expect(await outcomeOf(world.decide(submission))).toBe('ok');
  expect(await world.sql(`select from verifications where not profile ? 'firstName'`)).toEqual([]);
  expect(await firstNameAfter(members[2], { displayName: '山田花子', role: 'pilot' })).toBe('山');
  expect(await firstNameAfter(members[2], { displayName: 'Hanako Yamada' })).toBe('Hanako');
});

test('the first profile accepts the house rules, and an edit keeps that time', async () => {
  const ann = await world.signIn();
  const acceptedAt = async () =>
    (await world.sql('select rules_accepted_at as at from users'))[0].at;
  expect(await acceptedAt()).toBeNull();
  const now = new Date();
  await save(ann);
  world.wait(DAY_MS);
  await save(ann, { role: 'pilot' });
  expect(new Date(await acceptedAt())).toEqual(now);
});

test('going back to the approved profile takes back only the reviewed facts', async () => {
  const ann = await world.member('Ann Example');
  const renamed = { displayName: 'Ann Costa', firstName: 'Annie', role: 'pilot' };
  await save(ann, renamed);
  const body = { profile: profileWith({ ...renamed, airlineCode: 'DLH' }) };
  await world.decide(
    await ann.submitPhotos({ body, files: await twoPhotos() }),
    'Badge unreadable',
  );
  expect(await ann.restoreProfile()).toMatchObject({
    status: 'verified',
    profile: profileWith(renamed),
  });
});
