import {
  firstNameOf,
  HOUR_MS,
  limits,
  type Access,
  type Person,
  type Profile,
} from '@crew-meetup/shared';
import DataLoader from 'dataloader';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { hash } from 'node:crypto';
import type { Db } from '../../db/database';
import { presence, sessions, users } from '../../db/schema';
import { blockLists, blocksFrom, type Blocks } from '../../db/visibility';
import { Failure } from '../../failure';
import { hostingCount } from '../hangs/records';
import { hasMembership } from '../membership/entitlement';
import { earlier } from '../time';

/** The signed-in caller. Read afresh for each request, so a block or suspension acts at once. */
export interface Viewer {
  id: string;
  tokenHash: string;
  profile: Profile | null;
  verified: boolean;
  suspended: boolean;
  isStaff: boolean;
  hasMembership: boolean;
  visible: boolean;
  /** The airport of a live presence row. */
  presentAt: string | null;
  blocks: Blocks;
  hostingCount: number;
}

export interface Member extends Viewer {
  profile: Profile;
}

export interface Viewers {
  /** Null for a session that is unknown or has lapsed. */
  load(tokenHash: string): Promise<Viewer | null>;
}

export const hashToken = (token: string): string => hash('sha256', token);

export function bearerTokenHash(authorization = ''): string | null {
  const token = /^bearer +(\S+)$/i.exec(authorization)?.[1];
  return token ? hashToken(token) : null;
}

/** A session's last use is written this coarsely, so that reads stay reads. */
const TOUCH_EVERY_MS = HOUR_MS;

export function createViewers(db: Db, clock: () => Date, staff: ReadonlySet<string>): Viewers {
  const { id, identifier, profile, status, suspendedAt, visible, planExpiresAt } =
    getTableColumns(users);
  const hashes = sql`any(${sql.placeholder('hashes')})`;
  const select = db
    .select({
      ...{ id, identifier, profile, status, suspendedAt, visible, planExpiresAt },
      ...blockLists,
      tokenHash: sessions.tokenHash,
      lastUsedAt: sessions.lastUsedAt,
      presentAt: presence.airportIata,
      hostingCount: hostingCount(users.id, sql.placeholder('now')),
    })
    .from(sessions)
    .innerJoin(users, eq(users.id, sessions.userId))
    .leftJoin(
      presence,
      and(eq(presence.userId, users.id), gt(presence.lastSeenAt, sql.placeholder('seenAfter'))),
    )
    .where(eq(sessions.tokenHash, hashes))
    .prepare('viewers');

  async function loadAll(tokenHashes: readonly string[]): Promise<(Viewer | null)[]> {
    const now = clock();
    const seenAfter = earlier(now, limits.presence.lifetimeMs);
    const rows = await select.execute({ hashes: tokenHashes, now, seenAfter });
    const viewers = new Map<string, Viewer>();
    const stale: string[] = [];
    for (const row of rows) {
      const idleMs = now.getTime() - row.lastUsedAt.getTime();
      if (idleMs >= limits.sessionIdleMs) continue;
      if (idleMs >= TOUCH_EVERY_MS) stale.push(row.tokenHash);
      viewers.set(row.tokenHash, {
        id: row.id,
        tokenHash: row.tokenHash,
        profile: row.profile,
        verified: row.status === 'verified',
        suspended: row.suspendedAt !== null,
        isStaff: staff.has(row.identifier),
        hasMembership: hasMembership(row, now),
        visible: row.visible,
        presentAt: row.presentAt,
        blocks: blocksFrom(row),
        hostingCount: row.hostingCount,
      });
    }
    if (stale.length > 0) {
      await db
        .update(sessions)
        .set({ lastUsedAt: now })
        .where(eq(sessions.tokenHash, hashes))
        .execute({ hashes: stale });
    }
    return tokenHashes.map((tokenHash) => viewers.get(tokenHash) ?? null);
  }

  // Requests that arrive during one query share the next. Nothing is cached.
  let underWay: Promise<unknown> = Promise.resolve();
  return new DataLoader(
    (tokenHashes: readonly string[]) => {
      const loading = loadAll(tokenHashes);
      underWay = loading.catch(() => undefined);
      return loading;
    },
    {
      cache: false,
      maxBatchSize: 200,
      batchScheduleFn: (dispatch) => void underWay.then(() => setImmediate(dispatch)),
    },
  );
}

export const isMember = (viewer: Viewer): viewer is Member =>
  viewer.verified && !viewer.suspended && viewer.profile !== null;

/** The caller as others see them. */
export const personOf = ({ id, profile }: Member): Person => ({
  id,
  firstName: firstNameOf(profile.displayName),
  airlineCode: profile.airlineCode,
  role: profile.role,
  homeBaseIata: profile.homeBaseIata,
});

export function admit(viewer: Viewer | null, access: 'member' | 'paying'): Member;
export function admit(viewer: Viewer | null, access: Exclude<Access, 'public'>): Viewer;
export function admit(viewer: Viewer | null, access: Exclude<Access, 'public'>): Viewer {
  if (!viewer) throw new Failure('no_session');
  if (access === 'account') return viewer;
  if (viewer.suspended) throw new Failure('suspended');
  if (access === 'active') return viewer;
  if (access === 'staff') {
    if (!viewer.isStaff) throw new Failure('not_staff');
    return viewer;
  }
  if (!isMember(viewer)) throw new Failure('not_verified');
  if (access === 'paying' && !viewer.hasMembership) throw new Failure('membership_required');
  return viewer;
}
