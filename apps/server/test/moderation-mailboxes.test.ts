import { expect, test } from 'vitest';
import { about, on } from './support/caller';
import { moderatorIn, remove, statusOf } from './support/moderation';
import { useWorld } from './support/world';

const world = useWorld();
const { suspend, lift } = moderatorIn(world);
const signIn = (to) => world.signIn(to.includes('@') ? { email: to } : { phone: to });

test.each([
  ['sam@example.com', 'sam+2@example.com', 'suspended'],
  ['sam+a+b@example.com', 'sam@example.com', 'suspended'],
  ['sam.ode@gmail.com', 's.a.mode+x@googlemail.com', 'suspended'],
  ['+447400123456', '+44 (0)7400 123456', 'suspended'],
  ['sam.ode@example.com', 'samode@example.com', 'unverified'],
  ['s.am@notgmail.com', 'sam@notgmail.com', 'unverified'],
  ['sam@example.com', 'sam@example.org', 'unverified'],
  ['+447400123456', '+447400123457', 'unverified'],
])(
  'a ban on one spelling: with %s suspended, deleted or not, %s is %s',
  async (banned, other, status) => {
    const sam = await signIn(banned);
    await suspend(sam);
    const second = await signIn(other);
    expect(await statusOf(second)).toBe(status);
    for (const account of second.id === sam.id ? [sam] : [second, sam]) await remove(account);
    expect(await statusOf(await signIn(other))).toBe(status);
  },
);

test('an account that already exists under another spelling is blocked, suspended and let back in too', async () => {
  const ann = await world.member('Ann');
  const sam = await world.member('Sam', { identifier: { email: 'sam@example.com' } });
  const spare = await world.member('Max', { identifier: { email: 'sam+2@example.com' } });
  const [hers, his] = [await world.hang(ann, {}, spare), await world.hang(spare)];

  await ann.block(about(sam));
  expect(await world.crewSeenBy(spare)).toEqual(['Sam']);
  expect((await ann.getHang(on(hers))).spotsLeft).toBe(3);
  expect((await ann.listBlocks()).items).toMatchObject([{ firstName: 'Sam' }]);

  const socket = await world.socketOf(spare);
  await suspend(sam);
  expect([await statusOf(spare), await socket.closed]).toEqual(['suspended', 4403]);
  await lift(spare);
  expect([await statusOf(sam), await statusOf(spare)]).toEqual(['verified', 'verified']);
  expect((await spare.getHang(on(his))).state).toBe('cancelled');
});

test('an account made while its mailbox is being suspended doesn’t slip through', async () => {
  await world.staff();
  for (const name of 'abcdef') {
    const sam = await signIn(`${name}@example.com`);
    const body = { email: `${name}+2@example.com` };
    await world.nobody.startSignIn({ body });
    const { code } = world.codes.at(-1);
    await Promise.all([suspend(sam), world.nobody.finishSignIn({ body: { ...body, code } })]);
  }
  expect(await world.sql('select identifier from users where suspended_at is null')).toEqual([
    { identifier: 'rita@staff.test' },
  ]);
});

test.each([
  ['sam@example.com', ['sam+2@example.com']],
  ['s.am@gmail.com', ['s.am+2@gmail.com', 'sam@gmail.com']],
  ['sam+1@example.com', ['sam+1@example.com', 'sam@example.com']],
])('the hash that 0.1.0 stored for %s bars %j', async (spelling, others) => {
  await world.sql(
    'insert into former_accounts (id, mailbox_hash, suspended_at) values (gen_random_uuid(), $1, now())',
    [world.server().context.keys.hash('identifier', spelling)],
  );
  for (const other of others) expect(await statusOf(await signIn(other))).toBe('suspended');
});

test('a suspension from 0.1.0 reaches an existing account of that mailbox when it signs in', async () => {
  await signIn('sam+2@example.com');
  const sam = await signIn('sam@example.com');
  await world.sql('update users set suspended_at = now() where id = $1', [sam.id]);
  expect(await statusOf(await signIn('sam+2@example.com'))).toBe('suspended');
});
