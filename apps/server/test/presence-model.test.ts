import { MINUTE_MS } from '@crew-meetup/shared';
import fc from 'fast-check';
import { setImmediate as settled } from 'node:timers/promises';
import { expect, test } from 'vitest';
import { Failure } from '@/lib/failure';
import { createPhone, FIXES } from './support/presence-phone';
import { useWorld } from './support/world';

const world = useWorld();

const FATES = ['answered', 'answered', 'replyLost', 'replySlow', 'arrivesLate', 'fails'];
const action = (type, weight, more = {}) => ({
  weight,
  arbitrary: fc.record({
    type: fc.constant(type),
    device: fc.constantFrom(0, 0, 0, 1),
    which: fc.nat(5),
    /** What then becomes of one request that is on its way. */
    fate: fc.option(fc.constantFrom(...FATES), { freq: 4 }),
    ...more,
  }),
});
const actions = fc.array(
  fc.oneof(
    action('move', 6, { fix: fc.constantFrom('LHR', 'JFK', ...Object.keys(FIXES)) }),
    action('tapSwitch', 6),
    action('turnDefaultOn', 1),
    action('turnDefaultOff', 1),
    action('retry', 5),
    action('hearOfChanges', 2),
    action('deliverLate', 3),
    action('loseSignal', 1),
    action('restart', 1),
    action('signOut', 1),
    action('wait', 1, { minutes: fc.constantFrom(1, 6, 100) }),
  ),
  { minLength: 40, maxLength: 60 },
);

/** One member with two phones, and a network that loses, delays and reorders their requests. */
async function play(script, seen) {
  const member = await world.applicant();
  await world.decide(member.submission);
  const [onTheirWay, late, taps] = [[], [], []];
  let stored = await member.getMe();
  let [step, lastHideSentAt, lastUnlistingSentAt, lastTap] = [0, 0, 0, null];

  const phones = [0, 1].map(() =>
    createPhone(
      (phone, request) =>
        new Promise((resolve, reject) =>
          onTheirWay.push({ phone, request, resolve, reject, sentAt: ++step }),
        ),
    ),
  );

  async function arrive({ phone, request, sentAt }) {
    const response = await world.server().inject(request);
    const before = stored;
    stored = await member.getMe();
    const { visible } = JSON.parse(request.body ?? '{}');
    if (response.statusCode === 200) {
      if (visible === false) lastHideSentAt = Math.max(lastHideSentAt, sentAt);
      if (visible === false || request.method !== 'PUT') {
        lastUnlistingSentAt = Math.max(lastUnlistingSentAt, sentAt);
      } else if (sentAt < lastUnlistingSentAt) seen.add('an overtaken request');
    }
    if (stored.visible && !before.visible) phones.find((other) => other !== phone).isBehind = true;

    if (stored.presentAt && stored.presentAt !== before.presentAt) {
      seen.add(stored.visibleByDefault ? 'listed by default' : 'listed for one stay');
      expect(sentAt, 'a late request listed the member').toBeGreaterThan(lastUnlistingSentAt);
      const tap = taps.find(
        ({ at, airport }) =>
          at > lastHideSentAt && (stored.visibleByDefault || airport === stored.presentAt),
      );
      expect(tap, 'listed without a tap').toBeDefined();
      tap.airport = null;
    }
    return { status: response.statusCode, body: response.body };
  }

  async function meet(fate, sent) {
    if (fate === 'fails') return sent.resolve({ status: 500, body: '{}' });
    if (fate === 'arrivesLate') late.push(() => arrive(sent));
    else {
      const answer = await arrive(sent);
      if (fate === 'answered') return sent.resolve(answer);
      if (fate === 'replySlow') return late.push(() => sent.resolve(answer));
    }
    sent.reject(new Failure('timeout'));
  }

  function tapVisible(phone, options) {
    if (!phone.isOnline) return;
    taps.push({ at: ++step, airport: phone.says().place.airport });
    lastTap = 'visible';
    phone.presence.goVisible(options);
  }

  const take = (list, which) => list.splice(which % list.length, 1)[0];
  const act = {
    move: (phone, { fix }) => ((phone.fix = fix), phone.presence.checkPlace()),
    tapSwitch(phone) {
      const { status, place } = phone.says();
      if (status === 'visible' || status === 'showing') {
        lastTap = 'invisible';
        phone.presence.goInvisible();
      } else if (place.airport || phone.me().visibleByDefault || !phone.me().visibilityChosen) {
        tapVisible(phone);
      }
    },
    turnDefaultOn: (phone) => tapVisible(phone, { byDefault: true }),
    async turnDefaultOff(phone) {
      stored = await member.setVisibility({ body: { visibleByDefault: false } });
      act.hearOfChanges(phone);
    },
    retry: (phone) => ((phone.isOnline = true), phone.retry()),
    hearOfChanges: (phone) => ((phone.isBehind = false), phone.hear(stored)),
    deliverLate: (_, { which }) => take(late, which)?.(),
    loseSignal: (phone) => (phone.isOnline = false),
    restart: (phone) => phone.restart(),
    signOut(phone) {
      if (phone.says().status === 'hiding') seen.add('signing out while hiding');
      phone.signOut();
    },
    async signIn(phone) {
      await world.sql('delete from rate_limits');
      const { token } = await world.signIn({ email: member.identifier });
      Object.assign(phone, { isOnline: true, isBehind: false });
      await phone.signIn(token, stored);
    },
    async wait(_, { minutes }) {
      world.wait(minutes * MINUTE_MS);
      stored = await member.getMe();
    },
  };

  async function expectTruth() {
    await settled();
    // No phone can know of a tap on the other one before it has heard from the server.
    for (const phone of phones.filter(({ isBehind }) => !isBehind)) {
      if (stored.visible) expect(phone.says()?.status).not.toBe('invisible');
    }
  }

  async function answerAll() {
    await expectTruth();
    for (let count = 0; onTheirWay.length + late.length > 0; count++) {
      expect(count, 'requests without end').toBeLessThan(60);
      await (onTheirWay.length > 0 ? meet('answered', onTheirWay.shift()) : late.shift()());
      await expectTruth();
    }
  }

  for (const phone of phones) await phone.restart().then(() => act.signIn(phone));
  for (const next of script) {
    const phone = phones[next.device];
    await act[phone.presence || next.type === 'retry' ? next.type : 'signIn'](phone, next);
    await expectTruth();
    if (next.fate && onTheirWay.length > 0) await meet(next.fate, take(onTheirWay, next.which));
    await expectTruth();
  }

  // Once the network works, the phone and the server come to agree.
  await answerAll();
  phones.forEach(act.retry);
  await answerAll();
  if (lastTap === 'invisible') expect(stored).toMatchObject({ visible: false, presentAt: null });
  const [phone] = phones;
  if (!phone.presence) await act.signIn(phone);
  act.hearOfChanges(phone);
  for (const [fix, airport] of Object.entries({ JFK: 'JFK', town: null })) {
    await act.move(phone, { fix });
    await answerAll();
    expect(stored.presentAt).toBe(stored.visible ? airport : null);
    expect(phone.says()).toMatchObject({
      status: stored.visible ? 'visible' : 'invisible',
      place: { airport },
    });
  }
}

test('nobody is listed without their tap, and Home never says invisible while they may be', async () => {
  const seen = new Set();
  await fc.assert(
    fc.asyncProperty(actions, (script) => play(script, seen)),
    { seed: 11, numRuns: 50, endOnFailure: true },
  );
  expect([...seen].sort()).toEqual([
    'an overtaken request',
    'listed by default',
    'listed for one stay',
    'signing out while hiding',
  ]);
});
