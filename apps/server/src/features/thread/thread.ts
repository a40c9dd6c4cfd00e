import { limits, type Message } from '@crew-meetup/shared';
import {
  and,
  asc,
  desc,
  eq,
  getTableColumns,
  gt,
  inArray,
  lt,
  lte,
  not,
  notExists,
  sql,
  type SQL,
} from 'drizzle-orm';
import type { Db } from '../../db/database';
import { endedIfStartedBy, hasSeat, notOver } from '../../db/hang-conditions';
import { prepare } from '../../db/prepared';
import { hangMembers, hangMessages, hangs, users } from '../../db/schema';
import { asAuthor, personShownTo, writingShownTo } from '../../db/visibility';
import { Failure, found } from '../../failure';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { assertNotOver } from '../hangs/changes';
import { findHang, isSeated } from '../hangs/records';
import { queueWrite } from '../hangs/write-queue';
import { firstSendTime } from '../notices/notices';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';
import { earlier } from '../time';
import { transact } from '../transaction';
import { personOf, type Member } from '../viewer';

type MessageRow = typeof hangMessages.$inferSelect;

const toMessage = ({
  message,
  author,
}: {
  message: MessageRow;
  author: Message['author'];
}): Message => ({
  ...message,
  author,
  sentAt: message.sentAt.toISOString(),
});

const selectThreadEnd = prepare('thread_end', (db) =>
  db
    .select({ lastSeq: hangs.lastSeq })
    .from(hangs)
    .innerJoin(hangMembers, hasSeat(sql.placeholder('userId')))
    .where(and(eq(hangs.id, sql.placeholder('hangId')), not(hangs.hidden))),
);

/** The latest `seq` of a thread. Not found for anyone but its participants. */
export async function threadEndFor(db: Db, hangId: string, userId: string): Promise<number> {
  const [hang] = await selectThreadEnd(db, { hangId, userId });
  return found(hang).lastSeq;
}

export const threadEnds = (db: Db, hangIds: string[]): Promise<{ id: string; lastSeq: number }[]> =>
  db
    .select({ id: hangs.id, lastSeq: hangs.lastSeq })
    .from(hangs)
    .where(sql`${hangs.id} = any(${sql.param(hangIds)})`);

export const listMessages: Handler<'listMessages'> = async ({ db }, { viewer, params, query }) => {
  await threadEndFor(db, params.id, viewer.id);
  const { after, cursor } = query;
  const rows = await db
    .select({ seq: hangMessages.seq, message: hangMessages, author: asAuthor })
    .from(hangMessages)
    .leftJoin(users, eq(users.id, hangMessages.userId))
    .where(
      and(
        eq(hangMessages.hangId, params.id),
        after === undefined ? undefined : gt(hangMessages.seq, sql`${after}::bigint`),
        cursor === undefined ? undefined : lt(hangMessages.seq, sql`${cursor}::bigint`),
        writingShownTo(viewer.id, hangMessages),
      ),
    )
    .orderBy((after === undefined ? desc : asc)(hangMessages.seq))
    .limit(PAGE_AND_ONE);
  const page = toPage(rows, bySeq, toMessage);
  if (after === undefined) page.items.reverse();
  return page;
};

const selectDeliveries = prepare('thread_deliveries', (db) =>
  db
    .select({
      message: hangMessages,
      author: asAuthor,
      readerIds: sql<string[]>`array(
        select seat.user_id::text from hang_members seat
        where seat.hang_id = ${hangMessages.hangId} and seat.standing = 'seated'
          and ${writingShownTo(sql`seat.user_id`, hangMessages)})`,
    })
    .from(hangMessages)
    .leftJoin(users, eq(users.id, hangMessages.userId))
    .where(
      and(
        eq(hangMessages.hangId, sql.placeholder('hangId')),
        gt(hangMessages.seq, sql.placeholder('after')),
      ),
    )
    .orderBy(asc(hangMessages.seq)),
);

/** New messages with who may read each one now, so that nobody who has left gets one. */
export async function deliveriesAfter(
  db: Db,
  hangId: string,
  after: number,
): Promise<{ message: Message; readerIds: string[] }[]> {
  const rows = await selectDeliveries(db, { hangId, after });
  return rows.map((row) => ({ message: toMessage(row), readerIds: row.readerIds }));
}

// One statement, so that the hang's lock is held for no round trip.
const insertMessage = prepare('insert_message', (db) => {
  const value = (name: string): SQL => sql`${sql.placeholder(name)}`;
  const [id, hangId, userId, now] = [value('id'), value('hangId'), value('userId'), value('now')];
  const next = db.$with('next').as(
    db
      .update(hangs)
      .set({ lastSeq: sql`${hangs.lastSeq} + 1` })
      .where(
        and(
          eq(hangs.id, hangId),
          notOver(sql.placeholder('endedBy')),
          sql`exists (select from hang_members where ${hasSeat(userId)})`,
          notExists(db.select().from(hangMessages).where(eq(hangMessages.id, id))),
        ),
      )
      .returning({ seq: hangs.lastSeq }),
  );
  const readers = db.$with('readers', {}).as(sql`
    select seat.user_id from ${next}, hang_members seat, users
    where seat.hang_id = ${hangId} and seat.standing = 'seated' and seat.user_id <> ${userId}
      and ${users.id} = ${userId} and ${personShownTo(sql`seat.user_id`)}`);
  const notified = db.$with('notified', {}).as(sql`
    insert into notices (user_id, kind, hang_id, created_at, send_at)
    select user_id, 'messages_unread', ${hangId}, ${now}, ${value('sendAt')} from readers
    on conflict do nothing`);
  return db
    .with(next, readers, notified)
    .insert(hangMessages)
    .select(
      sql`select ${id}, ${hangId}, last_seq, 'text', ${userId}, ${value('body')}, false, ${now}, null from ${next}`,
    )
    .onConflictDoNothing()
    .returning({
      ...getTableColumns(hangMessages),
      readerIds: sql<string[]>`array(select user_id::text from readers)`,
    });
});

export async function postMessage(
  context: Context,
  viewer: Member,
  draft: { id: string; hangId: string; body: string },
): Promise<Message> {
  const { db, events, rates } = context;
  const { hangId } = draft;
  await rates.spend('messages', viewer.id);
  const now = context.clock();
  const values = {
    ...draft,
    userId: viewer.id,
    now,
    endedBy: endedIfStartedBy(now),
    sendAt: firstSendTime(now),
  };
  const [inserted] = await queueWrite(context, hangId, () => insertMessage(db, values));
  // Nothing was stored: either this is a repeat, or the thread is closed to them.
  const message =
    inserted ?? (await db.select().from(hangMessages).where(eq(hangMessages.id, draft.id)))[0];
  if (!message) {
    const hang = found(await findHang(db, hangId));
    if (isSeated(hang, viewer.id)) assertNotOver(hang, now);
    throw new Failure('not_found');
  }
  events.publish({ type: 'thread', hangId });
  if (inserted) events.publish({ type: 'unread', hangId, userIds: inserted.readerIds });
  return toMessage({ message, author: personOf(viewer) });
}

export const sweepThreads = (context: Context): Promise<void> =>
  transact(context, async ({ tx, now }) => {
    const due = and(
      sql`not ${hangs.threadPurged}`,
      lte(hangs.startAt, earlier(endedIfStartedBy(now), limits.hang.threadKeptMs)),
    );
    await tx
      .delete(hangMessages)
      .where(inArray(hangMessages.hangId, tx.select({ id: hangs.id }).from(hangs).where(due)));
    await tx.update(hangs).set({ threadPurged: true }).where(due);
  });
