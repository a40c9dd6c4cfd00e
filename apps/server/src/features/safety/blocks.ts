import { limits } from '@crew-meetup/shared';
import { and, desc, eq, lt } from 'drizzle-orm';
import { blocks, users } from '../../db/schema';
import { firstName } from '../../db/visibility';
import { Failure, found } from '../../failure';
import { lockAccount } from '../accounts/rows';
import { DONE, type Handler } from '../handler';
import { separate } from '../hangs/departures';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';
import { transact } from '../transaction';

export const listBlocks: Handler<'listBlocks'> = async ({ db }, { viewer, query }) => {
  const older = query.cursor === undefined ? undefined : lt(blocks.seq, query.cursor);
  const rows = await db
    .select({ seq: blocks.seq, id: users.id, firstName })
    .from(blocks)
    .innerJoin(users, eq(users.id, blocks.blockedId))
    .where(and(eq(blocks.blockerId, viewer.id), older))
    .orderBy(desc(blocks.seq))
    .limit(PAGE_AND_ONE);
  return toPage(rows, bySeq, (person) => person);
};

export const block: Handler<'block'> = (context, { viewer, params: { userId } }) =>
  transact(context, async (work) => {
    if (userId === viewer.id) throw new Failure('own_account');
    if (viewer.blocks.blocked.size >= limits.blocksPerAccount) throw new Failure('block_limit');
    // Both, so that neither can be taking a seat beside the other meanwhile.
    for (const id of [viewer.id, userId].sort()) found((await lockAccount(work, id)).profile);
    await work.tx
      .insert(blocks)
      .values({ blockerId: viewer.id, blockedId: userId })
      .onConflictDoNothing();
    await separate(work, viewer.id, userId);
    work.emit({ type: 'block', userIds: [viewer.id, userId] });
    return DONE;
  });

export const unblock: Handler<'unblock'> = async (
  { db, events },
  { viewer, params: { userId } },
) => {
  await db.delete(blocks).where(and(eq(blocks.blockerId, viewer.id), eq(blocks.blockedId, userId)));
  events.publish({ type: 'block', userIds: [viewer.id, userId] });
  return DONE;
};
