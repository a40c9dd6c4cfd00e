import { rejectionText, type Notice, type NoticeKind } from '@crew-meetup/shared';
import { and, count, desc, eq, inArray, isNull, lt, ne, sql, type SQL } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { hangs, notices, users, verifications } from '../../db/schema';
import { asAuthor, personShownTo } from '../../db/visibility';
import { found } from '../../failure';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { bySeq, PAGE_AND_ONE, toPage } from '../paging';
import { airportOf } from '../presence/whereabouts';
import { stillTrue, stillTrueValues } from './still-true';

const PINNED_KINDS: NoticeKind[] = [
  'hang_cancelled',
  'hang_hidden',
  'hang_removed',
  'hang_moved',
  'hang_changed',
  'spot_open',
];

const isPinned = sql<boolean>`(${inArray(notices.kind, PINNED_KINDS)} and not ${notices.dismissed})`;
const isListed = and(
  eq(notices.userId, sql.placeholder('userId')),
  ne(notices.kind, 'messages_unread'),
);
const isCurrent = sql`(${isNull(notices.readAt)} or ${isPinned})`;
const isOnPage = and(isListed, lt(notices.seq, sql.placeholder('before')));

const selectNotices = (name: string, where?: SQL) =>
  prepare(name, (db) =>
    db
      .select({
        seq: notices.seq,
        notice: notices,
        pinned: isPinned,
        hang: hangs,
        guest: asAuthor,
        reason: verifications.reason,
        reasonCode: verifications.reasonCode,
      })
      .from(notices)
      .leftJoin(hangs, eq(hangs.id, notices.hangId))
      .leftJoin(users, and(eq(users.id, notices.guestId), personShownTo(notices.userId)))
      .leftJoin(verifications, eq(verifications.id, notices.verificationId))
      .where(and(where, stillTrue))
      .orderBy(desc(notices.seq))
      .limit(PAGE_AND_ONE),
  );

const selectOne = selectNotices('notice', eq(notices.id, sql.placeholder('id')));
const selectAll = selectNotices('notices', isOnPage);
const selectCurrent = selectNotices('current_notices', and(isOnPage, isCurrent));
const selectAnyCurrent = prepare('any_current_notice', (db) =>
  db.select({ id: notices.id }).from(notices).where(and(isListed, isCurrent)).limit(1),
);
const countUnread = prepare('unread_notices', (db) =>
  db
    .select({ unread: count() })
    .from(notices)
    .where(and(isListed, isNull(notices.readAt), stillTrue)),
);

type NoticeRow = Awaited<ReturnType<typeof selectOne>>[number];

/** The new time and area are the hang's own, so a notice can't state an outdated one. */
const toNotice = ({ notice, pinned, hang, guest, ...rejection }: NoticeRow): Notice => ({
  id: notice.id,
  kind: notice.kind as Notice['kind'],
  hangId: notice.hangId,
  hangTitle: notice.hangTitle ?? hang?.title ?? null,
  spot:
    hang && notice.kind === 'spot_open'
      ? { airportIata: hang.airportIata, closesAt: hang.startAt.toISOString() }
      : null,
  move: hang &&
    notice.movedFrom && {
      from: notice.movedFrom,
      to: { startAt: hang.startAt.toISOString(), utcOffsetMinutes: hang.utcOffsetMinutes },
    },
  areaText: hang && notice.areaChanged ? hang.areaText : null,
  guest,
  reason: rejectionText(rejection),
  createdAt: notice.createdAt.toISOString(),
  readAt: notice.readAt?.toISOString() ?? null,
  pinned,
  hangHidden: hang?.hidden ?? false,
});

/** Undefined once it is no longer true. */
export async function findNotice({ db, clock }: Context, id: string): Promise<Notice | undefined> {
  const [row] = await selectOne(db, { ...stillTrueValues(clock()), id });
  return row && toNotice(row);
}

export const listNotices: Handler<'listNotices'> = async (context, call) => {
  const { db, clock } = context;
  const airportIata = await airportOf(context, call.viewer, call.claimedAirport);
  const { only, cursor } = call.query;
  const values = { ...stillTrueValues(clock(), airportIata), userId: call.viewer.id };
  // Every app asks on every open, most have none, and `stillTrue` is slow to plan.
  const hasNone = only && (await selectAnyCurrent(db, values)).length === 0;
  const select = only ? selectCurrent : selectAll;
  const rows = hasNone
    ? []
    : await select(db, { ...values, before: cursor ?? Number.MAX_SAFE_INTEGER });
  const page = toPage(rows, bySeq, toNotice);
  const isWholeList = cursor === undefined && page.nextCursor === null;
  const unread = isWholeList
    ? page.items.filter(({ readAt }) => !readAt).length
    : found((await countUnread(db, values))[0]).unread;
  return { ...page, unread };
};
