import { HOUR_MS } from '@crew-meetup/shared';
import { expect, test } from 'vitest';
import { about, on, outcomeOf } from './support/caller';
import { useWorld } from './support/world';

const world = useWorld();
const secrets = { areaText: 'Secret place', note: 'Secret note' };

/** All that an outsider can read about a hang, refusals included. */
async function everythingRead(person, hang, others) {
  const requests = [
    ['getHome'],
    ['listAirportHangs'],
    ['listMyHangs'],
    ['listNotices'],
    ['getHang', on(hang)],
    ['waitForSpot', on(hang)],
    ['listMessages', on(hang)],
    ['cancelHang', on(hang)],
    ['changeHang', on(hang, { body: {} })],
    ['leaveHang', on(hang)],
    ...others.map((other) => ['getPerson', on(other, { query: { via: 'hang', viaId: hang.id } })]),
  ];
  const answers = [];
  for (const request of requests) answers.push((await person.send(...request)).body);
  return answers.join('\n');
}

test('someone a filter excludes gets no area, note or people, in any answer or frame', async () => {
  const ann = await world.member('Annabel', { visible: false });
  const bea = await world.member('Beatrice', { visible: false });
  const bob = await world.member('Bob', { gender: 'man' });
  const socket = await world.socketOf(bob);
  await socket.settle();
  const hang = await world.hang(ann, { ...secrets, womenOnly: true }, bea);
  await socket.ask({ type: 'join_hang', hangId: hang.id }, 'error');
  await (await world.socketOf(ann)).say(hang, 'Secret message');
  await socket.nth('hangs_changed');

  expect(await bob.getHang(on(hang))).toMatchObject({
    title: 'Coffee',
    spotsLeft: 2,
    refusal: 'women_only',
  });
  const read = [
    await everythingRead(bob, hang, [ann, bea]),
    (await bob.send('joinHang', on(hang))).body,
    ...socket.texts,
  ];
  expect(read.join()).not.toMatch(new RegExp(`Secret|Annabel|Beatrice|${ann.id}|${bea.id}`));
});

test('the place and people are withheld from another airport, and once the hang has started', async () => {
  const [ann, bea] = await world.members('Ann', 'Bea');
  const far = await world.member('Far', { at: 'JFK' });
  const hang = await world.hang(ann, secrets);
  const withheld = { areaText: null, note: null, host: null, members: [] };
  expect(await bea.getHang(on(hang))).toMatchObject(secrets);
  expect(await far.getHang(on(hang))).toMatchObject(withheld);
  world.wait(HOUR_MS);
  expect(await bea.getHang(on(hang))).toMatchObject(withheld);
});

test('an invisible guest is unnamed to outsiders only, and an invisible host is named', async () => {
  const ann = await world.member('Ann', { visible: false });
  const bea = await world.member('Bea', { visible: false });
  const [cat, dee] = await world.members('Cat', 'Dee');
  const hang = await world.hang(ann, {}, bea, cat);
  const names = async (person) =>
    (await person.getHang(on(hang))).members.map((m) => m.firstName).sort();
  expect(await names(dee)).toEqual(['Ann', 'Cat', null]);
  expect(await names(cat)).toEqual(['Ann', 'Bea', 'Cat']);
});

test('toggling a block on an invisible guest changes nothing that an outsider can read', async () => {
  const [ann, eve] = await world.members('Ann', 'Eve');
  const bea = await world.member('Bea', { visible: false });
  const hang = await world.hang(ann, secrets, bea);
  const before = await everythingRead(eve, hang, [ann, bea]);
  await eve.block(about(bea));
  expect(await everythingRead(eve, hang, [ann, bea])).toBe(before);
  expect(await outcomeOf(eve.joinHang(on(hang)))).toBe('unavailable');
});

test('a hang is not found for someone whom a guest has blocked, just as one that never was', async () => {
  const [ann, bea, eve] = await world.members('Ann', 'Bea', 'Eve');
  const hang = await world.hang(ann, secrets, bea);
  await bea.block(about(eve));
  const missing = { id: crypto.randomUUID() };
  expect(await everythingRead(eve, hang, [ann])).toBe(await everythingRead(eve, missing, [ann]));
  expect((await eve.getHome()).hangs).toEqual([]);
  expect(await outcomeOf(eve.joinHang(on(hang)))).toBe('not_found');
});

test('an outsider’s own block hides a hang in which that person is named', async () => {
  const [ann, bea, eve] = await world.members('Ann', 'Bea', 'Eve');
  const hang = await world.hang(ann, {}, bea);
  await eve.block(about(bea));
  expect((await eve.getHome()).hangs).toEqual([]);
  expect(await outcomeOf(eve.getHang(on(hang)))).toBe('not_found');
});
