/** Where seats are given out. Requests that arrive together share one transaction. */
import type { ErrorCode } from '@crew-meetup/shared';
import DataLoader from 'dataloader';
import { asc, eq, sql } from 'drizzle-orm';
import { prepare } from '../../db/prepared';
import { hangs, users } from '../../db/schema';
import { blockLists, blocksFrom } from '../../db/visibility';
import { lapseOf } from '../accounts/rows';
import { personOf, type Member } from '../viewer';
import type { Context } from '../context';
import { transact, type Work } from '../transaction';
import { announce, setSeatStatuses } from './changes';
import { hangColumns, isSeated, toRecord, withMember, type HangRecord } from './records';
import { hangViewerOf, type HangViewer } from './views';

export interface SeatRequest {
  viewer: Member;
  hangId: string;
  airportIata: string | null;
  wants: 'seated' | 'waiting';
  /** Runs under the locks, for someone who has no seat. */
  refusalOf(hang: HangRecord, hangViewer: HangViewer): ErrorCode | null;
}

/** The hang as it is afterwards, unless the refusal has nothing to do with it. */
type Answer =
  { hang: HangRecord; refusal: ErrorCode | null } | { hang?: never; refusal: ErrorCode };

const listed = sql`any(${sql.placeholder('ids')})`;

// The members too, so that a suspension or a block can't pass a seat that is being taken.
const lockMembers = prepare('lock_members', (db) =>
  db
    .select({ id: users.id })
    .from(users)
    .where(eq(users.id, listed))
    .orderBy(asc(users.id))
    .for('no key update'),
);
const lockHangs = prepare('lock_hangs', (db) =>
  db
    .select({ id: hangs.id })
    .from(hangs)
    .where(eq(hangs.id, listed))
    .orderBy(asc(hangs.id))
    .for('no key update'),
);
// Read after the locks. A statement that also locked would see the seats from before its wait.
const readMembers = prepare('members_for_seat_requests', (db) =>
  db
    .select({ id: users.id, status: users.status, suspendedAt: users.suspendedAt, ...blockLists })
    .from(users)
    .where(eq(users.id, listed)),
);
const readHangs = prepare('hangs_for_seat_requests', (db) =>
  db.select(hangColumns).from(hangs).where(eq(hangs.id, listed)),
);

async function answerInTurn(work: Work, requests: readonly SeatRequest[]): Promise<Answer[]> {
  const { tx, now } = work;
  const memberIds = { ids: requests.map(({ viewer }) => viewer.id) };
  const hangIds = { ids: requests.map(({ hangId }) => hangId) };
  await lockMembers(tx, memberIds);
  await lockHangs(tx, hangIds);
  const accounts = new Map((await readMembers(tx, memberIds)).map((row) => [row.id, row]));
  const records = new Map((await readHangs(tx, hangIds)).map((row) => [row.id, toRecord(row)]));
  // By hang and member, since a double tap puts both in one batch.
  const granted = new Map<string, SeatRequest>();

  async function answer(request: SeatRequest): Promise<Answer> {
    const { viewer, hangId } = request;
    const [account, before] = [accounts.get(viewer.id), records.get(hangId)];
    if (!account || !before) return { refusal: 'not_found' };
    const lapse = lapseOf(account);
    if (lapse) return { refusal: lapse };
    if (isSeated(before, viewer.id)) return { hang: before, refusal: null };

    const hangViewer = hangViewerOf(
      { ...viewer, blocks: blocksFrom(account) },
      now,
      request.airportIata,
    );
    const refusal = request.refusalOf(before, hangViewer);
    if (refusal) return { hang: before, refusal };
    const hang = await announce(work, before, withMember(before, personOf(viewer), request.wants));
    records.set(hangId, hang);
    granted.set(`${hangId} ${viewer.id}`, request);
    return { hang, refusal };
  }

  const answers = [];
  for (const request of requests) answers.push(await answer(request));
  await setSeatStatuses(
    work,
    [...granted.values()].map(({ hangId, viewer, wants }) => [hangId, viewer.id, wants]),
  );
  return answers;
}

const batchers = new WeakMap<Context, DataLoader<SeatRequest, Answer>>();

export function requestSeat(context: Context, request: SeatRequest): Promise<Answer> {
  const batcher =
    batchers.get(context) ??
    new DataLoader<SeatRequest, Answer>(
      (requests) => transact(context, (work) => answerInTurn(work, requests)),
      {
        cache: false,
        maxBatchSize: 25,
        batchScheduleFn: setImmediate,
      },
    );
  batchers.set(context, batcher);
  return batcher.load(request);
}
