import { eq } from 'drizzle-orm';
import { users } from '../../db/schema';
import { Failure, found } from '../../failure';
import type { Work } from '../transaction';

export type Account = typeof users.$inferSelect;

/** Whatever depends on an account's standing takes this lock first. */
export async function lockAccount({ tx }: Work, userId: string): Promise<Account> {
  const [account] = await tx.select().from(users).where(eq(users.id, userId)).for('no key update');
  return found(account);
}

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
