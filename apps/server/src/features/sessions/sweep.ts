import { limits } from '@crew-meetup/shared';
import { lte } from 'drizzle-orm';
import { rateLimits, sessions, signInCodes } from '../../db/schema';
import type { Context } from '../context';
import { earlier } from '../time';

/** Forgets the codes, sessions and request counts that have run out. */
export async function sweepSignIns({ db, clock }: Context): Promise<void> {
  const now = clock();
  await db.delete(signInCodes).where(lte(signInCodes.expiresAt, now));
  await db.delete(sessions).where(lte(sessions.lastUsedAt, earlier(now, limits.sessionIdleMs)));
  await db.delete(rateLimits).where(lte(rateLimits.expire, now.getTime()));
}
