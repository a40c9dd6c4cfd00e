import type { Me } from '@crew-meetup/shared';
import { eq, sql } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { presence, users, verifications } from '../../db/schema';
import { Failure } from '../../failure';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { entitlementOf } from '../membership/entitlement';
import type { Account } from '../accounts/rows';
import { visibilityOf } from '../presence/views';

export const restorableApprovalId = ({ status, approvalId }: Account): string | null =>
  status === 'rejected' || status === 'unverified' ? approvalId : null;

const selectMe = prepare('me', (db) => {
  const { id, state, reason, submittedAt } = verifications;
  return db
    .select({ account: users, presence, verification: { id, state, reason, submittedAt } })
    .from(users)
    .leftJoin(verifications, eq(verifications.id, users.verificationId))
    .leftJoin(presence, eq(presence.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId')));
});

export async function readMe({ db, clock, staff }: Context, userId: string): Promise<Me> {
  const [row] = await selectMe(db, { userId });
  if (!row) throw new Failure('no_session');
  const { account, verification } = row;
  return {
    id: account.id,
    identifier: account.identifier,
    status: account.suspendedAt ? 'suspended' : account.status,
    suspensionReason: account.suspensionReason,
    isStaff: staff.has(account.identifier),
    ...visibilityOf(account, row.presence, clock()),
    profile: account.profile,
    canRestoreProfile: restorableApprovalId(account) !== null,
    verification: verification && {
      ...verification,
      submittedAt: verification.submittedAt.toISOString(),
    },
    entitlement: entitlementOf(account, clock()),
    notifications: { review: true, hangs: true, spots: true, ...account.noticeSwitches },
  };
}

export const getMe: Handler<'getMe'> = (context, { viewer }) => readMe(context, viewer.id);
