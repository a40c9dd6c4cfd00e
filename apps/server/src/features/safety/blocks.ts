import { limits, type Person } from '@crew-meetup/shared';
import { and, desc, eq, isNotNull, isNull, lt, sql, type SQL } from 'drizzle-orm';
import { blocks, users } from '../../db/schema';
import { asPerson, asPersonShown } from '../../db/visibility';
import { Failure, found } from '../../failure';
import { lockAccount } from '../accounts/rows';
import { DONE, type Handler } from '../handler';
import { separate } from '../hangs/departures';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';
import { recordHangsShowing } from '../shown/record';
import { transact, type Work } from '../transaction';
import { personOf } from '../viewer';
import { lockMailbox, type Mailbox } from './mailboxes';

const listedBy = (blockerId: string): SQL | undefined =>
  and(eq(blocks.blockerId, blockerId), isNull(blocks.copyOf));

export const listBlocks: Handler<'listBlocks'> = async ({ db }, { viewer, query }) => {
  const older = query.cursor === undefined ? undefined : lt(blocks.seq, query.cursor);
  const rows = await db
    .select({ seq: blocks.seq, id: blocks.blockedId, person: asPersonShown(blocks.blockedAsShown) })
    .from(blocks)
    .leftJoin(users, eq(users.id, blocks.blockedId))
    .where(and(listedBy(viewer.id), older))
    .orderBy(desc(blocks.seq))
    .limit(PAGE_AND_ONE);
  return toPage(rows, bySeq, ({ id, person }) => person ?? { id, firstName: '' });
};

/** Whoever has blocked one account of a mailbox has blocked them all. */
export async function copyBlocksAcross({ tx }: Work, { ids }: Mailbox): Promise<void> {
  if (ids.length < 2) return;
  await tx.execute(sql`
    insert into blocks (blocker_id, blocker_as_shown, blocked_id, copy_of)
    select blocker_id, blocker_as_shown, users.id, blocked_id from blocks, users
    where blocked_id in ${ids} and copy_of is null and blocker_id not in ${ids} and users.id in ${ids}
    on conflict do nothing`);
}

/** Someone who blocked first stays as they were then, or blocking them back would follow their moves. */
const asLastShownTo = (viewerId: string, userId: string): SQL<Person> => sql`coalesce(
  (select blocker_as_shown from blocks where blocker_id = ${userId} and blocked_id = ${viewerId}),
  (select ${asPerson}::jsonb from users where id = ${userId}))`;

export const block: Handler<'block'> = (context, { viewer, params: { userId } }) =>
  transact(context, async (work) => {
    const { tx } = work;
    if (userId === viewer.id) throw new Failure('own_account');
    // Both, so that neither can be taking a seat beside the other meanwhile.
    for (const id of [viewer.id, userId].sort()) found((await lockAccount(work, id)).profile);
    if ((await tx.$count(blocks, listedBy(viewer.id))) >= limits.blocksPerAccount) {
      throw new Failure('block_limit');
    }
    const mailbox = await lockMailbox(work, userId);
    const blockedIds = mailbox.accounts.map(({ id }) => id).filter((id) => id !== viewer.id);
    for (const id of blockedIds) await recordHangsShowing(work, [viewer.id, id]);
    const asShown = {
      blockedAsShown: asLastShownTo(viewer.id, userId),
      blockerAsShown: personOf(viewer),
    };
    await tx
      .insert(blocks)
      .values({ blockerId: viewer.id, blockedId: userId, ...asShown })
      .onConflictDoUpdate({
        target: [blocks.blockerId, blocks.blockedId],
        set: { ...asShown, copyOf: null },
        setWhere: isNotNull(blocks.copyOf),
      });
    await copyBlocksAcross(work, mailbox);
    for (const id of blockedIds) await separate(work, viewer.id, id);
    work.emit({ type: 'blocks', userIds: [viewer.id] });
    return DONE;
  });

export const unblock: Handler<'unblock'> = (context, { viewer, params: { userId } }) =>
  transact(context, async (work) => {
    const mailbox = await lockMailbox(work, userId);
    const firstBlocked = sql`coalesce(${blocks.copyOf}, ${blocks.blockedId})`;
    await work.tx
      .delete(blocks)
      .where(and(eq(blocks.blockerId, viewer.id), eq(firstBlocked, userId)));
    // A block of another of their accounts still stands.
    await copyBlocksAcross(work, mailbox);
    work.emit({ type: 'blocks', userIds: [viewer.id] });
    return DONE;
  });
