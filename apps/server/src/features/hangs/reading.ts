import type { Hang, Routes } from '@crew-meetup/shared';
import { and, eq, not, sql } from 'drizzle-orm';
import { memoize } from 'es-toolkit';
import type { Db } from '../../db/database';
import { endedIfStartedBy, liveAt, notOver, unreadCount } from '../../db/hang-conditions';
import { prepare } from '../../db/prepared';
import { hangMembers, hangs } from '../../db/schema';
import { found } from '../../failure';
import type { Context } from '../context';
import type { Call, Handler } from '../handler';
import { bySortKey, keyset, PAGE_AND_ONE, toPage } from '../paging';
import { airportOf } from '../presence/whereabouts';
import type { Member } from '../viewer';
import { findHang, hangColumns, isSeated, toRecord, type HangRecord } from './records';
import { unreadAtSeat } from './unread';
import { cardFor, detailFor, hangViewerOf } from './views';

/** Throws `not_found` for a hang that this viewer may not see. Not for use in a transaction. */
export async function hangDetailFor(
  context: Context,
  hang: HangRecord,
  viewer: Member,
  claimedAirport: string | null = null,
): Promise<Hang> {
  // A hang that you are in works from anywhere.
  if (isSeated(hang, viewer.id)) {
    const unread = await unreadAtSeat(context, { hangId: hang.id, userId: viewer.id });
    return { unread, ...found(detailFor(hang, hangViewerOf(viewer, context.clock()))) };
  }
  const at = await airportOf(context, viewer, claimedAirport);
  const crew = at === hang.airportIata ? await context.listedCrew(at) : undefined;
  return { unread: 0, ...found(detailFor(hang, hangViewerOf(viewer, context.clock(), at, crew))) };
}

export const getHang: Handler<'getHang'> = async (context, { viewer, params, claimedAirport }) =>
  hangDetailFor(context, found(await findHang(context.db, params.id)), viewer, claimedAirport);

type When = Call<Routes['listMyHangs']>['query']['when'];

function selectOwnHangs(db: Db, when: When, cursor?: string) {
  const upcoming = notOver(sql.placeholder('endedBy'));
  const waiting = liveAt(sql.placeholder('now'));
  const direction = when === 'upcoming' || when === 'waiting' ? 'asc' : 'desc';
  const order = keyset([hangs.startAt, direction, 'time'], [hangs.id, 'asc', 'id']);
  return db
    .select({ ...hangColumns, unread: unreadCount, sortKey: order.sortKey })
    .from(hangs)
    .innerJoin(hangMembers, eq(hangMembers.hangId, hangs.id))
    .where(
      and(
        eq(hangMembers.userId, sql.placeholder('userId')),
        eq(hangMembers.standing, when === 'waiting' ? 'waiting' : 'seated'),
        not(hangs.hidden),
        when && { upcoming, past: not(upcoming), waiting }[when],
        order.after(cursor),
      ),
    )
    .orderBy(...order.orderBy)
    .limit(PAGE_AND_ONE);
}

const firstPageOf = memoize((when: When) =>
  prepare(`own_hangs_${when ?? 'all'}`, (db) => selectOwnHangs(db, when)),
);

export const listMyHangs: Handler<'listMyHangs'> = async (context, call) => {
  const { viewer } = call;
  const { when, cursor } = call.query;
  const now = context.clock();
  const values = { userId: viewer.id, now, endedBy: endedIfStartedBy(now) };
  const rows = await (cursor === undefined
    ? firstPageOf(when)(context.db, values)
    : selectOwnHangs(context.db, when, cursor).execute(values));

  const at = when === 'waiting' ? await airportOf(context, viewer, call.claimedAirport) : null;
  const hangViewer = hangViewerOf(viewer, now, at, at ? await context.listedCrew(at) : undefined);
  const { items, nextCursor } = toPage(rows, bySortKey, (row) => {
    const card = cardFor(toRecord(row), hangViewer);
    return card ? [{ unread: row.unread, ...card }] : [];
  });
  return { items: items.flat(), nextCursor };
};
