import type { Person } from '@crew-meetup/shared';
import { and, eq, getTableColumns, not, sql, type SQL, type SQLWrapper } from 'drizzle-orm';
import type { Db } from '../../db/database';
import { liveAt } from '../../db/hang-conditions';
import { prepare, prepareAllOrSome } from '../../db/prepared';
import { hangs, users, type SeatStatus } from '../../db/schema';
import { asPerson, inGoodStanding } from '../../db/visibility';

export interface SeatRecord {
  userId: string;
  /** Null for someone whom nobody may see at present. */
  person: Person | null;
}

type HangRow = Omit<typeof hangs.$inferSelect, 'lastSeq'>;

/** All there is to know about a hang. Only `views` decides what a viewer gets of it. */
export interface HangRecord extends HangRow {
  /** The host first. */
  seats: SeatRecord[];
  headcount: number;
  waitingIds: string[];
  removedIds: string[];
  /** Formatted once, since a cached hang is shown many times. */
  startIso: string;
}

export type MemberRecord = SeatRecord & { standing: SeatStatus };

const members = sql<MemberRecord[] | null>`(
  select json_agg(
    json_build_object(
      'userId', ${users.id},
      'standing', m.standing,
      'person', case when ${inGoodStanding} then ${asPerson} end)
    order by m.user_id is distinct from ${hangs.hostId}, m.joined_at, m.user_id)
  from hang_members m join users on ${users.id} = m.user_id
  where m.hang_id = ${hangs.id})`;

// Nested once more, or Drizzle would drop the table names that the subquery depends on.
export const hangColumns = {
  ...getTableColumns(hangs),
  members: sql<MemberRecord[] | null>`${members}`,
};

export function toRecord(row: HangRow & { members: MemberRecord[] | null }): HangRecord {
  const withStatus = (standing: SeatStatus): MemberRecord[] =>
    row.members?.filter((member) => member.standing === standing) ?? [];
  const seats = withStatus('seated');
  // Field by field: a spread gives V8 a new shape each time, and Home reads these in a tight loop.
  return {
    id: row.id,
    hostId: row.hostId,
    airportIata: row.airportIata,
    category: row.category,
    title: row.title,
    note: row.note,
    areaText: row.areaText,
    startAt: row.startAt,
    startIso: row.startAt.toISOString(),
    utcOffsetMinutes: row.utcOffsetMinutes,
    maxSize: row.maxSize,
    womenOnly: row.womenOnly,
    onlyAirlineCode: row.onlyAirlineCode,
    ageMin: row.ageMin,
    ageMax: row.ageMax,
    cancelled: row.cancelled,
    hidden: row.hidden,
    threadPurged: row.threadPurged,
    createdAt: row.createdAt,
    seats,
    headcount: seats.length,
    waitingIds: withStatus('waiting').map(({ userId }) => userId),
    removedIds: withStatus('removed').map(({ userId }) => userId),
  };
}

const selectHang = prepare('hang', (db) =>
  db
    .select(hangColumns)
    .from(hangs)
    .where(eq(hangs.id, sql.placeholder('id'))),
);

export async function findHang(db: Db, id: string): Promise<HangRecord | undefined> {
  const [row] = await selectHang(db, { id });
  return row && toRecord(row);
}

export const isSeated = (hang: HangRecord, userId: string): boolean =>
  hang.seats.some((seat) => seat.userId === userId);

/** What reading the hang again would give, once this outsider is seated or waiting. */
export function withMember(
  hang: HangRecord,
  person: Person,
  standing: 'seated' | 'waiting',
): HangRecord {
  const waitingIds = hang.waitingIds.filter((id) => id !== person.id);
  if (standing === 'waiting') return { ...hang, waitingIds: [...waitingIds, person.id] };
  const seats = [...hang.seats, { userId: person.id, person }];
  return { ...hang, seats, headcount: seats.length, waitingIds };
}

export const guestIds = (hang: HangRecord): string[] =>
  hang.seats.map(({ userId }) => userId).filter((userId) => userId !== hang.hostId);

export const hostingCount = (hostId: SQLWrapper | string, now: SQLWrapper | Date): SQL<number> =>
  sql`(select count(*) from hangs where ${eq(hangs.hostId, hostId)} and ${liveAt(now)})`.mapWith(
    Number,
  );

const selectLiveHangs = prepareAllOrSome('live_hangs', hangs.id, (db, some) =>
  db
    .select(hangColumns)
    .from(hangs)
    .where(
      and(
        eq(hangs.airportIata, sql.placeholder('airportIata')),
        liveAt(sql.placeholder('now')),
        not(hangs.hidden),
        some,
      ),
    ),
);

export const liveHangsAt = async (
  db: Db,
  where: { airportIata: string; now: Date; ids?: string[] },
): Promise<HangRecord[]> => (await selectLiveHangs(db, where)).map(toRecord);
