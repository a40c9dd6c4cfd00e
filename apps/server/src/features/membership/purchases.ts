import type { Plan } from '@crew-meetup/shared';
import { tz } from '@date-fns/tz';
import { addMonths } from 'date-fns/addMonths';
import { max } from 'date-fns/max';
import { eq } from 'drizzle-orm';
import { purchases } from '../../db/schema';
import { Failure } from '../../failure';
import { lockAccount, updateAccount } from '../accounts/rows';
import type { Handler } from '../handler';
import { transact } from '../transaction';
import { entitlementOf, isFounder } from './entitlement';

const MONTHS: Record<Plan, number> = { monthly: 1, annual: 12, founding: 12 };

/** The store has already completed the purchase, so the Founding cap isn't checked here. */
export const recordPurchase: Handler<'recordPurchase'> = (context, { viewer, body }) =>
  transact(context, async (work) => {
    const { tx, now } = work;
    const { plan, store, transactionId } = body;
    const account = await lockAccount(work, viewer.id);
    const theirs = await tx.select().from(purchases).where(eq(purchases.userId, viewer.id));
    const tookFoundingSpot = plan === 'founding' && !theirs.some((row) => row.tookFoundingSpot);
    const [recorded] = await tx
      .insert(purchases)
      .values({ ...body, userId: viewer.id, tookFoundingSpot, purchasedAt: now })
      .onConflictDoNothing()
      .returning();
    if (!recorded) {
      const isRepeat = theirs.some(
        (row) => row.store === store && row.transactionId === transactionId,
      );
      if (!isRepeat) throw new Failure('purchase_claimed');
      return entitlementOf(account, now);
    }
    // Time already paid for is kept.
    const from = max([now, account.planExpiresAt ?? now]);
    const planExpiresAt = new Date(+addMonths(from, MONTHS[plan], { in: tz('UTC') }));
    const paid = { plan: isFounder(account, now) ? account.plan : plan, planExpiresAt };
    await updateAccount(work, viewer.id, paid);
    return entitlementOf(paid, now);
  });
