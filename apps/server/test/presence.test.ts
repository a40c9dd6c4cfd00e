import { DAY_MS, limits, MINUTE_MS } from '@crew-meetup/shared';
import { describe, expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { profileWith, useWorld } from './support/world';

const world = useWorld();
const arrive = (person, airportIata) => person.reportPresence({ body: { airportIata } });
const rows = () => world.sql('select airport_iata from presence');

test('members at one airport see each other’s first name, airline, role and base, and no more', async () => {
  const [ann, bea] = await world.members('Ann Smith', 'Bea Jones');
  await world.member('Cat', { at: 'JFK' });
  const home = await ann.getHome();
  expect(home.crewCount).toBe(1);
  expect(home.crew).toEqual([
    { id: bea.id, firstName: 'Bea', airlineCode: 'BAW', role: 'cabin', homeBaseIata: 'LHR' },
  ]);
  expect(await world.crewSeenBy(bea)).toEqual(['Ann']);
});

test('the list is by name, accents aside, and a new name reaches it and the hangs', async () => {
  const [ann, zoe] = await world.members('Ann', 'Zoe', 'Fay');
  await world.hang(zoe);
  await ann.getHome();
  await zoe.putProfile({ body: profileWith({ displayName: 'Élodie' }) });
  await world.member('dee');
  expect(await world.crewSeenBy(ann)).toEqual(['dee', 'Élodie', 'Fay']);
  expect((await ann.getHome()).hangs).toMatchObject([{ host: { firstName: 'Élodie' } }]);
});

test('a new member is invisible until they choose', async () => {
  const ann = await world.applicant();
  await world.decide(ann.submission);
  expect(await ann.getMe()).toMatchObject({ visible: false, visibilityChosen: false });
  expect(await arrive(ann, 'LHR')).toMatchObject({ visible: false });
  expect(await rows()).toEqual([]);
});

test('going invisible shows in the next read, whatever heartbeat is on its way', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  for (let round = 0; round < 10; round++) {
    await ann.setVisibility({ body: { visible: true, airportIata: 'LHR' } });
    expect(await world.crewSeenBy(bea)).toEqual(['Ann']);
    await Promise.all([
      arrive(ann, 'LHR'),
      ann.setVisibility({ body: { visible: false } }),
      arrive(ann, 'LHR'),
    ]);
    expect(await world.crewSeenBy(bea)).toEqual([]);
  }
});

test('a request that arrives after a later one lists nobody', async () => {
  const ann = await world.member();
  const late = { airportIata: 'LHR', ifRevision: (await ann.getMe()).presenceRevision };
  await ann.clearPresence();
  expect(await ann.reportPresence({ body: late })).toMatchObject({ presentAt: null });
  const hidden = await ann.setVisibility({ body: { ...late, visible: false } });
  expect(hidden.visible).toBe(false);
  for (const tap of [{ visible: true }, { visibleByDefault: true }]) {
    expect(await ann.setVisibility({ body: { ...late, ...tap } })).toEqual(hidden);
  }
  expect(await rows()).toEqual([]);
});

test('a tap on Visible that names no airport holds for the next one reported', async () => {
  const ann = await world.member('Ann', { visible: false });
  await ann.setVisibility({ body: { visible: true } });
  expect(await arrive(ann, 'LHR')).toMatchObject({ visibleByDefault: false, presentAt: 'LHR' });
});

test('becoming visible has a rate limit, by tap or by arriving, and hiding has none', async () => {
  const ann = await world.member();
  const choose = (visible) => outcomeOf(ann.setVisibility({ body: { visible } }));
  for (let spent = 1; spent < limits.rate.becomingVisible.count; spent++) {
    expect([await choose(false), await choose(true)]).toEqual(['ok', 'ok']);
  }
  expect(await outcomeOf(arrive(ann, 'LHR'))).toBe('too_often');
  expect([await choose(false), await choose(true)]).toEqual(['ok', 'too_often']);
  expect([await choose(false), await outcomeOf(ann.clearPresence())]).toEqual(['ok', 'ok']);
});

test('an invisible member browses, and the airport is stored nowhere', async () => {
  const ann = await world.member('Ann', { at: 'NRT', visible: false });
  await arrive(ann, 'NRT');
  expect((await ann.getHome()).airport.iata).toBe('NRT');
  expect(await world.dump()).not.toContain('NRT');
});

test('a visible member is where their presence says, whatever the header claims', async () => {
  const ann = await world.member();
  expect((await ann.getHome({ airport: 'JFK' })).airport.iata).toBe('LHR');
  await ann.clearPresence();
  expect(await outcomeOf(ann.getHome({ airport: 'JFK' }))).toBe('not_at_airport');
});

test('presence lapses after 90 minutes with no job, and the sweep forgets it', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  world.wait(89 * MINUTE_MS);
  await arrive(bea, 'LHR');
  expect(await world.crewSeenBy(bea)).toEqual(['Ann']);
  world.wait(MINUTE_MS);
  expect(await world.crewSeenBy(bea)).toEqual([]);
  expect(await outcomeOf(ann.getHome())).toBe('not_at_airport');
  await world.sweep();
  expect(await rows()).toHaveLength(1);
});

describe('at a new airport', () => {
  test('a member whose default is visible moves', async () => {
    const [ann, bea] = await world.members('Ann', 'Bea');
    const cat = await world.member('Cat', { at: 'JFK' });
    expect(await arrive(ann, 'JFK')).toMatchObject({ visible: true });
    expect([await world.crewSeenBy(bea), await world.crewSeenBy(cat)]).toEqual([[], ['Ann']]);
  });

  test('a member whose default is invisible starts invisible', async () => {
    const ann = await world.member();
    await ann.setVisibility({ body: { visibleByDefault: false } });
    expect(await arrive(ann, 'LHR')).toMatchObject({ visible: true });
    expect(await arrive(ann, 'JFK')).toMatchObject({ visible: false });
    expect(await rows()).toEqual([]);
  });

  test.each([
    ['after leaving', (ann) => ann.clearPresence()],
    ['after the stay has lapsed', () => world.wait(limits.presence.lifetimeMs)],
  ])('a member who turned the default off %s starts invisible', async (_, leave) => {
    const ann = await world.member();
    await leave(ann);
    await ann.setVisibility({ body: { visibleByDefault: false } });
    expect(await arrive(ann, 'JFK')).toMatchObject({ visible: false });
    expect(await rows()).toEqual([]);
  });

  test('a member who turned the default on is listed, since that is a tap on Visible', async () => {
    const ann = await world.member('Ann', { visible: false });
    await ann.setVisibility({ body: { visibleByDefault: true } });
    expect(await arrive(ann, 'JFK')).toMatchObject({ visible: true, presentAt: 'JFK' });
  });

  test('a member whose change of airport is refused is not left listed at the last', async () => {
    const ann = await world.member();
    for (let change = 1; change <= limits.rate.airportChanges.count; change++) {
      await arrive(ann, change % 2 ? 'JFK' : 'LHR');
    }
    expect(await outcomeOf(arrive(ann, 'CDG'))).toBe('too_often');
    expect(await rows()).toEqual([]);
  });

  test('a member who went invisible stays so, since only their own tap shows them', async () => {
    const ann = await world.member();
    await ann.setVisibility({ body: { visible: false } });
    expect(await arrive(ann, 'JFK')).toMatchObject({ visible: false });
  });
});

test('blocked but listed: A and B each see only C, and C sees both', async () => {
  const [a, b, c] = await world.members('A', 'B', 'C');
  await a.getHome();
  await a.block(about(b));
  for (const person of [a, b]) {
    expect(await person.getHome()).toMatchObject({ crewCount: 1, crew: [{ firstName: 'C' }] });
  }
  expect(await c.getHome()).toMatchObject({
    crewCount: 2,
    crew: [{ firstName: 'A' }, { firstName: 'B' }],
  });
  await a.unblock(about(b));
  expect(await world.crewSeenBy(b)).toEqual(['A', 'C']);
});

test('nobody can sweep the airports for someone: 20 changes a day', async () => {
  const ann = await world.member('Ann', { visible: false });
  const look = (index) => outcomeOf(ann.getHome({ airport: index % 2 ? 'JFK' : 'LHR' }));
  for (let change = 0; change <= limits.rate.airportChanges.count; change++) {
    expect(await look(change)).toBe('ok');
  }
  expect([await look(1), await look(0)]).toEqual(['too_often', 'ok']);
  world.wait(DAY_MS + 1);
  expect(await look(1)).toBe('ok');
});

test('a long crew list pages by name, with the count of all', async () => {
  const names = Array.from({ length: limits.page.size + 3 }, (_, index) => `Crew${100 + index}`);
  await world.members(...names.toReversed());
  const ann = await world.member('Ann');
  const home = await ann.getHome();
  const rest = await ann.listCrew({ query: { cursor: home.crewCursor } });
  expect([home.crewCount, rest.nextCursor]).toEqual([names.length, null]);
  expect([...home.crew, ...rest.items].map(({ firstName }) => firstName)).toEqual(names);
});

test('Home tells of a clock change within the next day', async () => {
  world.goTo('2027-03-27T12:00:00Z');
  expect((await (await world.member()).getHome()).airport.clock).toEqual({
    utcOffsetMinutes: 0,
    change: { at: '2027-03-28T01:00:00.000Z', utcOffsetMinutes: 60 },
  });
});

test('a mini profile needs a context that is shared now', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const look = (query) => outcomeOf(ann.getPerson(on(bea, { query })));
  const post = await bea.createPost({ body: { type: 'tip', title: 'Tip', body: 'Text' } });
  const own = await ann.createPost({ body: { type: 'tip', title: 'Tip', body: 'Text' } });
  expect(await look({ via: 'airport' })).toBe('ok');
  await bea.setVisibility({ body: { visible: false } });
  expect(await look({ via: 'airport' })).toBe('not_found');
  expect(await look({ via: 'post', viaId: own.id })).toBe('not_found');
  expect(await look({ via: 'post', viaId: post.id })).toBe('ok');
  await bea.block(about(ann));
  expect(await look({ via: 'post', viaId: post.id })).toBe('not_found');
});
