import { sql } from 'drizzle-orm';
import { LRUCache } from 'lru-cache';
import { Failure } from '../../failure';
import { toFailure } from '../../faults';
import { oncePerServer, type Context } from '../context';
import { DONE, type Handler } from '../handler';

/** Anyone may ask, so those who ask within this time share one write. */
const SHARED_FOR_MS = 1_000;

/** Needs a new page on the disk, as any write may, and leaves nothing behind. */
async function tryWriting({ db, log }: Context): Promise<void> {
  try {
    await db.execute(sql`create temporary table health_check on commit drop as select 1`);
  } catch (error) {
    const failure = toFailure(error, log);
    if (failure.detail.code === 'storage_full') throw failure;
    throw new Failure('busy', { message: 'The database isn’t taking writes.' });
  }
}

const latestWriteOf = oncePerServer(
  (context) =>
    new LRUCache<'write', Promise<void>>({
      max: 1,
      ttl: SHARED_FOR_MS,
      memoMethod: () => tryWriting(context),
    }),
);

export const getHealth: Handler<'getHealth'> = async (context) => {
  await latestWriteOf(context).memo('write');
  return DONE;
};
