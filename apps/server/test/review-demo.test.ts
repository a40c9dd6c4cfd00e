import { reviewWarnings } from '@crew-meetup/shared';
import { pino } from 'pino';
import { expect, onTestFinished, test } from 'vitest';
import { buildDemoServer } from '../src/demo';
import { signInAs } from '../src/demo/people';
import { callerFor, on } from './support/caller';
import { createTestDatabase } from './support/database';

test('the demo has each warning and note, a reported message, and news of the member’s hang', async () => {
  const storage = await createTestDatabase();
  const server = await buildDemoServer({
    database: await storage.open(),
    log: pino({ level: 'silent' }),
  });
  onTestFinished(() => server.close().then(storage.drop));
  const enter = async (name) => callerFor(() => server, await signInAs(server.context, name));
  const [staff, member] = [await enter('staff'), await enter('member')];

  const items = await Promise.all(
    (await staff.listQueue()).items.map((entry) => staff.getSubmission(on(entry))),
  );
  expect(new Set(items.flatMap(({ warnings }) => warnings))).toEqual(new Set(reviewWarnings));
  expect(items.filter(({ airlineNote }) => airlineNote)).not.toEqual([]);
  expect(items.flatMap(({ skipNotes }) => skipNotes)).toHaveLength(1);
  expect(JSON.stringify(await staff.listReports())).toContain('Which hotel are you in');

  expect((await member.listMyHangs()).items).toMatchObject([{ unread: 3 }]);
  expect((await member.listNotices()).items.map(({ kind }) => kind)).toContain('hang_moved');
});
