import { filterRefusal, hangStateAt, limits, startProblem, type Hang } from '@crew-meetup/shared';
import { tzOffset } from '@date-fns/tz';
import { and, eq } from 'drizzle-orm';
import { hangs } from '../../db/schema';
import { Failure, found, invalidField } from '../../failure';
import { assertStillMember, lockAccount } from '../accounts/rows';
import type { Member } from '../viewer';
import type { Context } from '../context';
import type { Handler } from '../handler';
import { notify } from '../notices/notices';
import { knownAirport, requireAirport } from '../presence/whereabouts';
import { transact, type Work } from '../transaction';
import {
  addThreadLine,
  announce,
  assertNotOver,
  cancel,
  lockHang,
  remove,
  setSeatStatuses,
} from './changes';
import { hangDetailFor } from './reading';
import { findHang, guestIds, isSeated, liveAt, type HangRecord } from './records';
import { detailFor, hangViewerOf } from './views';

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
  const startAt = new Date(body.startAt);
  const problem = startProblem(startAt, now);
  if (problem) throw invalidField('startAt', problem);
  const airport = knownAirport(await requireAirport(context, viewer, call.claimedAirport));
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
      id,
      hostId: viewer.id,
      airportIata: airport.iata,
      startAt: startAt < now ? now : startAt,
      utcOffsetMinutes: tzOffset(airport.timeZone, startAt),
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
  const changed = await transact(context, async (work) => {
    const hang = await lockHang(work, params.id);
    found(detailFor(hang, hangViewerOf(viewer, work.now)));
    if (hang.hostId !== viewer.id) throw new Failure('not_host');
    return change(work, hang);
  });
  return hangDetailFor(context, changed, viewer);
}

export const changeHang: Handler<'changeHang'> = (context, call) =>
  asHost(context, call, async (work, hang) => {
    assertNotOver(hang, work.now);
    const { maxSize = hang.maxSize, areaText = hang.areaText, note = hang.note } = call.body;
    if (maxSize !== hang.maxSize) {
      if (hangStateAt(hang, work.now) === 'started') throw new Failure('started');
      if (maxSize < hang.headcount) throw new Failure('below_headcount');
      await addThreadLine(work, hang.id, 'resized', String(maxSize));
    }
    if (areaText !== hang.areaText) await addThreadLine(work, hang.id, 'area_changed');
    if (note !== hang.note) await addThreadLine(work, hang.id, 'note_changed');
    if (areaText !== hang.areaText || note !== hang.note) {
      await notify(work, guestIds(hang), { kind: 'hang_changed', hangId: hang.id });
    }
    await work.tx.update(hangs).set({ maxSize, areaText, note }).where(eq(hangs.id, hang.id));
    return announce(work, hang);
  });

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
