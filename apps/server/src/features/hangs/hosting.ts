import { filterRefusal, limits, type Hang } from '@crew-meetup/shared';
import { and, eq } from 'drizzle-orm';
import { liveAt } from '../../db/hang-conditions';
import { hangs } from '../../db/schema';
import { Failure, found } from '../../failure';
import { assertStillMember, lockAccount } from '../accounts/rows';
import type { Member } from '../viewer';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { requireAirport } from '../presence/whereabouts';
import { transact, type Work } from '../transaction';
import {
  announce,
  assertNotOver,
  cancel,
  remove,
  setSeatStatuses,
  withLockedHang,
} from './changes';
import { editHang, checkedStart } from './editing';
import { hangDetailFor } from './reading';
import { findHang, isSeated, type HangRecord } from './records';
import { cardFor, hangViewerOf } from './views';

const OWN_FILTER_FIELD = {
  women_only: 'womenOnly',
  same_airline: 'sameAirline',
  age_range: 'ageMin',
};

export const createHang: Handler<'createHang'> = async (context, call) => {
  const { viewer, body, newId: id } = call;
  // First, since a retry may come after the start has passed or the host has left the airport.
  const repeated = await findHang(context.db, id);
  if (repeated) return hangDetailFor(context, repeated, viewer);

  const now = context.clock();
  const airportIata = await requireAirport(context, viewer, call.claimedAirport);
  const start = checkedStart(new Date(body.startAt), { airportIata, createdAt: now }, now);
  const filters = {
    womenOnly: body.womenOnly ?? false,
    onlyAirlineCode: body.sameAirline ? viewer.profile.airlineCode : null,
    ageMin: body.ageMin ?? null,
    ageMax: body.ageMax ?? null,
  };
  const refusal = filterRefusal(filters, hangViewerOf(viewer, now).candidate);
  if (refusal) {
    const message = 'A host has to pass their own filters.';
    throw new Failure(refusal, { message, fields: { [OWN_FILTER_FIELD[refusal]]: message } });
  }

  const hang = await transact(context, async (work) => {
    const { tx } = work;
    assertStillMember(await lockAccount(work, viewer.id));
    const twin = await findHang(tx, id);
    if (twin) return twin;
    const hosting = await tx.$count(hangs, and(eq(hangs.hostId, viewer.id), liveAt(now)));
    if (hosting >= limits.hang.livePerHost) throw new Failure('hosting_limit');
    await tx.insert(hangs).values({
      ...body,
      ...filters,
      ...start,
      id,
      hostId: viewer.id,
      airportIata,
      createdAt: now,
    });
    await setSeatStatuses(work, [[id, viewer.id, 'seated']]);
    const created = found(await findHang(tx, id));
    return announce(work, created, created);
  });
  return hangDetailFor(context, hang, viewer);
};

async function asHost(
  context: Context,
  { viewer, params }: { viewer: Member; params: { id: string } },
  change: (work: Work, hang: HangRecord) => Promise<HangRecord>,
): Promise<Hang> {
  const changed = await withLockedHang(context, params.id, (work, locked) => {
    const hang = found(locked);
    found(cardFor(hang, hangViewerOf(viewer, work.now)));
    if (hang.hostId !== viewer.id) throw new Failure('not_host');
    return change(work, hang);
  });
  return hangDetailFor(context, changed, viewer);
}

export const changeHang: Handler<'changeHang'> = (context, call) =>
  asHost(context, call, (work, hang) => editHang(work, hang, call.body));

export const cancelHang: Handler<'cancelHang'> = (context, call) =>
  asHost(context, call, async (work, hang) => {
    if (hang.cancelled) return hang;
    assertNotOver(hang, work.now);
    return cancel(work, hang);
  });

export const removeGuest: Handler<'removeGuest'> = (context, call) =>
  asHost(context, call, async (work, hang) => {
    const { userId } = call.params;
    assertNotOver(hang, work.now);
    if (userId === hang.hostId) throw new Failure('host_cannot_leave');
    if (hang.removedIds.includes(userId)) return hang;
    if (!isSeated(hang, userId)) throw new Failure('not_found');
    return remove(work, hang, userId);
  });
