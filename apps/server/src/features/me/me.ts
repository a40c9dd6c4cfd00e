import { defaultNoticeSwitches, type Me } from '@crew-meetup/shared';
import { eq, sql } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { presence, users } from '../../db/schema';
import { Failure } from '../../failure';
import type { Account } from '../accounts/rows';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { entitlementOf } from '../membership/entitlement';
import { visibilityOf, type StoredPresence } from '../presence/views';
import { readVerificationStanding } from '../verification/standing';

const selectMe = prepare('me', (db) =>
  db
    .select({ account: users, presence })
    .from(users)
    .leftJoin(presence, eq(presence.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function meOf(
  { db, clock, staff }: Context,
  { account, presence }: { account: Account; presence: StoredPresence | null },
): Promise<Me> {
  return {
    id: account.id,
    identifier: account.identifier,
    status: account.suspendedAt ? 'suspended' : account.status,
    suspensionReason: account.suspensionReason,
    isStaff: staff.has(account.identifier),
    ...visibilityOf(account, presence, clock()),
    profile: account.profile,
    ...(await readVerificationStanding(db, account, clock())),
    entitlement: entitlementOf(account, clock()),
    notifications: { ...defaultNoticeSwitches, ...account.noticeSwitches },
  };
}

export async function readMe(context: Context, userId: string): Promise<Me> {
  const [row] = await selectMe(context.db, { userId });
  if (!row) throw new Failure('no_session');
  return meOf(context, row);
}

export const getMe: Handler<'getMe'> = (context, { viewer }) => readMe(context, viewer.id);
