import { plans, type Founding } from '@crew-meetup/shared';
import { eq, sql } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { founding, purchases, users } from '../../db/schema';
import { found } from '../../failure';
import type { Handler } from '../handler';
import { logStaffAction } from '../staff-log/log';
import { transact } from '../transaction';
import { isFounder } from './entitlement';

const DEFAULT_CAP = 500;

async function readFounding(db: Db): Promise<Founding> {
  const [{ cap } = { cap: DEFAULT_CAP }] = await db.select().from(founding);
  const sold = await db.$count(purchases, sql`${purchases.tookFoundingSpot}`);
  return { cap, sold, foundingLeft: Math.max(0, cap - sold) };
}

export const getPlans: Handler<'getPlans'> = async ({ db, clock }, { viewer }) => {
  const { foundingLeft } = await readFounding(db);
  const [account] = await db.select().from(users).where(eq(users.id, viewer.id));
  const offersFounding = foundingLeft > 0 || isFounder(found(account), clock());
  return { plans: plans.filter((plan) => plan !== 'founding' || offersFounding), foundingLeft };
};

export const getFounding: Handler<'getFounding'> = ({ db }) => readFounding(db);

export const setFoundingCap: Handler<'setFoundingCap'> = (context, { viewer, body }) =>
  transact(context, async (work) => {
    await work.tx
      .insert(founding)
      .values(body)
      .onConflictDoUpdate({ target: founding.id, set: body });
    await logStaffAction(work, { staffId: viewer.id, action: 'set_founding_cap' });
    work.emit({ type: 'queue' });
    return readFounding(work.tx);
  });
