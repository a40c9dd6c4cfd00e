import { asc, desc, isNotNull } from 'drizzle-orm';
import { users } from '../../db/schema';
import { found } from '../../failure';
import { lockAccount, updateAccount } from '../accounts/rows';
import { withdrawMember } from '../withdrawal/withdraw-member';
import { DONE, type Handler } from '../handler';
import { byOffset, PAGE_AND_ONE, toPage } from '../paging';
import { logStaffAction } from '../staff-log/log';
import { transact, type Work } from '../transaction';

export async function suspend(work: Work, userId: string): Promise<void> {
  const account = await lockAccount(work, userId);
  await updateAccount(work, userId, { suspendedAt: account.suspendedAt ?? work.now });
  await withdrawMember(work, account);
}

export const listSuspensions: Handler<'listSuspensions'> = async ({ db }, { query }) => {
  const offset = query.cursor ?? 0;
  const rows = await db
    .select({ id: users.id, profile: users.profile, suspendedAt: users.suspendedAt })
    .from(users)
    .where(isNotNull(users.suspendedAt))
    .orderBy(desc(users.suspendedAt), asc(users.id))
    .offset(offset)
    .limit(PAGE_AND_ONE);
  return toPage(rows, byOffset(offset), ({ id, profile, suspendedAt }) => ({
    id,
    displayName: profile?.displayName ?? null,
    suspendedAt: found(suspendedAt).toISOString(),
  }));
};

export const liftSuspension: Handler<'liftSuspension'> = (
  context,
  { viewer, params: { userId } },
) =>
  transact(context, async (work) => {
    if ((await lockAccount(work, userId)).suspendedAt) {
      await updateAccount(work, userId, { suspendedAt: null });
      await logStaffAction(work, { staffId: viewer.id, action: 'lifted', memberId: userId });
      work.emit({ type: 'queue' });
    }
    return DONE;
  });
