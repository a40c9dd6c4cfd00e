import { eq, sql } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { users } from '../../db/schema';
import { Failure, found } from '../../failure';
import type { Work } from '../transaction';

export type Account = typeof users.$inferSelect;

const selectLocked = prepare('lock_account', (db) =>
  db
    .select()
    .from(users)
    .where(eq(users.id, sql.placeholder('userId')))
    .for('no key update'),
);

/** Whatever depends on an account's standing takes this lock first. */
export const lockAccount = async ({ tx }: Work, userId: string): Promise<Account> =>
  found((await selectLocked(tx, { userId }))[0]);

/** For a caller who was a member when the request came, and may have lost that since. */
export function assertStillMember(account: Pick<Account, 'status' | 'suspendedAt'>): void {
  if (account.suspendedAt) throw new Failure('suspended');
  if (account.status !== 'verified') throw new Failure('not_verified');
}

export async function updateAccount(
  work: Work,
  userId: string,
  change: Partial<Account>,
): Promise<void> {
  await work.tx.update(users).set(change).where(eq(users.id, userId));
  work.emit({ type: 'account', userId });
}
