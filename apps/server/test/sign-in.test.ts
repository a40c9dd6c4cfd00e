import { DAY_MS, limits, MINUTE_MS } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { outcomeOf } from './support/caller';
import { useWorld } from './support/world';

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
    { phone: '+٤٤ ٧٤٠٠ ١٢٣٤٥٦' },
    { phone: '००४४ ७४०० १२३४५६' },
    { phone: '0044 7400 123456', country: 'US' },
  ]) {
    ids.add((await world.signIn(spelling)).id);
    world.wait(15 * MINUTE_MS);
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
  for (const identifier of [email, 'new@crew.test']) {
    expect(await nobody.startSignIn({ body: { email: identifier } })).toEqual({
      identifier,
      resendAfterSeconds: 30,
    });
  }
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

test('the right code in Arabic-Indic digits is taken', async () => {
  const code = (await askForCode()).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  expect(await enter(code)).toBe('ok');
});

test.each([
  ['Ana@Bücher.example', 'ana@xn--bcher-kva.example'],
  ['ana@bu\u0308cher.example', 'ana@xn--bcher-kva.example'],
  ['ana@пример.рф', 'ana@xn--e1afmkfd.xn--p1ai'],
  ['ａｎａ＠ｃｒｅｗ。ｔｅｓｔ', 'ana@crew.test'],
])('%s gets a code, and is the same account as %s', async (typed, ascii) => {
  const code = await askForCode({ email: typed });
  expect(world.codes.at(-1).to).toBe(ascii);
  const { user } = await nobody.finishSignIn({ body: { email: typed, code } });
  expect((await world.signIn({ email: ascii })).id).toBe(user.id);
});

test.each([
  'ana@crew',
  'ana@-crew.test',
  'ana@crew..test',
  'a,b@crew.test',
  'ana@10.0.0.10',
  'ana@xn--a.test',
])('%s is no email address', async (typed) => {
  await expect(askForCode({ email: typed })).rejects.toMatchObject({
    problems: { email: 'email_invalid' },
  });
});

test.each([
  ['premium-rate', '+44 909 879 0123'],
  ['landline', '+44 20 7946 0123'],
  ['forwarding', '+44 70 1234 5678'],
  ['satellite', '+881 612 345 678'],
])('a %s number is refused, and nothing is sent', async (_kind, phone) => {
  await expect(askForCode({ phone })).rejects.toMatchObject({
    problems: { phone: 'phone_not_mobile' },
  });
  expect(world.codes).toEqual([]);
});

test('a number that may be a mobile is texted, and the answer gives it in E.164', async () => {
  const answer = await nobody.startSignIn({ body: { phone: '(201) 555-0123', country: 'US' } });
  expect([answer.identifier, world.codes[0].to]).toEqual(['+12015550123', '+12015550123']);
});

test('a lost phone: a new one ends its session, and nobody else’s', async () => {
  const [lost, fresh, bea] = [
    await world.signIn({ email }),
    await world.signIn({ email }),
    await world.signIn(),
  ];
  await Promise.all([fresh.endOtherSessions(), fresh.endOtherSessions()]);
  const outcomes = await Promise.all([lost, fresh, bea].map((device) => outcomeOf(device.getMe())));
  expect(outcomes).toEqual(['no_session', 'ok', 'ok']);
});

test('of two devices that sign each other out at once, one stays', async () => {
  const devices = [await world.signIn({ email }), await world.signIn({ email })];
  const outcomes = await Promise.all(devices.map((device) => outcomeOf(device.endOtherSessions())));
  expect(outcomes.toSorted()).toEqual(['no_session', 'ok']);
  expect(await Promise.all(devices.map((device) => outcomeOf(device.getMe())))).toEqual(outcomes);
});
