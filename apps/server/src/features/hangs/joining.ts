import { hangStateAt, type Hang, type Routes } from '@crew-meetup/shared';
import { blockedEitherWay } from '../../db/visibility';
import { Failure, found } from '../../failure';
import type { Context } from '../context';
import { DONE, type Call, type Handler } from '../handler';
import { airportOf } from '../presence/whereabouts';
import { assertNotOver, releaseSeat, withLockedHang } from './changes';
import { requestSeat, type SeatRequest } from './seat-requests';
import { getHang, hangDetailFor } from './reading';
import { isSeated } from './records';
import { refusalFor } from './views';

async function requestStatus(
  wants: SeatRequest['wants'],
  context: Context,
  { viewer, params, claimedAirport }: Call<Routes['joinHang' | 'waitForSpot']>,
  refusalOf: SeatRequest['refusalOf'],
): Promise<Hang> {
  const airportIata = await airportOf(context, viewer, claimedAirport);
  const { hang, refusal, retryAfterSeconds } = await requestSeat(context, {
    viewer,
    hangId: params.id,
    airportIata,
    wants,
    refusalOf,
  });
  // A hang that this viewer may not see is not found, whatever else stood in the way.
  const shown = hang && (await hangDetailFor(context, hang, viewer, claimedAirport));
  if (refusal) throw new Failure(refusal, { retryAfterSeconds });
  return found(shown);
}

export const joinHang: Handler<'joinHang'> = (context, call) =>
  requestStatus('seated', context, call, (hang, hangViewer) => {
    const refusal = refusalFor(hang, hangViewer, hangStateAt(hang, hangViewer.now));
    // Last, so that a join that would fail anyway says nothing about who is in.
    const meetsBlock = hang.seats.some(({ userId }) =>
      blockedEitherWay(hangViewer.viewer.blocks, userId),
    );
    return refusal ?? (meetsBlock ? 'unavailable' : null);
  });

export const waitForSpot: Handler<'waitForSpot'> = async (context, call) => {
  // Not found for someone who may not see the hang, before they are counted as waiting.
  await getHang(context, { ...call });
  return requestStatus('waiting', context, call, (hang, hangViewer) => {
    const state = hangStateAt(hang, hangViewer.now);
    const refusal = refusalFor(hang, hangViewer, state === 'full' ? 'open' : state);
    return refusal ?? (state === 'open' ? 'not_full' : null);
  });
};

// These two succeed for any id, so that neither tells a hidden hang from one that never was.

export const stopWaiting: Handler<'stopWaiting'> = (context, { viewer, params }) =>
  withLockedHang(context, params.id, async (work, hang) => {
    if (hang?.waitingIds.includes(viewer.id)) await releaseSeat(work, hang, viewer.id);
    return DONE;
  });

export const leaveHang: Handler<'leaveHang'> = (context, { viewer, params }) =>
  withLockedHang(context, params.id, async (work, hang) => {
    if (!hang || !isSeated(hang, viewer.id)) return DONE;
    if (hang.hostId === viewer.id) throw new Failure('host_cannot_leave');
    assertNotOver(hang, work.now);
    await releaseSeat(work, hang, viewer.id);
    return DONE;
  });
