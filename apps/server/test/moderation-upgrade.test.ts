import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { deriveKeys } from '../src/adapters/keys';
import { knownVersions, migrate } from '../src/db/migrations';
import { hashToken } from '../src/features/viewer';
import { buildServer } from '../src/server';
import { callerFor, on } from './support/caller';
import { createTestDatabase } from './support/database';
import { migrationsDir } from './support/locations';
import { profileWith } from './support/world';

const secret = 'a secret that only this test uses!';
const log = pino({ level: 'silent' });
const idOf = (name) => `md5('${name}')::uuid`;

const FIRST_RELEASE_ROWS = [
  ...['Ann', 'Ben'].flatMap((name) => [
    `users (id, identifier, profile, status, created_at) values (${idOf(name)}, lower('${name}@crew.test'),
      '${JSON.stringify(profileWith({ displayName: `${name} Ode` }))}', 'verified', now())`,
    `sessions values ('${hashToken(name)}', ${idOf(name)}, now())`,
  ]),
  `hangs (id, host_id, airport_iata, category, title, area_text, start_at, utc_offset_minutes, max_size, created_at)
    values (${idOf('hang')}, ${idOf('Ben')}, 'LHR', 'coffee', 'Coffee', 'Café', now(), 0, 4, now())`,
  `hang_members values (${idOf('hang')}, ${idOf('Ann')}, 'removed', now() - interval '1 hour')`,
  `hang_messages (hang_id, seq, kind, user_id, body, sent_at) values
    (${idOf('hang')}, 1, 'text', ${idOf('Ben')}, 'Threat', now() - interval '2 hours'),
    (${idOf('hang')}, 2, 'text', ${idOf('Ben')}, 'She has gone', now())`,
  `blocks values (${idOf('Ann')}, ${idOf('Ben')})`,
  `barred_identifiers values ('${deriveKeys(secret).hash('identifier', 'sam@crew.test')}', now())`,
];

test('a removal, a block and a barred address from 0.1.0 keep their meaning', async () => {
  const storage = await createTestDatabase();
  onTestFinished(storage.drop);
  const database = await storage.open();
  await database.query('drop schema public, drizzle cascade');
  await database.query('create schema public');
  await migrate(database.db, { migrationsDir, log, upTo: knownVersions(migrationsDir)[2] });
  for (const row of FIRST_RELEASE_ROWS) await database.query(`insert into ${row}`);
  await migrate(database.db, { migrationsDir, log });

  let code;
  const email = async (_, { subject }) => void ([code] = subject.split(' '));
  const senders = { email, phone: null };
  const server = await buildServer({
    database,
    secret,
    log,
    senders,
    staff: [],
    clock: () => new Date(),
  });
  onTestFinished(() => server.close());
  const [ann, ben, sam] = ['Ann', 'Ben', undefined].map((token) => callerFor(() => server, token));
  await ben.putProfile({ body: profileWith({ displayName: 'Ben Ode', role: 'pilot' }) });

  const asShown = [{ firstName: 'Ben', role: 'cabin' }];
  expect((await ann.listBlocks()).items).toMatchObject(asShown);
  const [hang] = (await ann.listShownHangs()).items;
  expect(await ann.getShownHang(on(hang))).toMatchObject({
    title: 'Coffee',
    people: asShown,
    messages: [{ body: 'Threat', author: { firstName: 'Ben' } }],
  });
  const body = { email: 'sam+2@crew.test' };
  await sam.startSignIn({ body });
  expect((await sam.finishSignIn({ body: { ...body, code } })).user.status).toBe('suspended');
});
