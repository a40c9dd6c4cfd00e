/** Where seats are given out. Requests that arrive together share one transaction. */
import type { ErrorCode } from '@crew-meetup/shared';
import { asc, eq, sql } from 'drizzle-orm';
import type { LockConfig } from 'drizzle-orm/pg-core';
import { groupBy, mapValues } from 'es-toolkit';
import { inBatches } from '../../db/batches';
import { prepare } from '../../db/prepared';
import { hangs, users } from '../../db/schema';
import { blockLists, blocksFrom } from '../../db/visibility';
import { found } from '../../failure';
import { lapseOf } from '../accounts/rows';
import { personOf, type Member } from '../viewer';
import { oncePerServer, type Context } from '../context';
import { notifyEach } from '../notices/notices';
import { transact, type Work } from '../transaction';
import { announce, setSeatStatuses } from './changes';
import { secondsUntilNextJoin } from './join-rate';
import { hangColumns, isSeated, toRecord, withMember, type HangRecord } from './records';
import { addThreadLines } from './thread-lines';
import { hangViewerOf, type HangViewer } from './views';
import { queueWrite } from './write-queue';

export interface SeatRequest {
  viewer: Member;
  hangId: string;
  airportIata: string | null;
  wants: 'seated' | 'waiting';
  /** Runs under the locks, for someone who has no seat. */
  refusalOf(hang: HangRecord, hangViewer: HangViewer): ErrorCode | null;
}

interface Answer {
  /** As it is afterwards. Absent when the refusal has nothing to do with it. */
  hang?: HangRecord;
  refusal: ErrorCode | null;
  retryAfterSeconds?: number;
}

const listed = sql`any(${sql.placeholder('ids')})`;

const lockRows = (name: string, table: typeof users | typeof hangs, config: LockConfig) =>
  prepare(name, (db) =>
    db
      .select({ id: table.id })
      .from(table)
      .where(eq(table.id, listed))
      .orderBy(asc(table.id))
      .for('no key update', config),
  );

// The members too, so that a suspension or a block can't pass a seat that is being taken.
const locks = {
  wait: { members: lockRows('lock_members', users, {}), hangs: lockRows('lock_hangs', hangs, {}) },
  skip: {
    members: lockRows('lock_free_members', users, { skipLocked: true }),
    hangs: lockRows('lock_free_hangs', hangs, { skipLocked: true }),
  },
};

// Read after the locks. A statement that also locked would see the seats from before its wait.
const readMembers = prepare('members_for_seat_requests', (db) =>
  db
    .select({
      id: users.id,
      status: users.status,
      suspendedAt: users.suspendedAt,
      secondsUntilNextJoin,
      ...blockLists,
    })
    .from(users)
    .where(eq(users.id, listed)),
);
const readHangs = prepare('hangs_for_seat_requests', (db) =>
  db.select(hangColumns).from(hangs).where(eq(hangs.id, listed)),
);

interface Grant {
  hang: HangRecord;
  userId: string;
  status: SeatRequest['wants'];
}

async function storeGrants(work: Work, grants: Grant[]): Promise<void> {
  await setSeatStatuses(
    work,
    grants.map(({ hang, userId, status }) => [hang.id, userId, status]),
  );
  const joins = grants.filter(({ status }) => status === 'seated');
  await addThreadLines(
    work,
    joins.map(({ hang, userId }) => ({ hangId: hang.id, kind: 'joined', userId })),
  );
  await notifyEach(
    work,
    joins.flatMap(({ hang: { id, hostId }, userId }) =>
      hostId ? { userId: hostId, kind: 'guest_joined', hangId: id, guestId: userId } : [],
    ),
  );
}

/** In one transaction. With `skip`, a request whose hang or member is locked gets no answer. */
const answerInOrder = (
  context: Context,
  requests: readonly SeatRequest[],
  whenLocked: keyof typeof locks,
): Promise<Map<SeatRequest, Answer>> =>
  transact(context, async (begun) => {
    const { tx } = begun;
    const memberIds = { ids: requests.map(({ viewer }) => viewer.id), now: begun.now };
    const hangIds = { ids: requests.map(({ hangId }) => hangId) };
    const lock = locks[whenLocked];
    const lockedRows = [...(await lock.members(tx, memberIds)), ...(await lock.hangs(tx, hangIds))];
    const locked = new Set(lockedRows.map(({ id }) => id));
    // The start may have passed, or been moved up, during the wait.
    const work = { ...begun, now: context.clock() };
    const accounts = new Map((await readMembers(tx, memberIds)).map((row) => [row.id, row]));
    const records = new Map((await readHangs(tx, hangIds)).map((row) => [row.id, toRecord(row)]));
    // By hang and member, since a double tap puts both in one batch.
    const grants = new Map<string, Grant>();

    async function answerOne(request: SeatRequest): Promise<Answer | null> {
      const { viewer, hangId, wants } = request;
      const [account, before] = [accounts.get(viewer.id), records.get(hangId)];
      if (!account || !before) return { refusal: 'not_found' };
      if (!locked.has(viewer.id) || !locked.has(hangId)) return null;
      const lapse = lapseOf(account);
      if (lapse) return { refusal: lapse };
      if (isSeated(before, viewer.id)) return { hang: before, refusal: null };
      const retryAfterSeconds = wants === 'seated' ? account.secondsUntilNextJoin : null;
      if (retryAfterSeconds) return { hang: before, refusal: 'too_often', retryAfterSeconds };

      const current = { ...viewer, blocks: blocksFrom(account) };
      const refusal = request.refusalOf(
        before,
        hangViewerOf(current, work.now, request.airportIata),
      );
      if (refusal) return { hang: before, refusal };
      const hang = await announce(work, before, withMember(before, personOf(viewer), wants));
      records.set(hangId, hang);
      grants.set(`${hangId} ${viewer.id}`, { hang, userId: viewer.id, status: wants });
      return { hang, refusal };
    }

    const answers = new Map<SeatRequest, Answer>();
    for (const request of requests) {
      const answer = await answerOne(request);
      if (answer) answers.set(request, answer);
    }
    await storeGrants(work, [...grants.values()]);
    return answers;
  });

/** The batch waits for no lock. Those who met one then wait apart from it, hang by hang. */
async function answerBatch(
  context: Context,
  requests: readonly SeatRequest[],
): Promise<Promise<Answer>[]> {
  const answers = await answerInOrder(context, requests, 'skip');
  const unanswered = requests.filter((request) => !answers.has(request));
  const laterAnswers = mapValues(
    groupBy(unanswered, ({ hangId }) => hangId),
    (group, hangId) =>
      queueWrite(context, hangId, async () => {
        // First with no other lock held, so that these members can still go invisible meanwhile.
        await locks.wait.hangs(context.db, { ids: [hangId] });
        return answerInOrder(context, group, 'wait');
      }),
  );
  return requests.map(
    async (request) =>
      answers.get(request) ?? found((await laterAnswers[request.hangId])?.get(request)),
  );
}

const batcherOf = oncePerServer((context) =>
  inBatches((requests: readonly SeatRequest[]) => answerBatch(context, requests), {
    size: 25,
    atOnce: 2,
  }),
);

export const requestSeat = async (context: Context, request: SeatRequest): Promise<Answer> =>
  batcherOf(context).load(request);
