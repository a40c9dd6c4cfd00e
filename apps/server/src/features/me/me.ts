import { defaultNoticeSwitches, type Me } from '@crew-meetup/shared';
import { eq, sql } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { presence, users } from '../../db/schema';
import { Failure } from '../../failure';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { entitlementOf } from '../membership/entitlement';
import { visibilityOf } from '../presence/views';
import { readVerificationStanding } from '../verification/standing';

const selectMe = prepare('me', (db) =>
  db
    .select({ account: users, presence })
    .from(users)
    .leftJoin(presence, eq(presence.userId, users.id))
    .where(eq(users.id, sql.placeholder('userId'))),
);

export async function readMe({ db, clock, staff }: Context, userId: string): Promise<Me> {
  const [row] = await selectMe(db, { userId });
  if (!row) throw new Failure('no_session');
  const { account } = row;
  return {
    id: account.id,
    identifier: account.identifier,
    status: account.suspendedAt ? 'suspended' : account.status,
    suspensionReason: account.suspensionReason,
    isStaff: staff.has(account.identifier),
    ...visibilityOf(account, row.presence, clock()),
    profile: account.profile,
    ...(await readVerificationStanding(db, account, clock())),
    entitlement: entitlementOf(account, clock()),
    notifications: { ...defaultNoticeSwitches, ...account.noticeSwitches },
  };
}

export const getMe: Handler<'getMe'> = (context, { viewer }) => readMe(context, viewer.id);
