/**
 * The one visibility filter. Suspension, verification, hiding and blocks in both directions reach
 * every list, count, profile and socket event through this module.
 */
import type { Author, Person } from '@crew-meetup/shared';
import { sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import { users } from './schema';

/** True of a `users` row that other members may see at all. */
export const inGoodStanding = sql<boolean>`(${users.status} = 'verified' and ${users.suspendedAt} is null)`;

const firstName = sql<string>`${users.profile} ->> 'firstName'`;

/** All that one member may learn of another, from a `users` row. */
export const asPerson = sql<Person>`json_build_object(
  'id', ${users.id},
  'firstName', ${firstName},
  'airlineCode', ${users.profile} -> 'airlineCode',
  'role', ${users.profile} -> 'role',
  'homeBaseIata', ${users.profile} -> 'homeBaseIata')`;

/** A left-joined `users` row as an earlier copy of it has it: null for a former member. */
export const asPersonShown = (copy: SQLWrapper): SQL<Person | null> =>
  sql`case when ${users.id} is not null then ${asPerson}::jsonb || coalesce(${copy}, '{}') end`;

/** From a left-joined `users` row: null for a former member. */
export const asAuthor = sql<Author>`case when ${users.id} is not null
  then json_build_object('id', ${users.id}, 'firstName', ${firstName}) end`;

export const hasBlocked = (blocker: SQLWrapper | string, blocked: SQLWrapper | string): SQL =>
  sql`exists (select from blocks b where b.blocker_id = ${blocker} and b.blocked_id = ${blocked})`;

/** True of a `users` row that this viewer may see. */
export const personShownTo = (viewerId: SQLWrapper | string): SQL =>
  sql`(${inGoodStanding} and not ${hasBlocked(viewerId, users.id)} and not ${hasBlocked(users.id, viewerId)})`;

/** True of a post, comment or message, with its author left-joined, that this viewer may see. */
export const writingShownTo = (
  viewerId: SQLWrapper | string,
  writing: { hidden: SQLWrapper },
): SQL => sql`(not ${writing.hidden} and (${users.id} is null or ${personShownTo(viewerId)}))`;

/** A viewer's blocks, for filtering a snapshot that holds what everyone may see. */
export interface Blocks {
  blocked: ReadonlySet<string>;
  blockedBy: ReadonlySet<string>;
}

/** Selected beside a `users` row. */
export const blockLists = {
  blocked: sql<
    string[]
  >`array(select b.blocked_id::text from blocks b where b.blocker_id = users.id)`,
  blockedBy: sql<
    string[]
  >`array(select b.blocker_id::text from blocks b where b.blocked_id = users.id)`,
};

const NOBODY: ReadonlySet<string> = new Set();
const setOf = (ids: string[]): ReadonlySet<string> => (ids.length > 0 ? new Set(ids) : NOBODY);

export const blocksFrom = (lists: { blocked: string[]; blockedBy: string[] }): Blocks => ({
  blocked: setOf(lists.blocked),
  blockedBy: setOf(lists.blockedBy),
});

export const hasBlocks = ({ blocked, blockedBy }: Blocks): boolean =>
  blocked !== NOBODY || blockedBy !== NOBODY;

export const blockedEitherWay = (blocks: Blocks, userId: string): boolean =>
  hasBlocks(blocks) && (blocks.blocked.has(userId) || blocks.blockedBy.has(userId));

export const everyoneBlocked = (blocks: Blocks): string[] => [
  ...blocks.blocked,
  ...blocks.blockedBy,
];
