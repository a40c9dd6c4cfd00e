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

type AccountStatus = Pick<Account, 'status' | 'suspendedAt'>;

/** For a caller who was a member when the request came, and may have lost that since. */
export function lapseOf({
  status,
  suspendedAt,
}: AccountStatus): 'suspended' | 'not_verified' | null {
  if (suspendedAt) return 'suspended';
  return status === 'verified' ? null : 'not_verified';
}

export function assertStillMember(account: AccountStatus): void {
  const lapse = lapseOf(account);
  if (lapse) throw new Failure(lapse);
}

export async function updateAccount(
  work: Work,
  userId: string,
  change: Partial<Account>,
): Promise<void> {
  await work.tx.update(users).set(change).where(eq(users.id, userId));
  work.emit({ type: 'account', userId });
}
