import { eq } from 'drizzle-orm';
import { randomBytes } from 'node:crypto';
import { sessions, users } from '../../db/schema';
import { found } from '../../failure';
import type { Context } from '../context';
import { DONE, type Handler } from '../handler';
import { leaveAirport } from '../presence/presence';
import { transact, type Work } from '../transaction';
import { lockAccount } from '../accounts/rows';
import { hashToken } from '../viewer';
import { inheritFromMailbox } from '../safety/former-accounts';

/** Signs in, creating the account if it is new. */
export async function openSession(
  { keys }: Context,
  work: Work,
  identifier: string,
): Promise<{ token: string; userId: string }> {
  const { tx, now } = work;
  const [account] = await tx
    .insert(users)
    .values({ identifier, createdAt: now })
    .onConflictDoUpdate({ target: users.identifier, set: { identifier } })
    .returning({ id: users.id });
  const userId = found(account).id;
  await inheritFromMailbox(keys, work, { id: userId, identifier });
  // Hex, because a browser sends the token as a subprotocol, which allows few signs.
  const token = randomBytes(32).toString('hex');
  await tx.insert(sessions).values({ tokenHash: hashToken(token), userId, lastUsedAt: now });
  return { token, userId };
}

export const signOut: Handler<'signOut'> = (context, { viewer }) =>
  transact(context, async (work) => {
    await leaveAirport(work, await lockAccount(work, viewer.id));
    await work.tx.delete(sessions).where(eq(sessions.tokenHash, viewer.tokenHash));
    work.emit({ type: 'account', userId: viewer.id });
    return DONE;
  });
