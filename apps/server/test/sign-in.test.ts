import { DAY_MS, limits, MINUTE_MS } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { outcomeOf } from './support/caller';
import { profileWith, useWorld } from './support/world';

const world = useWorld();
const { nobody } = world;
const email = 'ann@crew.test';

async function askForCode(body = { email }) {
  await nobody.startSignIn({ body });
  return world.codes.at(-1).code;
}
const enter = (code) => outcomeOf(nobody.finishSignIn({ body: { email, code } }));
const otherThan = (code) => (code === '000000' ? '000001' : '000000');

test('a late code: the first still signs in after a resend, and only once', async () => {
  const first = await askForCode();
  world.wait(MINUTE_MS);
  const second = await askForCode();
  expect(await enter(first)).toBe('ok');
  expect(await enter(first)).toBe('wrong_code');
  expect(await enter(second)).toBe('wrong_code');
});

test('a code lasts ten minutes', async () => {
  const code = await askForCode();
  world.wait(10 * MINUTE_MS);
  expect(await enter(code)).toBe('wrong_code');
  const fresh = await askForCode();
  world.wait(10 * MINUTE_MS - 1);
  expect(await enter(fresh)).toBe('ok');
});

test.each([
  [4, 'ok'],
  [5, 'wrong_code'],
])('after %i wrong tries at once, the right code gives %s', async (tries, outcome) => {
  const code = await askForCode();
  await Promise.all(Array.from({ length: tries }, () => enter(otherThan(code))));
  expect(await enter(code)).toBe(outcome);
});

test('one code entered twice at once opens one session', async () => {
  const code = await askForCode();
  expect((await Promise.all([enter(code), enter(code)])).sort()).toEqual(['ok', 'wrong_code']);
});

test('a wrong code is a 400, so that the app keeps its place', async () => {
  const code = otherThan(await askForCode());
  await expect(nobody.finishSignIn({ body: { email, code } })).rejects.toMatchObject({
    status: 400,
  });
});

test('an email is the same in any case, and spaces in a pasted code are ignored', async () => {
  const { id } = await world.signIn({ email });
  const code = await askForCode({ email: '  Ann@CREW.test ' });
  const body = { email: 'ANN@crew.test', code: ` ${code.slice(0, 3)} ${code.slice(3)}\n` };
  expect((await nobody.finishSignIn({ body })).user.id).toBe(id);
});

test('one phone is one account, however it is written', async () => {
  const ids = new Set();
  for (const spelling of [
    { phone: '+44 7400 123456' },
    { phone: '0044 7400 123456' },
    { phone: '+44 (0)7400 123456' },
    { phone: '\u202a+44 7400-123456\u202c' },
    { phone: '07400 123456', country: 'gb' },
    { phone: '0044 7400 123456', country: 'US' },
  ]) {
    ids.add((await world.signIn(spelling)).id);
  }
  expect(ids.size).toBe(1);
  expect(new Set(world.codes.map(({ to }) => to))).toEqual(new Set(['+447400123456']));
});

test('a number with no country is asked for one', async () => {
  await expect(askForCode({ phone: '07400 123456' })).rejects.toMatchObject({
    fields: { phone: expect.stringContaining('country code') },
  });
});

test('known and unknown addresses get the same answer, with no code in it', async () => {
  await world.signIn({ email });
  const known = await nobody.startSignIn({ body: { email } });
  expect(known).toEqual({ resendAfterSeconds: 30 });
  expect(await nobody.startSignIn({ body: { email: 'new@crew.test' } })).toEqual(known);
});

test('without a gateway, phone sign-in says so', async () => {
  await world.restart({ senders: { email: async () => {}, phone: null } });
  expect(await nobody.getService()).toEqual({
    email: true,
    phone: false,
    supportEmail: null,
    oldestApp: null,
  });
  expect(await outcomeOf(askForCode({ phone: '+447400123456' }))).toBe('phone_unavailable');
});

test('a code that could not be sent is void, and asking again needs no wait', async () => {
  let unsent;
  const failing = async (_, { subject }) => {
    unsent = subject.slice(0, 6);
    throw new Error('down');
  };
  await world.restart({ senders: { email: failing, phone: null } });
  expect(await outcomeOf(askForCode())).toBe('code_not_sent');
  expect(world.faults()).toHaveLength(1);
  expect(await enter(unsent)).toBe('wrong_code');
  await world.restart();
  expect(await enter(await askForCode())).toBe('ok');
});

test('codes for one identifier are limited, while a whole crew can share an address', async () => {
  await askForCode();
  await expect(askForCode()).rejects.toMatchObject({ status: 429, retryAfterSeconds: 30 });
  for (let sent = 1; sent < limits.rate.codesPerIdentifier.count; sent++) {
    world.wait(31_000);
    await askForCode();
  }
  world.wait(31_000);
  expect(await outcomeOf(askForCode())).toBe('too_often');
  for (let index = 0; index < 40; index++) await askForCode({ email: `crew${index}@crew.test` });
});

test('a session lasts 90 days from its last use', async () => {
  const ann = await world.signIn();
  for (const days of [89, 89]) {
    world.wait(days * DAY_MS);
    expect(await outcomeOf(ann.getMe())).toBe('ok');
  }
  world.wait(90 * DAY_MS);
  await expect(ann.getMe()).rejects.toMatchObject({ status: 401 });
  await world.sweep();
  expect(await world.sql('select * from sessions')).toEqual([]);
});

test('tokens and codes are stored hashed', async () => {
  const { token } = await world.signIn();
  const code = await askForCode();
  const dump = await world.dump();
  expect(dump).not.toContain(token);
  expect(dump).not.toMatch(new RegExp(`[(,]${code}[,)]|${email}`));
});

test('signing out ends that session and its presence, and no other session', async () => {
  const ann = await world.member('Ann', { identifier: { email } });
  const bea = await world.member('Bea');
  const tablet = await world.signIn({ email });
  await ann.signOut();
  expect(await outcomeOf(ann.getMe())).toBe('no_session');
  expect(await outcomeOf(tablet.getMe())).toBe('ok');
  expect(await world.crewSeenBy(bea)).toEqual([]);
});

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
