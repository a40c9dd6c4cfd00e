import { HOUR_MS, limits } from '@crew-meetup/shared';
import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';
import { inBatches } from '../../db/batches';
import { presence, sessions, users } from '../../db/schema';
import { blockLists, blocksFrom } from '../../db/visibility';
import type { Context } from '../context';
import { hostingCount } from '../hangs/records';
import { hasMembership } from '../membership/entitlement';
import { earlier } from '../time';
import type { Viewer, Viewers } from '../viewer';

/** A session's last use is written this coarsely, so that reads stay reads. */
const TOUCH_EVERY_MS = HOUR_MS;

export function createViewers({
  db,
  clock,
  staff,
  log,
}: Pick<Context, 'db' | 'clock' | 'staff' | 'log'>): Viewers {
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
        .execute({ hashes: stale })
        // Reads go on while the database takes no writes.
        .catch((err: unknown) => log.warn({ err }, 'The use of sessions was not recorded'));
    }
    return tokenHashes.map((tokenHash) => viewers.get(tokenHash) ?? null);
  }

  return inBatches(loadAll, { size: 200, atOnce: 1 });
}
