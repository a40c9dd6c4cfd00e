import { routes, type ClientFrame } from '@crew-meetup/shared';
import type { Context } from '../features/context';
import { findHang } from '../features/hangs/records';
import { unreadAtSeat } from '../features/hangs/unread';
import { detailFor, hangViewerOf } from '../features/hangs/views';
import { homeOf } from '../features/home/home';
import { differFor, type Differ, type Held } from './changes';
import type { Subscription } from './connection';

type Frame<Type> = Extract<ClientFrame, { type: Type }>;
type Answer = Record<string, unknown>;

const homeDiffer = differFor(routes.getHome.output, ['crew', 'hangs']);
const hangDiffer = differFor(routes.getHang.output);

/**
 * Sends how the viewer's own answer differs from the one before. No event reaches a frame by any
 * other way, so neither a frame nor its timing tells more than asking the route would.
 */
function follow(
  differ: Differ,
  { followId, held }: { followId: number; held?: Held },
  answerFor: (...seen: Parameters<Subscription>) => Promise<Answer | null>,
): Subscription {
  let sent: Answer | undefined;
  let wasAvailable: boolean | undefined;
  return async (viewer, airport) => {
    const answer = await answerFor(viewer, airport);
    const mustAnswer = wasAvailable !== (answer !== null);
    wasAvailable = answer !== null;
    if (!answer) return mustAnswer ? [{ type: 'unavailable', followId }] : [];
    const changes = differ.between(sent ?? differ.recognise(held, answer), answer);
    sent = answer;
    return changes || mustAnswer ? [{ type: 'changes', followId, ...changes }] : [];
  };
}

export const followHome = (context: Context, frame: Frame<'follow_home'>): Subscription =>
  follow(homeDiffer, frame, async (_, airport) =>
    airport?.iata === frame.airportIata ? homeOf(context, airport, frame) : null,
  );

export const followHang = (context: Context, frame: Frame<'follow_hang'>): Subscription =>
  follow(hangDiffer, frame, async (viewer, airport) => {
    const { hangId } = frame;
    const hang = airport?.hangs.list.byId.get(hangId)?.item ?? (await findHang(context.db, hangId));
    const hangViewer = airport?.hangViewer ?? hangViewerOf(viewer, context.clock());
    const detail = hang && detailFor(hang, hangViewer);
    if (!detail) return null;
    const unread = detail.relation ? await unreadAtSeat(context, { hangId, userId: viewer.id }) : 0;
    return { unread, ...detail };
  });
