import { hangStateAt, type ErrorCode, type Hang } from '@crew-meetup/shared';
import { blockedEitherWay } from '../../db/visibility';
import { Failure } from '../../failure';
import { personOf, type Member } from '../accounts/viewer';
import type { Context } from '../context';
import { DONE, type Handler } from '../handler';
import { airportOf } from '../presence/whereabouts';
import { transact, type Work } from '../transaction';
import { announce, assertNotOver, letGo, lockHangFor, lockHangIfAny, setStanding } from './changes';
import { getHang, showHang } from './reading';
import { isSeated, withSeatFor, type HangRecord } from './records';
import { outlookOf, refusalFor, type Outlook } from './views';

interface Request {
  viewer: Member;
  params: { id: string };
  claimedAirport: string | null;
}

/** `step` runs under the locks, for someone without a seat, and gives the new hang or a refusal. */
async function asOutsider(
  context: Context,
  { viewer, params, claimedAirport }: Request,
  step: (work: Work, hang: HangRecord, outlook: Outlook) => Promise<HangRecord | ErrorCode>,
): Promise<Hang> {
  const airportIata = await airportOf(context, viewer, claimedAirport);
  const { hang, outcome } = await transact(context, async (work) => {
    const { hang, blocks } = await lockHangFor(work, params.id, viewer.id);
    if (isSeated(hang, viewer.id)) return { hang, outcome: hang };
    // A block may have landed since the request began.
    const outlook = outlookOf({ ...viewer, blocks }, work.now, airportIata);
    return { hang, outcome: await step(work, hang, outlook) };
  });
  if (typeof outcome !== 'string') return showHang(context, outcome, viewer, claimedAirport);
  // A hang that this viewer may not see is not found, whatever else stood in the way.
  await showHang(context, hang, viewer, claimedAirport);
  throw new Failure(outcome);
}

export const joinHang: Handler<'joinHang'> = (context, call) =>
  asOutsider(context, call, async (work, hang, outlook) => {
    const refusal = refusalFor(hang, outlook, hangStateAt(hang, work.now));
    if (refusal) return refusal;
    // Last, so that a join that would fail anyway says nothing about who is in.
    const { viewer } = outlook;
    if (hang.seats.some(({ userId }) => blockedEitherWay(viewer.blocks, userId)))
      return 'unavailable';
    await setStanding(work, hang.id, viewer.id, 'seated');
    return announce(work, hang, withSeatFor(hang, personOf(viewer)));
  });

export const waitForSpot: Handler<'waitForSpot'> = async (context, call) => {
  // Not found for someone who may not see the hang, before they are counted as waiting.
  await getHang(context, { ...call });
  return asOutsider(context, call, async (work, hang, outlook) => {
    const state = hangStateAt(hang, work.now);
    const refusal = refusalFor(hang, outlook, state === 'full' ? 'open' : state);
    if (refusal) return refusal;
    if (state === 'open') return 'not_full';
    await setStanding(work, hang.id, call.viewer.id, 'waiting');
    return announce(work, hang);
  });
};

// These two succeed for any id, so that neither tells a hidden hang from one that never was.

export const stopWaiting: Handler<'stopWaiting'> = (context, { viewer, params }) =>
  transact(context, async (work) => {
    const hang = await lockHangIfAny(work, params.id);
    if (hang?.waitingIds.includes(viewer.id)) await letGo(work, hang, viewer.id);
    return DONE;
  });

export const leaveHang: Handler<'leaveHang'> = (context, { viewer, params }) =>
  transact(context, async (work) => {
    const hang = await lockHangIfAny(work, params.id);
    if (!hang || !isSeated(hang, viewer.id)) return DONE;
    if (hang.hostId === viewer.id) throw new Failure('host_cannot_leave');
    assertNotOver(hang, work.now);
    await letGo(work, hang, viewer.id);
    return DONE;
  });
